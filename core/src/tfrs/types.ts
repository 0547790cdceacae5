import type { BARRED, DATUMS, TFR_EXTENTS, TFR_KINDS } from '../api';
import type { Point, Shape } from '../geo';
import type { Instant, TimeSpan } from '../time';

export type TfrKind = (typeof TFR_KINDS)[number];

export type Barred = (typeof BARRED)[number];

export type TfrExtent = (typeof TFR_EXTENTS)[number];

export interface Height {
  /** As published; FL180 is 18,000. Infinity when unlimited. */
  ft: number;
  datum: (typeof DATUMS)[number];
}

export interface Circle extends Point {
  radiusNm: number;
}

/** A piece of airspace. */
export interface Volume extends Shape {
  /** Absent when not stated, which counts as the surface. */
  floor?: Height;
  /** Absent when not stated, which counts as unlimited. */
  ceiling?: Height;
}

export interface TfrArea extends Volume {
  /** Present when the polygon is one whole circle. */
  circle?: Circle;
  /** When it is in effect. Never empty. */
  periods: TimeSpan[];
  /** The hours kept within those periods, in NOTAM form: "DLY 1300-0100". */
  schedule?: string;
  /** Present only where it differs from the notice's: read it through `barredFrom`. */
  barred?: Barred;
  /** Each period's end is an estimate. */
  estimatedEnd?: boolean;
}

export interface Tfr {
  /** "6/4199". */
  id: string;
  /** The place: "Palm Beach, FL". */
  name: string;
  /** The state's code, where the notice gives one. */
  region?: string;
  kind: TfrKind;
  /** In the notice's own words. */
  reason?: string;
  /** In its strictest area. */
  barred: Barred;
  extent: TfrExtent;
  areas: TfrArea[];
  /** Absent when already in effect. */
  activeFrom?: Instant;
  /** Absent when in effect until further notice. */
  activeTo?: Instant;
  /** The notice, with its parts joined. Empty for a record that came without it. */
  text: string;
}

export interface TfrDecodeError {
  refused: 'too-large' | 'entities' | 'unreadable';
  message: string;
}
