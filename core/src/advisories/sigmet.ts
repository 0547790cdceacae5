import { wrapDegrees } from '../geo';
import { clockNear, pastTime, timeNear } from '../reports';
import { HOUR, type Instant, type TimeSpan } from '../time';
import { HAZARD_WORDS, isConvective, mentionsIn, readHazards } from './hazards';
import { hasHeights, readHeights } from './heights';
import { COMPASS_POINTS, oneLine, OUTLINE } from './text';
import type { Advisory, Movement, NamedHazard } from './types';

const KMH_PER_KT = 1.852;
/** For a line or a point that states no width. */
const USUAL_REACH_NM = 10;

const SERIES = String.raw`[A-Z]{3,8} \d{1,3}|[A-Z]{0,2} ?\d{1,3}[A-Z]?`;
const HEADING = new RegExp(
  String.raw`(?:\b(?<issuer>(?!SIG[CEW]\b|CNC?L\b)[A-Z]{3,4})\d? )?\b(?<convective>CONVECTIVE )?U?(?<product>SIGMET|CWA|AIRMET) (?<series>${SERIES}|SIERRA|TANGO|ZULU) (?:(?:COR|AMD|UPDT \d+) )*(?:FOR [A-Z ,./]{3,80}? )?VALID:? ?(?:UNTIL )?(?<first>\d{6}|\d{4})Z?(?: ?/ ?(?<last>\d{6})Z?)?`
);
const CANCELLATION = new RegExp(
  String.raw`\b(?:CWA (\d{3}) (?:IS |HAS BEEN )?)?(?:CNCL|CNL|CANCEL(?:L?ED)?)\b(?:(?: [A-Z]{3,4}\d?)? (?:SIGMET|AIRMET|CWA|CWSU) (${SERIES})\b)?`
);

const dated = (stamp: string, near: Instant) =>
  stamp.length === 4
    ? clockNear(near, stamp.slice(0, 2), stamp.slice(2))
    : timeNear(near, stamp.slice(0, 2), stamp.slice(2, 4), stamp.slice(4));

const isTime = (stamp = '') => /^(?:0[1-9]|[12]\d|3[01])?(?:[01]\d|2[0-4])[0-5]\d$/.test(stamp);

/** U.S. products give only their end, and start at the time in the bulletin's heading. */
function readValidity(first: string, last: string | undefined, before: string, now: Instant) {
  const start = last ? first : /.*\b(\d{6})Z?\b/.exec(before)?.[1];
  const from = start?.length === 6 && isTime(start) ? pastTime(now, start) : undefined;
  const end = last ?? first;
  if (!isTime(end)) return { from: from ?? -Infinity, to: Infinity };
  // With no start, an end is at most a few hours ahead, or else it is past.
  const near = from ?? (end.length === 4 ? now - 9 * HOUR : pastTime(now, end));
  return { from: from ?? -Infinity, to: dated(end, near) };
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
  return /\b(?:STNR|STATIONARY)|\bMOV(?:G|ING)? (?:LTL|LITTLE)\b|\b(?:LTL|LITTLE) MOV/.test(body)
    ? {}
    : undefined;
}

/** A line's width or a cell's diameter, in nm. */
export function sizeOf(body: string): number | undefined {
  const size = /(\d{1,3}) ?NM WIDE?\b|\bD(?:IAM(?:ETER)? ?)?(\d{1,3})(?: ?NM)?\b/.exec(body);
  return size ? Number(size[1] ?? size[2]) : undefined;
}

export function reachOf(body: string): number {
  const radius = /\bWI (\d{1,3}) ?NM OF\b/.exec(body)?.[1];
  return (sizeOf(body) ?? 2 * Number(radius ?? USUAL_REACH_NM)) / 2;
}

/** A cancellation may have no heading of its own. */
const BARE_CANCELLATION = new RegExp(
  String.raw`\b(?:CANCEL|CNC?L) (?:SIGMET|AIRMET|CWA) (?:${SERIES})\b`
);

export const looksLikeAdvisory = (raw: string): boolean =>
  [HEADING, BARE_CANCELLATION].some((pattern) => pattern.test(oneLine(raw)));

/** A CWA that cancels another may go on to warn of a new area, with its outline or its heights. */
function warnsAnew(body: string): boolean {
  const rest = body.slice(body.search(CANCELLATION));
  const words = rest.replace(OUTLINE, '');
  return mentionsIn(words).length > 0 && (words !== rest || hasHeights(readHeights(words)));
}

/** A storm's only height is its top. */
function asStorm({ baseFt, topFt, topAbove, ...storm }: NamedHazard): NamedHazard {
  const isAbove = topFt === undefined && baseFt !== undefined;
  return { ...storm, topFt: topFt ?? baseFt, topAbove: topAbove ?? isAbove };
}

/** Reads the text of a SIGMET, a CWA or an AIRMET. Its outline comes from the feed. */
export function decodeAdvisory(raw: string, now: Instant): Advisory<'sigmet' | 'cwa' | 'airmet'> {
  const text = oneLine(raw);
  // The heading after "CANCEL" is that of the advisory which ends.
  const heading = HEADING.exec(text.slice(0, BARE_CANCELLATION.exec(text)?.index));
  const { issuer, convective, product, series, first, last } = heading?.groups ?? {};
  const before = text.slice(0, heading?.index ?? 0);
  const body = text
    .slice(before.length + (heading?.[0].length ?? 0))
    .replace(/\b(?:OUTLOOK|OTLK) VALID\b.*/, '')
    .trim();
  const title = product ?? /\b(?:CWA|AIRMET|SIGMET)\b/.exec(text)?.[0] ?? 'SIGMET';
  const kind = title === 'CWA' ? 'cwa' : title === 'AIRMET' ? 'airmet' : 'sigmet';
  // A navaid may be called VIS.
  const words = body.replace(OUTLINE, '');
  const [named, ...further] = readHazards(words, kind === 'sigmet');
  const hazard = convective ? 'thunderstorm' : (named?.hazard ?? 'unknown');
  const gravest =
    named?.hazard === hazard
      ? named
      : { hazard, phenomenon: HAZARD_WORDS[hazard], ...readHeights(words) };
  const cancellation = CANCELLATION.exec(words);
  const cancels =
    cancellation &&
    mentionsIn(words.slice(0, cancellation.index)).length === 0 &&
    !(kind === 'cwa' && warnsAnew(body));
  const valid: TimeSpan = first
    ? readValidity(first, last, before, now)
    : { from: -Infinity, to: Infinity };
  return {
    kind,
    raw,
    name: [issuer, convective && 'Convective', title, series].filter(Boolean).join(' '),
    issuer,
    series,
    ...(isConvective(hazard) ? asStorm(gravest) : gravest),
    further,
    body,
    valid,
    movement: readMovement(body),
    cancels: cancels ? { series: cancellation[1] ?? cancellation[2] } : undefined,
    shapes: [],
    reachNm: 0,
  };
}
