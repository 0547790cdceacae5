import type { Instant } from '../../time';
import { timeText } from '../citing';
import type { Reason, Rule } from '../types';

/** Darkness in the window, and whether the logbook allows passengers in it. */
export const nightNotes: Rule = (situation) => {
  const { night, window, nightCurrencyEnds = Infinity } = situation;
  const [dark] = night;
  if (!dark) return [];
  const time = (at: Instant) => timeText(at, situation);
  const from = dark.from > window.from ? dark.from : undefined;
  const edges = [from && `from ${time(from)}`, dark.to < window.to && `until ${time(dark.to)}`];
  const note = (key: string, text: string): Reason => ({
    key,
    level: 'NOTE',
    topic: 'night',
    text,
    from,
  });
  const notes = [note('night', `Night ${edges.filter(Boolean).join(' ') || 'for all 3 hours'}.`)];
  if (nightCurrencyEnds < dark.to)
    notes.push(
      note('nightCurrency', 'By your logbook, you are not current to carry passengers at night.')
    );
  return notes;
};
