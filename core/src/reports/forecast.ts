import { HOUR, spansOverlap, type Instant, type TimeSpan } from '../time';
import { worstCategory } from './category';
import { ALL_TIME } from './scan/unreadChanges';
import { isPrevailing, prevailingInOrder } from './scan/periods';
import type {
  CategoryReading,
  Conditions,
  ForecastPeriod,
  HourlyCategory,
  Metar,
  PossibleConditions,
  GroupKind,
  Forecast,
} from './types';

type StatedWeather = Pick<ForecastPeriod, 'stated' | 'unknown'>;

function inherit({ stated, unknown }: StatedWeather, before: Conditions): Conditions {
  const kept = (element: GroupKind) => (unknown?.includes(element) ? undefined : before);
  return {
    wind: stated.wind ?? kept('wind')?.wind,
    visibility: stated.visibility ?? kept('visibility')?.visibility,
    sky: stated.sky ?? kept('sky')?.sky,
    weather: stated.weather ?? before.weather,
    windShear: stated.windShear ?? before.windShear,
    temperatureC: before.temperatureC,
  };
}

/** Each prevailing period, and each temporary one over each prevailing state that it overlaps. */
function allStates(periods: ForecastPeriod[], observed?: Conditions): PossibleConditions[] {
  const states: PossibleConditions[] = [];
  let conditions = observed ?? {};
  for (const period of prevailingInOrder(periods)) {
    conditions = period.change === 'BECMG' ? inherit(period, conditions) : period.stated;
    states.push({ period, conditions, from: period.from, to: period.to });
  }

  const baseStates: (TimeSpan & { conditions: Conditions })[] = [...states];
  if (observed) {
    const to = states[0]?.period.settledAt ?? Infinity;
    baseStates.unshift({ conditions: observed, from: -Infinity, to });
  }
  for (const period of periods) {
    if (isPrevailing(period)) continue;
    const overlapped = baseStates.filter((baseState) => spansOverlap(baseState, period));
    if (overlapped.length === 0)
      overlapped.push({ conditions: {}, from: period.from, to: period.to });
    for (const baseState of overlapped) {
      states.push({
        period,
        conditions: inherit(period, baseState.conditions),
        from: Math.max(period.from, baseState.from),
        to: Math.min(period.to, baseState.to),
      });
    }
  }
  return states;
}

/** The state, plus a copy for each later wind in its period's notes. */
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
 * Every state of the weather that a forecast, or a METAR's trend, allows at a moment or during a span,
 * with what each period inherits filled in. Inside a BECMG window both the old and the new are
 * possible. Prevailing states come first, in time order.
 */
export function possibleConditions(
  report: Forecast | Metar,
  when: Instant | TimeSpan
): PossibleConditions[] {
  const span = typeof when === 'number' ? { from: when, to: when + 1 } : when;
  const states =
    report.kind !== 'metar'
      ? allStates(report.periods).flatMap(withLaterWinds)
      : allStates(report.trends, report.conditions);
  return states.filter((state) => state.from < state.to && spansOverlap(state, span));
}

/** The states that one period gives. One that was replaced at once has only what it states. */
export function periodConditions(report: Forecast | Metar, period: ForecastPeriod): Conditions[] {
  const own = possibleConditions(report, ALL_TIME).filter((state) => state.period === period);
  return own.length > 0 ? own.map(({ conditions }) => conditions) : [period.stated];
}

export const periodCategory = (report: Forecast | Metar, period: ForecastPeriod): CategoryReading =>
  worstCategory(periodConditions(report, period));

/** The category is UNKNOWN where an unread change group would make it worse. */
function categoryWithUnread(possible: Conditions[], unread: StatedWeather[]): CategoryReading {
  const reading = worstCategory(possible);
  const mayWorsen = unread.some((statement) => {
    const changed = possible.map((conditions) => inherit(statement, conditions));
    return worstCategory([...possible, ...changed]).category !== reading.category;
  });
  return mayWorsen ? worstCategory(possible, true) : reading;
}

/** The worst category in each hour of validity. */
export function hourlyCategories(taf: Forecast): HourlyCategory[] {
  const { validity } = taf;
  if (!validity || taf.periods.length === 0) return [];
  const states = possibleConditions(taf, validity);
  const hours: HourlyCategory[] = [];
  for (let from = Math.floor(validity.from / HOUR) * HOUR; from < validity.to; from += HOUR) {
    const hour = { from, to: from + HOUR };
    const possible = states.filter((state) => spansOverlap(state, hour));
    const unread = taf.unread.flatMap(({ forecast, during }) =>
      forecast && during && spansOverlap(during, hour) ? [forecast] : []
    );
    const conditions = possible.map((state) => state.conditions);
    hours.push({ from, ...categoryWithUnread(conditions, unread) });
  }
  return hours;
}
