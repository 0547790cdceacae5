import type { RouteResult } from '@preflight/core/briefing';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { BriefingFooter } from '@components/briefing';
import { AltitudesPanel } from './AltitudesPanel';
import { EndsPanel } from './EndsPanel';
import { MapPanel } from './MapPanel';
import { NavLogPanel } from './NavLogPanel';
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

const Ground = memo(({ result, live }: { result: RouteResult; live: boolean }) => {
  const { snapshot, briefing, wording, request } = result;
  const { id, altitudeFt } = snapshot.route;
  return (
    <>
      <MapPanel key={id} snapshot={snapshot} briefing={briefing} now={request.now} live={live} />
      <TerrainPanel briefing={briefing} altitudeFt={altitudeFt} units={wording.units} />
    </>
  );
});

const LegsAndNotices = memo(
  ({ result: { snapshot, briefing, wording, request } }: { result: RouteResult }) => (
    <>
      <NavLogPanel snapshot={snapshot} navLog={briefing.navLog} units={wording.units} />
      <RouteTfrs snapshot={snapshot} tfrs={briefing.tfrs} wording={wording} now={request.now} />
      <BriefingFooter verdict={briefing.verdict} />
    </>
  )
);

/** A whole route briefing, as the children of a `Page`. */
export const RouteBody = ({ onAltitude, children, result }: Props) => {
  // The verdict is drawn first, and the long parts straight after.
  const deferred = useDeferredValue<RouteResult | null>(result, null);
  const { snapshot, briefing, wording } = result;
  const live = onAltitude !== undefined;

  return (
    <>
      <RouteVerdict result={result} live={live} />
      {children}
      <EndsPanel result={result} live={live} />
      {deferred && (
        <>
          <Ground result={deferred} live={live} />
          <AltitudesPanel
            altitudes={briefing.altitudes}
            plannedFt={snapshot.route.altitudeFt}
            units={wording.units}
            onChoose={onAltitude}
          />
          <LegsAndNotices result={deferred} />
        </>
      )}
    </>
  );
};
