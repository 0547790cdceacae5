import type { Instant } from '../../time';
import type { Wording } from '../../units';
import type {
  Conditions,
  ForecastPeriod,
  Line,
  Metar,
  Note,
  Report,
  Span,
  Taf,
  Topic,
  UnreadGroup,
} from '../types';
import { ending, type Cursor } from './cursor';

/** Parser state: the report so far, and where the next group belongs. */
export interface Draft<R extends Report = Report> {
  report: R;
  /** The reference time that gives the report's day-and-hour groups their month and year. */
  at: Instant;
  /** The readers for this part of the report. A group such as RMK changes them. */
  readers: ReaderIndex<never>;
  sections: Record<'period' | 'remarks', ReaderIndex<never>>;
  conditions: Conditions;
  notes: Note[];
  period: ForecastPeriod | undefined;
  inRemarks: boolean;
  /** A change group that could not be read. The weather after it belongs to no known time. */
  unreadChange: UnreadGroup | undefined;
}

export type MetarDraft = Draft<Metar>;
export type TafDraft = Draft<Taf>;

export type Parts = Note['parts'];

export interface GroupReader<D = Draft> {
  /** Every character that the group can start with. Only those readers are tried. */
  starts: string;
  /** What the group must start with, if anything. `read` goes on from `at`, just after it. */
  prefix: string;
  /** Returns false, having set no value, for another group or one that is out of place. */
  read: (cursor: Cursor, at: number, draft: D) => boolean;
}

/** Returns false, having set no value, when the group makes no sense where it stands. */
export type ReadParts<D> = (parts: Parts, draft: D, span: Span) => boolean | void;

/** Readers by the code of a group's first character, in the order that they are tried. */
export type ReaderIndex<D> = (ReaderChain<D> | undefined)[];

/** A chain, since on Hermes a link is followed faster than an array is indexed. */
interface ReaderChain<D> extends Pick<GroupReader<D>, 'prefix' | 'read'> {
  next: ReaderChain<D> | undefined;
}

export const DIGITS = '0123456789';
export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/**
 * A reader that looks at the characters itself. The commonest groups are read so, because on
 * Hermes a pattern's match costs more than the rest of their work. All others are a `group`.
 */
export const reader = <D = Draft>(
  starts: string,
  read: GroupReader<D>['read']
): GroupReader<D> => ({
  starts,
  prefix: '',
  read,
});

/** The same, for a group with a fixed start such as BKN. */
export const startingWith = <D = Draft>(
  prefix: string,
  read: GroupReader<D>['read']
): GroupReader<D> => ({
  starts: prefix.charAt(0),
  prefix,
  read,
});

/** `pattern` must match whole words. It may span several. */
export function group<D = Draft>(
  starts: string,
  pattern: RegExp | string,
  read: ReadParts<D>
): GroupReader<D> {
  const sticky = ending(typeof pattern === 'string' ? pattern : pattern.source);
  return reader(starts, (cursor, at, draft) => {
    sticky.lastIndex = at;
    const parts = sticky.exec(cursor.text);
    if (parts === null) return false;
    const end = (cursor.end = sticky.lastIndex);
    return read(parts, draft, cursor.written ?? { start: at, end }) !== false;
  });
}

export function indexReaders<D>(readers: GroupReader<D>[]): ReaderIndex<D> {
  const index: ReaderIndex<D> = Array.from({ length: 128 }, () => undefined);
  for (const { starts, prefix, read } of [...new Set(readers)].reverse()) {
    for (const character of starts) {
      const code = character.charCodeAt(0);
      index[code] = { prefix, read, next: index[code] };
    }
  }
  return index;
}

/** The pilot's display settings, the report's time, and the day whose times need no date. */
export interface NoteWording extends Wording {
  at: Instant;
  today: Instant;
}

export interface NoteDefinition<D> {
  kind: string;
  topic: Topic;
  label: string;
  starts: string;
  pattern: RegExp | string;
  speech?: Line['speech'];
  /** Called only when the note is shown. */
  describe: (parts: Parts, wording: NoteWording) => string;
  /** For a note that also carries a value that the verdict needs. */
  read?: ReadParts<D>;
  /** It speaks of the whole report, even when it stands inside a forecast period. */
  wholeReport?: boolean;
}

export type NoteReader<D = Draft> = GroupReader<D> &
  Pick<NoteDefinition<D>, 'kind' | 'topic' | 'label' | 'speech' | 'describe'>;

/** A reader for a group that is kept as it is and put into words on demand. */
export function note<D extends Draft = Draft>(definition: NoteDefinition<D>): NoteReader<D> {
  const { kind, topic, label, speech, starts, pattern, describe, read, wholeReport } = definition;
  const noteGroup = group<D>(starts, pattern, (parts, draft, span) => {
    if (read?.(parts, draft, span) === false) return false;
    const notes = wholeReport && !draft.inRemarks ? draft.report.notes : draft.notes;
    notes.push({ kind, parts, span });
    return true;
  });
  return { ...noteGroup, kind, topic, label, speech, describe };
}

/** A note for each of a set of fixed phrases. */
export function phrases(
  heading: Pick<NoteDefinition<Draft>, 'kind' | 'topic' | 'label' | 'wholeReport'>,
  meanings: Record<string, string>
): NoteReader {
  const longestFirst = Object.keys(meanings).sort((a, b) => b.length - a.length);
  return note({
    ...heading,
    starts: [...new Set(longestFirst.map((phrase) => phrase.charAt(0)))].join(''),
    pattern: `(${longestFirst.map((phrase) => phrase.replace(/[$+.]/g, '\\$&')).join('|')})`,
    describe: ([, phrase = '']) => meanings[phrase] ?? phrase,
  });
}
