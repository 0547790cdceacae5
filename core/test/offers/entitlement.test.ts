import {
  benefitEnd,
  entitlementOf,
  isProAt,
  nextGrantStart,
  paidUntil,
  takeable,
  unspent,
} from '@preflight/core/offers';
import { DAY, toIso } from '@preflight/core/time';
import { expect, it } from 'vitest';

const now = Date.UTC(2027, 0, 31, 12);
const day = (count) => now + count * DAY;
const piece = (from, days, more) => ({
  id: 1,
  runsFrom: day(from),
  lengthMs: days * DAY,
  plan: 'monthly',
  source: 'code',
  campaign: null,
  ...more,
});
const paid = (days, renews = true) => ({ until: day(days), plan: 'annual', store: 'play', renews });
/** With code time that ends on this day, having begun long ago or after the subscriptions. */
function holding(end, ...subscriptions) {
  const start = subscriptions.length > 0 && end > 0 ? (subscriptions[0].until - now) / DAY : -50;
  return { grants: [piece(start, end - start)], subscriptions, newSubscriber: false };
}

it('counts months and years by the calendar', () => {
  expect(benefitEnd(now, { unit: 'months', count: 1 })).toBe(Date.UTC(2027, 1, 28, 12));
  expect(benefitEnd(now, { unit: 'years', count: 1 })).toBe(Date.UTC(2028, 0, 31, 12));
});

it('starts new time after all that is held, or now after a lapse', () => {
  expect(nextGrantStart(holding(10, paid(4)), now)).toBe(day(10));
  expect(nextGrantStart(holding(-3, paid(4)), now)).toBe(day(4));
  expect(nextGrantStart(holding(-3), now)).toBe(now);
});

it("counts a month by the pilot's own calendar", () => {
  const evening = Date.parse('2027-03-30T20:00-06:00');
  const month = { unit: 'months', count: 1 };
  expect(benefitEnd(evening, month, 'America/Denver')).toBe(Date.parse('2027-04-30T20:00-06:00'));
  expect(benefitEnd(evening, month, 'Nowhere/Else')).toBe(benefitEnd(evening, month));
});

it('keeps unused time through a purchase, a renewal and a refund', () => {
  const endAfter = (before, subscription, at) => {
    const grants = unspent(before, at, paidUntil([subscription], at));
    return nextGrantStart({ grants, subscriptions: [] }, day(-99));
  };
  expect(endAfter(holding(10), paid(30), now)).toBe(day(40));
  expect(endAfter(holding(40, paid(30)), paid(60), day(30))).toBe(day(70));
  expect(endAfter(holding(40, paid(30)), paid(5), day(5))).toBe(day(15));
  expect(endAfter(holding(-1), paid(30), now)).toBe(day(-1));
});

it('spends pieces one after another', () => {
  const grants = [piece(-15, 10), piece(-14, 10, { id: 2 }), piece(-13, 10, { id: 3 })];
  const left = unspent({ grants, subscriptions: [] }, now, now);
  expect(left.map(({ lengthMs }) => lengthMs / DAY)).toEqual([0, 5, 10]);
});

it('lets an owner take only what it could have been given', () => {
  const [had, fresh, twin, welcome, bought] = [
    { campaign: 'had' },
    { campaign: 'fresh' },
    { campaign: 'fresh' },
    { campaign: 'welcome', newSubscribersOnly: true },
    {},
  ].map((terms, id) => piece(0, 10, { id, ...terms }));
  const all = [had, fresh, twin, welcome, bought];
  expect(takeable(all, { grants: [had, bought], newSubscriber: false })).toEqual([fresh, bought]);
  expect(takeable(all, { grants: [], newSubscriber: true })).toEqual([had, fresh, welcome, bought]);
});

it('names the running subscription, and ends with the time behind it', () => {
  expect(entitlementOf(holding(40, paid(30)), now)).toEqual({
    active: true,
    asOf: toIso(now),
    plan: 'annual',
    source: 'play',
    expiresAt: toIso(day(40)),
    renewal: { store: 'play', at: toIso(day(30)) },
    newSubscriber: false,
  });
  expect(entitlementOf(holding(40, paid(30, false)), day(31)).source).toBe('code');
});

it('lapses a cached entitlement on time, and a slow clock does not revive it', () => {
  const cached = entitlementOf(holding(1), now);
  expect([isProAt(cached, day(1) - 1), isProAt(cached, day(1))]).toEqual([true, false]);
  expect(isProAt(entitlementOf(holding(1), day(2)), now)).toBe(false);
  expect(isProAt(undefined, now)).toBe(false);
});

it('allows three days to hear of a renewal, and none for a cancelled plan', () => {
  const cached = (renews) => entitlementOf({ grants: [], subscriptions: [paid(1, renews)] }, now);
  expect([isProAt(cached(true), day(4) - 1), isProAt(cached(true), day(4))]).toEqual([true, false]);
  expect(isProAt(cached(false), day(1))).toBe(false);
});
