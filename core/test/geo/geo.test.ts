import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  bearingDeg,
  destination,
  distanceNm,
  passesWithin,
  pointAlong,
  proximityTo,
  stretchesInside,
} from '../../src/geo';

const box = (south, west, north, east) => [
  [south, west],
  [north, west],
  [north, east],
  [south, east],
];
const leg = (lat, fromLon, toLon) => ({ from: { lat, lon: fromLon }, to: { lat, lon: toLon } });
const miles = (stretches) => stretches.map(({ fromNm, toNm }) => [fromNm, toNm].map(Math.round));

describe('great circles', () => {
  it('agree with the Aviation Formulary from Los Angeles to New York', () => {
    const [lax, jfk] = [
      { lat: 33.95, lon: -118.4 },
      { lat: 40 + 38 / 60, lon: -(73 + 47 / 60) },
    ];
    expect(distanceNm(lax, jfk) / 2143.7).toBeCloseTo(1, 2);
    expect(bearingDeg(lax, jfk)).toBeCloseTo(65.89, 2);
  });

  it('lead to a destination at the distance flown, anywhere on earth', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const start = fc.record({ lat: between(-85, 85), lon: between(-180, 180) });
    fc.assert(
      fc.property(start, between(0, 360), between(1, 3000), (from, course, nm) => {
        const to = destination(from, course, nm);
        expect(distanceNm(from, to)).toBeCloseTo(nm, 2);
        expect(distanceNm(from, pointAlong({ from, to }, 0.25))).toBeCloseTo(nm / 4, 2);
      }),
      { seed: 4 }
    );
  });
});

describe('a shape', () => {
  const square = { polygon: box(-0.5, 10, 0.5, 11), holes: [box(-0.1, 10.4, 0.1, 10.6)] };

  it('is measured to its nearest edge, not its nearest corner', () => {
    const { inside, distanceNm: nm, bearingDeg: bearing } = proximityTo(square, { lat: 0, lon: 9 });
    expect([inside, Math.round(nm), Math.round(bearing)]).toEqual([false, 60, 90]);
  });

  it('holds its edge but not its hole', () => {
    expect(proximityTo(square, { lat: 0, lon: 11 }).inside).toBe(true);
    expect(proximityTo(square, { lat: 0, lon: 10.5 }).distanceNm).toBeCloseTo(6, 1);
  });

  it('is entered and left by a leg', () => {
    expect(miles(stretchesInside(square, leg(0, 9, 10.8)))).toEqual([
      [60, 84],
      [96, 108],
    ]);
    expect(stretchesInside(square, leg(0, 8, 9.9))).toEqual([]);
  });

  it('is near a leg that only passes it', () => {
    expect(passesWithin(square, leg(0.6, 5, 15), 7)).toBe(true);
    expect(passesWithin(square, leg(0.6, 5, 15), 5)).toBe(false);
  });

  it('may lie across the 180th meridian', () => {
    const astride = { polygon: box(51.5, 179.5, 52.5, -179.5) };
    expect(proximityTo(astride, { lat: 52, lon: -179.9 }).inside).toBe(true);
    expect(proximityTo(astride, { lat: 52, lon: 0 }).inside).toBe(false);
    expect(miles(stretchesInside(astride, leg(52, 179, -179)))).toEqual([[18, 55]]);
  });
});
