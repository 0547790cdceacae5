import type { Benefit, PlanId, Store } from '@preflight/core/api';
import type { Grant } from '@preflight/core/offers';
import type { Generated, Kysely } from 'kysely';

export interface Tables {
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

  /** Whatever can hold Pro: an install or an account. */
  owners: { id: Generated<string>; had_pro: Generated<boolean>; created_at: Date };
  accounts: { id: string; email: string; password_hash: string; recovery_hash: string };
  sessions: {
    token_hash: string;
    install_id: string;
    account_id: string | null;
    /** Until its token is first used: `sign-up`, or the hash of the recovery code that opened it. */
    opened_by: string | null;
  };
  /** A row for each try that counts against a limit. */
  tries: { key: string; guess: string; expires_at: Date };

  /** Each piece of Pro time that no store sold, with its one owner. Spent ones stay, as the record. */
  grants: {
    id: Generated<number>;
    /** Null if it ended with a deleted account, or if a web page gave out its `store_code`. */
    owner_id: string | null;
    plan: PlanId;
    source: Grant['source'];
    runs_from: Date;
    length_ms: number;
    new_subscribers_only: boolean;
    /** Counts only under test billing, so a database once used with it gives nobody Pro later. */
    is_test: boolean;
    granted_at: Date;
    /** For a code: which, and where it was entered. */
    campaign: string | null;
    code_key: string | null;
    install_id: string | null;
    /** The App Store code that was given in place of time. The grant's length is then 0. */
    store_code: string | null;
  };
  /** App Store offer codes, which iPhones get in exchange for a campaign's own. */
  store_codes: { code: string; campaign: string; taken: Generated<boolean> };
  subscriptions: {
    owner_id: string;
    store: Store;
    /** Apple's original transaction id, or Play's purchase token. */
    purchase_id: string;
    plan: PlanId;
    until: Date;
    renews: boolean;
    /** When to ask the store again. Null once it has ended for good. */
    check_at: Date | null;
  };
  campaigns: {
    name: string;
    /** What pilots see as the offer's name. */
    title: string | null;
    benefit_unit: Benefit['unit'];
    benefit_count: number;
    starts_at: Date | null;
    ends_at: Date | null;
    new_subscribers_only: boolean;
    store: Store | null;
    is_test: boolean;
    withdrawn: Generated<boolean>;
  };
  offer_codes: {
    key: string;
    /** As it is printed. */
    code: string;
    campaign: string;
    max_uses: number | null;
    uses: Generated<number>;
    /** The operator's own note, such as whom it was given to. */
    label: string | null;
    withdrawn: Generated<boolean>;
  };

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
}

/** A transaction is one too. */
export type Database = Kysely<Tables>;
