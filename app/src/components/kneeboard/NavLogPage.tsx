import { departureText, endsOf, routeTitle } from '@preflight/core/planning';
import { fromIso, type Instant } from '@preflight/core/time';
import { formatHeight } from '@preflight/core/units';
import RouteIcon from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { BriefingFooter } from '@components/briefing';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { NavLogPanel } from '@components/planning/NavLogPanel';
import { useRouteBriefing, type RouteInputs } from '@components/planning/useRouteBriefing';
import { useScreens } from '@navigators/routing';
import { useAppSelector } from '@store/hooks';
import { useLiveRoute } from '@store/planning/hooks';
import { selectMinimums } from '@store/settings';
import { BoardReasons, BoardVerdict } from './BoardVerdict';

const NavLog = (inputs: RouteInputs) => {
  const { t } = useTranslation('kneeboard');
  const { snapshot, briefing, wording } = useRouteBriefing(inputs);
  const { now } = wording;
  const { verdict, departure } = briefing;
  const subject = t('navLog.subject', {
    route: routeTitle({ points: endsOf(snapshot.route.points) }),
    altitude: formatHeight(snapshot.route.altitudeFt, wording.units),
    leaving: departureText(departure.at, undefined, now),
  });
  return (
    <>
      <BoardVerdict
        verdict={verdict}
        subject={subject}
        takenAt={fromIso(snapshot.takenAt)}
        now={now}
      />
      <NavLogPanel snapshot={snapshot} navLog={briefing.navLog} units={wording.units} />
      <BoardReasons reasons={verdict.reasons} wording={wording} />
      <BriefingFooter />
    </>
  );
};

/** The last route built. */
export const NavLogPage = ({ now }: { now: Instant }) => {
  const { t } = useTranslation('kneeboard');
  const screens = useScreens();
  const minimums = useAppSelector(selectMinimums);
  const { snapshot, offline } = useLiveRoute();
  return snapshot ? (
    <NavLog snapshot={snapshot} minimums={minimums} now={now} offline={offline} />
  ) : (
    <EmptyState icon={RouteIcon} title={t('navLog.none')} text={t('navLog.noneHelp')}>
      <Button label={t('navLog.plan')} onPress={() => screens.navigate('RoutePlanner')} />
    </EmptyState>
  );
};
