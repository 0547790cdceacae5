import type { RedeemReply, RefusalReason, Store } from '../api/billing';
import { formatDuration, formatZulu, MINUTE, type Instant } from '../time';

export type RefusedRedemption = Extract<RedeemReply, { outcome: 'refused' }>;

/** One code, with the terms of its campaign. */
interface OfferTerms {
  startsAt: Instant | null;
  /** The first moment at which the code no longer works. */
  endsAt: Instant | null;
  withdrawn: boolean;
  maxUses: number | null;
  uses: number;
  newSubscribersOnly: boolean;
  /** The store that issued the code, and alone can redeem it. */
  store: Store | null;
}

interface Redeemer {
  newSubscriber: boolean;
  signedIn: boolean;
  /** The store that a release build came from. */
  store?: Store;
}

export const STORE_NAMES: Record<Store, string> = {
  app_store: 'the App Store',
  play: 'Google Play',
};
const PHONES: Record<Store, string> = { app_store: 'an iPhone', play: 'an Android phone' };
const ASK_FOR_ANOTHER = 'Ask whoever gave it to you for a new one.';
export const ON_A_SHARED_PHONE =
  'If others use it too, sign in to your own account first, or create one.';

export const refusal = (reason: RefusalReason, message: string): RefusedRedemption => ({
  outcome: 'refused',
  reason,
  message,
});

export const unknownCode = (store?: Store): RefusedRedemption =>
  refusal(
    'unknown',
    store
      ? `We don't recognize this code. Check it for typing mistakes, or try it in ${STORE_NAMES[store]}.`
      : "We don't recognize this code. Check it for typing mistakes and try again."
  );

/** App Review guideline 3.1.1 bars an app's own unlock codes, so an iPhone needs the store's. */
export const noStoreCode = (ranOut: boolean): RefusedRedemption =>
  refusal(
    'wrong_store',
    ranOut
      ? 'The App Store codes for this offer have run out. Your code is not spent: ask whoever gave it to you to add more, then try again.'
      : 'On iPhone, only App Store codes can be redeemed. Ask whoever gave you this one to add App Store codes to the offer.'
  );

export const tooManyTries = (waitMs: number): RefusedRedemption =>
  refusal('too_many_tries', `Too many codes were tried. ${tryAgainIn(waitMs)}`);

export const tryAgainIn = (waitMs: number): string =>
  `Try again in ${formatDuration(Math.ceil(waitMs / MINUTE) * MINUTE)}.`;

/** Why this person cannot use this code now, if they cannot. Lasting reasons come first. */
export function checkRedemption(
  offer: OfferTerms,
  who: Redeemer,
  now: Instant
): RefusedRedemption | undefined {
  if (offer.withdrawn) return refusal('withdrawn', `This code was withdrawn. ${ASK_FOR_ANOTHER}`);
  if (offer.endsAt !== null && now >= offer.endsAt) {
    const lastMoment = formatZulu(offer.endsAt - 1, now);
    return refusal('expired', `This code expired at ${lastMoment}. ${ASK_FOR_ANOTHER}`);
  }
  if (offer.maxUses !== null && offer.uses >= offer.maxUses) {
    return refusal(
      'used_up',
      offer.maxUses === 1
        ? 'This code has already been used. If that was you on another phone, sign in on both to share Pro.'
        : `This code has been used up: it reached its limit. ${ASK_FOR_ANOTHER}`
    );
  }
  if (offer.newSubscribersOnly && !who.newSubscriber) {
    const why = who.signedIn
      ? 'you have had Pro before. Choose a plan or use another code.'
      : `this phone has had Pro before. ${ON_A_SHARED_PHONE}`;
    return refusal('not_eligible', `This code is for new subscribers only, and ${why}`);
  }
  if (offer.store !== null && offer.store !== who.store) {
    return refusal(
      'wrong_store',
      `This code is from ${STORE_NAMES[offer.store]}. Redeem it in Preflight on ${PHONES[offer.store]}.`
    );
  }
  if (offer.startsAt !== null && now < offer.startsAt) {
    const start = formatZulu(offer.startsAt, now);
    return refusal('not_started', `This offer has not started yet. Try again from ${start}.`);
  }
  return undefined;
}
