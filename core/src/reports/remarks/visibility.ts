import { asMeantAt, boundOf, inMetres, inMiles, MILES, toMiles } from '../groups/visibility';
import { visibilityText } from '../plain/elements';
import { note, type MetarDraft } from '../scan/reader';
import { NO_TEXT } from '../span';
import type { Span, Visibility } from '../types';
import { LOCATION, locationText } from './places';
import { SENSOR_SITE, siteText } from './station';

/** Four digits are metres; otherwise miles, with M or P for less or more than. */
const DISTANCE = `(\\d{4}M?|\\d\\d?KM|(?!\\d{3})[MP]?${MILES}(?:SM)?)`;

function distanceOf(text = '', span = NO_TEXT): Visibility {
  if (/^\d{4}/.test(text)) return inMetres(parseInt(text, 10), span);
  if (text.endsWith('KM')) return inMetres(parseInt(text, 10) * 1000, span);
  return inMiles(toMiles(text.replace(/[A-Z]/g, '')), boundOf(text.charAt(0)), span);
}

function keepLowest({ report }: MetarDraft, text: string | undefined, span: Span): void {
  const visibility = asMeantAt(report, distanceOf(text, span));
  if (visibility.sm < (report.remarkVisibility?.sm ?? Infinity))
    report.remarkVisibility = visibility;
}

const heading = { topic: 'visibility', label: 'Visibility' } as const;

/** SFC VIS 1 1/2, TWR VIS 2. */
const surfaceOrTower = note<MetarDraft>({
  ...heading,
  kind: 'surfaceOrTowerVisibility',
  starts: 'ST',
  pattern: `(SFC|TWR) VIS ${DISTANCE}`,
  read: (parts, draft, span) => keepLowest(draft, parts[2], span),
  describe: ([, where, distance], { units }) =>
    `${visibilityText(distanceOf(distance), units)} ${where === 'SFC' ? 'at the surface' : 'from the tower'}`,
});

/** VIS 1/2V2, and Canada's VIS VRB 1-3. */
const variable = note<MetarDraft>({
  ...heading,
  kind: 'variableVisibility',
  starts: 'V',
  pattern: `VIS (?:VRB )?${DISTANCE}[V-]${DISTANCE}(?: ${SENSOR_SITE})?`,
  read: (parts, draft, span) => keepLowest(draft, parts[1], span),
  describe: ([, low, high, runway, point], { units }) =>
    `varying between ${visibilityText(distanceOf(low), units)} and ${visibilityText(distanceOf(high), units)}${siteText(runway, point)}`,
});

/** VIS NE 2 1/2, VIS 3/4 RWY11, VIS MIN 2000, VIS LWR N. */
const elsewhere = note({
  ...heading,
  kind: 'visibilityElsewhere',
  starts: 'V',
  pattern: `VIS( MIN| MAR)?(${LOCATION})(?: ${DISTANCE}(?: KM)?|( LWR| HYR))(?: RWY ?(\\d\\d?[LCR]?))?(${LOCATION})`,
  describe: ([whole = '', kind, before = '', distance, relative, runway, after = ''], wording) => {
    const figure = whole.includes(' KM') ? `${distance}KM` : distance;
    const size = figure
      ? visibilityText(distanceOf(figure), wording.units)
      : relative === ' LWR'
        ? 'lower'
        : 'higher';
    const qualifier = kind === ' MIN' ? ' at the lowest' : kind ? ' out to sea' : '';
    return size + qualifier + siteText(runway, undefined) + locationText(before + after, wording);
  },
});

export const VISIBILITY_NOTES = [surfaceOrTower, variable, elsewhere];
