import { brief } from '@preflight/core/briefing';
import { collectSnapshot } from '@preflight/core/sources';
import { DEFAULT_MINIMUMS } from '@preflight/core/verdict';
import { randomUUID } from 'node:crypto';
import { openDirectory } from '@preflight/core/airports';
import data from '@preflight/core/data/airports.json' with { type: 'json' };
import { toSaved } from '@preflight/core/history';
import { BASE_UNITS } from '@preflight/core/units';
import type { Stack } from './stack';

/** What the app would save of this airport now. */
export async function savedBriefing(stack: Stack, airportId = 'KDEN') {
  const ask = (path, query) => stack.get(`${path}?${new URLSearchParams(query)}`);
  const snapshot = await collectSnapshot(openDirectory(data).find(airportId)!, ask, Date.now);
  const now = Date.now();
  const { summary, content } = toSaved(
    brief(snapshot, { now, minimums: DEFAULT_MINIMUMS, units: BASE_UNITS }),
    now
  );
  return { ...summary, ...content, id: randomUUID(), demo: false };
}

export const copiesOf = (briefing, count: number) =>
  Array.from({ length: count }, () => ({ ...briefing, id: randomUUID() }));

/** The history calls of one signed-in session. */
export function historyOf(stack: Stack, { token, account }) {
  const post = (verb: string, body: object) =>
    stack.call('POST', `/history/${verb}`, { token, body: { userId: account.id, ...body } });
  return {
    upload: (briefings) => post('upload', { briefings }),
    remove: (ids) => post('delete', { ids }),
    download: (ids) => post('download', { ids }),
    changes: (after = 0) =>
      stack.call('GET', `/history/changes?userId=${account.id}&after=${after}`, { token }),
  };
}
