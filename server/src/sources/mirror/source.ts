import type { Instant } from '@preflight/core/time';
import type { Changes, Entries } from './entries';

/** What a source is given for one poll. */
export interface Poll<Item, Memo> {
  now: Instant;
  signal: AbortSignal;
  entries: Entries<Item>;
  /** What the source keeps between polls besides its entries, as last saved. */
  memo(): Partial<Memo>;
  /** Stores changes and memo fields together. They stay even if the poll then fails. */
  save(update: { changes?: Changes; memo?: Partial<Memo> }): Promise<void>;
  /** Replaces the whole copy: a key that is not given is removed. */
  saveAll(lists: [key: string, items: Item[]][]): Promise<void>;
}

/** How one upstream is copied. */
export interface Source<Item, Memo = object> {
  /** Its key in the database and the logs. */
  name: string;
  /** The subject of status messages: "The weather service". */
  service: string;
  intervalMs: number;
  /** The wait after a failure, or after an instance stopped in the middle of a poll. */
  retryMs: number;
  /** A copy older than this has fallen behind. */
  maxAgeMs: number;
  /** Why this instance cannot poll. It still serves what another instance fetches. */
  unavailable?: string;
  /** False while there is nothing to ask for. `asked` is true while a request waits on the copy. */
  wanted?(asked: boolean): boolean;
  /** Throws when the upstream failed. */
  poll(poll: Poll<Item, Memo>): Promise<void>;
}
