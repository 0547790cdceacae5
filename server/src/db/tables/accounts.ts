import type { Generated } from 'kysely';

export type AccountsTables = {
  /** Whatever can hold Pro: an install or an account. */
  owners: { id: Generated<string>; had_pro: Generated<boolean>; created_at: Date };
  accounts: { id: string; email: string; password_hash: string; recovery_hash: string };
  sessions: { token_hash: string; install_id: string; account_id: string | null };
  failed_tries: { key: string; count: number; resets_at: Date };
};
