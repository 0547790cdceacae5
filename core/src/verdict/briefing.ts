import { advisoriesIn, type Advisories } from '../advisories';
import type { Airport } from '../airports/types';
import { readAirspace, type Airspace } from '../airspace';
import { proximityTo, type Proximity } from '../geo';
import { digest, notamFromRecord, type Notam } from '../notams';
import { decodeGuidance, metarFromRecord, tafFromRecords, type Metar, type Taf } from '../reports';
import {
  sourceStates,
  type AirportSnapshot,
  type AirportSourceName,
  type SourceState,
} from '../sources';
import { tfrFromRecord, tfrsAmong, tfrsNear, type Tfr, type TfrArea } from '../tfrs';
import { fromIso, type Instant } from '../time';
import { neighboursOf, type Neighbour } from './neighbours';
import { timelineOf, type Timeline } from './timeline';

export interface LocatedTfr {
  tfr: Tfr;
  /** Nearest first. */
  areas: { area: TfrArea; proximity: Proximity }[];
}

/** A snapshot, decoded. Nothing in it depends on the clock or on the pilot's minimums. */
export interface AirportBriefing extends Timeline {
  airport: Airport;
  takenAt: Instant;
  sources: SourceState[];
  /** Newest first. */
  observations: Metar[];
  taf?: Taf;
  /** It has sent one in the last 24 hours, or that is not known. */
  issuesMetar: boolean;
  issuesTaf: boolean;
  /** In digest order. */
  notams: Notam[];
  /** Nearest first, after any whose outline is unknown. */
  tfrs: LocatedTfr[];
  /** The special-use areas over it. */
  airspace: Airspace[];
  advisories: Advisories;
  /** Nearest first. */
  neighbours: Neighbour[];
}

const LISTED_TFR_NM = 30;

function locate(tfr: Tfr, airport: Airport): LocatedTfr {
  const areas = tfr.areas.map((area) => ({ area, proximity: proximityTo(area, airport) }));
  return { tfr, areas: areas.sort((a, b) => a.proximity.distanceNm - b.proximity.distanceNm) };
}

const remoteness = ({ tfr, areas }: LocatedTfr) =>
  tfr.extent === 'undrawn' ? -1 : (areas[0]?.proximity.distanceNm ?? Number.MAX_VALUE);

function decode(snapshot: AirportSnapshot): AirportBriefing {
  const { airport, metar, taf, notam, tfr } = snapshot;
  const takenAt = fromIso(snapshot.takenAt);
  const issuesMetar = !metar.notIssued?.length;
  const guidance = snapshot.guidance?.data[0];
  const observations = (issuesMetar ? metar.data : [])
    .map((record) => metarFromRecord(record, takenAt))
    .sort((a, b) => (b.observedAt ?? takenAt) - (a.observedAt ?? takenAt));
  const ownTaf = tafFromRecords(taf.data, takenAt);
  const notams = digest(
    notam.data.map((record) => notamFromRecord(record, takenAt)),
    takenAt
  );
  const listed = [...tfr.data, ...(snapshot.stadium?.data ?? [])].map(tfrFromRecord);
  // A TFR can reach the NOTAMs before it reaches the FAA's list.
  const unlisted = tfrsAmong(notams).filter(
    ({ id }) => !id || !listed.some((one) => one.id === id)
  );

  return {
    airport,
    takenAt,
    sources: sourceStates(snapshot),
    airspace: readAirspace(snapshot.airspace, takenAt),
    advisories: advisoriesIn(snapshot),
    neighbours: neighboursOf(snapshot, takenAt),
    ...timelineOf(observations[0], [ownTaf, guidance && decodeGuidance(guidance.raw)]),
    observations,
    taf: ownTaf,
    issuesMetar,
    issuesTaf: ownTaf !== undefined || !taf.notIssued?.length,
    notams,
    tfrs: [...listed, ...tfrsNear(unlisted, [airport], LISTED_TFR_NM)]
      .map((one) => locate(one, airport))
      .sort((a, b) => remoteness(a) - remoteness(b)),
  };
}

const decoded = new WeakMap<AirportSnapshot, AirportBriefing>();

/** Each snapshot is decoded once, however often it is asked for. */
export function decodeSnapshot(snapshot: AirportSnapshot): AirportBriefing {
  const briefing = decoded.get(snapshot) ?? decode(snapshot);
  decoded.set(snapshot, briefing);
  return briefing;
}

export const sourceIn = ({ sources }: AirportBriefing, name: AirportSourceName): SourceState =>
  sources.find((source) => source.name === name)!;
