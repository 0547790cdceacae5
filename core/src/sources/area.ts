import type { SourceName, SourceStatus } from '../api';
import { idsWith } from './groups';
import type { AirportQuery, RouteQuery } from './source';

type Body = Record<string, unknown>;
interface Part {
  data?: { near?: string[] }[];
  status?: SourceStatus;
  unaffected?: string[];
}

/** The call and the `pick` of a source that is a part of `/area`. A group of airports shares the call. */
export const areaAtAirport = (name: SourceName) => ({
  call: (query: AirportQuery) => ({ path: '/area', query: { ids: idsWith(query) } }),
  pick(body: Body, { airport }: AirportQuery) {
    const part = body[name] as Part | undefined;
    return {
      ...part,
      data: part?.data?.filter(({ near }) => near?.includes(airport.id) ?? true),
      status: part?.unaffected?.includes(airport.id)
        ? { ...part.status, ok: true, errorMessage: null, hereOnly: undefined }
        : part?.status,
    };
  },
});

export const areaOnRoute = (name: SourceName) => ({
  call: ({ path }: RouteQuery) => ({ path: '/area', query: { route: path } }),
  pick: (body: Body) => body[name],
});
