import type { Point } from '../geo';
import type { Instant } from '../time';

/** In digest order. */
export const NOTAM_TYPES = [
  'CLOSURE',
  'RESTRICTION',
  'RUNWAY',
  'NAVAID',
  'AIRSPACE',
  'OBSTACLE',
  'OTHER',
] as const;
export type NotamType = (typeof NOTAM_TYPES)[number];

/** The FAA's structured fields, which win over the text. */
export interface KnownFields {
  id?: string;
  location?: string;
  start?: Instant;
  /** `null` when permanent. */
  end?: Instant | null;
  estimated?: boolean;
  schedule?: string;
}

/** What a closure means to the pilot of a light aircraft who wants to take off or land. */
export type Applicability = 'closed' | 'mayApply' | 'doesNotApply';

export interface Closure {
  /** `unknown`: the notice closes something, and what could not be read. It always may apply. */
  subject: 'airport' | 'runway' | 'taxiway' | 'apron' | 'facility' | 'unknown';
  applies: Applicability;
  /** The runway ends that are closed, as `runwayEndKey` spells them: `['08', '26']`. */
  runwayEnds: string[];
  /** "ALL RWY CLSD": `runwayEnds` is empty. */
  allRunways?: boolean;
  /** What is closed, as written: "TWY K BTN RWY 13/31 AND TWY B". */
  what: string;
  /** The part that is closed, as written: "W 1000FT". */
  part?: string;
  /** To whom or for what, as written: "TRANSIENT", "LDG". */
  to?: string;
  /** As written: "TAX", "24HR PPR". */
  except?: string;
  /** Any other words that limit it, as written: "WHEN WET", "1430Z-1900Z". */
  proviso?: string;
  /** The sentence, where it limits use without the word closed: "AD AVBL PPR ONLY". */
  limitation?: string;
}

export interface RunwayCondition {
  /** As `runwayEndKey` spells them. A report made from one end holds for the whole runway. */
  runwayEnds: string[];
  /** A code for each third, from 0 (closed) to 6 (dry). Empty when the report gives none. */
  codes: number[];
  /** The lowest code, or the one that the reported braking action stands for if that is lower.
   * With neither, the one that the reported ice, slush or snow stands for. */
  worstCode?: number;
  /** "GOOD", "MEDIUM TO POOR", "NIL". */
  brakingAction?: string;
}

/** Equipment or a service that is out. */
export interface Outage {
  of: 'lighting' | 'navaid' | 'fuel' | 'service';
  /** As written: "RWY 07 VASI". */
  what: string;
}

export interface Obstacle {
  /** As written: "CRANE", "TOWER". */
  kind?: string;
  position?: Point;
  /** As written: "1.1NM SE DEN". */
  relativePosition?: string;
  topFtMsl?: number;
  heightFtAgl?: number;
  unlit: boolean;
}

/** Minutes after 00:00 UTC, or after (before, if negative) that day's sunrise or sunset. */
export interface TimeOfDay {
  anchor: 'midnight' | 'sunrise' | 'sunset';
  minutes: number;
}

/** From one day to another, both included. Weekdays count from Sunday, 0; dates are UTC midnights. */
export interface DayRange {
  by: 'weekday' | 'dayOfMonth' | 'date';
  first: number;
  last: number;
}

export interface ScheduleRule {
  /** The days on which a window starts. Empty for every day. */
  days: DayRange[];
  except: DayRange[];
  /** A window ends `daysLater`; without that, on the next day if it would end before it starts. */
  windows: { from: TimeOfDay; to: TimeOfDay; daysLater?: number }[];
}

export interface Schedule {
  /** As published. */
  text: string;
  /** Empty when it could not be read. */
  rules: ScheduleRule[];
  /** Why it could not be read, as a sentence for the pilot. */
  problem?: string;
}

export interface Notam {
  /** "01/002", "7/0001", "A0303/27". Empty when the text has none. */
  id: string;
  /** "DEN", "KDEN", "ZDV". Empty when the text has none. */
  location: string;
  /** The further places in an ICAO item A that names several. */
  alsoAt?: string[];
  type: NotamType;
  /** As published. */
  text: string;
  /** The message alone, on one line, without the heading, schedule and times. */
  body: string;
  format: 'domestic' | 'fdc' | 'icao' | 'bare';
  /** The time of decoding when `undated`. */
  effectiveFrom: Instant;
  /** Absent when permanent or not stated. */
  effectiveTo?: Instant;
  estimatedEnd: boolean;
  /** No start is stated, so the notice is taken to be in force. */
  undated?: boolean;
  schedule?: Schedule;
  /** This only withdraws a notice. It closes nothing, though it may repeat the old text. */
  cancellation: boolean;
  /** The id of the notice that this one replaces or cancels. */
  supersedes?: string;
  /** Set while parts of a multi-part notice are missing. */
  parts?: { held: number[]; of: number };
  /** ICAO's subject and condition, such as "QMRLC". */
  qCode?: string;
  /** The centre given in an ICAO Q-line. */
  position?: Point;
  /** ICAO items F and G, as written. */
  limits?: { lower: string; upper: string };
  closures: Closure[];
  runwayConditions: RunwayCondition[];
  outage?: Outage;
  obstacle?: Obstacle;
  /** Why the notice was not decoded, as a sentence for the pilot. */
  refused?: string;
}

export type NotamStatus =
  /** `until` is the end of this active period, absent when there is none. */
  | { state: 'inForce'; until?: Instant }
  | { state: 'upcoming'; from: Instant; until?: Instant }
  | { state: 'possiblyInForce'; reason: string }
  | { state: 'expired' }
  | { state: 'cancellation' };

export interface NotamGroup {
  type: NotamType;
  notams: Notam[];
}

/** Everything about a notice except the meaning of its message. */
export interface NotamFields extends Pick<
  Notam,
  | 'id'
  | 'location'
  | 'alsoAt'
  | 'format'
  | 'body'
  | 'cancellation'
  | 'supersedes'
  | 'parts'
  | 'qCode'
  | 'position'
  | 'limits'
> {
  start?: Instant;
  end?: Instant;
  estimated: boolean;
  scheduleText?: string;
}
