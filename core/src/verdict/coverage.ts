import { RESEMBLANCE_WORDS, type Metar, type Taf, type UnreadGroup } from '../reports';
import { formatDuration, formatZulu, spansOverlap } from '../time';
import { formatDistance } from '../units';
import type { Borrowed } from './briefing';
import { LIMITS, standingOf, type Amount } from './limits';
import { hasContent, isStale, MAX_OBSERVATION_AGE, observationApplies, originOf } from './samples';
import type { Level, Reason, Situation } from './types';

const nearest = (kind: string, borrowed?: Borrowed<unknown>) =>
  borrowed
    ? ` The nearest ${kind} is from ${borrowed.stationIcao}, ${formatDistance(borrowed.distanceNm)} away.`
    : '';

function metarGap({ briefing, wording }: Situation): string | undefined {
  const { airport, metar, nearestMetar, sources } = briefing;
  const other = nearest('one', nearestMetar);
  if (!metar) return sources.metar?.ok ? `${airport.id} has no METAR.${other}` : undefined;
  if (metar.refusal) return `The METAR could not be read.${other}`;
  if (metar.missing) return `The station sent no observation (NIL).${other}`;
  if (metar.observedAt === undefined)
    return 'The METAR has no readable time, so its age is unknown.';
  if (!isStale(metar, wording.now)) return undefined;
  return `The METAR is stale: it is ${formatDuration(wording.now - metar.observedAt)} old.${other}`;
}

function tafGap(situation: Situation): string | undefined {
  const { briefing, window, wording } = situation;
  const { airport, taf, issuesTaf, sources } = briefing;
  const zulu = (at: number) => formatZulu(at, wording.now);
  if (!issuesTaf) {
    if (observationApplies(situation)) return undefined;
    return `${airport.id} issues no TAF, so its weather at ${zulu(window.from)} is unknown.`;
  }
  if (!taf) return sources.taf?.ok ? `The TAF for ${airport.id} is missing.` : undefined;
  if (taf.missing) return 'The station sent no forecast (NIL).';
  if (taf.cancelled) return 'The TAF has been cancelled.';
  if (!taf.validity) return 'The TAF could not be read.';
  const { from, to } = taf.validity;
  if (to <= wording.now) return `The TAF expired at ${zulu(to)}.`;
  if (to < window.to)
    return `The TAF ends at ${zulu(to)}, so it does not reach ${zulu(window.to)}.`;
  // A TAF comes out before it starts; the observation bridges that wait.
  if (from > Math.max(window.from, wording.now + MAX_OBSERVATION_AGE)) {
    return `The TAF does not start until ${zulu(from)}.`;
  }
  return undefined;
}

function unreadReasons(report: Metar | Taf, situation: Situation): Reason[] {
  const name = report.kind.toUpperCase();
  const outsideRemarks = report.unread.filter((group) => !group.inRemarks);
  const matters = ({ mayBe, during }: UnreadGroup) =>
    mayBe !== undefined &&
    (during
      ? spansOverlap(during, situation.window)
      : report.kind === 'taf' || observationApplies(situation));

  const reasonFor = (level: Level, [group, ...more]: UnreadGroup[]): Reason[] => {
    if (!group) return [];
    const subject = `"${group.text}"${more.length > 0 ? ` and ${more.length} more` : ''}`;
    const doubt =
      level === 'INCOMPLETE' && group.mayBe ? `, and may be ${RESEMBLANCE_WORDS[group.mayBe]}` : '';
    return [
      {
        key: `unread:${report.kind}`,
        level,
        topic: 'unread',
        source: report.kind,
        text: `${subject} in the ${name} could not be read${doubt}.`,
        origin: originOf({ report }, situation.wording),
        evidence: { kind: 'report', report, span: group.span },
      },
    ];
  };
  return [
    ...reasonFor('INCOMPLETE', outsideRemarks.filter(matters)),
    ...reasonFor(
      'CAUTION',
      outsideRemarks.filter((group) => !matters(group))
    ),
  ];
}

/** A lower figure that the METAR gives beside its main one, where only that one is a breach. */
function sideNotes(metar: Metar, situation: Situation): Reason[] {
  const { minimums, wording } = situation;
  const { conditions, minimumVisibility, remarkVisibility, remarkCeilingFt } = metar;
  const visibility = minimumVisibility ?? remarkVisibility;
  const pairs = [
    { name: 'ceiling', low: remarkCeilingFt, main: conditions.sky?.ceilingFt },
    {
      name: 'visibility',
      low: visibility && { value: visibility.sm, span: visibility.span },
      main: conditions.visibility?.bound === 'more' ? undefined : conditions.visibility?.sm,
    },
  ] as const;
  const breaches = (amount: Amount) => standingOf(amount, minimums) === 'breach';

  return pairs.flatMap(({ name, low, main = Infinity }): Reason[] => {
    if (!low || !breaches({ name, value: low.value }) || breaches({ name, value: main })) return [];
    const { label, format } = LIMITS[name];
    return [
      {
        key: `lowest:${name}`,
        level: 'NOTE',
        topic: name,
        source: 'metar',
        text: `${label} is as low as ${format(low.value, wording.units)} in places or at times.`,
        origin: originOf({ report: metar }, wording),
        evidence: { kind: 'report', report: metar, span: low.span },
      },
    ];
  });
}

/** What the airport's own reports leave unsaid: missing, old, too short, or not readable. */
export function coverageReasons(situation: Situation): Reason[] {
  const { airport, metar, taf, issuesTaf, nearestTaf } = situation.briefing;
  const reason = (source: 'metar' | 'taf', level: Level, text: string): Reason => {
    const report = source === 'metar' ? metar : taf;
    return {
      key: `coverage:${source}`,
      level,
      topic: 'coverage',
      source,
      text,
      origin: report && originOf({ report }, situation.wording),
      evidence: report && { kind: 'report', report },
    };
  };
  const [noMetar, noTaf] = [metarGap(situation), tafGap(situation)];
  const notIssued = `${airport.id} issues no TAF.${nearest('one', nearestTaf)}`;
  return [
    ...(noMetar ? [reason('metar', 'INCOMPLETE', noMetar)] : []),
    ...(noTaf ? [reason('taf', 'INCOMPLETE', noTaf)] : []),
    ...(!issuesTaf && !noTaf ? [reason('taf', 'NOTE', notIssued)] : []),
    ...[metar, taf].flatMap((report) =>
      report && hasContent(report) ? unreadReasons(report, situation) : []
    ),
    ...(metar && !noMetar && observationApplies(situation) ? sideNotes(metar, situation) : []),
  ];
}
