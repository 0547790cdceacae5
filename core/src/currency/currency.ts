import type { Authority } from '../authorities';
import { newestFirst, type CalendarDate, type Flight } from '../logbook';
import { CURRENCY_KINDS, RULEBOOKS, type CurrencyKind } from './rules';
import type { Standing } from './standing';

export interface CurrencyStatus extends Standing {
  kind: CurrencyKind;
  state: 'current' | 'notCurrent' | 'notTracked';
  /** The regulation, and what it asks. */
  rule?: string;
}

export interface Currency {
  statuses: CurrencyStatus[];
  assumptions: string;
}

export function currencyOf(
  log: readonly Flight[],
  authority: Authority,
  today: CalendarDate
): Currency {
  const { rules, assumptions } = RULEBOOKS[authority];
  const flights = newestFirst(log.filter(({ date }) => date <= today));
  const statuses = CURRENCY_KINDS.map((kind): CurrencyStatus => {
    const rule = rules[kind];
    if (!rule) return { kind, state: 'notTracked' };
    const standing = rule.judge(flights, today);
    const state = standing.through && standing.through >= today ? 'current' : 'notCurrent';
    return { kind, state, rule: `${rule.citation}: ${rule.requirement}`, ...standing };
  });
  return { statuses, assumptions };
}
