// Notices that are about an area: TFRs among the NOTAMs, and whatever is filed for a centre.
import type { Airport } from '../airports/types';
import { proximityTo } from '../geo';
import type { Notam } from '../notams';
import { heightMsl } from './activity';
import { areasInText, tfrOfNotam } from './decode';
import { circleOutline } from './outline';
import { positionsIn } from './text/tokens';
import type { Tfr, Volume } from './types';

/** An airport's flights stay this near it, and this low above it. */
export const FIELD_REACH_NM = 5;
const FIELD_HEIGHT_FT = 5000;

const TFR_WORDS =
  /\b(?:TEMPORARY|TEMPO)\s+(?:FLIGHT|FLT)\s+RESTRICTION|\b(?:91\.1(?:3[789]|4[135])|99\.7|93\.33\d)\b|\bSPECIAL\s+SECURITY\s+(?:INSTRUCTIONS|NOTICE)/i;
/** "AIRSPACE SEE FDC 7/0101 ZDV 91.137 HAZARDS" only points to one. */
const POINTER = /^.{0,40}\bSEE (?:FDC|NOTAM|[A-Z]{3} \d)/;
const GPS_TROUBLE =
  /\b(?:GPS|GNSS)\b[^.]{0,120}\b(?:NOT (?:BE )?(?:AVBL|AVAILABLE)|UNAVBL|UNAVAILABLE|UNREL(?:IABLE)?|INTERFERENCE|JAMMING|SPOOFING)\b/;
const GPS_RING = /(\d{1,3}) ?NM RADIUS AT (?:FL ?(\d{3})|(\d{1,5}) ?FT)/g;

/** Whether a text speaks of a flight restriction, rather than only of an area. */
export const isTfrNotice = (text: string): boolean => TFR_WORDS.test(text);

/** The TFRs that notices hold. A procedure or a closure that only cites one holds none. */
export const tfrsAmong = (notams: Notam[]): Tfr[] =>
  notams.flatMap((notam) => {
    if (notam.type === 'OBSTACLE' || !isTfrNotice(notam.body)) return [];
    const tfr = tfrOfNotam(notam);
    const restricts = notam.type === 'RESTRICTION' || notam.type === 'AIRSPACE';
    return tfr.areas.length > 0 || (restricts && !POINTER.test(notam.body)) ? [tfr] : [];
  });

export const isGpsInterference = ({ type, body }: Notam): boolean =>
  type !== 'OTHER' && !/\b(?:RWY|RNAV|RNP)\b/.test(body.slice(0, 40)) && GPS_TROUBLE.test(body);

/** GPS interference is a cone, given as a radius at each height. The widest low ring counts. */
function gpsArea({ body }: Notam): Volume | undefined {
  const rings = [...body.matchAll(GPS_RING)]
    .map(([, nm, level, feet]) => ({ nm: Number(nm), ft: Number(feet ?? `${level}00`) }))
    .sort((a, b) => a.ft - b.ft);
  const ring = rings.findLast(({ ft }) => ft <= FIELD_HEIGHT_FT) ?? rings[0];
  const [centre] = ring?.nm ? positionsIn(body) : [];
  return ring && centre && { polygon: circleOutline({ ...centre, radiusNm: ring.nm }) };
}

/** The airspace that a notice describes. Empty when it gives no position. */
export function areasOfNotice(notam: Notam): Volume[] {
  const cone = isGpsInterference(notam) ? gpsArea(notam) : undefined;
  return cone ? [cone] : areasInText(notam.body, { from: -Infinity, to: Infinity }).areas;
}

/** Whether an area lies over or beside a field, at the heights of its flights. */
export const reachesField = (area: Volume, airport: Airport, reachNm = FIELD_REACH_NM): boolean =>
  (!area.floor ||
    heightMsl(area.floor, airport.elevationFt) <= airport.elevationFt + FIELD_HEIGHT_FT) &&
  proximityTo(area, airport).distanceNm <= reachNm;
