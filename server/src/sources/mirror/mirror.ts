import { setTimeout as sleep } from 'node:timers/promises';
import type { SourceStatus } from '@preflight/core/api';
import { grouped } from '@preflight/core/lists';
import { HOUR, MINUTE, SECOND, type Instant } from '@preflight/core/time';
import { Mutex } from 'async-mutex';
import type { ServerContext } from '../../context';
import { messageOf } from '../../errors';
import { LONGEST_PAUSE, UpstreamError } from '../upstream';
import { Copy } from './copy';
import type { Changes, Entries } from './entries';
import { judgeSize, shortfall, sizeFor, type SeenSize } from './listSize';
import type { Poll, Source } from './source';
import { sourceStore } from './store';

export interface MirrorContext extends Pick<ServerContext, 'env' | 'clock' | 'demo'> {
  /** Absent in a process that runs alone on the stand-in. */
  db?: ServerContext['db'];
  log: { warn(fields: object, message: string): void };
}
export type MirrorStatus = Omit<SourceStatus, 'source'>;

/** What the mirror keeps beside a source's own memo fields. */
interface Marks {
  polledAt?: Instant;
  seenSize?: SeenSize;
  unread?: string[];
}

const TICK_MS = SECOND;
/** A poll under way renews its turn this often, which is well inside every source's `retryMs`. */
const RENEW_MS = 10 * SECOND;
/** A clock that steps back further than this has been reset, and the times it gave are void. */
const CLOCK_SLACK = MINUTE;

/**
 * This instance's copy of one upstream. Requests read it from memory. Instances take turns to poll
 * through the database, where the turn is recorded before the call is made, so neither a second
 * instance nor a restart adds calls.
 */
export class Mirror<Item, Memo = object> {
  readonly entries: Entries<Item>;
  /** Resolves once the first poll since start-up has ended, or proved needless. */
  readonly settled: Promise<void>;
  private settle = () => {};
  private readonly copy: Copy<Item>;
  private readonly size;
  private readonly ticks = new Mutex();
  private requestedTick?: Promise<void>;
  private lastTickAt?: Instant;
  private parsed = { json: '{}', memo: {} };
  private readonly logged = new Map<'upstream' | 'database', string>();
  private readonly stopping = new AbortController();

  constructor(
    readonly source: Source<Item, Memo>,
    private readonly context: MirrorContext
  ) {
    this.size = sizeFor(source.name, source.size, context.env);
    this.copy = new Copy(context.db && sourceStore(context.db, source.name), (error) =>
      this.logFailure('database', error)
    );
    this.entries = this.copy.entries;
    this.settled = new Promise((resolve) => (this.settle = resolve));
  }

  /** Changes whenever the entries or the status do. */
  stamp(now: Instant): number {
    return this.isCurrent(now) ? this.copy.version : -this.copy.version;
  }

  /** False while this copy holds what the database would not take. */
  get isSaved(): boolean {
    return this.copy.isSaved;
  }

  memo(): Partial<Memo> & Marks {
    const json = this.copy.state.memo;
    if (json !== this.parsed.json) this.parsed = { json, memo: JSON.parse(json) };
    return this.parsed.memo;
  }

  /** Says so if a record that could not be read may concern one of `subjects`. */
  gapFor(subjects: (string | undefined)[]): string | undefined {
    const unread = this.memo().unread?.find((subject) => subjects.includes(subject));
    return unread && `${this.source.service} sent a record for ${unread} that could not be read.`;
  }

  status(): MirrorStatus {
    const { service, unavailable } = this.source;
    const { fetched_at: fetched, error } = this.copy.state;
    const current = this.isCurrent(this.context.clock());
    const notCurrent = fetched
      ? `${service} has not been read lately, so this copy has fallen behind.`
      : `${service} is still being read for the first time. Try again shortly.`;
    const errorMessage = current ? error : (unavailable ?? error ?? notCurrent);
    return { ok: !errorMessage, fetchedAt: fetched?.toISOString() ?? null, errorMessage };
  }

  /** Catches up with the database, and polls if a poll is due. */
  tick(): Promise<void> {
    return this.ticks.runExclusive(() =>
      this.catchUpAndPoll().catch((error) => {
        this.logFailure('database', error);
        this.settle();
      })
    );
  }

  /** A tick for requests that wait on it. They share one, so a busy server queues none. */
  sharedTick(): Promise<void> {
    return (this.requestedTick ??= this.tick().finally(() => (this.requestedTick = undefined)));
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.ticks.runExclusive(this.settle);
  }

