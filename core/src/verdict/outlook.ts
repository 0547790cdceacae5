import { hourlyCategories, type HourlyCategory, type Taf } from '../reports';
import { formatZuluAndLocal, HOUR, spansOverlap, type Instant, type TimeSpan } from '../time';
import type { AirportBriefing } from './briefing';
import { hazardsOf } from './rules/hazards';
import { requestAt } from './judge';
import { readingsOf } from './readings';
import { phasesOver } from './runways';
import { forecastSamples, hasContent, WINDOW_LENGTH } from './samples';
import type { AirportRequest, BriefingRequest } from './types';

/** A time this close needs no date, even across midnight. */
const UNDATED_WITHIN = 12 * HOUR;

export interface OutlookHour extends HourlyCategory {
  /** Some of this hour breaches a minimum, is not known, or has a hazard that would be NO_GO. */
  outside: boolean;
}

interface Outlook {
  /** What is left of the forecast, from the hour judged on. */
  hours: OutlookHour[];
  /** The first spell that meets the minimums for a whole window, or up to the forecast's end. */
  nextWithin?: TimeSpan;
  text: string;
}

function spellsOutside(
  taf: Taf,
  ahead: TimeSpan,
  { briefing, minimums }: AirportRequest
): TimeSpan[] {
  const samples = forecastSamples(taf, ahead);
  const weather = phasesOver(briefing, ahead).flatMap((phase) =>
    samples
      .filter(
        (sample) =>
          spansOverlap(sample, phase) &&
          (hazardsOf(sample).some(({ severe }) => severe) ||
            readingsOf(sample, [phase], minimums).some(
              ({ standing }) => standing === 'breach' || standing === 'unknown'
            ))
      )
      .map(({ from, to }) => ({ from: Math.max(from, phase.from), to: Math.min(to, phase.to) }))
  );
  const unread = taf.unread
    .filter(({ mayBe, inRemarks }) => mayBe && !inRemarks)
    .map(({ during = ahead }) => during);
  return [...weather, ...unread].sort((a, b) => a.from - b.from);
}

function firstGap(spells: TimeSpan[], ahead: TimeSpan): TimeSpan | undefined {
  let from = ahead.from;
  for (const spell of spells) {
    if (spell.from - from >= WINDOW_LENGTH) return { from, to: spell.from };
    from = Math.max(from, spell.to);
  }
  return from < ahead.to ? { from, to: ahead.to } : undefined;
}

/** The rest of the airport's TAF, or the nearest one, against the minimums. Absent with no TAF in force. */
export function outlookOf(
  briefing: AirportBriefing,
  request: BriefingRequest
): Outlook | undefined {
  const here = requestAt(briefing, request);
  const { window, wording, now } = here;
  const taf = briefing.taf ?? briefing.nearestTaf?.report;
  if (!taf?.validity || !hasContent(taf) || taf.validity.to <= window.from) return undefined;

  const ahead = { from: Math.max(window.from, taf.validity.from), to: taf.validity.to };
  const outside = spellsOutside(taf, ahead, here);
  const nextWithin = firstGap(outside, ahead);
  const hours = hourlyCategories(taf)
    .filter(({ from }) => from + HOUR > window.from)
    .map((hour) => {
      const span = { from: hour.from, to: hour.from + HOUR };
      return { ...hour, outside: outside.some((spell) => spansOverlap(spell, span)) };
    });

  const time = (at: Instant) =>
    formatZuluAndLocal(at, wording.timeZone, at - now < UNDATED_WITHIN ? at : now);
  const subject = briefing.taf
    ? 'The forecast'
    : `The ${briefing.nearestTaf?.stationIcao} forecast`;
  let text = `${subject} never meets your minimums for 3 hours. It ends at ${time(ahead.to)}.`;
  if (nextWithin?.from === ahead.from) {
    text = `${subject} alone meets your minimums until ${time(nextWithin.to)}.`;
  } else if (nextWithin) {
    const end = nextWithin.to < ahead.to ? `, until ${time(nextWithin.to)}` : '';
    text = `${subject} next meets your minimums at ${time(nextWithin.from)}${end}.`;
  }
  return { hours, nextWithin, text };
}
