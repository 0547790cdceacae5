import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

/**
 * An owner had one end date, and a second that counted test time too. Its redemptions are laid back
 * from that date, newest first, and one more piece fills what is left, so no end date moves.
 */
const splitIntoPieces = sql`
  with ledgers as (
    select ledger.owner_id, ledger.with_tests as is_test, ledger.plan, ledger.source, ledger.until,
      least(ledger.until, coalesce(untested.until, owners.created_at)) as since
    from granted_time as ledger
    join owners on owners.id = ledger.owner_id
    left join granted_time as untested
      on untested.owner_id = ledger.owner_id and ledger.with_tests and not untested.with_tests
  ), parts as (
    select owner_id, is_test, new_subscribers_only, campaign, code_key, install_id, redeemed_at,
      extract(epoch from redemptions.ends_at - redemptions.starts_at)::float8 as seconds
    from redemptions join campaigns on campaigns.name = campaign
    union all
    select owner_id, is_test, false, null, null, null, null, 1e10 from ledgers
  ), laid as (
    select parts.*, coalesce(plan, 'monthly') as plan, coalesce(source, 'code') as source,
      extract(epoch from coalesce(since, redeemed_at))::float8 as since,
      extract(epoch from coalesce(until, redeemed_at))::float8 - sum(seconds) over (
        partition by owner_id, is_test order by redeemed_at desc nulls last rows unbounded preceding
      ) as start
    from parts left join ledgers using (owner_id, is_test)
  )
  insert into grants (owner_id, plan, source, runs_from, length_ms, new_subscribers_only, is_test,
    granted_at, campaign, code_key, install_id)
  select owner_id, plan, source, to_timestamp(greatest(start, since)),
    greatest(0, round(1000 * (start + seconds - greatest(start, since)))),
    new_subscribers_only, is_test, coalesce(redeemed_at, to_timestamp(since)),
    campaign, code_key, install_id
  from laid where campaign is not null or start + seconds > since
  order by start`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('grants')
    .addColumn('id', 'serial', (column) => column.primaryKey())
    .addColumn('owner_id', 'uuid', (column) =>
      column.notNull().references('owners.id').onDelete('cascade')
    )
    .addColumn('plan', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('runs_from', 'timestamptz', required)
    .addColumn('length_ms', 'double precision', required)
    .addColumn('new_subscribers_only', 'boolean', required)
    .addColumn('is_test', 'boolean', required)
    .addColumn('granted_at', 'timestamptz', required)
    .addColumn('campaign', 'text', (column) => column.references('campaigns.name'))
    .addColumn('code_key', 'text', (column) => column.references('offer_codes.key'))
    .addColumn('install_id', 'uuid', (column) => column.references('owners.id'))
    .execute();
  await splitIntoPieces.execute(db);
  for (const column of ['owner_id', 'install_id', 'code_key', 'campaign'])
    await db.schema.createIndex(`grants_${column}`).on('grants').column(column).execute();

  await db.schema
    .createTable('tries')
    .addColumn('key', 'text', required)
    .addColumn('guess', 'text', required)
    .addColumn('expires_at', 'timestamptz', required)
    .addPrimaryKeyConstraint('tries_key', ['key', 'guess'])
    .execute();

  await db.schema.alterTable('sessions').addColumn('opened_by', 'text').execute();
  await db.schema.alterTable('offer_codes').addColumn('label', 'text').execute();
  for (const table of ['granted_time', 'redemptions', 'failed_tries'])
    await db.schema.dropTable(table).execute();
}
