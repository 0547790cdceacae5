import type { MetarRecord, MetarReply, NearbyReply, TafReply } from '@preflight/core/api';
import { distanceNm, type Point } from '@preflight/core/geo';
import { decodeMetar, decodeTaf, metarToRecord, tafToRecords } from '@preflight/core/reports';
import { NEAREST_TAF_NM } from '@preflight/core/sources';
import { DAY, fromIso, HOUR, toIso, type Instant } from '@preflight/core/time';
import { MAX_OBSERVATION_AGE } from '@preflight/core/verdict';
import type { Clock } from '../context';
import type { Sources } from '../sources';
import type { RawReport } from '../sources/weather/bulkFile';
import { isInFile, ISSUES_TAFS_FOR } from '../sources/weather/tafs';
import type { Place, Places } from './places';
import { statusOf } from './status';

/** A station that has been quiet for longer has no conditions to show in a list. */
const SILENT_AFTER = 3 * HOUR;
const NEARBY_NM = 50;

const tenths = (value: number) => Math.round(value * 10) / 10;

// A report names only a day of the month, so it is decoded against the feed's full date.
const metarRecord = (stationIcao: string, [at, raw]: RawReport): MetarRecord => {
  const record = metarToRecord(decodeMetar(raw, at));
  return { ...record, stationIcao, observedAt: record.observedAt ?? toIso(at) };
};

function stationIdsOf(asked: Place[]) {
  const renamed = asked.flatMap(({ id, stationId = id }) =>
    id === stationId ? [] : [[id, stationId]]
  );
  return renamed.length > 0 ? Object.fromEntries(renamed) : undefined;
}

export function weatherReplies({ mirrors, history }: Sources, places: Places, clock: Clock) {
  const latestMetar = (stationId?: string) =>
    stationId ? history.reportsOf(stationId)[0] : undefined;
  const isWithin = (ms: number, report?: [at: Instant, raw?: string]) =>
    report !== undefined && clock() - report[0] <= ms;

  function tafOf(stationIcao = '') {
    const [report] = mirrors.taf.entries.get(stationIcao);
    const periods = isInFile(report) ? tafToRecords(decodeTaf(report[1], report[0])) : [];
    return periods.map((period) => ({ ...period, stationIcao }));
  }

  /** The report of the nearest station that has one. */
  function nearest<Report>(
    { id: forAirport, position }: Place,
    radiusNm: number,
    reportOf: (stationIcao: string) => Report | undefined
  ) {
    const sites = (position ? places.sitesAround(position, radiusNm) : [])
      .map((site) => ({ ...site, nm: distanceNm(position!, site) }))
      .filter(({ nm }) => nm <= radiusNm)
      .sort((a, b) => a.nm - b.nm);
    for (const { stationIcao, name: stationName, nm } of sites) {
      const report = reportOf(stationIcao);
      if (report) return [{ forAirport, stationIcao, stationName, distanceNm: tenths(nm), report }];
    }
    return [];
  }

  function currentMetar(stationIcao: string) {
    const report = latestMetar(stationIcao);
    return isWithin(MAX_OBSERVATION_AGE, report) ? metarRecord(stationIcao, report!) : undefined;
  }

  function currentTaf(stationIcao: string) {
    const periods = tafOf(stationIcao);
    return periods.some(({ to }) => fromIso(to) > clock()) ? periods : undefined;
  }

  return {
    /** Each station's latest report, whatever its age, and any others of the last `hours`. */
    metar(ids: string[], hours = 0): MetarReply {
      const asked = ids.map(places.find);
      const stationIds = new Set(asked.flatMap(({ stationId }) => stationId ?? []));
      const data = [...stationIds].flatMap((stationId) =>
        history
          .reportsOf(stationId)
          .filter((report, index) => index === 0 || (hours > 0 && isWithin(hours * HOUR, report)))
          .map((report) => metarRecord(stationId, report))
      );
      const lacking = asked.filter(
        ({ stationId }) => !isWithin(MAX_OBSERVATION_AGE, latestMetar(stationId))
      );
      const status = statusOf(
        'metar',
        mirrors.metar.status(),
        mirrors.metar.gapFor([...stationIds])
      );
      const isSilent = ({ stationId }: Place) => !isWithin(DAY, latestMetar(stationId));
      return {
        data,
        status,
        stationIds: stationIdsOf(asked),
        notIssued: status.ok ? lacking.filter(isSilent).map(({ id }) => id) : [],
        substitutes: lacking.flatMap((place) => nearest(place, NEARBY_NM, currentMetar)),
      };
    },

    taf(ids: string[]): TafReply {
      const asked = ids.map(places.find);
      const lacking = asked.filter(
        ({ stationId = '' }) => !isInFile(mirrors.taf.entries.get(stationId)[0])
      );
      const stationIds = asked.map(({ stationId }) => stationId);
      const status = mirrors.taf.status();
      const isSilent = ({ stationId = '' }: Place) =>
        !isWithin(ISSUES_TAFS_FOR, mirrors.taf.entries.get(stationId)[0]);
      return {
        data: [...new Set(stationIds)].flatMap((id) => tafOf(id)),
        status: statusOf('taf', status, mirrors.taf.gapFor(stationIds)),
        stationIds: stationIdsOf(asked),
        notIssued: status.fetchedAt ? lacking.filter(isSilent).map(({ id }) => id) : [],
        substitutes: lacking.flatMap((place) => nearest(place, NEAREST_TAF_NM, currentTaf)),
      };
    },

    nearby(centre: Point): NearbyReply {
      const status = statusOf('metar', mirrors.metar.status());
      const data = places.stationsWithin(centre, NEARBY_NM).flatMap(({ id, ...near }) => {
        const report = latestMetar(id);
        // The list keeps retired stations, so it is relied on only when the reports are missing.
        if (!report && (status.ok || !places.isListedForMetar(id))) return [];
        const shown = report && (!status.ok || isWithin(SILENT_AFTER, report));
        return {
          ...near,
          stationIcao: id,
          distanceNm: tenths(near.distanceNm),
          bearingDeg: Math.round(near.bearingDeg) % 360,
          metar: shown ? metarRecord(id, report) : undefined,
        };
      });
      return { data, status };
    },
  };
}
