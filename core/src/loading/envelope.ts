import { isPointInPolygon } from 'geolib';
import { Exact } from './exact';
import type { EnvelopePoint } from './types';

type Edge = [from: EnvelopePoint, to: EnvelopePoint];

const edgesOf = (corners: EnvelopePoint[]): Edge[] =>
  corners.map((corner, index) => [corner, corners[(index + 1) % corners.length] ?? corner]);

const isBetween = (value: Exact, a: Exact | number, b: Exact | number) =>
  value.gte(Exact.min(a, b)) && value.lte(Exact.max(a, b));

/** 0 on the edge's line, else ±1. Takes the moment, since a CG need not be a finite decimal. */
function sideOf([[armA, weightA], [armB, weightB]]: Edge, weight: Exact, moment: Exact): number {
  const along = moment.minus(weight.times(armA)).times(Exact.sub(weightB, weightA));
  return along.comparedTo(weight.minus(weightA).times(weight).times(Exact.sub(armB, armA)));
}

function isOnEdge(edge: Edge, weight: Exact, moment: Exact): boolean {
  const [[armA, weightA], [armB, weightB]] = edge;
  return (
    sideOf(edge, weight, moment) === 0 &&
    isBetween(weight, weightA, weightB) &&
    isBetween(moment, weight.times(armA), weight.times(armB))
  );
}

/** A point on the edge is within limits. geolib misses some, so edges are checked here. */
export function isInEnvelope(envelope: EnvelopePoint[], weight: Exact, moment: Exact): boolean {
  const point: EnvelopePoint = [moment.div(weight).toNumber(), weight.toNumber()];
  return (
    edgesOf(envelope).some((edge) => isOnEdge(edge, weight, moment)) ||
    isPointInPolygon(point, envelope)
  );
}

export interface CgLimits {
  forwardIn: number;
  aftIn: number;
}

/** Undefined above and below the envelope. */
export function cgLimitsAt(envelope: EnvelopePoint[], weight: Exact): CgLimits | undefined {
  const arms = edgesOf(envelope)
    .filter(
      ([[, weightA], [, weightB]]) => weightA !== weightB && isBetween(weight, weightA, weightB)
    )
    .map(([[armA, weightA], [armB, weightB]]) => {
      const share = weight.minus(weightA).div(Exact.sub(weightB, weightA));
      return share.times(Exact.sub(armB, armA)).plus(armA).toNumber();
    });
  return arms.length > 0 ? { forwardIn: Math.min(...arms), aftIn: Math.max(...arms) } : undefined;
}

const sideOfCorner = (edge: Edge, [arm, weight]: EnvelopePoint) =>
  sideOf(edge, new Exact(weight), Exact.mul(arm, weight));

const straddles = (edge: Edge, [from, to]: Edge) =>
  sideOfCorner(edge, from) * sideOfCorner(edge, to) < 0;

const touchesEdge = (edge: Edge, [arm, weight]: EnvelopePoint) =>
  !edge.some((end) => end[0] === arm && end[1] === weight) &&
  isOnEdge(edge, new Exact(weight), Exact.mul(arm, weight));

/** Rejects corners entered out of order, which would draw the wrong envelope. */
export function envelopeProblem(corners: EnvelopePoint[]): string | undefined {
  const edges = edgesOf(corners);
  if (edges.every((edge) => corners.every((corner) => sideOfCorner(edge, corner) === 0))) {
    return 'Enter at least 3 corners that enclose an area.';
  }
  const crossesItself = edges.some((a) =>
    edges.some((b) => (straddles(a, b) && straddles(b, a)) || touchesEdge(a, b[0]))
  );
  return crossesItself
    ? 'The outline crosses itself. List the corners in order around it.'
    : undefined;
}
