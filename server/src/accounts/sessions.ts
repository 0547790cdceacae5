import type { Instant } from '@preflight/core/time';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import type { Database } from '../db';
import { HttpError } from '../http';
import { fingerprint, newToken } from './secrets';

export interface Caller {
  installId: string;
  accountId: string | null;
  /** Who holds Pro: the account when signed in, otherwise the install. */
  ownerId: string;
}

export const callerOf = (installId: string, accountId: string | null): Caller => ({
  installId,
  accountId,
  ownerId: accountId ?? installId,
});

export async function createOwner(db: Database, now: Instant): Promise<string> {
  const owner = await db
    .insertInto('owners')
    .values({ created_at: new Date(now) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return owner.id;
}

export const SIGN_UP = 'sign-up';

export async function openSession(db: Database, caller: Caller, openedBy?: string) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      token_hash: fingerprint(token),
      install_id: caller.installId,
      account_id: caller.accountId,
      opened_by: openedBy,
    })
    .execute();
  return token;
}

const presentedHash = (request: FastifyRequest): string =>
  fingerprint(/^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');

export async function closeSession(db: Database, request: FastifyRequest): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', presentedHash(request)).execute();
}

export async function findCaller(db: Database, request: FastifyRequest) {
  const hash = presentedHash(request);
  const session = await db
    .selectFrom('sessions')
    .select(['install_id', 'account_id', 'opened_by'])
    .where('token_hash', '=', hash)
    .executeTakeFirst();
  if (session?.opened_by) {
    await db
      .updateTable('sessions')
      .set({ opened_by: null })
      .where('token_hash', '=', hash)
      .execute();
  }
  return session && callerOf(session.install_id, session.account_id);
}

/** How this install's session of the account was opened, if its token has never been used. */
export async function unansweredEntry(db: Database, email: string, from?: Caller) {
  if (!from) return undefined;
  const session = await db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'account_id')
    .select('opened_by')
    .where('install_id', '=', from.installId)
    .where('email', '=', email)
    .executeTakeFirst();
  return session?.opened_by ?? undefined;
}

export const otherAccount = () =>
  new HttpError(409, 'other_account', 'This phone is no longer signed in as it was.');

export const sessionEnded = () =>
  new HttpError(401, 'no_session', 'This session is missing or has ended.');

/** Any install, signed in or not. */
export async function requireCaller({ db }: ServerContext, request: FastifyRequest) {
  const caller = await findCaller(db, request);
  if (!caller) throw sessionEnded();
  return caller;
}

/** The guard for calls that need an account. */
export async function requireAccount(context: ServerContext, request: FastifyRequest) {
  const { accountId, ...caller } = await requireCaller(context, request);
  if (!accountId) throw new HttpError(403, 'sign_in_required', 'Sign in to do this.');
  return { ...caller, accountId };
}
