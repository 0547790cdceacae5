import { SECOND, type Instant } from '@preflight/core/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useOnForeground } from '@device/foreground';
import { selectConnection } from './connection';
import { useAppSelector } from './hooks';

const SHORTEST_WAIT = SECOND;

interface Options {
  enabled?: boolean;
  /** What the work depends on. */
  key?: string | number | boolean;
  /** The wait after each run. Leave it out for no timer. */
  everyMs?: number;
  /** When the data was last asked for, by anyone. The wait then counts from there. */
  askedAt?: Instant;
  /** Run only once that wait is over. */
  onlyWhenDue?: boolean;
}

/**
 * Runs `work` while enabled: at once, when `key` or the connection changes, when the app comes to
 * the front, and on a timer. `isLatest` tells a run whether a newer one has started since.
 */
export function useRefresh(
  work: (isLatest: () => boolean) => unknown,
  { enabled = true, key, everyMs, askedAt, onlyWhenDue }: Options = {}
) {
  const connection = useAppSelector(selectConnection);
  const started = useRef(0);
  const [{ refreshing, run: lastRun }, setStatus] = useState({ refreshing: false, run: 0 });

  async function refresh(): Promise<void> {
    const run = ++started.current;
    const isLatest = () => run === started.current;
    setStatus({ refreshing: true, run });
    try {
      await work(isLatest);
    } finally {
      if (isLatest()) setStatus({ refreshing: false, run });
    }
  }

  function onChange() {
    if (enabled && !(onlyWhenDue && timeLeft(everyMs, askedAt) > 0)) void refresh();
  }
  const onChangeEvent = useEffectEvent(onChange);
  const onTimer = useEffectEvent(refresh);

  useOnForeground(onChange);
  useEffect(() => onChangeEvent(), [enabled, key, connection]);
  useEffect(() => {
    if (!enabled || refreshing || everyMs === undefined) return undefined;
    const timer = setTimeout(() => onTimer(), Math.max(timeLeft(everyMs, askedAt), SHORTEST_WAIT));
    return () => clearTimeout(timer);
  }, [enabled, refreshing, lastRun, everyMs, askedAt]);

  return { refresh, refreshing };
}

/** A clock that was set back never makes the wait longer than `everyMs`. */
const timeLeft = (everyMs = 0, askedAt = Date.now()) => everyMs + Math.min(askedAt - Date.now(), 0);

/** For data that one screen holds. The last good `data` stays beside a later `error`. */
export function useFetch<Data>(load: () => Promise<Data>, options?: Options) {
  const [result, setResult] = useState<{ data?: Data; error?: string }>({});
  const status = useRefresh(
    (isLatest) =>
      load().then(
        (data) => isLatest() && setResult({ data }),
        ({ message }: Error) => isLatest() && setResult(({ data }) => ({ data, error: message }))
      ),
    options
  );
  return { ...result, ...status };
}
