import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDirectory } from '@preflight/core/airports';
import data from '@preflight/core/data/airports.json' with { type: 'json' };
import library from '@preflight/core/data/endorsements.json' with { type: 'json' };
import { DAY, toIso } from '@preflight/core/time';
import { packDirectory } from '../../../core/src/airports/pack';

/** A version this many days after the later of the two bundled ones. */
export const laterBy = (days: number) =>
  toIso(Math.max(Date.parse(data.version), Date.parse(library.version)) + days * DAY).slice(0, 10);

/** The airports around Denver, and a new one, ZZ77, with this name. */
export function directoryWith(name: string, version: string) {
  const bundled = openDirectory(data);
  const near = bundled.within(bundled.find('KDEN')!, 150).map(({ airport }) => ({ airport }));
  const place = { country: 'US', region: 'CO', lat: 39.7, lon: -104.2, elevationFt: 5200 };
  const airport = { id: 'ZZ77', faa: 'ZZ77', name, ...place, runways: [], frequencies: [] };
  return packDirectory([...near, { airport }], { version, attribution: data.attribution });
}

/** The bundled library, with this title on its first endorsement. */
export function libraryWith(title: string, version: string) {
  const [first, ...others] = library.endorsements;
  return { ...library, version, endorsements: [{ ...first, title }, ...others] };
}

export function contentFolder() {
  const path = mkdtempSync(join(tmpdir(), 'preflight-content-'));
  const publish = (name: string, content: object | string) =>
    writeFileSync(
      join(path, `${name}.json`),
      typeof content === 'string' ? content : JSON.stringify(content)
    );
  return { path, publish };
}
