import { savedBriefingSchema, type SavedBriefing } from '@preflight/core/api';
import type { AppThunk } from '@store/index';
import { files } from '@store/storage';
import { checkVersion } from '@store/storage/versions';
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

const parseCatalog = (stored: unknown) =>
  catalogSchema.parse(checkVersion(stored, CATALOG_VERSION));

export const openCatalog = (): AppThunk<Promise<Catalog>> => async (dispatch, getState) => {
  if (!selectCatalog(getState())) {
    const stored = await files.load(CATALOG_FILE, parseCatalog);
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
    return files.save(CATALOG_FILE, changed);
  };

/** Resolves to whether it is stored. */
export const writeBriefing = (briefing: SavedBriefing) =>
  files.trySave(fileOf(briefing.id), briefing);

/** Undefined when the file is missing or damaged. */
export const readBriefing = (id: string) =>
  files.tryLoad(fileOf(id), (stored) => ({
    saved: savedBriefingSchema.parse(stored),
    size: JSON.stringify(stored).length,
  }));

/** Removes the files of those that no owner on this phone lists any more. */
export async function removeUnlisted(ids: string[], { entries }: Catalog): Promise<void> {
  const listed = new Set(entries.map(({ id }) => id));
  for (const id of ids) if (!listed.has(id)) await files.trySave(fileOf(id), undefined);
}
