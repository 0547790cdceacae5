// One scale for every kind of runway report: the condition code, from 0 (closed) to 6 (dry), as
// the runway condition assessment matrix assigns it.
import type { RunwayState } from '../../reports';
import type { CoverKind, RunwayCondition } from '../types';
import { oppositeEnd, runwayEndsIn } from './runways';

export const WORST_USABLE_CODE = 3;

export const CODE_FOR_BRAKING: Record<string, number> = {
  'GOOD TO MEDIUM': 4,
  'MEDIUM TO GOOD': 4,
  'MEDIUM TO POOR': 2,
  'POOR TO MEDIUM': 2,
  GOOD: 5,
  MEDIUM: 3,
  FAIR: 3,
  POOR: 1,
  'LESS THAN POOR': 0,
  ZERO: 0,
  NIL: 0,
};

/** Wet ice is 1: only a reported code or nil braking closes a runway. */
const CODE_FOR_COVER: Record<CoverKind, number> = {
  ice: 1,
  slush: 2,
  water: 2,
  snow: 3,
  mud: 3,
  soft: 3,
  slippery: 3,
};

export interface Cover {
  kind: CoverKind;
  percent: number;
  /** Loose, and 1/8 inch (3 mm) deep or less. */
  thin?: boolean;
}

/** The matrix gives no code to a runway with this much of it covered, or less. */
const SPARSE_PERCENT = 25;

/** The least friction coefficient of codes 2 to 5. */
const FRICTION_STEPS = [0.26, 0.3, 0.36, 0.4];

interface SurfaceReport extends Pick<RunwayCondition, 'brakingAction' | 'friction'> {
  codes?: number[];
  /** What lies on each part of the runway that is reported by itself. */
  parts?: Cover[][];
}

function worstCover(parts: Cover[][]): CoverKind | undefined {
  return parts
    .map((covers) => covers.filter(({ thin, kind }) => !thin || kind === 'ice'))
    .filter((covers) => covers.reduce((sum, { percent }) => sum + percent, 0) > SPARSE_PERCENT)
    .flatMap((covers) => covers.map(({ kind }) => kind))
    .sort((a, b) => CODE_FOR_COVER[a] - CODE_FOR_COVER[b])[0];
}

/** Published codes already allow for what lies on the runway. Braking and friction can lower them. */
export function assessSurface(report: SurfaceReport): Omit<RunwayCondition, 'runwayEnds'> {
  const { codes = [], brakingAction, friction, parts = [] } = report;
  const cover = codes.length > 0 ? undefined : worstCover(parts);
  const worst = Math.min(
    ...codes,
    CODE_FOR_BRAKING[brakingAction ?? ''] ?? Infinity,
    friction === undefined ? Infinity : 1 + FRICTION_STEPS.filter((at) => friction >= at).length,
    cover ? CODE_FOR_COVER[cover] : Infinity
  );
  const worstCode = Number.isFinite(worst) ? worst : undefined;
  return { codes, worstCode, brakingAction, friction, cover };
}

const COVER_FOR_DEPOSIT: Record<number, CoverKind> = {
  2: 'water',
  4: 'snow',
  5: 'snow',
  6: 'slush',
  7: 'ice',
  8: 'snow',
  9: 'ice',
};
const PERCENT_FOR_EXTENT: Record<number, number> = { 1: 10, 2: 25, 5: 50 };
export const BRAKING_ESTIMATES = ['POOR', 'MEDIUM TO POOR', 'MEDIUM', 'GOOD TO MEDIUM', 'GOOD'];
const [WET, COMPACTED_SNOW, NOT_IN_USE, THIN_MM] = [2, 8, 99, 3];

/** A METAR's runway state on the same scale. A runway that is not in use has code 0. */
export function conditionOfState(state: RunwayState): RunwayCondition {
  const { runway = '', deposit = 0, extent = 9, depth, friction = 99 } = state;
  const kind = COVER_FOR_DEPOSIT[deposit];
  const thin =
    depth === undefined ? deposit === WET : depth <= THIN_MM && deposit !== COMPACTED_SNOW;
  const named = runwayEndsIn(runway);
  const assessed = assessSurface({
    brakingAction: BRAKING_ESTIMATES[friction - 91],
    friction: friction > 0 && friction <= 90 ? friction / 100 : undefined,
    parts: kind && [[{ kind, percent: PERCENT_FOR_EXTENT[extent] ?? 100, thin }]],
  });
  return {
    ...assessed,
    runwayEnds: [...named, ...named.map(oppositeEnd)],
    allRunways: runway === 'ALL',
    worstCode: depth === NOT_IN_USE ? 0 : assessed.worstCode,
  };
}
