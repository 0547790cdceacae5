import type { RedeemReply, RedeemRequest, Store } from '@preflight/core/api';
import {
  benefitEnd,
  checkRedemption,
  describeBenefit,
  entitlementOf,
  findCodes,
  ON_A_SHARED_PHONE,
  refusal,
  schedule,
  STORE_NAMES,
  tooManyTries,
  unknownCode,
  unspent,
} from '@preflight/core/offers';
import { formatZulu, toIso, type TimeSpan } from '@preflight/core/time';
import { otherAccount, type Caller } from '../../accounts/sessions';
import { countGuesses, holdLimits, tryLimit } from '../../accounts/tries';
import type { ServerContext } from '../../context';
import { addTime, readEntitlement } from '../entitlements';
import { readHolding, withHolding, type Holding } from '../holdings';
import { recheckDue } from '../subscriptions';
import { addressLimit, countUse, lookUp, type Offer } from './lookup';
import { givenStoreCode, takeStoreCode } from './storeCodes';

const MOST_REFUSED_PER_OWNER = 10;
const NOT_IN_DEMO =
  "We don't recognize this code. The demo has only test codes, such as TEST-ANNUAL.";

interface Attempt extends RedeemRequest {
  caller: Caller;
  address: string;
}

/** One attempt at one code, inside its transaction and at one moment. */
interface Redemption extends Attempt {
  context: ServerContext;
  held: Holding;
  offer: Offer;
}

async function granted(use: Redemption, span: TimeSpan, repeated: boolean): Promise<RedeemReply> {
  const { benefit, printed } = use.offer;
  const time = `${describeBenefit(benefit)} of Pro`;
  return {
    outcome: 'granted',
    message: repeated ? `This code has already given you ${time}.` : `You have been given ${time}.`,
    code: printed,
    grant: { benefit, startsAt: toIso(span.from), endsAt: toIso(span.to) },
    repeated,
    entitlement: await readEntitlement(use.context, use.caller),
  };
}

const toStore = (offer: Offer, store: Store, code: string): RedeemReply => ({
  outcome: 'store',
  message: `This code is for ${describeBenefit(offer.benefit)} of Pro. Finish in ${STORE_NAMES[store]}.`,
  via: store === 'play' && offer.maxUses !== 1 ? 'purchase_sheet' : 'link',
  code,
});

/**
 * Students on one tablet may each use a shared code. But an account that was created after the
 * code's time on this install ran out is treated as the same person, trying to use it twice.
 */
async function isRepeatByNewAccount({ context: { db }, caller, offer }: Redemption) {
  if (!caller.accountId || offer.maxUses === 1) return false;
  const first = await db
    .selectFrom('grants')
    .innerJoin('owners as account', (join) => join.on('account.id', '=', caller.accountId))
    .select(['granted_at', 'account.created_at'])
    .where('install_id', '=', caller.installId)
    .where('code_key', '=', offer.key)
    .orderBy('granted_at')
    .limit(1)
    .executeTakeFirst();
  return !!first && benefitEnd(+first.granted_at, offer.benefit) <= +first.created_at;
}

