import type { StationRecord } from '@preflight/core/api';
import { distanceToLegNm, legsOf, pointsAlong, type Point } from '@preflight/core/geo';
import { CORRIDOR_STATIONS_NM } from '@preflight/core/planning';
import { toIso } from '@preflight/core/time';
import { MAX_OBSERVATION_AGE, NEIGHBOUR_NM } from '@preflight/core/verdict';
import type { Clock } from '../context';
import type { Sources } from '../sources';
import type { RawReport } from '../sources/weather/bulkFile';
import { isInFile } from '../sources/weather/tafs';
import type { AreaPart } from './area';
import type { Places, Site } from './places';
import { statusOf } from './status';

const STEP_NM = 30;

const textOf = ([at, raw]: RawReport) => ({ raw, at: toIso(at) });

/** The stations that report around an airport, or along a route with their forecasts too. */
export function neighbourPart(
  { mirrors }: Sources,
  places: Places,
  clock: Clock
): AreaPart<StationRecord> {
  const { metar, taf } = mirrors;

  function sitesNear(path: Point[], withinNm: number): Site[] {
    const found = legsOf(path.length > 1 ? path : [...path, ...path]).flatMap((leg) => {
      const [points, reachNm] =
        path.length > 1 ? [pointsAlong(leg, STEP_NM), withinNm + STEP_NM / 2] : [path, withinNm];
      const candidates = new Set(
        points.flatMap((point) => places.sitesAround.metar(point, reachNm))
      );
      return [...candidates].filter((site) => distanceToLegNm(site, leg) <= withinNm);
    });
    return [...new Set(found)];
  }

  return {
    status: () => statusOf('neighbours', metar.status()),
    near(path, id) {
      const own = id && places.find(id).stationId;
      return sitesNear(path, id ? NEIGHBOUR_NM : CORRIDOR_STATIONS_NM).flatMap((site) => {
        const [report] = metar.entries.get(site.stationIcao);
        const [forecast] = id ? [] : taf.entries.get(site.stationIcao);
        const isSilent =
          !report || (clock() - report[0] > MAX_OBSERVATION_AGE && !isInFile(forecast));
        if (isSilent || site.stationIcao === own) return [];
        return {
          ...site,
          metar: textOf(report),
          taf: isInFile(forecast) ? textOf(forecast) : undefined,
        };
      });
    },
  };
}
