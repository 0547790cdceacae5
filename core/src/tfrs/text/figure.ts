import { distanceNm, type Point, type Ring } from '../../geo';
import { arcCorners, circleOutline, cornerOutline } from '../outline';
import type { Circle } from '../types';
import type { Token } from './tokens';

export interface Figure {
  polygon: Ring;
  circle?: Circle;
}

/** `figure` is absent when the tokens up to `next` could not be drawn. */
interface Reading {
  figure?: Figure;
  next: number;
}

const MAX_CORNERS = 2000;
const JOINING_WORDS = new Set(
  'A AN AND AIRSPACE AREA AT BACK BEGINNING DCT DIRECT FM FOR FROM LINE OF PORTION PSN THAT THE THEN THENCE TO WI WITHIN'.split(
    ' '
  )
);
/** "(DEN090012.5)": the last position again, as a radial and distance. */
const RESTATEMENT = /\([^()]{0,40}\)/g;

/** Whether only joining words stand before a token. "Along the border to" is more than that. */
export const followsDirectly = (token: Token | undefined): token is Token =>
  token !== undefined &&
  (token.gap.replace(RESTATEMENT, ' ').match(/[A-Z0-9]+/g) ?? []).every((word) =>
    JOINING_WORDS.has(word)
  );

const positionAt = (tokens: Token[], at: number): Point | undefined => {
  const token = tokens[at];
  return followsDirectly(token) && token.kind === 'position' ? token.point : undefined;
};

export function readCircle(tokens: Token[], at: number, radiusNm: number): Reading {
  const centre = positionAt(tokens, at + 1);
  if (!centre) return { next: at + 1 };
  const circle = { ...centre, radiusNm };
  return { figure: { circle, polygon: circleOutline(circle) }, next: at + 2 };
}

/** An end this far off its arc means a mistyped position or radius. */
const liesOn = (circle: Circle, end: Point) =>
  Math.abs(distanceNm(circle, end) - circle.radiusNm) <= 0.5 + circle.radiusNm / 10;

/** Corners and arcs, from the position at `at` round to the point of origin. */
export function readBoundary(tokens: Token[], at: number, origin: Point): Reading {
  const corners = [origin];
  let arc: { circle: Circle; clockwise: boolean } | undefined;
  let next = at + 1;
  let closed = false;

  for (let token = tokens[next]; followsDirectly(token); token = tokens[++next]) {
    if (token.kind === 'arc') {
      const centre = positionAt(tokens, ++next);
      if (!centre || arc) return { next };
      arc = { circle: { ...centre, radiusNm: token.nm }, clockwise: token.clockwise };
      continue;
    }
    if (token.kind === 'heights') {
      // An outline that just stops is whole only if it was announced as an area.
      closed ||= tokens[at - 1]?.kind === 'opening' && followsDirectly(tokens[at]);
    }
    if (token.kind !== 'position' && token.kind !== 'closing') break;

    const [last, corner] = [corners[corners.length - 1]!, 'point' in token ? token.point : origin];
    if (arc) {
      if (!liesOn(arc.circle, last) || !liesOn(arc.circle, corner)) return { next };
      corners.push(...arcCorners(last, corner, arc.circle, arc.clockwise));
      arc = undefined;
    }
    if (corners.push(corner) > MAX_CORNERS) return { next };
    closed = corner.lat === origin.lat && corner.lon === origin.lon;
  }

  const distinct = new Set(corners.map(({ lat, lon }) => `${lat},${lon}`)).size;
  const whole = closed && !arc && distinct >= 3;
  return { figure: whole ? { polygon: cornerOutline(corners) } : undefined, next };
}
