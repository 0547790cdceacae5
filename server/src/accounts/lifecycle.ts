import type { Account, Credentials, Recovery, SignedInReply } from '@preflight/core/api';
import { readEntitlement } from '../billing/entitlements';
import { lockOwners } from '../billing/holdings';
import { movePro } from '../billing/movePro';
import { recheckDue } from '../billing/subscriptions';
import { inTransaction, type ServerContext } from '../context';
import { HttpError } from '../http';
import { newRecoveryCode, recoveryHash, wrongCredentials, type AccountRow } from './credentials';
import { hashPassword } from './secrets';
import { callerOf, createOwner, openSession, SIGN_UP, type Caller } from './sessions';

interface Entry {
  account: Account;
  from?: Caller;
  /** The pilot has said that the install's Pro is theirs. */
  takesPro?: boolean;
  openedBy?: string;
}

/** Signs an install in, in a transaction. Its own token stays good, for use after signing out. */
async function enter(context: ServerContext, entry: Entry): Promise<SignedInReply> {
  const { account, from, takesPro, openedBy } = entry;
  const { id, email } = account;
  const { db: trx } = context;
  const caller = callerOf(from?.installId ?? (await createOwner(trx, context.clock())), id);
  await lockOwners(trx, [caller.installId, id]);
  if (takesPro) await movePro(context, { from: caller.installId, to: id });
  await trx
    .deleteFrom('sessions')
    .where('install_id', '=', caller.installId)
    .where('account_id', 'is not', null)
    .execute();
  return {
    token: await openSession(trx, caller, openedBy),
    account: { id, email },
    entitlement: await readEntitlement(context, caller),
  };
}

/** A transaction that may move Pro between these owners, once their subscriptions are up to date. */
async function movingPro<Result>(
  context: ServerContext,
  ownerIds: (string | undefined)[],
  work: (inside: ServerContext) => Promise<Result>
): Promise<Result> {
  await Promise.all(ownerIds.map((id) => id && recheckDue(context, id)));
  return inTransaction(context, work);
}

export const signIn = (context: ServerContext, entry: Entry) =>
  movingPro(context, [entry.account.id, entry.from?.installId], (inside) => enter(inside, entry));

export const emailTaken = () =>
  new HttpError(409, 'email_taken', 'That email address has an account. Sign in instead.');

export async function signUp(context: ServerContext, credentials: Credentials, from?: Caller) {
  const { email, movePro: takesPro } = credentials;
  const password_hash = await hashPassword(credentials.password);
  const { recoveryCode, recovery_hash } = newRecoveryCode();
  return movingPro(context, [from?.installId], async (inside) => {
    const id = await createOwner(inside.db, context.clock());
    const created = await inside.db
      .insertInto('accounts')
      .values({ id, email, password_hash, recovery_hash })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) throw emailTaken();
    const entry = { account: { id, email }, from, takesPro, openedBy: SIGN_UP };
    return { ...(await enter(inside, entry)), recoveryCode };
  });
}

/** Spends the recovery code on a new password, and ends every session of the account. */
export async function resetPassword(
  context: ServerContext,
  account: AccountRow,
  recovery: Recovery,
  from?: Caller
) {
  const password_hash = await hashPassword(recovery.password);
  const { recoveryCode, recovery_hash } = newRecoveryCode();
  return movingPro(context, [account.id, from?.installId], async (inside) => {
    const { db: trx } = inside;
    await lockOwners(trx, [account.id, from?.installId ?? account.id]);
    const changed = await trx
      .updateTable('accounts')
      .set({ password_hash, recovery_hash })
      .where('id', '=', account.id)
      .where('recovery_hash', '=', account.recovery_hash)
      .returning('id')
      .executeTakeFirst();
    if (!changed) throw wrongCredentials('That recovery code was just used.');
    await trx.deleteFrom('sessions').where('account_id', '=', account.id).execute();
    const takesPro = recovery.movePro;
    const openedBy = recoveryHash(recovery.recoveryCode);
    return { ...(await enter(inside, { account, from, takesPro, openedBy })), recoveryCode };
  });
}

export async function replaceRecoveryCode({ db }: ServerContext, accountId: string) {
  const { recoveryCode, recovery_hash } = newRecoveryCode();
  await db
    .updateTable('sessions')
    .set({ opened_by: null })
    .where('account_id', '=', accountId)
    .where('opened_by', '!=', SIGN_UP)
    .execute();
  await db.updateTable('accounts').set({ recovery_hash }).where('id', '=', accountId).execute();
  return { recoveryCode };
}

/** Gives the account what it is eligible for of its install's Pro. */
export const takeInstallPro = (context: ServerContext, caller: Caller) =>
  movingPro(context, [caller.ownerId, caller.installId], async (inside) => {
    await movePro(inside, { from: caller.installId, to: caller.ownerId });
    return readEntitlement(inside, caller);
  });

/**
 * Deletes the account and its history. Its Pro passes to the install that asked, except a grant of
 * a campaign that the install has had.
 */
export const deleteAccount = (context: ServerContext, accountId: string, installId: string) =>
  movingPro(context, [accountId, installId], async (inside) => {
    await movePro(inside, { from: accountId, to: installId, deleting: true });
    await inside.db.deleteFrom('owners').where('id', '=', accountId).execute();
  });

export async function goneAccounts({ db }: ServerContext, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const living = await db.selectFrom('accounts').select('id').where('id', 'in', ids).execute();
  return ids.filter((id) => !living.some((account) => account.id === id.toLowerCase()));
}
