import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeBulletin } from '../../src/planning';
import { flyRoute } from '../../src/planning/navLog';
import { solveTriangle } from '../../src/planning/triangle';
import { readWinds, windAt } from '../../src/planning/winds';
import { toIso } from '../../src/time';
import { bulletin, NOW, windsRecord } from './fixtures';

const ROWS = [
  'AAA 9900 3510+04 0130-03 2840-09 7701-25 8699-30 338044 990051 345560',
  'BBB              2918    3025-10 3140-22 3150-33 316048 317055 318060',
];

describe('an FB bulletin', () => {
  const { sites } = decodeBulletin(bulletin(ROWS), NOW);

  it('reads light winds, and winds of 100 kt and more', () => {
    expect(sites.get('AAA').map(({ fromDeg, kt }) => `${fromDeg}/${kt}`)).toEqual(
      '0/0 350/10 10/30 280/40 270/101 360/199 330/80 0/0 340/55'.split(' ')
    );
  });

  it('keeps each wind at its level when lower ones are blank', () => {
    expect(sites.get('BBB').slice(0, 3)).toEqual([undefined, undefined, { fromDeg: 290, kt: 18 }]);
  });

  it.each([
    ['301800', '011800', '1200-0000', '2027-05-01T12:00', '2027-05-02T00:00'],
    ['301800', '010000', '2000-0300', '2027-04-30T20:00', '2027-05-01T03:00'],
  ])('based on %s and valid at %s dates its hours of use', (run, valid, use, from, to) => {
    const decoded = decodeBulletin(
      bulletin(ROWS, run, valid, use),
      Date.parse('2027-05-01T01:00Z')
    );
    expect(Object.values(decoded.use).map((at) => toIso(at).slice(0, 16))).toEqual([from, to]);
  });

  it('survives damage anywhere', () => {
    const whole = bulletin(ROWS);
    fc.assert(
      fc.property(fc.nat(whole.length), fc.nat(9), fc.string(), (at, cut, noise) => {
        const decoded = decodeBulletin(whole.slice(0, at) + noise + whole.slice(at + cut), NOW);
        const winds = [...(decoded?.sites.values() ?? [])].flat().filter(Boolean);
        expect(winds.every(({ fromDeg, kt }) => fromDeg <= 360 && kt <= 199)).toBe(true);
      }),
      { seed: 8, numRuns: 300 }
    );
  });
});

describe('the wind at an altitude', () => {
  const forecast = readWinds([windsRecord(ROWS)]);

  it('comes from the levels on either side, across north, and shows them', () => {
    const wind = windAt(forecast, 'AAA', 7500, NOW);
    expect([Math.round(wind.fromDeg), Math.round(wind.kt)]).toEqual([5, 20]);
    expect(wind.published.map(({ levelFt }) => levelFt)).toEqual([6000, 9000]);
  });

  it.each([
    ['a missing level', 'BBB', 7000, NOW],
    ['below the lowest level', 'AAA', 2500, NOW],
    ['a missing site', 'CCC', 9000, NOW],
    ['a time that no bulletin covers', 'AAA', 9000, NOW + 86_400_000],
  ])('is unknown for %s', (_case, site, altitudeFt, at) => {
    expect(windAt(forecast, site, altitudeFt, at)).toBeUndefined();
  });
});

describe('the wind triangle', () => {
  // The first is from the Pilot's Handbook of Aeronautical Knowledge.
  it.each([
    [90, 120, 45, 40, 76.37, 88.33],
    [271, 135, 340, 20, 278.95, 126.54],
    [180, 180, 100, 18, 174.35, 176],
    [60, 130, 190, 30, 70.18, 147.24],
    [5, 110, 340, 25, 359.49, 86.83],
    [355, 100, 90, 20, 6.49, 99.74],
  ])('on course %d at %d kt in wind %d/%d', (course, tas, fromDeg, kt, heading, groundSpeed) => {
    const triangle = solveTriangle(course, tas, { fromDeg, kt });
    expect(triangle.trueHeadingDeg).toBeCloseTo(heading, 1);
    expect(triangle.groundSpeedKt).toBeCloseTo(groundSpeed, 1);
  });

  it.each([
    [90, 61],
    [0, 60],
  ])('has no answer at 60 kt northbound in wind %d/%d', (fromDeg, kt) => {
    expect(solveTriangle(0, 60, { fromDeg, kt })).toBeUndefined();
  });
});

it('agrees with a nav log worked on a slide computer', () => {
  const legs = [
    [250, 44.5],
    [315, 33],
    [280, 14],
  ].map(([trueCourseDeg, distanceNm]) => ({
    trueCourseDeg,
    distanceNm,
    variationDeg: -2,
    windSites: ['AAA'],
  }));
  const flight = { departAt: NOW, altitudeFt: 3000, tasKt: 97.5, fuelBurnGph: 5 };
  const log = flyRoute(legs, readWinds([windsRecord(['AAA 2825'])]), flight);
  const figures = ({ flown }) => [
    flown.trueHeadingDeg,
    flown.groundSpeedKt,
    flown.hours * 60,
    flown.fuelGal,
  ];
  expect(log.legs.map(figures)).toEqual(
    [
      [257.37, 75.04, 35.58, 2.97],
      [306.54, 75.96, 26.07, 2.17],
      [280, 72.5, 11.59, 0.97],
    ].map((row) => row.map((value) => expect.closeTo(value, 1)))
  );
  expect(log.legs[2].flown.magneticHeadingDeg).toBeCloseTo(282);
  expect([log.total.hours * 60, log.total.fuelGal].map((value) => +value.toFixed(1))).toEqual([
    73.2, 6.1,
  ]);
});
