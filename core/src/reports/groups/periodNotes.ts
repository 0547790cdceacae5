import type { Instant, TimeSpan } from '../../time';
import { formatDegrees, formatHeight, formatPressure, type Units } from '../../units';
import { DD, HH, MM, timeNear } from '../dates';
import { windText } from '../plain/elements';
import { dayTimeText, listed } from '../plain/sentences';
import { LOCATION, locationText } from '../remarks/places';
import { ALL_TIME } from '../scan/unreadChanges';
import { note, type NoteWording, type Parts } from '../scan/reader';
import { NO_TEXT } from '../span';
import { DAY_HOURS } from './changes';
import { DEGREES, PLAIN_WIND, plainWind } from './wind';

const ICING = [
  'trace icing or none',
  'light mixed icing',
  'light rime icing in cloud',
  'light clear icing in precipitation',
  'moderate mixed icing',
  'moderate rime icing in cloud',
  'moderate clear icing in precipitation',
  'severe mixed icing',
  'severe rime icing in cloud',
  'severe clear icing in precipitation',
];

const TURBULENCE = [
  'no turbulence',
  'light turbulence',
  'occasional moderate turbulence in clear air',
  'frequent moderate turbulence in clear air',
  'occasional moderate turbulence in cloud',
  'frequent moderate turbulence in cloud',
  'occasional severe turbulence in clear air',
  'frequent severe turbulence in clear air',
  'occasional severe turbulence in cloud',
  'frequent severe turbulence in cloud',
];

/** The base is in hundreds of feet and the depth in thousands; a depth of 0 runs to the tops. */
function layerText([, code, base, depth]: Parts, what: string | undefined, units: Units): string {
  if (code === '0' && Number(base) === 0 && depth === '0') return what ?? '';
  const baseFt = Number(base) * 100;
  const bottom = baseFt === 0 ? 'the surface' : formatHeight(baseFt, units);
  const top = depth === '0' ? 'the cloud tops' : formatHeight(baseFt + Number(depth) * 1000, units);
  return `${what} from ${bottom} to ${top}`;
}

const icing = note({
  kind: 'icing',
  topic: 'hazard',
  label: 'Icing',
  starts: '6',
  pattern: /6(\d)(\d{3})(\d)/,
  describe: (parts, { units }) => layerText(parts, ICING[Number(parts[1])], units),
});

const turbulence = note({
  kind: 'turbulence',
  topic: 'hazard',
  label: 'Turbulence',
  starts: '5',
  pattern: /5([\dX])(\d{3})(\d)/,
  describe: (parts, { units }) =>
    layerText(parts, TURBULENCE[Number(parts[1])] ?? 'extreme turbulence', units),
});

const lowestAltimeter = note({
  kind: 'lowestAltimeter',
  topic: 'pressure',
  label: 'Lowest altimeter',
  starts: 'Q',
  pattern: /QNH([23]\d{3})INS/,
  describe: ([, hundredths], { units }) => formatPressure(Number(hundredths) / 100, units),
});

/** The hours that a note applies to. It may be empty. */
export const WHEN = `(?: ${DAY_HOURS}| (AFT|TIL) ${DD}${HH}${MM}?Z?)?`;

export function whenText(parts: Parts, wording: NoteWording): string {
  const [fromDay, fromHour, toDay, toHour, word, day, hour, minute] = parts;
  if (word)
    return ` ${word === 'AFT' ? 'after' : 'until'} ${dayTimeText(wording, day, hour, minute)}`;
  if (!fromDay) return '';
  return ` from ${dayTimeText(wording, fromDay, fromHour)} to ${dayTimeText(wording, toDay, toHour)}`;
}

function whenSpan(parts: Parts, at: Instant): TimeSpan {
  const [fromDay, fromHour, toDay, toHour, word, day, hour, minute] = parts;
  const limit = word ? timeNear(at, day, hour, minute) : NaN;
  if (word) return word === 'AFT' ? { from: limit, to: Infinity } : { from: -Infinity, to: limit };
  if (!fromDay) return ALL_TIME;
  return { from: timeNear(at, fromDay, fromHour), to: timeNear(at, toDay, toHour) };
}

