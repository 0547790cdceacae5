import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  aircraftFields,
  aircraftForm,
  isWeighed,
  loadForm,
  weightAndBalance,
} from '../../src/loading';
import { TRAINER } from './trainer';

const ENVELOPE = TRAINER.envelope;
const stationsAt = (arms) => Object.entries(arms).map(([id, armIn]) => ({ id, name: id, armIn }));
const emptyAt = (emptyArmIn, emptyWeightLb, envelope = ENVELOPE) =>
  weightAndBalance(
    { ...TRAINER, emptyArmIn, emptyWeightLb, envelope },
    { weights: {}, fuelGal: 0 }
  );

describe('published examples', () => {
  it('answers the private pilot test question', () => {
    const aircraft = {
      ...TRAINER,
      emptyWeightLb: 1495,
      emptyArmIn: 101.4,
      fuelArmIn: 96,
      stations: stationsAt({ seats: 64 }),
    };
    expect(weightAndBalance(aircraft, { weights: { seats: 380 }, fuelGal: 30 })).toMatchObject({
      weightLb: 2055,
      momentLbIn: 193_193,
      cgIn: expect.closeTo(94.011, 3),
    });
  });

  it("follows the handbook's computational method", () => {
    const aircraft = {
      ...TRAINER,
      emptyWeightLb: 2100,
      emptyArmIn: 78.3,
      maxGrossLb: 3400,
      fuelArmIn: 75,
      fuelCapacityGal: 75,
      stations: stationsAt({ front: 85, rear: 121, bags: 150 }),
      envelope: [
        [78, 2000],
        [78, 3400],
        [86, 3400],
        [86, 2000],
      ],
    };
    const load = { weights: { front: 340, rear: 350, bags: 80 }, fuelGal: 75 };
    expect(weightAndBalance(aircraft, load)).toMatchObject({
      weightLb: 3320,
      momentLbIn: 281_430,
      cgIn: expect.closeTo(84.768, 3),
      withinLimits: true,
    });
  });

  it.each([
    [8000, 77, 100, 30, 150, 78.5],
    [7800, 81.5, 65, 150, 30, 80.5],
  ])('shifts weight in %d lb at %d in', (total, cg, moved, from, to, expected) => {
    const emptyWeightLb = total - moved;
    const aircraft = {
      ...TRAINER,
      emptyWeightLb,
      emptyArmIn: (total * cg - moved * from) / emptyWeightLb,
      stations: stationsAt({ to }),
    };
    expect(weightAndBalance(aircraft, { weights: { to: moved }, fuelGal: 0 }).cgIn).toBeCloseTo(
      expected,
      9
    );
  });

  it("moves a glider's CG forward", () => {
    const glider = {
      ...TRAINER,
      emptyWeightLb: 945,
      emptyArmIn: 78_000.2 / 945,
      stations: stationsAt({ seat: 43.8 }),
    };
    const { cgIn } = weightAndBalance(glider, { weights: { seat: 35 }, fuelGal: 0 });
    expect(glider.emptyArmIn - cgIn).toBeCloseTo(1.384, 3);
  });
});

