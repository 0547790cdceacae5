import { z } from 'zod';
import { replyOf } from './briefing';

const place = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };

export const windsRecordSchema = z.object({
  /** An FB bulletin as published, less the sites far from the route. */
  raw: z.string(),
  /** Its model run, which gives the bulletin's days their month. */
  basedOn: z.iso.datetime(),
  sites: z.array(z.object({ id: z.string(), ...place })),
});

/** `GET /winds?route=39.86,-104.67;38.81,-104.7`: every bulletin still in use. */
export const windsReplySchema = replyOf(z.array(windsRecordSchema));

/**
 * `GET /terrain?route=…`: for each leg, equal steps from its start to its end. A step holds the
 * lowest and highest ground in the corridor, in feet, or null where there is no data.
 */
export const terrainReplySchema = replyOf(
  z.array(z.array(z.tuple([z.number(), z.number()]).nullable()))
);

export const routePointSchema = z.object({
  /** As it goes in the nav log: "KDEN", "HGO", "39.50,-104.25". */
  id: z.string(),
  kind: z.enum(['airport', 'navaid', 'fix', 'coordinates']),
  name: z.string().optional(),
  ...place,
});

/** `GET /waypoints?ids=HGO,BARBQ`: every navaid and fix of those names. */
export const waypointsReplySchema = z.object({ points: z.array(routePointSchema) });

export const imageryLayerSchema = z.enum(['radar', 'satellite']);

/** `GET /imagery/radar?route=…`: the newest frame, at `/imagery/radar/{frameAt}/{z}/{x}/{y}?region=…`. */
export const imageryReplySchema = replyOf(
  z.object({ frameAt: z.iso.datetime(), region: z.string().optional() }).nullable()
);

export type WindsRecord = z.infer<typeof windsRecordSchema>;
export type WindsReply = z.infer<typeof windsReplySchema>;
export type TerrainReply = z.infer<typeof terrainReplySchema>;
export type RoutePoint = z.infer<typeof routePointSchema>;
export type ImageryLayer = z.infer<typeof imageryLayerSchema>;
export type ImageryReply = z.infer<typeof imageryReplySchema>;
