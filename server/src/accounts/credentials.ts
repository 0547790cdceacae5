import { readCode, tryAgainIn } from '@preflight/core/offers';
import type { Selectable } from 'kysely';
import type { ServerContext } from '../context';
import type { Tables } from '../db';
import { HttpError } from '../http';
import { fingerprint, passwordMatches, readableSecret } from './secrets';
import { countTry, tryLimit, uncountTry } from './tries';

export type AccountRow = Selectable<Tables['accounts']>;

const MOST_PER_ACCOUNT = 10;
const MOST_PER_ADDRESS = 50;

/** Something that only the account's holder knows. */
interface Proof {
  /** Each kind has its own limit, so wrong passwords do not block recovery. */
  kind: 'password' | 'recovery';
  fits(account?: AccountRow): boolean | Promise<boolean>;
  ifWrong: string;
}

function recoveryHash(typed: string): string {
  const read = readCode(typed);
  return fingerprint('code' in read ? read.code : '');
}

export function newRecoveryCode() {
  const recoveryCode = readableSecret(5);
  return { recoveryCode, recovery_hash: recoveryHash(recoveryCode) };
}

export const byPassword = (password: string, ifWrong: string): Proof => ({
  kind: 'password',
  fits: (account) => passwordMatches(password, account?.password_hash),
  ifWrong,
});

export const byRecoveryCode = (typed: string): Proof => ({
  kind: 'recovery',
  fits: (account) => account?.recovery_hash === recoveryHash(typed),
  ifWrong: 'That email address and recovery code do not match.',
});

/** The account with this email address, if the proof fits it and the tries are not used up. */
export async function provenAccount(
  { db, clock }: ServerContext,
  { email, address }: { email: string; address: string },
  proof: Proof
): Promise<AccountRow> {
  const limits = [
    tryLimit(proof.kind, email, MOST_PER_ACCOUNT),
    tryLimit('sign-in address', address, MOST_PER_ADDRESS),
  ];
  const wait = await countTry(db, limits, clock());
  if (wait > 0) throw new HttpError(429, 'too_many_tries', `Too many tries. ${tryAgainIn(wait)}`);
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await proof.fits(account)) || !account) {
    throw new HttpError(401, 'wrong_credentials', proof.ifWrong);
  }
  await uncountTry(db, limits);
  return account;
}
