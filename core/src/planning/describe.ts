import { formatDuration, formatZulu, MINUTE } from '../time';
import {
  formatDegrees,
  formatHeight,
  formatNumber,
  formatWindSpeed,
  fromBaseUnit,
  type Units,
} from '../units';
import type { Wind } from './bulletin';
import type { Landing } from './fuel';
import { addUp, wholeMinutes, type NavLeg, type NavLog, type TimeAndFuel } from './navLog';
import type { AltitudeOption } from './optimizer';
import type { ForecastWind } from './winds';

export const MISSING = '—';
const PROBLEM_NOTES = {
  'no-wind': 'Winds aloft: no forecast for this leg at this altitude and time.',
  'wind-too-strong': 'The wind is too strong to fly this leg at this airspeed.',
};

const windText = ({ fromDeg, kt }: Wind, units: Units) =>
  kt < 0.5 ? 'Light' : `${formatDegrees(fromDeg)} ${formatWindSpeed(kt, units)}`;

/** "DEN: 9,000 ft 290° 18 kt, 12,000 ft 300° 25 kt". */
function publishedText({ published }: ForecastWind, units: Units): string {
  const sites = [...new Set(published.map(({ site }) => site))];
  const levelsAt = (site: string) =>
    published
      .filter((wind) => wind.site === site)
      .map((wind) => `${formatHeight(wind.levelFt, units)} ${windText(wind, units)}`);
  return sites.map((site) => `${site}: ${levelsAt(site).join(', ')}`).join('. ');
}

const tenthsOf = (gallons: number, { fuel }: Units) => fromBaseUnit(gallons, fuel) * 10;
const tenthsText = (tenths: number, { fuel }: Units) => `${(tenths / 10).toFixed(1)} ${fuel}`;

/** Each figure is the step between two rounded totals, so that the legs add up on the page. */
export function describeTimeAndFuel(
  amounts: TimeAndFuel | undefined,
  units: Units,
  before = addUp()
) {
  if (!amounts) return { time: MISSING, fuel: MISSING };
  const after = addUp(before, amounts);
  const tenths =
    Math.round(tenthsOf(after.fuelGal, units)) - Math.round(tenthsOf(before.fuelGal, units));
  return {
    time: formatDuration((wholeMinutes(after) - wholeMinutes(before)) * MINUTE),
    fuel: amounts.fuelGal > 0 ? tenthsText(tenths, units) : MISSING,
  };
}

const milesText = (fromNm: number, toNm: number) =>
  `${formatNumber(Math.round(toNm) - Math.round(fromNm))} nm`;

export const describeTotal = ({ distanceNm, total }: NavLog, units: Units) => ({
  distance: milesText(0, distanceNm),
  ...describeTimeAndFuel(total, units),
});

/** "63 nm · 31 min · 4.7 gal". Without a wind for every leg, it says that they are for still air. */
export function flightText(log: NavLog, units: Units, between = ' · '): string {
  const { time, fuel } = describeTimeAndFuel(addUp(...log.legs.map(({ used }) => used)), units);
  const figures = [describeTotal(log, units).distance, time, fuel].filter(
    (text) => text !== MISSING
  );
  return figures.join(between) + (log.total ? '' : ' in still air');
}

/** "52 min (7.8 gal)" or "3.0 gal short". What is left is rounded down. */
export function fuelLeftText({ leftGal, leftMinutes, stillAir }: Landing, units: Units): string {
  const down = (value: number) => Math.floor(value + 1e-9);
  const amount = tenthsText(Math.abs(down(tenthsOf(leftGal, units))), units);
  const left =
    leftGal < 0 ? `${amount} short` : `${formatDuration(down(leftMinutes) * MINUTE)} (${amount})`;
  return left + (stillAir ? ' in still air' : '');
}

/** "VFR 8,500 ft", or "VFR 8,500 ft west". */
export const vfrText = (
  { altitudeFt, only }: AltitudeOption['vfr'][number],
  units: Units
): string => `VFR ${formatHeight(altitudeFt, units)}${only ? ` ${only}` : ''}`;

/** A line of the nav log, as it reads on any screen or page. */
export function describeLeg(leg: NavLeg, units: Units) {
  const { wind, flown, problem, stop } = leg;
  return {
    trueCourse: formatDegrees(leg.trueCourseDeg),
    magneticCourse: formatDegrees(leg.magneticCourseDeg),
    wind: wind ? windText(wind, units) : MISSING,
    heading: flown ? formatDegrees(flown.magneticHeadingDeg) : MISSING,
    groundSpeed: flown ? formatWindSpeed(flown.groundSpeedKt, units) : MISSING,
    distance: milesText(leg.startNm, leg.startNm + leg.distanceNm),
    ...describeTimeAndFuel(flown, units, leg.usedBefore),
    eta: flown ? formatZulu(leg.endAt) : MISSING,
    stop:
      stop &&
      `Stop at ${leg.to.id} for ${formatDuration(stop.groundMinutes * MINUTE)}${stop.refuel ? ', and refuel' : ''}.`,
    problem: problem && PROBLEM_NOTES[problem],
    windSource: wind && `Wind from ${publishedText(wind, units)}.`,
  };
}
