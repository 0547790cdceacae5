import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { entitlementOf, unspent } from '@preflight/core/offers';
import { findCaller } from '../../../server/src/accounts/sessions';
import { readHolding } from '../../../server/src/billing/holdings';
import { addCodes, createCampaign } from '../../../server/src/billing/offers/campaigns';
import { startStack } from '../../../server/test/support';

// The real backend, with a clock that moves only when told, and a view of who owns what.

// Hundreds of sign-ins at a password's real cost would take a minute.
const { scrypt } = crypto;
crypto.scrypt = (password, salt, length, _cost, done) =>
  scrypt(password, salt, length, { N: 2 }, done);
syncBuiltinESMExports();

let now = Date.now();
const { url, context } = await startStack({ clock: () => now, cold: true });
const { db } = context;
const rows = (table, columns) => db.selectFrom(table).select(columns).execute();

async function timeLeft(id) {
  const { active, expiresAt } = entitlementOf(await readHolding(context, id), now);
  return active ? Date.parse(expiresAt) - now : 0;
}

const calls = {
  wait: (ms) => void (now += ms),
  async campaign({ forIphones, ...terms }) {
    await createCampaign(db, terms);
    await addCodes(db, terms.name, { forIphones });
  },
  installOf: async (token) =>
    (await findCaller(db, { headers: { authorization: `Bearer ${token}` } })).installId,
  async look(tag) {
    const grants = await db
      .selectFrom('grants')
      .select(['id', 'owner_id', 'campaign', 'store_code'])
      .where('campaign', 'like', `${tag}%`)
      .execute();
    const owners = [...new Set(grants.flatMap(({ owner_id }) => owner_id ?? []))];
    for (const owner of owners) {
      for (const { id, lengthMs } of unspent(await readHolding(context, owner), now, now))
        grants.find((grant) => grant.id === id).leftMs = lengthMs;
    }
    const codes = await rows('offer_codes', ['campaign', 'uses']);
    return {
      grants,
      left: await Promise.all(owners.map(timeLeft)),
      uses: codes.reduce((sum, { campaign, uses }) => sum + campaign.startsWith(tag) * uses, 0),
      storeCodes: await rows('store_codes', ['code', 'campaign', 'taken']),
      accounts: await rows('accounts', ['id', 'email']),
      briefings: await rows('briefings', ['account_id', 'id', 'size']),
    };
  },
};

process.on('message', async ([name, argument]) => process.send([await calls[name](argument)]));
process.on('disconnect', () => process.exit());
process.send(url);
