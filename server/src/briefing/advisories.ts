import {
  advisoryFromRecord,
  bearsUntil,
  driftNm,
  FREEZING_LINE_NM,
  isConvective,
  PIREP_RADIUS_NM,
  type Advisory,
} from '@preflight/core/advisories';
import { distanceToLegNm, passesWithin, type Leg, type Point } from '@preflight/core/geo';
import type { Clock } from '../context';
import { directory } from '../directory';
import type { Sources } from '../sources';
import { ALL } from '../sources/advisories/rows';
import { WEATHER_SERVICE } from '../sources/upstream';
import { airportsAlong, latitudeTest, legsAlong } from './placeIndex';
import { statusOf } from './status';

/** Storm areas this near are sent, to be drawn even where they change no verdict. */
const STORMS_SHOWN_NM = 50;
/** An advisory with no outline may lie this far from a place that its text names. */
const UNDRAWN_NM = 200;
const REGION_SAMPLE_NM = 50;

function marginOf(advisory: Advisory): number {
  const { hazard, reachNm } = advisory;
  if (isConvective(hazard)) return reachNm + Math.max(STORMS_SHOWN_NM, driftNm(advisory, Infinity));
  return hazard === 'freezingLevel' && reachNm > 0 ? FREEZING_LINE_NM : reachNm;
}

/** Convective SIGMETs are issued for these states. */
const reachesLower48 = (path: Point[]) =>
  airportsAlong(legsAlong(path), REGION_SAMPLE_NM).some(
    ([at]) => at?.country === 'US' && at.region !== 'AK' && at.region !== 'HI'
  );

/** Goes by the U.S. navaids in its outline's text, or else by the country that issued it. */
function mayConcern({ kind, body, issuer = '', raw }: Advisory, legs: Leg[]): boolean {
  const isDomestic = kind !== 'sigmet' || /\bKKCI\b|\bVALID UNTIL\b/.test(raw);
  const outline = /\bFROM (.*?) (?:AREA|LINE|OCNL|ISOL|SEV)\b/.exec(body)?.[1];
  const named = (isDomestic ? (outline?.match(/\b[A-Z]{3}\b(?! [A-Z])/g) ?? []) : [])
    .flatMap((code) => directory.find(code) ?? [])
    .filter(({ country }) => country === 'US');
  if (named.length > 0) {
    return named.some((place) => legs.some((leg) => distanceToLegNm(place, leg) <= UNDRAWN_NM));
  }
  const prefix = isDomestic ? (issuer === 'ZAN' ? 'PA' : 'K') : /^[CKY]|^../.exec(issuer)?.[0];
  const airports = airportsAlong(legs, REGION_SAMPLE_NM).flat();
  return airports.some(({ icao }) => icao?.startsWith(prefix ?? ''));
}

/** The parts of `/area` for the advisories and the pilot reports. */
export function advisoryParts({ mirrors }: Sources, clock: Clock) {
  function areasOf(kind: Advisory['kind']) {
    const mirror = mirrors[kind];
    const listed = mirror.entries.derive(() =>
      mirror.entries.get(ALL).map((record) => {
        const advisory = advisoryFromRecord(kind, record);
        const marginNm = marginOf(advisory);
        const mayReach = latitudeTest(record.outlines.flat(), marginNm);
        return { record, advisory, marginNm, mayReach, until: bearsUntil(advisory) };
      })
    );
    return {
      status: () => statusOf(kind, mirror.status()),
      near(path: Point[]) {
        const [legs, now] = [legsAlong(path), clock()];
        const concerns = (advisory: Advisory, marginNm: number) =>
          advisory.shapes.length === 0
            ? mayConcern(advisory, legs)
            : advisory.shapes.some((shape) =>
                legs.some((leg) => passesWithin(shape, leg, marginNm))
              );
        return listed()
          .filter(({ until, mayReach }) => until > now && mayReach(path))
          .filter(({ advisory, marginNm }) => concerns(advisory, marginNm))
          .map(({ record }) => record);
      },
    };
  }

  const pireps = mirrors.pirep.entries.derive(() =>
    mirrors.pirep.entries.get(ALL).map((record) => ({
      record,
      mayReach: latitudeTest([[record.lat, record.lon]], PIREP_RADIUS_NM),
    }))
  );

  return {
    sigmet: {
      ...areasOf('sigmet'),
      gap: (path: Point[]) =>
        mirrors.sigmet.memo().isOverdue && reachesLower48(path)
          ? `${WEATHER_SERVICE} has not sent this hour's convective SIGMETs.`
          : undefined,
    },
    cwa: areasOf('cwa'),
    gairmet: areasOf('gairmet'),
    pirep: {
      status: () => statusOf('pirep', mirrors.pirep.status()),
      near(path: Point[]) {
        const legs = legsAlong(path);
        return pireps()
          .filter(({ mayReach }) => mayReach(path))
          .map(({ record }) => record)
          .filter((record) => legs.some((leg) => distanceToLegNm(record, leg) <= PIREP_RADIUS_NM));
      },
    },
  };
}
