import { z } from 'zod';
import { entitlementSchema } from './billing';

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'An email address has at most 254 characters.')
  .pipe(z.email('Enter an email address, such as pilot@example.com.'));
const anyPassword = z.string().max(200, 'A password has at most 200 characters.');
const currentPassword = anyPassword.min(1, 'Enter your password.');
const newPassword = anyPassword.min(10, 'Use at least 10 characters.');

/** Brings over the install's Pro, as `POST /auth/move-pro` does. */
const movePro = z.boolean().optional();

/** `POST /auth/sign-up` */
export const signUpSchema = z.object({ email, password: newPassword, movePro });

/** `POST /auth/sign-in` */
export const signInSchema = z.object({ email, password: currentPassword, movePro });

/** `POST /auth/recover`: sets a new password and signs every other phone out. */
export const recoverySchema = z.object({
  email,
  recoveryCode: z.string().trim().min(1, 'Enter your recovery code.').max(100, 'That is too long.'),
  password: newPassword,
  movePro,
});

/** `POST /auth/recovery-code` and `POST /auth/delete-account` */
export const passwordCheckSchema = z.object({ password: currentPassword });

/** `POST /auth/anonymous` */
export const installReplySchema = z.object({ token: z.string(), demo: z.boolean().default(false) });

export const accountSchema = z.object({ id: z.string(), email: z.string() });

export const signedInReplySchema = z.object({
  token: z.string(),
  account: accountSchema,
  entitlement: entitlementSchema,
  /** After sign-up and recovery. The backend keeps only its hash. */
  recoveryCode: z.string().optional(),
});

export const recoveryCodeReplySchema = z.object({ recoveryCode: z.string() });

export const MOST_ACCOUNTS_ASKED = 500;

/** `POST /auth/gone` and its reply: of the accounts that a phone knows, those that exist no more. */
export const accountIdsSchema = z.object({ ids: z.array(z.uuid()).max(MOST_ACCOUNTS_ASKED) });

export type Credentials = z.infer<typeof signInSchema>;
export type Recovery = z.infer<typeof recoverySchema>;
export type Account = z.infer<typeof accountSchema>;
export type SignedInReply = z.infer<typeof signedInReplySchema>;
