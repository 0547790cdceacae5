import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table store_codes (
      code text primary key,
      campaign text not null references campaigns (name),
      taken boolean not null default false
    )`.execute(db);
  await sql`create index store_codes_campaign on store_codes (campaign, taken)`.execute(db);
  // A grant outlasts its owner, as the record of its code's use.
  await sql`
    alter table grants
      add store_code text unique references store_codes,
      alter column owner_id drop not null,
      drop constraint grants_owner_id_fkey,
      add foreign key (owner_id) references owners on delete set null`.execute(db);
  await sql`alter table campaigns add title text`.execute(db);
}
