import { SaxesParser } from 'saxes';
import { unreadable } from './upstream';

const MAX_DEPTH = 64;

export interface XmlReader {
  /** Names come without their namespace prefix. */
  open?(name: string, attributes: Record<string, string>): void;
  /** `text` is what the element holds after its last child. */
  close(name: string, text: string, parent: string | undefined): void;
}

/** Reads a document of any size as it arrives. It must be whole, and may declare no entities. */
export async function readXml(
  pieces: AsyncIterable<Uint8Array> | Uint8Array[],
  service: string,
  reader: XmlReader
): Promise<void> {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const decoder = new TextDecoder();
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

  for await (const piece of pieces) parser.write(decoder.decode(piece, { stream: true }));
  parser.close();
}
