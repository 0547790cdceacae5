import type { SourceStatus } from '../api';
import { formatZulu, fromIso, type Instant } from '../time';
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

function statusText(status: SourceStatus | undefined, now: Instant): string {
  if (!status) return 'not checked';
  const read = status.fetchedAt && `read ${formatZulu(fromIso(status.fetchedAt), now)}`;
  if (status.ok) return read || 'available';
  return read ? `unavailable, last ${read}` : 'unavailable';
}

/** Sources that stand the same share a line. */
export function sourceLines(
  sources: [name: string, status?: SourceStatus][],
  now: Instant,
  prefix = ''
): DocumentLine[] {
  const names = new Map<string, string[]>();
  for (const [name, status] of sources) {
    const text = statusText(status, now);
    names.set(text, [...(names.get(text) ?? []), name]);
  }
  return [...names].map(([text, alike]) => ({ text: `${prefix}${alike.join(', ')}: ${text}` }));
}
