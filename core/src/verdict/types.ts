import type { SourceName } from '../api/briefing';
import type { Notam } from '../notams';
import type { CategoryReading, Metar, Span, Taf } from '../reports';
import type { Tfr } from '../tfrs';
import type { Instant, TimeSpan } from '../time';
import type { Wording } from '../units';
import type { AirportBriefing } from './briefing';
import type { PersonalMinimums } from './minimums';
import type { BriefingSource } from './snapshot';

export type GoNoGo = 'NO_GO' | 'INCOMPLETE' | 'CAUTION' | 'GO';

/** The verdict that a reason leads to. A NOTE is worth knowing and changes nothing. */
export type Level = Exclude<GoNoGo, 'GO'> | 'NOTE';

export type LimitName = 'ceiling' | 'visibility' | 'wind' | 'gust' | 'crosswind';

type ReasonTopic =
  | LimitName
  | 'hazard'
  | 'closure'
  | 'runwayCondition'
  | 'tfr'
  /** A report is missing, old, or does not reach over the window. */
  | 'coverage'
  | 'unread'
  /** Terrain or winds aloft along a route. */
  | 'route'
  /** A source failed, or the data as a whole cannot be trusted. Each has a banner. */
  | 'source';

/** What a reason was read from. */
export type Evidence =
  | { kind: 'report'; report: Metar | Taf; span?: Span }
  | { kind: 'notams'; notams: Notam[] }
  | { kind: 'tfr'; tfr: Tfr };

export interface Reason {
  /** Names the trouble, such as "KDEN:ceiling". It stays the same from one report to the next. */
  key: string;
  level: Level;
  topic: ReasonTopic;
  /** Absent when it concerns all the data. */
  source?: BriefingSource;
  /** "Ceiling 1,200 ft from 14:00Z, below your 1,500 ft minimum." */
  text: string;
  /** The report, and the period in it: "METAR 11:53Z (04:53 local)". */
  origin?: string;
  /** When it starts to apply, if that is later than the time judged. */
  from?: Instant;
  /** In base units. */
  value?: number;
  limit?: number;
  evidence?: Evidence;
}

/** A standing notice above the briefing. */
export interface DataWarning {
  about: SourceName | 'offline' | 'age' | 'clock';
  title: string;
  detail: string;
}

export type Standing = 'breach' | 'near' | 'clear' | 'unknown';

/** One minimum against the worst value in the window. */
export interface Margin {
  name: LimitName;
  label: string;
  standing: Standing;
  /** "1,200 ft", "None" or "—". */
  valueText: string;
  /** "min 1,500 ft". */
  limitText: string;
  /** When the value holds, or which source lacks it. */
  note: string;
  /** The value over the limit; Infinity for no ceiling or a "more than". Absent with no value. */
  ratio?: number;
  evidence?: Evidence;
}

export interface VerdictCategory extends CategoryReading {
  /** It comes from an observation that is too old, and must be shown as such. */
  stale?: boolean;
}

export interface Verdict {
  goNoGo: GoNoGo;
  /** Something could not be checked. True beside NO_GO too. */
  incomplete: boolean;
  category: VerdictCategory;
  window: TimeSpan;
  /** The deciding reason in a sentence, or why the answer is GO. */
  summary: string;
  /** The deciding one first. */
  reasons: Reason[];
  warnings: DataWarning[];
  margins: Margin[];
}

export interface JudgeOptions {
  minimums: PersonalMinimums;
  /** Its `now` is the clock. Local times follow the airport unless it names a zone. */
  wording: Wording;
  /** A later time to judge, such as a departure or an arrival. */
  at?: Instant;
  offline?: boolean;
}

/** One judgement under way. */
export interface Situation {
  briefing: AirportBriefing;
  minimums: PersonalMinimums;
  wording: Wording;
  window: TimeSpan;
}
