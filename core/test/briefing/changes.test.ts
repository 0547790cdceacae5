import { expect, test } from 'vitest';
import { brief, changesSince, seenIn } from '../../src/briefing';
import { failuresIn } from '../../src/sources';
import { HOUR } from '../../src/time';
import { metar, notam, NOW, HUB, requestOf, snapshotOf, taf } from '../verdict/cases';

const resultOf = (given, options) => brief(snapshotOf(given), requestOf(options));
const since = (before, ...now) => changesSince(seenIn(before), resultOf(...now))?.text;
const crane = notam('OBST CRANE 395000N1044000W 5600FT (200FT AGL)');

test('says what changed, and nothing of a routine report', () => {
  const before = resultOf();
  expect(since(before, { metar: metar('28007KT 10SM FEW200', '101458Z') })).toBeUndefined();
  expect(since(before, { metar: metar('27006KT 2SM BR OVC006'), notams: [crane] })).toBe(
    'Since 09:00 local (15:00Z): now NO-GO, VFR to IFR, 1 new NOTAM'
  );
});

test('a runway that closes or reopens is a change, but not while the NOTAMs are down', () => {
  const open = { airport: HUB };
  const closed = { ...open, notams: [notam('RWY 18/36 CLSD')] };
  expect(since(resultOf(open), closed)).toMatch(/: runway 18\/36 closed, 1 new NOTAM$/);
  expect(since(resultOf(closed), open)).toMatch(/: runway 18\/36 reopened$/);
  expect(since(resultOf(closed), { ...open, failed: ['notam'] })).toBeUndefined();
});

test('a new hazard is a change, though the verdict stays', () => {
  const windy = resultOf({ metar: metar('27022KT 10SM FEW200') });
  expect(since(windy, { metar: metar('27022KT 10SM VCTS FEW200') })).toMatch(/: thunderstorms$/);
});

test('other minimums or a chosen time are no change in the weather', () => {
  const given = { taf: taf('FM102000 27006KT 1SM BR OVC004') };
  expect(since(resultOf(given), given, { minimums: { maxWindKt: 5 } })).toBeUndefined();
  const cold = { metar: metar('27006KT 10SM OVC030').replace('12/03', '01/M02') };
  expect(since(resultOf(cold), cold, { minimums: { instrument: true } })).toBeUndefined();
  expect(since(resultOf(given), given, { at: NOW + 6 * HOUR })).toBeUndefined();
});

test('notices are not new for having been missing while their source failed', () => {
  const seen = seenIn(resultOf({ failed: ['notam'] }), seenIn(resultOf({ notams: [crane] })));
  expect(changesSince(seen, resultOf({ notams: [crane] }))).toBeUndefined();
});

test("a later failure holds for a cached snapshot, unless it was another place's own", () => {
  const failed = {
    ...snapshotOf({ failed: ['notam'] }),
    takenAt: new Date(NOW + 1000).toISOString(),
  };
  const verdictAfter = (other) =>
    brief(snapshotOf(), { ...requestOf(), failures: failuresIn(other) }).verdict.goNoGo;
  expect(verdictAfter(failed)).toBe('INCOMPLETE');
  expect(verdictAfter({ ...failed, takenAt: new Date(NOW - 1000).toISOString() })).toBe('GO');
  const status = { ...failed.notam.status, hereOnly: true };
  expect(verdictAfter({ ...failed, notam: { data: [], status } })).toBe('GO');
});
