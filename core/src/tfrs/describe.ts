import type { Proximity } from '../geo';
import { expandContractions } from '../notams';
import { DAY, formatZuluAndLocal, type Instant, type TimeSpan } from '../time';
import { formatDistance, formatHeight, type Wording } from '../units';
import { activeSpans, scheduleUnread, tfrSpan } from './activity';
import { barredFrom } from './barred';
import { inTitleCase } from './text/place';
import type { Barred, Height, Tfr, TfrArea, TfrKind, Volume } from './types';

const KIND_NAMES: Record<TfrKind, string> = {
  security: 'Security',
  vip: 'VIP',
  hazard: 'Hazard',
  space: 'Space operations',
  'air-show': 'Air show or sports',
  gathering: 'Public gathering',
  stadium: 'Stadium',
  other: 'Special',
};
const BARRED_TEXTS: Record<Barred, string> = {
  everyone: 'Closed to all aircraft unless authorized',
  drones: 'Applies to drones only',
  procedure: 'Special procedures apply',
};
const STADIUM_RULE =
  'The standing stadium rule, from an hour before a game or race until an hour after it ends. Arrivals and departures that ATC authorizes are excepted.';
const COMPASS = 'north northeast east southeast south southwest west northwest'.split(' ');
/** A weekly schedule shows its next window well within this. */
const LOOK_AHEAD = 15 * DAY;

/** "VIP TFR 6/2548, Phoenix, AZ". */
export function tfrTitle({ kind, id, name, extent }: Tfr): string {
  const noun = extent === 'general' ? 'notice' : 'TFR';
  const what = kind === 'other' && noun === 'TFR' ? noun : `${KIND_NAMES[kind]} ${noun}`;
  return `${id && id !== name ? `${what} ${id}` : what}, ${name}`;
}

export function describeReason({ kind, reason }: Tfr): string | undefined {
  if (kind === 'stadium') return STADIUM_RULE;
  if (!reason) return undefined;
  // An event's name holds no shorthand: "Sun 'N Fun" is not about Sunday.
  if (kind === 'air-show') return inTitleCase(reason);
  return expandContractions(reason.replace(/\bACT$/, 'ACTIVITY'));
}

/** Whom it bars from this area, or as a whole if it has none. */
export const describeBarred = (tfr: Tfr, area?: TfrArea): string =>
  tfr.extent === 'general' && tfr.barred === 'everyone'
    ? 'Has no area of its own: read it to see whether it applies'
    : BARRED_TEXTS[area ? barredFrom(tfr, area) : tfr.barred];

function heightText({ ft, datum }: Height, { units }: Wording): string {
  if (datum === 'FL') return `FL${String(Math.round(ft / 100)).padStart(3, '0')}`;
  return `${formatHeight(ft, units)} ${datum}`;
}

/** "Surface to 3,000 ft AGL". */
export function describeHeights({ floor, ceiling }: Volume, wording: Wording): string {
  if (!floor && !ceiling) return 'Heights not stated';
  const bottom = floor?.ft ? heightText(floor, wording) : 'Surface';
  if (!ceiling) return `${bottom} and up, top not stated`;
  if (ceiling.ft === Infinity) return `${bottom} and up, unlimited`;
  return `${bottom} to ${heightText(ceiling, wording)}`;
}

function spanText({ from, to }: TimeSpan, { timeZone }: Wording, now: Instant): string {
  const at = (instant: Instant) => formatZuluAndLocal(instant, timeZone, now);
  if (to <= now) return `Ended ${at(to)}`;
  const end = Number.isFinite(to) ? at(to) : 'further notice';
  return from <= now ? `In effect until ${end}` : `From ${at(from)} until ${end}`;
}

const lastEndOf = ({ periods }: TfrArea) =>
  periods.reduce((last, { to }) => Math.max(last, to), -Infinity);

function comingSpans(area: TfrArea, now: Instant): TimeSpan[] {
  if (!area.schedule || scheduleUnread(area)) return activeSpans(area, { from: now, to: Infinity });
  const from = area.periods
    .filter((period) => period.to > now)
    .reduce((first, period) => Math.min(first, Math.max(now, period.from)), Infinity);
  if (from === Infinity) return [];
  const horizon = from + LOOK_AHEAD;
  return activeSpans(area, { from, to: horizon }).map((span) =>
    span.to === horizon ? { ...span, to: lastEndOf(area) } : span
  );
}

/** "In effect until 21:00Z (14:00 local), and again at times until 28 Feb 21:00Z". */
export function describeTimes(area: TfrArea, wording: Wording, now: Instant): string {
  const [next, later] = comingSpans(area, now);
  if (!next) return 'No longer in effect';
  const estimate = area.estimatedEnd ? ' by estimate, as an event can run over' : '';
  const text = spanText(next, wording, now) + estimate;
  if (scheduleUnread(area)) return `${text}, at hours that could not be read (${area.schedule})`;
  const end = lastEndOf(area);
  const last = Number.isFinite(end)
    ? formatZuluAndLocal(end, wording.timeZone, now)
    : 'further notice';
  return later ? `${text}, and again at times until ${last}` : text;
}

/** The times of a notice as a whole, for one with no area. */
export const describeValidity = (tfr: Tfr, wording: Wording, now: Instant): string =>
  spanText(tfrSpan(tfr), wording, now);

/** "Overhead" or "3 nm north". */
export const describeProximity = ({ inside, distanceNm, bearingDeg }: Proximity): string =>
  inside
    ? 'Overhead'
    : `${formatDistance(Math.max(0.1, distanceNm))} ${COMPASS[Math.round(bearingDeg / 45) % 8]}`;
