import type { MetarRecord, MetarReply, NearbyReply, TafReply } from '@preflight/core/api';
import { distanceNm, type Point } from '@preflight/core/geo';
import { decodeMetar, decodeTaf, metarToRecord, tafToRecords } from '@preflight/core/reports';
import { fromIso, HOUR, toIso } from '@preflight/core/time';
import { MAX_OBSERVATION_AGE } from '@preflight/core/verdict';
import type { Clock } from '../context';
import type { Sources } from '../sources';
import type { RawReport } from '../sources/weather/bulkFile';
import { isInFile } from '../sources/weather/tafs';
import type { Place, Places, Site } from './places';
import { statusOf } from './status';

/** A station that has been quiet for longer has no conditions to show in a list. */
const SILENT_AFTER = 3 * HOUR;
const NEARBY_NM = 50;
const SUBSTITUTE_TAF_NM = 25;

const tenths = (value: number) => Math.round(value * 10) / 10;

// A report names only a day of the month, so it is decoded against the feed's full date.
const metarRecord = (stationIcao: string, [at, raw]: RawReport): MetarRecord => {
  const record = metarToRecord(decodeMetar(raw, at));
  return { ...record, stationIcao, observedAt: record.observedAt ?? toIso(at) };
};

const periodsOfReport = new WeakMap<RawReport, TafReply['data']>();

/** One TAF stands in for every small field around it, so it is decoded once. */
function tafRecords(stationIcao: string, report: RawReport): TafReply['data'] {
  const periods =
    periodsOfReport.get(report) ??
    tafToRecords(decodeTaf(report[1], report[0])).map((period) => ({ ...period, stationIcao }));
  periodsOfReport.set(report, periods);
  return periods;
}

type Near = Site & { distanceNm: number };

const substitute = <Report>(place: Place, near: Near, report: Report) => ({
  forAirport: place.id,
  stationIcao: near.stationIcao,
  stationName: near.name,
  distanceNm: tenths(near.distanceNm),
  report,
});

function stationIdsOf(asked: Place[]) {
  const renamed = asked.flatMap(({ id, stationId = id }) =>
    id === stationId ? [] : [[id, stationId]]
  );
  return renamed.length > 0 ? Object.fromEntries(renamed) : undefined;
}

export function weatherReplies({ mirrors, history }: Sources, places: Places, clock: Clock) {
  const latestMetar = (stationId?: string) =>
    stationId ? history.reportsOf(stationId)[0] : undefined;
  const isWithin = (ms: number, report?: RawReport) =>
    report !== undefined && clock() - report[0] <= ms;

  function tafOf(stationIcao = '') {
    const [report] = mirrors.taf.entries.get(stationIcao);
    return isInFile(report) ? tafRecords(stationIcao, report) : [];
  }

  /** Nearest first. */
  function reportingNear({ position }: Place, kind: 'metar' | 'taf', radiusNm: number): Near[] {
    if (!position) return [];
    return places.sitesAround[kind](position, radiusNm)
      .map((site) => ({ ...site, distanceNm: distanceNm(position, site) }))
      .filter((near) => near.distanceNm <= radiusNm)
      .sort((a, b) => a.distanceNm - b.distanceNm);
  }

  function nearestMetar(place: Place) {
    for (const near of reportingNear(place, 'metar', NEARBY_NM)) {
      const report = latestMetar(near.stationIcao);
      if (report && isWithin(MAX_OBSERVATION_AGE, report)) {
        return [substitute(place, near, metarRecord(near.stationIcao, report))];
      }
    }
    return [];
  }

  function nearestTaf(place: Place) {
    for (const near of reportingNear(place, 'taf', SUBSTITUTE_TAF_NM)) {
      const periods = tafOf(near.stationIcao);
      if (periods.some(({ to }) => fromIso(to) > clock()))
        return [substitute(place, near, periods)];
    }
    return [];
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
      return {
        data,
        status: statusOf('metar', mirrors.metar.status(), mirrors.metar.gapFor([...stationIds])),
        stationIds: stationIdsOf(asked),
        substitutes: lacking.flatMap(nearestMetar),
      };
    },

    taf(ids: string[]): TafReply {
      const asked = ids.map(places.find);
      const lacking = asked.filter(
        ({ stationId = '' }) => !isInFile(mirrors.taf.entries.get(stationId)[0])
      );
      const listKnown = places.hasStationList();
      const gap =
        lacking.length > 0 && !listKnown
          ? `No TAF was found for ${lacking[0]?.id}, and the station list that says whether it issues one could not be read.`
          : mirrors.taf.gapFor(asked.map(({ stationId }) => stationId));
      return {
        data: [...new Set(asked.map(({ stationId }) => stationId))].flatMap((id) => tafOf(id)),
        status: statusOf('taf', mirrors.taf.status(), gap),
        stationIds: stationIdsOf(asked),
        notIssued: lacking
          .filter(
            ({ station, stationId = '' }) =>
              listKnown && !station?.issuesTaf && !mirrors.taf.entries.has(stationId)
          )
          .map(({ id }) => id),
        substitutes: lacking.flatMap(nearestTaf),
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
