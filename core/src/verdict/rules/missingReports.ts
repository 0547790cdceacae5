import type { Taf } from '../../reports';
import { formatDuration } from '../../time';
import { formatDistance } from '../../units';
import { sourceIn } from '../briefing';
import { citing, timeText } from '../citing';
import type { Neighbour } from '../neighbours';
import { needsSubstituteTaf, observationApplies } from '../samples';
import { isStale, MAX_OBSERVATION_AGE } from '../timeline';
import type { Level, Reason, Rule, Situation } from '../types';

const nearest = ([neighbour]: Neighbour[]) =>
  neighbour
    ? ` The nearest one is from ${neighbour.stationIcao}, ${formatDistance(neighbour.distanceNm)} away.`
    : '';

type Gap = Pick<Reason, 'text' | 'namesPlace'>;

function metarGap({ briefing, substitutes, now }: Situation): Gap | undefined {
  const { airport, metar } = briefing;
  const other = nearest(substitutes.observers);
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

/** Why a TAF does not cover the window. `name` is how a sentence starts with it. */
function shortfall(taf: Taf, name: string, situation: Situation): Gap | undefined {
  const { window, now } = situation;
  const time = (at: number) => timeText(at, situation);
  if (taf.missing) return { text: 'The station sent no forecast (NIL).' };
  if (taf.cancelled) return { text: `${name} has been cancelled.` };
  if (!taf.validity) return { text: `${name} could not be read.` };
  const { from, to } = taf.validity;
  if (to <= now) return { text: `${name} expired at ${time(to)}.` };
  if (to < window.to)
    return { text: `${name} ends at ${time(to)}, so it does not reach ${time(window.to)}.` };
  // A TAF comes out before it starts; the observation bridges that wait.
  const startsLate = from > Math.max(window.from, now + MAX_OBSERVATION_AGE);
  return startsLate ? { text: `${name} does not start until ${time(from)}.` } : undefined;
}

function tafGap(situation: Situation): Gap | undefined {
  const { briefing, window } = situation;
  const { airport, taf, issuesTaf } = briefing;
  if (taf) return shortfall(taf, 'The TAF', situation);
  if (issuesTaf) {
    const text = `The TAF for ${airport.id} is missing.`;
    return sourceIn(briefing, 'taf').status?.ok ? { text, namesPlace: true } : undefined;
  }
  if (observationApplies(situation)) return undefined;
  const [other] = situation.substitutes.forecasters;
  if (other) return shortfall(other.forecasts[0]!, `The ${other.stationIcao} TAF`, situation);
  const text = `${airport.id} issues no TAF, so its weather at ${timeText(window.from, situation)} is unknown.`;
  return { text, namesPlace: true };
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
  const { airport, issuesTaf } = situation.briefing;
  const { forecasters } = situation.substitutes;
  const [neighbour] = forecasters;
  if (neighbour && needsSubstituteTaf(situation)) {
    const { stationIcao, distanceNm, forecasts } = neighbour;
    const text = `${airport.id} issues no TAF, so this time is judged by ${stationIcao}'s, ${formatDistance(distanceNm)} away.`;
    const reason = reasonOf('taf', 'CAUTION', { text, namesPlace: true }, situation);
    return [
      { ...reason, key: 'substitute', ...citing({ report: forecasts[0]!, neighbour }, situation) },
    ];
  }
  if (issuesTaf || !observationApplies(situation)) return [];
  const text = `${airport.id} issues no TAF.${nearest(forecasters)}`;
  return [reasonOf('taf', 'NOTE', { text, namesPlace: true }, situation)];
};
