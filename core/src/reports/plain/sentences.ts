import { formatZulu } from '../../time';
import { formatVisibility, METRES_PER_STATUTE_MILE, type Units } from '../../units';
import { remarkTime, timeNear } from '../dates';
import type { NoteWording } from '../scan/reader';

/** Joins the phrases that are there. */
export const listed = (phrases: (string | false | undefined)[], separator = ', '): string =>
  phrases.filter(Boolean).join(separator);

/** "rain, snow and hail". */
export const listedWithAnd = (phrases: string[]): string =>
  listed([phrases.slice(0, -1).join(', '), phrases[phrases.length - 1]], ' and ');

export const metresText = (metres: number, units: Units): string =>
  formatVisibility(metres / METRES_PER_STATUTE_MILE, units);

export const dayTimeText = (
  { at, today }: NoteWording,
  day: string | undefined,
  hour: string | undefined,
  minute?: string
): string => formatZulu(timeNear(at, day, hour, minute), today);

/** A remark's "1955", or "55" for that minute in the hour up to the observation. */
export const remarkTimeText = (digits: string, { at }: NoteWording): string =>
  formatZulu(remarkTime(at, digits));
