import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { airportDataSchema, openDirectory } from '../../src/airports';
import { distanceNm } from '../../src/geo';

const data = JSON.parse(readFileSync(new URL('../../data/airports.json', import.meta.url), 'utf8'));
const directory = openDirectory(data);
const all = directory.all();
const ids = (airports) => airports.map(({ id }) => id);
const seeded = { seed: 7, numRuns: 300 };

describe('the bundled directory', () => {
  it('has over 28,000 airports, each with a time zone and found by its own id', () => {
    expect(all.length).toBeGreaterThan(28_000);
    expect(new Set(ids(all)).size).toBe(directory.size);
    expect(
      ids(all.filter(({ id, timeZone }) => !timeZone || directory.find(id)?.id !== id))
    ).toEqual([]);
  });

  it.each([
    ['KDEN', 5434, 'America/Denver', '16R', 181],
    ['KPAO', 7, 'America/Los_Angeles', '31', 322],
    ['1V6', 5442, 'America/Denver', '35', 359],
    ['EGLL', 83, 'Europe/London', '09L', 90],
    ['CYYZ', 569, 'America/Toronto', '05', 47],
    ['YSSY', 21, 'Australia/Sydney', '16R', 168],
  ])('knows %s', (id, elevationFt, timeZone, ident, headingDeg) => {
    const airport = directory.find(id);
    expect(airport).toMatchObject({ elevationFt, timeZone });
    expect(airport.runways.flatMap(({ ends }) => ends)).toContainEqual({ ident, headingDeg });
  });

  it('flags water lanes', () => {
    const forLandplanes = directory
      .find('PALH')
      .runways.filter((runway) => !runway.notForLandplanes);
    expect(forLandplanes.map(({ ident }) => ident)).toEqual(['14/32']);
  });
});

describe('find', () => {
  it.each([
    [' kden ', 'KDEN'],
    ['DEN', 'KDEN'],
    ['lhr', 'EGLL'],
    ['K1V6', '1V6'],
    ['HND', 'KHND'],
    ['KLHR', undefined],
    ['', undefined],
    ['constructor', undefined],
  ])('"%s" is %s', (code, id) => {
    expect(directory.find(code)?.id).toBe(id);
  });
});

describe('search', () => {
  it.each([
    ['den', 'KDEN'],
    ['denver', 'KDEN'],
    ["INT'L  denver", 'KDEN'],
    ['denver international airport', 'KDEN'],
    ['denver airp', 'KDEN'],
    ['denver colorado', 'KDEN'],
    ['Portland, Maine', 'KPWM'],
    ['portland ore', 'KPDX'],
    ['charleston west virginia', 'KCRW'],
    ['london ontario', 'CYXU'],
    ['london uk', 'EGLL'],
    ['queenstown new zealand', 'NZQN'],
    ['nyc', 'KJFK'],
    ['München', 'EDDM'],
    ['heathrow', 'EGLL'],
    ['sao paulo', 'SBGR'],
    ['ZÜRICH', 'LSZH'],
    ['tromso', 'ENTC'],
    ['1v6', '1V6'],
    ['K1V6', '1V6'],
    ['o’hare', 'KORD'],
    ['o hare', 'KORD'],
    ['la guardia', 'KLGA'],
    ['St. Louis', 'KSTL'],
    ['saint louis', 'KSTL'],
    ['portland, me', 'KPWM'],
    ['boulder', 'KBDU'],
    ['hnd', 'RJTT'],
  ])('puts the right airport first for "%s"', (query, id) => {
    expect(directory.search(query)[0]?.id).toBe(id);
  });

  it('finds nothing for nothing', () => {
    for (const query of ['', '  ', '?!', 'zzqqxx']) expect(directory.search(query)).toEqual([]);
  });

  it('finds any airport by its name and town', () => {
    fc.assert(
      fc.property(fc.nat(all.length - 1), (row) => {
        const { id, name, city = '' } = all[row];
        expect(ids(directory.search(`${city} ${name}`, 200))).toContain(id);
      }),
      seeded
    );
  });

  it('keeps to its limit, without repeats, on any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        const found = ids(directory.search(query, 5));
        expect(found.length).toBeLessThanOrEqual(5);
        expect(new Set(found).size).toBe(found.length);
      }),
      seeded
    );
  });
});

describe('within', () => {
  it.each([
    ['Denver', { lat: 39.86, lon: -104.67 }, 50],
    ['the date line', { lat: -16.7, lon: 179.9 }, 120],
    ['Greenwich', { lat: 51.48, lon: 0 }, 30],
    ['the South Pole', { lat: -89.5, lon: 100 }, 900],
  ])('agrees with measuring every airport from %s', (_place, centre, radiusNm) => {
    const near = directory.within(centre, radiusNm);
    const expected = all.filter((airport) => distanceNm(centre, airport) <= radiusNm);
    expect(expected.length).toBeGreaterThan(0);
    expect(ids(near.map(({ airport }) => airport)).sort()).toEqual(ids(expected).sort());
    const distances = near.map((entry) => entry.distanceNm);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });
});

describe('a replacement file', () => {
  it('is accepted when whole', () => {
    expect(airportDataSchema.safeParse(data).success).toBe(true);
  });

  it.each([
    ['a newer format', { format: 2 }, /format/],
    ['a lost page', { pages: data.pages.slice(1) }, /damaged rows/],
    ['a row cut short', { pages: data.pages.with(3, data.pages[3].slice(12)) }, /damaged rows/],
    ['an index cut short', { index: data.index.slice(0, 5000) }, /damaged index/],
    ['an index of other rows', { index: `${data.index}zzzzzz zzzz\n` }, /damaged index/],
  ])('is refused with %s', (_fault, change, reason) => {
    expect(airportDataSchema.safeParse({ ...data, ...change }).error.issues[0].message).toMatch(
      reason
    );
  });
});
