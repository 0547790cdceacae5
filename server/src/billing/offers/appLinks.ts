import { z } from 'zod';
import type { App } from '../../http';
import { baseUrlSchema, readSettings, type Env } from '../../settings';
import { appIdSchema, appleIdSchema } from '../stores/settings';

const fingerprint = z
  .string()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'Write 32 hex pairs, with colons');

const settingsSchema = z.object({
  PUBLIC_URL: baseUrlSchema
    .refine((url) => url.split('/').length === 3, 'Leave out the path')
    .optional(),
  PRIVACY_URL: z.url({ protocol: /^https?$/, normalize: true }).optional(),
  STORE_APP_ID: appIdSchema,
  APP_STORE_APPLE_ID: appleIdSchema.transform(String).optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'Write its 10 capitals and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.toUpperCase().split(/[\s,]+/))
    .pipe(z.array(fingerprint))
    .optional(),
});

export type LinkSettings = z.infer<typeof settingsSchema>;

export const linkSettings = (env: Env): LinkSettings => readSettings(settingsSchema, env);

/** What the stores ask of a host: a privacy policy, and files that tie a code's link to the app. */
export function registerAppLinks(app: App, settings: LinkSettings): void {
  const { STORE_APP_ID: appId, APPLE_TEAM_ID: team, ANDROID_CERT_FINGERPRINTS: prints } = settings;
  const serve = (name: string, body: object) =>
    app.get(`/.well-known/${name}`, { schema: { hide: true } }, async () => body);
  app.get('/privacy', { schema: { hide: true } }, (_, reply) =>
    settings.PRIVACY_URL
      ? reply.redirect(settings.PRIVACY_URL)
      : reply.code(404).send('The operator of this service has published no privacy policy.')
  );
  if (team) {
    const details = [{ appIDs: [`${team}.${appId}`], components: [{ '/': '/r/*' }] }];
    serve('apple-app-site-association', { applinks: { details } });
  }
  if (prints) {
    const target = {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: prints,
    };
    serve('assetlinks.json', [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ]);
  }
}
