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

/** The runways that a notice names. With no ends and not all, it says "the runway" and no more. */
export interface RunwayScope {
  /** As `runwayEndKey` spells them: `['08', '26']`. */
  runwayEnds: string[];
  /** "ALL RWY": `runwayEnds` is empty. */
  allRunways?: boolean;
  /** "GRASS RWY 08/26" is not the paved runway of that number. */
  surface?: 'paved' | 'unpaved';
}

export interface Closure extends RunwayScope {
  /** `unknown`: the notice closes something, and what could not be read. It always may apply. */
  subject: 'airport' | 'runway' | 'taxiway' | 'apron' | 'facility' | 'unknown';
  applies: Applicability;
  /** It binds only flights at night, or only those under instrument rules. */
  onlyFor?: 'night' | 'instrument';
  /** It asks for prior permission. */
  permission?: boolean;
  /** It binds only outside these opening hours. */
  openHours?: Schedule;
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

/** What a closure, or any other statement, is about. */
export type Subject = Pick<Closure, keyof RunwayScope | 'subject' | 'what'>;

export type CoverKind = 'ice' | 'slush' | 'water' | 'snow' | 'mud' | 'soft' | 'slippery';

/** A report made from one end holds for the whole runway, and names both. */
export interface RunwayCondition extends RunwayScope {
  /** A code for each third, from 0 (closed) to 6 (dry). Empty when the report gives none. */
  codes: number[];
  /** The lowest code that is reported, or that the braking, friction or cover stands for. */
  worstCode?: number;
  /** "GOOD", "MEDIUM TO POOR", "NIL". */
  brakingAction?: string;
  /** The lowest coefficient, such as 0.25. */
  friction?: number;
  /** The worst of what covers over a quarter of it, where no codes are given. */
  cover?: CoverKind;
}

/** Equipment or a service that is out. */
export interface Outage {
  of: 'lighting' | 'navaid' | 'fuel' | 'service';
  /** As written: "RWY 07 VASI". */
  what: string;
  /** The notice says no more than that it is out. */
  isWholeMessage: boolean;
}

/** Words about the airport or a runway that fit no form, by their place in the notice's `body`. */
export interface UnreadWords {
  from: number;
  to: number;
  /** Absent when they are about the whole airport. */
  runways?: RunwayScope;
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
  format: 'domestic' | 'fdc' | 'icao' | 'snowtam' | 'bare';
  /** The time of decoding when `undated`. */
  effectiveFrom: Instant;
  /** Absent when permanent or not stated. */
  effectiveTo?: Instant;
  estimatedEnd: boolean;
  /** No start is stated, so the notice is taken to be in force. */
  undated?: boolean;
  /** Its start or end is stated, and could not be read. */
  datesUnread?: boolean;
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
  /** The runways whose edge lights are out. */
  unlit?: RunwayScope;
  unread: UnreadWords[];
  /** It tells of works on a runway or a change in its length, or its Q code limits use. */
  worthNoting?: boolean;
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
  | 'datesUnread'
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
