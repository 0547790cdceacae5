import { LRUCache } from 'lru-cache';

/** The most recently used results of slow work. Callers share work under way; failures are not kept. */
export function promiseCache<Value extends object>(max: number) {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    max,
    // Work that is pushed out while under way still has its callers to answer.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: work }) => work(),
  });
  return (key: string, work: () => Promise<Value>) => cache.forceFetch(key, { context: work });
}
