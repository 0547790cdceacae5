import type { RouteResult } from '@preflight/core/briefing';
import { useDeferredValue, type ReactNode } from 'react';
import { BriefingFooter } from '@components/briefing';
import { AltitudesPanel } from './AltitudesPanel';
import { EndsPanel } from './EndsPanel';
import { FuelPanel } from './FuelPanel';
import { MapPanel } from './MapPanel';
import { NavLogPanel } from './NavLogPanel';
import { RouteAdvisories } from './RouteAdvisories';
import { RouteAirspace } from './RouteAirspace';
import { RouteStations } from './RouteStations';
import { RouteTfrs } from './RouteTfrs';
import { RouteVerdict } from './RouteVerdict';
import { TerrainPanel } from './TerrainPanel';

interface Props {
  result: RouteResult;
  /** Absent on a saved briefing, which is read-only and has no live imagery. */
  onAltitude?: (altitudeFt: number) => void;
  /** Under the verdict and its reasons. */
  children?: ReactNode;
}

/** A whole route briefing, as the children of a `Page`. */
export const RouteBody = ({ onAltitude, children, result }: Props) => {
  // The verdict is drawn first, and the long parts straight after.
  const deferred = useDeferredValue<RouteResult | null>(result, null);
  const live = onAltitude !== undefined;

  return (
    <>
      <RouteVerdict result={result} live={live} />
      {children}
      <EndsPanel result={result} live={live} />
      <FuelPanel result={result} />
      {deferred && (
        <>
          <MapPanel key={deferred.snapshot.route.id} result={deferred} live={live} />
          <TerrainPanel result={deferred} />
          <RouteAdvisories result={deferred} />
          <RouteStations result={deferred} />
          <AltitudesPanel result={result} onChoose={onAltitude} />
          <NavLogPanel result={deferred} />
          <RouteTfrs result={deferred} />
          <RouteAirspace result={deferred} />
          <BriefingFooter />
        </>
      )}
    </>
  );
};
