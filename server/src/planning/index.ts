import { imageryLayerSchema, imageryReplySchema, waypointsReplySchema } from '@preflight/core/api';
import { MAX_TILE_ZOOM } from '@preflight/core/geo';
import { MAX_WAYPOINTS } from '@preflight/core/planning';
import { z } from 'zod';
import { requirePro } from '../billing';
import { courseQuerySchema } from '../briefing/queries';
import type { ServerContext } from '../context';
import { HttpError, security, type App } from '../http';
import type { Sources } from '../sources';
import { UpstreamError } from '../sources/upstream';

const waypointsQuery = z.object({
  ids: z
    .string()
    .max(100)
    .transform((text) => text.toUpperCase().split(','))
    .pipe(
      z
        .array(
          z
            .string()
            .trim()
            .regex(/^[A-Z]{2,5}$/, 'Give 2 to 5 letters')
        )
        .max(MAX_WAYPOINTS)
    ),
});

const layerParams = z.object({ layer: imageryLayerSchema });
const index = z.coerce.number().int().min(0);
const tileParams = layerParams
  .extend({ frameAt: z.iso.datetime(), z: index.max(MAX_TILE_ZOOM), x: index, y: index })
  .refine(({ z: zoom, x, y }) => Math.max(x, y) < 2 ** zoom, 'There is no such tile');
const tileQuery = z.object({ region: z.string().max(100).optional() });

function refuseUpstream(error: unknown): never {
  throw error instanceof UpstreamError
    ? new HttpError(502, 'upstream_failed', error.message)
    : error;
}

const about = (summary: string) => ({ summary, tags: ['route'], security });

export async function registerPlanning(app: App, context: ServerContext, sources: Sources) {
  const { findWaypoints, imagery } = sources;
  app.addHook('preValidation', async (request) => void (await requirePro(context, request)));

  app.get(
    '/waypoints',
    {
      schema: {
        ...about('Navaids and fixes by name'),
        querystring: waypointsQuery,
        response: { 200: waypointsReplySchema },
      },
    },
    async ({ query }) => ({
      points: await findWaypoints([...new Set(query.ids)]).catch(refuseUpstream),
    })
  );

  app.get(
    '/imagery/:layer',
    {
      schema: {
        ...about('The newest radar or satellite frame'),
        params: layerParams,
        querystring: courseQuerySchema.partial(),
        response: { 200: imageryReplySchema },
      },
    },
    ({ params, query }) => imagery.newestFrame(params.layer, query.route)
  );

  app.get(
    '/imagery/:layer/:frameAt/:z/:x/:y',
    {
      schema: {
        ...about('One tile of a frame, as a PNG'),
        params: tileParams,
        querystring: tileQuery,
      },
    },
    async ({ params: { layer, frameAt, ...tile }, query }, reply) => {
      const image = await imagery.tile(layer, frameAt, tile, query.region).catch(refuseUpstream);
      return reply.type('image/png').header('cache-control', 'private, max-age=600').send(image);
    }
  );
}
