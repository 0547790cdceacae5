import { Migrator } from 'kysely';
import type { Database } from './schema';
import * as sources from './migrations/001-sources';
import * as accounts from './migrations/002-accounts';
import * as billing from './migrations/003-billing';
import * as history from './migrations/004-history';
import * as ownership from './migrations/005-ownership';
import * as storeCodes from './migrations/006-store-codes';

const MIGRATIONS = {
  '001-sources': sources,
  '002-accounts': accounts,
  '003-billing': billing,
  '004-history': history,
  '005-ownership': ownership,
  '006-store-codes': storeCodes,
};

/** Runs in one transaction under an advisory lock, so instances may start together. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
