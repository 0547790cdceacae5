import type { Benefit, Entitlement, RedeemReply, RedeemRequest } from '@preflight/core/api';
import {
  codeKey,
  describeBenefit,
  readCode,
  refusal,
  checkRedemption,
  STORE_NAMES,
  tooManyTries,
  unknownCode,
  type RefusedRedemption,
} from '@preflight/core/offers';
import { formatZulu, toIso, type Instant, type TimeSpan } from '@preflight/core/time';
import type { Caller } from '../../accounts/sessions';
import { countTry, tryLimit, waitBeforeTry } from '../../accounts/tries';
import type { ServerContext } from '../../context';
import type { Database } from '../../db';
import { addTime, lockOwners, readEntitlement } from '../entitlements';
import { recheckDue } from '../subscriptions';

const MOST_REFUSALS_PER_INSTALL = 10;
/** Counts only unknown codes, so many people on one network can all try a used-up one. */
const MOST_UNKNOWN_PER_ADDRESS = 100;

interface Attempt extends RedeemRequest {
  caller: Caller;
  address: string;
}

type Offer = NonNullable<Awaited<ReturnType<typeof lockOffer>>>;

/** Locks the code, so simultaneous redemptions each see the true count of uses. */
async function lockOffer(trx: Database, key: string, takesTests: boolean) {
  const row = await trx
    .selectFrom('offer_codes as code')
    .innerJoin('campaigns as campaign', 'campaign.name', 'code.campaign')
    .selectAll('campaign')
    .select(['code.code', 'code.max_uses', 'code.uses', 'code.withdrawn as code_withdrawn'])
    .where('code.key', '=', key)
    .forNoKeyUpdate('code')
    .executeTakeFirst();
  if (!row || (row.is_test && !takesTests)) return undefined;
  return {
    key,
    code: row.code.replaceAll('-', ''),
    campaign: row.name,
    benefit: { unit: row.benefit_unit, count: row.benefit_count },
    isTest: row.is_test,
    startsAt: row.starts_at && row.starts_at.getTime(),
    endsAt: row.ends_at && row.ends_at.getTime(),
    withdrawn: row.withdrawn || row.code_withdrawn,
    maxUses: row.max_uses,
    uses: row.uses,
    newSubscribersOnly: row.new_subscribers_only,
    store: row.store,
  };
}

function granted(
  benefit: Benefit,
  span: TimeSpan,
  entitlement: Entitlement,
  repeated: boolean
): RedeemReply {
  const time = `${describeBenefit(benefit)} of Pro`;
  return {
    outcome: 'granted',
    message: repeated ? `This code has already given you ${time}.` : `You have been given ${time}.`,
    grant: { benefit, startsAt: toIso(span.from), endsAt: toIso(span.to) },
    repeated,
    entitlement,
  };
}

/** One use of a campaign per person. Its owner gets the same grant back while Pro runs. */
async function earlierUse(context: ServerContext, caller: Caller, offer: Offer, now: Instant) {
  const uses = await context.db
    .selectFrom('redemptions')
    .selectAll()
    .where('campaign', '=', offer.campaign)
    .where((is) => is('owner_id', '=', caller.ownerId).or('install_id', '=', caller.installId))
    .execute();
  if (uses.length === 0) return undefined;
  const owned = uses.filter((use) => use.owner_id === caller.ownerId);
  const same = owned.find((use) => use.code_key === offer.key);
  if (!same) {
    return refusal(
      'already_redeemed',
      owned.length > 0
        ? 'You have already used a code from this offer, and each person gets one.'
        : 'This offer was already used on this phone, and its Pro went to an account. Sign in to that account to use it.'
    );
  }
  const entitlement = await readEntitlement(context, caller);
  const span = { from: same.starts_at.getTime(), to: same.ends_at.getTime() };
  if (entitlement.active) return granted(offer.benefit, span, entitlement, true);
  const when = formatZulu(same.redeemed_at.getTime(), now);
  return refusal(
    'already_redeemed',
    `You used this code at ${when}, and its time has run out. Choose a plan or use another code.`
  );
}

async function grant(context: ServerContext, caller: Caller, offer: Offer, now: Instant) {
  const { key, benefit, isTest } = offer;
  const gift = { benefit, source: 'code', isTest } as const;
  const { span, entitlement } = await addTime(context, caller, gift, now);
  await context.db
    .updateTable('offer_codes')
    .set((column) => ({ uses: column('uses', '+', 1) }))
    .where('key', '=', key)
    .execute();
  await context.db
    .insertInto('redemptions')
    .values({
      install_id: caller.installId,
      owner_id: caller.ownerId,
      campaign: offer.campaign,
      code_key: key,
      redeemed_at: new Date(now),
      starts_at: new Date(span.from),
      ends_at: new Date(span.to),
    })
    .execute();
  return granted(benefit, span, entitlement, false);
}

async function decide(context: ServerContext, attempt: Attempt, key: string): Promise<RedeemReply> {
  const { db: trx } = context;
  const { caller, store } = attempt;
  const perInstall = tryLimit('code', caller.installId, MOST_REFUSALS_PER_INSTALL);
  const perAddress = tryLimit('code address', attempt.address, MOST_UNKNOWN_PER_ADDRESS);

  const { newSubscriber } = await lockOwners(trx, [caller.installId, caller.ownerId]);
  const offer = await lockOffer(trx, key, context.testBilling && !store);
  const now = context.clock();
  const refuse = async (reply: RefusedRedemption) => {
    await countTry(trx, reply.reason === 'unknown' ? [perInstall, perAddress] : [perInstall], now);
    return reply;
  };

  // A repeat comes before every other rule: its first reply may have been lost.
  const earlier = offer && (await earlierUse(context, caller, offer, now));
  if (earlier?.outcome === 'granted') return earlier;
  const wait = await waitBeforeTry(trx, [perInstall, perAddress], now);
  if (wait > 0) return tooManyTries(wait);
  if (!offer) return refuse(unknownCode(store));
  const refused = earlier ?? checkRedemption(offer, { newSubscriber, store }, now);
  if (refused) return refused.outcome === 'refused' ? refuse(refused) : refused;
  if (!offer.store) return grant(context, caller, offer, now);
  return {
    outcome: 'store',
    message: `This code is for ${describeBenefit(offer.benefit)} of Pro. Finish in ${STORE_NAMES[offer.store]}.`,
    via: offer.store === 'play' && offer.maxUses !== 1 ? 'purchase_sheet' : 'link',
    code: offer.code,
  };
}

/** One transaction: the time, the count and the record are all written, or none is. */
export async function redeem(context: ServerContext, attempt: Attempt): Promise<RedeemReply> {
  const read = readCode(attempt.code);
  if ('problem' in read) return refusal('unknown', read.problem);
  await recheckDue(context, attempt.caller.ownerId);
  return context.db
    .transaction()
    .execute((db) => decide({ ...context, db }, attempt, codeKey(read.code)));
}
