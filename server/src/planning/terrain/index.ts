import type { TerrainReply } from '@preflight/core/api';
import { legsOf, type Point } from '@preflight/core/geo';
import { routeLengthNm } from '@preflight/core/planning';
import { toIso } from '@preflight/core/time';
import { messageOf } from '../../errors';
import type { MirrorContext } from '../../sources/mirror';
import { promiseCache } from '../promiseCache';
import { routeSettings, terrainFolder } from '../settings';
import { groundAlong } from './corridor';
import { watchFolder } from './folder';
import { madeUpTerrain } from './madeUp';
import type { Square, SquareReader } from './square';

/** About 70 MB. */
const SQUARES_KEPT = 600;
const SHORTEST_STEP_NM = 1;
const MOST_STEPS = 1000;

const failure = (errorMessage: string): TerrainReply => ({
  data: [],
  status: { source: 'terrain', ok: false, errorMessage },
});

export function createTerrain({ env, demo, clock, log }: MirrorContext) {
  const invented = demo && !routeSettings(env).TERRAIN_DIR;
  const currentData = invented ? async () => madeUpTerrain : watchFolder(terrainFolder(env), log);
  const squares = promiseCache<Square>(SQUARES_KEPT);

  return async (route: Point[]): Promise<TerrainReply> => {
    const terrain = await currentData();
    if (!terrain) return failure('This server has no terrain data.');
    const read: SquareReader = (south, west) =>
      squares(`${terrain.version}/${south}/${west}`, () => terrain.readSquare(south, west));
    const stepNm = Math.max(SHORTEST_STEP_NM, routeLengthNm(route) / MOST_STEPS);
    try {
      const data = await Promise.all(legsOf(route).map((leg) => groundAlong(leg, stepNm, read)));
      return { data, status: { source: 'terrain', ok: true, fetchedAt: toIso(clock()) } };
    } catch (error) {
      log.warn({ source: 'terrain' }, `A terrain file could not be read: ${messageOf(error)}`);
      return failure("The server's terrain files could not be read.");
    }
  };
}
