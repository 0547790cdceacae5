import { hourlyCategories, type HourlyCategory, type Taf } from '../reports';
import { nightSpans, sunEvents, type SunEvent } from '../sun';
import { activeSpans } from '../tfrs';
import {
  formatZuluAndLocal,
  HOUR,
  spanContains,
  spansOverlap,
  type Instant,
  type TimeSpan,
} from '../time';
import type { AirportBriefing } from './briefing';
import { requestAt, situationOf } from './judge';
import { readingsOf } from './readings';
import { closureReasons } from './rules/closures';
import { hazardsOf } from './rules/hazards';
import { runwayLength } from './rules/runwayLength';
import { tfrReasons } from './rules/tfrs';
import { forecastSamples, hasContent, WINDOW_LENGTH } from './samples';
import type { AirportRequest, BriefingRequest, Situation } from './types';

/** A time this close needs no date, even across midnight. */
const UNDATED_WITHIN = 12 * HOUR;

/** What stands against flying: the weather and the limits, a closure, or a TFR. */
export type Obstacle = 'minimums' | 'closure' | 'tfr';
type Spell = TimeSpan & { obstacle: Obstacle };

export interface OutlookHour extends HourlyCategory {
  /** Some of this hour would be NO_GO, or its forecast is not known. */
  outside: boolean;
  obstacle?: Obstacle;
  /** Some of this hour is night. */
  night: boolean;
  sun: SunEvent[];
}

export interface Outlook {
  /** What is left of the forecast, from now on. */
  hours: OutlookHour[];
  endsAt: Instant;
  /** From the time judged on: the first spell that is clear for a whole window, or up to the end. */
  nextWithin?: TimeSpan;
  text: string;
}

/** In a stretch of time in which nothing starts or ends. */
function obstacleIn(steady: Situation): Obstacle | undefined {
  const { samples, phases, minimums, night } = steady;
  const isNoGo = ({ level }: { level: string }) => level === 'NO_GO';
  if (tfrReasons(steady).some(isNoGo)) return 'tfr';
  if (closureReasons(steady).some(isNoGo)) return 'closure';
  const isOutside =
    runwayLength(steady).some(isNoGo) ||
    samples.some(
      (sample) =>
        hazardsOf(sample).some(({ severe }) => severe) ||
        readingsOf(sample, phases, minimums, night).some(
          ({ standing }) => standing === 'breach' || standing === 'unknown'
        )
    );
  return isOutside ? 'minimums' : undefined;
}

function spellsOutside(taf: Taf, ahead: TimeSpan, request: AirportRequest): Spell[] {
  const whole = situationOf({ ...request, window: ahead });
  const samples = forecastSamples(taf, ahead);
  const tfrSpans = request.briefing.tfrs.flatMap(({ areas }) =>
    areas.flatMap(({ area, proximity }) => (proximity.inside ? activeSpans(area, ahead) : []))
  );
  const edges = [...samples, ...whole.phases, ...whole.night, ...tfrSpans]
    .flatMap(({ from, to }) => [from, to])
    .filter((at) => spanContains(ahead, at));
  const cuts = [...new Set([...edges, ahead.to])].sort((a, b) => a - b);

  const judged = cuts.slice(1).flatMap((to, index) => {
    const window = { from: cuts[index]!, to };
    const within = <Span extends TimeSpan>(spans: Span[]) =>
      spans.filter((span) => spansOverlap(span, window)).map((span) => ({ ...span, ...window }));
    const obstacle = obstacleIn({
      ...whole,
      window,
      samples: within(samples),
      phases: within(whole.phases),
      night: within(whole.night),
    });
    return obstacle ? { ...window, obstacle } : [];
  });
  const unread = taf.unread
    .filter(({ mayBe, inRemarks }) => mayBe && !inRemarks)
    .map(({ during = ahead }): Spell => ({ ...during, obstacle: 'minimums' }));
  return [...judged, ...unread].sort((a, b) => a.from - b.from);
}

function firstGap(spells: TimeSpan[], ahead: TimeSpan): TimeSpan | undefined {
  let from = ahead.from;
  for (const spell of spells) {
    if (spell.from - from >= WINDOW_LENGTH) return { from, to: spell.from };
    from = Math.max(from, spell.to);
  }
  return from < ahead.to ? { from, to: ahead.to } : undefined;
}

function sentenceOf(spells: Spell[], ahead: TimeSpan, here: AirportRequest, next?: TimeSpan) {
  const { briefing, wording, now } = here;
  const time = (at: Instant) =>
    formatZuluAndLocal(at, wording.timeZone, at - now < UNDATED_WITHIN ? at : now);
  const forecast = briefing.taf ? 'forecast' : `${briefing.nearestTaf?.stationIcao} forecast`;
  const isBarred = spells.some(
    (spell) =>
      spell.obstacle !== 'minimums' && spansOverlap(spell, { ...ahead, to: next?.from ?? ahead.to })
  );
  const clear = isBarred ? ' with no closure or TFR' : '';
  if (!next)
    return `The ${forecast} has no 3-hour stretch within your minimums${clear} before it ends at ${time(ahead.to)}.`;
  if (next.from === ahead.from)
    return `The ${forecast} alone meets your minimums until ${time(next.to)}.`;
  const isCutShort = next.to - next.from < WINDOW_LENGTH;
  const end =
    isCutShort || next.to < ahead.to
      ? `, until ${isCutShort ? 'it ends at ' : ''}${time(next.to)}`
      : '';
  return `The ${forecast} next meets your minimums${clear} at ${time(next.from)}${end}.`;
}

/**
 * The rest of the airport's TAF, or the nearest one, against the minimums, closures and TFRs.
 * Absent with no TAF in force.
 */
export function outlookOf(
  briefing: AirportBriefing,
  request: BriefingRequest
): Outlook | undefined {
  const here = requestAt(briefing, request);
  const { window, now } = here;
  const taf = briefing.taf ?? briefing.nearestTaf?.report;
  if (!taf?.validity || !hasContent(taf) || taf.validity.to <= window.from) return undefined;

  const { validity } = taf;
  const rest = (from: Instant) => ({ from: Math.max(from, validity.from), to: validity.to });
  const spells = spellsOutside(taf, rest(now), here);
  const night = nightSpans(briefing.airport, rest(now));
  const events = sunEvents(briefing.airport, rest(now - HOUR));
  const hours = hourlyCategories(taf)
    .filter(({ from }) => from + HOUR > now)
    .map((hour): OutlookHour => {
      const span = { from: hour.from, to: hour.from + HOUR };
      const obstacle = spells.find((spell) => spansOverlap(spell, span))?.obstacle;
      return {
        ...hour,
        outside: obstacle !== undefined,
        obstacle,
        night: night.some((dark) => spansOverlap(dark, span)),
        sun: events.filter(({ at }) => spanContains(span, at)),
      };
    });
  const ahead = rest(window.from);
  const nextWithin = firstGap(spells, ahead);
  return {
    hours,
    endsAt: validity.to,
    nextWithin,
    text: sentenceOf(spells, ahead, here, nextWithin),
  };
}
