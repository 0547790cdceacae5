import { formatNumber } from '../units';
import { cgLimitsAt, isInEnvelope, type CgLimits } from './envelope';
import { Exact } from './exact';
import type { Aircraft, Load } from './types';

export const FUEL_LB_PER_GAL = 6;

export interface Balance {
  weightLb: number;
  momentLbIn: number;
  cgIn: number;
  /** At this weight. Undefined when the envelope does not reach it. */
  cgLimits?: CgLimits;
  withinLimits: boolean;
  /** One sentence for each limit that is broken. */
  breaches: string[];
}

/** Rounded up, so that a breach never reads as zero. */
const excess = (value: Exact, limit: number) =>
  formatNumber(value.minus(limit).abs().toDecimalPlaces(2, Exact.ROUND_UP).toNumber(), 2);

const overLimit = (what: string, value: Exact, limit: number | undefined, unit: string) =>
  limit !== undefined && value.gt(limit)
    ? [
        `${what} is ${excess(value, limit)} ${unit} over the ${formatNumber(limit, 2)} ${unit} maximum.`,
      ]
    : [];

function envelopeBreach(cg: Exact, limits: CgLimits | undefined): string {
  if (!limits) return 'The envelope does not cover this weight.';
  const beyond = (side: string, limit: number) =>
    `CG is ${excess(cg, limit)} in ${side} of the ${formatNumber(limit, 2)} in limit.`;
  if (cg.lt(limits.forwardIn)) return beyond('forward', limits.forwardIn);
  if (cg.gt(limits.aftIn)) return beyond('aft', limits.aftIn);
  return 'CG is outside the envelope.';
}

export function weightAndBalance(aircraft: Aircraft, { weights, fuelGal }: Load): Balance {
  const fuel = Exact.mul(fuelGal, FUEL_LB_PER_GAL);
  const stations = aircraft.stations.map((station) => ({
    ...station,
    lb: new Exact(weights[station.id] ?? 0),
  }));
  const items = [
    { lb: new Exact(aircraft.emptyWeightLb), armIn: aircraft.emptyArmIn },
    { lb: fuel, armIn: aircraft.fuelArmIn },
    ...stations,
  ];
  const weight = Exact.sum(...items.map(({ lb }) => lb));
  const moment = Exact.sum(...items.map(({ lb, armIn }) => lb.times(armIn)));
  const cg = moment.div(weight);
  const cgLimits = cgLimitsAt(aircraft.envelope, weight);

  const overGross = overLimit('Gross weight', weight, aircraft.maxGrossLb, 'lb');
  // Above the top of the envelope, only the excess weight is reported.
  const isExplained = overGross.length > 0 && !cgLimits;
  const breaches = [
    ...overGross,
    ...(isExplained || isInEnvelope(aircraft.envelope, weight, moment)
      ? []
      : [envelopeBreach(cg, cgLimits)]),
    // The aircraft's limits may have been lowered since the loading was saved.
    ...stations.flatMap(({ name, lb, maxLb }) => overLimit(name, lb, maxLb, 'lb')),
    ...overLimit('Fuel', new Exact(fuelGal), aircraft.fuelCapacityGal, 'gal'),
  ];
  return {
    weightLb: weight.toNumber(),
    momentLbIn: moment.toNumber(),
    cgIn: cg.toNumber(),
    cgLimits,
    withinLimits: breaches.length === 0,
    breaches,
  };
}
