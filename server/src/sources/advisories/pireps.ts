import { decodePirep, MAX_PIREP_AGE } from '@preflight/core/advisories';
import type { PirepRecord } from '@preflight/core/api';
import { fromIso, MINUTE, SECOND, toIso, type Instant } from '@preflight/core/time';
import { directory } from '../../directory';
import type { MirrorContext, Source } from '../mirror';
import { UpstreamError, WEATHER_SERVICE, weatherUrl } from '../upstream';
import { readCacheFile, type Fields } from '../weather/cacheFile';
import { salvage } from '../xmlRecords';
import { ALL } from './rows';

/** Airliners report around the clock, so a file with nothing this new has stopped. */
const FILE_STALE_AFTER = 30 * MINUTE;
const FUTURE_ALLOWANCE = 15 * MINUTE;
const FIELDS = ['raw_text', 'report_type', 'observation_time', 'latitude', 'longitude'];

/** Where the feed could not place a report, it is put at the airport that it is filed under. */
function positionOf({ latitude, longitude, bad_location, raw_text = '' }: Fields) {
  const [lat, lon] = [parseFloat(latitude ?? ''), parseFloat(longitude ?? '')];
  const given = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
  return given && !bad_location ? given : (directory.find(raw_text.split(' ')[0]!) ?? given);
}

function recordOf(fields: Fields, now: Instant): PirepRecord[] {
  const { raw_text: raw = '', report_type: type = '', observation_time: time = '' } = fields;
  const at = fromIso(time) || decodePirep(raw, now).observedAt;
  const position = positionOf(fields);
  if (!at || !position || at > now + FUTURE_ALLOWANCE || now - at > MAX_PIREP_AGE) return [];
  const { lat, lon } = position;
  const urgent = /urgent/i.test(type) || undefined;
  return [{ raw: raw.trim(), observedAt: toIso(at), lat, lon, urgent }];
}

/** Most rows are airliners' routine position reports, from cruising levels. */
const isRoutine = ({ report_type, raw_text }: Fields) =>
  report_type === 'AIREP' && !raw_text?.startsWith('ARS');

export const pirepSource = ({ env }: MirrorContext): Source<PirepRecord> => ({
  name: 'pirep',
  service: WEATHER_SERVICE,
  intervalMs: MINUTE,
  retryMs: 30 * SECOND,
  maxAgeMs: 10 * MINUTE,

  async poll({ now, signal, entries, saveAll }) {
    const url = `${weatherUrl(env)}/data/cache/aircraftreports.cache.xml.gz`;
    const rows = await readCacheFile(url, 'AircraftReport', signal, (xml) =>
      Object.fromEntries(FIELDS.map((name) => [name, salvage(xml, name)]))
    );
    const sent = rows.flatMap((row) => (isRoutine(row) ? [] : recordOf(row, now)));
    const ages = rows.map(({ observation_time = '' }) => now - fromIso(observation_time));
    const isRecent = ages.some((age) => age >= 0 && age <= FILE_STALE_AFTER);
    // A report stays until it is too old, so a short file loses none.
    const held = entries
      .get(ALL)
      .filter(({ observedAt }) => now - fromIso(observedAt) <= MAX_PIREP_AGE);
    const reports = new Map([...held, ...sent].map((report) => [report.raw, report]));
    await saveAll([[ALL, [...reports.values()]]]);
    if (!isRecent) throw new UpstreamError(`${WEATHER_SERVICE} is sending old pilot reports.`);
  },
});
