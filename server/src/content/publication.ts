import { readFile, stat } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { contentEditionSchema, type ContentEdition, type ContentOffer } from '@preflight/core/api';
import { DAY } from '@preflight/core/time';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { describeIssues, messageOf } from '../errors';

/** Phones never go back to an earlier version, so a mistyped year would stop all later updates. */
const FURTHEST_AHEAD = 90 * DAY;

interface Options<Data> {
  path: string;
  maxBytes: number;
  schema: z.ZodType<Data>;
  bundled: Data;
  onReplaced?: (data: Data) => void;
}

function editionOf(data: ContentEdition) {
  const json = Buffer.from(JSON.stringify(data));
  const offer: ContentOffer = { format: data.format, version: data.version, bytes: json.length };
  let gzipped: Promise<Buffer> | undefined;
  return { offer, json, gzipped: () => (gzipped ??= promisify(gzip)(json)) };
}

/** One kind of content: the bundled copy, until the operator's file is valid and newer. */
export function openPublication<Data extends ContentEdition>(
  { clock, log }: ServerContext,
  { path, maxBytes, schema, bundled, onReplaced }: Options<Data>
) {
  let version = bundled.version;
  let edition: ReturnType<typeof editionOf> | undefined;
  let lastSeen: string | undefined;
  const loading = new Mutex();

  async function load(size: number): Promise<void> {
    if (size > maxBytes) throw new Error(`It is over ${maxBytes} bytes.`);
    const data = schema.parse(JSON.parse(new TextDecoder().decode(await readFile(path))));
    contentEditionSchema.parse(data);
    if (data.version <= version) throw new Error(`Its version is not later than ${version}.`);
    if (Date.parse(data.version) > clock() + FURTHEST_AHEAD) {
      throw new Error(`Its version, ${data.version}, is more than 90 days ahead.`);
    }
    onReplaced?.(data);
    edition = editionOf(data);
    version = data.version;
    log.info(`Serving ${path}, version ${version}.`);
  }

  async function loadIfChanged(): Promise<void> {
    const file = await stat(path).catch(() => undefined);
    const seen = file && `${file.ctimeMs} ${file.size}`;
    if (!file || seen === lastSeen) return;
    lastSeen = seen;
    await load(file.size).catch((error: unknown) => {
      const cause = error instanceof z.ZodError ? describeIssues(error.issues) : messageOf(error);
      log.warn(`${path} is not served. ${cause}`);
    });
  }

  return {
    current: () => (edition ??= editionOf(bundled)),
    /** Costs one `stat` while the file is unchanged. Never rejects. */
    refresh: () => loading.runExclusive(loadIfChanged),
  };
}
