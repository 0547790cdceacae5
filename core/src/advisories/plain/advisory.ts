import { compassText } from '../../reports';
import { formatZuluAndLocal, type Instant } from '../../time';
import { formatWindSpeed, withCapital, type Wording } from '../../units';
import { isConvective } from '../hazards';
import type { Advisory } from '../types';
import { heightsText, movementText, plainWords, type PlainLine } from './words';

const FIX = String.raw`(?:(?:\d{1,3} ?[NSEW]{1,3} )?[A-Z]{3}|[NS]\d{4} [EW]\d{5})\b`;
/** A U.S. outline: "FROM 40WNW ICT-60E ICT-END", or a lone "30N DEN". */
const OUTLINE = new RegExp(
  String.raw`\bFROM ${FIX}(?:(?: ?- ?| TO )${FIX})*|\b\d{1,3}[NSEW]{1,3} [A-Z]{3}\b`
);
const REGION = /(?<![A-Z-])(?![A-Z]{4} ?- )([A-Z][A-Z -]{2,40}?) (?:FIR\/UIR|FIR|UIR)\b/;
const NAMED = /\bVA (?:ERUPTION )?(?:MT )?([A-Z][A-Z -]{1,30}?) PSN\b|\b[FU]IR TC ([A-Z-]+)/;

const titled = (name: string) => name.toLowerCase().replace(/\b[a-z]/g, withCapital);

function whereText({ body, issuer = '' }: Advisory): string | undefined {
  // The region's code comes before its name, and starts as the issuer's does.
  const code = new RegExp(`^${issuer.slice(0, 2)}[A-Z]{2} `);
  const region = REGION.exec(body)?.[1]?.trim().replace(code, '');
  if (region) return `${titled(region)} flight information region`;
  const fixes = OUTLINE.exec(body)?.[0]
    .replace('FROM ', '')
    .split(/ ?- ?| TO /);
  const places = [...new Set(fixes)].map((fix) =>
    fix.replace(/^(\d+) ?([NSEW]{1,3}) /, (_, nm, point) => `${nm} nm ${compassText(point)} of `)
  );
  return places.length > 1 ? `Between ${places.join(', ')}` : places[0];
}

function dangersText({ body }: Advisory, { units }: Wording): string {
  const hail = /\bHAIL TO ([\d.]+) ?IN/.exec(body)?.[1];
  const gusts = /\bGUSTS TO (\d+) ?KT/.exec(body)?.[1];
  return [
    /\bTORNADO/.test(body) && 'tornadoes',
    hail && `hail to ${hail} in`,
    gusts && `gusts to ${formatWindSpeed(Number(gusts), units)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The forecaster's own words, in the products that are free text. */
function detailsText({ kind, body, name, hazard }: Advisory, { units }: Wording) {
  if (kind === 'gairmet') {
    const cause = /\bDUE TO (.*)/.exec(body)?.[1];
    return cause && hazard !== 'icing' ? plainWords(cause, units) : undefined;
  }
  const outline = OUTLINE.exec(body);
  if (!outline || name.includes('Convective')) return undefined;
  return plainWords(
    body.slice(outline.index + outline[0].length).replace(/^[. ]+|[= ]+$/g, ''),
    units
  );
}

function validText({ kind, valid }: Advisory, { timeZone }: Wording, now: Instant) {
  const time = (at: Instant) => formatZuluAndLocal(at, timeZone, now);
  if (kind === 'gairmet') return `Forecast for ${time((valid.from + valid.to) / 2)}`;
  if (valid.to === Infinity) return 'Not stated';
  const until = `until ${time(valid.to)}`;
  return valid.from === -Infinity ? until : `${time(valid.from)} ${until}`;
}

const trendOf = (body: string) =>
  /\b(?:INTSF|DVLPG)/.test(body) ? 'intensifying' : /\b(?:WKN|DMSHG)/.test(body) && 'weakening';

export function describeAdvisory(advisory: Advisory, wording: Wording, now: Instant): PlainLine[] {
  const { phenomenon, hazard, body, movement, cancels } = advisory;
  if (cancels) return [{ label: 'Cancels', text: cancels.series ?? 'An earlier advisory' }];
  const [, volcano, cyclone] = NAMED.exec(body) ?? [];
  const named = volcano ? ` from ${titled(volcano)}` : cyclone ? ` ${titled(cyclone)}` : '';
  const basis = /\bOBS\b/.test(body) ? 'observed' : /\bFCST\b/.test(body) && 'forecast';
  const heights = heightsText(advisory, wording.units);
  const lines = {
    Hazard: [phenomenon + named, basis, trendOf(body)].filter(Boolean).join(', '),
    Possible: dangersText(advisory, wording),
    ...(isConvective(hazard)
      ? { Tops: heights?.replace('up to ', '') ?? 'Not stated' }
      : { Heights: heights }),
    Movement: movement && movementText(movement, wording.units),
    Valid: validText(advisory, wording, now),
    Where: whereText(advisory),
    Details: detailsText(advisory, wording),
  };
  return Object.entries(lines).flatMap(([label, text]) =>
    text ? { label, text: withCapital(text) } : []
  );
}
