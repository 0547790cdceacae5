import type { Span, Wind } from '../reports';
import { spansOverlap, type Instant } from '../time';
import { LIMITS, standingOf, type Amount } from './limits';
import { minimumsAt, type PersonalMinimums } from './minimums';
import { longEnoughIn } from './runwayLength';
import { hasNoOpenEnd, isOpen, rankOpenEnds, type RunwayPeriod } from './runways';
import type { Sample } from './samples';
import { areEnough } from './substitutes';
import { isTrend } from './timeline';
import type { LimitName, Situation, Standing } from './types';

/** What one sample says about one limit. No ceiling is Infinity, and no gust is 0. */
export interface Reading extends Amount {
  sample: Sample;
  standing: Standing;
  from: Instant;
  /** It is held against a night minimum. */
  atNight?: boolean;
  span?: Span;
  /** There is no figure at all, so `value` means nothing. */
  blank?: boolean;
  /** A neighbor's ceiling as it gave it, where counting from this higher field changes its standing. */
  reported?: Amount;
  /** For a crosswind: the runway it is worked out on, or why it is not. */
  on?: string;
  /** A crosswind that is only the most it could be. */
  atMost?: boolean;
  gustCrosswindKt?: number;
  swingCrosswindKt?: number;
}

type Setting = Pick<Situation, 'briefing' | 'runwayPeriods' | 'minimums' | 'night'>;
type Found = Omit<Reading, 'sample' | 'standing' | 'from'>;

const lowered = (ceiling: Found, byFt: number): Found => ({
  ...ceiling,
  value: Math.max(0, ceiling.value - byFt),
  band: ceiling.band && { ...ceiling.band, top: Math.max(0, ceiling.band.top - byFt) },
  reported: ceiling,
});

function crosswindIn(period: RunwayPeriod, wind: Wind): Found | undefined {
  if (hasNoOpenEnd(period) && !period.hasUnnamed) return undefined;
  const { speedKt, gustKt, directionDeg, span } = wind;
  const whole = { name: 'crosswind' as const, span, value: speedKt, gustCrosswindKt: gustKt };
  if (speedKt === 0) return whole;
  if (directionDeg === 'VRB') return { ...whole, on: 'from a variable wind' };

  const [best] = rankOpenEnds(period.ends, wind);
  if (!best) {
    const lacking = directionDeg === undefined ? 'wind direction' : 'runway heading';
    return { ...whole, atMost: true, on: `with no ${lacking} known` };
  }
  const { crosswindKt, gustCrosswindKt, swingCrosswindKt } = best.components;
  const estimate = best.end.headingEstimated ? ' (heading estimated)' : '';
  const others = period.ends.every(isOpen) ? '' : 'the best open ';
  const on = `on ${others}runway ${best.end.ident}${estimate}`;
  return { ...whole, value: crosswindKt, gustCrosswindKt, swingCrosswindKt, on };
}

/**
 * Measures a sample against each limit. The crosswind is read once for each state of the runways.
 * A sample that reaches into `night` must meet the night minimums too.
 */
