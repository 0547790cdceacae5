import { formatDuration, formatZulu, MINUTE } from '../time';
import { formatDegrees, formatHeight, formatNumber, formatWindSpeed, type Units } from '../units';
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

export const gallonsText = (gallons: number): string => `${gallons.toFixed(1)} gal`;

/** Each figure is the step between two rounded totals, so that the legs add up on the page. */
export function describeTimeAndFuel(amounts?: TimeAndFuel, before = addUp()) {
  if (!amounts) return { time: MISSING, fuel: MISSING };
  const after = addUp(before, amounts);
  const tenths = Math.round(after.fuelGal * 10) - Math.round(before.fuelGal * 10);
  return {
    time: formatDuration((wholeMinutes(after) - wholeMinutes(before)) * MINUTE),
    fuel: amounts.fuelGal > 0 ? gallonsText(tenths / 10) : MISSING,
  };
}

const milesText = (fromNm: number, toNm: number) =>
  `${formatNumber(Math.round(toNm) - Math.round(fromNm))} nm`;

export const describeTotal = ({ distanceNm, total }: NavLog) => ({
  distance: milesText(0, distanceNm),
  ...describeTimeAndFuel(total),
});

/** "63 nm · 31 min · 4.7 gal". Without a wind for every leg, it says that they are for still air. */
export function flightText(log: NavLog, between = ' · '): string {
  const { time, fuel } = describeTimeAndFuel(addUp(...log.legs.map(({ used }) => used)));
  const figures = [describeTotal(log).distance, time, fuel].filter((text) => text !== MISSING);
  return figures.join(between) + (log.total ? '' : ' in still air');
}

/** "52 min (7.8 gal)" or "3.0 gal short". What is left is rounded down. */
export function fuelLeftText({ leftGal, leftMinutes, stillAir }: Landing): string {
  const down = (value: number) => Math.floor(value + 1e-9);
  const gallons = gallonsText(Math.abs(down(leftGal * 10)) / 10);
  const left =
    leftGal < 0 ? `${gallons} short` : `${formatDuration(down(leftMinutes) * MINUTE)} (${gallons})`;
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
    groundSpeed: flown ? `${formatNumber(flown.groundSpeedKt)} kt` : MISSING,
    distance: milesText(leg.startNm, leg.startNm + leg.distanceNm),
    ...describeTimeAndFuel(flown, leg.usedBefore),
    eta: flown ? formatZulu(leg.endAt) : MISSING,
    stop:
      stop &&
      `Stop at ${leg.to.id} for ${formatDuration(stop.groundMinutes * MINUTE)}${stop.refuel ? ', and refuel' : ''}.`,
    problem: problem && PROBLEM_NOTES[problem],
    windSource: wind && `Wind from ${publishedText(wind, units)}.`,
  };
}
