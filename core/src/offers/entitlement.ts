import type { Entitlement, PlanId, Store } from '../api/billing';
import { DAY, fromIso, toIso, type Instant } from '../time';

/**
 * Pro time from codes and local purchases. It waits behind any store subscription, so the two
 * never run at once and none of it is lost.
 */
export interface GrantedTime {
  until: Instant;
  plan: PlanId;
  source: 'code' | 'local';
}

export interface Subscription {
  until: Instant;
  plan: PlanId;
  store: Store;
  renews: boolean;
}

/** Everything that gives Pro to one install or account. */
export interface ProTime {
  granted?: GrantedTime;
  subscriptions: Subscription[];
}

const paidUntil = (subscriptions: Subscription[], now: Instant): Instant =>
  Math.max(now, ...subscriptions.map(({ until }) => until));

/** When time that is added now begins. */
export const nextGrantStart = ({ granted, subscriptions }: ProTime, now: Instant): Instant =>
  Math.max(granted?.until ?? now, paidUntil(subscriptions, now));

/** The granted time still unused at `at`, in milliseconds. */
const unusedAt = (sources: ProTime, at: Instant): number =>
  nextGrantStart(sources, at) - paidUntil(sources.subscriptions, at);

/** Moves the time unused at `changedAt` behind subscriptions that were bought, renewed or refunded. */
export function deferGrantedTime(
  before: ProTime,
  subscriptions: Subscription[],
  changedAt: Instant
): GrantedTime | undefined {
  const unused = unusedAt(before, changedAt);
  if (!before.granted || unused === 0) return before.granted;
  return { ...before.granted, until: paidUntil(subscriptions, changedAt) + unused };
}

/**
 * The granted time of two owners who turn out to be one person. It adds up, less `takenTwiceMs`
 * for offers that both redeemed, and is never less than either had alone.
 */
export function mergeGrantedTime(
  a: ProTime,
  b: ProTime,
  duplicateMs: number,
  now: Instant
): GrantedTime | undefined {
  const latest = (a.granted?.until ?? 0) > (b.granted?.until ?? 0) ? a.granted : b.granted;
  const [unusedA, unusedB] = [unusedAt(a, now), unusedAt(b, now)];
  const unused = Math.max(unusedA, unusedB, unusedA + unusedB - duplicateMs);
  if (!latest || unused === 0) return latest;
  return { ...latest, until: paidUntil([...a.subscriptions, ...b.subscriptions], now) + unused };
}

export function entitlementOf(
  { granted, subscriptions }: ProTime,
  newSubscriber: boolean,
  now: Instant
): Entitlement {
  const paid = [...subscriptions].sort((a, b) => b.until - a.until);
  const lastPaid = paid[0] && { ...paid[0], source: paid[0].store };
  const last = lastPaid && lastPaid.until >= (granted?.until ?? 0) ? lastPaid : granted;
  if (!last) return { active: false, newSubscriber };
  const running = lastPaid && lastPaid.until > now ? lastPaid : last;
  const renewing = paid.find(({ renews, until }) => renews && until > now);
  return {
    active: last.until > now,
    ...(last.until > now && { asOf: toIso(now) }),
    plan: running.plan,
    source: running.source,
    expiresAt: toIso(last.until),
    ...(renewing && { renewal: { store: renewing.store, at: toIso(renewing.until) } }),
    newSubscriber,
  };
}

/** A subscription renews even while the phone is offline, so allow time to learn of it. */
const RENEWAL_GRACE_MS = 3 * DAY;

/** Whether a cached entitlement still holds. A phone's slow clock cannot revive a lapsed one. */
export function isProAt(entitlement: Entitlement | undefined, now: Instant): boolean {
  if (!entitlement?.active || !entitlement.expiresAt) return false;
  return now < fromIso(entitlement.expiresAt) + (entitlement.renewal ? RENEWAL_GRACE_MS : 0);
}

/** The store whose subscription gives this Pro, if one does. */
export const storeOf = ({ source }: Entitlement): Store | undefined =>
  source === 'app_store' || source === 'play' ? source : undefined;