  /** Ticks every second until it is stopped. */
  async run(): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      await this.tick();
      await sleep(TICK_MS, undefined, { signal }).catch(() => {});
    }
  }

  private isCurrent(now: Instant): boolean {
    const { fetched_at: fetched } = this.copy.state;
    return fetched !== null && Math.abs(now - fetched.getTime()) <= this.source.maxAgeMs;
  }

  private retryMs(): number {
    const { retryMs } = this.source;
    return typeof retryMs === 'number' ? retryMs : retryMs(this.memo(), this.context.clock());
  }

  private isDue(now: Instant): boolean {
    const wait = this.copy.state.next_poll_at.getTime() - now;
    const setBack = (this.lastTickAt ?? this.memo().polledAt ?? now) - now > CLOCK_SLACK;
    const longerThanAnyPollSets = wait > this.source.intervalMs + LONGEST_PAUSE + this.retryMs();
    return wait <= 0 || setBack || longerThanAnyPollSets;
  }

  private async catchUpAndPoll(): Promise<void> {
    if (this.stopping.signal.aborted) return;
    const { source, copy } = this;
    await copy.catchUp(this.context.clock());
    const now = this.context.clock();
    const wanted =
      !source.unavailable && (source.wanted?.(this.requestedTick !== undefined) ?? true);
    const turn = wanted && this.isDue(now) && (await copy.claimTurn(now + this.retryMs()));
    if (wanted) this.lastTickAt = now;
    if (turn) await this.poll(now);
    if (turn || source.unavailable || copy.state.fetched_at || copy.state.error) this.settle();
  }

  /** Each key's list as JSON, with no item twice and none older than what is held. */
  private newest(lists: [string, Item[]][], now: Instant): Changes {
    const { source, entries } = this;
    const dateOf = (items: Item[]) =>
      Math.max(...items.map((item) => source.issuedAt?.(item) ?? 0));
    const changes: Changes = new Map();
    for (const [key, parts] of grouped(lists)) {
      const items = parts.flat();
      const heldAt = source.issuedAt && items.length > 0 ? dateOf(entries.get(key)) : -Infinity;
      // One that was misdated into the future would hide every true one after it.
      const older = heldAt > dateOf(items) && heldAt <= now + HOUR;
      const distinct = new Set(items.map((item) => JSON.stringify(item)));
      changes.set(key, older ? entries.json(key) : `[${[...distinct].join()}]`);
    }
    return changes;
  }

  private async poll(now: Instant): Promise<void> {
    const { source, entries, context, copy } = this;
    const { signal } = this.stopping;
    const marks: Marks = { polledAt: now };
    const memoWith = (fields?: object) => JSON.stringify({ ...this.memo(), ...fields, ...marks });
    const finish = (waitMs: number, outcome?: { fetched_at?: Date; error: string | null }) =>
      copy.write({
        ...outcome,
        memo: memoWith(),
        next_poll_at: new Date(context.clock() + waitMs),
      });
    const renew = () => copy.extendTurn(context.clock() + this.retryMs());

    const save: Poll<Item, Memo>['save'] = async ({ changes, memo, unread }) => {
      const retryMs = this.retryMs();
      await copy.write({ memo: memoWith({ ...memo, ...(unread && { unread }) }) }, changes);
      if (this.retryMs() !== retryMs) await renew();
    };
    const poll: Poll<Item, Memo> = {
      now,
      signal,
      entries,
      memo: () => this.memo(),
      save,
      saveAll: (lists, unread = []) =>
        save({ changes: entries.replacedBy(this.newest(lists, now)), unread }),
      requireWhole: ({ size: count }) => {
        const { whole, seen } = judgeSize(this.size, this.memo().seenSize, count, now);
        marks.seenSize = seen;
        if (whole) return;
        const why = shortfall(source.name, this.size.floor, count, seen);
        throw new UpstreamError(`${source.service} sent a list with entries missing: ${why}.`);
      },
    };

    const renewing = setInterval(() => void renew(), RENEW_MS);
    try {
      const goodTo = (await source.poll(poll)) ?? now;
      await finish(source.intervalMs, { fetched_at: new Date(goodTo), error: null });
      this.logged.delete('upstream');
      if (copy.isSaved) this.logged.delete('database');
    } catch (error) {
      if (signal.aborted) return finish(this.retryMs());
      this.logFailure('upstream', error);
      const known = error instanceof UpstreamError ? error : undefined;
      await finish(Math.max(this.retryMs(), known?.detail.retryAfterMs ?? 0), {
        error: known?.message ?? `${source.service} could not be copied to our server.`,
      });
    } finally {
      clearInterval(renewing);
    }
  }

  /** Logs a failure once, however long it lasts. */
  private logFailure(of: 'upstream' | 'database', error: unknown): void {
    const message = messageOf(error);
    if (message === this.logged.get(of)) return;
    this.logged.set(of, message);
    const cause = error instanceof UpstreamError && error.detail.cause;
    this.context.log.warn(
      { source: this.source.name, failed: of, ...(cause ? { cause: messageOf(cause) } : {}) },
      message
    );
  }
}
