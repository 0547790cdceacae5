import type { Generated } from 'kysely';

export interface SourcesTables {
  /** One row for each upstream: who may call it next, and how the last call went. */
  source_states: {
    source: string;
    revision: Generated<number>;
    next_poll_at: Date;
    fetched_at: Date | null;
    error: string | null;
    /** JSON that the source keeps between polls. */
    memo: Generated<string>;
  };
  /** The copy of each upstream: a JSON list of raw reports for each station, location or TFR. */
  source_entries: {
    source: string;
    key: string;
    revision: number;
    items: string;
  };
}
