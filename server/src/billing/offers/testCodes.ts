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
export async function addTestCodes(db: Database): Promise<void> {
  const held = await db
    .selectFrom('campaigns')
    .select('name')
    .where('is_test', '=', true)
    .execute();
  for (const [code, { plan = 'monthly', max_uses, ...terms }] of Object.entries(TEST_CODES)) {
    // A restart writes nothing, so that it works on a full disk.
    if (held.some(({ name }) => name === code)) continue;
    const { unit: benefit_unit, count: benefit_count } = PLAN_BENEFITS[plan];
    const campaign = { name: code, benefit_unit, benefit_count, new_subscribers_only: false };
    const addCampaign = db
      .insertInto('campaigns')
      .values({ ...campaign, is_test: true, ...terms })
      .onConflict((conflict) => conflict.doNothing());
    await db
      .with('campaign', () => addCampaign.returning('name'))
      .insertInto('offer_codes')
      .values({ key: codeKey(code.replace('-', '')), code, campaign: code, max_uses })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
