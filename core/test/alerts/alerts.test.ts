import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  EMPTY_LEDGER,
  widgetReportOf,
  homeCheck,
  homeWatch,
  isCheckDue,
  isUpcoming,
  ledgerSchema,
  noteSent,
  review,
  routeChecks,
} from '../../src/alerts';
import { brief } from '../../src/briefing';
import { snapshotFromTexts } from '../../src/sources';
import { HOUR, MINUTE, toIso } from '../../src/time';
import { BASE_UNITS } from '../../src/units';
import { decodeSnapshot } from '../../src/verdict';
import * as routes from '../planning/routes';
import { metar, notam, NOW, requestOf, snapshotOf, STRIP, taf } from '../verdict/cases';

const FINE = '27006KT 10SM CLR';
const LOW = '27006KT 10SM OVC008';
const WINDY = '27035KT 10SM CLR';
const LOW_AND_WINDY = '27035KT 10SM OVC008';
const DOWN = { metar: undefined, failed: ['metar'] };

/** Checks the strip at so many minutes past NOW. The ledger goes through storage each time. */
function watcher() {
  let stored = JSON.stringify(EMPTY_LEDGER);
  return (minutes, groups, { delivered = true, offline = false, ...given } = {}) => {
    const now = NOW + minutes * MINUTE;
    const time = `${toIso(now).slice(8, 16).replace(/\D/g, '')}Z`;
    const texts = { metar: metar(groups, time), taf: taf(), ...given };
    const result = brief(snapshotFromTexts(STRIP, texts, now), requestOf({ now, offline }));
    const found = { watched: [homeWatch('KTST')], checks: [homeCheck(result)] };
    const { ledger, alerts, over } = review(ledgerSchema.parse(JSON.parse(stored)), found, now);
    const sent = delivered ? alerts : [];
    stored = JSON.stringify(sent.reduce((after, one) => noteSent(after, one, now), ledger));
    return Object.assign(
      alerts.map(({ title, body }) => `${title}. ${body}`),
      over.length > 0 && { over }
    );
  };
}

describe('the alert rule', () => {
  test('tells of a breach once, however long it lasts', () => {
    const check = watcher();
    expect(check(0, FINE)).toEqual([]);
    expect(check(30, LOW)).toEqual([
      'KTST: NO-GO. Ceiling 800 ft now, below your 2,000 ft minimum.\nYour minimums apply.',
    ]);
    for (let at = 60; at <= 14 * 60; at += 30) expect(check(at, '27006KT 10SM OVC005')).toEqual([]);
  });

  test('names the hazards that are no breach', () => {
    const [alert] = watcher()(0, '27006KT 10SM VCTS OVC008');
    expect(alert).toMatch(
      /^KTST: NO-GO\. Ceiling 800 ft.*\nAlso: thunderstorms\. 1 more reason\.\n/
    );
  });

  test('is silent on a caution and on a failed source', () => {
    const check = watcher();
    expect(check(0, '27006KT 10SM OVC022')).toEqual([]);
    expect(check(30, FINE, DOWN)).toEqual([]);
  });

  test('holds a second breach back for three hours, and then leads with that one', () => {
    const check = watcher();
    check(0, LOW);
    expect(check(30, LOW_AND_WINDY)).toEqual([]);
    expect(check(179, LOW_AND_WINDY)).toEqual([]);
    expect(check(180, LOW_AND_WINDY)).toEqual([
      'KTST: NO-GO. Wind 35 kt now, over your 25 kt limit.\nAlso: low ceiling. 1 more reason.\nYour minimums apply.',
    ]);
  });

  test('a breach that ends is withdrawn, and is new when it comes back', () => {
    const check = watcher();
    check(0, LOW);
    expect(check(30, FINE).over).toEqual(['KTST']);
    expect(check(60, LOW)).toEqual([]);
    expect(check(180, LOW)).toHaveLength(1);
  });

  test('a forecast breach is not new when it is observed', () => {
    const check = watcher();
    expect(check(0, FINE, { taf: taf(`FM101730 ${LOW}`) })[0]).toContain(
      'from 11:30 local (17:30Z)'
    );
    expect(check(200, LOW)).toEqual([]);
    expect(check(230, LOW)).toEqual([]);
  });

  test.each([
    ['a failed source', DOWN],
    ['a missing report', { metar: undefined }],
    ['a stale report', { metar: metar(FINE) }],
    ['an unreported sky', { metar: metar('27006KT 10SM', '101815Z') }],
    ['being offline', { offline: true }],
  ])('%s neither ends a breach nor makes it new', (_name, trouble) => {
    const check = watcher();
    check(0, LOW);
    expect(check(200, FINE, trouble).over).toBeUndefined();
    expect(check(230, LOW)).toEqual([]);
  });

  test('a source that stays down does not keep another source’s breach alive', () => {
    const check = watcher();
    const failed = ['notam'];
    expect(check(0, LOW, { failed })[0]).toContain('NO-GO, and incomplete');
    check(30, FINE, { failed });
    expect(check(180, LOW, { failed })).toHaveLength(1);
  });

  test('a closure is told, and outlasts a NOTAM outage', () => {
    const check = watcher();
    const notams = [notam('AD AP CLSD')];
    expect(check(0, FINE, { notams })[0]).toContain('The airport is closed');
    check(200, FINE, { failed: ['notam'] });
    expect(check(230, FINE, { notams })).toEqual([]);
  });

  test('an alert that could not be shown comes up again', () => {
    const check = watcher();
    check(0, LOW, { delivered: false });
    expect(check(30, LOW)).toHaveLength(1);
  });

  test('after half a day with no check, the same trouble is news', () => {
    const check = watcher();
    check(0, LOW);
    expect(check(13 * 60, LOW)).toHaveLength(1);
  });

  test('two watches at one station share a push, and another station has its own', () => {
    const home = homeCheck(brief(snapshotOf({ metar: metar(LOW) }), requestOf()));
    const route = { ...home, watch: 'route', routeId: 'r1', subject: 'KTST – KFAR' };
    const checks = [home, route, { ...route, station: 'KFAR' }];
    const { alerts } = review(EMPTY_LEDGER, { watched: [], checks }, NOW);
    expect(alerts).toMatchObject([
      { station: 'KTST', routeId: undefined, body: expect.stringContaining('\nKTST – KFAR. ') },
      { station: 'KFAR', routeId: 'r1' },
    ]);
  });

  test('whatever the weather does, pushes are three hours apart and a lasting breach is told', () => {
    const step = fc.tuple(fc.constantFrom(FINE, LOW, WINDY, LOW_AND_WINDY), fc.boolean());
    fc.assert(
      fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
        const check = watcher();
        const lasting = Array(7).fill(['27006KT 1SM BR CLR', false]);
        const pushes = [...steps, ...lasting].flatMap(([groups, down], index) =>
          check(index * 30, groups, down ? DOWN : {}).map((text) => ({ at: index * 30, text }))
        );
        pushes.slice(1).forEach(({ at }, i) => expect(at - pushes[i].at).toBeGreaterThan(179));
        expect(pushes.filter(({ text }) => text.includes('Visibility'))).toHaveLength(1);
      }),
      { seed: 9, numRuns: 40 }
    );
  });
});

