import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('histories')
    .addColumn('account_id', 'uuid', (column) =>
      column.primaryKey().references('accounts.id').onDelete('cascade')
    )
    .addColumn('revision', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('count', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('size', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  await db.schema
    .createTable('briefings')
    .addColumn('account_id', 'uuid', (column) =>
      column.notNull().references('histories.account_id').onDelete('cascade')
    )
    .addColumn('id', 'uuid', (column) => column.notNull())
    .addColumn('revision', 'integer', (column) => column.notNull())
    .addColumn('size', 'integer', (column) => column.notNull())
    .addColumn('body', 'text')
    .addPrimaryKeyConstraint('briefings_key', ['account_id', 'id'])
    .addUniqueConstraint('briefings_revision', ['account_id', 'revision'])
    .execute();
}
