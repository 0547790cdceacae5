import { withCapital } from '../units';
import { REPORT_NAMES, reportName, timingOf } from './citing';
import { figuresOf, LIMIT_NAMES, LIMITS, worseFirst } from './limits';
import { isProjected, minimumsFor, passingPeak, type Reading } from './readings';
import { isLater } from './samples';
import { prevails } from './timeline';
import type { LimitName, Margin, Situation } from './types';

const TROUBLE = { breach: 0, unknown: 0, near: 1, clear: 2 };

/** Day and night have different limits, so the lowest value is not always the worst. */
const worstFirst = (a: Reading, b: Reading) =>
  TROUBLE[a.standing] - TROUBLE[b.standing] ||
  worseFirst(a, b) ||
  Number(b.atNight ?? 0) - Number(a.atNight ?? 0);

function ratioOf({ value, bound }: Reading, limit: number): number {
  if (bound === 'more') return Infinity;
  return value === 0 ? 0 : value / limit;
}

function marginOf(name: LimitName, readings: Reading[], situation: Situation): Margin {
  const { minimums, wording } = situation;
  const { label, floor, minimum, format } = LIMITS[name];
  const limitText = (figure: string) => `${floor ? 'min' : 'max'} ${figure}`;
  const blank = readings.find((reading) => reading.blank);
  const [worst] = readings.filter((reading) => !reading.blank).sort(worstFirst);

  // A value that is clear means nothing while another, in the same window, is missing.
  if (!worst || (blank && worst.standing === 'clear')) {
    const lacking = isLater(situation) ? 'Not forecast for this time' : 'No current METAR';
    return {
      name,
      label,
      standing: 'unknown',
      valueText: '—',
      limitText: limitText(format(minimums[minimum], wording.units)),
      note: blank ? `Not in the ${REPORT_NAMES[blank.sample.report.kind]}` : lacking,
      evidence: blank && { kind: 'report', report: blank.sample.report, span: blank.span },
    };
  }

  const isNone = worst.value === Infinity || (name === 'gust' && worst.value === 0);
  const limits = minimumsFor(worst, minimums);
  const figures = figuresOf({ ...worst, value: isNone ? 0 : worst.value }, limits, wording.units);
  const figure = ({ atMost }: Reading, text: string) => (atMost ? `up to ${text}` : text);
  // A crosswind that is over the limit in the gusts is shown at that strength.
  const [peak] = readings
    .flatMap((one) => passingPeak(one, 'gustCrosswindKt', minimums) ?? [])
    .filter(({ reading }) => reading.value > worst.value)
    .sort((a, b) => worseFirst(a.reading, b.reading));
  const shown = peak?.reading ?? worst;
  const { sample, from, span } = shown;
  const isBorrowed = sample.neighbour !== undefined || sample.report.kind === 'guidance';
  // Whose value it is matters more than its hour, unless it is trouble.
  const onlyWhose = isBorrowed && shown.standing === 'clear';
  const timing =
    (onlyWhose ? reportName(sample) : timingOf(sample, situation, from)) +
    (shown.reported ? ', counted from this field' : '');
  const { value } = peak ? figuresOf(shown, minimums, wording.units) : figures;
  return {
    name,
    label,
    standing: peak && worst.standing === 'clear' ? 'near' : worst.standing,
    valueText: isNone ? 'None' : figure(shown, value),
    limitText: limitText(figures.limit) + (worst.atNight ? ' at night' : ''),
    note: withCapital(
      peak ? `${peak.passing} ${timing}; steady ${figure(worst, figures.value)}` : timing
    ),
    plain:
      !peak &&
      !isBorrowed &&
      from <= situation.window.from &&
      (sample.period ? prevails(sample.period) && isLater(situation) : !isLater(situation)),
    ratio: ratioOf(shown, limits[minimum]),
    evidence: { kind: 'report', report: sample.report, span },
  };
}

/** Each minimum against the worst value in the window. The nearest METAR serves for a missing one. */
export function marginsOf(readings: Reading[], situation: Situation): Margin[] {
  const counted = readings.filter((reading) => {
    const { conclusive, neighbour, report } = reading.sample;
    return !isProjected(reading) && (conclusive || (neighbour && report.kind === 'metar'));
  });
  const hasWind = counted.some(({ name }) => name === 'wind');
  return LIMIT_NAMES.map((name) => {
    const own = counted.filter((reading) => reading.name === name);
    const margin = marginOf(name, own, situation);
    // A wind with no crosswind to go with it has no runway to blow across.
    const noRunway = name === 'crosswind' && hasWind && own.length === 0;
    return noRunway ? { ...margin, note: 'No open runway' } : margin;
  });
}
