import { codeKey, PLAN_BENEFITS } from '@preflight/core/offers';
import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../db';

type TestCode = Partial<Insertable<Tables['campaigns']>> & {
  plan?: keyof typeof PLAN_BENEFITS;
  max_uses?: number;
};

const TEST_CODES: Record<string, TestCode> = {
  'TEST-TRIAL': { plan: 'trial' },
  'TEST-MONTHLY': {},
  'TEST-ANNUAL': { plan: 'annual' },
  'TEST-ONCE': { max_uses: 1 },
  'TEST-NEW': { new_subscribers_only: true },
  'TEST-EXPIRED': { ends_at: new Date('2020-01-01') },
  'TEST-FUTURE': { starts_at: new Date('2100-01-01') },
  'TEST-WITHDRAWN': { withdrawn: true },
};

/** The fixed codes are ordinary campaigns, so they exercise the real rules. */
export const addTestCodes = (db: Database) =>
  db.transaction().execute(async (trx) => {
    const entries = Object.entries(TEST_CODES);
    const campaigns = entries.map(([name, { plan = 'monthly', max_uses, ...terms }]) => ({
      name,
      benefit_unit: PLAN_BENEFITS[plan].unit,
      benefit_count: PLAN_BENEFITS[plan].count,
      new_subscribers_only: false,
      is_test: true,
      ...terms,
    }));
    const codes = entries.map(([code, { max_uses }]) => ({
      key: codeKey(code.replace('-', '')),
      code,
      campaign: code,
      max_uses,
    }));
    // A restart writes nothing, so that it works on a full disk.
    const keys = codes.map(({ key }) => key);
    const held = await trx
      .selectFrom('offer_codes')
      .select('key')
      .where('key', 'in', keys)
      .execute();
    if (held.length === keys.length) return;
    await trx
      .insertInto('campaigns')
      .values(campaigns)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .insertInto('offer_codes')
      .values(codes)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
