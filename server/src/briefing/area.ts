import type { AreaReply, SourceStatus } from '@preflight/core/api';
import type { Point } from '@preflight/core/geo';
import type { Places } from './places';
import { statusOf } from './status';

/** One source's share of `/area`. */
export interface AreaPart<Item = object> {
  status(): SourceStatus;
  /** Why a source that works cannot answer for this place. */
  gap?(path: Point[]): string | undefined;
  /** An airport is a path of one point. A record that is the same object each time is sent once. */
  near(path: Point[], id?: string): Item[];
}

export type AreaParts = {
  [Name in keyof AreaReply]: AreaPart<AreaReply[Name]['data'][number]>;
};

export function areaReplies(parts: AreaParts, places: Places) {
  function atAirports(part: AreaPart, ids: string[]) {
    const nearOf = new Map<object, string[]>();
    for (const id of ids) {
      const { position } = places.find(id);
      for (const record of position ? part.near([position], id) : []) {
        nearOf.set(record, [...(nearOf.get(record) ?? []), id]);
      }
    }
    return [...nearOf].map(([record, near]) => ({ ...record, near }));
  }

  function statusAt(part: AreaPart, ids: string[], route?: Point[]) {
    const status = part.status();
    if (!status.ok || !part.gap) return { status };
    const paths = route ? [route] : ids.map((id) => [places.find(id).position ?? []].flat());
    const gaps = paths.map(part.gap);
    const gap = gaps.find(Boolean);
    const unaffected = gap ? ids.filter((_, index) => !gaps[index]) : undefined;
    return { status: statusOf(status.source, status, gap), unaffected };
  }

  return ({ ids = [], route }: { ids?: string[]; route?: Point[] }) =>
    Object.fromEntries(
      Object.entries<AreaPart>(parts).map(([name, part]) => [
        name,
        { data: route ? part.near(route) : atAirports(part, ids), ...statusAt(part, ids, route) },
      ])
    );
}
