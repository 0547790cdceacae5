import type { z } from 'zod';
import type { Airport } from '../airports';
import type { SourceName, SourceStatus } from '../api';

export interface Reply {
  data: unknown[];
  status: SourceStatus;
  centresRead?: boolean;
  nearAbroad?: boolean;
}

/** A GET of the backend. Equal calls are made once, so sources and airports can share one. */
export interface Call {
  path: string;
  query: Record<string, string>;
}

export interface AirportQuery {
  airport: Airport;
  /** All the airports being collected, this one among them. */
  group: Airport[];
}

export interface RouteQuery {
  /** "39.86,-104.67;38.81,-104.70". */
  path: string;
}

/** How a source serves one kind of briefing. */
export interface Use<Query> {
  /** On its banner, and in the list of sources. */
  title: string;
  /** The reason given when it fails. */
  whenFailed: string;
  call(query: Query): Call;
  /** Its own reply, out of a body that serves several sources or airports. */
  pick?(body: Record<string, unknown>, query: Query): unknown;
}

export interface Source {
  name: SourceName;
  /** The upstream source that its reasons name, if it is a view of another. */
  readFrom?: SourceName;
  /** Follows "Not checked:" for a snapshot that lacks it. */
  unchecked: string;
  /** A copy stays good for hours or days, so its age is not the briefing's. */
  lasting?: boolean;
  reply: z.ZodType<Reply>;
  airport?: Use<AirportQuery> & {
    /** Everywhere, unless given. Elsewhere its failure does not count. */
    covers?(airport: Airport): boolean;
  };
  route?: Use<RouteQuery> & {
    /** As for an airport, going by the route's airports. */
    covers?(airports: Airport[]): boolean;
  };
}

export type Scope = 'airport' | 'route';