/** An owner gets one code of a campaign, and the same grant back while its Pro runs. */
async function earlierUse(redemption: Redemption): Promise<RedeemReply | undefined> {
  const { context, caller, held, offer, store, undecided } = redemption;
  const now = context.clock();
  const already = (message: string) => refusal('already_redeemed', message);
  const storeCode = await givenStoreCode(context.db, offer, caller);
  if (storeCode && offer.withdrawn) return undefined;
  if (storeCode && store === 'app_store') return toStore(offer, 'app_store', storeCode);
  if (storeCode) {
    return already(
      'This code was exchanged for an App Store code on an iPhone. Finish there, and sign in on both phones to share Pro.'
    );
  }

  const uses = await context.db
    .selectFrom('grants')
    .select(['id', 'owner_id', 'granted_at'])
    .where('code_key', '=', offer.key)
    // Signed out, an install cannot take again the code that it passed to an account.
    .where((is) => is('owner_id', '=', caller.ownerId).or('install_id', '=', caller.ownerId))
    .execute();
  const own = uses.find(({ owner_id }) => owner_id === caller.ownerId);
  const span = schedule(held.grants).find(({ grant }) => grant.id === own?.id);
  if (span && entitlementOf(held, now).active) return granted(redemption, span, true);

  if (own) {
    const when = formatZulu(own.granted_at.getTime(), now);
    return already(
      `You used this code at ${when}, and its time has run out. Choose a plan or use another code.`
    );
  }
  if (held.grants.some(({ campaign }) => campaign === offer.campaign)) {
    return already(
      caller.accountId
        ? 'You have already used a code from this offer, and each person gets one.'
        : "This phone holds a code from this offer, and each person gets one. If it is someone else's, let them move it to an account, or sign in to your own first."
    );
  }
  const onInstall = undecided
    ? unspent(await readHolding(context, caller.installId), now, now)
    : [];
  if (onInstall.some(({ codeKey, lengthMs }) => codeKey === offer.key && lengthMs > 0)) {
    return already(
      'This phone has Pro from this code already. If it is yours, move it to your account. If not, leave it on this phone and redeem the code again.'
    );
  }
  if (await isRepeatByNewAccount(redemption)) {
    return already(
      'This code was used on this phone before, and each person gets it once. If that was someone else, sign in on your own phone and redeem it there.'
    );
  }
  if (uses.length === 0) return undefined;
  return already(
    `This code was already used on this phone, and its time is on an account. ${ON_A_SHARED_PHONE}`
  );
}

async function useCode(redemption: Redemption): Promise<RedeemReply> {
  const { context, caller, held, offer, store, timeZone } = redemption;
  const now = context.clock();
  const who = { newSubscriber: held.newSubscriber, signedIn: !!caller.accountId, store };
  const refused = checkRedemption(offer, who, now);
  if (refused) return refused;
  if (offer.store) return toStore(offer, offer.store, offer.printed.replaceAll('-', ''));
  if (store === 'app_store') {
    const taken = await takeStoreCode(context, offer, caller);
    return typeof taken === 'string' ? toStore(offer, store, taken) : taken;
  }
  await countUse(context.db, offer);
  const span = await addTime(context, caller, held, { ...offer, timeZone });
  return granted(redemption, span, false);
}

async function decide(context: ServerContext, attempt: Attempt, held: Holding) {
  const { db: trx } = context;
  const { caller, store } = attempt;
  const { found, offer, unknown } = await lookUp(trx, attempt.code, context.testBilling && !store);
  const now = context.clock();
  const atOneMoment = { ...context, clock: () => now };
  const redemption = offer && { ...attempt, context: atOneMoment, held, offer };
  const earlier = redemption && (await earlierUse(redemption));

  const perOwner = tryLimit('code', caller.ownerId, MOST_REFUSED_PER_OWNER);
  const limits = [perOwner, addressLimit(attempt.address)];
  // A repeat comes before the limits, since its first reply may have been lost.
  if (earlier?.outcome === 'granted' && unknown.length === 0) return earlier;
  const wait = await holdLimits(trx, limits, now);
  if (wait > 0) return tooManyTries(wait);

  const reply = redemption && (earlier ?? (await useCode(redemption)));
  // Names in a class's messages would use up its address's limit, so a message that spends a
  // single-use code counts no guesses.
  const spent = !earlier && reply?.outcome !== 'refused' && offer?.maxUses === 1 && !offer.store;
  if (!spent) await countGuesses(trx, limits, unknown, now);
  if (found.length === 0)
    return context.demo ? refusal('unknown', NOT_IN_DEMO) : unknownCode(store);
  if (!offer || !reply)
    return refusal('unknown', 'That text holds more than one code. Enter only one.');
  if (reply.outcome === 'refused') await countGuesses(trx, [perOwner], [offer.key], now);
  return reply;
}

/** One transaction: the time and the count are both written, or neither is. */
export async function redeem(context: ServerContext, attempt: Attempt): Promise<RedeemReply> {
  const { caller, userId = caller.accountId } = attempt;
  if (userId !== caller.accountId) throw otherAccount();
  const read = findCodes(attempt.code);
  if ('problem' in read) return refusal('unknown', read.problem);
  await recheckDue(context, caller.ownerId);
  return withHolding(context, caller.ownerId, (inside, held) => decide(inside, attempt, held));
}
