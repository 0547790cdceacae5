import { setTimeout as sleep } from 'node:timers/promises';
import type { SourceStatus } from '@preflight/core/api';
import { SECOND, type Instant } from '@preflight/core/time';
import { Mutex } from 'async-mutex';
import type { ServerContext } from '../../context';
import { messageOf } from '../../errors';
import { LONGEST_PAUSE, UpstreamError } from '../upstream';
import { Entries, type Changes } from './entries';
import type { Poll, Source } from './source';
import { sourceStore, type SourceState } from './store';

export interface MirrorContext extends Pick<ServerContext, 'db' | 'env' | 'clock' | 'demo'> {
  log: { warn(fields: object, message: string): void };
}
export type MirrorStatus = Omit<SourceStatus, 'source'>;

const TICK_MS = SECOND;
/** A poll under way renews its turn this often, which is well inside every source's `retryMs`. */
const RENEW_MS = 10 * SECOND;

/**
 * This instance's copy of one upstream. Requests read it from memory. Instances take turns to poll
 * through the database, where the turn is recorded before the call is made, so neither a second
 * instance nor a restart adds calls.
 */
export class Mirror<Item, Memo = object> {
  readonly entries = new Entries<Item>();
  /** Resolves once the first poll since start-up has ended, or proved needless. */
  readonly settled: Promise<void>;
  private settle = () => {};
  private state?: SourceState;
  private readonly ticks = new Mutex();
  private requestedTick?: Promise<void>;
  private lastLogged?: string;
  private readonly stopping = new AbortController();
  private readonly store;

  constructor(
    readonly source: Source<Item, Memo>,
    private readonly context: MirrorContext
  ) {
    this.store = sourceStore(context.db, source.name);
    this.settled = new Promise((resolve) => (this.settle = resolve));
  }

  /** Changes whenever the entries or the outcome of the last poll do. */
  get revision(): number {
    return this.state?.revision ?? -1;
  }

  memo(): Partial<Memo> {
    return JSON.parse(this.state?.memo ?? '{}');
  }

  status(): MirrorStatus {
    const { service, maxAgeMs, unavailable } = this.source;
    const fetched = this.state?.fetched_at;
    const current = fetched && Math.abs(this.context.clock() - fetched.getTime()) <= maxAgeMs;
    const notCurrent = fetched
      ? `${service} has not been read lately, so this copy has fallen behind.`
      : `${service} is still being read for the first time. Try again shortly.`;
    const errorMessage = current
      ? this.state?.error
      : (unavailable ?? this.state?.error ?? notCurrent);
    return { ok: !errorMessage, fetchedAt: fetched?.toISOString() ?? null, errorMessage };
  }

  /** Catches up with the database, and polls if a poll is due. */
  tick(): Promise<void> {
    return this.ticks.runExclusive(() =>
      this.catchUpAndPoll().catch((error) => {
        this.logFailure(error);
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

  private async catchUpAndPoll(): Promise<void> {
    if (this.stopping.signal.aborted) return;
    const { source, store } = this;
    const state = await store.readState();
    if (state.revision !== this.revision) {
      this.apply(state, await store.readChangesAfter(this.revision));
    }
    const now = this.context.clock();
    const wait = state.next_poll_at.getTime() - now;
    // A longer wait than any poll sets came from a clock that has since been corrected.
    const misdated = wait > source.intervalMs + LONGEST_PAUSE + source.retryMs;
    const wanted = source.wanted?.(this.requestedTick !== undefined) ?? true;
    const due = (wait <= 0 || misdated) && !source.unavailable && wanted;
    const turn = due && (await store.claimTurn(state, now + source.retryMs));
    if (turn) await this.poll(turn, now);
    if (turn || source.unavailable || state.fetched_at || state.error) this.settle();
  }

  private apply(state: SourceState, changes: Changes = new Map()): void {
    this.entries.apply(changes);
    this.state = state;
  }

  private async poll(turn: SourceState, now: Instant): Promise<void> {
    const { source, entries, context } = this;
    const { signal } = this.stopping;
    const write = async (fields: Partial<SourceState>, changes?: Changes) => {
      const saved = await this.store.save(this.state ?? turn, fields, changes);
      if (!saved) throw new Error('Another instance took over this poll.');
      this.apply(saved, changes);
    };
    const save: Poll<Item, Memo>['save'] = ({ changes, memo }) =>
      write({ memo: JSON.stringify({ ...this.memo(), ...memo }) }, changes);
    const saveAll: Poll<Item, Memo>['saveAll'] = (lists) => {
      const asJson = new Map(lists.map(([key, items]) => [key, JSON.stringify(items)]));
      return save({ changes: entries.replacedBy(asJson) });
    };
    const renewing = setInterval(() => {
      this.store
        .extendTurn(this.state ?? turn, context.clock() + source.retryMs)
        .catch((error) => this.logFailure(error));
    }, RENEW_MS);
    const nextPollIn = (ms: number) => ({ next_poll_at: new Date(context.clock() + ms) });

    try {
      await source.poll({ now, signal, entries, memo: () => this.memo(), save, saveAll });
      await write({ fetched_at: new Date(now), error: null, ...nextPollIn(source.intervalMs) });
      this.lastLogged = undefined;
    } catch (error) {
      if (signal.aborted) return write(nextPollIn(source.retryMs));
      this.logFailure(error);
      const known = error instanceof UpstreamError ? error : undefined;
      await write({
        error: known?.message ?? `${source.service} could not be copied to our server.`,
        ...nextPollIn(Math.max(source.retryMs, known?.detail.retryAfterMs ?? 0)),
      });
    } finally {
      clearInterval(renewing);
    }
  }

  /** Logs a failure once, however long it lasts. */
  private logFailure(error: unknown): void {
    const message = messageOf(error);
    if (message === this.lastLogged) return;
    this.lastLogged = message;
    const cause = error instanceof UpstreamError && error.detail.cause;
    this.context.log.warn(
      { source: this.source.name, ...(cause ? { cause: messageOf(cause) } : {}) },
      message
    );
  }
}