describe('limits', () => {
  it.each([
    [340, 0, 53, 20, 2378, 41.103, undefined],
    [340, 300, 35, 0, 2550, 44.141, undefined],
    [340, 300, 35, 1, 2551, 44.161, 'Gross weight is 1 lb over the 2,550 lb maximum.'],
    [520, 0, 53, 0, 2538, 40.388, 'CG is 0.5 in forward of the 40.88 in limit.'],
    [120, 400, 10, 120, 2400, 48.3, 'CG is 1 in aft of the 47.3 in limit.'],
  ])('judges %d, %d, %d gal and %d', (front, rear, fuelGal, bags, weightLb, cg, breach) => {
    const balance = weightAndBalance(TRAINER, { weights: { front, rear, bags }, fuelGal });
    expect(balance).toMatchObject({ weightLb, cgIn: expect.closeTo(cg, 3), withinLimits: !breach });
    expect(balance.breaches).toEqual(breach ? [breach] : []);
  });

  it.each([...ENVELOPE, [47.3, 2200], [43, 2550], [35, 1800], [38, 2250], [40, 1500]])(
    'counts the edge point %d in, %d lb as within limits',
    (arm, weight) => expect(emptyAt(arm, weight).withinLimits).toBe(true)
  );

  it('agrees with whole-number arithmetic on and around the sloping edge', () => {
    const property = fc.property(
      fc.integer({ min: 1950, max: 2550 }),
      fc.integer({ min: -2, max: 2 }),
      (weight, offset) => {
        const thousandths = 35_000 + (weight - 1950) * 10 + offset;
        expect(emptyAt(thousandths / 1000, weight).withinLimits).toBe(offset >= 0);
      }
    );
    fc.assert(property, { seed: 7, numRuns: 300 });
  });

  it('handles arms ahead of the datum', () => {
    const envelope = [
      [-3, 1000],
      [-3, 1600],
      [2, 1600],
      [2, 1000],
    ];
    expect([-3.1, -3, 0, 2.1].map((arm) => emptyAt(arm, 1200, envelope).withinLimits)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it('is out of limits below the envelope', () => {
    expect(emptyAt(40, 1499).breaches).toEqual(['The envelope does not cover this weight.']);
  });

  it('adds decimals exactly', () => {
    const aircraft = { ...TRAINER, emptyWeightLb: 1700.1, maxGrossLb: 1900.3 };
    expect(weightAndBalance(aircraft, { weights: { front: 200.2 }, fuelGal: 0 })).toMatchObject({
      weightLb: 1900.3,
      withinLimits: true,
    });
  });

  it('is out of limits over gross weight, even inside the envelope', () => {
    const balance = weightAndBalance(
      { ...TRAINER, maxGrossLb: 2000 },
      { weights: { front: 340 }, fuelGal: 0 }
    );
    expect(balance.breaches).toEqual(['Gross weight is 40 lb over the 2,000 lb maximum.']);
  });

  it('names a station or tank that a saved loading overfills', () => {
    expect(
      weightAndBalance(TRAINER, { weights: { front: 200, bags: 130 }, fuelGal: 54 }).breaches
    ).toEqual([
      'Baggage is 10 lb over the 120 lb maximum.',
      'Fuel is 1 gal over the 53 gal maximum.',
    ]);
  });
});

describe('forms', () => {
  const problems = (result) =>
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  const withEnvelope = (envelope) =>
    aircraftForm().safeParse({
      ...aircraftFields(TRAINER),
      envelope: envelope.map(([arm, weight]) => ({ armIn: `${arm}`, weightLb: `${weight}` })),
    });

  it('gives back the aircraft that it was filled from', () => {
    expect({ id: TRAINER.id, ...aircraftForm().parse(aircraftFields(TRAINER)) }).toEqual(TRAINER);
  });

  it('reads numbers as people type them', () => {
    const typed = {
      ...aircraftFields(TRAINER),
      tail: ' n1 ',
      emptyWeightLb: '1,250',
      fuelBurnGph: '8,5',
    };
    expect(aircraftForm().parse(typed)).toMatchObject({
      tail: 'N1',
      emptyWeightLb: 1250,
      fuelBurnGph: 8.5,
    });
  });

  it('names each blank field of a new aircraft', () => {
    expect(problems(aircraftForm().safeParse(aircraftFields()))).toHaveLength(4);
  });

  it('needs no weights for a route, and all of them once one is typed', () => {
    const route = { tail: 'N1', tasKt: '110', fuelBurnGph: '8', fuelCapacityGal: '40' };
    const aircraft = aircraftForm().parse({ ...aircraftFields(), ...route });
    expect(aircraft).toMatchObject({ tasKt: 110, fuelCapacityGal: 40, stations: [], envelope: [] });
    expect(isWeighed(aircraft)).toBe(false);
    const begun = { ...aircraftFields(aircraft), emptyWeightLb: '1500' };
    expect(problems(aircraftForm().safeParse(begun))).toHaveLength(11);
  });

  it('accepts an outline that is closed by repeating its first corner', () => {
    expect(withEnvelope([...ENVELOPE, ENVELOPE[0]]).success).toBe(true);
  });

  it.each([
    [
      [
        [35, 1500],
        [47, 1500],
        [35, 2500],
        [47, 2500],
      ],
      /crosses itself/,
    ],
    [
      [
        [35, 1500],
        [35, 2500],
        [35, 2000],
        [47, 2500],
      ],
      /crosses itself/,
    ],
    [
      [
        [35, 1500],
        [36, 1600],
        [37, 1700],
      ],
      /enclose an area/,
    ],
    [[], /enclose an area/],
  ])('refuses the outline %j', (envelope, message) => {
    expect(problems(withEnvelope(envelope))).toEqual([expect.stringMatching(message)]);
  });

  it('keeps loads between 0 and the maximum', () => {
    const typed = { weights: { front: '-1', rear: '', bags: '121' }, fuelGal: '54' };
    expect(problems(loadForm(TRAINER).safeParse(typed))).toEqual([
      'weights.front: Must be 0 or more.',
      'weights.bags: Must be 120 or less.',
      'fuelGal: Must be 53 or less.',
    ]);
  });
});
