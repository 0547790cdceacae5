import type { Database } from '../../db';
import { codeRow, findCampaign } from './campaigns';

// Withdrawing stops further use. Time that was already granted stays with its owners.

export async function withdrawCampaign(db: Database, typedName: string): Promise<void> {
  const { name } = await findCampaign(db, typedName);
  await db.updateTable('campaigns').set({ withdrawn: true }).where('name', '=', name).execute();
}

export async function withdrawCode(db: Database, typedName: string, typed: string): Promise<void> {
  const { name } = await findCampaign(db, typedName);
  const found = await db
    .updateTable('offer_codes')
    .set({ withdrawn: true })
    .where('campaign', '=', name)
    .where('key', '=', codeRow(typed).key)
    .returning('key')
    .executeTakeFirst();
  if (!found) throw new Error(`The campaign "${name}" has no code ${typed}.`);
}
