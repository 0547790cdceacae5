import { briefRoute, routeTitle } from '@preflight/core/planning';
import { fromIso, type Instant } from '@preflight/core/time';
import { formatHeight } from '@preflight/core/units';
import RouteIcon from 'lucide-react-native/icons/route';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BriefingFooter } from '@components/briefing';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { NavLogPanel } from '@components/route/NavLogPanel';
import { useScreens } from '@navigators/routing';
import { useAppSelector } from '@store/hooks';
import { useLiveRoute } from '@store/routes/useLastRoute';
import { selectMinimums, selectUnits } from '@store/settings';
import { VerdictBand, VerdictReasons } from './VerdictBand';

/** The last route built. */
export const NavLogPage = ({ now }: { now: Instant }) => {
  const { t } = useTranslation('kneeboard');
  const screens = useScreens();
  const minimums = useAppSelector(selectMinimums);
  const units = useAppSelector(selectUnits);
  const { snapshot, offline } = useLiveRoute(now);
  const wording = useMemo(() => ({ units, now }), [units, now]);
  const briefed = useMemo(
    () => snapshot && briefRoute(snapshot, { minimums, wording, offline }),
    [snapshot, minimums, wording, offline]
  );

  if (!snapshot || !briefed) {
    return (
      <EmptyState icon={RouteIcon} title={t('navLog.none')} text={t('navLog.noneHelp')}>
        <Button label={t('navLog.plan')} onPress={() => screens.navigate('Route')} />
      </EmptyState>
    );
  }
  const { route, takenAt } = snapshot;
  const altitude = formatHeight(route.altitudeFt, units);
  return (
    <>
      <VerdictBand
        verdict={briefed.verdict}
        subject={t('navLog.subject', { route: routeTitle(route), altitude })}
        takenAt={fromIso(takenAt)}
        now={now}
      />
      <NavLogPanel snapshot={snapshot} navLog={briefed.navLog} units={units} />
      <VerdictReasons reasons={briefed.verdict.reasons} wording={wording} />
      <BriefingFooter />
    </>
  );
};
