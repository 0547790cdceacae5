import { figuresOf, LIMIT_NAMES, LIMITS, worseFirst } from '../limits';
import { byLevel } from '../levels';
import { isProjected, minimumsFor, passingPeak, type Reading } from '../readings';
import { citing, reportName, timingOf, timeText } from '../citing';
import { isDistant } from '../samples';
import type { Level, Reason, Situation } from '../types';

/** A reading that is worth a reason. */
interface Concern {
  level: Level;
  reading: Reading;
  /** Set when the steady crosswind is within the limit and this one is not. */
  passing?: string;
}

/** Of stations that speak together, it takes one that is close by, or most of them. */
function rulesOut({ sample }: Reading, { readings }: Situation): boolean {
  const { peers } = sample;
  if (!peers || !isDistant(sample)) return true;
  const breaching = peers.filter((peer) =>
    readings.some(
      ({ standing, sample }) =>
        standing === 'breach' && sample.conclusive && sample.neighbour === peer
    )
  );
  return breaching.length > peers.length / 2;
}

function concernsOf(reading: Reading, situation: Situation): Concern[] {
  const { minimums } = situation;
  const { name, standing, sample, band } = reading;
  const conclusive = sample.conclusive && !isProjected(reading);
  if (standing === 'breach')
    return [{ level: conclusive && rulesOut(reading, situation) ? 'NO_GO' : 'CAUTION', reading }];
  // Guidance that reaches a limit warns even as a second opinion. A band that holds it may be a breach.
  const isAtLimit = band ?? reading.value === minimums[LIMITS[name].minimum];
  const isNear = standing === 'near';
  if (isNear && isAtLimit && sample.report.kind === 'guidance')
    return [{ level: 'CAUTION', reading }];
  if (!conclusive) return [];
  // A missing wind is told once, not for its gust and crosswind as well.
  if (!sample.conditions.wind && (name === 'gust' || name === 'crosswind')) return [];
  if (standing === 'unknown') return [{ level: 'INCOMPLETE', reading }];

  const gusts = passingPeak(reading, 'gustCrosswindKt', minimums);
  if (gusts) return [{ level: 'CAUTION', ...gusts }];
  // What a distant forecast only comes close to is seldom so at the field.
  if (sample.period && isDistant(sample)) return [];
  if (isNear) return [{ level: 'CAUTION', reading }];
  // The limit is held against the mean direction, so the edge of a range is only pointed out.
  const swing = passingPeak(reading, 'swingCrosswindKt', minimums);
  return swing ? [{ level: 'NOTE', ...swing }] : [];
}

function sentenceOf({ reading, passing }: Concern, situation: Situation): string {
  const { minimums, wording } = situation;
  const { label, floor } = LIMITS[reading.name];
  const timing = isProjected(reading)
    ? `if this wind holds at ${timeText(reading.from, situation)}`
    : timingOf(reading.sample, situation, reading.from);
  if (reading.blank) {
    const report = reportName(reading.sample);
    const when =
      reading.sample.period && reading.from > situation.window.from
        ? ` from ${timeText(reading.from, situation)}`
        : '';
    return `The ${report} gives no usable ${label.toLowerCase()}${when}, so it could not be checked.`;
  }

  const { band, sample } = reading;
  const limits = minimumsFor(reading, minimums);
  const { value, limit } = figuresOf(reading, limits, wording.units);
  const reported = figuresOf(reading.reported ?? reading, limits, wording.units).value;
  const here = reading.reported ? `, so ${value} over this higher field` : '';
  const amount = `${reading.atMost ? 'up to ' : ''}${reported}`;
  const subject =
    [label, amount, passing, ...(sample.period?.at ? [reading.on, timing] : [timing, reading.on])]
      .filter(Boolean)
      .join(' ') + here;
  const closeness = band ? 'possibly at or below' : value === limit ? 'at' : 'close to';
  const beyond = floor ? 'below' : reading.atMost ? 'possibly over' : 'over';
  const relation = reading.standing === 'near' ? closeness : beyond;
  const kind = reading.atNight ? 'night minimum' : floor ? 'minimum' : 'limit';
  return `${subject}, ${relation} your ${limit} ${kind}.`;
}

/** One reason for all that a report says on a limit: its worst value, and when the trouble starts. */
function merge(concerns: Concern[], situation: Situation): Reason {
  const { minimums, window } = situation;
  const [worst] = concerns.sort(
    (a, b) => byLevel(a, b) || worseFirst(a.reading, b.reading) || a.reading.from - b.reading.from
  ) as [Concern];
  const { level, reading } = worst;
  const { name, sample, span } = reading;
  const starts = concerns.filter((one) => one.level === level).map((one) => one.reading.from);
  const first = Math.max(window.from, Math.min(...starts));
  const since = first > window.from ? `from ${timeText(first, situation)}` : 'before then';
  const earlier = level === 'NO_GO' && first < reading.from ? ` Also outside it ${since}.` : '';
  return {
    key: name,
    level,
    topic: name,
    closeToLimit: reading.standing === 'near' && !reading.band,
    ...citing(sample, situation, span),
    text: sentenceOf(worst, situation) + earlier,
    from: first > window.from ? first : undefined,
    value: reading.blank ? undefined : reading.value,
    limit: minimumsFor(reading, minimums)[LIMITS[name].minimum],
  };
}

export function limitReasons(situation: Situation): Reason[] {
  const concerns = situation.readings.flatMap((reading) => concernsOf(reading, situation));
  const breached = new Set(
    concerns.filter(({ level }) => level === 'NO_GO').map(({ reading }) => reading.name)
  );
  const reports = [...new Set(concerns.map(({ reading }) => reading.sample.report))];

  return reports.flatMap((report) =>
    LIMIT_NAMES.flatMap((name) => {
      const own = concerns.filter(
        ({ reading }) => reading.name === name && reading.sample.report === report
      );
      const gaps = own.filter(({ level }) => level === 'INCOMPLETE');
      const values = own.filter(
        ({ level }) => level === 'NO_GO' || (level !== 'INCOMPLETE' && !breached.has(name))
      );
      return [values, gaps].filter((all) => all.length > 0).map((all) => merge(all, situation));
    })
  );
}
