import { METRES_PER_FOOT } from '../units';
import { readPosition } from './position';
import type { Notam, Obstacle } from './types';

export const OBSTACLE_KIND =
  /\b(?=[A-W][A-Z]{2})(?:WIND TURBINE FARM|WIND TURBINE|WIND FARM|WATER TOWER|POWER LINE|TOWER CRANE|MOORED BALLOON|CRANE|TOWER|ANTENNA|MAST|CHIMNEY|STACK|BLDG|BUILDING|RIG|TREE|POLE|CABLE|BRIDGE|SILO|TANK|BOOM|KITE|SHIP|VESSEL)S?\b/;

function feetOf(match: RegExpExecArray | null): number | undefined {
  if (!match) return undefined;
  return match[2] === 'M' ? Math.round(Number(match[1]) / METRES_PER_FOOT) : Number(match[1]);
}

/** Read on demand: only the headline needs it. */
export function obstacleOf({ type, body }: Notam): Obstacle | undefined {
  if (type !== 'OBSTACLE') return undefined;
  return {
    kind: OBSTACLE_KIND.exec(body)?.[0],
    position: readPosition(body),
    relativePosition: /\(([\d.]{1,6} ?(?:NM|FT) [NSEW]{1,3} [^()]{1,40})\)/.exec(body)?.[1],
    topFtMsl: feetOf(
      /\b(\d{1,5}(?:\.\d\d?)?) ?(FT|M)(?: A?MSL\b| \([\d.]{1,8}FT AGL| \(UNKNOWN)/.exec(body)
    ),
    heightFtAgl: feetOf(/\b(\d{1,5}(?:\.\d\d?)?) ?(FT|M) AGL\b/.exec(body)),
    unlit:
      /\b(?=[NOU])(?:NOT LGTD|NOT LIGHTED|UNLIT|UNLGTD|UNLIGHTED|U\/S|OTS|OUT OF SERVICE)\b/.test(
        body
      ),
  };
}
