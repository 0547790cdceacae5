import { MAX_IDS, type SourceName } from '../api';
import type { AirportQuery, Call, Use } from './source';

/** The identifiers that are asked for together with this airport's. */
export function idsWith({ airport, group }: AirportQuery): string {
  const first = Math.floor(group.indexOf(airport) / MAX_IDS) * MAX_IDS;
  return group
    .slice(first, first + MAX_IDS)
    .map(({ id }) => id)
    .join();
}

/** For a source with a call of its own for one airport. Several airports share a call of `/airports`. */
export const aloneOrInGroup = (
  name: SourceName,
  alone: (id: string) => Call
): Pick<Use<AirportQuery>, 'call' | 'pick'> => ({
  call: (query) =>
    query.group.length > 1
      ? { path: '/airports', query: { ids: idsWith(query) } }
      : alone(query.airport.id),
  pick: (body, { airport, group }) =>
    group.length > 1 ? (body[airport.id] as Record<string, unknown> | undefined)?.[name] : body,
});
