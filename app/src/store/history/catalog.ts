import { briefingSummarySchema, type HistoryRefusal } from '@preflight/core/api';
import { z } from 'zod';

const entrySchema = briefingSummarySchema.extend({
  /** The account that owns it, or else the install does. Two accounts may each have one id. */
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

/** An install's copy gives way to an account's: the pilot has moved it there on another phone. */
function withoutCopies(entries: Entry[]): Entry[] {
  const keyOf = ({ id, userId }: Entry) => `${id} ${userId}`;
  const owned = new Set(entries.flatMap(({ id, userId }) => (userId ? id : [])));
  const kept = entries.filter(({ id, userId }) => userId || !owned.has(id));
  return [...new Map(kept.map((entry) => [keyOf(entry), entry])).values()];
}

const editing =
  (edit: (entry: Entry) => Entry): Change =>
  (catalog) => ({ ...catalog, entries: withoutCopies(catalog.entries.map(edit)) });

/** The account's next sync goes through all its changes again. */
function rewound(catalog: Catalog, userId: string): Catalog {
  const { [userId]: _reached, ...revisions } = catalog.revisions;
  return { ...catalog, revisions };
}

export const adding =
  (entry: Entry): Change =>
  (catalog) => ({ ...catalog, entries: [...catalog.entries, entry] });

/**
 * Only the account deletes from the account. It is told even of an unsynced one, whose upload may
 * have arrived unanswered. Anyone else removes this phone's copy, which the account fetches again.
 */
export const deleting =
  ({ id, userId }: Entry, signedInId?: string): Change =>
  (catalog) => {
    const entries = catalog.entries.filter((entry) => entry.id !== id || entry.userId !== userId);
    if (!userId) return { ...catalog, entries };
    if (userId !== signedInId) return rewound({ ...catalog, entries }, userId);
    return { ...catalog, entries, deletions: [...catalog.deletions, { id, userId }] };
  };

export const isUnclaimed = (entry: Entry, demo: boolean) => !entry.userId && entry.demo === demo;

/** The install's briefings become the account's. */
export const claiming =
  (userId: string, demo: boolean): Change =>
  (catalog) =>
    editing((entry) => (isUnclaimed(entry, demo) ? { ...entry, userId } : entry))(
      rewound(catalog, userId)
    );

/** The briefings of a deleted account stay on the phone, as the install's. */
export const releasing =
  (userId: string): Change =>
  (catalog) =>
    editing((entry) =>
      entry.userId === userId ? { ...entry, userId: undefined, synced: false } : entry
    )({
      ...rewound(catalog, userId),
      deletions: catalog.deletions.filter((one) => one.userId !== userId),
    });

export const deletionsSent =
  (userId: string, ids: Set<string>): Change =>
  (catalog) => ({
    ...catalog,
    deletions: catalog.deletions.filter((one) => one.userId !== userId || !ids.has(one.id)),
  });

export type Outcome = 'stored' | HistoryRefusal['reason'];

export const uploaded = (userId: string, outcomes: Map<string, Outcome>): Change =>
  editing((entry) => {
    const outcome = entry.userId === userId && outcomes.get(entry.id);
    if (outcome === 'stored') return { ...entry, synced: true };
    return outcome === 'too_large' ? { ...entry, tooLarge: true } : entry;
  });

/** Adds what was downloaded, and drops what the account deleted elsewhere. */
export const received =
  (userId: string, added: Entry[], deleted: Set<string>, revision: number): Change =>
  (catalog) => ({
    ...catalog,
    entries: withoutCopies([
      ...catalog.entries.filter((entry) => entry.userId !== userId || !deleted.has(entry.id)),
      ...added,
    ]),
    revisions: { ...catalog.revisions, [userId]: revision },
  });
