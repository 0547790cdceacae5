import type { Point } from '../geo';

/** `3951N10440W` or `395100.20N1044000.50W`. The FAA rounds seconds up to 60. */
export const POSITION =
  /\b([0-8]\d)([0-5]\d)((?:[0-5]\d|60)(?:\.\d{1,3})?)?([NS]) ?\/?([01]\d\d)([0-5]\d)((?:[0-5]\d|60)(?:\.\d{1,3})?)?([EW])/;

export function readPosition(text: string): Point | undefined {
  const match = POSITION.exec(text);
  if (!match) return undefined;
  const degrees = (at: number, negative: string) =>
    (Number(match[at]) + Number(match[at + 1]) / 60 + Number(match[at + 2] ?? 0) / 3600) *
    (match[at + 3] === negative ? -1 : 1);
  const [lat, lon] = [degrees(1, 'S'), degrees(5, 'W')];
  const isBlank = lat === 0 && lon === 0;
  return Math.abs(lon) <= 180 && !isBlank ? { lat, lon } : undefined;
}
