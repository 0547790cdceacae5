import type { Point, Shape } from '../geo';
import type { Instant, TimeSpan } from '../time';

export const TFR_KINDS = [
  'security',
  'vip',
  'hazard',
  'space',
  'air-show',
  'gathering',
  'other',
] as const;
export type TfrKind = (typeof TFR_KINDS)[number];

/** `procedure` is a standing area that pilots may enter by following its rules: the DC SFRA. */
export const BARRED = ['everyone', 'drones', 'procedure'] as const;
export type Barred = (typeof BARRED)[number];

/**
 * - `drawn`: `areas` is all of it.
 * - `undrawn`: it describes an area that could not be drawn, so `areas` is empty or incomplete.
 * - `general`: a text-only notice with no area of its own, such as the nationwide stadium rule.
 */
export const TFR_EXTENTS = ['drawn', 'undrawn', 'general'] as const;
export type TfrExtent = (typeof TFR_EXTENTS)[number];

/** Above ground, above sea level, or a flight level. */
export const DATUMS = ['AGL', 'MSL', 'FL'] as const;

export interface Height {
  /** As published; FL180 is 18,000. Infinity when unlimited. */
  ft: number;
  datum: (typeof DATUMS)[number];
}

export interface Circle extends Point {
  radiusNm: number;
}

export interface TfrArea extends Shape {
  /** Present when the polygon is one whole circle. */
  circle?: Circle;
  /** Absent when not stated, which counts as the surface. */
  floor?: Height;
  /** Absent when not stated, which counts as unlimited. */
  ceiling?: Height;
  /** When it is in effect. Never empty. */
  periods: TimeSpan[];
  /** The hours kept within those periods, in NOTAM form: "DLY 1300-0100". */
  schedule?: string;
  /** Present only where it differs from the notice's: read it through `barredFrom`. */
  barred?: Barred;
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

export interface TfrRefusal {
  refused: 'too-large' | 'entities' | 'unreadable';
  message: string;
}
