import { METRES_PER_NAUTICAL_MILE } from '../../units';
import { digitsAt, parseDigits, upTo } from '../digits';
import { endGroup } from '../scan/cursor';
import { markUnknown } from '../scan/periods';
import { group, reader, type Parts } from '../scan/reader';
import type { Span, Wind } from '../types';

const MAX_DEGREES = 360;
const MAX_SPEED = 299;

export const DEGREES = `(?:${upTo(MAX_DEGREES)})`;
const SPEED = `(?:${upTo(MAX_SPEED)}|\\d\\d)`;

/** NaN where no unit stands. */
function knotsPerUnitAt(text: string, start: number): number {
  if (text.startsWith('KT', start)) return 1;
  if (text.startsWith('MPS', start)) return 3600 / METRES_PER_NAUTICAL_MILE;
  return text.startsWith('KMH', start) ? 1000 / METRES_PER_NAUTICAL_MILE : NaN;
}

const toKnots = (speed: string | undefined, unit = 'KT'): number =>
  parseDigits(speed) * knotsPerUnitAt(unit, 0);

/** Captures direction, speed, gust and unit. */
export const PLAIN_WIND = `(${DEGREES}|VRB)(${SPEED})(?:G(${SPEED}))?(KT|MPS|KMH)`;

/** 000 is for calm. With a speed, the weather service reads it as no steady direction. */
const directionOf = (degrees: number, speed: number): Wind['directionDeg'] =>
  degrees || (speed > 0 ? 'VRB' : 0);

export const plainWind = ([direction, speed, gust, unit]: Parts, span: Span): Wind => ({
  directionDeg:
    direction === 'VRB' ? 'VRB' : directionOf(parseDigits(direction), parseDigits(speed)),
  speedKt: toKnots(speed, unit),
  gustKt: gust === undefined ? undefined : toKnots(gust, unit),
  span,
});

/** A speed has two digits, or three if no gust or unit follows those. */
function speedLength(text: string, start: number): number {
  const third = text[start + 2];
  return third === 'K' || third === 'G' || third === 'M' ? 2 : 3;
}

/** 27015G25KT, VRB02MPS, ///05KT, 240P99KT, and E27010KT for an estimate. */
export const wind = reader('0123VE/', (cursor, start, { conditions }) => {
  if (conditions.wind) return false;
  const { text } = cursor;
  let at = text[start] === 'E' ? start + 1 : start;
  const degrees = digitsAt(text, at, 3);
  const steady = degrees <= MAX_DEGREES;
  const variable = !steady && text.startsWith('VRB', at);
  if (!steady && !variable && !text.startsWith('///', at)) return false;

  let aboveRange = text[at + 3] === 'P';
  at += aboveRange ? 4 : 3;
  let length = speedLength(text, at);
  const speed = digitsAt(text, at, length);
  at += length;

  let gust: number | undefined;
  if (text[at] === 'G') {
    const gustAboveRange = text[at + 1] === 'P';
    aboveRange ||= gustAboveRange;
    at += gustAboveRange ? 2 : 1;
    length = speedLength(text, at);
    gust = digitsAt(text, at, length);
    at += length;
  }

  const knots = knotsPerUnitAt(text, at);
  const valid = speed <= MAX_SPEED && (gust ?? 0) <= MAX_SPEED && knots > 0;
  const span = valid && endGroup(cursor, at + (knots === 1 ? 'KT' : 'MPS').length);
  if (!span) return false;
  conditions.wind = {
    directionDeg: steady ? directionOf(degrees, speed) : variable ? 'VRB' : undefined,
    speedKt: speed * knots,
    gustKt: gust === undefined ? undefined : gust * knots,
    bound: aboveRange ? 'more' : undefined,
    span,
  };
  return true;
});

/** 240V300. */
const windVariation = group('0123', `(${DEGREES})V(${DEGREES})`, (parts, draft, span) => {
  const { wind } = draft.conditions;
  if (!wind || wind.variesDeg) return false;
  wind.variesDeg = [parseDigits(parts[1]), parseDigits(parts[2])];
  wind.span = { start: wind.span.start, end: span.end };
  return true;
});

/** /////KT. A direction with no speed says nothing that can be used. */
const windNotMeasured = group(
  '0123/',
  /(?:\d{3}|\/{3})\/\/(?:G\/\/)?(?:KT|MPS|KMH)(?: \/{3}V\/{3})?/,
  (_, draft) => markUnknown(draft, 'wind')
);

/** WS020/27045KT, or WSCONDS when no height can be given. */
const forecastShear = group(
  'W',
  `WS(\\d{3})/(${DEGREES})(${SPEED})(KT|MPS)|WSCONDS`,
  (parts, { conditions }, span) => {
    const shear = parts[1] && {
      heightFt: parseDigits(parts[1]) * 100,
      directionDeg: parseDigits(parts[2]),
      speedKt: toKnots(parts[3], parts[4]),
    };
    (conditions.windShear ??= []).push({ ...shear, span });
  }
);

/** WS R30, WS RWY 09L, WS TKOF RWY27, WS ALL RWY. */
const runwayShear = group(
  'W',
  /WS (?:ALL RWYS?|(?:TKOF |LDG )?R(?:WY ?)?(\d\d[LCR]?(?: R\d\d[LCR]?){0,3}))/,
  (parts, { conditions }, span) => {
    for (const runway of (parts[1] ?? 'ALL').split(' R')) {
      (conditions.windShear ??= []).push({ runway, span });
    }
  }
);

export const RARE_WIND_READERS = [windVariation, windNotMeasured, forecastShear, runwayShear];
