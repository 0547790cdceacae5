import type { SourceStatus } from '../api';
import { formatAge, formatZulu, fromIso, type Instant } from '../time';
import type { Verdict } from '../verdict';
import type { DocumentLine, DocumentOptions, DocumentSection } from './types';

type Judged = Pick<Verdict, 'goNoGo' | 'incomplete' | 'summary' | 'reasons' | 'warnings'>;

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** A section that has one thing to say. */
export const saying = (text: string): Pick<DocumentSection, 'lines' | 'gist'> => ({
  lines: [{ text }],
  gist: [text],
});

export const headOf = (
  { goNoGo, incomplete, summary, warnings }: Judged,
  { demo }: DocumentOptions
) => ({
  goNoGo,
  incomplete,
  summary,
  warnings: warnings.map(({ title, detail }) => `${title}. ${detail}`),
  demoNotice: demo ? 'Demo data, not for flight' : undefined,
});

export const reasonsSection = ({ reasons, summary }: Judged): DocumentSection => ({
  topic: 'reasons',
  title: 'Reasons',
  lines: reasons.map(({ level, text, origin }) => ({ level, text, aside: origin })),
  gist: reasons.map(({ text }) => text).filter((text) => text !== summary),
});

export function sourceLine(
  name: string,
  { ok, fetchedAt }: SourceStatus,
  now: Instant
): DocumentLine {
  const at = fetchedAt ? fromIso(fetchedAt) : undefined;
  if (ok) return { text: `${name}: ${at ? `read ${formatZulu(at, now)}` : 'available'}` };
  return {
    text: `${name}: unavailable`,
    aside: at ? `last read ${formatAge(at, now)}` : undefined,
  };
}
