import { z } from 'zod';
import { baseUrlSchema } from '../../settings';

/** A PEM text, whose line ends may be written `\n` to fit one variable. */
const pem = z.string().transform((text) => text.replaceAll('\\n', '\n'));

export const appIdSchema = z.string().default('app.preflight.briefing');
export const appleIdSchema = z.coerce.number().int().positive();

const shared = {
  STORE_APP_ID: appIdSchema,
  /** Sandbox and licence-tester purchases cost nothing, so they count only when asked for. */
  STORE_TEST_PURCHASES: z.stringbool().default(false),
};

export const appStoreSettingsSchema = z.object({
  ...shared,
  APP_STORE_PRIVATE_KEY: pem,
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_APPLE_ID: appleIdSchema,
  /** Apple's root certificates in base64, with commas. */
  APP_STORE_ROOT_CERTIFICATES: z
    .string()
    .transform((list) => list.split(',').map((root) => Buffer.from(root, 'base64'))),
  APP_STORE_REVOCATION_CHECK: z.stringbool().default(true),
  APP_STORE_URL: baseUrlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_URL: baseUrlSchema.default('https://api.storekit-sandbox.apple.com'),
});

export const playSettingsSchema = z.object({
  ...shared,
  PLAY_PRIVATE_KEY: pem,
  PLAY_CLIENT_EMAIL: z.string(),
  PLAY_TOKEN_URL: baseUrlSchema.default('https://oauth2.googleapis.com/token'),
  PLAY_URL: baseUrlSchema.default('https://androidpublisher.googleapis.com'),
});

export type AppStoreSettings = z.infer<typeof appStoreSettingsSchema>;
export type PlaySettings = z.infer<typeof playSettingsSchema>;
