import { describe, expect, it } from 'vitest';
import {
  aircraftFields,
  aircraftForm,
  applyLoadFields,
  isSameTail,
  loadFields,
  loadForm,
  loadOf,
  startsAboveEmptyWeight,
  weightAndBalance,
} from '../../src/loading';
import { BASE_UNITS } from '../../src/units';
import { TRAINER } from './trainer';

const METRIC = { ...BASE_UNITS, weight: 'kg', fuel: 'L' };
const TWO_LOCKERS = {
  ...TRAINER,
  stations: [...TRAINER.stations, { id: 'aft', name: 'Aft locker', armIn: 123, maxLb: 50 }],
  sharedLimits: [{ stationIds: ['bags', 'aft'], maxLb: 120 }],
};

describe('a shared limit', () => {
  const breaches = (bags, aft) =>
    weightAndBalance(TWO_LOCKERS, { weights: { front: 340, bags, aft }, fuelGal: 30 }).breaches;

  it('holds the stations together', () => {
    expect(breaches(70, 50)).toEqual([]);
    expect(breaches(120, 50)).toEqual([
      'Baggage and Aft locker together are 50 lb over the 120 lb maximum.',
    ]);
  });

  it('needs two stations that still exist', () => {
    const { error } = aircraftForm().safeParse(
      aircraftFields({ ...TWO_LOCKERS, stations: TRAINER.stations })
    );
    expect(error.issues).toMatchObject([{ message: 'Choose two or more stations.' }]);
  });
});

describe('the landing', () => {
  it('is weighed without the fuel burned', () => {
    // 1,700 × 40 + 340 × 37 + 60 × 48 = 83,460 lb·in, at 2,100 lb.
    const { landing } = weightAndBalance(TRAINER, {
      weights: { front: 340 },
      fuelGal: 40,
      burnGal: 30,
    });
    expect(landing).toMatchObject({ weightLb: 2100, momentLbIn: 83_460 });
  });

  it('puts a loading out of limits when the CG leaves the envelope on the way', () => {
    const noseTank = { ...TRAINER, fuelArmIn: 20 };
    const load = { weights: { front: 170, rear: 350, bags: 120 }, fuelGal: 30 };
    expect(weightAndBalance(noseTank, load).withinLimits).toBe(true);
    expect(weightAndBalance(noseTank, { ...load, burnGal: 30 })).toMatchObject({
      withinLimits: false,
      outOnlyAtLanding: true,
      breaches: ['At landing: CG is 0.24 in aft of the 47.3 in limit.'],
    });
  });

  it('cannot burn more than is on board', () => {
    const typed = { weights: { front: '', rear: '', bags: '' }, fuelGal: '20', burnGal: '21' };
    expect(loadForm(TRAINER).safeParse(typed).error.issues).toMatchObject([{ path: ['burnGal'] }]);
  });
});

describe('kilograms and litres', () => {
  it('change no stored figure when a form is saved untouched', () => {
    const fields = aircraftFields(TWO_LOCKERS, METRIC);
    expect(fields).toMatchObject({ emptyWeightLb: '771.11', fuelCapacityGal: '200.63' });
    expect({ id: TRAINER.id, ...aircraftForm(METRIC, TWO_LOCKERS).parse(fields) }).toEqual(
      TWO_LOCKERS
    );
  });

  it('add up to a limit exactly', () => {
    const typed = {
      ...aircraftFields(TRAINER, METRIC),
      emptyWeightLb: '771.3 kg',
      maxGrossLb: '1100',
    };
    const aircraft = aircraftForm(METRIC).parse(typed);
    const breaches = (front) =>
      weightAndBalance(
        aircraft,
        loadForm(aircraft, METRIC).parse({
          weights: { front, rear: '150.6', bags: '' },
          fuelGal: '',
        }),
        METRIC
      ).breaches;
    expect(breaches('178.1')).toEqual([]);
    expect(breaches('179.1')).toEqual(['Gross weight is 1 kg over the 1,100 kg maximum.']);
  });

  it('never reread an unfinished load in another unit', () => {
    const typed = { weights: { front: '340', rear: '', bags: '150' }, fuelGal: '10' };
    const saved = applyLoadFields(TRAINER, { weights: {}, fuelGal: 0 }, typed);
    expect(loadFields(TRAINER, saved, METRIC)).toMatchObject({
      weights: { front: '154.22', bags: '68.04' },
      fuelGal: '37.85',
    });
    expect(loadOf(TRAINER, saved)).toBeUndefined();
  });
});

