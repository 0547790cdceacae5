import type { AdvisoryRecord } from '@preflight/core/api';
import { MINUTE, SECOND } from '@preflight/core/time';
import { z } from 'zod';
import type { MirrorContext, Source } from '../mirror';
import { fetchUpstream, parseJson, WEATHER_SERVICE, weatherUrl } from '../upstream';
import { ALL, inForce, maybe, recordOf, standing, textRowSchema } from './rows';

const rowSchema = textRowSchema.extend({ rawText: maybe(z.string()) });

export const cwaSource = ({ env }: MirrorContext): Source<AdvisoryRecord> => ({
  name: 'cwa',
  service: WEATHER_SERVICE,
  intervalMs: MINUTE,
  retryMs: 30 * SECOND,
  maxAgeMs: 10 * MINUTE,

  async poll({ now, signal, entries, saveAll }) {
    const url = `${weatherUrl(env)}/api/data/cwa?format=json`;
    const body = await fetchUpstream(url, { signal, whenNone: '[]' });
    const sent = parseJson(body, z.array(rowSchema), WEATHER_SERVICE).map((row) =>
      recordOf(row, row.rawText ?? '', now)
    );
    // The list may truly be empty, so a short or older one is no failure. But it ends nothing early.
    const held = inForce(entries.get(ALL), now);
    const isShort = sent.length * 2 < held.length;
    const kept = held.filter(
      (one) => isShort || sent.every(({ validFrom }) => validFrom < one.validFrom)
    );
    await saveAll([[ALL, standing([...kept, ...sent])]]);
  },
});
