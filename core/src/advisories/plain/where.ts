import { compassText, listed } from '../../reports';
import { withCapital } from '../../units';
import { sizeOf } from '../sigmet';
import { COORDINATE, OUTLINE } from '../text';
import type { Advisory } from '../types';

const REGION = /(?<![A-Z-])(?![A-Z]{4} ?- )([A-Z][A-Z -]{2,40}?) (?:FIR\/UIR|FIR|UIR)\b/;
const LIMIT_WORDS: Partial<Record<string, string>> = {
  WI: 'within',
  WID: 'wide',
  BTN: 'between',
  APRX: 'about',
  PSN: 'at',
  NR: 'near',
  TC: 'the',
  CENTRE: 'center',
  FCST: 'forecast',
};
/** ICAO's words for a part of a region: "S OF N52 AND W OF LINE N5100 E00200 - N4900 E00130". */
const LIMITS = new RegExp(
  String.raw`\b(?:(?:${COORDINATE}|FCST (?:AT )?\d{4}Z|[NSEW]{1,3} OF|\d+ ?[NK]M(?![A-Z])|(?:WID?|BTN|APRX|PSN|NR|LINE|AND|OF|(?:TC )?CENT(?:ER|RE))(?![A-Z]{2}))[ -]*)+`,
  'g'
);

export const titled = (name: string): string => name.toLowerCase().replace(/\b[a-z]/g, withCapital);

/** Not a lone place, which after an outline is where a pilot reported from. */
export const isOutline = (match: string): boolean => /^(?:FROM|BOUNDED)/.test(match);

/** "N5230" is 52°30′N, and "W004" is 4°W. */
const withDegrees = (text: string) =>
  text.replace(new RegExp(`(${COORDINATE}) ?(-? ?)`, 'g'), (_, coded: string, dash) => {
    const [, degrees, minutes] = (/^[NS]/.test(coded) ? /(\d\d)(\d*)/ : /(\d{3})(\d*)/).exec(
      coded
    )!;
    return ` ${Number(degrees)}°${minutes && `${minutes}′`}${coded[0]}${dash.trim() && ' to'} `;
  });

const limitsText = (limits: string) =>
  withDegrees(limits)
    .replace(/(?<![°′])\b([NSEW]{1,3}) OF/g, (_, point) => `${compassText(point)} of`)
    .replace(/(?<=\d)(?=[NK]M)/g, ' ')
    .replace(/[A-Z]{2,}/g, (word) => LIMIT_WORDS[word] ?? word.toLowerCase())
    .replace(/ +/g, ' ')
    .replace(/^(?: |and)+|(?: |and|to|-)+$/g, '');

function regionText(body: string, issuer: string): string | undefined {
  // The region's code comes before its name, and starts as the issuer's does.
  const code = new RegExp(`^${issuer.slice(0, 2)}[A-Z]{2} `);
  const name = REGION.exec(body)?.[1]?.trim().replace(code, '');
  const limits = (body.match(LIMITS) ?? []).filter((run) =>
    /[NSEW] ?\d\d|OF (?:TC )?CENT|FCST/.test(run)
  );
  const region = name && `${titled(name)} flight information region`;
  const part = limits.map(limitsText).join('; ');
  return region && part ? `Part of the ${region}: ${part}` : (region ?? part);
}

/** The part of a region that an advisory covers, or its outline among navaids, with its size. */
export function whereText({
  body,
  issuer = '',
}: Pick<Advisory, 'body' | 'issuer'>): string | undefined {
  const [outline, ...more] = body.match(OUTLINE) ?? [];
  if (!outline || REGION.test(body)) return regionText(body, issuer);
  if (more.some(isOutline)) return 'Several areas, as below';
  const fixes = new Set(outline.replace(/^(?:FROM|BOUNDED BY) /, '').split(/ ?- ?| TO /));
  const places = [...fixes].map((fix) =>
    withDegrees(
      fix.replace(/^(\d+) ?([NSEW]{1,3}) /, (_, nm, point) => `${nm} nm ${compassText(point)} of `)
    )
      .replace(/ +/g, ' ')
      .trim()
  );
  const nm = sizeOf(body);
  if (places.length === 1)
    return nm
      ? `An area ${nm} nm across, centered ${places[0]!.replace(/^(?!\d+ nm)/, 'on ')}`
      : places[0];
  const isLine = nm !== undefined && !/^FROM (.+?)(?:-| TO ).*\1$/.test(outline);
  return isLine
    ? `A line ${nm} nm wide, from ${listed(places, ' to ')}`
    : `Between ${places.join(', ')}`;
}
