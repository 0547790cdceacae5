import { MAX_IDS } from '@preflight/core/api';
import { MAX_ROUTE_NM, readCoordinates, routeLengthNm } from '@preflight/core/planning';
import { z } from 'zod';
import { HISTORY_HOURS } from '../sources/weather/metars';
import type { RoutePoint } from './tfrs';

const MAX_ROUTE_POINTS = 50;
const ID = /^[A-Z0-9][A-Z0-9_-]{1,11}$/;
const TOO_MANY_POINTS = `A route may have at most ${MAX_ROUTE_POINTS} points`;
const NOT_AN_ID = 'Expected an airport identifier such as KDEN';

const upperCase = z.string().max(2000).trim().toUpperCase();
const id = upperCase.regex(ID, NOT_AN_ID);

const ids = upperCase
  .describe(`Up to ${MAX_IDS} identifiers, with commas: KDEN,1V6`)
  .transform((text) => [...new Set(text.split(/[\s,;]+/).filter(Boolean))])
  .pipe(z.array(id).min(1, NOT_AN_ID).max(MAX_IDS, `Ask for at most ${MAX_IDS} airports`));

const degrees = (limit: number) =>
  z.string().trim().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));

export const positionSchema = z.object({ lat: degrees(90), lon: degrees(180) });

const POSITION_OR_WORD =
  /([+-]?\d[\d.]*(?:E-\d+)?)\s*,\s*([+-]?\d[\d.]*(?:E-\d+)?)(?![^\s,;])|[^\s,;]+/g;

const route = upperCase
  .describe('Airports and lat,lon positions, with semicolons: KDEN;39.1,-104.5;KCOS')
  .transform((text) =>
    [...text.matchAll(POSITION_OR_WORD)].map(([word, lat, lon]) =>
      lat && lon ? { lat, lon } : word
    )
  )
  .pipe(
    z
      .array(z.union([id, positionSchema], `${NOT_AN_ID}, or a position such as 39.1,-104.5`))
      .min(1, NOT_AN_ID)
      .max(MAX_ROUTE_POINTS, TOO_MANY_POINTS)
  ) satisfies z.ZodType<RoutePoint[]>;

export const metarQuerySchema = z.object({
  ids,
  hours: z.coerce.number().min(0).max(HISTORY_HOURS).default(0),
});
export const tafQuerySchema = z.object({ ids });
export const notamQuerySchema = z.object({ loc: id });
export const tfrQuerySchema = z.object({ route });

const point = z.object({ lat: z.number(), lon: z.number() }, 'Give each point as lat,lon');

export const courseQuerySchema = z.object({
  route: z
    .string()
    .max(2000, TOO_MANY_POINTS)
    .describe(`2 to ${MAX_ROUTE_POINTS} points: 39.86,-104.67;38.81,-104.7`)
    .transform((text): unknown => text.split(';').map(readCoordinates))
    .pipe(z.array(point).min(2, 'A route needs two points').max(MAX_ROUTE_POINTS, TOO_MANY_POINTS))
    // The points travel rounded, hence the extra mile.
    .refine(
      (points) => routeLengthNm(points) <= MAX_ROUTE_NM + 1,
      `The limit is ${MAX_ROUTE_NM} nm`
    ),
});

export const areaQuerySchema = z
  .object({ ids: ids.optional(), route: courseQuerySchema.shape.route.optional() })
  .refine((query) => !query.ids !== !query.route, 'Give either ids or route');
