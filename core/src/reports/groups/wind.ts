import { METRES_PER_NAUTICAL_MILE } from '../../units';
import { parseDigits } from '../digits';
import { markUnknown } from '../scan/periods';
import { group, type Parts } from '../scan/reader';
import type { Span, Wind } from '../types';

export const DEGREES = '(?:[0-2]\\d\\d|3[0-5]\\d|360)';

const SPEED = '(?:[12]\\d\\d|0?\\d\\d)';

const KNOTS_PER: Record<string, number> = {
  MPS: 3600 / METRES_PER_NAUTICAL_MILE,
  KMH: 1000 / METRES_PER_NAUTICAL_MILE,
};

const toKnots = (speed: string | undefined, unit = 'KT'): number =>
  unit === 'KT' ? parseDigits(speed) : parseDigits(speed) * (KNOTS_PER[unit] ?? NaN);

/** Captures direction, speed, gust and unit. */
export const PLAIN_WIND = `(${DEGREES}|VRB)(${SPEED})(?:G(${SPEED}))?(KT|MPS|KMH)`;

/** 000 is for calm. With a speed, the weather service reads it as no steady direction. */
function directionOf(digits: string | undefined, speed: string | undefined): Wind['directionDeg'] {
  if (digits === undefined || digits === 'VRB') return digits;
  return parseDigits(digits) || (parseDigits(speed) > 0 ? 'VRB' : 0);
}

export const plainWind = ([direction, speed, gust, unit]: Parts, span: Span): Wind => ({
  directionDeg: directionOf(direction, speed),
  speedKt: toKnots(speed, unit),
  gustKt: gust === undefined ? undefined : toKnots(gust, unit),
  span,
});

/** 27015G25KT, VRB02MPS, ///05KT, 240P99KT, and E27010KT for an estimate. */
export const wind = group(
  '0123VE/',
  `E?(?:(${DEGREES}|VRB)|///)(P)?(${SPEED})(?:G(P)?(${SPEED}))?(KT|MPS|KMH)`,
  (parts, { conditions }, span) => {
    if (conditions.wind) return false;
    const unit = parts[6];
    conditions.wind = {
      directionDeg: directionOf(parts[1], parts[3]),
      speedKt: toKnots(parts[3], unit),
      gustKt: parts[5] === undefined ? undefined : toKnots(parts[5], unit),
      bound: parts[2] || parts[4] ? 'more' : undefined,
      variesDeg: undefined,
      span,
    };
    return true;
  }
);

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
