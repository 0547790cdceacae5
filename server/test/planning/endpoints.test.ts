import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { decodeBulletin } from '@preflight/core/planning';
import { HOUR, MINUTE } from '@preflight/core/time';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { startStack, stoppedClock } from '../support';
import { installToken, proToken } from '../support/callers';
import { geoTiff, hgt, newFolder } from './terrainFiles';

const ROUTE = '39.86,-104.67;38.81,-104.7';
const clock = stoppedClock();
const folder = await newFolder();
const stack = await startStack({ clock, env: { TERRAIN_DIR: folder, LOG_LEVEL: 'silent' } });
const token = await proToken(stack);
const call = (path) => stack.call('GET', path, { token });
const get = async (path) => (await call(path)).body;

afterEach(() => stack.standin.recover());
afterAll(async () => {
  await stack.close();
  await rm(folder, { recursive: true });
});

it.each([
  `/winds?route=${ROUTE}`,
  `/terrain?route=${ROUTE}`,
  '/waypoints?ids=DMO',
  '/imagery/radar',
  '/imagery/radar/2027-03-10T14:59:00.000Z/5/6/12',
])('refuses %s without Pro, and asks no upstream', async (path) => {
  expect((await stack.call('GET', path)).status).toBe(401);
  expect((await stack.call('GET', path, { token: await installToken(stack) })).status).toBe(402);
  expect(['winds', 'waypoints', 'imagery'].map(stack.standin.requests)).toEqual([0, 0, 0]);
});

it.each([
  '/winds?route=39.86,-104.67',
  '/terrain?route=KDEN;KCOS',
  '/terrain?route=0,0;0,179',
  '/waypoints?ids=A%26B',
  '/imagery/radar/2027-03-10T14:59:00.000Z/2/4/0',
])('refuses %s as a bad request', async (path) => {
  expect((await call(path)).status).toBe(400);
});

describe('winds', () => {
  it('gives the three bulletins, cut to the sites near the route, from one poll', async () => {
    const [{ data, status }] = await Promise.all([1, 2, 3].map(() => get(`/winds?route=${ROUTE}`)));
    const sites = data.map(({ raw }) => [...decodeBulletin(raw, clock()).sites.keys()]);
    expect([status.ok, sites.length, stack.standin.requests('winds')]).toEqual([true, 3, 3]);
    expect(sites[0]).toEqual(data[0].sites.map(({ id }) => id));
    expect(sites[0]).toContain('DEN');
    expect(sites[0]).not.toContain('JFK');
  });

  it('places a site that is a navaid, and passes over its namesake abroad', async () => {
    clock.advance(HOUR);
    const { data } = await get('/winds?route=43.5,-106;44.5,-106');
    expect(data[0].sites).toContainEqual({ id: 'QDR', lat: 43.9, lon: -106.4 });
  });

  it.each(['down', 'malformed', 'empty', 'cut-short', 'truncated'])(
    'fails when the service is %s',
    async (fault) => {
      stack.standin.fail('winds', fault);
      clock.advance(HOUR);
      const { status } = await get(`/winds?route=${ROUTE}`);
      expect(status).toMatchObject({
        ok: false,
        errorMessage: expect.stringContaining('weather service'),
      });
    }
  );
});

it('fails winds and imagery that have stopped being renewed', async () => {
  clock.advance(HOUR);
  stack.standin.planning.fallBehind(20 * HOUR);
  const replies = await Promise.all([`/winds?route=${ROUTE}`, '/imagery/radar'].map(get));
  stack.standin.planning.fallBehind(0);
  clock.advance(HOUR);
  for (const { status } of replies) {
    expect(status).toMatchObject({ ok: false, errorMessage: expect.stringContaining('old') });
  }
});

describe('waypoints', () => {
  it('finds navaids and fixes, every namesake, and remembers them', async () => {
    const ids = async () =>
      (await get('/waypoints?ids=dmo,TWN,DEMOO,NOONE')).points.map(({ id }) => id);
    expect(await ids()).toEqual(['DMO', 'TWN', 'TWN', 'DEMOO']);
    stack.standin.fail('waypoints');
    expect(await ids()).toHaveLength(4);
    expect((await call('/waypoints?ids=NEW')).status).toBe(502);
  });

  const callsFor = async (prefix) => {
    const before = stack.standin.requests('waypoints');
    await Promise.all(
      [...'ABCDEFGHIJKLMNO'].map((last) => call(`/waypoints?ids=${prefix}${last}`))
    );
    return stack.standin.requests('waypoints') - before;
  };

  it("keeps within its share of the service's calls, and waits out a rate limit", async () => {
    clock.advance(MINUTE);
    expect(await callsFor('AA')).toBe(10);
    clock.advance(6000);
    expect(await callsFor('AB')).toBe(2);
    clock.advance(MINUTE - 6000);
    stack.standin.fail('waypoints', 'rate-limited');
    await call('/waypoints?ids=ACA');
    stack.standin.recover();
    clock.advance(9 * MINUTE);
    expect(await callsFor('AD')).toBe(0);
    clock.advance(MINUTE);
    expect(await callsFor('AE')).toBe(1);
  });
});

