// A SNOWTAM's coded items, put into the words of any other runway condition report.
import { HOUR, type Instant } from '../time';
import { DEPOSITS } from '../reports';
import { BRAKING_ESTIMATES } from './meaning/surface';
import { oneLine } from './normalize';
import { matchesIn } from './regex';
import type { NotamFields } from './types';

export const SNOWTAM_HEADING = String.raw`(?:SW[A-Z]{2} ?\d{4}\s{1,4}[A-Z]{4}\s{1,4}\d{8}(?: COR)?\s{1,4})?\(?SNOWTAM\s{1,4}(\d{1,4})\b`;
const HEADING = new RegExp(
  `^(?:[A-Z]{2} [A-Z0-9 ]{8,120}? )?${SNOWTAM_HEADING} (?:A\\) ?)?([A-Z]{4}) `
);
const VALIDITY = 8 * HOUR;
const MAX_RUNWAYS = 30;
const RUNWAY_LINE = /(?:B\) ?)?\b(\d{8}) ?(?:C\) ?)?(\d\d[LRC]?)\b/g;
const ITEM = /([D-T])\) ?([^)]*?)(?= [A-T]\)|\)|$)/g;
const THIRDS = String.raw`((?:\d+|NR|XX)/(?:\d+|NR|XX)/(?:\d+|NR|XX))`;
const COVER =
  '(?:(?:DRY|WET|COMPACTED|STANDING|SLIPPERY|SPECIALLY PREPARED WINTER|ON TOP OF|SNOW|ICE|SLUSH|WATER|FROST|RUNWAY|NR)\\b ?)+';
const CURRENT_LAYOUT = new RegExp(
  `^ ${THIRDS}(?: ${THIRDS})?(?: ${THIRDS})?(?: (${COVER}/${COVER}/${COVER}))?(.*)`
);

export const isSnowtam = (text: string): boolean =>
  text.includes('SNOWTAM') && HEADING.test(oneLine(text));

const thirdsOf = (item = '') => item.split('/').map((third) => third.trim());
const isFigure = (text = '') => /^\d+$/.test(text);

function thirdText(percent: string | undefined, depth: string | undefined, cover = ''): string {
  if (cover === '' || cover === 'NR') return 'NOT REPORTED';
  const extent = isFigure(percent) ? `${Number(percent)} PCT ` : '';
  if (isFigure(depth)) return `${extent}${Number(depth)} MM ${cover}`;
  return `${extent}${cover}${/^(?:DRY|WET)$|ICE$|COMPACTED|FROST/.test(cover) ? '' : ' (DEPTH NOT REPORTED)'}`;
}

/** Since 2021: codes, extent, depth and cover for each third, with or without the item letters. */
function currentText(items: string): string | undefined {
  if (/^ (?![D\dN])/.test(items)) return undefined;
  const found = CURRENT_LAYOUT.exec(items.replace(/ [D-T]\) ?/g, ' ').replace(/ ?\/ ?/g, '/'));
  if (!found) return undefined;
  const [percents, depths, covers] = [2, 3, 4].map((at) => thirdsOf(found[at]));
  const thirds = [0, 1, 2].map((at) => thirdText(percents?.[at], depths?.[at], covers?.[at]));
  const rest = (found[5] ?? '').trim().replace(/^(\d\d)\b ?/, 'WIDTH $1M. ');
  return `RWYCC ${found[1]?.replace(/NR|XX/g, 'X')} ${thirds.join(', ')}. ${rest}`;
}

/** Before 2021: F has deposits by number, G their depth, and H the friction or its estimate. */
function formerText(items: string): string {
  const item = Object.fromEntries(
    matchesIn(items, ITEM).map(([, letter = '', text]) => [letter, text] as const)
  );
  const percents = thirdsOf(/\d+\/\d+\/\d+(?=\/?PERCENT)/.exec(item.T ?? '')?.[0]);
  const thirds = thirdsOf(item.F).map((deposits, at) => {
    const names = (deposits.match(/\d/g) ?? ['0']).map((digit) => DEPOSITS[Number(digit)]);
    const cover = deposits ? names.join(' OVER ').toUpperCase() : '';
    return thirdText(percents[at], thirdsOf(item.G)[at], cover);
  });
  const frictions = (item.H?.match(/\d+/g) ?? []).map(Number).filter((figure) => figure !== 9);
  const least = Math.min(...frictions);
  const grip = BRAKING_ESTIMATES[least - 1]
    ? `BA ${BRAKING_ESTIMATES[least - 1]}. `
    : least < 100
      ? `FRICTION 0.${String(least).padStart(2, '0')}. `
      : '';
  return `SFC COND ${thirds.join(', ')}. ${grip}${item.T ? `RMK ${item.T}` : ''}`;
}

/** A time with no year is the one nearest to `now`. */
function timeOf(stamp: string, now: Instant): Instant {
  const [month = 1, day, hour, minute] = (stamp.match(/\d\d/g) ?? []).map(Number);
  const year = new Date(now).getUTCFullYear();
  return [year - 1, year, year + 1]
    .map((candidate) => Date.UTC(candidate, month - 1, day, hour, minute))
    .sort((a, b) => Math.abs(a - now) - Math.abs(b - now))[0]!;
}

/** It holds for 8 hours from its latest assessment. */
export function readSnowtam(line: string, now: Instant): NotamFields {
  const heading = HEADING.exec(line)!;
  const text = line.slice(heading[0].length).replace(/ ?(?<!\b[A-T])\)[ =]*(?:NNNN)?$/, '');
  const runways = matchesIn(text, RUNWAY_LINE).slice(0, MAX_RUNWAYS);
  const reports = runways.map((runway, at) => {
    const items = text.slice(runway.index + runway[0].length, runways[at + 1]?.index);
    const report = currentText(items) ?? (items.includes('F)') ? formerText(items) : items);
    return `RWY ${runway[2] === '88' ? 'ALL' : runway[2]} ${report.trim()}`.replace(/\.?$/, '.');
  });
  const times = runways.map(([, stamp = '']) => timeOf(stamp, now));
  const start = times.length > 0 ? Math.max(...times) : undefined;
  return {
    id: `SNOWTAM ${heading[1]}`,
    location: heading[2] ?? '',
    format: 'snowtam',
    body: reports.join(' ') || text,
    start,
    end: start === undefined ? undefined : start + VALIDITY,
    estimated: false,
    cancellation: false,
  };
}
