import { digest, groupByType, plainText, statusText, type NotamType } from '../notams';
import {
  describeMetar,
  periodTitle,
  summarizeConditions,
  type CategoryReading,
  type Metar,
  type Taf,
} from '../reports';
import {
  describeBarred,
  describeHeights,
  describeProximity,
  describeTimes,
  describeValidity,
  tfrTitle,
} from '../tfrs';
import { formatAge, formatZulu, formatZuluAndLocal } from '../time';
import type { AirportBriefing, Borrowed } from './briefing';
import { DISCLAIMER, emptyText, NOT_CHECKED } from './disclaimer';
import { judge, situationOf } from './judge';
import { VERDICT_NAMES } from './levels';
import { outlookOf } from './outlook';
import { isStale, originOf } from './samples';
import type { BriefingSource } from './snapshot';
import type { JudgeOptions, Situation, Standing, Verdict } from './types';

export const STANDING_NAMES: Record<Standing, string> = {
  breach: 'Outside',
  near: 'Close',
  clear: 'Within',
  unknown: 'Unknown',
};

export const NOTAM_TYPE_NAMES: Record<NotamType, string> = {
  CLOSURE: 'Closures',
  RESTRICTION: 'Restrictions',
  RUNWAY: 'Runways',
  NAVAID: 'Navigation aids',
  AIRSPACE: 'Airspace',
  OBSTACLE: 'Obstacles',
  OTHER: 'Other',
};

/** "IFR", or "UNKNOWN, no better than MVFR". */
export const categoryText = ({ category, noBetterThan }: CategoryReading): string =>
  noBetterThan ? `${category}, no better than ${noBetterThan}` : category;

/** "NO-GO, and incomplete" when a breach is known while something else is not. */
export const verdictText = ({
  goNoGo,
  incomplete,
}: Pick<Verdict, 'goNoGo' | 'incomplete'>): string =>
  VERDICT_NAMES[goNoGo] + (goNoGo === 'NO_GO' && incomplete ? ', and incomplete' : '');

const indented = (lines: string[]) => lines.map((line) => `  ${line}`);

function metarLines(metar: Metar, { briefing, wording }: Situation, borrowed?: Borrowed<Metar>) {
  const { observedAt } = metar;
  const age = observedAt === undefined ? '' : `, ${formatAge(observedAt, wording.now)}`;
  const lines = describeMetar(metar, wording, borrowed ? undefined : briefing.airport.elevationFt);
  return [
    originOf({ report: metar, borrowed }, wording) +
      age +
      (isStale(metar, wording.now) ? ' (stale)' : ''),
    metar.raw,
    ...lines
      .filter(({ topic }) => topic !== 'report')
      .map(({ label, text }) => `${label}: ${text}`),
  ];
}

function tafLines(taf: Taf, { wording }: Situation, borrowed?: Borrowed<Taf>) {
  return [
    originOf({ report: taf, borrowed }, wording),
    taf.raw,
    ...taf.periods
      .filter((period) => period.to > wording.now)
      .map(
        (period) =>
          `${periodTitle(period, wording)}: ${summarizeConditions(period.stated, wording)}`
      ),
  ];
}

function tfrLines({ briefing, wording }: Situation): string[] {
  return briefing.tfrs.flatMap(({ tfr, areas }) => [
    `${tfrTitle(tfr)}. ${describeBarred(tfr)}.`,
    ...indented(
      areas.length === 0
        ? [`${describeValidity(tfr, wording)}.`]
        : areas.map(
            ({ area, proximity }) =>
              `${describeProximity(proximity)}. ${describeHeights(area, wording)}. ${describeTimes(area, wording)}.`
          )
    ),
  ]);
}

function notamLines({ briefing, wording }: Situation): string[] {
  const { notams, airport } = briefing;
  return groupByType(digest(notams, wording.now)).flatMap((group) => [
    `${NOTAM_TYPE_NAMES[group.type]} (${group.notams.length})`,
    ...indented(
      group.notams.map((notam) =>
        `${notam.id} ${plainText(notam)} [${statusText(notam, wording, airport)}]`.trim()
      )
    ),
  ]);
}

export interface TextOptions extends JudgeOptions {
  /** The pilot has not set minimums of their own. */
  defaults?: boolean;
}

/** A whole briefing as plain text, in the order of the Brief screen. */
export function briefingText(briefing: AirportBriefing, options: TextOptions): string {
  const situation = situationOf(briefing, options);
  const { wording, window } = situation;
  const { airport, metar, nearestMetar, taf, nearestTaf } = briefing;
  const verdict = judge(briefing, options);
  const outlook = verdict.goNoGo === 'GO' ? undefined : outlookOf(briefing, options);
  const section = (title: string, lines: string[]) => {
    const written = lines.filter(Boolean);
    return written.length > 0 ? [title, ...indented(written)] : [];
  };
  const orEmpty = (lines: string[], source: BriefingSource) =>
    lines.length > 0 ? lines : [emptyText(briefing, source)];

  return [
    [
      `${airport.id} ${airport.name}`,
      `${formatZuluAndLocal(window.from, wording.timeZone, 0)} to ${formatZulu(window.to, window.from)}`,
    ],
    verdict.warnings.map(({ title, detail }) => `! ${title}. ${detail}`),
    [`${verdictText(verdict)} · ${categoryText(verdict.category)}`, verdict.summary],
    section(
      'Reasons',
      verdict.reasons.map(
        ({ level, text, origin }) =>
          `${level === 'NOTE' ? 'Note' : VERDICT_NAMES[level]}: ${text}${origin ? ` [${origin}]` : ''}`
      )
    ),
    section(
      options.defaults ? 'Default minimums' : 'Your minimums',
      verdict.margins.map(
        ({ label, valueText, limitText, standing, note }) =>
          `${label}: ${valueText} (${limitText}). ${STANDING_NAMES[standing]}. ${note}.`
      )
    ),
    section('Conditions', [
      ...orEmpty(metar ? metarLines(metar, situation) : [], 'metar'),
      ...(nearestMetar ? metarLines(nearestMetar.report, situation, nearestMetar) : []),
    ]),
    section('Forecast', [
      ...orEmpty(taf ? tafLines(taf, situation) : [], 'taf'),
      ...(nearestTaf ? tafLines(nearestTaf.report, situation, nearestTaf) : []),
      outlook?.text ?? '',
    ]),
    section('TFRs', orEmpty(tfrLines(situation), 'tfr')),
    section('NOTAMs', orEmpty(notamLines(situation), 'notam')),
    [NOT_CHECKED, DISCLAIMER],
  ]
    .filter((block) => block.length > 0)
    .map((block) => block.join('\n'))
    .join('\n\n');
}
