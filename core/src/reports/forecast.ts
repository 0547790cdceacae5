import { HOUR, spansOverlap, type Instant, type TimeSpan } from '../time';
import { worstCategory } from './category';
import { inTimeOrder, isPrevailing } from './scan/periods';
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

function inherit(period: ForecastPeriod, before: Conditions): Conditions {
  const { stated, unknown, change } = period;
  if (change === 'BASE' || change === 'FM') return stated;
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
  for (const period of inTimeOrder(periods.filter(isPrevailing))) {
    conditions = inherit(period, conditions);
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

const ALL_TIME: TimeSpan = { from: -Infinity, to: Infinity };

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
      ? everyState(report.periods)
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

/** The worst category in each hour of validity. An unread change group leaves its hours in doubt. */
export function hourlyCategories(taf: Taf): HourlyCategory[] {
  const { validity } = taf;
  if (!validity || taf.periods.length === 0) return [];
  const states = possibleConditions(taf, validity);
  const lostChanges = taf.unread.filter(({ mayBe }) => mayBe === 'change');
  const hours: HourlyCategory[] = [];
  for (let from = validity.from; from < validity.to; from += HOUR) {
    const hour = { from, to: from + HOUR };
    const possible = states.filter((state) => spansOverlap(state, hour));
    const inDoubt = lostChanges.some(({ during }) => during && spansOverlap(during, hour));
    const conditions = possible.map((state) => state.conditions);
    hours.push({ from, ...worstCategory(conditions, inDoubt) });
  }
  return hours;
}
