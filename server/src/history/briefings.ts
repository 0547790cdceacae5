import {
  HISTORY_LIMITS,
  type HistoryChanges,
  type HistoryRefusal,
  type SavedBriefing,
} from '@preflight/core/api';
import { SECOND } from '@preflight/core/time';
import type { Selectable } from 'kysely';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../db';

type Row = Tables['briefings'];
type Totals = Selectable<Tables['histories']>;
type Known = Pick<Row, 'id' | 'size'>;
type Store = Pick<ServerContext, 'db' | 'clock'>;

const REVISION_EPOCH = Date.UTC(2026, 0);

/**
 * Writes the rows that `plan` makes of what is already stored under `ids`. It holds the account's
 * row meanwhile, so revisions commit in order and a reader can never skip one.
 */
const revise = (
  { db, clock }: Store,
  account_id: string,
  ids: string[],
  plan: (known: Known[], totals: Totals) => Omit<Row, 'account_id' | 'revision'>[]
) =>
  db.transaction().execute(async (trx) => {
    const totals = await trx
      .insertInto('histories')
      .values({ account_id })
      .onConflict((conflict) => conflict.column('account_id').doUpdateSet({ account_id }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const known = await trx
      .selectFrom('briefings')
      .select(['id', 'size'])
      .where('account_id', '=', account_id)
      .where('id', 'in', ids)
      .execute();
    const rows = plan(known, totals);
    if (rows.length === 0) return;
    // Revisions keep up with the clock, so a database restored from a backup never reuses one.
    totals.revision = Math.max(totals.revision, Math.floor((clock() - REVISION_EPOCH) / SECOND));
    await trx
      .insertInto('briefings')
      .values(rows.map((row) => ({ ...row, account_id, revision: ++totals.revision })))
      .onConflict((conflict) =>
        conflict.columns(['account_id', 'id']).doUpdateSet(({ ref }) => ({
          revision: ref('excluded.revision'),
          size: ref('excluded.size'),
          body: ref('excluded.body'),
        }))
      )
      .execute();
    await trx.updateTable('histories').set(totals).where('account_id', '=', account_id).execute();
  });

/** One that is already stored, or was deleted, is accepted and changes nothing. */
export async function storeBriefings(store: Store, accountId: string, briefings: SavedBriefing[]) {
  const bodies = new Map(briefings.map((briefing) => [briefing.id, JSON.stringify(briefing)]));
  const refused: HistoryRefusal[] = [];
  await revise(store, accountId, [...bodies.keys()], (known, totals) => {
    for (const { id } of known) bodies.delete(id);
    return [...bodies].flatMap(([id, body]) => {
      const size = body.length;
      const reason = refusalOf(size, totals);
      if (reason) {
        refused.push({ id, reason });
        return [];
      }
      totals.count += 1;
      totals.size += size;
      return { id, size, body };
    });
  });
  return refused;
}

function refusalOf(size: number, totals: Totals): HistoryRefusal['reason'] | undefined {
  const { briefingSize, accountBriefings, accountSize } = HISTORY_LIMITS;
  if (size > briefingSize) return 'too_large';
  if (totals.count >= accountBriefings || totals.size + size > accountSize) return 'full';
}

export const deleteBriefings = (store: Store, accountId: string, ids: string[]) =>
  revise(store, accountId, ids, (known, totals) =>
    known
      .filter(({ size }) => size > 0)
      .map(({ id, size }) => {
        totals.count -= 1;
        totals.size -= size;
        return { id, size: 0, body: null };
      })
  );

export async function changesAfter(
  db: Database,
  accountId: string,
  after: number
): Promise<HistoryChanges> {
  const rows = await db
    .selectFrom('briefings')
    .select(['id', 'size', 'revision'])
    .where('account_id', '=', accountId)
    .where('revision', '>', after)
    .orderBy('revision')
    .limit(HISTORY_LIMITS.changes)
    .execute();
  return {
    saved: rows.filter(({ size }) => size > 0).map(({ id, size }) => ({ id, size })),
    deleted: rows.filter(({ size }) => size === 0).map(({ id }) => id),
    revision: rows.at(-1)?.revision ?? after,
    more: rows.length === HISTORY_LIMITS.changes,
  };
}

/** Their JSON, or undefined when together they are more than one batch can be. */
export async function readBodies(db: Database, accountId: string, ids: string[]) {
  const stored = db
    .selectFrom('briefings')
    .where('account_id', '=', accountId)
    .where('id', 'in', ids)
    .where('size', '>', 0);
  const sizes = await stored.select('size').execute();
  const total = sizes.reduce((sum, { size }) => sum + size, 0);
  if (total > HISTORY_LIMITS.batchSize + HISTORY_LIMITS.briefingSize) return undefined;
  return (await stored.select('body').execute()).map(({ body }) => body);
}
