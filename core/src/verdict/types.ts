import type { Advisory, Pirep } from '../advisories';
import type { SourceName } from '../api/briefing';
import type { Notam } from '../notams';
import type { CategoryReading, Forecast, Metar, Span } from '../reports';
import type { Coverage, KnownFailures } from '../sources';
import type { Tfr } from '../tfrs';
import type { Instant, TimeSpan } from '../time';
import type { Units, Wording } from '../units';
import type { Encounter } from './advisories';
import type { AirportBriefing } from './briefing';
import type { Hazard } from './hazards';
import type { PersonalMinimums } from './minimums';
import type { Outlook } from './outlook';
import type { DataProblem } from './problems';
import type { Reading } from './readings';
import type { RunwayPeriod } from './runways';
import type { RunwaysInWind } from './runwaysInWind';
import type { Sample } from './samples';
import type { ShownForecast, ShownObservation } from './shownReports';
import type { Substitutes } from './substitutes';

export type GoNoGo = 'NO_GO' | 'INCOMPLETE' | 'CAUTION' | 'GO';

/** The verdict that a reason leads to. A NOTE is worth knowing and changes nothing. */
export type Level = Exclude<GoNoGo, 'GO'> | 'NOTE';

export type LimitName = 'ceiling' | 'visibility' | 'wind' | 'gust' | 'crosswind';

type ReasonTopic =
  | LimitName
  | 'hazard'
  | 'densityAltitude'
  | 'night'
  /** The pilot's set of minimums itself, or a rule that it switches on. */
  | 'minimums'
  | 'closure'
  | 'runwayCondition'
  /** Lights, fuel, approaches, or a notice that is left for the pilot to read. */
  | 'notice'
  | 'tfr'
  /** A SIGMET, a CWA, a G-AIRMET or a pilot report. */
  | 'advisory'
  /** A report is missing, old, or does not reach over the window. */
  | 'coverage'
  | 'unread'
  /** Terrain or winds aloft along a route. */
  | 'route'
  /** A source failed, or the data as a whole cannot be trusted. Each has a banner. */
  | 'source';

/** What a reason was read from. */
export type Evidence =
  | { kind: 'report'; report: Metar | Forecast; span?: Span }
  | { kind: 'advisory'; report: Advisory | Pirep }
  /** `markable`: the pilot may mark these notices as read, or has. */
  | { kind: 'notams'; notams: Notam[]; markable?: boolean }
  | { kind: 'tfr'; tfr: Tfr };

export interface Reason {
  /** Names the trouble, such as "KDEN:ceiling". It stays the same from one report to the next. */
  key: string;
  level: Level;
  topic: ReasonTopic;
  hazard?: Hazard;
  /** The value is within its limit, and only close to it. */
  closeToLimit?: boolean;
  /** By the clock, a flight under way has passed it. */
  passed?: boolean;
  /** Its name on the card, where its topic's would say too little: "Low fuel". */
  label?: string;
  /** Where it was read. Absent when it concerns all the data. */
  source?: SourceName;
  /** The airport that it is about. Absent for the way between airports. */
  place?: string;
  /** Its text has that airport's code in it already. */
  namesPlace?: boolean;
  /** "Ceiling 1,200 ft from 07:00 local (14:00Z), below your 1,500 ft minimum." */
  text: string;
  /** The report, and the period in it: "METAR 11:53Z (04:53 local)". */
  origin?: string;
  /** When it starts to apply, if that is later than the time judged. */
  from?: Instant;
  /** In base units. */
  value?: number;
  limit?: number;
  evidence?: Evidence;
  /** The gravest sign of the same trouble in each other source. */
  also?: Reason[];
}

export type ReasonDraft = Pick<Reason, 'level' | 'text' | 'from'>;

/** A standing notice above the briefing. */
export interface DataWarning {
  about: SourceName | 'backend' | 'offline' | 'age' | 'clock';
  title: string;
  /** Of a source that failed: "METAR". */
  sourceTitle?: string;
  /** Why it failed, without the age of its data. */
  cause?: string;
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
  /** The note says only that the value holds at the time judged. */
  plain?: boolean;
  /** The value over the limit; Infinity for no ceiling or a "more than". Absent with no value. */
  ratio?: number;
  evidence?: Evidence;
}

export interface VerdictCategory extends CategoryReading {
  /** It comes from an observation that is too old, and must be shown as such. */
  stale?: boolean;
}

/** The answer, for an airport or a route. */
export interface Verdict {
  goNoGo: GoNoGo;
  /** Something could not be checked. True beside NO_GO too. */
  incomplete: boolean;
  /** The deciding reason in a sentence, or why the answer is GO. */
  summary: string;
  /** The first reason by level, then harm, then time. Absent for GO. */
  deciding?: Reason;
  /** Every other hazard, in a word or two: "Thunderstorms", "TFR". */
  hazards: string[];
  /** The rest, less those that a warning already tells. */
  otherReasons: Reason[];
  /** All of them, the deciding one first. */
  reasons: Reason[];
  warnings: DataWarning[];
  coverage: Coverage;
}

export interface AirportVerdict extends Verdict {
  /** Present when all the trouble starts later in the window. */
  goodUntil?: { at: Instant; text: string };
  /** "model guidance" or "KICT (2.1 nm) and two more". Absent for the field's own METAR and TAF. */
  judgedBy?: string;
  category: VerdictCategory;
  window: TimeSpan;
  margins: Margin[];
  /** The field's own, then those of the stations that speak for it. */
  observations: ShownObservation[];
  forecasts: ShownForecast[];
  /** The advisories and pilot reports that bear on the window, the gravest first. */
  encounters: Encounter[];
  runways: RunwaysInWind;
  outlook?: Outlook;
}

/** What a briefing depends on besides its snapshot, which holds the places. */
export interface BriefingRequest {
  /** The clock, or the time at which a saved briefing was made. */
  now: Instant;
  /** A later time to judge an airport for. A route has its own departure time. */
  at?: Instant;
  minimums: PersonalMinimums;
  /** The name of their set, such as "Student solo". */
  minimumsName?: string;
  /** When night currency ends or ended; 0 if it was never held. Absent with no logbook in use. */
  nightCurrencyEnds?: Instant;
  /** The notices that the pilot has marked as read, as `readMarkOf` gives them. */
  readNotices?: string[];
  /** It is a saved briefing's, and cannot be changed. */
  saved?: boolean;
  /** The pilot has not set minimums of their own. */
  defaults?: boolean;
  units: Units;
  offline?: boolean;
  /** They hold for a snapshot that was taken before them. */
  failures?: KnownFailures;
  /** Of each take-off and landing that the pilot has given on a route, in turn. */
  flightTimes?: Instant[];
}

/** A request, applied to one airport. */
export interface AirportRequest extends BriefingRequest {
  briefing: AirportBriefing;
  wording: Wording;
  window: TimeSpan;
}

/** What every rule is given. */
export interface Situation extends AirportRequest {
  substitutes: Substitutes;
  /** The weather in the window. */
  samples: Sample[];
  /** The states of the runways in the window. */
  runwayPeriods: RunwayPeriod[];
  /** Each sample against each limit. */
  readings: Reading[];
  encounters: Encounter[];
  problems: DataProblem[];
  /** The parts of the window that are night. Empty by day. */
  night: TimeSpan[];
}

export type Rule = (situation: Situation) => Reason[];
