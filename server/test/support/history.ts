import { randomUUID } from 'node:crypto';
import { openDirectory } from '@preflight/core/airports';
import data from '@preflight/core/data/airports.json' with { type: 'json' };
import { summarize } from '@preflight/core/history';
import { BASE_UNITS } from '@preflight/core/units';
import { collectSnapshot, DEFAULT_MINIMUMS } from '@preflight/core/verdict';
import type { Stack } from './stack';

/** What the app would save of this airport now. */
export async function savedBriefing(stack: Stack, airportId = 'KDEN') {
  const ask = (path, query) => stack.get(`${path}?${new URLSearchParams(query)}`);
  const snapshot = await collectSnapshot(openDirectory(data).find(airportId)!, ask, Date.now);
  const briefing = { kind: 'AIRPORT', snapshot, minimums: DEFAULT_MINIMUMS } as const;
  const summary = summarize(briefing, BASE_UNITS, Date.now());
  return { ...briefing, ...summary, id: randomUUID(), demo: false };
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
