import { BASE_UNITS, formatNumber, fromBaseUnit, type Units } from '../units';
import { cgLimitsAt, isInEnvelope, type CgLimits } from './envelope';
import { Exact } from './exact';
import { shownIn, type LoadUnit } from './measures';
import type { Aircraft, Load } from './types';

export const FUEL_LB_PER_GAL = 6;

export interface BalancePoint {
  weightLb: number;
  momentLbIn: number;
  cgIn: number;
  /** At this weight. Undefined when the envelope does not reach it. */
  cgLimits?: CgLimits;
}

/** At takeoff. */
export interface Balance extends BalancePoint {
  /** Once the fuel to be burned is given. */
  landing?: BalancePoint;
  /** At takeoff and at landing. */
  withinLimits: boolean;
  /** One sentence for each limit that is broken. */
  breaches: string[];
}

/** Rounded up, so that a breach never reads as zero. */
const roundedUp = (excess: Exact) =>
  formatNumber(excess.abs().toDecimalPlaces(2, Exact.ROUND_UP).toNumber(), 2);

function overLimit(what: string, value: Exact, limit: number | undefined, unit: LoadUnit) {
  if (limit === undefined || value.lte(limit)) return [];
  const excess = roundedUp(value.minus(limit).times(fromBaseUnit(1, unit)).toSignificantDigits(12));
  return `${what} ${excess} ${unit} over the ${formatNumber(shownIn(unit, limit), 2)} ${unit} maximum.`;
}

function envelopeBreach(cg: Exact, limits: CgLimits | undefined): string {
  if (!limits) return 'The envelope does not cover this weight.';
  const beyond = (side: string, limit: number) =>
    `CG is ${roundedUp(cg.minus(limit))} in ${side} of the ${formatNumber(limit, 2)} in limit.`;
  if (cg.lt(limits.forwardIn)) return beyond('forward', limits.forwardIn);
  if (cg.gt(limits.aftIn)) return beyond('aft', limits.aftIn);
  return 'CG is outside the envelope.';
}

function weigh(aircraft: Aircraft, weights: Load['weights'], fuelGal: Exact) {
  const items = [
    { lb: new Exact(aircraft.emptyWeightLb), armIn: aircraft.emptyArmIn },
    { lb: fuelGal.times(FUEL_LB_PER_GAL), armIn: aircraft.fuelArmIn },
    ...aircraft.stations.map(({ id, armIn }) => ({ lb: new Exact(weights[id] ?? 0), armIn })),
  ];
  const weight = Exact.sum(...items.map(({ lb }) => lb));
  const moment = Exact.sum(...items.map(({ lb, armIn }) => lb.times(armIn)));
  const cg = moment.div(weight);
  const cgLimits = cgLimitsAt(aircraft.envelope, weight);
  // Above the top of the envelope, only the excess weight is reported.
  const isExplained = weight.gt(aircraft.maxGrossLb) && !cgLimits;
  return {
    weight,
    point: {
      weightLb: weight.toNumber(),
      momentLbIn: moment.toNumber(),
      cgIn: cg.toNumber(),
      cgLimits,
    },
    outside:
      isExplained || isInEnvelope(aircraft.envelope, weight, moment)
        ? []
        : [envelopeBreach(cg, cgLimits)],
  };
}

export function weightAndBalance(
  aircraft: Aircraft,
  { weights, fuelGal, burnGal }: Load,
  units: Units = BASE_UNITS
): Balance {
  const { stations, sharedLimits = [] } = aircraft;
  const takeoff = weigh(aircraft, weights, new Exact(fuelGal));
  const landing = burnGal ? weigh(aircraft, weights, Exact.sub(fuelGal, burnGal)) : undefined;
  // The aircraft's limits may have been lowered since the loading was saved.
  const limits = [
    ...stations.map(({ id, maxLb }) => ({ stationIds: [id], maxLb })),
    ...sharedLimits,
  ];
  const breaches = [
    overLimit('Gross weight is', takeoff.weight, aircraft.maxGrossLb, units.weight),
    takeoff.outside,
    ...limits.map(({ stationIds, maxLb }) => {
      const limited = stations.filter(({ id }) => stationIds.includes(id));
      const names = limited.map(({ name }) => name).join(' and ');
      const total = Exact.sum(0, ...limited.map(({ id }) => weights[id] ?? 0));
      return overLimit(
        `${names} ${limited[1] ? 'together are' : 'is'}`,
        total,
        maxLb,
        units.weight
      );
    }),
    overLimit('Fuel is', new Exact(fuelGal), aircraft.fuelCapacityGal, units.fuel),
    landing?.outside.map((breach) => `At landing: ${breach}`) ?? [],
  ].flat();
  return {
    ...takeoff.point,
    landing: landing?.point,
    withinLimits: breaches.length === 0,
    breaches,
  };
}
