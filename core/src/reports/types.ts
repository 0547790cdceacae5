import type { Instant, TimeSpan } from '../time';

/** Where a group stands in its report: `raw.slice(start, end)`. Empty if no text carries it. */
export interface Span {
  start: number;
  end: number;
}

export type KnownCategory = 'LIFR' | 'IFR' | 'MVFR' | 'VFR';
export type FlightCategory = KnownCategory | 'UNKNOWN';

export interface CategoryReading {
  category: FlightCategory;
  /** With UNKNOWN: the best that the known values allow. Absent when they rule nothing out. */
  noBetterThan?: KnownCategory;
}

/** The true value is more, or less, than the one given. */
export type Bound = 'more' | 'less';

/** Model guidance gives a range in place of a value. The value beside it is its bottom. */
export interface Band {
  top: number;
  /** The top itself is not in it. */
  under: boolean;
}

export interface Wind {
  /** Degrees true. Absent when not measured; 0 when calm. */
  directionDeg?: number | 'VRB';
  speedKt: number;
  /** Absent when there is no gust. */
  gustKt?: number;
  /** The highest speed given is the top of the instrument's range. */
  bound?: Bound;
  /** The direction swings clockwise between these. */
  variesDeg?: [from: number, to: number];
  span: Span;
}

export interface Visibility {
  sm: number;
  /** "more" for P6SM, 9999 and CAVOK; "less" for M1/4SM and 0000. */
  bound?: Bound;
  band?: Band;
  /** The figure as reported, when it was metric. */
  metres?: number;
  /** The compass point that the figure applies to, such as "NW". */
  toward?: string;
  /** A lower figure, out of place and listed as unread, that may be the true one. */
  mayBeSm?: number;
  span: Span;
}

export type Cover = 'FEW' | 'SCT' | 'BKN' | 'OVC' | 'VV';

export interface CloudLayer {
  /** VV is a hidden sky, with the vertical visibility as its base. Absent when not measured. */
  cover?: Cover;
  /** Above the field. Absent when not measured. */
  baseFt?: number;
  /** "CB", "TCU", or another cloud type's code. */
  cloudType?: string;
  span: Span;
}

/** A sky that is not reported at all is an absent `Sky`. */
export interface Sky {
  /** "unknown": a layer is, or may be, a ceiling, and its height is missing or unreadable. */
  ceiling: 'none' | 'known' | 'unknown';
  /** The lowest ceiling with a height. With an "unknown" ceiling, the real one is no higher. */
  ceilingFt?: number;
  /** With an "unknown" ceiling, the lowest that it can be: 2,000 ft for a garbled BKN20. */
  mayBeFt?: number;
  band?: Band;
  layers: CloudLayer[];
  /** The word that stood in place of layers. */
  clear?: 'SKC' | 'CLR' | 'NSC' | 'NCD' | 'CAVOK';
  span: Span;
}

export type WeatherDescriptor = 'MI' | 'PR' | 'BC' | 'DR' | 'BL' | 'SH' | 'TS' | 'FZ';
export type Precipitation = 'DZ' | 'RA' | 'SN' | 'SG' | 'IC' | 'PL' | 'GR' | 'GS' | 'UP';
export type Obscuration = 'BR' | 'FG' | 'FU' | 'VA' | 'DU' | 'SA' | 'HZ' | 'PY';
export type WeatherCode =
  WeatherDescriptor | Precipitation | Obscuration | 'PO' | 'SQ' | 'FC' | 'SS' | 'DS';

export interface Weather {
  /** Absent when moderate. A heavy FC is a tornado or waterspout. */
  intensity?: 'light' | 'heavy';
  /** Near the field, not at it. */
  vicinity: boolean;
  /** In the order written: -FZRA is ["FZ", "RA"]. */
  codes: WeatherCode[];
  span: Span;
}

export interface WindShear {
  /** The runway it was reported on, or "ALL". */
  runway?: string;
  /** The top of a forecast shear layer, and the wind there. */
  heightFt?: number;
  directionDeg?: number;
  speedKt?: number;
  span: Span;
}

/** A group that is only put into words, such as a remark, a runway state or an icing layer. */
export interface Note {
  /** The name of the reader that knows it. */
  kind: string;
  /** What its pattern captured. */
  parts: readonly (string | undefined)[];
  span: Span;
}

/** What model guidance gives a fair chance of. */
export interface Chance {
  of: 'lightning' | 'freezing precipitation' | 'fog' | 'lower cloud';
  span: Span;
}

/** The weather of an observation, a trend or a forecast period. What is absent is not known. */
export interface Conditions {
  wind?: Wind;
  visibility?: Visibility;
  sky?: Sky;
  /** Empty when there is none. In a period's `stated`, absent means "as before". */
  weather?: Weather[];
  windShear?: WindShear[];
  /** These two are from model guidance only. */
  chances?: Chance[];
  temperatureC?: number;
}

/** What an unread group looks like. "change" is a change group or its time. */
export type GroupKind = 'wind' | 'visibility' | 'sky' | 'change';

export interface UnreadGroup {
  text: string;
  span: Span;
  inRemarks: boolean;
  /** Absent when it looks like nothing that a minimum depends on. */
  mayBe?: GroupKind;
  /** In a TAF or a trend: the times that it may affect. Absent in an observation. */
  during?: TimeSpan;
  /** For a change group whose kind or time is unreadable: the weather that follows it. */
  forecast?: Pick<ForecastPeriod, 'stated' | 'unknown' | 'settledAt'>;
}

export interface RepairedGroup {
  text: string;
  readAs: string;
  span: Span;
}

