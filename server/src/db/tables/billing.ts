import type { Benefit, PlanId, Store } from '@preflight/core/api';
import type { GrantedTime } from '@preflight/core/offers';
import type { Generated } from 'kysely';

export type BillingTables = {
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
};
