import type { RoutePoint } from '@preflight/core/api';
import type { MapBox, Point } from '@preflight/core/geo';
import type { AreaMark, DotMark } from '@preflight/core/planning';
import type { Frame } from '@network/planning';

/** Width ÷ height. */
export const MAP_ASPECT = 1.15;
export const OVERLAY_OPACITY = 0.6;
/** Appended to a colour to let the map show through it. */
export const SEE_THROUGH = '33';

/** What the route map draws, on a phone or in the preview. */
export interface RouteScene {
  label: string;
  box: MapBox;
  /** The great circles, in short steps. */
  path: Point[];
  stops: RoutePoint[];
  areas: AreaMark[];
  dots: DotMark[];
  frame?: Frame;
}
