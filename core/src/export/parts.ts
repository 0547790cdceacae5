import type { SourceStatus } from '../api';
import type { SourceState } from '../sources';
import { formatZulu, fromIso, type Instant } from '../time';
import type { Verdict } from '../verdict';
import type { DocumentLine, DocumentSection } from './types';

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** A section that has one thing to say. */
export const saying = (text: string): Pick<DocumentSection, 'lines' | 'overview'> => ({
  lines: [{ text }],
  overview: [text],
});

export const reasonsSection = ({ reasons, deciding }: Verdict): DocumentSection => ({
  topic: 'reasons',
  title: 'Reasons',
  lines: reasons.map(({ level, text, origin }) => ({ level, text, aside: origin })),
  overview: reasons.filter((reason) => reason !== deciding).map(({ text }) => text),
});

function statusText(status: SourceStatus | undefined, now: Instant): string {
  if (!status) return 'not checked';
  const read = status.fetchedAt && `read ${formatZulu(fromIso(status.fetchedAt), now)}`;
  if (status.ok) return read || 'available';
  return read ? `unavailable, last ${read}` : 'unavailable';
}

/** Sources that stand the same share a line. */
export function sourceLines(sources: SourceState[], now: Instant, prefix = ''): DocumentLine[] {
  const names = new Map<string, string[]>();
  for (const { title, status } of sources) {
    const text = statusText(status, now);
    names.set(text, [...(names.get(text) ?? []), title]);
  }
  return [...names].map(([text, alike]) => ({ text: `${prefix}${alike.join(', ')}: ${text}` }));
}
