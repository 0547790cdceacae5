// The calls that sources make, and how each takes its own part out of a shared one.
import { MAX_IDS, type SourceName, type SourceStatus } from '../api';
import type { AirportQuery, Call, RouteQuery } from './source';

type Body = Record<string, unknown>;
interface Part {
  data?: { near?: string[] }[];
  status?: SourceStatus;
  unaffected?: string[];
}

/** The identifiers that are asked for together with this airport's. */
function idsWith({ airport, group }: AirportQuery): string {
  const first = Math.floor(group.indexOf(airport) / MAX_IDS) * MAX_IDS;
  const ids = group.slice(first, first + MAX_IDS).map(({ id }) => id);
  return ids.join();
}

/** For a source with a call of its own for one airport. Several airports share a call of `/airports`. */
export const aloneOrInGroup = (name: SourceName, alone: (id: string) => Call) => ({
  call: (query: AirportQuery): Call =>
    query.group.length > 1
      ? { path: '/airports', query: { ids: idsWith(query) } }
      : alone(query.airport.id),
  pick: (body: Body, { airport, group }: AirportQuery) =>
    group.length > 1 ? (body[airport.id] as Body | undefined)?.[name] : body,
});

export const alongRoute = (path: string) => (at: RouteQuery) => ({
  path,
  query: { route: at.path },
});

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
  call: alongRoute('/area'),
  pick: (body: Body) => body[name],
});
