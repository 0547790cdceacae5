import { listed } from '../../reports';
import { formatZuluAndLocal, type Instant } from '../../time';
import { formatWindSpeed, type Wording } from '../../units';
import { isConvective } from '../hazards';
import { OUTLINE } from '../text';
import type { AnyAdvisory } from '../types';
import { isOutline, titled, whereText } from './where';
import { hazardText, heightsText, movementText, plainWords } from './words';

const NAMED = /\bVA (?:ERUPTION )?(?:MT )?([A-Z][A-Z -]{1,30}?) PSN\b|\b[FU]IR TC ([A-Z-]+)/;

function dangersText({ body }: AnyAdvisory, { units }: Wording): string {
  const hail = /\bHAIL TO ([\d.]+) ?IN/.exec(body)?.[1];
  const gusts = /\b(?:GUSTS?|GSTS?|GTS) (?:UP )?(?:TO |\d+-)?(\d+) ?KT/.exec(body)?.[1];
  return listed([
    /\bTORNADO/.test(body) && 'tornadoes',
    hail ? `hail to ${hail} in` : /(?<!NO )\bHAIL\b/.test(body) && 'hail',
    gusts && `gusts to ${formatWindSpeed(Number(gusts), units)}`,
  ]);
}

/** The forecaster's own words, in the products that are free text. */
function detailsText({ kind, body, name, hazard }: AnyAdvisory, { units }: Wording) {
  if (kind === 'gairmet') {
    const cause = /\bDUE TO (.*)/.exec(body)?.[1];
    return cause && hazard !== 'icing' ? plainWords(cause, units) : undefined;
  }
  const [outline, ...more] = body.match(OUTLINE) ?? [];
  if (name.includes('Convective') || /\b[FU]IR\b/.test(body)) return undefined;
  const words =
    outline && !more.some(isOutline) ? body.slice(body.indexOf(outline) + outline.length) : body;
  const tidied = words
    .replace(/^[. ]+|(?<=\.)\.?[= ]*$|[= ]+$/g, '')
    .replace(/\bD(\d{1,3})\b/g, '$1NM ACROSS');
  return plainWords(tidied, units, Infinity);
}

function validText({ kind, valid }: AnyAdvisory, { timeZone }: Wording, now: Instant) {
  const time = (at: Instant) => formatZuluAndLocal(at, timeZone, now);
  if (kind === 'gairmet') return `Forecast for ${time((valid.from + valid.to) / 2)}`;
  if (valid.to === Infinity) return 'Not stated';
  const until = `until ${time(valid.to)}`;
  return valid.from === -Infinity ? until : `${time(valid.from)} ${until}`;
}

const trendOf = (body: string) =>
  /\b(?:INTSF|DVLPG)/.test(body) ? 'intensifying' : /\b(?:WKN|DMSHG)/.test(body) && 'weakening';

export function describeAdvisory(advisory: AnyAdvisory, wording: Wording, now: Instant) {
  const { phenomenon, hazard, further, body, movement, cancels } = advisory;
  if (cancels) return { Cancels: cancels.series ?? 'an earlier advisory' };
  const [, volcano, cyclone] = NAMED.exec(body) ?? [];
  const named = volcano ? ` from ${titled(volcano)}` : cyclone ? ` ${titled(cyclone)}` : '';
  const basis = /(?<!BY )\bOBS\b/.test(body) ? 'observed' : /\bFCST\b/.test(body) && 'forecast';
  const heights = heightsText(advisory, wording.units);
  return {
    Hazard:
      !/\bNO SGFNT\b/.test(body) || hazard !== 'unknown'
        ? listed([phenomenon + named, basis, trendOf(body)])
        : 'None significant',
    Possible: dangersText(advisory, wording),
    ...(isConvective(hazard)
      ? { Tops: heights?.replace('up to ', '') ?? 'Not stated' }
      : { Heights: heights }),
    Also: listed(
      further.map((one) => hazardText(one, wording.units)),
      '; '
    ),
    Movement: movement && movementText(movement, wording.units),
    Valid: validText(advisory, wording, now),
    Where: whereText(advisory),
    Details: detailsText(advisory, wording),
  };
}
