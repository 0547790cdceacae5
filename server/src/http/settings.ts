import { z } from 'zod';

export const httpSettingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  /** Addresses or ranges, with commas, whose `X-Forwarded-For` is believed. */
  TRUSTED_PROXIES: z.string().optional(),
});

export type HttpSettings = z.infer<typeof httpSettingsSchema>;
