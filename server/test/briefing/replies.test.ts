import {
  metarReplySchema,
  nearbyReplySchema,
  notamReplySchema,
  tafReplySchema,
  tfrReplySchema,
} from '@preflight/core/api';
import { MINUTE } from '@preflight/core/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { dayTime, startStack, stoppedClock, type Stack } from '../support';

const clock = stoppedClock('2027-03-10T15:00:00Z');
let stack: Stack;
beforeAll(async () => void (stack = await startStack({ clock })));
afterAll(() => stack.close());

const idsOf = (reply) => reply.data.map(({ id }) => id);

test.each([
  ['/metar?ids=KDEN,1V6,18V&hours=24', metarReplySchema],
  ['/taf?ids=KDEN,KBDU,EGLL', tafReplySchema],
  ['/notams?loc=KGJT', notamReplySchema],
  ['/tfrs?route=KDEN;KCOS', tfrReplySchema],
  ['/nearby?lat=39.86&lon=-104.67', nearbyReplySchema],
])('%s keeps to its schema', async (path, schema) => {
  const reply = await stack.get(path);
  expect(schema.parse(reply)).toEqual(reply);
  expect(reply.status).toMatchObject({ ok: true, fetchedAt: '2027-03-10T15:00:00.000Z' });
  expect(reply.data).not.toEqual([]);
});

describe('/metar', () => {
  test('gives each demo field its category', async () => {
    const { data } = await stack.get('/metar?ids=KDEN,KBJC,KFNL,KGXY');
    expect(data.map(({ category }) => category)).toEqual(['VFR', 'MVFR', 'IFR', 'LIFR']);
  });

  test('forgives case, spaces and other codes for the same airport', async () => {
    const { data } = await stack.get('/metar?ids= kden , den,');
    expect(data).toMatchObject([{ stationIcao: 'KDEN', observedAt: '2027-03-10T14:53:00.000Z' }]);
  });

  test('finds the station of a field with no ICAO code', async () => {
    expect(await stack.get('/metar?ids=1V6')).toMatchObject({
      data: [{ stationIcao: 'K1V6' }],
      stationIds: { '1V6': 'K1V6' },
      substitutes: [],
    });
  });

  test('offers the nearest report for a field that has none', async () => {
    const { data, substitutes } = await stack.get('/metar?ids=18V');
    expect(data).toEqual([]);
    expect(substitutes).toMatchObject([
      { forAirport: '18V', stationIcao: 'KDEN', distanceNm: 14.5 },
    ]);
  });

  test('keeps a stale report with its true time, and offers a current one', async () => {
    stack.standin.weather.setMetars('KAPA', 'KAPA 081053Z 18005KT 10SM CLR 10/01 A3001');
    await stack.refresh();
    const { data, substitutes } = await stack.get('/metar?ids=KAPA&hours=24');
    expect(data).toMatchObject([{ observedAt: '2027-03-08T10:53:00.000Z' }]);
    expect(substitutes).toMatchObject([{ report: { observedAt: '2027-03-10T14:53:00.000Z' } }]);
    const nearby = await stack.get('/nearby?lat=39.57&lon=-104.85');
    expect(nearby.data[0].stationIcao).toBe('KAPA');
    expect(nearby.data[0].metar).toBeUndefined();
  });

  test('prefers a correction, and passes over a report dated in the future', async () => {
    stack.standin.weather.setMetars(
      'KCOS',
      'KCOS 101454Z COR 18005KT 2SM BR OVC006 10/09 A3001',
      'KCOS 101454Z 18005KT 10SM CLR 10/01 A3001',
      'KCOS 101954Z 18005KT 10SM CLR 10/01 A3001'
    );
    await stack.refresh();
    expect((await stack.get('/metar?ids=KCOS&hours=24')).data).toMatchObject([{ category: 'IFR' }]);
  });

  test('fetches a missing day of history once, however many ask', async () => {
    const before = stack.standin.requests('metar-history');
    const replies = await Promise.all(
      Array.from({ length: 30 }, () => stack.get('/metar?ids=KPUB&hours=24'))
    );
    expect(replies.map(({ data }) => data.length)).toEqual(Array(30).fill(24));
    const times = replies[0].data.map(({ observedAt }) => observedAt);
    expect(times).toEqual(times.toSorted().reverse());
    expect((await stack.get('/metar?ids=KPUB&hours=3')).data).toHaveLength(3);
    expect(stack.standin.requests('metar-history')).toBe(before + 1);
  });

  test('asks again, a station at a time, when the history comes back cut', async () => {
    const busy = ['KORD', 'KATL', 'KDFW', 'KLAX'];
    for (const id of busy) {
      const every10Minutes = (_, n) =>
        `${id} ${dayTime(clock() - n * 10 * MINUTE)}Z 18005KT 10SM CLR`;
      stack.standin.weather.setMetars(id, ...Array.from({ length: 120 }, every10Minutes));
    }
    await stack.refresh();
    await stack.get(`/metar?ids=${busy}&hours=24`);
    for (let call = 0; call < busy.length; call++) await stack.sources.tick();
    expect(
      busy.map((id) => stack.sources.history.mirror.entries.get(id)[0].reports.length)
    ).toEqual([120, 120, 120, 120]);
  });

  test('still gives the latest report when history cannot be had', async () => {
    stack.standin.fail('metar-history');
    const reply = await stack.get('/metar?ids=KSEA&hours=24');
    stack.standin.recover();
    expect(reply).toMatchObject({ data: [{ stationIcao: 'KSEA' }], status: { ok: true } });
  });
});

