import { briefRoute } from '@preflight/core/planning';
import { MINUTE } from '@preflight/core/time';
import fc from 'fast-check';
import { NOW } from '../../core/test/planning/fixtures';
import { options, snapshotOf, tfr } from '../../core/test/planning/routes';

const FOG = '00000KT 1/2SM FG OVC001';
const stops = [{ index: 1, groundMinutes: 30, refuel: true }];

/** On a flight from Wichita by Salina to Hutchinson, with the take-offs and landings that put each behind. */
const TROUBLES = [
  [1, { notams: { KICT: ['!ICT 01/001 ICT AD AP CLSD 2701060000-2701080000'] } }],
  [2, { tfr: tfr('SFC-FL180', { at: '375500N0973000W' }) }],
  [
    2,
    { route: { stops, fuelGal: 2 }, aircraft: { tail: 'N1', fuelBurnGph: 9, fuelCapacityGal: 50 } },
  ],
  [3, { forecasts: { KSLN: FOG } }],
  [4, { tfr: tfr('SFC-FL180', { at: '381500N0975000W' }) }],
  [4, { forecasts: { KHUT: FOG } }],
].map(([behindAfter, changes]) => [
  behindAfter,
  snapshotOf({ ends: ['KICT', 'KHUT'], via: ['KSLN'], route: { stops }, ...changes }),
]);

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

test('the kneeboard is never better than the Route tab for what the pilot has not left behind', async () => {
  const step = fc.oneof(
    fc.integer({ min: 1, max: 90 }),
    fc.constantFrom('next', 'next', 'next', 'undo', 'restart')
  );
  const steps = fc.array(step, { minLength: 8, maxLength: 10 });
  const flights = fc.sample(steps, { seed: 29, numRuns: 3 * TROUBLES.length });
  let app = await start();

  for (const [index, flight] of flights.entries()) {
    const [behindAfter, snapshot] = TROUBLES[index % TROUBLES.length];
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
      const isNoGo = (shown, flightTimes) =>
        briefRoute(shown, { ...options, now, flightTimes }).verdict.goNoGo === 'NO_GO';
      expect({
        routeTab: isNoGo(snapshot),
        kneeboard: isNoGo(app.selectShownRoute(state, 'kneeboard'), app.selectFlightTimes(state)),
        asksBeforeReplacing: app.selectIsFlying(state),
      }).toEqual({
        routeTab: true,
        kneeboard: given < behindAfter,
        asksBeforeReplacing: given > 0,
      });
    }
  }
});
