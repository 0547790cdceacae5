import { codeKey, findCodes } from '@preflight/core/offers';
import type { Selectable } from 'kysely';
import { tryLimit } from '../../accounts/tries';
import type { Database, Tables } from '../../db';

/** Counts only unknown codes, so many people on one network can all try a used-up one. */
export const addressLimit = (address: string) => tryLimit('code address', address, 100);

export type Offer = Awaited<ReturnType<typeof lockOffers>>[number];

export const termsOf = (row: Selectable<Tables['campaigns']>) => ({
  campaign: row.name,
  title: row.title,
  benefit: { unit: row.benefit_unit, count: row.benefit_count },
  isTest: row.is_test,
  startsAt: row.starts_at && row.starts_at.getTime(),
  endsAt: row.ends_at && row.ends_at.getTime(),
  newSubscribersOnly: row.new_subscribers_only,
  store: row.store,
});

/** Locks the codes, so simultaneous redemptions each see the true count of uses. */
async function lockOffers(trx: Database, keys: string[], takesTests: boolean) {
  const rows = await trx
    .selectFrom('offer_codes as code')
    .innerJoin('campaigns as campaign', 'campaign.name', 'code.campaign')
    .selectAll('campaign')
    .select(['key', 'code.code', 'max_uses', 'uses', 'code.withdrawn as code_withdrawn'])
    .where('key', 'in', keys)
    .orderBy('key')
    .forNoKeyUpdate('code')
    .execute();
  return rows
    .filter(({ is_test }) => takesTests || !is_test)
    .map((row) => ({
      ...termsOf(row),
      key: row.key,
      printed: row.code,
      withdrawn: row.withdrawn || row.code_withdrawn,
      maxUses: row.max_uses,
      uses: row.uses,
    }));
}

/** The codes that a text holds, the one `offer` that it means, and its wrong guesses. */
export async function lookUp(trx: Database, text: string, takesTests: boolean) {
  const read = findCodes(text);
  const keys = 'problem' in read ? [] : read.candidates.map(({ code }) => codeKey(code));
  const found = keys.length > 0 ? await lockOffers(trx, keys, takesTests) : [];
  return {
    found,
    // "SPRING 27 VIP" is that code, even if SPRING27 is one too.
    offer: found.find(({ key }) => found.every((other) => key.includes(other.key))),
    // A candidate that contains a real code, such as the whole message, is not a wrong guess.
    unknown: keys.filter((key) => !found.some((known) => key.includes(known.key))),
  };
}

export const countUse = (trx: Database, { key }: Offer) =>
  trx
    .updateTable('offer_codes')
    .set((column) => ({ uses: column('uses', '+', 1) }))
    .where('key', '=', key)
    .execute();
