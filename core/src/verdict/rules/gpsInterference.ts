import { activeSpans } from '../../notams';
import { isGpsInterference } from '../../tfrs';
import { timeText } from '../citing';
import type { Reason, Situation } from '../types';
import { noticeReason } from './noticeReason';

export function gpsInterference(situation: Situation): Reason[] {
  const { briefing, window } = situation;
  const spansOf = (notam: (typeof briefing.notams)[number]) =>
    activeSpans(notam, window, briefing.airport);
  const notams = briefing.notams.filter((one) => isGpsInterference(one) && spansOf(one).length > 0);
  if (notams.length === 0) return [];
  const start = Math.min(...notams.flatMap(spansOf).map(({ from }) => from));
  const from = start > window.from ? start : undefined;
  const text = `GPS may be unreliable or unavailable here${from ? ` from ${timeText(from, situation)}` : ''}.`;
  return [noticeReason({ level: 'NOTE', topic: 'notice', text }, notams, from)];
}
