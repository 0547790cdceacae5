import type { Point, Shape } from '../geo';
import type { Instant, TimeSpan } from '../time';

export type AdvisoryHazard =
  | 'thunderstorm'
  | 'cyclone'
  | 'ash'
  | 'dust'
  | 'radioactive'
  | 'icing'
  | 'turbulence'
  | 'mountainWave'
  | 'windShear'
  | 'surfaceWind'
  | 'ifr'
  | 'mountains'
  | 'precipitation'
  | 'freezingLevel'
  | 'unknown';

/** Above sea level. A base of 0 is the surface, and an absent limit is not known. */
export interface Heights {
  baseFt?: number;
  topFt?: number;
  /** The top is higher than `topFt`, by an amount that is not given. */
  topAbove?: boolean;
  /** The text counts from the ground, so the top is that much higher. */
  aboveGround?: boolean;
  /** The base is the freezing level, which is no lower than `baseFt`. */
  fromFreezingLevel?: boolean;
}

export interface Movement {
  /** True. Absent when it is stationary. */
  towardDeg?: number;
  speedKt?: number;
}

/** A hazard that an advisory names, at its own heights. */
export interface NamedHazard extends Heights {
  hazard: AdvisoryHazard;
  /** "embedded thunderstorms". */
  phenomenon: string;
}

/** A SIGMET, a Center Weather Advisory, or one snapshot of a G-AIRMET, by its gravest hazard. */
export interface Advisory<Kind = 'sigmet' | 'cwa' | 'gairmet'> extends NamedHazard {
  kind: Kind;
  raw: string;
  /** "Convective SIGMET 88C". */
  name: string;
  /** The region or centre that it is for: "ZDV", "WAAF". */
  issuer?: string;
  /** "88C", "NOVEMBER 2", "101". */
  series?: string;
  /** The other hazards that it names. */
  further: NamedHazard[];
  /** Its text from the validity on, on one line, without any outlook. */
  body: string;
  /** An end that is not known is an infinity. */
  valid: TimeSpan;
  /** When it stops being in force, if the feed shows that this is not its stated end. */
  holdsUntil?: Instant;
  movement?: Movement;
  /** It is a cancellation, of this series if it names one. */
  cancels?: { series?: string };
  /** Empty when the outline is not known. */
  shapes: Shape[];
  /** How far it reaches to each side of an outline that is a line or a point. */
  reachNm: number;
}

/** A text AIRMET is only ever pasted: a briefing has G-AIRMETs. */
export type AnyAdvisory = Advisory<Advisory['kind'] | 'airmet'>;

export type Intensity = 'none' | 'light' | 'moderate' | 'severe';

/** Icing or turbulence that a pilot met. With no heights, it was at the report's own. */
export interface Encountered extends Heights {
  /** The worst named. Absent when none is. */
  intensity?: Intensity;
}

export type PirepField = 'OV' | 'TM' | 'FL' | 'TP' | 'SK' | 'WX' | 'TA' | 'WV' | 'TB' | 'IC' | 'RM';

export interface Pirep {
  kind: 'pirep';
  raw: string;
  /** The text of each field. An airliner's position report is put into the same fields. */
  fields: Partial<Record<PirepField, string>>;
  urgent: boolean;
  observedAt?: Instant;
  /** From the feed. Pasted text has none. */
  position?: Point;
  altitudeFt?: number;
  turbulence: Encountered[];
  icing: Encountered[];
  windShear: boolean;
  /** Where the shear was, if that may not be the report's own height. */
  shearHeights?: Heights;
  /** One that is moderate or worse, or that moved the airspeed. */
  mountainWave: boolean;
  /** Or freezing drizzle. */
  freezingRain: boolean;
  thunderstorm: boolean;
  /** The lowest base and the highest top that it gives. */
  cloud: Heights;
  freezingLevelFt?: number;
}
