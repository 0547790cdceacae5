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
  /** The snapshot has no reply of it. */
  lacking: boolean;
  /** Absent when it is lacking, or does not cover the place. */
  status?: SourceStatus;
  scope: Scope;
  /** Its reply holds the centres' notices that reach the airport. */
  centresRead?: boolean;
}

export function sourceStates(
  snapshot: Replies & { airport?: Airport; airports?: { airport: Airport }[] }
): SourceState[] {
  const { airport } = snapshot;
  const scope = airport ? 'airport' : 'route';
  return sourcesFor(scope).map((source) => {
    const { name, readFrom, unchecked } = source;
    const { title, whenFailed } = source[scope];
    const covered = airport
      ? source.airport.covers?.(airport)
      : source.route.covers?.(snapshot.airports?.map((one) => one.airport) ?? []);
    const reply = snapshot[name];
    return {
      name,
      readFrom,
      title,
      whenFailed,
      unchecked,
      lacking: !reply,
      scope,
      centresRead: reply?.centresRead,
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

/** Each is named unless the briefing has a source whose `unchecked` is the same, and it covers every place. */
const KNOWN_GAPS = [
  'SIGMETs',
  'AIRMETs',
  'pilot reports',
  'special-use airspace',
  'stadium restrictions',
  AREA_NOTAMS,
  'airspace outside the U.S.',
];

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
  const isAskedThroughout = (gap: string) => {
    const own = states.filter(({ unchecked }) => unchecked === gap);
    return own.length > 0 && own.every(({ status }) => status);
  };
  return {
    checked: [...new Set(asked.map(({ name }) => name))].filter(isWhole),
    notChecked: [
      ...new Set([
        ...states.filter(({ lacking }) => lacking).map(({ unchecked }) => unchecked),
        ...KNOWN_GAPS.filter((gap) => !isAskedThroughout(gap)).map((gap) =>
          gap === AREA_NOTAMS ? areaNotamsLeft(states) : gap
        ),
      ]),
    ],
  };
}
