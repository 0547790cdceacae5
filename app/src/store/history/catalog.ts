import { briefingSummarySchema, type HistoryRefusal } from '@preflight/core/api';
import { z } from 'zod';

const entrySchema = briefingSummarySchema.extend({
  /** Absent until it belongs to an account. */
  userId: z.string().optional(),
  synced: z.boolean(),
  tooLarge: z.boolean().optional(),
});

export const CATALOG_VERSION = 1;

/** The index of the saved briefings, and how far each account's sync has come. */
export const catalogSchema = z.object({
  version: z.literal(CATALOG_VERSION),
  entries: z.array(entrySchema),
  /** Those that the backend has yet to hear of. */
  deletions: z.array(z.object({ id: z.string(), userId: z.string() })),
  /** By account, the last of its changes that this phone holds. */
  revisions: z.record(z.string(), z.number()),
  /** The last account signed in. Its briefings stay readable until another signs in. */
  lastUserId: z.string().optional(),
});

export type Entry = z.infer<typeof entrySchema>;
export type Catalog = z.infer<typeof catalogSchema>;
export type Change = (catalog: Catalog) => Catalog;

export const EMPTY_CATALOG: Catalog = {
  version: CATALOG_VERSION,
  entries: [],
  deletions: [],
  revisions: {},
};

const editing =
  (edit: (entry: Entry) => Entry): Change =>
  (catalog) => ({ ...catalog, entries: catalog.entries.map(edit) });

export const adding =
  (entry: Entry): Change =>
  (catalog) => ({ ...catalog, entries: [...catalog.entries, entry] });

/** The backend is told even of an unsynced one, whose upload may have arrived unanswered. */
export const deleting =
  (id: string): Change =>
  (catalog) => {
    const userId = catalog.entries.find((entry) => entry.id === id)?.userId;
    return {
      ...catalog,
      entries: catalog.entries.filter((entry) => entry.id !== id),
      deletions: userId ? [...catalog.deletions, { id, userId }] : catalog.deletions,
    };
  };

export const isUnclaimed = (entry: Entry, demo: boolean) => !entry.userId && entry.demo === demo;

export const claiming = (userId: string, demo: boolean): Change =>
  editing((entry) => (isUnclaimed(entry, demo) ? { ...entry, userId } : entry));

/** The briefings of a deleted account stay on the phone, as if saved without one. */
export const releasing = (userId: string): Change =>
  editing((entry) =>
    entry.userId === userId ? { ...entry, userId: undefined, synced: false } : entry
  );

export const deletionsSent =
  (ids: Set<string>): Change =>
  (catalog) => ({ ...catalog, deletions: catalog.deletions.filter(({ id }) => !ids.has(id)) });

export type Outcome = 'stored' | HistoryRefusal['reason'];

export const uploaded = (outcomes: Map<string, Outcome>): Change =>
  editing((entry) => {
    const outcome = outcomes.get(entry.id);
    if (outcome === 'stored') return { ...entry, synced: true };
    return outcome === 'too_large' ? { ...entry, tooLarge: true } : entry;
  });

/** Adds what was downloaded, and drops what the account deleted elsewhere. */
export const received =
  (userId: string, added: Entry[], deleted: Set<string>, revision: number): Change =>
  (catalog) => ({
    ...catalog,
    entries: [...catalog.entries.filter(({ id }) => !deleted.has(id)), ...added],
    revisions: { ...catalog.revisions, [userId]: revision },
  });
