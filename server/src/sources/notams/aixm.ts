import { fromIso, type Instant } from '@preflight/core/time';
import { readXml } from '../xmlRecords';

export const NOTAM_SERVICE = "The FAA's NOTAM service";

/** A notice as the mirror keeps it: the published text, and the FAA's own fields. */
export interface Notice {
  /** The FAA's key. Printed numbers are not unique. */
  nmsId: string;
  text: string;
  /** Only where the text has no heading to give it. */
  number?: string;
  start?: Instant;
  /** `null` when permanent. */
  end?: Instant | null;
  estimated?: true;
  schedule?: string;
  /** It only cancels another notice. */
  cancels?: true;
}

export interface NoticeEvent {
  /** The FAA's location, then the ICAO one if it differs: "DEN KDEN". */
  key: string;
  notice: Notice;
  withdrawn: boolean;
  /** By the FAA's clock. */
  changedAt?: Instant;
}

type Fields = Record<string, string | undefined>;

const FIELD_PARENTS = new Set(['NOTAM', 'EventExtension']);

function instantOf(digits = ''): Instant | undefined {
  const iso = digits.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d).*/, '$1-$2-$3T$4:$5:00Z');
  return (iso.endsWith('Z') && fromIso(iso)) || undefined;
}

/** The ICAO rendering of a U.S. domestic notice can be out of date, so it is never used. */
function publishedText({ simpleText, div, formattedText, classification }: Fields) {
  if (simpleText && simpleText !== 'NOT AVAILABLE') return simpleText;
  if (classification === 'DOM' || classification === 'FDC') return undefined;
  return (div ?? formattedText)?.replace(/<\/?pre>/g, '').trim() || undefined;
}

function eventOf(nmsId: string, fields: Fields): NoticeEvent | undefined {
  const { location, icaoLocation, effectiveEnd = '', series = '', number = '', year = '' } = fields;
  const key = [...new Set([location, icaoLocation])].filter(Boolean).join(' ');
  const published = publishedText(fields);
  const text = published ?? fields.text ?? '';
  const withdrawn = fields.canceled !== undefined && fields.canceled !== 'false';
  if (!key || !(text || withdrawn)) return undefined;
  const notice: Notice = {
    nmsId: nmsId.replace('NMS_ID_', '') || text,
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
  };
  return { key, notice, withdrawn, changedAt: fromIso(fields.lastUpdated ?? '') || undefined };
}

/** Reads the bulk file, or one message of a delta. Returns the time that the file states. */
export async function readAixm(
  pieces: Parameters<typeof readXml>[0],
  onEvent: (event: NoticeEvent) => void
): Promise<Instant | undefined> {
  let madeAt: Instant | undefined;
  let nmsId = '';
  let fields: Fields = {};
  await readXml(pieces, NOTAM_SERVICE, {
    open(name, attributes) {
      if (name === 'FeatureCollection') madeAt = fromIso(attributes.timeStamp ?? '') || undefined;
      if (name === 'AIXMBasicMessage') [nmsId, fields] = [attributes['gml:id'] ?? '', {}];
    },
    close(name, text, parent = '') {
      const isText = name === 'simpleText' || name === 'formattedText' || name === 'div';
      if (isText || FIELD_PARENTS.has(parent)) fields[name] ||= text.trim() || undefined;
      const event = name === 'AIXMBasicMessage' && eventOf(nmsId, fields);
      if (event) onEvent(event);
    },
  });
  return madeAt;
}