/** The military's "WND 27010KT AFT 0614" and "WND 240V300". */
const laterWind = note({
  kind: 'laterWind',
  topic: 'wind',
  label: 'Wind note',
  starts: 'W',
  pattern: `WND ?(?:${PLAIN_WIND}|(${DEGREES})V(${DEGREES}))${WHEN}`,
  read: (parts, { period, at }, span) => {
    if (!period || !parts[2]) return;
    const wind = plainWind(parts.slice(1), span);
    (period.laterWinds ??= []).push({ ...whenSpan(parts.slice(7), at), wind });
  },
  describe: (parts, wording) => {
    const [, , speed, , , from, to, ...when] = parts;
    const wind = speed
      ? windText(plainWind(parts.slice(1), NO_TEXT), wording.units)
      : `varying between ${formatDegrees(Number(from))} and ${formatDegrees(Number(to))}`;
    return wind + whenText(when, wording);
  },
});

/** "TS OMTNS NE AFT 2119": storms over the mountains, which are near the field and not at it. */
export const mountainStorms = note({
  kind: 'mountainStorms',
  topic: 'hazard',
  label: 'Thunderstorms',
  starts: 'T',
  pattern: `TS((?: DSNT)? OMTNS${LOCATION})${WHEN}`,
  read: (_, { conditions }, span) => {
    (conditions.weather ??= []).push({ intensity: undefined, vicinity: true, codes: ['TS'], span });
  },
  describe: ([, where = '', ...when], wording) =>
    locationText(where, wording).trim() + whenText(when, wording),
});

const STRENGTHS: Record<string, string> = {
  MOD: 'moderate',
  'MOD/SEV': 'moderate to severe',
  SEV: 'severe',
};

/** Australia's "FM061400 MOD TURB BLW 5000FT TILL061800". Its FM starts no period. */
export const timedTurbulence = note({
  kind: 'timedTurbulence',
  topic: 'hazard',
  label: 'Turbulence',
  starts: 'FMS',
  pattern: `(?:FM ?${DD}${HH}${MM} )?(MOD/SEV|MOD|SEV) TURB (?:BLW|BLO) (\\d{3,5}) ?FT(?: (?:TILL|TL) ?${DD}${HH}${MM})?`,
  wholeReport: true,
  describe: ([, day, hour, minute, strength = '', feet, endDay, endHour, endMinute], wording) =>
    listed([
      `${STRENGTHS[strength]} turbulence below ${formatHeight(Number(feet), wording.units)}`,
      day && `from ${dayTimeText(wording, day, hour, minute)}`,
      endDay && `until ${dayTimeText(wording, endDay, endHour, endMinute)}`,
    ]),
});

const WIND_CHANGE = `(BECMG|TEMPO) ${DAY_HOURS}|FM${DD}${HH}${MM}`;
const ONLY_WIND = '(?= (?:BECMG|TEMPO|FM\\d|PROB|QNH|RMK|T[XN])|$)';

/** New Zealand's "2000FT WIND 34020KT BECMG 0612/0614 35045KT". Its changes are not the surface's. */
export const windAloft = note({
  kind: 'windAloft',
  topic: 'wind',
  label: 'Wind aloft',
  starts: '2',
  pattern: `2000 ?FT WIND:? ${PLAIN_WIND}((?: (?:${WIND_CHANGE}) ${PLAIN_WIND}${ONLY_WIND}){0,8})`,
  wholeReport: true,
  describe: (parts, wording) => {
    const said = (wind: Parts) => windText(plainWind(wind, NO_TEXT), wording.units);
    const changes = [
      ...(parts[5] ?? '').matchAll(new RegExp(`(?:${WIND_CHANGE}) ${PLAIN_WIND}`, 'g')),
    ];
    const later = changes.map(([, word, ...rest]) => {
      const [day, hour, minute, ...wind] = rest.slice(4);
      if (!word) return `${said(wind)} from ${dayTimeText(wording, day, hour, minute)}`;
      const manner = word === 'BECMG' ? 'becoming' : 'temporarily';
      return `${manner} ${said(wind)}${whenText(rest.slice(0, 4), wording)}`;
    });
    return listed(
      [`at ${formatHeight(2000, wording.units)}, ${said(parts.slice(1))}`, ...later],
      '; '
    );
  },
});

export const PERIOD_NOTES = [
  windAloft,
  mountainStorms,
  lowestAltimeter,
  icing,
  turbulence,
  laterWind,
  timedTurbulence,
];
