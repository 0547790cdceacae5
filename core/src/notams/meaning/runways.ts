import type { RunwayScope } from '../types';

const END = String.raw`(?:3[0-6]|[0-2]?\d)(?:[LRCWGUT]| (?:LEFT|RIGHT|CENTER|CENTRE|[LRC](?=\/| CL|$)))?(?![\dA-Z]|\.\d)`;
const STRIP = String.raw`${END}(?: ?[/-] ?${END})?`;

/** "08", "08/26", "8L-26R" or a list of them. */
export const RUNWAY_LIST = String.raw`${STRIP}(?:(?:, ?|,? AND | & |/| (?=\d\d[LRC]?/))${STRIP}(?! ?(?:FT|M|PCT)\b)){0,11}`;

/** One spelling for a runway end, so that a notice's "8" equals the directory's "08". */
export function runwayEndKey(ident: string): string {
  if (/^\d\d[A-Z]?$/.test(ident)) return ident;
  const match = /^(\d\d?) ?([A-Z]?)/.exec(ident.trim().toUpperCase());
  return match ? `${match[1]?.padStart(2, '0')}${match[2]}` : ident.trim().toUpperCase();
}

export const runwayEndsIn = (list: string): string[] =>
  (list.match(/\d\d?(?:[A-Z]| [LRC])?/g) ?? []).map(runwayEndKey);

const OTHER_SIDE: Record<string, string> = { L: 'R', R: 'L' };

export function oppositeEnd(key: string): string {
  const side = key.slice(2);
  const number = ((Number(key.slice(0, 2)) + 17) % 36) + 1;
  return `${number < 10 ? '0' : ''}${number}${OTHER_SIDE[side] ?? side}`;
}

const UNPAVED = /\b(?:GRASS|TURF|GRAVEL|DIRT|UNSEALED|UNPAVED)\b/i;
const PAVED = /\b(?:SEALED|PAVED|ASPH|ASPHALT|CONC|CONCRETE)\b/i;

/** The kind of surface that a notice or the directory names. Nothing for neither, or both. */
export function surfaceIn(text: string): RunwayScope['surface'] {
  const [unpaved, paved] = [UNPAVED.test(text), PAVED.test(text)];
  return unpaved === paved ? undefined : paved ? 'paved' : 'unpaved';
}

/** Whether it names this end, given as the directory spells it. */
export const namesRunwayEnd = (scope: RunwayScope, ident: string): boolean =>
  scope.allRunways === true || scope.runwayEnds.includes(runwayEndKey(ident));
