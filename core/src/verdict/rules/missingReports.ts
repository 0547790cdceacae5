import type { Forecast } from '../../reports';
import { SPEAKERS } from '../../sources';
import { DAY, formatDuration, HOUR, type Instant } from '../../time';
import { formatDistance, formatHeight } from '../../units';
import { sourceIn } from '../briefing';
import { citing, reportName, timeText } from '../citing';
import { judgedBy } from '../judgedBy';
import { needsForecast } from '../samples';
import type { Substitute } from '../substitutes';
import { forecastsInForce, forecastsReach, isStale } from '../timeline';
import type { Reason, Rule, Situation } from '../types';

type Gap = Pick<Reason, 'text' | 'namesPlace'> & Partial<ReturnType<typeof citing>>;

/** A new one is out by each multiple of this, and reaches at least a day from then. */
const ISSUED_EVERY = { taf: 6 * HOUR, guidance: HOUR };

/** When a forecast of this kind will cover a flight that ends at a time. */
const forecastDue = (kind: Forecast['kind'], flightEnds: Instant): Instant =>
  Math.ceil((flightEnds - DAY) / ISSUED_EVERY[kind]) * ISSUED_EVERY[kind];

const nearest = ({ stations: [one] }: Substitute) =>
  one ? ` The nearest one is from ${one.stationIcao}, ${formatDistance(one.distanceNm)} away.` : '';

function metarGap(situation: Situation): Gap | undefined {
  const { briefing, substitutes, now, units } = situation;
  const { airport, metar, issuesMetar } = briefing;
  const { observers, forecasters } = substitutes;
  const other = nearest(observers);
  if (!metar) {
    const isSpokenFor = observers.speak || (forecasters.speak && needsForecast(situation));
    if ((isSpokenFor && !issuesMetar) || !sourceIn(briefing, 'metar').status?.ok) return undefined;
    const tooFew = `, and too few stations within ${formatDistance(SPEAKERS.withinNm)} and ${formatHeight(SPEAKERS.withinFt, units)} of its elevation to speak for it`;
    const text = `${airport.id} has no METAR${issuesMetar ? '' : tooFew}.${other}`;
    return { text, namesPlace: true };
  }
  const gap = (text: string) => ({ text, ...citing({ report: metar }, situation) });
  if (metar.refusal) return gap(`The METAR could not be read.${other}`);
  if (metar.missing) return gap(`The station sent no observation (NIL).${other}`);
  if (metar.observedAt === undefined)
    return gap('The METAR has no readable time, so its age is unknown.');
  if (!isStale(metar, now)) return undefined;
  return gap(`The METAR is stale: it is ${formatDuration(now - metar.observedAt)} old.${other}`);
}

/** Why a forecast does not cover the window. */
function shortfall(
  cited: Parameters<typeof citing>[0] & { report: Forecast },
  situation: Situation
): Gap {
  const { window, now } = situation;
  const { kind, missing, cancelled, validity } = cited.report;
  const time = (at: Instant) => timeText(at, situation);
  const gap = (text: string) => ({
    text: `The ${reportName(cited)} ${text}`,
    ...citing(cited, situation),
  });
  if (missing) return gap('was sent empty (NIL).');
  if (cancelled) return gap('has been canceled.');
  if (!validity) return gap('could not be read.');
  if (validity.to <= now) return gap(`expired at ${time(validity.to)}.`);
  if (validity.to >= window.to) return gap(`does not start until ${time(validity.from)}.`);
  const due = forecastDue(kind, window.to);
  const retry =
    due > now ? ` One that does is due by ${time(due)}, in ${formatDuration(due - now)}.` : '';
  return gap(`ends at ${time(validity.to)}, so it does not reach ${time(window.to)}.${retry}`);
}

function forecastGap(situation: Situation): Gap | undefined {
  const { briefing, substitutes, window, now } = situation;
  const { airport, issuesTaf, neighbours } = briefing;
  const { speak, stations } = substitutes.forecasters;
  // One forecast does not make up for another that was sent and may hide the worse weather.
  const unread = briefing.forecasts.find((one) => !one.validity && !one.missing && !one.cancelled);
  if (unread) return shortfall({ report: unread }, situation);
  if (speak || forecastsReach(briefing, window, now)) return undefined;
  const own = forecastsInForce(briefing, now).at(-1);
  if (own) return shortfall({ report: own }, situation);
  if (issuesTaf) {
    const text = `The TAF for ${airport.id} is missing.`;
    return sourceIn(briefing, 'taf').status?.ok ? { text, namesPlace: true } : undefined;
  }
  if (!needsForecast(situation) || stations.some((one) => forecastsReach(one, window, now)))
    return undefined;
  const neighbour = stations[0] ?? neighbours.find((one) => one.forecasts.length > 0);
  const report = neighbour && forecastsInForce(neighbour, now).at(-1);
  if (report && !forecastsReach(neighbour, window, now))
    return shortfall({ report, neighbour }, situation);
  const text = `No forecast covers ${airport.id}, so its weather at ${timeText(window.from, situation)} is unknown. It can be briefed up to 90 minutes ahead.`;
  const source = sourceIn(briefing, 'guidance').status?.ok === false ? 'guidance' : 'taf';
  return { text, namesPlace: true, source };
}

/** No METAR or no forecast speaks for the airport. */
export const missingReports: Rule = (situation) =>
  (['metar', 'taf'] as const).flatMap((source) => {
    const gap = (source === 'metar' ? metarGap : forecastGap)(situation);
    return gap
      ? { key: `coverage:${source}`, level: 'INCOMPLETE', topic: 'coverage', source, ...gap }
      : [];
  });

/** Says whose weather was judged, where the field lacks its own. */
export const substituteReports: Rule = (situation) => {
  const { briefing, substitutes, samples } = situation;
  const substitute = samples.find(
    ({ conclusive, neighbour, report }) => conclusive && (neighbour ?? report.kind === 'guidance')
  );
  if (!substitute && (briefing.issuesTaf || needsForecast(situation))) return [];
  const by = judgedBy(situation);
  const lacks =
    !briefing.issuesMetar && by
      ? 'has no weather station'
      : briefing.issuesTaf
        ? 'has no TAF for all of this time'
        : 'issues no TAF';
  const isAlone = substitute?.neighbour && !substitute.peers;
  const text = by
    ? `${briefing.airport.id} ${lacks}, so it is judged by ${by}${isAlone ? ' alone' : ''}.`
    : `${briefing.airport.id} ${lacks}.${nearest(substitutes.forecasters)}`;
  const about = { key: 'substitute', topic: 'coverage', source: 'taf', namesPlace: true } as const;
  const cited = substitute && citing({ ...substitute, period: undefined }, situation);
  return [{ ...about, ...cited, level: isAlone ? 'CAUTION' : 'NOTE', text }];
};

/** Some stations' guidance has no row for lightning. That is not a forecast of none. */
export const chancesUnknown: Rule = (situation) => {
  const sample = situation.samples.find((one) => one.conclusive && one.period?.lacks?.chances[0]);
  if (!sample) return [];
  const text = `The ${reportName(sample)} does not say whether there may be ${sample.period!.lacks!.chances.join(' or ')}.`;
  const cited = citing(sample, situation);
  return [{ key: 'chancesUnknown', level: 'NOTE', topic: 'coverage', text, ...cited }];
};
