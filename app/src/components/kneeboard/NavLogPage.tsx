import type { RouteResult } from '@preflight/core/briefing';
import { departureText, endsOf, routeTitle } from '@preflight/core/planning';
import type { Instant } from '@preflight/core/time';
import { formatHeight } from '@preflight/core/units';
import RouteIcon from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { BriefingFooter, useBriefingResult } from '@components/briefing';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { NavLogPanel } from '@components/planning/NavLogPanel';
import { useScreens } from '@navigators/routing';
import { useLiveRoute } from '@store/planning/hooks';
import { BoardReasons, BoardVerdict } from './BoardVerdict';

const NavLog = ({ result }: { result: RouteResult }) => {
  const { t } = useTranslation('kneeboard');
  const { snapshot, briefing, wording } = result;
  const { now } = result.request;
  const { verdict, departure } = briefing;
  const subject = t('navLog.subject', {
    route: routeTitle({ points: endsOf(snapshot.route.points) }),
    altitude: formatHeight(snapshot.route.altitudeFt, wording.units),
    leaving: departureText(departure.at, undefined, now),
  });
  return (
    <>
      <BoardVerdict result={result} subject={subject} />
      <NavLogPanel result={result} />
      <BoardReasons result={result} />
      <BriefingFooter verdict={verdict} />
    </>
  );
};

/** The last route built. */
export const NavLogPage = ({ now }: { now: Instant }) => {
  const { t } = useTranslation('kneeboard');
  const screens = useScreens();
  const { snapshot } = useLiveRoute();
  const result = useBriefingResult(snapshot, now);
  return result ? (
    <NavLog result={result} />
  ) : (
    <EmptyState icon={RouteIcon} title={t('navLog.none')} text={t('navLog.noneHelp')}>
      <Button label={t('navLog.plan')} onPress={() => screens.navigate('RoutePlanner')} />
    </EmptyState>
  );
};
