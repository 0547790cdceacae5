import type { Ring, Shape } from '@preflight/core/geo';
import { z } from 'zod';

const position = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number());
const ring = z
  .array(position)
  .min(3)
  .transform((corners): Ring => corners.map(([lon, lat]) => [lat, lon]));
const rings = z
  .tuple([ring], ring)
  .transform(([polygon, ...holes]): Shape => (holes.length > 0 ? { polygon, holes } : { polygon }));

/** A GeoJSON `Polygon` or `MultiPolygon`, as its shapes. */
export const polygonsSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: rings }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings).min(1) }),
  ])
  .transform(({ coordinates }) => [coordinates].flat());
