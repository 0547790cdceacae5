import { codeLink, describeBenefit } from '@preflight/core/offers';
import { toIso, type Instant } from '@preflight/core/time';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Database, Tables } from '../../db';
import { findCampaign } from './campaigns';

const PAGE_SIZE = 5000;
const GRANTED_DAY = sql<string>`to_char(granted_at at time zone 'UTC', 'YYYY-MM-DD')`;
const WAYS_TAKEN = sql`
  string_agg(distinct case when store_code is null then 'app' else 'app_store' end, ' ')`;
const USES_LEFT = sql<number | null>`
  case when bool_or(key is not null and max_uses is null and not code.withdrawn) then null
  else coalesce(sum(max_uses - uses) filter (where not code.withdrawn), 0)::float8 end`;
const STORE_CODES_LEFT = sql<number | null>`
  (select sum((not taken)::integer)::integer from store_codes where campaign = name)`;

const ofGrants = (total: RawBuilder<unknown>) =>
  sql<string | null>`(select ${total} from grants where code_key = key)`;

function statusOf(campaign: Selectable<Tables['campaigns']>, left: number | null, now: Instant) {
  if (campaign.withdrawn) return 'withdrawn';
  if (campaign.ends_at && +campaign.ends_at <= now) return 'expired';
  if (left === 0) return 'used up';
  return campaign.starts_at && +campaign.starts_at > now ? 'not started' : 'open';
}

/** Every campaign, or the one with this exact name. A count is null where it does not apply. */
export async function listCampaigns(db: Database, now: Instant, only?: string) {
  const rows = await db
    .selectFrom('campaigns')
    .leftJoin('offer_codes as code', 'code.campaign', 'campaigns.name')
    .selectAll('campaigns')
    .select([
      sql<number>`count(key)::integer`.as('codes'),
      sql<number>`coalesce(sum(uses), 0)::integer`.as('uses'),
      USES_LEFT.as('left'),
      STORE_CODES_LEFT.as('storeCodesLeft'),
    ])
    .where((is) => (only ? is('name', '=', only) : is('is_test', '=', false)))
    .groupBy('name')
    .orderBy('name')
    .execute();
  return rows.map((row) => ({
    name: row.name,
    title: row.title,
    status: statusOf(row, row.left, now),
    grants: describeBenefit({ unit: row.benefit_unit, count: row.benefit_count }),
    store: row.store,
    newSubscribersOnly: row.new_subscribers_only,
    startsAt: row.starts_at && toIso(+row.starts_at),
    endsAt: row.ends_at && toIso(+row.ends_at),
    codes: row.codes,
    uses: row.uses,
    left: row.left,
    appStoreCodesLeft: row.storeCodesLeft,
  }));
}

export type CampaignSummary = Awaited<ReturnType<typeof listCampaigns>>[number];

/** A campaign's totals, and its redemptions on each UTC day. */
export async function reportUse(db: Database, typedName: string, now: Instant) {
  const { name } = await findCampaign(db, typedName);
  const days = await db
    .selectFrom('grants')
    .select([GRANTED_DAY.as('day'), sql<number>`count(*)::integer`.as('uses')])
    .where('campaign', '=', name)
    .groupBy('day')
    .orderBy('day')
    .execute();
  const [summary] = await listCampaigns(db, now, name);
  return { ...summary!, days };
}

const codesAfter = (db: Database, campaign: string, key = '') =>
  db
    .selectFrom('offer_codes')
    .select(['key', 'code', 'uses', 'max_uses as cap', 'withdrawn', 'label'])
    .select([ofGrants(sql`min(${GRANTED_DAY})`).as('redeemed'), ofGrants(WAYS_TAKEN).as('via')])
    .where('campaign', '=', campaign)
    .where('key', '>', key)
    .orderBy('key')
    .limit(PAGE_SIZE)
    .execute();

/** A campaign's codes, a page at a time, so a running server is never kept waiting for long. */
export async function* exportCodes(db: Database, typedName: string, origin?: string) {
  const { name, withdrawn } = await findCampaign(db, typedName);
  let after: string | undefined;
  do {
    const page = await codesAfter(db, name, after);
    after = page[PAGE_SIZE - 1]?.key;
    yield page.map(({ key: _key, code, ...row }) => ({
      code,
      link: codeLink(code, origin),
      ...row,
      withdrawn: withdrawn || row.withdrawn,
    }));
  } while (after);
}