describe('/taf', () => {
  test('tells a station that issues none from one whose TAF is missing', async () => {
    stack.standin.weather.setTaf('KASE', 'missing');
    await stack.refresh();
    const { data, notIssued, substitutes } = await stack.get('/taf?ids=KBDU,KASE');
    expect(data).toEqual([]);
    expect(notIssued).toEqual(['KBDU']);
    expect(substitutes[0]).toMatchObject({ forAirport: 'KBDU', stationIcao: 'KBJC' });
    expect(substitutes[0].report[0].raw).toMatch(/^TAF KBJC/);
  });

  test('expects a TAF where there was one lately, whatever the station list says', async () => {
    stack.standin.weather.setTaf('KLMO', 'TAF KLMO 101420Z 1015/1115 18005KT P6SM SKC');
    await stack.refresh();
    stack.standin.weather.setTaf('KLMO', 'not-issued');
    stack.standin.weather.takeChangedStations('TAF');
    await stack.refresh();
    expect(await stack.get('/taf?ids=KLMO')).toMatchObject({ data: [], notIssued: [] });
  });

  test('offers no TAF from beyond 25 nm', async () => {
    expect(await stack.get('/taf?ids=1V6')).toMatchObject({ notIssued: ['1V6'], substitutes: [] });
  });
});

describe('/notams', () => {
  test('follows new and cancelled notices, closures first', async () => {
    stack.standin.notams.set(
      'KDEN',
      'OBST CRANE 395004N1043955W 5555FT (210FT AGL) LGTD',
      'RWY 08/26 CLSD'
    );
    await stack.refresh();
    const { data } = await stack.get('/notams?loc=KDEN');
    expect(data.map(({ type }) => type)).toEqual(['CLOSURE', 'OBSTACLE']);

    stack.standin.notams.set('KDEN');
    await stack.refresh();
    expect(await stack.get('/notams?loc=KDEN')).toMatchObject({ data: [], status: { ok: true } });
  });

  test('finds notices at a field with no ICAO code, and drops ended ones', async () => {
    stack.standin.notams.set(
      '18V',
      '!DEN 03/001 18V AD AP CLSD 2703100000-2703110000',
      '!DEN 03/002 18V RWY 15/33 CLSD 2703090000-2703101400'
    );
    await stack.refresh();
    expect(idsOf(await stack.get('/notams?loc=18v'))).toEqual(['03/001']);
  });

  test('never says "none" for a foreign airport that the FAA holds nothing for', async () => {
    expect((await stack.get('/notams?loc=EGLL')).status.ok).toBe(true);
    const { status } = await stack.get('/notams?loc=EGLM');
    expect(status).toMatchObject({
      ok: false,
      errorMessage: expect.stringContaining('own service'),
    });
    stack.standin.notams.set(
      'EGLM',
      'A0001/27 NOTAMN A) EGLM B) 2703010000 C) 2703020000 E) AD CLSD'
    );
    await stack.refresh();
    expect(await stack.get('/notams?loc=EGLM')).toMatchObject({ data: [], status: { ok: false } });
  });
});

