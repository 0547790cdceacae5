import { HOUR } from '@preflight/core/time';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { FEED_FAULTS } from '../sources/feedFaults';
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
      guidance: expect.objectContaining({ raw: expect.stringContaining('KCOS   GFS LAMP') }),
      taf: expect.objectContaining({ raw: expect.stringContaining('TAF KCOS') }),
    })
  );
  expect(idsOf(stations)).not.toContain('KBDU');
});

test('the stations that can speak for a field come with their forecasts, and no others', async () => {
  const forecasting = async (id) =>
    (await stationsOf(`ids=${id}`))
      .filter(({ taf, guidance }) => taf || guidance)
      .map(({ stationIcao, taf, guidance }) => [stationIcao, !!taf, !!guidance])
      .sort();
  // Platte Valley has no station. Longmont has guidance, so it needs only the nearest TAF.
  expect(await forecasting('18V')).toEqual([
    ['KCFO', false, true],
    ['KDEN', true, true],
    ['KGXY', true, true],
  ]);
  expect(await forecasting('KLMO')).toEqual([['KBJC', true, false]]);
  expect(await forecasting('KCOS')).toEqual([]);
  // Granby lies 2,500 ft above the stations across the Divide.
  expect(idsOf(await stationsOf('ids=KGNB'))).toContain('KBDU');
  expect((await forecasting('KGNB')).flat()).not.toContain('KBDU');
});

test.each(['metar', 'taf'])(
  'an unreadable %s fails the field that its station speaks for, and no other',
  async (name) => {
    const statusAt = async (id) => (await stack.get(`/area?ids=${id}`)).neighbours.status;
    stack.standin.rewrite(name, FEED_FAULTS['partly bad']({ mark: /KGXY/ }));
    onTestFinished(() => stack.standin.recover());
    await stack.refresh();
    expect((await statusAt('18V')).errorMessage).toContain('KGXY');
    expect((await statusAt('KDEN')).ok).toBe(true);
  }
);

test('a station issues TAFs for 36 hours after its last, whatever the station list says', async () => {
  const time = stoppedClock('2027-03-10T15:00:00Z');
  const own = await startStack({ clock: time });
  onTestFinished(() => own.close());
  const notIssuedAfter = async (hours) => {
    time.advance(hours * HOUR);
    await own.refresh();
    return (await own.get('/taf?ids=KASE,KDEN')).notIssued;
  };
  expect(await notIssuedAfter(0)).toEqual([]);
  own.standin.weather.setTaf('KASE', 'missing');
  expect([await notIssuedAfter(1), await notIssuedAfter(31)]).toEqual([[], []]);
  expect(await notIssuedAfter(5)).toEqual(['KASE']);
});
