import type { Ring, Shape } from '@preflight/core/geo';
import { z } from 'zod';

const isWithin = (degrees: unknown, limit: number) =>
  typeof degrees === 'number' && Math.abs(degrees) <= limit;
const isPosition = (value: unknown) =>
  Array.isArray(value) && isWithin(value[0], 180) && isWithin(value[1], 90);

// A schema for each of some 50,000 corners would cost several times as much.
const ring = z
  .custom<[lon: number, lat: number][]>(
    (value) => Array.isArray(value) && value.length >= 3 && value.every(isPosition)
  )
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
