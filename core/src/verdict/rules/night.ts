import type { Instant } from '../../time';
import { timeText } from '../citing';
import type { Rule } from '../types';

/** Darkness in the window, and whether the logbook allows passengers in it. */
export const nightNotes: Rule = (situation) => {
  const { night, window, nightCurrencyEnds = Infinity } = situation;
  const [dark] = night;
  if (!dark) return [];
  const time = (at: Instant) => timeText(at, situation);
  const from = dark.from > window.from ? dark.from : undefined;
  const edges = [from && `from ${time(from)}`, dark.to < window.to && `until ${time(dark.to)}`];
  const about = { level: 'NOTE', topic: 'night', from } as const;
  const text = `Night ${edges.filter(Boolean).join(' ') || 'for all 3 hours'}.`;
  const notes = [{ ...about, key: 'night', text }];
  const lapsed = 'By your logbook, you are not current to carry passengers at night.';
  if (nightCurrencyEnds < dark.to) notes.push({ ...about, key: 'nightCurrency', text: lapsed });
  return notes;
};
