import { noStoreCode, type RefusedRedemption } from '@preflight/core/offers';
import type { Caller } from '../../accounts/sessions';
import type { ServerContext } from '../../context';
import type { Database } from '../../db';
import { grantRow } from '../entitlements';
import { countUse, type Offer } from './lookup';

// An iPhone cannot redeem our codes, so it exchanges one for an App Store code of the same campaign.

/** The App Store code that this single-use code was exchanged for, or this caller's shared one. */
export async function givenStoreCode(trx: Database, offer: Offer, caller?: Caller) {
  const owners = caller ? [caller.ownerId, caller.installId] : [null];
  const grant = await trx
    .selectFrom('grants')
    .select('store_code')
    .where('code_key', '=', offer.key)
    .where('store_code', 'is not', null)
    .$if(offer.maxUses !== 1, (query) => query.where('owner_id', 'in', owners))
    .executeTakeFirst();
  return grant?.store_code ?? undefined;
}

/** An App Store code that nobody has, locked until the transaction ends, or why there is none. */
export async function spareStoreCode(trx: Database, { campaign }: Offer) {
  const codes = trx
    .selectFrom('store_codes')
    .select('code')
    .where('campaign', '=', campaign)
    .limit(1);
  const spare = await codes.where('taken', '=', false).forUpdate().executeTakeFirst();
  return spare?.code ?? noStoreCode(!!(await codes.executeTakeFirst()));
}

/** Spends one use of the code on an App Store code. A web page has no caller. */
export async function takeStoreCode(
  { db: trx, clock }: ServerContext,
  offer: Offer,
  caller?: Caller
): Promise<string | RefusedRedemption> {
  const code = await spareStoreCode(trx, offer);
  if (typeof code !== 'string') return code;
  await trx.updateTable('store_codes').set({ taken: true }).where('code', '=', code).execute();
  await countUse(trx, offer);
  // A grant of no time holds the owner's one place in the campaign, and moves with their Pro.
  const row = grantRow({ ...offer, newSubscribersOnly: false }, clock(), caller);
  const exchange = { ...row, runs_from: row.granted_at, length_ms: 0, store_code: code };
  await trx.insertInto('grants').values(exchange).execute();
  return code;
}
