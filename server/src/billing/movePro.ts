import type { Entitlement } from '@preflight/core/api';
import { nextGrantStart, paidUntil, takeable, unspent } from '@preflight/core/offers';
import { toIso, type Instant } from '@preflight/core/time';
import type { ServerContext } from '../context';
import {
  lockOwners,
  markHadPro,
  purchaseIn,
  readHolding,
  writeGrants,
  writePurchase,
  type Holding,
} from './holdings';

interface Move {
  from: string;
  to: string;
  /** `from` is being deleted, so time for new subscribers moves even if `to` is not one. */
  deleting?: boolean;
}

/** The install's running Pro, and how much of it the account may take. */
export function proToMove(
  install: Holding,
  account: Holding,
  now: Instant
): Entitlement['onInstall'] {
  const pieces = unspent(install, now, now);
  const left = pieces.filter(({ lengthMs }) => lengthMs > 0);
  const taken = takeable(left, account).length;
  const paid = install.purchases.some(
    (row) => +row.until > now && !purchaseIn(account, row.purchase_id)
  );
  if (left.length === 0 && !paid) return undefined;
  return {
    expiresAt: toIso(nextGrantStart(install, now)),
    movable: taken === left.length ? 'all' : taken > 0 || paid ? 'part' : 'none',
  };
}

/**
 * Moves subscriptions and grants from one owner to another. A grant moves with all its remaining
 * time, or not at all. `context.db` is a transaction.
 */
export async function movePro(context: ServerContext, { from, to, deleting }: Move) {
  const { db: trx } = context;
  await lockOwners(trx, [from, to]);
  const now = context.clock();
  const [giver, taker] = [await readHolding(context, from), await readHolding(context, to)];
  // Longest first, so that of two grants from one campaign the longer one moves.
  const pieces = unspent(giver, now, now).sort((a, b) => b.lengthMs - a.lengthMs);
  const moving = takeable(pieces, { ...taker, newSubscriber: deleting || taker.newSubscriber });
  if (moving.length === 0 && giver.purchases.length === 0) return;

  const resumeAt = paidUntil([...giver.subscriptions, ...taker.subscriptions], now);
  const moved = unspent(giver, now, resumeAt).filter(({ id }) => moving.some((it) => it.id === id));
  await writeGrants(trx, from, pieces);
  await writeGrants(trx, to, [...unspent(taker, now, resumeAt), ...moved]);
  for (const row of giver.purchases) {
    const known = purchaseIn(taker, row.purchase_id);
    if (!known || row.until > known.until) await writePurchase(trx, { ...row, owner_id: to });
  }
  await trx.deleteFrom('subscriptions').where('owner_id', '=', from).execute();
  if (!giver.newSubscriber) await markHadPro(trx, to);
}
