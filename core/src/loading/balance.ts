import { BASE_UNITS, formatNumber, type Units } from '../units';
import { cgLimitsAt, isInEnvelope, type CgLimits } from './envelope';
import { Exact } from './exact';
import { decimalsOf, formatMeasure, inUnit, type LoadUnit } from './measures';
import type { Aircraft, ArmUnit, Load, WeighedAircraft } from './types';

export const fuelLbPerGal = ({ fuelType = 'avgas' }: Aircraft) =>
  ({ avgas: 6, jetA: 6.7 })[fuelType];

export interface BalancePoint {
  weightLb: number;
  momentLbIn: number;
  cgIn: number;
  /** The unit that the aircraft's arms are shown in. */
  armUnit: ArmUnit;
  /** At this weight. Undefined when the envelope does not reach it. */
  cgLimits?: CgLimits;
}

/** At takeoff. */
export interface Balance extends BalancePoint {
  /** Once the fuel to be burned is given. */
  landing?: BalancePoint;
  /** At takeoff and at landing. */
  withinLimits: boolean;
  outOnlyAtLanding: boolean;
  /** One sentence for each limit that is broken. */
  breaches: string[];
}

/** Rounded up, so that a breach never reads as zero. */
function excessOver(limit: number, value: Exact, unit: LoadUnit) {
  const excess = value.minus(limit).abs().times(inUnit(unit, 1)).toSignificantDigits(12);
  const places = decimalsOf(unit);
  return `${formatNumber(excess.toDecimalPlaces(places, Exact.ROUND_UP).toNumber(), places)} ${unit}`;
}

const overLimit = (what: string, value: Exact, limit: number | undefined, unit: LoadUnit) =>
  limit === undefined || value.lte(limit)
    ? []
    : `${what} ${excessOver(limit, value, unit)} over the ${formatMeasure(unit, limit)} maximum.`;

function envelopeBreach(cg: Exact, limits: CgLimits | undefined, unit: ArmUnit): string {
  if (!limits) return 'The envelope does not cover this weight.';
  const beyond = (side: string, limit: number) =>
    `CG is ${excessOver(limit, cg, unit)} ${side} of the ${formatMeasure(unit, limit)} limit.`;
  if (cg.lt(limits.forwardIn)) return beyond('forward', limits.forwardIn);
  if (cg.gt(limits.aftIn)) return beyond('aft', limits.aftIn);
  return 'CG is outside the envelope.';
}

function weigh(aircraft: WeighedAircraft, weights: Load['weights'], fuelGal: Exact) {
  const { envelope, armUnit = 'in' } = aircraft;
  const items = [
    { lb: new Exact(aircraft.emptyWeightLb), armIn: aircraft.emptyArmIn },
    { lb: fuelGal.times(fuelLbPerGal(aircraft)), armIn: aircraft.fuelArmIn },
    ...aircraft.stations.map(({ id, armIn }) => ({ lb: new Exact(weights[id] ?? 0), armIn })),
  ];
  const weight = Exact.sum(...items.map(({ lb }) => lb));
  const moment = Exact.sum(...items.map(({ lb, armIn }) => lb.times(armIn)));
  const cg = moment.div(weight);
  const cgLimits = cgLimitsAt(envelope, weight);
  // Above the top of the envelope, only the excess weight is reported.
  const isExplained = weight.gt(aircraft.maxGrossLb) && !cgLimits;
  const isInside = isExplained || isInEnvelope(envelope, weight, moment);
  const [weightLb, momentLbIn, cgIn] = [weight.toNumber(), moment.toNumber(), cg.toNumber()];
  return {
    weight,
    point: { weightLb, momentLbIn, cgIn, armUnit, cgLimits },
    outside: isInside ? [] : [envelopeBreach(cg, cgLimits, armUnit)],
  };
}

export function weightAndBalance(
  aircraft: WeighedAircraft,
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
  const atTakeoff = [
    overLimit('Gross weight is', takeoff.weight, aircraft.maxGrossLb, units.weight),
    takeoff.outside,
    ...limits.map(({ stationIds, maxLb }) => {
      const limited = stations.filter(({ id }) => stationIds.includes(id));
      const names = limited.map(({ name }) => name).join(' and ');
      const total = Exact.sum(0, ...limited.map(({ id }) => weights[id] ?? 0));
      const subject = `${names} ${limited[1] ? 'together are' : 'is'}`;
      return overLimit(subject, total, maxLb, units.weight);
    }),
    overLimit('Fuel is', new Exact(fuelGal), aircraft.fuelCapacityGal, units.fuel),
  ].flat();
  const atLanding = landing?.outside.map((breach) => `At landing: ${breach}`) ?? [];
  const breaches = [...atTakeoff, ...atLanding];
  return {
    ...takeoff.point,
    landing: landing?.point,
    withinLimits: breaches.length === 0,
    outOnlyAtLanding: atTakeoff.length === 0 && atLanding.length > 0,
    breaches,
  };
}
