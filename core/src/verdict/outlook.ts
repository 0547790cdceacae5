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
import { areaEncounter } from './advisories/areas';
import { airportWay } from './advisories/way';
import type { AirportBriefing } from './briefing';
import { judge, requestAt, situationOf } from './judge';
import { readingsOf } from './readings';
import { closureReasons } from './rules/closures';
import { hazardsOf } from './rules/hazards';
import { runwayLength } from './rules/runwayLength';
import { tfrReasons } from './rules/tfrs';
import { forecastSamples, hasContent, samplesOf, WINDOW_LENGTH } from './samples';
import type { AirportRequest, BriefingRequest, Situation } from './types';

/** A time this close needs no date, even across midnight. */
const UNDATED_WITHIN = 12 * HOUR;

/** What stands against flying. `minimums` is the forecast, and `observed` a METAR that still counts. */
export type Obstacle = 'minimums' | 'observed' | 'closure' | 'tfr' | 'advisory';
type Spell = TimeSpan & { obstacle: Obstacle };

const BARS: Partial<Record<Obstacle, string>> = {
  closure: 'closure or TFR',
  tfr: 'closure or TFR',
  advisory: 'advisory over the airport',
};

export interface OutlookHour extends HourlyCategory {
  /** Some of this hour would be NO_GO, or its forecast is not known. */
  outside: boolean;
  obstacle?: Obstacle;
  /** A whole window from this hour is forecast, and has no obstacle. */
  clear: boolean;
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

const hourFrom = (from: Instant): TimeSpan => ({ from, to: from + HOUR });
const isNoGo = ({ level }: { level?: string }) => level === 'NO_GO';

/** The METAR rules out a flight that starts at this time. */
function isObservedAgainst(request: AirportRequest, at: Instant): boolean {
  const then = requestAt(request.briefing, { ...request, at });
  return (
    samplesOf(then).some(({ report }) => report.kind === 'metar') &&
    judge(then.briefing, then).reasons.some((reason) => isNoGo(reason) && reason.source === 'metar')
  );
}

/** In a stretch of time in which nothing starts or ends. */
function obstacleIn(steady: Situation): Obstacle | undefined {
  const { samples, phases, minimums, night } = steady;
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
  if (isOutside) return 'minimums';
  return isObservedAgainst(steady, steady.window.from) ? 'observed' : undefined;
}

const advisorySpells = (request: AirportRequest): Spell[] =>
  request.briefing.advisories.areas.flatMap((area) => {
    const encounter = areaEncounter(area, airportWay({ ...request, window: area.valid }));
    return encounter && isNoGo(encounter) ? { ...area.valid, obstacle: 'advisory' } : [];
  });

function spellsOutside(taf: Taf, ahead: TimeSpan, request: AirportRequest): Spell[] {
  const whole = situationOf({ ...request, window: ahead });
  const samples = forecastSamples(taf, ahead);
  const tfrSpans = request.briefing.tfrs.flatMap(({ areas }) =>
    areas.flatMap(({ area, proximity }) => (proximity.inside ? activeSpans(area, ahead) : []))
  );
  const advised = advisorySpells(request).filter((spell) => spansOverlap(spell, ahead));
  // A METAR counts for a time that moves with the clock, so it is judged by whole hours.
  const observed = [0, 1, 2, 3].map((count) =>
    hourFrom((Math.floor(ahead.from / HOUR) + count) * HOUR)
  );
  const edges = [...samples, ...whole.phases, ...whole.night, ...tfrSpans, ...advised, ...observed]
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
  return [...advised, ...judged, ...unread].sort((a, b) => a.from - b.from);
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
  const bars = spells
    .filter((spell) => spansOverlap(spell, { ...ahead, to: next?.from ?? ahead.to }))
    .flatMap(({ obstacle }) => BARS[obstacle] ?? []);
  const clear = bars.length > 0 ? ` with no ${[...new Set(bars)].join(' and no ')}` : '';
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
 * The rest of the airport's TAF, or the nearest one, against all that would be NO_GO.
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
      const span = hourFrom(hour.from);
      const from = Math.max(hour.from, now);
      const flight = { from, to: from + WINDOW_LENGTH };
      const obstacle = spells.find((spell) => spansOverlap(spell, span))?.obstacle;
      return {
        ...hour,
        outside: obstacle !== undefined,
        obstacle,
        clear: flight.to <= validity.to && !spells.some((spell) => spansOverlap(spell, flight)),
        night: night.some((dark) => spansOverlap(dark, span)),
        sun: events.filter(({ at }) => spanContains(span, at)),
      };
    });
  const ahead = rest(window.from);
  // Where only the METAR is against the flight, the forecast is wrong, and names no better time.
  const unobserved = firstGap(
    spells.filter(({ obstacle }) => obstacle !== 'observed'),
    ahead
  );
  const nextWithin = unobserved?.from === ahead.from ? unobserved : firstGap(spells, ahead);
  return {
    hours,
    endsAt: validity.to,
    nextWithin,
    text: sentenceOf(spells, ahead, here, nextWithin),
  };
}
