import { grouped } from '@preflight/core/lists';
import { DAY, MINUTE, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import { baseUrlSchema, readSettings } from '../../settings';
import { readLayer } from '../arcGis';
import { isMassLoss, MASS_LOSS_STAY, type MirrorContext, type Source } from '../mirror';
import { areasOf, type PublishedArea } from './features';

const service = "The FAA's airspace service";
const CHART_CYCLE = 28 * DAY;

const settingsSchema = z.object({
  AIRSPACE_URL: baseUrlSchema.default('https://services6.arcgis.com/ssFJjBXIUyZDrSYZ'),
});

/** Every special-use area, by name. */
export function airspaceSource({
  env,
}: MirrorContext): Source<PublishedArea, { lackedSince: Instant | null }> {
  const { AIRSPACE_URL } = readSettings(settingsSchema, env);
  return {
    name: 'airspace',
    service,
    intervalMs: DAY,
    retryMs: 5 * MINUTE,
    maxAgeMs: CHART_CYCLE,
    size: { floor: 800, keeps: 0.9 },

    async poll({ now, signal, entries, memo, requireWhole, save, saveAll }) {
      const features = await readLayer(AIRSPACE_URL, 'Special_Use_Airspace', { service, signal });
      const byName = grouped(features.flatMap(areasOf).map((area) => [area.name, area]));
      const drawn = [...byName.values()].filter((areas) => areas.some((one) => 'polygon' in one));
      requireWhole(new Set(drawn));
      const lacked = entries.keys().filter((name) => !byName.has(name));
      const since = Math.min(memo().lackedSince ?? now, now);
      const stay = isMassLoss(lacked.length) && now - since < MASS_LOSS_STAY;
      if (stay) for (const name of lacked) byName.set(name, entries.get(name));
      await saveAll([...byName]);
      await save({ memo: { lackedSince: stay ? since : null } });
    },
  };
}
