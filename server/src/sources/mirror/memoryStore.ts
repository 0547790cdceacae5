import type { SourceState, SourceStore } from './store';

/** For a process that shares its copies with no other and keeps nothing. The copy holds the entries. */
export function memoryStore(source: string): SourceStore {
  let state: SourceState = {
    source,
    revision: 0,
    next_poll_at: new Date(0),
    fetched_at: null,
    error: null,
    memo: '{}',
  };
  const update = async (fields: object) => (state = { ...state, ...fields });
  return {
    readState: async () => state,
    readChangesAfter: async () => new Map(),
    claimTurn: (_seen, _nextPollAt, until) => update({ next_poll_at: new Date(until) }),
    extendTurn: (_seen, until) => update({ next_poll_at: new Date(until) }).then(() => []),
    save: (seen, fields) => update({ ...fields, revision: seen + 1 }),
  };
}
