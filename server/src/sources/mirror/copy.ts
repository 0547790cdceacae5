import { MINUTE, type Instant } from '@preflight/core/time';
import { Entries, type Changes } from './entries';
import type { SourceState, SourceStore } from './store';

type Fields = Omit<SourceState, 'source' | 'revision'>;

/** Rejoining can be a large write, so it is not tried at every tick. */
const REJOIN_EVERY = MINUTE;

/**
 * A source's entries and state, in memory and in step with the database. While the database fails,
 * the copy goes on alone, and is squared with it afterwards.
 */
export class Copy<Item> {
  readonly entries = new Entries<Item>();
  state: Fields = { next_poll_at: new Date(0), fetched_at: null, error: null, memo: '{}' };
  /** Counts the changes of entries or state. */
  version = 0;
  /** The last revision that the database and this copy had in common. */
  private revision = -1;
  /** The keys changed since the database failed. Undefined while the two are in step. */
  private unsaved?: Set<string>;
  private rejoinTriedAt = -Infinity;

  constructor(
    /** Absent in a process that keeps nothing. */
    private readonly store: SourceStore | undefined,
    private readonly onFailure: (error: unknown) => void
  ) {}

  get isSaved(): boolean {
    return !this.unsaved;
  }

  /** Takes what other instances have saved, or tries to rejoin them. */
  async catchUp(now: Instant): Promise<void> {
    if (!this.store) return;
    try {
      if (!this.unsaved) {
        const stored = await this.store.readState();
        if (stored.revision === this.revision) this.state = stored;
        else this.adopt(stored, await this.store.readChangesAfter(this.revision));
      } else if (Math.abs(now - this.rejoinTriedAt) >= REJOIN_EVERY) {
        this.rejoinTriedAt = now;
        await this.rejoin(this.store, this.unsaved);
      }
    } catch (error) {
      this.onFailure(error);
    }
  }

  /** False if another instance has the turn to poll. */
  async claimTurn(until: Instant): Promise<boolean> {
    const { store } = this;
    const { next_poll_at } = this.state;
    try {
      if (store && this.unsaved) await this.rejoin(store, this.unsaved);
      if (store && !this.unsaved && !(await store.claimTurn(this.revision, next_poll_at, until)))
        return false;
    } catch (error) {
      this.goAlone(error);
    }
    this.state = { ...this.state, next_poll_at: new Date(until) };
    return true;
  }

  async extendTurn(until: Instant): Promise<void> {
    if (!this.unsaved) await this.store?.extendTurn(this.revision, until).catch(this.onFailure);
  }

  async write(fields: Partial<Fields>, changes: Changes = new Map()): Promise<void> {
    if (this.store && !this.unsaved) {
      const saved = await this.store
        .save(this.revision, fields, changes)
        .catch((error) => this.goAlone(error));
      if (saved) return this.adopt(saved, changes);
      if (!this.unsaved) throw new Error('Another instance took over this poll.');
    }
    for (const key of changes.keys()) this.unsaved?.add(key);
    this.adopt({ ...this.state, ...fields, revision: this.revision }, changes);
  }

  private adopt({ revision, ...state }: Fields & { revision: number }, changes?: Changes): void {
    if (changes) this.entries.apply(changes);
    this.state = state;
    this.revision = revision;
    this.version++;
  }

  private goAlone(error: unknown): void {
    this.unsaved ??= new Set();
    this.onFailure(error);
  }

  /** The copy that was read later wins. Until one is, neither gives way: it may be amid a load. */
  private async rejoin(store: SourceStore, unsaved: Set<string>): Promise<void> {
    const { state } = this;
    const stored = await store.readState();
    // A write whose reply was lost may have been saved all the same.
    const isOurOwn = stored.revision === this.revision || stored.memo === state.memo;
    const lead = Number(state.fetched_at) - Number(stored.fetched_at);
    if (isOurOwn || lead > 0) {
      const keys = [...unsaved, ...(await store.readChangesAfter(this.revision)).keys()];
      const ours = new Map(keys.map((key) => [key, this.entries.json(key)]));
      const saved = await store.save(stored.revision, state, ours);
      if (!saved) return;
      this.adopt(saved);
      this.unsaved = undefined;
    } else if (lead < 0) {
      this.adopt(stored, this.entries.replacedBy(await store.readChangesAfter(-1)));
      this.unsaved = undefined;
    }
  }
}
