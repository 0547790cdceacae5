import { MAX_NOTAM_LENGTH, readNotamFields, type Notam, type NotamFields } from '../notams';
import type { Instant, TimeSpan } from '../time';
import { formatNumber } from '../units';
import { readBarred } from './barred';
import { readTextAreas, type TextAreas } from './text/areas';
import { dcAreaText } from './text/dcAreas';
import { inTitleCase, readPlace } from './text/place';
import { readKind, readReason } from './text/purpose';
import { positionsIn } from './text/tokens';
import { isWebPage, readWebPage } from './text/webPage';
import type { Tfr, TfrExtent, TfrDecodeError } from './types';
import { parseNotice, type XmlNotice } from './xml';
import { readXmlAreas } from './xmlAreas';

/** In characters. The largest file seen has 161,000. */
export const MAX_TFR_XML_LENGTH = 2_000_000;

const RESTRICTS =
  /\bTFR\b|\b(?:FLIGHT|FLT) RESTRICTION|\bPROHIBITED\b|\bAREA DEFINED AS\b|\b(?:91\.1[34]\d|93\.33\d)\b/;
const INSTRUCTS = /\bSECURITY (?:INSTRUCTIONS|NOTICE)\b|\bSPECIAL NOTICE\b/;
const NATIONWIDE = /^K?(?:FDC|ZZZ)$/;

const tooLarge = (limit: number): TfrDecodeError => ({
  refused: 'too-large',
  message: `This is too long for a TFR: the limit is ${formatNumber(limit)} characters.`,
});

function extentOf({ areas, complete }: TextAreas, body: string, nationwide: boolean): TfrExtent {
  if (areas.length > 0) return complete ? 'drawn' : 'undrawn';
  if (positionsIn(body).length > 0) return 'undrawn';
  return nationwide || (complete && !RESTRICTS.test(body) && body !== '') ? 'general' : 'undrawn';
}

export function areasInText(body: string, validity: TimeSpan, schedule?: string): TextAreas {
  const own = readTextAreas(body, validity, schedule);
  const dcArea = own.areas.length === 0 ? dcAreaText(body) : undefined;
  return dcArea ? readTextAreas(dcArea, validity, schedule) : own;
}

type Fields = Pick<
  NotamFields,
  'id' | 'location' | 'body' | 'start' | 'end' | 'scheduleText' | 'cancellation' | 'parts'
>;

/** The file's structured fields win over its text. */
function assemble(fields: Fields, file?: XmlNotice): Tfr {
  const body = fields.body.toUpperCase();
  const stated: TimeSpan = {
    from: file?.dateEffective ?? fields.start ?? -Infinity,
    to: file?.dateExpire ?? fields.end ?? Infinity,
  };
  // Times that run backwards are a typo, and must not hide the restriction.
  const validity = stated.from < stated.to ? stated : { from: -Infinity, to: Infinity };

  const { areas, complete } = areasInText(body, validity, fields.scheduleText);
  // A missing part may hold more areas. A cancellation only repeats what it withdraws.
  const withdrawn = fields.cancellation && !file;
  const inText = { areas: withdrawn ? [] : areas, complete: complete && !fields.parts };
  const found = file ? readXmlAreas(file.TfrNot?.TFRAreaGroup ?? [], validity, inText) : inText;
  const location = file?.AffLocGroup[0];
  const nationwide =
    NATIONWIDE.test(fields.location) || location?.txtNameUSState === 'UNITED STATES';
  const extent = withdrawn ? 'general' : extentOf(found, body, nationwide);

  const periods = found.areas.flatMap((area) => area.periods);
  const spans = extent === 'drawn' ? periods : [validity, ...periods];
  const from = spans.reduce((first, span) => Math.min(first, span.from), Infinity);
  const to = spans.reduce((last, span) => Math.max(last, span.to), -Infinity);

  const place = readPlace(body);
  const town = location?.txtNameCity;
  const townName = town && town.length > 2 ? inTitleCase(town) : undefined;
  const name = place.region === 'DC' ? (townName ?? place.name) : (place.name ?? townName);
  const uid = file?.NotUid;
  return {
    id: uid ? `${uid.dateIndexYear.slice(-1)}/${uid.noSeqNo.padStart(4, '0')}` : fields.id,
    name: name ?? (nationwide ? 'Nationwide' : 'Place not stated'),
    region: place.region,
    kind: readKind(`${file?.TfrNot?.codeType ?? ''} ${body}`),
    reason: readReason(body),
    ...readBarred(body, found.areas),
    extent,
    activeFrom: Number.isFinite(from) ? from : undefined,
    activeTo: Number.isFinite(to) ? to : undefined,
    text: body,
  };
}

function decodeXml(xml: string, now: Instant): Tfr | TfrDecodeError {
  if (xml.length > MAX_TFR_XML_LENGTH) return tooLarge(MAX_TFR_XML_LENGTH);
  if (/<!(?:DOCTYPE|ENTITY)/i.test(xml)) {
    return { refused: 'entities', message: 'XML with a document type or entities is not read.' };
  }
  const file = parseNotice(xml);
  if (!file) return { refused: 'unreadable', message: 'This is not a whole FAA TFR file.' };
  const text = file.txtDescrUSNS ?? file.txtDescrTraditional ?? '';
  return text.length > MAX_NOTAM_LENGTH
    ? tooLarge(MAX_NOTAM_LENGTH)
    : assemble(readNotamFields(text, now), file);
}

function decodeWebPage(copied: string): Tfr {
  const page = readWebPage(copied);
  const tfr = assemble({
    ...page,
    location: '',
    body: page.areaText || page.rules,
    cancellation: false,
  });
  return {
    ...tfr,
    name: page.name ? page.name.replace(/\b[A-Z][A-Z ']{3,}/g, inTitleCase) : tfr.name,
    kind: readKind(page.text),
    reason: page.reason,
    ...readBarred(page.rules, tfr.areas),
    text: page.text,
  };
}

/** A notice that has been decoded already, read as a flight restriction. */
export const tfrOfNotam = (notam: Notam): Tfr =>
  assemble({
    ...notam,
    start: notam.undated ? undefined : notam.effectiveFrom,
    end: notam.effectiveTo,
    scheduleText: notam.schedule?.text,
  });

function decodeText(text: string, now: Instant): Tfr | TfrDecodeError {
  if (text.length > MAX_NOTAM_LENGTH) return tooLarge(MAX_NOTAM_LENGTH);
  if (isWebPage(text)) return decodeWebPage(text);
  const tfr = assemble(readNotamFields(text, now));
  return RESTRICTS.test(tfr.text) || INSTRUCTS.test(tfr.text)
    ? tfr
    : { refused: 'unreadable', message: 'This text does not describe a flight restriction.' };
}

/** Reads the FAA's XML file for a TFR, its NOTAM text alone, or the text of its web page. */
export function decodeTfr(raw: string, now: Instant): Tfr | TfrDecodeError {
  const text = raw.trim();
  return /^<(?!pre>)/i.test(text) ? decodeXml(text, now) : decodeText(text, now);
}
