import { hourlyCategories, type HourlyCategory } from '../reports';
import { nightSpans, sunEvents, type SunEvent } from '../sun';
import { HOUR, spanContains, spansOverlap, type Instant } from '../time';
import { nextWithin, type NextWithin } from './nextWithin';
import type { ShownForecast } from './shownReports';
import { reasonsIn, situationOf } from './situation';
import { hasContent } from './timeline';
import type { GoNoGo, Reason, Situation } from './types';

/** The verdict for a flight from that hour. `soon` is a NO_GO whose cause starts in a later hour. */
type HourMark = GoNoGo | 'soon';

export interface OutlookHour extends HourlyCategory {
  /** The forecast that the category is from. */
  by: ShownForecast;
  /** It is judged when first asked for. */
  judged(): { mark: HourMark; reason?: Reason };
  /** Some of this hour is night. */
  night: boolean;
  sun: SunEvent[];
}

/** The rest of the forecast. Each part is costly, and is worked out when first asked for. */
export interface Outlook {
  endsAt: Instant;
  hours(): OutlookHour[];
  nextWithin(): NextWithin;
}

function remembered<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => known.get(key) ?? known.set(key, work(key)).get(key)!;
}

function markOf(reasons: Reason[], hourEnd: Instant): ReturnType<OutlookHour['judged']> {
  const [reason] = reasons;
  if (!reason || reason.level === 'NOTE') return { mark: 'GO' };
  const inHour = reasons.find(({ level, from = 0 }) => level === 'NO_GO' && from < hourEnd);
  if (inHour) return { mark: 'NO_GO', reason: inHour };
  return { mark: reason.level === 'NO_GO' ? 'soon' : reason.level, reason };
}

/** Absent with no forecast in force. */
export function outlookOf(situation: Situation, shown: ShownForecast[]): Outlook | undefined {
  const { briefing, now } = situation;
  const forecasts = shown.filter(({ report }) => hasContent(report) && report.validity);
  const endsAt = Math.max(...forecasts.map(({ report }) => report.validity!.to));
  if (endsAt <= now) return undefined;
  const situationAt = remembered((at: Instant) => situationOf(briefing, { ...situation, at }));
  const reasonsAt = remembered((at: Instant) => reasonsIn(situationAt(at)));

  function hours(): OutlookHour[] {
    const byHour = new Map<Instant, OutlookHour>();
    const rest = { from: now - HOUR, to: endsAt };
    const [night, sun] = [nightSpans(briefing.airport, rest), sunEvents(briefing.airport, rest)];
    for (const by of forecasts) {
      for (const hour of hourlyCategories(by.report)) {
        const span = { from: hour.from, to: hour.from + HOUR };
        if (span.to <= now || byHour.has(span.from)) continue;
        byHour.set(span.from, {
          ...hour,
          by,
          judged: () => markOf(reasonsAt(Math.max(span.from, now)), span.to),
          night: night.some((dark) => spansOverlap(dark, span)),
          sun: sun.filter(({ at }) => spanContains(span, at)),
        });
      }
    }
    return [...byHour.values()].sort((a, b) => a.from - b.from);
  }
  return {
    endsAt,
    hours: remembered<void, OutlookHour[]>(hours),
    nextWithin: remembered<void, NextWithin>(() =>
      nextWithin(situation, forecasts, { endsAt, situationAt, reasonsAt })
    ),
  };
}
