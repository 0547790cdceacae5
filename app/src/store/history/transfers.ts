import { briefingSummarySchema, HISTORY_LIMITS, type SavedBriefing } from '@preflight/core/api';
import { i18n } from '@i18n';
import type { remoteHistory } from '@network/history';
import {
  deletionsSent,
  received,
  uploaded,
  type Catalog,
  type Change,
  type Entry,
  type Outcome,
} from './catalog';
import { readBriefing, removeUnlisted, writeBriefing } from './files';

/** One sync of one account. Each step can be cut off anywhere and simply be run again. */
export interface SyncContext {
  userId: string;
  remote: ReturnType<typeof remoteHistory>;
  catalog(): Catalog;
  /** Rejects when the change cannot be stored. */
  commit(change: Change): Promise<void>;
}

const { batchBriefings, batchSize, briefingSize, changes } = HISTORY_LIMITS;

/** Sends the items on in batches of the size that the backend takes. */
function batcher<Item>(send: (batch: Item[]) => Promise<void>) {
  let batch: Item[] = [];
  let total = 0;
  async function flush() {
    const full = batch;
    [batch, total] = [[], 0];
    if (full.length > 0) await send(full);
  }
  async function add(item: Item, size: number) {
    batch.push(item);
    total += size;
    if (batch.length === batchBriefings || total >= batchSize) await flush();
  }
  return { add, flush };
}

export async function sendDeletions({
  userId,
  remote,
  catalog,
  commit,
}: SyncContext): Promise<void> {
  const ids = catalog().deletions.flatMap((one) => (one.userId === userId ? one.id : []));
  for (let start = 0; start < ids.length; start += changes) {
    const part = ids.slice(start, start + changes);
    await remote.remove(part);
    await commit(deletionsSent(userId, new Set(part)));
  }
}

/** Resolves to whether the account had room for them all. */
export async function sendBriefings(
  { userId, remote, catalog, commit }: SyncContext,
  demo: boolean
): Promise<boolean> {
  const waiting = catalog().entries.filter(
    (entry) => entry.userId === userId && entry.demo === demo && !entry.synced && !entry.tooLarge
  );
  const outcomes = new Map<string, Outcome>();
  let full = false;
  const uploads = batcher<SavedBriefing>(async (briefings) => {
    const { refused } = await remote.upload(briefings);
    for (const { id } of briefings) outcomes.set(id, 'stored');
    for (const { id, reason } of refused) outcomes.set(id, reason);
    full = refused.some(({ reason }) => reason === 'full');
  });
  try {
    for (const { id } of waiting) {
      const file = await readBriefing(id);
      if (!file) continue;
      if (file.size > briefingSize) outcomes.set(id, 'too_large');
      else await uploads.add(file.saved, file.size);
      if (full) return false;
    }
    await uploads.flush();
    return !full;
  } finally {
    if (outcomes.size > 0) await commit(uploaded(userId, outcomes));
  }
}

/** Takes one page of the account's changes, and resolves to whether there are more. */
export async function receiveChanges({
  userId,
  remote,
  catalog,
  commit,
}: SyncContext): Promise<boolean> {
  const after = catalog().revisions[userId] ?? 0;
  const { saved, deleted, revision, more } = await remote.changes(after);
  if (revision === after) return false;

  const { entries, deletions } = catalog();
  const known = new Set(
    [...entries, ...deletions].flatMap((one) => (one.userId === userId ? one.id : []))
  );
  const gone = deleted.filter((id) => known.has(id));
  const added: Entry[] = [];
  const downloads = batcher<string>(async (ids) => {
    for (const briefing of (await remote.download(ids)).briefings) {
      if (!(await writeBriefing(briefing))) throw new Error(i18n.t('history:sync.noRoom'));
      added.push({ ...briefingSummarySchema.parse(briefing), userId, synced: true });
    }
  });
  let reached = after;
  try {
    for (const { id, size } of saved) if (!known.has(id)) await downloads.add(id, size);
    await downloads.flush();
    reached = revision;
  } finally {
    await commit(received(userId, added, new Set(gone), reached));
    await removeUnlisted(gone, catalog());
  }
  return more;
}
