import type { BriefingResult } from '../briefing';
import type { Metar, Taf } from '../reports';
import type { Level, Verdict, VerdictCategory } from '../verdict';

export interface DocumentLine {
  text: string;
  /** A heading within the section, or a report or notice exactly as it was published. */
  style?: 'heading' | 'raw';
  /** For a raw table, which can be neither wrapped nor read out: its sense, in sentences. */
  table?: string[];
  /** Of a reason. */
  level?: Level;
  /** An origin, an age or a status. What changes with the clock alone goes here. */
  aside?: string;
  /** What a raw line decodes to. Absent for a notice. */
  report?: Metar | Taf;
  /** The same as `text`, under the section's `columns`. */
  cells?: string[];
}

type SectionTopic =
  | 'reasons'
  | 'minimums'
  | 'conditions'
  | 'forecast'
  | 'advisories'
  | 'stations'
  | 'tfrs'
  | 'airspace'
  | 'notams'
  | 'navLog'
  | 'fuel'
  | 'terrain'
  | 'altitudes'
  | 'sources';

export interface DocumentSection {
  topic: SectionTopic;
  title: string;
  columns?: string[];
  lines: DocumentLine[];
  /** The section in a few sentences that need no title, for a summary. */
  overview: string[];
}

/** The part that depends on the kind of briefing. */
export interface DocumentBody {
  /** The airport, or the route's points. */
  places: string[];
  subtitle: string;
  /** When it was made, with the full date, and what it covers. */
  timing: string;
  /** Absent for a route. */
  category?: VerdictCategory;
  /** In reading order. */
  sections: DocumentSection[];
}

/** A briefing put into words once. The text, card, PDF, speech and narrative all present this. */
export interface BriefingDocument
  extends DocumentBody, Pick<Verdict, 'goNoGo' | 'incomplete' | 'summary'> {
  result: BriefingResult;
  /** After the summary: the other hazards, how many more reasons, and how long it stays good. */
  also: string;
  /** "KDEN", or "KDEN – KCOS". */
  title: string;
  /** Present when the data is made up. */
  demoNotice?: string;
  warnings: string[];
  notChecked: string;
}
