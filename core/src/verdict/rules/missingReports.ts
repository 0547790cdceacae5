import { formatDuration, formatZulu } from '../../time';
import { formatDistance } from '../../units';
import { sourceIn, type Borrowed } from '../briefing';
import { citing, isStale, MAX_OBSERVATION_AGE, observationApplies } from '../samples';
import type { Level, Reason, Rule, Situation } from '../types';

const nearest = (borrowed?: Borrowed<unknown>) =>
  borrowed
    ? ` The nearest one is from ${borrowed.stationIcao}, ${formatDistance(borrowed.distanceNm)} away.`
    : '';

type Gap = Pick<Reason, 'text' | 'namesPlace'>;

function metarGap({ briefing, now }: Situation): Gap | undefined {
  const { airport, metar, nearestMetar } = briefing;
  const other = nearest(nearestMetar);
  if (!metar) {
    const text = `${airport.id} has no METAR.${other}`;
    return sourceIn(briefing, 'metar').status?.ok ? { text, namesPlace: true } : undefined;
  }
  if (metar.refusal) return { text: `The METAR could not be read.${other}` };
  if (metar.missing) return { text: `The station sent no observation (NIL).${other}` };
  if (metar.observedAt === undefined)
    return { text: 'The METAR has no readable time, so its age is unknown.' };
  if (!isStale(metar, now)) return undefined;
  return {
    text: `The METAR is stale: it is ${formatDuration(now - metar.observedAt)} old.${other}`,
  };
}

function tafGap(situation: Situation): Gap | undefined {
  const { briefing, window, now } = situation;
  const { airport, taf, issuesTaf } = briefing;
  const zulu = (at: number) => formatZulu(at, now);
  if (!issuesTaf) {
    const text = `${airport.id} issues no TAF, so its weather at ${zulu(window.from)} is unknown.`;
    return observationApplies(situation) ? undefined : { text, namesPlace: true };
  }
  if (!taf) {
    const text = `The TAF for ${airport.id} is missing.`;
    return sourceIn(briefing, 'taf').status?.ok ? { text, namesPlace: true } : undefined;
  }
  if (taf.missing) return { text: 'The station sent no forecast (NIL).' };
  if (taf.cancelled) return { text: 'The TAF has been cancelled.' };
  if (!taf.validity) return { text: 'The TAF could not be read.' };
  const { from, to } = taf.validity;
  if (to <= now) return { text: `The TAF expired at ${zulu(to)}.` };
  if (to < window.to)
    return { text: `The TAF ends at ${zulu(to)}, so it does not reach ${zulu(window.to)}.` };
  // A TAF comes out before it starts; the observation bridges that wait.
  const startsLate = from > Math.max(window.from, now + MAX_OBSERVATION_AGE);
  return startsLate ? { text: `The TAF does not start until ${zulu(from)}.` } : undefined;
}

function reasonOf(source: 'metar' | 'taf', level: Level, gap: Gap, situation: Situation): Reason {
  const report = situation.briefing[source];
  return {
    ...gap,
    key: `coverage:${source}`,
    level,
    topic: 'coverage',
    source,
    ...(report && citing({ report }, situation)),
  };
}

/** The airport's own METAR or TAF is missing, old or too short. */
export const missingReports: Rule = (situation) =>
  (['metar', 'taf'] as const).flatMap((source) => {
    const gap = (source === 'metar' ? metarGap : tafGap)(situation);
    return gap ? reasonOf(source, 'INCOMPLETE', gap, situation) : [];
  });

export const noTafIssued: Rule = (situation) => {
  const { airport, issuesTaf, nearestTaf } = situation.briefing;
  if (issuesTaf || !observationApplies(situation)) return [];
  const text = `${airport.id} issues no TAF.${nearest(nearestTaf)}`;
  return [reasonOf('taf', 'NOTE', { text, namesPlace: true }, situation)];
};
