import { HOUR, spansOverlap, type Instant, type TimeSpan } from '../time';
import { worstCategory } from './category';
import { ALL_TIME } from './scan/lostChanges';
import { isPrevailing, prevailingInOrder } from './scan/periods';
import type {
  CategoryReading,
  Conditions,
  ForecastPeriod,
  HourlyCategory,
  Metar,
  PossibleConditions,
  Resemblance,
  Taf,
} from './types';

type Statement = Pick<ForecastPeriod, 'stated' | 'unknown'>;

function inherit({ stated, unknown }: Statement, before: Conditions): Conditions {
  const kept = (element: Resemblance) => (unknown?.includes(element) ? undefined : before);
  return {
    wind: stated.wind ?? kept('wind')?.wind,
    visibility: stated.visibility ?? kept('visibility')?.visibility,
    sky: stated.sky ?? kept('sky')?.sky,
    weather: stated.weather ?? before.weather,
    windShear: stated.windShear ?? before.windShear,
  };
}

/** Each prevailing period, and each temporary one over each prevailing state that it overlaps. */
function everyState(periods: ForecastPeriod[], observed?: Conditions): PossibleConditions[] {
  const states: PossibleConditions[] = [];
  let conditions = observed ?? {};
  for (const period of prevailingInOrder(periods)) {
    conditions = period.change === 'BECMG' ? inherit(period, conditions) : period.stated;
    states.push({ period, conditions, from: period.from, to: period.to });
  }

  const backgrounds: (TimeSpan & { conditions: Conditions })[] = [...states];
  if (observed) {
    const to = states[0]?.period.settledAt ?? Infinity;
    backgrounds.unshift({ conditions: observed, from: -Infinity, to });
  }
  for (const period of periods) {
    if (isPrevailing(period)) continue;
    const beneath = backgrounds.filter((background) => spansOverlap(background, period));
    if (beneath.length === 0) beneath.push({ conditions: {}, from: period.from, to: period.to });
    for (const background of beneath) {
      states.push({
        period,
        conditions: inherit(period, background.conditions),
        from: Math.max(period.from, background.from),
        to: Math.min(period.to, background.to),
      });
    }
  }
  return states;
}

/** A state, and beside it the same again with each wind that its period's notes give. */
function withLaterWinds(state: PossibleConditions): PossibleConditions[] {
  const { period, conditions } = state;
  const later = (period.laterWinds ?? []).map(({ wind, from, to }) => ({
    period,
    conditions: { ...conditions, wind },
    from: Math.max(from, state.from),
    to: Math.min(to, state.to),
  }));
  return [state, ...later];
}

/**
 * Every state of the weather that a TAF, or a METAR's trend, allows at a moment or during a span,
 * with what each period inherits filled in. Inside a BECMG window both the old and the new are
 * possible. Prevailing states come first, in time order.
 */
export function possibleConditions(
  report: Taf | Metar,
  when: Instant | TimeSpan
): PossibleConditions[] {
  const span = typeof when === 'number' ? { from: when, to: when + 1 } : when;
  const states =
    report.kind === 'taf'
      ? everyState(report.periods).flatMap(withLaterWinds)
      : everyState(report.trends, report.conditions);
  return states.filter((state) => state.from < state.to && spansOverlap(state, span));
}

/** The states that one period gives. One that was replaced at once has only what it states. */
export function periodConditions(report: Taf | Metar, period: ForecastPeriod): Conditions[] {
  const own = possibleConditions(report, ALL_TIME).filter((state) => state.period === period);
  return own.length > 0 ? own.map(({ conditions }) => conditions) : [period.stated];
}

export const periodCategory = (report: Taf | Metar, period: ForecastPeriod): CategoryReading =>
  worstCategory(periodConditions(report, period));

/** An unread change may apply at any time, so it leaves in doubt an hour that it would worsen. */
function categoryDespite(possible: Conditions[], unread: Statement[]): CategoryReading {
  const reading = worstCategory(possible);
  const inDoubt = unread.some((statement) => {
    const changed = possible.map((conditions) => inherit(statement, conditions));
    return worstCategory([...possible, ...changed]).category !== reading.category;
  });
  return inDoubt ? worstCategory(possible, true) : reading;
}

/** The worst category in each hour of validity. */
export function hourlyCategories(taf: Taf): HourlyCategory[] {
  const { validity } = taf;
  if (!validity || taf.periods.length === 0) return [];
  const states = possibleConditions(taf, validity);
  const hours: HourlyCategory[] = [];
  for (let from = validity.from; from < validity.to; from += HOUR) {
    const hour = { from, to: from + HOUR };
    const possible = states.filter((state) => spansOverlap(state, hour));
    const unread = taf.unread.flatMap(({ says, during }) =>
      says && during && spansOverlap(during, hour) ? [says] : []
    );
    const conditions = possible.map((state) => state.conditions);
    hours.push({ from, ...categoryDespite(conditions, unread) });
  }
  return hours;
}
