import type { Credentials, Recovery } from '@preflight/core/api';
import { findCodes, readCode, tryAgainIn } from '@preflight/core/offers';
import { Semaphore } from 'async-mutex';
import type { FastifyRequest } from 'fastify';
import type { Selectable } from 'kysely';
import type { ServerContext } from '../context';
import type { Tables } from '../db';
import { HttpError } from '../http';
import { fingerprint, passwordMatches, readableSecret } from './secrets';
import { addressOf, countTry, tryLimit, waitBeforeTry } from './tries';

export type AccountRow = Selectable<Tables['accounts']>;

const MOST_PER_ACCOUNT = 10;
const MOST_PER_ADDRESS = 50;

/** Something that only the account's holder knows. */
interface Proof {
  /** Each kind has its own limit, so wrong passwords do not block recovery. */
  kind: 'password' | 'recovery';
  fits(account?: AccountRow): boolean | Promise<boolean>;
  ifWrong: HttpError;
}

const RECOVERY_GROUPS = 5;

/** The hash of the recovery code in a text, which may be a pasted note. */
export function recoveryHash(typed: string): string {
  const found = findCodes(typed);
  const readings = [readCode(typed), ...('candidates' in found ? found.candidates : [])];
  const codes = readings.flatMap((read) => ('code' in read ? read.code : []));
  return fingerprint(codes.find((code) => code.length === 4 * RECOVERY_GROUPS) ?? '');
}

export function newRecoveryCode() {
  const recoveryCode = readableSecret(RECOVERY_GROUPS);
  return { recoveryCode, recovery_hash: recoveryHash(recoveryCode) };
}

export const wrongCredentials = (message: string) =>
  new HttpError(401, 'wrong_credentials', message);

/** Node hashes four at once. Further tries wait here, so the limit can refuse them unhashed. */
const checking = new Semaphore(4);

export function refuseDuring(wait: number, what = 'tries'): void {
  if (wait > 0) throw new HttpError(429, 'too_many_tries', `Too many ${what}. ${tryAgainIn(wait)}`);
}

/** The account with this email address, if the proof fits it and the wrong tries are not used up. */
const provenAccount = (
  { db, clock }: ServerContext,
  request: FastifyRequest,
  email: string,
  proof: Proof
): Promise<AccountRow> =>
  checking.runExclusive(async () => {
    const limits = [
      tryLimit(proof.kind, email, MOST_PER_ACCOUNT),
      tryLimit('sign-in address', addressOf(request), MOST_PER_ADDRESS),
    ];
    refuseDuring(await waitBeforeTry(db, limits, clock()));
    const account = await db
      .selectFrom('accounts')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirst();
    const fits = (await proof.fits(account)) && account;
    // Tries sent together may have reached the limit meanwhile. Past it, right and wrong look alike.
    refuseDuring(await (fits ? waitBeforeTry : countTry)(db, limits, clock()));
    if (!fits) throw proof.ifWrong;
    return account;
  });

export const accountByPassword = (
  context: ServerContext,
  request: FastifyRequest,
  { email, password }: Credentials,
  ifWrong = wrongCredentials('That email address and password do not match.')
) =>
  provenAccount(context, request, email, {
    kind: 'password',
    fits: (account) => passwordMatches(password, account?.password_hash),
    ifWrong,
  });

/** `spentHash` is of the code that this install has just used, if the reply did not reach it. */
export const accountByRecoveryCode = (
  context: ServerContext,
  request: FastifyRequest,
  { email, recoveryCode }: Recovery,
  spentHash?: string
) =>
  provenAccount(context, request, email, {
    kind: 'recovery',
    fits: (account) => [account?.recovery_hash, spentHash].includes(recoveryHash(recoveryCode)),
    ifWrong: wrongCredentials('That email address and recovery code do not match.'),
  });
