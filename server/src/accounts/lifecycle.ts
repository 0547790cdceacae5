import type { Account, Credentials, SignedInReply } from '@preflight/core/api';
import { transferPro } from '../billing/transferPro';
import { lockOwners, readEntitlement } from '../billing/entitlements';
import { recheckDue } from '../billing/subscriptions';
import type { ServerContext } from '../context';
import type { Database } from '../db';
import { HttpError } from '../http';
import { newRecoveryCode, type AccountRow } from './credentials';
import { hashPassword } from './secrets';
import { callerOf, createOwner, openSession, type Caller } from './sessions';

/** Signs an install in. Its own token stays good, for use after signing out. */
async function enter(
  context: ServerContext,
  trx: Database,
  { id, email }: Account,
  from: Caller | undefined
): Promise<SignedInReply> {
  const caller = callerOf(from?.installId ?? (await createOwner(trx, context.clock())), id);
  await transferPro(trx, { from: caller.installId, to: id }, context.clock());
  await trx
    .deleteFrom('sessions')
    .where('install_id', '=', caller.installId)
    .where('account_id', 'is not', null)
    .execute();
  return {
    token: await openSession(trx, caller),
    account: { id, email },
    entitlement: await readEntitlement({ ...context, db: trx }, caller),
  };
}

/** A transaction that may move Pro between these owners, once their subscriptions are up to date. */
async function movingPro<Result>(
  context: ServerContext,
  ownerIds: (string | undefined)[],
  work: (trx: Database) => Promise<Result>
): Promise<Result> {
  await Promise.all(ownerIds.map((id) => id && recheckDue(context, id)));
  return context.db.transaction().execute(work);
}

export const signIn = (context: ServerContext, account: Account, from?: Caller) =>
  movingPro(context, [account.id, from?.installId], (trx) => enter(context, trx, account, from));

export async function signUp(context: ServerContext, credentials: Credentials, from?: Caller) {
  const { email } = credentials;
  const password_hash = await hashPassword(credentials.password);
  const { recoveryCode, recovery_hash } = newRecoveryCode();
  return movingPro(context, [from?.installId], async (trx) => {
    const id = await createOwner(trx, context.clock());
    const created = await trx
      .insertInto('accounts')
      .values({ id, email, password_hash, recovery_hash })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) {
      throw new HttpError(
        409,
        'email_taken',
        'That email address has an account. Sign in instead.'
      );
    }
    return { ...(await enter(context, trx, { id, email }, from)), recoveryCode };
  });
}

/** Spends the recovery code on a new password, and ends every session of the account. */
export async function resetPassword(
  context: ServerContext,
  account: AccountRow,
  password: string,
  from?: Caller
) {
  const password_hash = await hashPassword(password);
  const { recoveryCode, recovery_hash } = newRecoveryCode();
  return movingPro(context, [account.id, from?.installId], async (trx) => {
    await lockOwners(trx, [account.id, from?.installId ?? account.id]);
    const changed = await trx
      .updateTable('accounts')
      .set({ password_hash, recovery_hash })
      .where('id', '=', account.id)
      .where('recovery_hash', '=', account.recovery_hash)
      .returning('id')
      .executeTakeFirst();
    if (!changed)
      throw new HttpError(401, 'wrong_credentials', 'That recovery code was just used.');
    await trx.deleteFrom('sessions').where('account_id', '=', account.id).execute();
    return { ...(await enter(context, trx, account, from)), recoveryCode };
  });
}

export async function replaceRecoveryCode({ db }: ServerContext, accountId: string) {
  const { recoveryCode, recovery_hash } = newRecoveryCode();
  await db.updateTable('accounts').set({ recovery_hash }).where('id', '=', accountId).execute();
  return { recoveryCode };
}

/** Deletes the account and all that refers to it. Its Pro stays on the install that asked. */
export const deleteAccount = (context: ServerContext, accountId: string, installId: string) =>
  movingPro(context, [accountId, installId], async (trx) => {
    await transferPro(trx, { from: accountId, to: installId }, context.clock());
    await trx.deleteFrom('owners').where('id', '=', accountId).execute();
  });
