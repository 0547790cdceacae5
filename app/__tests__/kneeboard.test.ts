import { briefRoute } from '@preflight/core/planning';
import { MINUTE } from '@preflight/core/time';
import fc from 'fast-check';
import { NOW } from '../../core/test/planning/fixtures';
import { failed, ok, options, snapshotOf, tfr } from '../../core/test/planning/routes';

const FOG = '00000KT 1/2SM FG OVC001';
const stops = [{ index: 1, groundMinutes: 30, refuel: true }];

const LEVELS = ['GO', 'CAUTION', 'INCOMPLETE', 'NO_GO'];
const PLAIN = [[1200, 1500]];
const AIRCRAFT = { tail: 'N1', fuelBurnGph: 9, fuelCapacityGal: 50 };

/** On a flight from Wichita by Salina to Hutchinson, with the take-offs and landings that put each behind. */
const TROUBLES = [
  [
    1,
    'NO_GO',
    /closed/,
    { notams: { KICT: ['!ICT 01/001 ICT AD AP CLSD 2701060000-2701080000'] } },
  ],
  [2, 'NO_GO', /enters an active TFR/, { tfr: tfr('SFC-FL180', { at: '375500N0973000W' }) }],
  [2, 'NO_GO', /Fuel runs out/, { route: { stops, fuelGal: 2 }, aircraft: AIRCRAFT }],
  [3, 'NO_GO', /KSLN: Ceiling/, { forecasts: { KSLN: FOG } }],
  [4, 'NO_GO', /enters an active TFR/, { tfr: tfr('SFC-FL180', { at: '381500N0975000W' }) }],
  [4, 'NO_GO', /KHUT: Ceiling/, { forecasts: { KHUT: FOG } }],
  [2, 'CAUTION', /passes over/, { tfr: tfr('SFC-3000FT MSL', { at: '381300N0973200W' }) }],
  [3, 'CAUTION', /KSLN: Wind/, { forecasts: { KSLN: '35018KT P6SM SKC' } }],
  [4, 'CAUTION', /above terrain/, { terrain: ok('terrain', [PLAIN, [[1200, 8500]]]) }],
  [4, 'INCOMPLETE', /no terrain data/, { terrain: ok('terrain', [PLAIN, [null]]) }],
  [4, 'INCOMPLETE', /winds/i, { winds: failed('winds') }],
].map(([behindAfter, level, words, changes]) => ({
  behindAfter,
  level,
  words,
  snapshot: snapshotOf({ ends: ['KICT', 'KHUT'], via: ['KSLN'], route: { stops }, ...changes }),
}));

/** A new process, which has only what was stored. */
async function start(stored) {
  jest.resetModules();
  const { everythingStored, putOnPhone } = require('./storedState');
  if (stored) await putOnPhone(stored);
  const { store, flush } = await require('@store/index').openStore();
  const planning = { ...require('@store/planning'), ...require('@store/planning/actions') };
  await store.dispatch(planning.restoreRoutes());
  const restart = async () => {
    // The briefing's file is written in the background.
    await new Promise((resolve) => setTimeout(resolve));
    await flush();
    return start(await everythingStored());
  };
  return { ...store, ...planning, restart };
}

const step = fc.oneof(
  fc.integer({ min: 1, max: 90 }),
  fc.constantFrom('next', 'next', 'next', 'undo', 'restart')
);
const steps = fc.array(step, { minLength: 8, maxLength: 10 });
const flights = fc.sample(steps, { seed: 29, numRuns: 3 * TROUBLES.length });

// One phone flies them all, so each flight finds what the one before left.
let app;
beforeAll(async () => void (app = await start()));

test.each([...flights.entries()])(
  'the kneeboard is never better than the Route tab for what the pilot has not left behind: flight %i',
  async (index, flight) => {
    const { behindAfter, level, words, snapshot } = TROUBLES[index % TROUBLES.length];
    app.dispatch(app.routeShown({ slot: 'last', snapshot }));
    app.dispatch(app.putOnKneeboard());
    let [now, given] = [NOW, 0];
    for (const one of flight) {
      const times = app.selectFlightTimes(app.getState());
      if (one === 'restart') app = await app.restart();
      else if (typeof one === 'number') now += one * MINUTE;
      else {
        // The last landing closes the nav log.
        const changed = one === 'undo' ? times.slice(0, -1) : [...times, now].slice(0, 3);
        app.dispatch(app.flightChanged({ routeId: snapshot.route.id, times: changed }));
        given = changed.length;
      }
      const state = app.getState();
      const verdictOf = (shown, flightTimes) =>
        briefRoute(shown, { ...options, now, flightTimes }).verdict;
      const routeTab = verdictOf(snapshot);
      const kneeboard = verdictOf(
        app.selectShownRoute(state, 'kneeboard'),
        app.selectFlightTimes(state)
      );
      const tells = ({ goNoGo, reasons }) =>
        LEVELS.indexOf(goNoGo) >= LEVELS.indexOf(level) &&
        reasons.some((reason) => reason.level === level && words.test(reason.text));
      expect([words, tells(routeTab), tells(kneeboard)]).toEqual([
        words,
        true,
        given < behindAfter,
      ]);
      if (given === 0) expect(kneeboard).toEqual(routeTab);
      expect(app.selectIsFlying(state)).toBe(given > 0);
    }
  }
);
