import { activeSpans } from '../../notams';
import { isGpsInterference } from '../../tfrs';
import { formatZulu } from '../../time';
import type { Reason, Situation } from '../types';
import { noticeReason } from './noticeReason';

export function gpsInterference({ briefing, window, now }: Situation): Reason[] {
  const spansOf = (notam: (typeof briefing.notams)[number]) =>
    activeSpans(notam, window, briefing.airport);
  const notams = briefing.notams.filter((one) => isGpsInterference(one) && spansOf(one).length > 0);
  if (notams.length === 0) return [];
  const start = Math.min(...notams.flatMap(spansOf).map(({ from }) => from));
  const from = start > window.from ? start : undefined;
  const text = `GPS may be unreliable or unavailable here${from ? ` from ${formatZulu(from, now)}` : ''}.`;
  return [noticeReason({ level: 'NOTE', topic: 'notice', text }, notams, from)];
}