describe('a saved route', () => {
  const closed = routes.tfr('SFC-FL180');
  const FOG = { forecasts: { KICT: '00000KT 1/2SM FG OVC002' } };
  const { now } = routes.options;
  const reviewed = (ledger, changes, minutes = 0) => {
    const checks = routeChecks(brief(routes.snapshotOf(changes), routes.options));
    return review(ledger, { watched: [checks[0].watch], checks }, now + minutes * MINUTE);
  };
  const afterSending = ({ ledger, alerts }) =>
    alerts.reduce((all, one) => noteSent(all, one, now), ledger);

  test('keeps what is met on the way apart from its first airport', () => {
    const first = reviewed(EMPTY_LEDGER, { tfr: closed });
    expect(first.alerts).toMatchObject([
      {
        station: 'KICT – KSLN',
        airportId: 'KICT',
        title: 'KICT – KSLN, departing 09:00 local (15:00Z): NO-GO',
      },
    ]);
    expect(reviewed(afterSending(first), { tfr: closed, ...FOG }, 30)).toMatchObject({
      alerts: [{ station: 'KICT', body: expect.stringContaining('Ceiling 200 ft') }],
      held: [],
    });
  });

  test('does not send again what release 1.1 filed under its first airport', () => {
    const { told } = afterSending(reviewed(EMPTY_LEDGER, { tfr: closed }));
    const stored = { ...EMPTY_LEDGER, told: told.map((one) => ({ ...one, station: 'KICT' })) };
    expect(reviewed(stored, { tfr: closed }, 30)).toMatchObject({ alerts: [], ledger: { told } });
  });

  test('gives the alert that the three hours hold back', () => {
    const ledger = afterSending(reviewed(EMPTY_LEDGER, FOG));
    const notams = { KICT: ['!ICT 01/001 ICT AD AP CLSD 2701060000-2701070000'] };
    expect(reviewed(ledger, { ...FOG, notams }, 30)).toMatchObject({
      alerts: [],
      held: [{ station: 'KICT', body: expect.stringContaining('closed') }],
    });
  });
});

test('a check is due every 30 minutes, and at once when the clock was set back', () => {
  const due = (minutes) => isCheckDue(NOW, NOW + minutes * MINUTE);
  expect([0, 29, 30, -5].map(due)).toEqual([false, false, true, true]);
});

test('a route is watched from 30 hours ahead until it departs', () => {
  const watched = (hours) => isUpcoming({ departAt: toIso(NOW + hours * HOUR) }, NOW);
  expect([-0.1, 0, 30, 31].map(watched)).toEqual([false, true, true, false]);
});

describe('the report for the widget', () => {
  const widgetReport = (snapshot) => widgetReportOf(decodeSnapshot(snapshot), BASE_UNITS);

  test('is stale 90 minutes after the observation', () => {
    expect(widgetReport(snapshotOf({ metar: metar(LOW) }))).toMatchObject({
      station: 'KTST',
      category: 'IFR',
      observedText: '14:53Z (08:53 local)',
      staleAt: Date.parse('2027-03-10T16:23:00Z'),
    });
  });

  test('is the nearest station’s, under its name, when the field has none, and never a NIL one', () => {
    const snapshot = snapshotOf();
    const [report] = snapshot.metar.data;
    const substitutes = [{ stationIcao: 'KFAR', stationName: 'Far', distanceNm: 9, report }];
    expect(
      widgetReport({ ...snapshot, metar: { ...snapshot.metar, data: [], substitutes } })
    ).toMatchObject({ station: 'KFAR', summary: expect.stringMatching(/^9 nm from KTST\. Wind/) });
    expect(widgetReport({ ...snapshot, metar: { ...snapshot.metar, substitutes } }).station).toBe(
      'KTST'
    );
    expect(widgetReport(snapshotOf({ metar: 'KTST 101453Z NIL' }))).toBe(undefined);
  });
});
