import { describe, expect, it } from 'vitest';
import { pilotFrequencies } from '../../scripts/airports/frequencies';
import { properCase } from '../../scripts/airports/names';
import { toRunway } from '../../scripts/airports/runways';
import { readRow, writeRow } from '../../src/airports/rows';

it.each([
  ["CHICAGO O'HARE INTL", "Chicago O'Hare International"],
  ["MARTHA'S VINEYARD", "Martha's Vineyard"],
  ['MC CALL MUNI', 'McCall Municipal'],
  ['SPIRIT OF ST LOUIS', 'Spirit of St Louis'],
  ['GORGE RGNL/THE DALLES', 'Gorge Regional/The Dalles'],
  ['BUCKLEY SFB', 'Buckley SFB'],
])('writes %s as %s', (name, proper) => {
  expect(properCase(name)).toBe(proper);
});

describe('runway headings', () => {
  const runway = (first, second, rest = {}) =>
    toRunway(
      {
        ends: [
          { ident: '17', ...first },
          { ident: '35', ...second },
        ],
        lengthFt: 6076,
        ...rest,
      },
      8
    );
  const heading = ({ headingDeg, ends }) => [headingDeg, ends[0].headingEstimated];

  it('takes a stated pair that is reciprocal', () => {
    expect(heading(runway({ trueHeadingDeg: 179 }, { trueHeadingDeg: 359 }))).toEqual([179, false]);
  });

  it('measures between the ends when the stated pair disagrees with them', () => {
    const ends = [
      { trueHeadingDeg: 170, lat: 40, lon: -105 },
      { trueHeadingDeg: 350, lat: 40 - 1 / 60, lon: -105 },
    ];
    expect(heading(runway(...ends))).toEqual([180, false]);
  });

  it.each([
    ['there is none', {}, {}],
    ['the pair is not reciprocal', { trueHeadingDeg: 179 }, { trueHeadingDeg: 225 }],
    ['it contradicts the number', { trueHeadingDeg: 90 }, { trueHeadingDeg: 270 }],
  ])('estimates from the number and variation when %s', (_why, first, second) => {
    expect(heading(runway(first, second))).toEqual([178, true]);
  });

  it('gives none without a number, and names the far end of a half-listed runway', () => {
    expect(runway({ ident: 'N' }, { ident: 'S' }).headingDeg).toBeUndefined();
    expect(toRunway({ ends: [{ ident: '9L' }] }, 0).ident).toBe('09L/27R');
  });

  it('flags water and helipads', () => {
    expect(runway({}, {}, { surface: 'WATER' }).notForLandplanes).toBe(true);
    expect(toRunway({ ends: [{ ident: 'H1' }] }, 0).notForLandplanes).toBe(true);
    expect(runway({}, {}, { surface: 'TURF-GRVL' })).toMatchObject({
      surface: 'Grass and gravel',
      notForLandplanes: false,
    });
  });
});

it('keeps the civil frequencies that a pilot tunes, in the order of use', () => {
  const source = [
    { use: 'LCL/P', mhz: 118.6 },
    { use: 'LCL/P', mhz: 257.8 },
    { use: 'POWDR STAR', mhz: 120.35 },
    { use: 'XYZ AWOS-3', mhz: 120.025 },
    { use: 'ATIS', mhz: 28.2 },
  ];
  expect(pilotFrequencies(source)).toEqual([
    { use: 'AWOS', mhz: 120.025 },
    { use: 'Tower', mhz: 118.6 },
  ]);
});

it('reads back the row that it wrote, whatever separators a name holds', () => {
  const airport = {
    id: 'X01',
    faa: 'X01',
    name: 'Pipe|Dream',
    country: 'US',
    lat: 0,
    lon: -1.5,
    elevationFt: -20,
    runways: [
      {
        ident: '18/36',
        headingDeg: 180,
        ends: [
          { ident: '18', headingDeg: 180, headingEstimated: true },
          { ident: '36', headingDeg: 360, headingEstimated: true },
        ],
      },
      { ident: '', lengthFt: 900, ends: [] },
    ],
    frequencies: [{ use: 'Tower (RWY 08, 17)', mhz: 118.3 }],
  };
  expect(readRow(writeRow(airport))).toEqual({ ...airport, name: 'Pipe Dream' });
});
