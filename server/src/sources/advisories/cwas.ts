import type { AdvisoryRecord } from '@preflight/core/api';
import { MINUTE, SECOND } from '@preflight/core/time';
import { z } from 'zod';
import type { MirrorContext, Source } from '../mirror';
import { fetchUpstream, WEATHER_SERVICE, weatherUrl } from '../upstream';
import { ALL, maybe, merged, recordOf, rowsIn, textRowSchema } from './rows';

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
    const sent = rowsIn(body, rowSchema).map((row) => recordOf(row, row.rawText ?? '', now));
    await saveAll([[ALL, merged(entries.get(ALL), sent, now)]]);
  },
});
