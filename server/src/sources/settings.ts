import { z } from 'zod';
import { baseUrlSchema } from '../settings';

const spacingMs = (fallback: number) => z.coerce.number().min(0).default(fallback);

export const sourceSettingsSchema = z.object({
  WEATHER_URL: baseUrlSchema.default('https://aviationweather.gov'),
  /** History gets 40 of the 100 calls a minute that the service allows for everything. */
  WEATHER_HISTORY_SPACING_MS: spacingMs(1500),
  NMS_URL: baseUrlSchema.default('https://api-nms.aim.faa.gov'),
  NMS_CLIENT_ID: z.string().optional(),
  NMS_CLIENT_SECRET: z.string().optional(),
  NMS_SPACING_MS: spacingMs(1100),
  NMS_BULK_INTERVAL_HOURS: z.coerce.number().positive().default(24),
  TFR_URL: baseUrlSchema.default('https://tfr.faa.gov'),
  TFR_SPACING_MS: spacingMs(250),
});

export type SourceSettings = z.infer<typeof sourceSettingsSchema>;
