import { formatDuration, MINUTE } from '../time';
import { formatDegrees, formatHeight, formatNumber, formatWindSpeed, type Units } from '../units';
import type { Wind } from './bulletin';
import type { NavLeg, TimeAndFuel } from './navLog';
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

export const describeTimeAndFuel = (amounts?: TimeAndFuel) => ({
  time: amounts ? formatDuration(Math.round(amounts.hours * 60) * MINUTE) : MISSING,
  fuel: amounts ? `${amounts.fuelGal.toFixed(1)} gal` : MISSING,
});

/** A line of the nav log, as it reads on any screen or page. */
export function describeLeg(leg: NavLeg, units: Units) {
  const { wind, flown, problem } = leg;
  return {
    trueCourse: formatDegrees(leg.trueCourseDeg),
    magneticCourse: formatDegrees(leg.magneticCourseDeg),
    wind: wind ? windText(wind, units) : MISSING,
    heading: flown ? formatDegrees(flown.magneticHeadingDeg) : MISSING,
    groundSpeed: flown ? `${formatNumber(flown.groundSpeedKt)} kt` : MISSING,
    ...describeTimeAndFuel(flown),
    problem: problem && PROBLEM_NOTES[problem],
    windSource: wind && `Wind from ${publishedText(wind, units)}.`,
  };
}
