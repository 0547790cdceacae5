import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';

/** For tokens and other random secrets, which are too long to guess and need no slow hash. */
export const fingerprint = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Leaves out characters that are easily misread, such as O and 0, I and 1, or S and 5. */
const CLEAR_CHARACTERS = 'ACDEFHJKMNPRTVWXY3479';

/** Groups of four characters, such as "K7MD-XF3A-9RWC". Each group holds 17.5 bits. */
export function readableSecret(groups: number): string {
  let secret = '';
  for (let place = 0; place < groups * 4; place++) {
    if (place > 0 && place % 4 === 0) secret += '-';
    secret += CLEAR_CHARACTERS[randomInt(CLEAR_CHARACTERS.length)];
  }
  return secret;
}

/** One of the scrypt settings that OWASP recommends. It needs 32 MB. */
const COST = { N: 2 ** 15, r: 8, p: 3 };

const derive = (password: string, salt: string, cost: typeof COST) =>
  new Promise<Buffer>((resolve, reject) =>
    scrypt(password.normalize('NFKC'), salt, 32, { ...cost, maxmem: 2 ** 28 }, (error, key) =>
      error ? reject(error) : resolve(key)
    )
  );

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long when there is no hash, so the time does not tell whether an account exists. */
export async function passwordMatches(password: string, hash?: string): Promise<boolean> {
  const [, N, r, p, salt = '', key = ''] = hash?.split('$') ?? [];
  const cost = hash ? { N: Number(N), r: Number(r), p: Number(p) } : COST;
  const given = await derive(password, salt, cost);
  return hash !== undefined && timingSafeEqual(given, Buffer.from(key, 'base64url'));
}
