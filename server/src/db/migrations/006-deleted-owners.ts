import { sql, type Kysely } from 'kysely';

/** A grant that ends with its account stays, with no owner, as the record of its code's use. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table grants
      alter column owner_id drop not null,
      drop constraint grants_owner_id_fkey,
      add foreign key (owner_id) references owners (id) on delete set null`.execute(db);
}
