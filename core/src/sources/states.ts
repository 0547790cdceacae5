import type { Airport } from '../airports';
import type { SourceName, SourceStatus } from '../api';
import { sourcesFor, type Replies } from './list';
import type { Scope } from './source';

/** How one source stands in a snapshot. */
export interface SourceState {
  name: SourceName;
  readFrom?: SourceName;
  title: string;
  whenFailed: string;
  unchecked: string;
  lasting?: boolean;
  /** It covers the place, but is switched off or the snapshot has no reply of it. */
  lacking: boolean;
  /** Absent when it is lacking, or does not cover the place. */
  status?: SourceStatus;
  scope: Scope;
  /** Its reply holds the centres' notices that reach the airport. */
  centresRead?: boolean;
  nearAbroad?: boolean;
}

export function sourceStates(
  snapshot: Replies & { airport?: Airport; airports?: { airport: Airport }[] }
): SourceState[] {
  const { airport } = snapshot;
  const scope = airport ? 'airport' : 'route';
  return sourcesFor(scope).map((source) => {
    const { name, readFrom, unchecked, lasting } = source;
    const { title, whenFailed } = source[scope];
    const covered = airport
      ? source.airport.covers?.(airport)
      : source.route.covers?.(snapshot.airports?.map((one) => one.airport) ?? []);
    const reply = snapshot[name]?.status.off ? undefined : snapshot[name];
    return {
      name,
      readFrom,
      title,
      whenFailed,
      unchecked,
      lasting,
      lacking: !reply && covered !== false,
      scope,
      centresRead: reply?.centresRead,
      nearAbroad: reply?.nearAbroad,
      status: covered === false ? undefined : reply?.status,
    };
  });
}

const AREA_NOTAMS = 'area-wide NOTAMs';

/** A centre's notice reaches an airport by its outline. Between airports, none is looked for. */
function areaNotamsLeft(states: SourceState[]): string {
  const notams = states.filter(({ name }) => name === 'notam');
  if (notams.length === 0 || !notams.every(({ centresRead }) => centresRead)) return AREA_NOTAMS;
  const isRoute = states.some(({ scope }) => scope === 'route');
  return `${AREA_NOTAMS} ${isRoute ? 'on the way or ' : ''}with no outline`;
}

/** These also exist where our sources of them do not reach. */
const ISSUED_EVERYWHERE: SourceName[] = ['gairmet', 'pirep'];

export interface Coverage {
  /** The sources that were read whole. One that failed is in neither list: it has a banner. */
  checked: SourceName[];
  notChecked: string[];
  /** The field has no forecast of its own for the window. */
  nowOnly?: boolean;
}

export function coverageOf(states: SourceState[]): Coverage {
  const asked = states.filter(({ status }) => status);
  const isWhole = (name: SourceName) =>
    states.every((one) => one.name !== name || (!one.lacking && one.status?.ok !== false));
  const unasked = states.filter(
    ({ name, lacking, status }) => lacking || (!status && ISSUED_EVERYWHERE.includes(name))
  );
  const mayGoAbroad = states.some(
    ({ name, status, nearAbroad = true }) => name === 'tfr' && (!status || nearAbroad)
  );
  return {
    checked: [...new Set(asked.map(({ name }) => name))].filter(isWhole),
    notChecked: [
      ...new Set(unasked.map(({ unchecked }) => unchecked)),
      areaNotamsLeft(states),
      ...(mayGoAbroad ? ['airspace outside the U.S.'] : []),
    ],
  };
}

/** Follows "no TFRs", which would otherwise speak for stadiums too. */
export const stadiumCaveat = (status?: SourceStatus): string =>
  status?.ok && !status.off ? '' : ' Stadium restrictions were not checked.';
