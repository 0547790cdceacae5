import { MAX_IDS, type SourceName } from '../api';
import type { AirportQuery, RouteQuery } from './source';

type Body = Record<string, unknown>;
interface Part {
  data?: { near?: string[] }[];
}

/** The call and the `pick` of a source that is a part of `/area`. A group of airports shares the call. */
export const areaAtAirport = (name: SourceName) => ({
  call({ airport, group }: AirportQuery) {
    const first = Math.floor(group.indexOf(airport) / MAX_IDS) * MAX_IDS;
    const ids = group.slice(first, first + MAX_IDS).map(({ id }) => id);
    return { path: '/area', query: { ids: ids.join() } };
  },
  pick(body: Body, { airport }: AirportQuery) {
    const part = body[name] as Part | undefined;
    return { ...part, data: part?.data?.filter(({ near }) => near?.includes(airport.id) ?? true) };
  },
});

export const areaOnRoute = (name: SourceName) => ({
  call: ({ path }: RouteQuery) => ({ path: '/area', query: { route: path } }),
  pick: (body: Body) => body[name],
});
