import type { Entitlement, Store } from '../api/billing';
import { DAY, fromIso, toIso, type Instant } from '../time';
import { schedule, type ProTime } from './grants';

export function entitlementOf(
  { grants, subscriptions, newSubscriber }: ProTime,
  now: Instant
): Entitlement {
  const lastPiece = schedule(grants.filter(({ exchanged }) => !exchanged)).at(-1);
  const granted = lastPiece && { ...lastPiece.grant, until: lastPiece.to };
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
