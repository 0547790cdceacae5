import { memo, useDeferredValue, type ReactNode } from 'react';
import { BriefingFooter } from '@components/briefing';
import { AltitudesPanel } from './AltitudesPanel';
import { EndsPanel } from './EndsPanel';
import { MapPanel } from './MapPanel';
import { NavLogPanel } from './NavLogPanel';
import { RouteTfrs } from './RouteTfrs';
import { RouteVerdict } from './RouteVerdict';
import { TerrainPanel } from './TerrainPanel';
import { useRouteBriefing, type RouteInputs, type RouteView } from './useRouteBriefing';

interface Props extends RouteInputs {
  /** Absent on a saved briefing, which is read-only and has no live imagery. */
  onAltitude?: (altitudeFt: number) => void;
  /** Under the verdict and its reasons. */
  children?: ReactNode;
}

const Ground = memo(({ view, live }: { view: RouteView; live: boolean }) => {
  const { snapshot, briefing, wording } = view;
  const { id, altitudeFt } = snapshot.route;
  return (
    <>
      <MapPanel key={id} snapshot={snapshot} briefing={briefing} now={wording.now} live={live} />
      <TerrainPanel briefing={briefing} altitudeFt={altitudeFt} units={wording.units} />
    </>
  );
});

const LegsAndNotices = memo(({ view: { snapshot, briefing, wording } }: { view: RouteView }) => (
  <>
    <NavLogPanel snapshot={snapshot} navLog={briefing.navLog} units={wording.units} />
    <RouteTfrs snapshot={snapshot} tfrs={briefing.tfrs} wording={wording} />
    <BriefingFooter />
  </>
));

/** A whole route briefing, as the children of a `Page`. */
export const RouteBody = ({ onAltitude, children, ...inputs }: Props) => {
  const view = useRouteBriefing(inputs);
  // The verdict is drawn first, and the long parts straight after.
  const deferred = useDeferredValue<RouteView | null>(view, null);
  const { snapshot, briefing, wording } = view;
  const live = onAltitude !== undefined;

  return (
    <>
      <RouteVerdict view={view} live={live} />
      {children}
      <EndsPanel briefing={briefing} now={wording.now} live={live} />
      {deferred && (
        <>
          <Ground view={deferred} live={live} />
          <AltitudesPanel
            altitudes={briefing.altitudes}
            plannedFt={snapshot.route.altitudeFt}
            units={wording.units}
            onChoose={onAltitude}
          />
          <LegsAndNotices view={deferred} />
        </>
      )}
    </>
  );
};
