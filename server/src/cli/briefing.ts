import type { Airport } from '@preflight/core/airports';
import type { AirportResult, BriefingResult } from '@preflight/core/briefing';
import { toIso, type Instant } from '@preflight/core/time';
import { DISCLAIMER, notCheckedText, type Evidence, type Reason } from '@preflight/core/verdict';
import { directory } from '../directory';

export function findAirport(code: string): Airport {
  const airport = directory.find(code.trim());
  if (airport) return airport;
  const close = directory.search(code, 3).map(({ id, name }) => `${id} (${name})`);
  const hint = close.length > 0 ? ` Did you mean ${close.join(', ')}?` : '';
  throw new Error(`No airport has the code "${code.slice(0, 40)}".${hint}`);
}

const BANDED: Reason['topic'][] = ['ceiling', 'visibility'];

const groupOf = (evidence?: Evidence) =>
  evidence?.kind === 'report' && evidence.span
    ? evidence.report.raw.slice(evidence.span.start, evidence.span.end)
    : undefined;

/**
 * `group` is the raw text that it rests on. A reason that was read from no report is filed with the
 * timing, under the winds, or else with the current weather.
 */
const reasonJson = ({ evidence, namesPlace, also, from, ...reason }: Reason, start: Instant) => ({
  ...reason,
  source: reason.source ?? (reason.topic === 'night' ? 'winds' : 'metar'),
  // Guidance gives these as bands, which the text states.
  ...(reason.source === 'guidance' && BANDED.includes(reason.topic) && { value: undefined }),
  from: toIso(from ?? start),
  group: groupOf(evidence),
});

const airportJson = ({ briefing, verdict }: AirportResult) => ({
  airport: briefing.airport.id,
  ...verdict.category,
  window: { from: toIso(verdict.window.from), to: toIso(verdict.window.to) },
  margins: verdict.margins.map(({ evidence, ratio, ...margin }) => margin),
});

/** The verdict as `brief` and `judge` print it. */
export function verdictJson(result: BriefingResult) {
  const { goNoGo, incomplete, summary, reasons, warnings, coverage } = result.verdict;
  const start = result.kind === 'ROUTE' ? result.briefing.departure.at : result.verdict.window.from;
  return {
    ...(result.kind === 'ROUTE' ? { route: result.snapshot.route.points } : airportJson(result)),
    goNoGo,
    incomplete,
    summary,
    // A sign that was merged into another source's reason is listed too, for a program to find.
    reasons: reasons
      .flatMap((one) => [
        one,
        ...(one.also ?? []).map((sign) => ({ ...sign, key: one.key, place: one.place })),
      ])
      .map((reason) => reasonJson(reason, start)),
    nowOnly: coverage.nowOnly,
    warnings,
    checked: coverage.checked,
    notChecked: notCheckedText(coverage),
    disclaimer: DISCLAIMER,
  };
}

/** With when the forecast next meets the minimums, which takes a verdict for each hour until then. */
export const verdictAndOutlookJson = (result: BriefingResult) => ({
  ...verdictJson(result),
  ...(result.kind === 'AIRPORT' &&
    result.verdict.goNoGo !== 'GO' && {
      outlook: result.verdict.outlook?.nextWithin().text,
    }),
});
