import type { Reason } from '../../verdict';
import type { RouteFlight } from '../flight';
import type { RouteSituation } from '../situation';
import { advisoryReasons } from './advisories';
import { airspaceReasons } from './airspace';
import { barrierSkips } from './barriers';
import { ceilingReasons, climbSkips } from './climb';
import { alternateNotes, beyondForecasts, timingNotes } from './extent';
import { fuelReasons } from './fuel';
import { longStretches, stationReasons } from './stations';
import { slopeReasons, terrainGaps, terrainReasons, terrainSkips } from './terrain';
import { tfrReasons } from './tfrs';
import { windReasons, windSkips } from './winds';

/** Every rule for the way between airports. Of two equal reasons, the earlier rule's leads. */
const ROUTE_RULES: ((flight: RouteSituation) => Reason[])[] = [
  tfrReasons,
  airspaceReasons,
  advisoryReasons,
  terrainReasons,
  slopeReasons,
  stationReasons,
  ceilingReasons,
  windReasons,
  fuelReasons,
  beyondForecasts,
  terrainGaps,
  timingNotes,
  alternateNotes,
  longStretches,
];

export const routeReasons = (flight: RouteSituation): Reason[] =>
  ROUTE_RULES.flatMap((rule) => rule(flight));

/** Why the altitude table does not rank the flight's altitude, in a few words each. */
export const ALTITUDE_RULES: ((flight: RouteFlight) => string[])[] = [
  terrainSkips,
  barrierSkips,
  climbSkips,
  windSkips,
];
