import { GUIDANCE_GOOD_FOR, type GuidanceRecord, type StationRecord } from '@preflight/core/api';
import { distanceNm, distanceToLegNm, pointsAlong, type Point } from '@preflight/core/geo';
import { CORRIDOR_STATIONS_NM } from '@preflight/core/planning';
import { NEAREST_TAF_NM, speakersFor } from '@preflight/core/sources';
import { fromIso, toIso } from '@preflight/core/time';
import { MAX_OBSERVATION_AGE, NEIGHBOUR_NM } from '@preflight/core/verdict';
import type { Clock } from '../context';
import type { Sources } from '../sources';
import type { RawReport } from '../sources/weather/bulkFile';
import { isInFile } from '../sources/weather/tafs';
import { switchedOff, type AreaPart } from './area';
import { legsAlong } from './placeIndex';
import type { Places } from './places';
import { lastingStatus, statusOf } from './status';

const STEP_NM = 30;

const textOf = ([at, raw]: RawReport) => ({ raw, at: toIso(at) });

/** The parts of `/area` for the stations around an airport or along a route, and for guidance. */
export function stationParts({ mirrors }: Sources, places: Places, clock: Clock) {
  const { metar, taf, guidance } = mirrors;

  function metarOf(stationId: string) {
    const [latest] = metar.entries.get(stationId);
    return latest && textOf(latest);
  }

  function tafOf(stationId: string) {
    const [last] = taf.entries.get(stationId);
    return isInFile(last) ? textOf(last) : undefined;
  }

  function guidanceOf(stationId: string) {
    const [block] = guidance?.entries.get(stationId) ?? [];
    return block && clock() - block[0] <= GUIDANCE_GOOD_FOR ? textOf(block) : undefined;
  }

  const withForecasts = (station: StationRecord): StationRecord => ({
    ...station,
    taf: tafOf(station.stationIcao),
    guidance: guidanceOf(station.stationIcao),
  });
  const isReporting = ({ metar: last }: Pick<StationRecord, 'metar'>) =>
    last !== undefined && clock() - fromIso(last.at) <= MAX_OBSERVATION_AGE;
  const hasForecast = (stationId: string) => Boolean(tafOf(stationId) ?? guidanceOf(stationId));

  function stationsNear(path: Point[], withinNm: number): StationRecord[] {
    const sites = legsAlong(path).flatMap((leg) => {
      const [points, reachNm] =
        path.length > 1 ? [pointsAlong(leg, STEP_NM), withinNm + STEP_NM / 2] : [path, withinNm];
      const candidates = new Set(points.flatMap((point) => places.sitesAround(point, reachNm)));
      return [...candidates].filter((site) => distanceToLegNm(site, leg) <= withinNm);
    });
    return [...new Set(sites)].map((site) => ({ ...site, metar: metarOf(site.stationIcao) }));
  }

  /** An airport's neighbours, and those of them whose forecasts it needs. */
  function around(position: Point, id: string) {
    const { stationId = '', elevationFt } = places.find(id);
    const all = stationsNear([position], NEIGHBOUR_NM)
      .filter(({ stationIcao }) => stationIcao !== stationId)
      .sort((a, b) => distanceNm(position, a) - distanceNm(position, b));
    const speaking = (can: (station: StationRecord) => boolean) =>
      speakersFor({ ...position, elevationFt }, all.filter(can));
    const speakers =
      isReporting({ metar: metarOf(stationId) }) && hasForecast(stationId)
        ? []
        : [...speaking(isReporting), ...speaking(({ stationIcao }) => hasForecast(stationIcao))];
    const nearestTaf = tafOf(stationId)
      ? undefined
      : all.find((one) => distanceNm(position, one) <= NEAREST_TAF_NM && tafOf(one.stationIcao));
    return { all, speakers, nearestTaf };
  }

  function neighboursOf(position: Point, id: string): StationRecord[] {
    const { all, speakers, nearestTaf } = around(position, id);
    return all.flatMap((one) => {
      if (speakers.includes(one)) return withForecasts(one);
      if (one === nearestTaf) return { ...one, taf: tafOf(one.stationIcao) };
      return isReporting(one) ? one : [];
    });
  }

  const speakerIds = (position: Point, id: string) =>
    around(position, id).speakers.map(({ stationIcao }) => stationIcao);

  const neighbours: AreaPart<StationRecord> = {
    status: () => statusOf('neighbours', metar.status()),
    gap([position], id) {
      if (!id || ![metar, taf].some((mirror) => mirror.memo().unread?.length)) return undefined;
      const speakers = speakerIds(position!, id);
      return metar.gapFor(speakers) ?? taf.gapFor(speakers);
    },
    near: (path, id) =>
      id
        ? neighboursOf(path[0]!, id)
        : stationsNear(path, CORRIDOR_STATIONS_NM)
            .map(withForecasts)
            .filter((one) => isReporting(one) || (one.metar && one.taf)),
  };

  const ownGuidance: AreaPart<GuidanceRecord> | undefined = guidance && {
    airportsOnly: true,
    status: () => statusOf('guidance', lastingStatus(guidance, clock())),
    near([position], id) {
      const { stationId = '' } = places.find(id!);
      const block = guidanceOf(stationId);
      const site = places.siteOf(stationId) ?? { stationIcao: stationId, name: stationId };
      return block ? [{ lat: position!.lat, lon: position!.lon, ...site, ...block }] : [];
    },
    gap([position], id) {
      if (!guidance.memo().unread?.length) return undefined;
      const needed = [places.find(id!).stationId ?? '', ...speakerIds(position!, id!)];
      return guidance.gapFor(needed.filter((stationId) => !guidanceOf(stationId)));
    },
  };

  return { neighbours, guidance: ownGuidance ?? switchedOff('guidance') };
}