/** BASE opens a TAF. PROB30 TEMPO is a TEMPO with a `probability`. */
export type ChangeType = 'BASE' | 'FM' | 'BECMG' | 'TEMPO' | 'INTER' | 'PROB';

/** BASE, FM and BECMG periods run until the next of them has fully taken over. */
export interface ForecastPeriod extends TimeSpan {
  change: ChangeType;
  /** Percent. */
  probability?: number;
  /** BECMG: the end of the window in which the change happens. */
  settledAt?: Instant;
  /** Model guidance: the hour that it is for. The period is the time nearest to that. */
  at?: Instant;
  /** Cells of model guidance that are missing, where absence would otherwise mean "none". */
  lacks?: { gust: boolean; chances: Chance['of'][] };
  /** Only what the period itself says. `possibleConditions` adds what it inherits. */
  stated: Conditions;
  /** Elements that are present but unreadable. They are unknown, not inherited. */
  unknown?: GroupKind[];
  /** Winds that its notes give for a part of it, as in "WND 27025KT AFT 0614". */
  laterWinds?: (TimeSpan & { wind: Wind })[];
  notes: Note[];
  /** The whole period, from its change group on. */
  span: Span;
}

/** One state of the weather that a forecast allows, and when. */
export interface PossibleConditions extends TimeSpan {
  period: ForecastPeriod;
  conditions: Conditions;
}

export interface DecodeError {
  reason: 'tooLong' | 'notAReport';
  message: string;
}

export interface Report {
  /** The text in capitals with single spaces. Every span points into it. */
  raw: string;
  /** Set when nothing was decoded. */
  refusal?: DecodeError;
  station?: string;
  corrected: boolean;
  /** The station sent NIL: there is no report. */
  missing: boolean;
  notes: Note[];
  remarks: Note[];
  unread: UnreadGroup[];
  repaired: RepairedGroup[];
}

export interface RunwayVisualRange {
  runway: string;
  unit: 'ft' | 'm';
  value: number;
  bound?: Bound;
  /** The top of a range that varies. */
  upTo?: number;
  upToBound?: Bound;
  /** Up, down or no change. */
  tendency?: 'U' | 'D' | 'N';
  span: Span;
}

/** A METAR's runway state group, in its code figures. Each is absent when it is not reported. */
export interface RunwayState {
  /** "24L", or "ALL". */
  runway?: string;
  deposit?: number;
  extent?: number;
  depth?: number;
  friction?: number;
  span: Span;
}

export interface Measurement {
  value: number;
  span: Span;
}

/** A hazard that only the remarks tell of. One that has ended is not listed. */
export interface RemarkHazard {
  kind:
    | 'thunderstorm'
    | 'lightning'
    | 'funnelCloud'
    | 'volcanicAsh'
    | 'hail'
    | 'windShear'
    | 'cumulonimbus'
    | 'rotor'
    | 'lenticular'
    | 'fog'
    | 'freezingFog'
    | 'mountainsObscured';
  /** "nearby" is within 10 miles, or in a direction with no distance given. */
  place: 'atField' | 'nearby' | 'distant';
  span: Span;
}

export interface Metar extends Report {
  kind: 'metar';
  observedAt?: Instant;
  /** A SPECI: issued between routine reports because the weather changed. */
  special: boolean;
  automated: boolean;
  conditions: Conditions;
  /** The lowest visibility in any direction, where it is given beside the prevailing one. */
  minimumVisibility?: Visibility;
  runwayVisualRanges: RunwayVisualRange[];
  /** To a tenth of a degree when the remarks give it. */
  temperatureC?: Measurement;
  dewpointC?: Measurement;
  altimeterInHg?: Measurement;
  recentWeather: Weather[];
  /** The next two hours. Empty for NOSIG. */
  trends: ForecastPeriod[];
  remarkHazards: RemarkHazard[];
  /** The lowest surface, tower or variable visibility in the remarks. */
  remarkVisibility?: Visibility;
  /** The lowest ceiling in the remarks, such as the bottom of a variable one. */
  remarkCeilingFt?: Measurement;
  peakWind?: Wind & { at: Instant };
  /** The latest end of freezing precipitation that the remarks give. */
  freezingEnded?: { at: Instant; span: Span };
}

export interface Taf extends Report {
  kind: 'taf';
  issuedAt?: Instant;
  /** Absent when it cannot be read; there are then no periods. */
  validity?: TimeSpan;
  amended: boolean;
  cancelled: boolean;
  /** In the order written. */
  periods: ForecastPeriod[];
}

/** A station's hourly model guidance (LAMP). Its `raw` keeps its rows and columns. */
export interface Guidance extends Omit<Taf, 'kind'> {
  kind: 'guidance';
}

export type Forecast = Taf | Guidance;

export interface HourlyCategory extends CategoryReading {
  from: Instant;
}

export type Topic =
  | 'report'
  | 'wind'
  | 'visibility'
  | 'weather'
  | 'sky'
  | 'temperature'
  | 'pressure'
  | 'runway'
  | 'hazard'
  | 'trend'
  | 'remark'
  | 'unread';

/** One decoded item in plain language. */
export interface Line {
  topic: Topic;
  /** "Wind". */
  label: string;
  /** "From 180° at 10 kt, gusting to 18 kt". */
  text: string;
  /** Absent for a value that is worked out, or not reported. */
  span?: Span;
  /** The report gives no value for this item. */
  missing?: boolean;
  /** A forecast period does not state it, and takes it over from the one before. */
  inherited?: boolean;
  /** Read aloud not at all, without its label, or with the station after this word. */
  speech?: 'omit' | 'textOnly' | { stationAfter: 'at' | 'for' };
}
