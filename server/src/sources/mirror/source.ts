import type { Instant } from '@preflight/core/time';
import type { Changes, Entries } from './entries';
import type { ListSize } from './listSize';

/** What a source is given for one poll. */
export interface Poll<Item, Memo> {
  now: Instant;
  signal: AbortSignal;
  entries: Entries<Item>;
  /** What the source keeps between polls besides its entries, as last saved. */
  memo(): Partial<Memo>;
  /** Throws if these distinct records are too few for the source's `size`. */
  requireWhole(records: { size: number }): void;
  /**
   * Stores changes and memo fields together. They stay even if the poll then fails. `unread` names
   * what the records that could not be read may concern: `gapFor` then reports those alone.
   */
  save(update: { changes?: Changes; memo?: Partial<Memo>; unread?: string[] }): Promise<void>;
  /** Replaces the whole copy: a key that is not given is removed. A repeated item is kept once. */
  saveAll(lists: [key: string, items: Item[]][], unread?: string[]): Promise<void>;
}

/** How one upstream is copied. */
export interface Source<Item, Memo = object> {
  /** Its key in the database and the logs. */
  name: string;
  /** The subject of status messages: "The weather service". */
  service: string;
  intervalMs: number;
  /** The wait after a failure, or after an instance stopped in the middle of a poll. */
  retryMs: number | ((memo: Partial<Memo>, now: Instant) => number);
  /** A copy older than this has fallen behind. */
  maxAgeMs: number;
  /** What `requireWhole` expects. A list that may truly be empty has none. */
  size?: ListSize;
  /** With this, `saveAll` never replaces a key's items by older ones. */
  issuedAt?(item: Item): Instant;
  /** Why this instance cannot poll. It still serves what another instance fetches. */
  unavailable?: string;
  /** False while there is nothing to ask for. `asked` is true while a request waits on the copy. */
  wanted?(asked: boolean): boolean;
  /** Throws when the upstream failed. Gives the time that the copy is good to, if not `now`. */
  poll(poll: Poll<Item, Memo>): Promise<Instant | void>;
}