describe('/tfrs', () => {
  test('gives those near the airport or route, and the nationwide notices', async () => {
    expect(idsOf(await stack.get('/tfrs?route=KDEN'))).toEqual(['7/0001']);
    for (const route of ['KDEN;KCOS', 'kden,kcos', 'KDEN; 39.1, -104.7', '39.3,-104.7']) {
      expect(idsOf(await stack.get(`/tfrs?route=${route}`))).toEqual(['7/0001', '7/4101']);
    }
  });

  test('says that places abroad are not covered', async () => {
    expect(await stack.get('/tfrs?route=EGLL')).toMatchObject({
      data: [],
      status: { ok: false },
      notCovered: ['EGLL'],
    });
    expect((await stack.get('/tfrs?route=51.4,-0.4')).status.ok).toBe(false);
    expect(await stack.get('/tfrs?route=KSEA;CYVR')).toMatchObject({
      status: { ok: true },
      notCovered: ['CYVR'],
    });
  });

  const failing = async (...routes) => {
    const replies = await Promise.all(routes.map((route) => stack.get(`/tfrs?route=${route}`)));
    return routes.filter((_, index) => !replies[index].status.ok);
  };

  test.each([null, '<html>Not here</html>', '<!DOCTYPE x [<!ENTITY a "b">]><x>&a;</x>'])(
    'a detail of %s fails only the briefings near its outline',
    async (detail) => {
      stack.standin.tfrs.set({ lat: 39.65, lon: -106.9, radiusNm: 5, detail });
      await stack.refresh();
      expect(await failing('KEGE', 'KDEN', 'KDEN;KSLC;KEGE', 'KSFO')).toEqual([
        'KEGE',
        'KDEN;KSLC;KEGE',
      ]);
      expect((await stack.get('/tfrs?route=KEGE')).status.errorMessage).toContain('7/4101');
    }
  );

  test('with no outline either, it fails those in its state, and routes across it', async () => {
    stack.standin.tfrs.set({ lat: 39.65, lon: -106.9, radiusNm: 5, detail: null, unmapped: true });
    await stack.refresh();
    expect(await failing('KDEN', 'KICT;KSLC', 'KSFO')).toEqual(['KDEN', 'KICT;KSLC']);
  });

  test('reads a detail again only when the list says that it changed', async () => {
    stack.standin.tfrs.set({ lat: 39.86, lon: -104.67, radiusNm: 3, to: clock() + 10 * MINUTE });
    await stack.refresh();
    const before = stack.standin.requests('tfr-detail');
    expect(idsOf(await stack.get('/tfrs?route=KDEN'))).toContain('7/4101');
    clock.advance(11 * MINUTE);
    await stack.refresh();
    expect(idsOf(await stack.get('/tfrs?route=KDEN'))).toEqual(['7/0001']);
    expect(stack.standin.requests('tfr-detail')).toBe(before);
  });
});

test('/nearby lists stations within 50 nm, nearest first', async () => {
  const { data } = await stack.get('/nearby?lat=39.86&lon=-104.67');
  const distances = data.map(({ distanceNm }) => distanceNm);
  expect(data[0]).toMatchObject({ airportId: 'KDEN', metar: { category: 'VFR' } });
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  expect(distances.at(-1)).toBeLessThanOrEqual(50);
  expect((await stack.get('/nearby?lat=90&lon=180')).data).toEqual([]);
});

test.each([
  ['/metar', 400, 'ids'],
  ['/metar?ids=,', 400, 'identifier'],
  ['/metar?ids=<b>', 400, 'identifier'],
  ['/metar?ids=KDEN&hours=25', 400, 'hours'],
  [`/taf?ids=${Array.from({ length: 26 }, (_, n) => `K${n}X`)}`, 400, 'at most 25'],
  ['/taf?ids=QQQQ', 404, 'QQQQ'],
  ['/notams?loc=QQQQ', 404, 'QQQQ'],
  ['/tfrs?route=91,0', 400, 'lat'],
  [`/tfrs?route=${'KDEN;'.repeat(51)}`, 400, 'at most 50'],
  ['/nearby?lat=&lon=1', 400, 'lat'],
  ['/nearby?lat=north&lon=1', 400, 'lat'],
])('%s is refused with its cause', async (path, status, cause) => {
  expect(await stack.call('GET', path)).toMatchObject({
    status,
    body: { code: expect.any(String), message: expect.stringContaining(cause) },
  });
});
