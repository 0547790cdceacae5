import { fromIso, type Instant } from '@preflight/core/time';
import { readXmlRecords, recordParser, salvage, type RecordReader } from '../xmlRecords';
import type { Notice } from './notices';

export const NOTAM_SERVICE = "The FAA's NOTAM service";

export interface NoticeEvent {
  /** The FAA's location, then the ICAO one if it differs: "DEN KDEN". Empty if it names none. */
  key: string;
  notice: Notice;
  isDamaged?: true;
}

type Fields = Record<string, string | undefined>;

const FIELD_PARENTS = new Set(['NOTAM', 'EventExtension']);

const ICAO_TEXT =
  /(<(?:\w+:)?formattedText(?:\s[^<>]*)?(?<!\/)>)([^]*?)(?=<\/(?:\w+:)?formattedText>)/g;
/** Only HTML's own names are markup. Anything else in angle brackets is the notice's words. */
const TAG =
  /<\/?(?:\w+:)?(?:(br|p|div|pre|table|tr)|td|b|i|u|em|strong|span|font)(?:\s+[\w:-]+=[^<>]*)?\s*\/?>/gi;

/** The ICAO text is HTML, sent escaped or as elements, and a `<BR>` is not well-formed XML. */
const withHtmlEscaped = (xml: string) =>
  xml.replace(
    ICAO_TEXT,
    (_, start, html) => start + html.replace(/<!\[CDATA\[|\]\]>/g, '').replaceAll('<', '&lt;')
  );

const ENTITIES: Record<string, string> = { nbsp: ' ', amp: '&', lt: '<', gt: '>' };

const plainText = (html: string) =>
  html
    .replace(TAG, (_, breaksLine) => (breaksLine ? '\n' : ''))
    .replace(/&(nbsp|amp|lt|gt);/g, (_, name) => ENTITIES[name]!)
    .trim();

function instantOf(digits = ''): Instant | undefined {
  const iso = digits.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d).*/, '$1-$2-$3T$4:$5:00Z');
  return (iso.endsWith('Z') && fromIso(iso)) || undefined;
}

/** The ICAO rendering of a U.S. domestic notice can be out of date, so it is never used. */
function publishedText({ simpleText, formattedText = '', classification }: Fields) {
  if (simpleText && simpleText !== 'NOT AVAILABLE') return simpleText;
  if (classification === 'DOM' || classification === 'FDC') return undefined;
  return plainText(formattedText) || undefined;
}

function eventOf(id: string, fields: Fields): NoticeEvent {
  const { location, icaoLocation, effectiveEnd = '', series = '', number = '', year = '' } = fields;
  const key = [...new Set([location, icaoLocation])].filter(Boolean).join(' ');
  const published = publishedText(fields);
  const text = published ?? fields.text ?? '';
  const nmsId = id.replace('NMS_ID_', '') || text;
  const changedAt = fromIso(fields.lastUpdated ?? '') || undefined;
  if (fields.canceled !== undefined && fields.canceled !== 'false') {
    return { key, notice: { nmsId, text: '', changedAt, withdrawn: true } };
  }
  const notice: Notice = {
    nmsId,
    text,
    number: published
      ? undefined
      : series
        ? `${series}${number.padStart(4, '0')}/${year.slice(2)}`
        : number,
    start: instantOf(fields.effectiveStart),
    end: effectiveEnd === 'PERM' ? null : instantOf(effectiveEnd),
    estimated: effectiveEnd.endsWith('EST') || undefined,
    schedule: fields.schedule,
    cancels: fields.type === 'C' || undefined,
    changedAt,
    unread: text ? undefined : true,
  };
  return { key, notice };
}

/** Enough of a damaged message to tell where and until when it may apply. */
function damagedEvent(xml: string): NoticeEvent {
  const names = ['location', 'icaoLocation', 'effectiveEnd', 'lastUpdated'];
  const fields = Object.fromEntries(names.map((name) => [name, salvage(xml, name)]));
  return { ...eventOf(/gml:id="([^"]*)"/.exec(xml)?.[1] ?? '', fields), isDamaged: true };
}

function noticeReader(onEvent: (event: NoticeEvent) => void) {
  let id = '';
  let fields: Fields = {};
  const reader: RecordReader & { madeAt?: Instant } = {
    record: 'AIXMBasicMessage',
    mend: withHtmlEscaped,
    open(name, attributes) {
      if (name === 'FeatureCollection')
        reader.madeAt = fromIso(attributes.timeStamp ?? '') || undefined;
      if (name === reader.record) [id, fields] = [attributes['gml:id'] ?? '', {}];
    },
    close(name, text, parent = '') {
      const isText = name === 'simpleText' || name === 'formattedText';
      if (isText || FIELD_PARENTS.has(parent)) fields[name] ||= text.trim() || undefined;
      if (name === reader.record) onEvent(eventOf(id, fields));
    },
    unread: (xml) => onEvent(damagedEvent(xml)),
  };
  return reader;
}

/** Reads the bulk file. Returns the time that it states. */
export async function readAixm(
  pieces: Parameters<typeof readXmlRecords>[0],
  onEvent: (event: NoticeEvent) => void
): Promise<Instant | undefined> {
  const reader = noticeReader(onEvent);
  await readXmlRecords(pieces, NOTAM_SERVICE, reader);
  return reader.madeAt;
}

/** Reads the messages of the change feed, one at a time. */
export const messageReader = (onEvent: (event: NoticeEvent) => void) =>
  recordParser(NOTAM_SERVICE, noticeReader(onEvent));
