import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStack, stoppedClock, type Stack } from '../support';

const clock = stoppedClock('2027-03-10T15:00:00Z');
let stack: Stack;
beforeAll(async () => void (stack = await startStack({ clock })));
afterAll(() => stack.close());

const stationsOf = async (query) => (await stack.get(`/area?${query}`)).neighbours.data;
const idsOf = (stations) => stations.map(({ stationIcao }) => stationIcao);

test("an airport's neighbours are the other stations within 40 nm that still report", async () => {
  // Centennial is 19 nm from Denver, Broomfield 21 nm and Colorado Springs 63 nm.
  const before = idsOf(await stationsOf('ids=KDEN'));
  expect(before).toEqual(expect.arrayContaining(['KAPA', 'KBJC']));
  expect(before.filter((id) => id === 'KDEN' || id === 'KCOS')).toEqual([]);

  stack.standin.weather.setMetars('KBJC', 'KBJC 101153Z 27006KT 10SM CLR 12/03 A3002');
  await stack.refresh();
  expect(idsOf(await stationsOf('ids=KDEN'))).not.toContain('KBJC');
});

test('those along a route come with their elevations and forecasts', async () => {
  const stations = await stationsOf('route=39.86,-104.67;38.29,-104.5');
  expect(stations).toContainEqual(
    expect.objectContaining({
      stationIcao: 'KCOS',
      elevationFt: expect.closeTo(6187, -2),
      taf: expect.objectContaining({ raw: expect.stringContaining('TAF KCOS') }),
    })
  );
  expect(idsOf(stations)).not.toContain('KBDU');
});