it('shows a load typed in kilograms to hundredths of a pound, and keeps it', () => {
  const typed = { weights: { front: '200', rear: '', bags: '' }, fuelGal: '100' };
  const saved = applyLoadFields(TRAINER, { weights: {}, fuelGal: 0 }, typed, METRIC);
  const fields = loadFields(TRAINER, saved);
  expect(fields).toMatchObject({ weights: { front: '440.92' }, fuelGal: '26.42' });
  expect(applyLoadFields(TRAINER, saved, fields).weights).toEqual(saved.weights);
});

it('weighs Jet A at 6.7 lb a gallon', () => {
  const load = { weights: { front: 340, rear: 200 }, fuelGal: 50 };
  expect(weightAndBalance(TRAINER, load).withinLimits).toBe(true);
  expect(weightAndBalance({ ...TRAINER, fuelType: 'jetA' }, load).breaches).toEqual([
    'Gross weight is 25 lb over the 2,550 lb maximum.',
  ]);
});

describe('arms', () => {
  const handbook = (armUnit, empty, forward, aft) => ({
    ...aircraftFields(TRAINER),
    armUnit,
    emptyArmIn: empty,
    fuelArmIn: empty,
    stations: [],
    envelope: [
      { armIn: forward, weightLb: '1500' },
      { armIn: forward, weightLb: '2550' },
      { armIn: aft, weightLb: '2550' },
      { armIn: aft, weightLb: '1500' },
    ],
  });
  const breaches = (typed) =>
    weightAndBalance(aircraftForm().parse(typed), { weights: {}, fuelGal: 10 }).breaches;

  it.each([
    ['m', '1,120'],
    ['m', '1.120 m'],
    ['mm', '1,120'],
    ['mm', '1120mm'],
  ])('in %s read "%s" as 44.09 in, and come back unchanged', (unit, arm) => {
    const aircraft = aircraftForm().parse(handbook(unit, arm, '1', '2'));
    expect(aircraft.emptyArmIn).toBeCloseTo(44.094, 3);
    expect(aircraftForm(BASE_UNITS, aircraft).parse(aircraftFields(aircraft))).toEqual(aircraft);
  });

  it('in inches ask about "1,120"', () => {
    expect(
      aircraftForm().safeParse(handbook('in', '1,120', '1', '2')).error.issues[0]
    ).toMatchObject({ path: ['emptyArmIn'], message: 'Is that 1120 or 1.12? Type 1120 or 1.12.' });
  });

  it('in meters are within limits on the edge, and name a breach in meters', () => {
    expect(breaches(handbook('m', '2,53', '2,4', '2,53'))).toEqual([]);
    expect(breaches(handbook('m', '2,534', '2,4', '2,53'))).toEqual([
      'CG is 0.004 m aft of the 2.53 m limit.',
    ]);
  });
});

it('notices an envelope above the empty weight, and a repeated tail number', () => {
  const { envelope } = aircraftFields(TRAINER);
  expect(['1,499', '1500 lb', ''].map((empty) => startsAboveEmptyWeight(envelope, empty))).toEqual([
    true,
    false,
    false,
  ]);
  expect([isSameTail('G-ABCD', ' gabcd'), isSameTail('N1', 'N11')]).toEqual([true, false]);
});
