import { MEGABYTE, streamUpstream, UpstreamError, WEATHER_SERVICE } from '../upstream';
import { readXmlRecords } from '../xmlRecords';

export type Fields = Partial<Record<string, string>>;

/** The fields of each `record` in one of the weather service's XML files. `salvaged` reads a damaged one. */
export async function readCacheFile(
  url: string,
  record: string,
  signal: AbortSignal,
  salvaged: (xml: string) => Fields
): Promise<Fields[]> {
  const body = streamUpstream(url, { signal, gzipped: true, maxBytes: 64 * MEGABYTE });
  const records: Fields[] = [];
  let fields: Fields = {};
  await readXmlRecords(body, WEATHER_SERVICE, {
    record,
    open: (name) => void (name === record && (fields = {})),
    close(name, text, parent) {
      if (parent === 'errors') throw new UpstreamError(`${WEATHER_SERVICE} reported an error.`);
      if (name === record) records.push(fields);
      else fields[name] = text.trim() || undefined;
    },
    unread: (xml) => records.push(salvaged(xml)),
  });
  return records;
}
