import { savedBriefingSchema, type SavedBriefing } from '@preflight/core/api';
import { z } from 'zod';
import { fileStorage } from '@platform/fileStorage';
import type { AppThunk } from '@store/index';
import { fileShelf, NewerFormatError } from '@store/persistence/shelves';
import { catalogChanged, selectCatalog } from '.';
import {
  CATALOG_VERSION,
  catalogSchema,
  EMPTY_CATALOG,
  type Catalog,
  type Change,
} from './catalog';

const CATALOG_FILE = 'history';
const fileOf = (id: string) => `briefing-${id}`;

function parseCatalog(stored: unknown): Catalog {
  const { version } = z.object({ version: z.number() }).parse(stored);
  if (version > CATALOG_VERSION) throw new NewerFormatError();
  return catalogSchema.parse(stored);
}

export const openCatalog = (): AppThunk<Promise<Catalog>> => async (dispatch, getState) => {
  if (!selectCatalog(getState())) {
    const stored = await fileShelf.load(CATALOG_FILE, parseCatalog);
    if (!selectCatalog(getState())) dispatch(catalogChanged(stored ?? EMPTY_CATALOG));
  }
  return selectCatalog(getState())!;
};

/** Resolves to whether the change is stored. If it is not, a banner offers to try again. */
export const changeCatalog =
  (change: Change): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    await dispatch(openCatalog());
    const changed = change(selectCatalog(getState())!);
    dispatch(catalogChanged(changed));
    return fileShelf.save(CATALOG_FILE, changed);
  };

export const writeBriefing = (briefing: SavedBriefing): Promise<void> =>
  fileStorage.setItem(fileOf(briefing.id), JSON.stringify(briefing));

/** Undefined when the file is missing or damaged. */
export const readBriefing = (id: string) =>
  fileStorage
    .getItem(fileOf(id))
    .then((text) => ({ saved: savedBriefingSchema.parse(JSON.parse(text!)), size: text!.length }))
    .catch(() => undefined);

export const removeBriefing = (id: string): Promise<void> =>
  fileStorage.removeItem(fileOf(id)).catch(() => undefined);
