import type { Authority } from '../authorities';
import { newestFirst, type CalendarDate, type Flight } from '../logbook';
import { CURRENCY_KINDS, RULEBOOKS, type CurrencyKind } from './rules';
import type { CurrencyResult } from './checks';

export interface CurrencyStatus extends CurrencyResult {
  kind: CurrencyKind;
  state: 'current' | 'notCurrent' | 'notTracked';
  /** The regulation, and what it asks. */
  rule?: string;
}

export interface Currency {
  statuses: CurrencyStatus[];
  assumptions: string;
  /** Flights dated after today, which count from their date. */
  notYetCounted: number;
}

export function currencyOf(
  log: readonly Flight[],
  authority: Authority,
  today: CalendarDate
): Currency {
  const { rules, assumptions } = RULEBOOKS[authority];
  const flown = log.filter(({ carriedForward }) => !carriedForward);
  const flights = newestFirst(flown.filter(({ date }) => date <= today));
  const statuses = CURRENCY_KINDS.map((kind): CurrencyStatus => {
    const rule = rules[kind];
    if (!rule) return { kind, state: 'notTracked' };
    const result = rule.check(flights, today);
    const state = result.through && result.through >= today ? 'current' : 'notCurrent';
    return { kind, state, rule: `${rule.citation}: ${rule.requirement}`, ...result };
  });
  return { statuses, assumptions, notYetCounted: flown.length - flights.length };
}
