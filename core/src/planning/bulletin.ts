import { DAY, HOUR, MINUTE, type Instant, type TimeSpan } from '../time';

/** Degrees true that it blows from, and knots. Light and variable is 0 kt. */
export interface Wind {
  fromDeg: number;
  kt: number;
}

/** An FB winds-aloft bulletin. */
export interface Bulletin {
  basedOn: Instant;
  use: TimeSpan;
  levelsFt: number[];
  /** Each site's wind at each level; undefined where none is published. */
  sites: Map<string, (Wind | undefined)[]>;
}

const BASED_ON = /DATA BASED ON (\d\d)(\d\d)(\d\d)Z/;
const VALID = /VALID (\d\d)(\d\d)(\d\d)Z +FOR USE (\d\d)(\d\d)-(\d\d)(\d\d)Z/;
const LEVELS_LINE = /^FT +\d/;
const SITE_LINE = /^[A-Z0-9]{3} /;

const sinceMidnight = (hours?: string, minutes?: string) =>
  Number(hours) * HOUR + Number(minutes) * MINUTE;
const aheadTo = (timeOfDay: number, from: Instant) => (((timeOfDay - from) % DAY) + DAY) % DAY;

/** The last such day of a month, up to the day after `near`. */
function onDay([, day, hours, minutes]: string[], near: Instant): Instant | undefined {
  for (let back = -1; back < 62; back++) {
    const midnight = (Math.floor(near / DAY) - back) * DAY;
    if (new Date(midnight).getUTCDate() === Number(day)) {
      return midnight + sinceMidnight(hours, minutes);
    }
  }
  return undefined;
}

/** "2918-03" is 290° at 18 kt. From 100 kt, 50 is added to the tens of degrees. */
function readWind(group: string): Wind | undefined {
  if (!/^\d{4}(?:[+-]?\d\d)?$/.test(group)) return undefined;
  if (group.startsWith('9900')) return { fromDeg: 0, kt: 0 };
  const [tens, kt] = [Number(group.slice(0, 2)), Number(group.slice(2, 4))];
  if (tens <= 36) return { fromDeg: tens * 10, kt };
  return tens >= 51 && tens <= 86 ? { fromDeg: (tens - 50) * 10, kt: kt + 100 } : undefined;
}

/** Undefined when the text is no bulletin. `now` is any time in the month after its issue. */
export function decodeBulletin(raw: string, now: Instant): Bulletin | undefined {
  const lines = raw.split(/\r*\n/);
  const header = lines.findIndex((line) => LEVELS_LINE.test(line));
  const [run, valid] = [BASED_ON.exec(raw), VALID.exec(raw)];
  const basedOn = run && onDay(run, now);
  if (header < 0 || !valid || !basedOn) return undefined;
  const validAt = onDay(valid, basedOn + DAY);
  if (!validAt || validAt < basedOn) return undefined;

  // The hours of use have no day: they surround the valid time.
  const from = validAt - aheadTo(validAt, sinceMidnight(valid[4], valid[5]));
  const to = from + aheadTo(sinceMidnight(valid[6], valid[7]), from);

  // A group ends under the end of its level, and a blank column is a level not forecast.
  const columns = [...lines[header]!.matchAll(/\d+/g)].map((level) => ({
    ft: Number(level[0]),
    end: level.index + level[0].length,
  }));
  const sites: Bulletin['sites'] = new Map();
  for (const line of lines.slice(header + 1).filter((text) => SITE_LINE.test(text))) {
    const groups = columns.map(({ end }, at) => line.slice(columns[at - 1]?.end ?? 3, end));
    sites.set(
      line.slice(0, 3),
      groups.map((group) => (group.startsWith(' ') ? readWind(group.trim()) : undefined))
    );
  }
  return { basedOn, use: { from, to }, levelsFt: columns.map(({ ft }) => ft), sites };
}

/** A bulletin's text with only some of its sites. */
export function keepSites(raw: string, ids: ReadonlySet<string>): string {
  const lines = raw.split(/\r*\n/);
  const header = lines.findIndex((line) => LEVELS_LINE.test(line));
  return lines.filter((line, at) => at <= header || ids.has(line.slice(0, 3))).join('\n');
}
