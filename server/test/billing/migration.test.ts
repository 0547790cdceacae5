import { randomUUID } from 'node:crypto';
import { entitlementOf, unspent } from '@preflight/core/offers';
import { DAY, toIso } from '@preflight/core/time';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { readHolding } from '../../src/billing/holdings';
import { sessionDialect } from '../../src/db/sessionDialect';
import * as accounts from '../../src/db/migrations/002-accounts';
import * as billing from '../../src/db/migrations/003-billing';
import * as ownership from '../../src/db/migrations/005-ownership';
import * as storeCodes from '../../src/db/migrations/006-store-codes';
import { createPostgresDatabase, hasPostgres } from '../support';
import { blankDatabase } from '../support/blankDatabase';

const now = Date.UTC(2027, 5, 1, 12, 0, 0, 123);
const day = (count) => new Date(now + count * DAY);

// What release 1.0 kept of an owner: its end without and with test time, and its redemptions.
const OWNERS = {
  queued: { ends: [15, 15], redeemed: { a: [-5, 5], b: [5, 15] }, left: { a: 5, b: 10 } },
  lapsedBetween: { ends: [8, 8], redeemed: { a: [-60, -50], b: [-2, 8] }, left: { b: 8 } },
  lapsed: { ends: [-3, -3], redeemed: { a: [-13, -3] }, left: {} },
  behindPurchase: { ends: [37, 37], paid: 30, redeemed: { a: [-8, 2] }, left: { a: 7 } },
  boughtLocally: { ends: [undefined, 300], redeemed: {}, left: { null: 300 } },
  mixed: { ends: [9, 16], redeemed: { test: [-1, 6], a: [6, 16] }, left: { a: 9, test: 7 } },
};

async function open(engine) {
  if (engine === 'PGlite') return sessionDialect(blankDatabase());
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  // The pool ends before its connections have closed, and dropping the database then cuts them.
  const pool = new pg.Pool({ connectionString: url }).on('error', () => {});
  return new PostgresDialect({ pool });
}

test.each(hasPostgres() ? ['PGlite', 'PostgreSQL'] : ['PGlite'])(
  'on %s, the time of release 1.0 is split into pieces, and no end date moves',
  async (engine) => {
    const db = new Kysely({ dialect: await open(engine) });
    onTestFinished(() => db.destroy());
    const put = (table, row) => db.insertInto(table).values(row).execute();
    await accounts.up(db);
    await billing.up(db);
    for (const name of ['a', 'b', 'test']) {
      const terms = { benefit_unit: 'days', benefit_count: 10, new_subscribers_only: false };
      await put('campaigns', { name, ...terms, is_test: name === 'test' });
      await put('offer_codes', { key: name, code: name, campaign: name });
    }
    const owners = Object.values(OWNERS).map((owner) => ({ ...owner, owner_id: randomUUID() }));
    for (const { owner_id, ends, paid, redeemed } of owners) {
      await put('owners', { id: owner_id, had_pro: true, created_at: day(-90) });
      const time = { owner_id, plan: 'annual', source: 'code' };
      for (const [index, end] of ends.entries())
        if (end) await put('granted_time', { ...time, with_tests: index > 0, until: day(end) });
      const purchase = { owner_id, store: 'play', purchase_id: 'p', plan: 'monthly', renews: true };
      if (paid) await put('subscriptions', { ...purchase, until: day(paid) });
      for (const [campaign, [from, to]] of Object.entries(redeemed)) {
        const span = { redeemed_at: day(from), starts_at: day(from), ends_at: day(to) };
        await put('redemptions', {
          owner_id,
          install_id: owner_id,
          campaign,
          code_key: campaign,
          ...span,
        });
      }
    }

    await ownership.up(db);
    await storeCodes.up(db);
    for (const { owner_id, ends, left } of owners) {
      const held = await Promise.all(
        [false, true].map((testBilling) => readHolding({ db, testBilling }, owner_id))
      );
      expect(held.map((holding) => entitlementOf(holding, now).expiresAt)).toEqual(
        ends.map((end) => end && toIso(+day(end)))
      );
      const pieces = unspent(held[1], now, now).filter(({ lengthMs }) => lengthMs > 0);
      expect(
        Object.fromEntries(pieces.map((piece) => [piece.campaign, piece.lengthMs / DAY]))
      ).toEqual(left);
    }
  }
);
