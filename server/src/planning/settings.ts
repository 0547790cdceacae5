import { join } from 'node:path';
import { z } from 'zod';
import { dataFolder } from '../db';
import { baseUrlSchema, readSettings, type Env } from '../settings';

const routeSettingsSchema = z.object({
  IMAGERY_URL: baseUrlSchema.default('https://nowcoast.noaa.gov'),
  TERRAIN_DIR: z.string().optional(),
  TERRAIN_URL: baseUrlSchema.default(
    'https://edcintl.cr.usgs.gov/downloads/sciweb1/shared/topo/downloads/GMTED/Global_tiles_GMTED'
  ),
});

export const routeSettings = (env: Env) => readSettings(routeSettingsSchema, env);

export const terrainFolder = (env: Env): string =>
  routeSettings(env).TERRAIN_DIR ?? join(dataFolder(env), 'terrain');
