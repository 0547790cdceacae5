import { METRES_PER_NAUTICAL_MILE } from '../../units';
import { markUnknown } from '../scan/periods';
import { group, type Parts } from '../scan/reader';
import type { Span, Wind } from '../types';

export const DEGREES = '(?:[0-2]\\d\\d|3[0-5]\\d|360)';

const SPEED = '(?:[12]\\d\\d|0?\\d\\d)';

const KNOTS_PER: Record<string, number> = {
  KT: 1,
  MPS: 3600 / METRES_PER_NAUTICAL_MILE,
  KMH: 1000 / METRES_PER_NAUTICAL_MILE,
};

export const toKnots = (speed: string | undefined, unit = 'KT'): number =>
  Number(speed) * (KNOTS_PER[unit] ?? 1);

/** Captures direction, speed, gust and unit. */
export const PLAIN_WIND = `(${DEGREES}|VRB)(${SPEED})(?:G(${SPEED}))?(KT|MPS|KMH)`;

const directionOf = (digits: string | undefined): number | 'VRB' | undefined =>
  digits === 'VRB' ? 'VRB' : digits === undefined ? undefined : Number(digits);

export const plainWind = ([direction, speed, gust, unit]: Parts, span: Span): Wind => ({
  directionDeg: directionOf(direction),
  speedKt: toKnots(speed, unit),
  gustKt: gust === undefined ? undefined : toKnots(gust, unit),
  span,
});

/** 27015G25KT, VRB02MPS, ///05KT, 240P99KT, and E27010KT for an estimate. */
const wind = group(
  '0123VE/',
  `E?(?:(${DEGREES}|VRB)|///)(P)?(${SPEED})(?:G(P)?(${SPEED}))?(KT|MPS|KMH)`,
  (parts, { conditions }, span) => {
    if (conditions.wind) return false;
    const unit = parts[6];
    conditions.wind = {
      directionDeg: directionOf(parts[1]),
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
  wind.variesDeg = [Number(parts[1]), Number(parts[2])];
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
      heightFt: Number(parts[1]) * 100,
      directionDeg: Number(parts[2]),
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

export const WIND_READERS = [wind, windVariation, windNotMeasured, forecastShear, runwayShear];
