import { decodeNotam } from '@preflight/core/notams';
import { decodeMetar, decodeTaf } from '@preflight/core/reports';
import { MINUTE } from '@preflight/core/time';
import { readSettings } from '../settings';
import type { Sources } from '../sources';
import type { MirrorContext, MirrorStatus } from '../sources/mirror';
import { readEvents } from '../sources/notams/changes';
import { createNmsClient, nmsSettingsSchema } from '../sources/notams/client';
import { isInFile } from '../sources/weather/tafs';
import { attempt, off, type Finding } from './finding';

const DENVER = { lat: 39.86, lon: -104.67 };
const ROUTE = [DENVER, { lat: 38.81, lon: -104.7 }];
const TILE = { z: 5, x: 6, y: 12 };
/** With fewer than this share read, the format has changed. */
const LEAST_READ = 0.8;
const OPTIONAL = ['guidance', 'stadium'];
const OWN_ADDRESS = ['tfr', 'airspace', ...OPTIONAL];
const addressOf = (name: string) => `${name.toUpperCase()}_URL`;

const reach = (setting = 'WEATHER_URL') => `Check ${setting}, and that this machine can reach it.`;

function requireOk({ ok, errorMessage }: MirrorStatus, cause = ''): void {
  if (!ok) throw new Error(`${errorMessage} ${cause}`.trim());
}

function tally<Item>(items: Item[], noun: string, isRead: (item: Item) => unknown): string {
  const read = items.filter(isRead).length;
  const text = `Read ${read} of ${items.length} ${noun} in full.`;
  if (read === 0 || read < items.length * LEAST_READ) throw new Error(text);
  return text;
}

/** The FAA allows one bulk download a day, which the server needs. So this reads only changes. */
function checkNotams({ env, clock }: MirrorContext): Promise<Finding> {
  return attempt('notam', 'Check NMS_CLIENT_ID, NMS_CLIENT_SECRET and NMS_URL.', async () => {
    const settings = readSettings(nmsSettingsSchema, env);
    if (!settings.NMS_CLIENT_ID || !settings.NMS_CLIENT_SECRET) {
      throw new Error('There are no FAA credentials, so no briefing can be GO.');
    }
    const { signal } = new AbortController();
    const messages = await createNmsClient(settings, clock).changesSince(
      clock() - 30 * MINUTE,
      signal
    );
    return tally(
      await readEvents(messages),
      'changes of the last 30 minutes',
      ({ key, notice }) =>
        key &&
        (notice.withdrawn ||
          (notice.text && decodeNotam(notice.text, clock(), notice).effectiveFrom))
    );
  });
}

/** `causes` has the technical cause of each failed poll, by source. */
export function checkSources(
  sources: Sources,
  context: MirrorContext,
  causes: Map<string, string>
) {
  const { mirrors, imagery } = sources;
  const { metar, taf, tfr } = mirrors;
  // The other mirrors decode their records as they read them.
  const decoded: Record<string, () => string> = {
    metar: () =>
      tally(metar.entries.all(), 'METARs', ([at, raw]) => decodeMetar(raw, at).unread.length === 0),
    taf: () =>
      tally(
        taf.entries.all().filter(isInFile),
        'TAFs',
        ([at, raw]) => decodeTaf(raw, at).unread.length === 0
      ),
    tfr: () => tally(tfr.entries.all(), 'TFRs', ({ detail }) => detail),
  };
  const polled = Object.entries(mirrors).map(([name, mirror]) =>
    name === 'notam'
      ? checkNotams(context)
      : attempt(name, reach(OWN_ADDRESS.includes(name) ? addressOf(name) : undefined), () => {
          requireOk(mirror.status(), causes.get(name));
          return decoded[name]?.() ?? `Read ${mirror.entries.all().length} records.`;
        })
  );

  const switchedOff = OPTIONAL.filter((name) => !(name in mirrors)).map((name) =>
    off(name, `${addressOf(name)} is off, so briefings say that it was not checked.`)
  );

  const history = attempt('history', reach(), async () => {
    await sources.history.fillGaps(['KDEN']);
    requireOk(sources.history.mirror.status(), causes.get('metar-history'));
    const reports = sources.history.mirror.entries.get('KDEN')[0]?.reports ?? [];
    return tally(
      reports,
      "METARs of Denver's past day",
      ([at, raw]) => decodeMetar(raw, at).observedAt
    );
  });
  const winds = attempt('winds', reach(), async () => {
    const { data, status } = await sources.winds.along(ROUTE);
    requireOk(status, causes.get('winds-us'));
    return `Read ${data.length} forecasts.`;
  });
  const waypoints = attempt('waypoints', reach(), async () => {
    return `Found ${(await sources.findWaypoints(['DEN'])).length} navaids named DEN.`;
  });
  const pictures = (['radar', 'satellite'] as const).map((layer) =>
    attempt(layer, reach('IMAGERY_URL'), async () => {
      const { data, status } = await imagery.newestFrame(layer, ROUTE);
      requireOk(status, causes.get(`imagery-${layer}`));
      await imagery.tile(layer, data!.frameAt, TILE, data!.region);
      return `Read a tile of the frame of ${data!.frameAt}.`;
    })
  );
  const terrain = sources.terrainAlong(ROUTE).then(({ data, status }) => {
    const text = status.errorMessage ?? 'The files do not cover Colorado.';
    return data[0]?.some(Boolean)
      ? attempt('terrain', '', () => 'Read the ground from Denver to Colorado Springs.')
      : off('terrain', `${text} Run "preflight terrain".`);
  });
  return Promise.all([...polled, ...switchedOff, history, winds, waypoints, ...pictures, terrain]);
}