function readSample(
  sample: Sample,
  { briefing, runwayPeriods, minimums, night }: Setting
): Reading[] {
  const { sky, visibility, wind } = sample.conditions;
  const dark = night.find((span) => spansOverlap(span, sample));
  const nightMinimums = minimumsAt(minimums, dark !== undefined);
  const readings: Reading[] = [];
  const add = (found: Found, from = sample.from) => {
    const standing = standingOf(found, minimums);
    const isUnknown = found.blank || (found.atMost && standing === 'breach');
    const reading: Reading = { sample, from, standing: isUnknown ? 'unknown' : standing, ...found };
    const { minimum } = LIMITS[found.name];
    if (dark && nightMinimums[minimum] > minimums[minimum] && !isUnknown && standing !== 'breach') {
      reading.atNight = true;
      reading.standing = standingOf(found, nightMinimums);
      if (sample.period) reading.from = Math.max(from, dark.from);
    }
    readings.push(reading);
  };
  const addBlank = (name: LimitName, span?: Span) => add({ name, span, value: 0, blank: true });
  const addAbsent = (...names: LimitName[]) =>
    isTrend(sample) || names.forEach((name) => addBlank(name));

  if (!sky) addAbsent('ceiling');
  else {
    const layer = sky.layers.find(
      ({ baseFt, cover }) => baseFt === sky.ceilingFt && cover !== 'FEW' && cover !== 'SCT'
    );
    if (sky.ceiling === 'unknown') addBlank('ceiling', sky.span);
    if (sky.ceiling === 'none') add({ name: 'ceiling', value: Infinity, span: sky.span });
    else if (sky.ceilingFt !== undefined) {
      const span = layer?.span ?? sky.span;
      const reported: Found = { name: 'ceiling', value: sky.ceilingFt, band: sky.band, span };
      const riseFt = briefing.airport.elevationFt - (sample.neighbour?.elevationFt ?? Infinity);
      const here = riseFt > 0 ? lowered(reported, riseFt) : reported;
      const matters = (limits: PersonalMinimums) =>
        standingOf(here, limits) !== standingOf(reported, limits);
      add(here !== reported && [minimums, nightMinimums].some(matters) ? here : reported);
    }
  }

  if (!visibility) addAbsent('visibility');
  else {
    const { sm, bound, band, span } = visibility;
    add({ name: 'visibility', value: sm, bound, band, span });
  }

  if (!wind) addAbsent('wind', 'gust', 'crosswind');
  else {
    const { speedKt, gustKt, bound, span } = wind;
    add({ name: 'wind', value: speedKt, bound: gustKt ? undefined : bound, span });
    if (gustKt) add({ name: 'gust', value: gustKt, bound, span });
    else if (sample.period?.lacks?.gust) addBlank('gust');
    else
      readings.push({ name: 'gust', value: 0, span, sample, from: sample.from, standing: 'clear' });
    for (const period of runwayPeriods.filter((one) => spansOverlap(one, sample))) {
      const crosswind = crosswindIn(longEnoughIn(period, minimums), wind);
      if (crosswind) add(crosswind, Math.max(period.from, sample.from));
    }
  }
  return readings;
}

/** A value that one neighbor lacks is not missed while enough of the others give it. */
export function readingsOf(samples: Sample[], setting: Setting): Reading[] {
  const all = samples.flatMap((sample) => readSample(sample, setting));
  const unknown = all.filter(({ standing, sample }) => standing === 'unknown' && sample.conclusive);
  return all.filter((reading) => {
    const { peers } = reading.sample;
    if (!peers || !unknown.includes(reading)) return true;
    const lacking = unknown.filter(
      (one) => one.name === reading.name && one.sample.peers === peers
    );
    return !areEnough(
      peers.filter((peer) => lacking.every(({ sample }) => sample.neighbour !== peer))
    );
  });
}

/** The limits that a reading was held against. */
export const minimumsFor = ({ atNight = false }: Reading, minimums: PersonalMinimums) =>
  minimumsAt(minimums, atNight);

/** The observed wind on the runways that are left after a closure that has yet to start. */
export const isProjected = ({ sample, from }: Reading): boolean =>
  !sample.period && from > sample.from;

const PEAKS = {
  gustCrosswindKt: 'in gusts',
  swingCrosswindKt: 'as the wind swings',
};

/** The crosswind in the gusts, or at the edge of the wind's swing, if that is over the limit. */
export function passingPeak(steady: Reading, peak: keyof typeof PEAKS, minimums: PersonalMinimums) {
  const value = steady[peak] ?? 0;
  if (standingOf({ name: 'crosswind', value }, minimums) !== 'breach') return undefined;
  const reading: Reading = { ...steady, value, standing: 'breach' };
  return { passing: PEAKS[peak], reading };
}
