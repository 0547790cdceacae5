import {
  benefitEnd,
  entitlementOf,
  deferGrantedTime,
  isProAt,
  mergeGrantedTime,
  nextGrantStart,
} from '@preflight/core/offers';
import { DAY, toIso } from '@preflight/core/time';
import { expect, it } from 'vitest';

const now = Date.UTC(2027, 0, 31, 12);
const day = (count) => now + count * DAY;
const granted = (days) => ({ until: day(days), plan: 'monthly', source: 'code' });
const paid = (days, renews = true) => ({ until: day(days), plan: 'annual', store: 'play', renews });
const holding = (days, ...subscriptions) => ({ granted: granted(days), subscriptions });

it('counts months and years by the calendar', () => {
  expect(benefitEnd(now, { unit: 'months', count: 1 })).toBe(Date.UTC(2027, 1, 28, 12));
  expect(benefitEnd(now, { unit: 'years', count: 1 })).toBe(Date.UTC(2028, 0, 31, 12));
});

it('starts new time after all that is held, or now after a lapse', () => {
  expect(nextGrantStart(holding(10, paid(4)), now)).toBe(day(10));
  expect(nextGrantStart(holding(-3, paid(4)), now)).toBe(day(4));
  expect(nextGrantStart(holding(-3), now)).toBe(now);
});

it('keeps unused time through a purchase, a renewal and a refund', () => {
  expect(deferGrantedTime(holding(10), [paid(30)], now).until).toBe(day(40));
  expect(deferGrantedTime(holding(40, paid(30)), [paid(60)], day(30)).until).toBe(day(70));
  expect(deferGrantedTime(holding(40, paid(30)), [paid(5)], day(5)).until).toBe(day(15));
  expect(deferGrantedTime(holding(-1), [paid(30)], now).until).toBe(day(-1));
});

it('adds up two owners, counting an offer that both took once', () => {
  expect(mergeGrantedTime(holding(10), holding(30), 0, now).until).toBe(day(40));
  expect(mergeGrantedTime(holding(10), holding(35, paid(30)), 0, now).until).toBe(day(45));
  expect(mergeGrantedTime(holding(30), holding(20), 30 * DAY, now).until).toBe(day(30));
  expect(mergeGrantedTime(holding(-9), holding(-2), 0, now).until).toBe(day(-2));
});

it('names the running subscription, and ends with the time behind it', () => {
  expect(entitlementOf(holding(40, paid(30)), false, now)).toEqual({
    active: true,
    asOf: toIso(now),
    plan: 'annual',
    source: 'play',
    expiresAt: toIso(day(40)),
    renewal: { store: 'play', at: toIso(day(30)) },
    newSubscriber: false,
  });
  expect(entitlementOf(holding(40, paid(30, false)), false, day(31)).source).toBe('code');
});

it('lapses a cached entitlement on time, and a slow clock does not revive it', () => {
  const cached = entitlementOf(holding(1), false, now);
  expect([isProAt(cached, day(1) - 1), isProAt(cached, day(1))]).toEqual([true, false]);
  expect(isProAt(entitlementOf(holding(1), false, day(2)), now)).toBe(false);
  expect(isProAt(undefined, now)).toBe(false);
});

it('allows three days to hear of a renewal, and none for a cancelled plan', () => {
  const cached = (renews) => entitlementOf({ subscriptions: [paid(1, renews)] }, false, now);
  expect([isProAt(cached(true), day(4) - 1), isProAt(cached(true), day(4))]).toEqual([true, false]);
  expect(isProAt(cached(false), day(1))).toBe(false);
});
