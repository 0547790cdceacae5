import type { Generated } from 'kysely';

export type HistoryTables = {
  /** An account's last revision, and the totals that its limits apply to. */
  histories: {
    account_id: string;
    revision: Generated<number>;
    count: Generated<number>;
    size: Generated<number>;
  };
  briefings: {
    account_id: string;
    id: string;
    revision: number;
    size: number;
    /** JSON. Null once deleted: the row stays, to tell the account's other phones. */
    body: string | null;
  };
};
