import { brief } from '@preflight/core/briefing';
import { collectRouteSnapshot, resolvePoints } from '@preflight/core/planning';
import { BASE_UNITS } from '@preflight/core/units';
import { DEFAULT_MINIMUMS } from '@preflight/core/verdict';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { directory } from '../../src/directory';
import { startStack, stoppedClock } from '../support';

const clock = stoppedClock('2027-03-10T15:00:00Z');
let stack;
beforeAll(async () => void (stack = await startStack({ clock, env: { GUIDANCE_URL: 'off' } })));
afterAll(() => stack.close());

const fetcher = async (path, query, reply) =>
  reply.parse(await stack.get(`${path}?${new URLSearchParams(query)}`));

/** Longmont issues no TAF, and with guidance off Broomfield's is the only forecast near it. */
async function reasonsAtLongmont(forecast, departAt) {
  stack.standin.weather.setTaf('KBJC', `TAF KBJC 101130Z 1012/1112 ${forecast}`);
  for (const other of ['KFNL', 'KGXY', 'KDEN', 'KBKF'])
    stack.standin.weather.setTaf(other, 'missing');
  await stack.refresh();
  const ids = ['KDEN', 'KLMO'];
  const plan = {
    route: { id: 'r', points: ids, aircraftId: 'a', altitudeFt: 8500, tasKt: 120, departAt },
    points: resolvePoints(ids, directory, []).points,
    aircraft: { tail: 'N100PF', fuelBurnGph: 9 },
  };
  const snapshot = await collectRouteSnapshot(plan, directory, fetcher, clock);
  const { verdict } = brief(snapshot, {
    now: clock(),
    minimums: DEFAULT_MINIMUMS,
    units: BASE_UNITS,
  });
  return verdict.reasons
    .filter(({ place, source }) => place === 'KLMO' && source === 'taf')
    .map(({ level, text }) => `${level} ${text}`);
}

test.each([
  ['fine', 'SKC', '10T21', /^CAUTION KLMO issues no TAF, so it is judged by KBJC \(\d+ nm\) alone/],
  ['low', 'OVC005', '10T21', /^NO_GO KLMO: Ceiling 500 ft at KBJC/],
  ['low, while the METAR counts', 'OVC005', '10T15', /^CAUTION KLMO: Ceiling 500 ft at KBJC/],
  ['too short', 'SKC', '11T10', /^INCOMPLETE KLMO: The KBJC TAF ends at/],
])("a route's destination is judged by the nearest TAF: %s", async (_, sky, hour, reason) => {
  const [gravest] = await reasonsAtLongmont(`00000KT P6SM ${sky}`, `2027-03-${hour}:00:00Z`);
  expect(gravest).toMatch(reason);
});
