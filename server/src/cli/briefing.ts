import type { Airport } from '@preflight/core/airports';
import type { AirportResult } from '@preflight/core/briefing';
import { toIso } from '@preflight/core/time';
import { DISCLAIMER, notCheckedText, outlookOf, type Evidence } from '@preflight/core/verdict';
import { directory } from '../directory';

export function findAirport(code: string): Airport {
  const airport = directory.find(code.trim());
  if (airport) return airport;
  const close = directory.search(code, 3).map(({ id, name }) => `${id} (${name})`);
  const hint = close.length > 0 ? ` Did you mean ${close.join(', ')}?` : '';
  throw new Error(`No airport has the code "${code.slice(0, 40)}".${hint}`);
}

const groupOf = (evidence?: Evidence) =>
  evidence?.kind === 'report' && evidence.span
    ? evidence.report.raw.slice(evidence.span.start, evidence.span.end)
    : undefined;

/** The verdict as `brief` and `judge` print it. `group` is the raw text that a reason rests on. */
export function verdictJson({ briefing, request, verdict: whole }: AirportResult) {
  const { category, window, reasons, margins, deciding, otherReasons, coverage, ...verdict } =
    whole;
  return {
    airport: briefing.airport.id,
    ...category,
    ...verdict,
    window: { from: toIso(window.from), to: toIso(window.to) },
    reasons: reasons.map(({ evidence, namesPlace, from = window.from, ...reason }) => ({
      ...reason,
      from: toIso(from),
      group: groupOf(evidence),
    })),
    margins: margins.map(({ evidence, ratio, ...margin }) => margin),
    outlook: verdict.goNoGo === 'GO' ? undefined : outlookOf(briefing, request)?.text,
    checked: coverage.checked,
    notChecked: notCheckedText(coverage),
    disclaimer: DISCLAIMER,
  };
}
