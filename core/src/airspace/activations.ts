import type { Height, Volume } from '../tfrs';

const ACTIVE = '(?:ACT|ACTIVE|ACTIVATED)\\b';
const DESIGNATOR = '[APRW]-?\\d{2,4}[A-Z]?';
const DESIGNATORS_ACTIVE = new RegExp(`(?:\\b${DESIGNATOR}\\b[ ,/]+(?:AND )?){1,20}${ACTIVE}`, 'g');
const MOA_ACTIVE = new RegExp(`((?:\\b[A-Z0-9']+ ){1,6}MOA) (?:[A-Z]+ )?${ACTIVE}`, 'g');

const HEIGHT = '(SFC|UNL|FL ?\\d+|\\d+ ?FT(?: AGL| MSL)?)';
const HEIGHTS = new RegExp(
  `\\b${ACTIVE} ${HEIGHT}(?: ?- ?| UP TO BUT NOT INCLUDING )${HEIGHT}`,
  'g'
);

const squeezed = (name: string) => name.replace(/[^A-Z0-9]/g, '');

/** The names that a NOTAM may call an area by: R-2601A is also part of "R2601". */
export function namesOfArea(name: string): string[] {
  const whole = squeezed(name.toUpperCase().replace(/\bMOA\b.*/, 'MOA'));
  return [...new Set([whole, whole.replace(/^([APRW]\d+)[A-Z]$/, '$1')])];
}

/**
 * The areas that a notice's body activates, spelt as `namesOfArea` spells them. Nothing marks where
 * a MOA's name starts, so each possible start is given.
 */
export const activatedNames = (body: string): string[] => [
  ...(body.match(DESIGNATORS_ACTIVE) ?? [])
    .flatMap((list) => list.match(new RegExp(DESIGNATOR, 'g')) ?? [])
    .map(squeezed),
  ...[...body.matchAll(MOA_ACTIVE)]
    .filter(([words]) => !/ MOA NOT /.test(words))
    .flatMap(([, name = '']) =>
      name.split(' ').map((_, start, words) => squeezed(words.slice(start).join('')))
    ),
];

function heightOf(text: string): Height {
  const figure = Number(text.replace(/\D/g, ''));
  if (text.startsWith('FL')) return { ft: figure * 100, datum: 'FL' };
  return { ft: text === 'UNL' ? Infinity : figure, datum: /AGL|SFC/.test(text) ? 'AGL' : 'MSL' };
}

/** NOTAMs often leave out "AGL", so a figure narrows an area's limit only on the same datum. */
function narrower(own: Height | undefined, stated: Height, pick: typeof Math.min) {
  const isAgl = ({ datum }: Height) => datum === 'AGL';
  if (!own?.ft) return stated;
  return isAgl(own) === isAgl(stated) && pick(own.ft, stated.ft) !== own.ft ? stated : own;
}

/** The part of an area that a notice activates. All of it, unless it states one range of heights. */
export function activatedPart(area: Volume, body: string): Pick<Volume, 'floor' | 'ceiling'> {
  const ranges = [...body.matchAll(HEIGHTS)];
  const [floor, ceiling] = ranges.length === 1 ? ranges[0]!.slice(1).map(heightOf) : [];
  if (!floor || !ceiling) return { floor: area.floor, ceiling: area.ceiling };
  return {
    floor: narrower(area.floor, floor, Math.max),
    ceiling: narrower(area.ceiling, ceiling, Math.min),
  };
}
