import { SaxesParser } from 'saxes';
import { MEGABYTE, unreadable } from './upstream';

const MAX_DEPTH = 64;
const MAX_RECORD_LENGTH = 16 * MEGABYTE;
/** Longer than any record's opening tag, with its namespaces. */
const MAX_TAG_LENGTH = 8192;
const BARE_AMPERSAND = /(<!\[CDATA\[[^]*?\]\]>)|&(?!(?:amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);)/g;

type Pieces = AsyncIterable<Uint8Array> | Uint8Array[];

export interface XmlReader {
  /** Names come without their namespace prefix. */
  open?(name: string, attributes: Record<string, string>): void;
  /** `text` is what the element holds after its last child. */
  close(name: string, text: string, parent: string | undefined): void;
}

export interface RecordReader extends XmlReader {
  /** The name of the element that the document lists. */
  record: string;
  /** Changes a record's text before it is parsed. */
  mend?(xml: string): string;
  /** Called in place of the `close` of a record that is not well formed. */
  unread(xml: string): void;
}

function parserFor(service: string, reader: XmlReader) {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const path: string[] = [];
  let text = '';
  const refuse = (cause: unknown) => {
    throw unreadable(service, cause);
  };

  // Teleprinter control codes are not legal XML, but one of them must not cost the whole file.
  parser.on('error', (error) => error.message === 'disallowed character.' || refuse(error));
  parser.on('doctype', () => refuse('It declares a document type.'));
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (path.push(name) > MAX_DEPTH) refuse('It is nested too deeply.');
    text = '';
    reader.open?.(name, tag.attributes);
  });
  parser.on('closetag', () => {
    reader.close(path.pop() ?? '', text, path.at(-1));
    text = '';
  });
  return parser;
}

/** Reads a document of any size as it arrives. It must be whole, and may declare no entities. */
export async function readXml(pieces: Pieces, service: string, reader: XmlReader): Promise<void> {
  const parser = parserFor(service, reader);
  const decoder = new TextDecoder();
  for await (const piece of pieces) parser.write(decoder.decode(piece, { stream: true }));
  parser.close();
}

/** Reads one record's text at a time, each on its own. */
export function recordParser(service: string, reader: RecordReader): (xml: string) => void {
  let closed = false;
  const fresh = () =>
    parserFor(service, {
      open: reader.open,
      close: (name, text, parent) =>
        name === reader.record ? (closed = true) : reader.close(name, text, parent),
    });
  let parser = fresh();
  return (xml) => {
    closed = false;
    try {
      const mended = reader.mend?.(xml) ?? xml;
      parser.write(mended.replace(BARE_AMPERSAND, (_, kept) => kept ?? '&amp;')).close();
    } catch {
      [parser, closed] = [fresh(), false];
    }
    if (closed) reader.close(reader.record, '', undefined);
    else reader.unread(xml);
  };
}

/** As `readXml`, for a list of records: one that is damaged does not cost the others. */
export async function readXmlRecords(pieces: Pieces, service: string, reader: RecordReader) {
  const envelope = parserFor(service, reader);
  const readRecord = recordParser(service, reader);
  const edge = new RegExp(`<(/?)(?:\\w+:)?${reader.record}(?:\\s[^<>]*)?(?<!/)>`, 'g');
  const decoder = new TextDecoder();
  let record: string | undefined;
  const take = (text: string) => (record === undefined ? envelope.write(text) : (record += text));
  let rest = '';
  for await (const piece of pieces) {
    const text = rest + decoder.decode(piece, { stream: true });
    let from = 0;
    for (const { 0: tag, 1: closes, index } of text.matchAll(edge)) {
      const to = closes ? index + tag.length : index;
      take(text.slice(from, to));
      if (record !== undefined) readRecord(record);
      [from, record] = [to, closes ? undefined : ''];
    }
    // A tag that the piece cuts in two waits for the next.
    const last = text.lastIndexOf('<');
    const isCut = last >= from && !text.includes('>', last) && text.length - last < MAX_TAG_LENGTH;
    take(text.slice(from, isCut ? last : undefined));
    rest = isCut ? text.slice(last) : '';
    if ((record?.length ?? 0) > MAX_RECORD_LENGTH)
      throw unreadable(service, 'A record is too long.');
  }
  if (record !== undefined) throw unreadable(service, 'It ends inside a record.');
  envelope.write(rest).close();
}

/** The plain text of an element, from a record that is not well formed. */
export const salvage = (xml: string, name: string): string | undefined =>
  new RegExp(`<(?:\\w+:)?${name}>(?:<!\\[CDATA\\[)?([^<\\]]*)`).exec(xml)?.[1]?.trim() || undefined;
