import { briefRoute, type RouteSnapshot } from '@preflight/core/planning';
import { formatAge, fromIso, type Instant } from '@preflight/core/time';
import { formatDistance, formatHeight } from '@preflight/core/units';
import type { PersonalMinimums } from '@preflight/core/verdict';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BriefingFooter, DataWarnings, ReasonList, VerdictHero } from '@components/briefing';
import { useEvidence } from '@components/briefing/useEvidence';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import { AltitudesPanel } from './AltitudesPanel';
import { EndsPanel } from './EndsPanel';
import { MapPanel } from './MapPanel';
import { NavLogPanel } from './NavLogPanel';
import { RouteTfrs } from './RouteTfrs';
import { TerrainPanel } from './TerrainPanel';

interface Props {
  snapshot: RouteSnapshot;
  minimums: PersonalMinimums;
  /** The clock, or the time at which a saved briefing was made. */
  now: Instant;
  offline?: boolean;
  /** Absent on a saved briefing, which is read-only and has no live imagery. */
  onAltitude?: (altitudeFt: number) => void;
  /** Under the verdict and its reasons. */
  children?: ReactNode;
}

/** A whole route briefing, as the children of a `Page`. */
export const RouteBody = ({ snapshot, minimums, now, offline, onAltitude, children }: Props) => {
  const { t } = useTranslation('route');
  const units = useAppSelector(selectUnits);
  const wording = useMemo(() => ({ units, now }), [units, now]);
  const briefing = useMemo(
    () => briefRoute(snapshot, { minimums, wording, offline }),
    [snapshot, minimums, wording, offline]
  );
  const { verdict, navLog } = briefing;
  const { altitudeFt } = snapshot.route;
  const live = onAltitude !== undefined;
  const caption = t('briefing.caption', {
    tail: snapshot.aircraft.tail,
    altitude: formatHeight(altitudeFt, units),
    age: formatAge(fromIso(snapshot.takenAt), now),
    distance: formatDistance(navLog.distanceNm),
  });
  const { open, sheet } = useEvidence(wording);
  const deciding = verdict.goNoGo === 'GO' ? undefined : verdict.reasons[0];
  const evidence = deciding?.evidence;
  // A failed source has its banner.
  const others = verdict.reasons.filter(
    (reason) => reason !== deciding && reason.topic !== 'source'
  );

  return (
    <>
      <DataWarnings warnings={verdict.warnings} />
      <VerdictHero
        {...verdict}
        caption={caption}
        origin={deciding?.origin}
        onOpen={evidence && (() => open(evidence, verdict.summary))}>
        <ReasonList reasons={others} wording={wording} />
      </VerdictHero>
      {children}
      <MapPanel
        key={snapshot.route.id}
        snapshot={snapshot}
        briefing={briefing}
        now={now}
        live={live}
      />
      <TerrainPanel briefing={briefing} altitudeFt={altitudeFt} units={units} />
      <AltitudesPanel
        altitudes={briefing.altitudes}
        plannedFt={altitudeFt}
        units={units}
        onChoose={onAltitude}
      />
      <NavLogPanel snapshot={snapshot} navLog={navLog} units={units} />
      <EndsPanel briefing={briefing} now={now} live={live} />
      <RouteTfrs tfrs={briefing.tfrs} sourceOk={snapshot.tfr.status.ok} wording={wording} />
      <BriefingFooter />
      {sheet}
    </>
  );
};
