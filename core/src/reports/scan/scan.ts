import type { Span } from '../types';
import type { Draft, ReaderIndex } from './reader';
import { repairsAt } from './repairs';
import { addUnread, unreadEnd } from './unread';

const NOT_READ = -1;

/** Enough text after a repaired word for the longest group that it can start. */
const LOOK_AHEAD_CHARS = 40;

/** Reads the group at `start` and returns its end. A repaired group keeps the `written` span. */
function readGroup(text: string, start: number, draft: Draft, written?: Span): number {
  const readers = (draft.readers as ReaderIndex<Draft>)[text.charCodeAt(start)];
  if (readers === undefined) return NOT_READ;
  for (let i = 0; i < readers.length; i++) {
    const { pattern, read } = readers[i]!;
    pattern.lastIndex = start;
    const parts = pattern.exec(text);
    if (parts === null) continue;
    const end = pattern.lastIndex;
    if (read(parts, draft, written ?? { start, end }) !== false) return end;
  }
  return NOT_READ;
}

function readRepaired(start: number, draft: Draft): number {
  const { raw, repaired } = draft.report;
  for (const { readAs, end } of repairsAt(raw, start)) {
    const text = readAs + raw.slice(end, end + LOOK_AHEAD_CHARS);
    const span = { start, end };
    let reached = readGroup(text, 0, draft, span);
    if (reached === NOT_READ) continue;
    while (reached !== NOT_READ && reached < readAs.length) {
      reached = readGroup(text, reached + 1, draft, span);
    }
    // Half of a word was read. The word as a whole is still reported as unread.
    if (reached === NOT_READ) return NOT_READ;
    span.end += reached - readAs.length;
    repaired.push({ text: raw.slice(start, span.end), readAs: text.slice(0, reached), span });
    return span.end;
  }
  return NOT_READ;
}

/** Reads every group from `start` on. Each word ends up read, repaired or listed as unread. */
export function scan(draft: Draft, start: number): void {
  const { raw } = draft.report;
  while (start < raw.length) {
    let end = readGroup(raw, start, draft);
    if (end === NOT_READ && !draft.inRemarks) end = readRepaired(start, draft);
    if (end === NOT_READ) {
      end = unreadEnd(draft, start);
      addUnread(draft, { start, end });
      start = raw[end] === ' ' ? end + 1 : end;
    } else start = end + 1;
  }
}
