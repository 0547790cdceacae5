import { isUnderFaa, type Airport } from '@preflight/core/airports';
import type { StationRecord } from '@preflight/core/api';
import { bearingDeg, distanceNm, type Point } from '@preflight/core/geo';
import { directory } from '../directory';
import { HttpError } from '../http';
import type { Sources } from '../sources';
import { ALL_STATIONS } from '../sources/weather/stations';
import { indexPlaces } from './placeIndex';

/** Identifiers get reused, so a station with an airport's local one must also be at it. */
const SAME_FIELD_NM = 5;

const unknownAirport = (id: string) =>
  new HttpError(404, 'unknown_airport', `No airport or station has the identifier ${id}.`);

export function findAirport(id: string): Airport {
  const airport = directory.find(id);
  if (!airport) throw unknownAirport(id);
  return airport;
}

/** An airport, or a weather station that is not at one. */
export interface Place {
  /** As asked for. */
  id: string;
  position?: Point;
  /** The weather service's identifier, if it may have one. */
  stationId?: string;
  elevationFt?: number;
}

interface NearStation {
  id: string;
  name: string;
  distanceNm: number;
  bearingDeg: number;
  airportId?: string;
}

/** Where a station that reports is. */
type Site = Omit<StationRecord, 'metar' | 'taf' | 'guidance'>;

/** Joins the airport directory to the weather service's stations. */
export function createPlaces({ mirrors }: Sources) {
  const stations = mirrors.stations.entries.derive(() => {
    const all = mirrors.stations.entries.get(ALL_STATIONS);
    const byId = new Map(all.map((station) => [station.id, station]));
    const byFaa = new Map(all.filter(({ faa }) => faa).map((station) => [station.faa, station]));
    const placed = all.flatMap(({ id, name, position }) =>
      position ? { id, name, ...position } : []
    );
    return { byId, byFaa, around: indexPlaces(placed) };
  });
  const reporting = [mirrors.metar, mirrors.taf, mirrors.guidance ?? []].flat();
  const reports = (id: string) => reporting.some(({ entries }) => entries.has(id));

  /** The list lags behind the reports: new stations are often missing from it. */
  function stationIdOf(airport: Airport): string | undefined {
    const { byId, byFaa } = stations();
    const { icao, faa } = airport;
    const local = faa && isUnderFaa(airport) ? [`K${faa}`, byFaa.get(faa)?.id] : [];
    const isHere = (id: string) => {
      const position = byId.get(id)?.position;
      return position ? distanceNm(position, airport) <= SAME_FIELD_NM : id === `K${faa}` && !icao;
    };
    const ids = [icao, ...local.filter((id) => id && id !== icao && isHere(id))];
    const known = ids.filter((id) => id !== undefined);
    return known.find(reports) ?? known.find((id) => byId.has(id));
  }

  function find(id: string): Place {
    const { byId } = stations();
    const airport = directory.find(id);
    const isStation = airport?.id !== id && (byId.has(id) || reports(id));
    if (!airport && !isStation) throw unknownAirport(id);
    const stationId = airport && !isStation ? stationIdOf(airport) : id;
    const station = stationId ? byId.get(stationId) : undefined;
    const { elevationFt } = airport ?? station ?? {};
    return { id, stationId, elevationFt, position: airport ?? station?.position };
  }

  /** Nearest first. */
  function stationsWithin(centre: Point, radiusNm: number): NearStation[] {
    const near = new Map<string, NearStation>();
    for (const { airport, ...position } of directory.within(centre, radiusNm)) {
      const id = stationIdOf(airport);
      if (!id || (near.has(id) && airport.id !== id)) continue;
      near.set(id, { id, name: airport.name, airportId: airport.id, ...position });
    }
    for (const { id, name, ...position } of stations().around(centre, radiusNm)) {
      const nm = distanceNm(centre, position);
      if (nm <= radiusNm && !near.has(id))
        near.set(id, { id, name, distanceNm: nm, bearingDeg: bearingDeg(centre, position) });
    }
    return [...near.values()].sort((a, b) => a.distanceNm - b.distanceNm);
  }

  /** A station that the list lacks is placed by its airport. */
  function siteOf(stationIcao: string): Site | undefined {
    const { name = stationIcao, position, elevationFt } = stations().byId.get(stationIcao) ?? {};
    const listed = position && { stationIcao, name, ...position, elevationFt };
    const airport = listed?.elevationFt === undefined ? directory.find(stationIcao) : undefined;
    if (airport?.icao !== stationIcao) return listed;
    const { lat, lon } = airport;
    return { stationIcao, name: airport.name, lat, lon, elevationFt: airport.elevationFt };
  }

  let index = { stamp: '', around: indexPlaces<Site>([]) };

  /** The sites with a report of any kind within a radius, and a few more. */
  function sitesAround(centre: Point, radiusNm: number): Site[] {
    const stamp = [mirrors.stations, ...reporting].map(({ entries }) => entries.version).join();
    if (stamp !== index.stamp) {
      const ids = new Set(reporting.flatMap(({ entries }) => entries.keys()));
      const sites = [...ids].flatMap((id) => siteOf(id) ?? []);
      index = { stamp, around: indexPlaces(sites) };
    }
    return index.around(centre, radiusNm);
  }

  return {
    find,
    siteOf,
    sitesAround,
    stationsWithin,
    isListedForMetar: (id: string) => stations().byId.get(id)?.issuesMetar ?? false,
  };
}

export type Places = ReturnType<typeof createPlaces>;
