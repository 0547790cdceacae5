import { cursorOn, type Cursor } from './cursor';
import type { Draft, ReaderIndex } from './reader';
import { repairsAt } from './repairs';
import { addUnread, unreadEnd } from './unread';

const NOT_READ = -1;

/** Enough text after a repaired word for the longest group that it can start. */
const LOOK_AHEAD_CHARS = 40;

/** Reads the group at `start` and returns its end. */
function readGroup(cursor: Cursor, start: number, draft: Draft): number {
  const { text } = cursor;
  let reader = (draft.readers as ReaderIndex<Draft>)[text.charCodeAt(start)];
  cursor.start = start;
  for (; reader; reader = reader.next) {
    const { prefix, read } = reader;
    if (prefix && !text.startsWith(prefix, start)) continue;
    if (read(cursor, prefix ? start + prefix.length : start, draft)) return cursor.end;
  }
  return NOT_READ;
}

function readRepaired(start: number, draft: Draft): number {
  const { raw, repaired } = draft.report;
  for (const { readAs, end } of repairsAt(raw, start)) {
    const text = readAs + raw.slice(end, end + LOOK_AHEAD_CHARS);
    const span = { start, end };
    const cursor = cursorOn(text, span);
    let reached = readGroup(cursor, 0, draft);
    if (reached === NOT_READ) continue;
    while (reached !== NOT_READ && reached < readAs.length) {
      reached = readGroup(cursor, reached + 1, draft);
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
  const cursor = cursorOn(raw);
  while (start < raw.length) {
    let end = readGroup(cursor, start, draft);
    if (end === NOT_READ && !draft.inRemarks) end = readRepaired(start, draft);
    if (end === NOT_READ) {
      end = unreadEnd(draft, start);
      addUnread(draft, { start, end });
      start = raw[end] === ' ' ? end + 1 : end;
    } else start = end + 1;
  }
}
