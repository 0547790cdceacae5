import { z } from 'zod';
import { describeIssues } from './errors';

export type Env = Record<string, string | undefined>;

/** Reads a feature's variables. A blank one counts as unset; a wrong one stops the start-up. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: Env): Settings {
  const given = Object.entries(env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : []
  );
  const settings = schema.safeParse(Object.fromEntries(given));
  if (!settings.success) throw new Error(`Bad setting. ${describeIssues(settings.error.issues)}`);
  return settings.data;
}

/** The pause between calls to a service. */
export const spacingMsSchema = z.coerce.number().min(0);

/** The address of a service, without its trailing slash. */
export const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/$/, ''));

/** The address of a service that an operator may switch off. It is then undefined. */
export const optionalUrlSchema = (usual: string) =>
  z
    .string()
    .default(usual)
    .transform((url) => (url.toLowerCase() === 'off' ? undefined : url))
    .pipe(baseUrlSchema.optional());
