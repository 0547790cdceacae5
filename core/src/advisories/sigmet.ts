import { wrapDegrees } from '../geo';
import { clockNear, timeNear } from '../reports';
import type { Instant, TimeSpan } from '../time';
import { HAZARD_WORDS, isConvective, readHazard } from './hazards';
import { readHeights } from './heights';
import { COMPASS_POINTS, oneLine } from './text';
import type { Advisory, Movement } from './types';

const KMH_PER_KT = 1.852;
/** For a line or a point that states no width. */
const USUAL_REACH_NM = 10;

const SERIES = String.raw`[A-Z]{3,8} \d{1,3}|[A-Z]{0,2} ?\d{1,3}[A-Z]?`;
const HEADING = new RegExp(
  String.raw`(?:\b(?<issuer>(?!SIG[CEW]\b)[A-Z]{3,4})\d? )?\b(?<convective>CONVECTIVE )?U?(?<product>SIGMET|CWA) (?<series>${SERIES}) (?:COR )?VALID:? ?(?:UNTIL )?(?<first>\d{6}|\d{4})Z?(?: ?/ ?(?<last>\d{6})Z?)?`
);
const CANCELLATION = new RegExp(
  String.raw`\b(?:CWA (\d{3}) (?:IS |HAS BEEN )?)?(?:CNCL|CNL|CANCEL(?:L?ED)?)\b(?:(?: [A-Z]{3,4}\d?)? (?:SIGMET|CWA|CWSU) (${SERIES})\b)?`
);

const dated = (stamp: string, near: Instant) =>
  stamp.length === 4
    ? clockNear(near, stamp.slice(0, 2), stamp.slice(2))
    : timeNear(near, stamp.slice(0, 2), stamp.slice(2, 4), stamp.slice(4));

const isTime = (stamp = '') => /^(?:0[1-9]|[12]\d|3[01])?(?:[01]\d|2[0-4])[0-5]\d$/.test(stamp);

/** U.S. products give only their end, and start at the time in the bulletin's heading. */
function readValidity(first: string, last: string | undefined, before: string, now: Instant) {
  const start = last ? first : before.match(/\b\d{6}\b/g)?.at(-1);
  const from = start && isTime(start) ? dated(start, now) : undefined;
  const end = last ?? first;
  return { from: from ?? -Infinity, to: isTime(end) ? dated(end, from ?? now) : Infinity };
}

/** "MOV FROM 21025KT" is where it comes from, and "MOV E 30KT" is where it goes. */
function readMovement(body: string): Movement | undefined {
  const from = /\bMOV(?:G|ING)? ?(?:(?:FROM|FM) |(?=\d{5}))(\d{3})\/? ?(\d{2,3}) ?KT/.exec(body);
  if (from) return { towardDeg: wrapDegrees(Number(from[1]) + 180), speedKt: Number(from[2]) };
  const [, point = '', speed, unit] =
    /\bMOV(?:G|ING)? ([NSEW]{1,3})(?![A-Z])(?: ?(?:AT )?(\d{1,3}) ?(KT|KM))?/.exec(body) ?? [];
  if (COMPASS_POINTS.includes(point)) {
    const speedKt = speed ? Number(speed) / (unit === 'KM' ? KMH_PER_KT : 1) : undefined;
    return { towardDeg: COMPASS_POINTS.indexOf(point) * 22.5, speedKt };
  }
  return /\bSTNR|\bMOVG? LTL\b|\bLTL MOV/.test(body) ? {} : undefined;
}

export function reachOf(body: string): number {
  const across = /(\d{1,3}) ?NM WIDE?\b|\bD(?:IAM(?:ETER)? ?)?(\d{1,3})(?: ?NM)?\b/.exec(body);
  const radius = /\bWI (\d{1,3}) ?NM OF\b/.exec(body);
  if (across) return Number(across[1] ?? across[2]) / 2;
  return radius ? Number(radius[1]) : USUAL_REACH_NM;
}

export const looksLikeAdvisory = (raw: string): boolean => HEADING.test(oneLine(raw));

/** Reads the text of a SIGMET or a CWA. Its outline comes from the feed. */
export function decodeAdvisory(raw: string, now: Instant): Advisory {
  const text = oneLine(raw);
  const heading = HEADING.exec(text);
  const { issuer, convective, product, series, first, last } = heading?.groups ?? {};
  const before = text.slice(0, heading?.index ?? 0);
  const body = text
    .slice(before.length + (heading?.[0].length ?? 0))
    .replace(/\bOUTLOOK VALID\b.*/, '')
    .trim();
  const named = readHazard(body);
  const hazard = convective ? 'thunderstorm' : (named?.hazard ?? 'unknown');
  const cancellation = CANCELLATION.exec(body);
  const cancels = cancellation && cancellation.index < (named?.at ?? Infinity);
  // A ceiling's height is not the advisory's, and a storm's only height is its top.
  const heights = hazard === 'ifr' ? {} : readHeights(body);
  const valid: TimeSpan = first
    ? readValidity(first, last, before, now)
    : { from: -Infinity, to: Infinity };
  const kind = (product ?? /\bCWA\b/.exec(text)?.[0]) === 'CWA' ? 'cwa' : 'sigmet';
  const title = kind === 'cwa' ? 'CWA' : convective ? 'Convective SIGMET' : 'SIGMET';
  return {
    kind,
    raw,
    name: [issuer, title, series].filter(Boolean).join(' '),
    issuer,
    series,
    hazard,
    phenomenon: named?.hazard === hazard ? named.phenomenon : HAZARD_WORDS[hazard],
    body,
    valid,
    ...heights,
    ...(isConvective(hazard) && {
      baseFt: undefined,
      topFt: heights.topFt ?? heights.baseFt,
      topAbove: heights.topAbove ?? (heights.topFt === undefined && heights.baseFt !== undefined),
    }),
    movement: readMovement(body),
    cancels: cancels ? { series: cancellation[1] ?? cancellation[2] } : undefined,
    shapes: [],
    reachNm: 0,
  };
}
