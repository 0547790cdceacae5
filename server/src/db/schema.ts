import type { Benefit, PlanId, Store } from '@preflight/core/api';
import type { GrantedTime } from '@preflight/core/offers';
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
  sessions: { token_hash: string; install_id: string; account_id: string | null };
  failed_tries: { key: string; count: number; resets_at: Date };

  /**
   * Kept twice for each owner, with and without test grants, so that a database once used with
   * test billing gives nobody Pro in production.
   */
  granted_time: {
    owner_id: string;
    with_tests: boolean;
    until: Date;
    plan: PlanId;
    source: GrantedTime['source'];
  };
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
    withdrawn: Generated<boolean>;
  };
  redemptions: {
    install_id: string;
    campaign: string;
    owner_id: string;
    code_key: string;
    redeemed_at: Date;
    starts_at: Date;
    ends_at: Date;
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
