import { destination } from '../../src/geo';
import { MINUTE, toIso } from '../../src/time';

export const NONE = { sigmet: [], cwa: [], gairmet: [], pirep: [] };

/** A reply for each of the four sources, with these records. */
export const repliesOf = (records, now) =>
  Object.fromEntries(
    Object.entries({ ...NONE, ...records }).map(([source, data]) => [
      source,
      { data, status: { source, ok: true, fetchedAt: toIso(now) } },
    ])
  );

/** A square 20 nm across, whose middle is `westNm` west of a place. */
export function square(place, westNm = 0) {
  const middle = destination(place, 270, westNm);
  return [45, 135, 225, 315]
    .map((course) => destination(middle, course, 10 * Math.SQRT2))
    .map(({ lat, lon }) => [lat, lon]);
}

/** In force from `from` minutes after `now`, until `to` minutes after it. */
export const area = (raw, outline, now, { from = -5, to = 115, ...more } = {}) => ({
  raw,
  validFrom: toIso(now + from * MINUTE),
  validTo: toIso(now + to * MINUTE),
  outlines: outline ? [outline] : [],
  ...more,
});