describe('imagery', () => {
  const tile = (layer, frameAt, x = 6) =>
    fetch(`${stack.url}/imagery/${layer}/${frameAt}/5/${x}/12`, {
      headers: { authorization: `Bearer ${token}` },
    });

  it.each(['radar', 'satellite'])(
    "serves and keeps the tiles of %s's newest frame",
    async (layer) => {
      const { frameAt } = (await get(`/imagery/${layer}`)).data;
      expect(clock() - Date.parse(frameAt)).toBe(MINUTE);
      expect((await tile(layer, frameAt)).headers.get('content-type')).toBe('image/png');
      stack.standin.fail('imagery', 'error-in-200');
      expect((await tile(layer, frameAt)).status).toBe(200);
      expect((await tile(layer, frameAt, 7)).status).toBe(502);
      stack.standin.recover();
      expect((await tile(layer, frameAt, 7)).status).toBe(200);
      expect((await tile(layer, '2020-01-01T00:00:00.000Z')).status).toBe(404);
    }
  );

  it.each([
    ['61.2,-150;64.8,-147.9', 'alaska'],
    ['21.3,-157.9;20.9,-156.4', 'hawaii'],
    ['18.4,-66;18.3,-65', 'caribbean'],
    ['13.5,144.8;15.1,145.7', 'guam'],
    ['47.4,-122.3;45.6,-122.6', 'conus'],
  ])('takes the radar for %s from the region %s, at its own times', async (route, name) => {
    const { data, status } = await get(`/imagery/radar?route=${route}`);
    expect([status.ok, data.region]).toEqual([true, `${name}_base_reflectivity_mosaic`]);
    const path = `/imagery/radar/${data.frameAt}/5/2/9?region=${data.region}`;
    const reply = await fetch(stack.url + path, { headers: { authorization: `Bearer ${token}` } });
    expect(reply.status).toBe(200);
  });

  it('says that there is no coverage, and gives no blank tile', async () => {
    for (const path of [
      'satellite?route=47.4,-122.3;55.4,-131.7',
      'radar?route=51.5,-0.5;49,2.5',
    ]) {
      expect(await get(`/imagery/${path}`)).toMatchObject({
        data: null,
        status: { ok: false, errorMessage: expect.stringContaining('No coverage') },
      });
    }
    const { frameAt } = (await get('/imagery/satellite')).data;
    expect(await (await tile('satellite', frameAt, 20)).json()).toMatchObject({
      code: 'no_coverage',
    });
  });
});

describe('terrain', () => {
  const along = async (route) => (await get(`/terrain?route=${route}`)).data[0];
  const highest = (steps) => Math.max(...steps.map((step) => step[1]));

  it('says so when there are no files', async () => {
    expect(await get(`/terrain?route=${ROUTE}`)).toMatchObject({ data: [], status: { ok: false } });
  });

  it('does not use a file of average heights that was put in the folder by hand', async () => {
    await writeFile(join(folder, '30N120W_gmted_mea300.tif'), geoTiff(38, -106, 1500));
    expect((await get(`/terrain?route=${ROUTE}`)).status.ok).toBe(false);
  });

  it('finds a single high cell within 4 nm of the course, and not beyond 5', async () => {
    const spike = (north, east) => (north === 0.5 && east === 0.5 ? 3048 : 1000);
    await writeFile(join(folder, 'N37W106.hgt'), hgt(spike));
    expect(highest(await along('37.565,-105.8;37.565,-105.2'))).toBe(10_000);
    expect(highest(await along('37.585,-105.8;37.585,-105.2'))).toBe(3281);
  });

  it('gives nothing for a void, or beyond the files', async () => {
    await writeFile(
      join(folder, 'N37W105.hgt'),
      hgt((north, east) => (north === 0.5 && east === 0.5 ? -32768 : 0))
    );
    const known = (await along('37.5,-105.2;37.5,-103.8'))
      .map((step) => (step ? 'x' : ' '))
      .join('');
    expect(known).toMatch(/^x+ +x+ +$/);
  });

  it('joins GeoTIFFs with no seam, across the 180th meridian', async () => {
    await writeFile(join(folder, 'east.tif'), geoTiff(51, 178, 100));
    await writeFile(join(folder, 'west.tif'), geoTiff(51, -180, 200));
    const steps = await along('52,179;52,-179');
    expect([...new Set(steps.map(String))]).toEqual(['328,329', '328,657', '656,657']);
  });
});
