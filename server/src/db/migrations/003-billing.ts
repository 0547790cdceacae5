import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('owners.id').onDelete('cascade');

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('granted_time')
    .addColumn('owner_id', 'uuid', owner)
    .addColumn('with_tests', 'boolean', required)
    .addColumn('until', 'timestamptz', required)
    .addColumn('plan', 'text', required)
    .addColumn('source', 'text', required)
    .addPrimaryKeyConstraint('granted_time_key', ['owner_id', 'with_tests'])
    .execute();

  await db.schema
    .createTable('subscriptions')
    .addColumn('owner_id', 'uuid', owner)
    .addColumn('store', 'text', required)
    .addColumn('purchase_id', 'text', required)
    .addColumn('plan', 'text', required)
    .addColumn('until', 'timestamptz', required)
    .addColumn('renews', 'boolean', required)
    .addColumn('check_at', 'timestamptz')
    .addPrimaryKeyConstraint('subscriptions_key', ['owner_id', 'store', 'purchase_id'])
    .execute();
  await db.schema
    .createIndex('subscriptions_purchase')
    .on('subscriptions')
    .column('purchase_id')
    .execute();

  await db.schema
    .createTable('campaigns')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('benefit_unit', 'text', required)
    .addColumn('benefit_count', 'integer', required)
    .addColumn('starts_at', 'timestamptz')
    .addColumn('ends_at', 'timestamptz')
    .addColumn('new_subscribers_only', 'boolean', required)
    .addColumn('store', 'text')
    .addColumn('is_test', 'boolean', required)
    .addColumn('withdrawn', 'boolean', (column) => column.notNull().defaultTo(false))
    .execute();

  await db.schema
    .createTable('offer_codes')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('code', 'text', required)
    .addColumn('campaign', 'text', (column) => column.notNull().references('campaigns.name'))
    .addColumn('max_uses', 'integer')
    .addColumn('uses', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('withdrawn', 'boolean', (column) => column.notNull().defaultTo(false))
    .addCheckConstraint('offer_codes_cap', sql`uses <= max_uses`)
    .execute();
  await db.schema
    .createIndex('offer_codes_campaign')
    .on('offer_codes')
    .columns(['campaign', 'key'])
    .execute();

  await db.schema
    .createTable('redemptions')
    .addColumn('install_id', 'uuid', (column) => column.notNull().references('owners.id'))
    .addColumn('campaign', 'text', (column) => column.notNull().references('campaigns.name'))
    .addColumn('owner_id', 'uuid', (column) => column.notNull().references('owners.id'))
    .addColumn('code_key', 'text', (column) => column.notNull().references('offer_codes.key'))
    .addColumn('redeemed_at', 'timestamptz', required)
    .addColumn('starts_at', 'timestamptz', required)
    .addColumn('ends_at', 'timestamptz', required)
    .addPrimaryKeyConstraint('redemptions_key', ['campaign', 'install_id'])
    .execute();
  await db.schema
    .createIndex('redemptions_owner')
    .on('redemptions')
    .columns(['owner_id', 'campaign'])
    .execute();
}
