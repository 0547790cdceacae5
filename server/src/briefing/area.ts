import type { AreaReply, SourceName, SourceStatus } from '@preflight/core/api';
import type { Point } from '@preflight/core/geo';
import type { Places } from './places';
import { statusOf } from './status';

/** One source's share of `/area`. */
export interface AreaPart<Item = object> {
  status(): SourceStatus;
  /** Why a source that works cannot answer for this place. */
  gap?(path: Point[], id?: string): string | undefined;
  /** An airport is a path of one point. A record that is the same object each time is sent once. */
  near(path: Point[], id?: string): Item[];
  /** Further fields of its reply. */
  fields?(): object;
  airportsOnly?: boolean;
}

export type AreaParts = {
  [Name in keyof AreaReply]-?: AreaPart<NonNullable<AreaReply[Name]>['data'][number]>;
};

export const switchedOff = (source: SourceName): AreaPart<never> => ({
  status: () => ({ source, ok: true, off: true }),
  near: () => [],
});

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
    const gaps = paths.map((path, index) => (path[0] ? part.gap!(path, ids[index]) : undefined));
    const gap = gaps.find(Boolean);
    const unaffected = gap ? ids.filter((_, index) => !gaps[index]) : undefined;
    return { status: statusOf(status.source, status, gap), unaffected };
  }

  return ({ ids = [], route }: { ids?: string[]; route?: Point[] }) =>
    Object.fromEntries(
      Object.entries<AreaPart>(parts)
        .filter(([, part]) => !(route && part.airportsOnly))
        .map(([name, part]) => {
          const data = route ? part.near(route) : atAirports(part, ids);
          return [name, { data, ...statusAt(part, ids, route), ...part.fields?.() }];
        })
    );
}
