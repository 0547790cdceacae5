import {
  imageryReplySchema,
  waypointsReplySchema,
  type ImageryLayer,
  type RoutePoint,
} from '@preflight/core/api';
import { wrapTile, type Point, type Tile } from '@preflight/core/geo';
import { fromIso, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import { BackendError } from './backend';
import { callAsInstall } from './install';

export interface Frame {
  at: Instant;
  tiles: { tile: Tile; uri: string }[];
}

export async function lookUpWaypoints(names: string[]): Promise<RoutePoint[]> {
  if (names.length === 0) return [];
  const query = { ids: names.join() };
  return (await callAsInstall({ path: '/waypoints', query, reply: waypointsReplySchema })).points;
}

const asDataUri = (image: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(new BackendError('malformed'));
    reader.readAsDataURL(image);
  });

/**
 * The newest frame, whole or not at all: a missing tile would look like clear sky. The map's own
 * tile layer can neither send the token nor report a failure, so the tiles are fetched here.
 */
export async function fetchFrame(
  layer: ImageryLayer,
  route: Point[],
  tiles: Tile[]
): Promise<Frame> {
  const { data, status } = await callAsInstall({
    path: `/imagery/${layer}`,
    query: { route: route.map(({ lat, lon }) => `${lat.toFixed(2)},${lon.toFixed(2)}`).join(';') },
    reply: imageryReplySchema,
  });
  if (!data || !status.ok) throw new Error(status.errorMessage ?? undefined);
  const fetchTile = async (tile: Tile) => {
    const { z: zoom, x, y } = wrapTile(tile);
    const path = `/imagery/${layer}/${data.frameAt}/${zoom}/${x}/${y}`;
    const image = await callAsInstall({
      path,
      query: { region: data.region },
      responseType: 'blob',
      reply: z.instanceof(Blob),
    });
    return { tile, uri: await asDataUri(image) };
  };
  return { at: fromIso(data.frameAt), tiles: await Promise.all(tiles.map(fetchTile)) };
}
