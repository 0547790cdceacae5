import { glanceText, type RouteResult } from '@preflight/core/briefing';
import { departureText, endsOf, routeTitle } from '@preflight/core/planning';
import { formatZulu, type Instant } from '@preflight/core/time';
import { formatHeight } from '@preflight/core/units';
import { minimumsTitle, verdictText } from '@preflight/core/verdict';
import RouteIcon from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '@assets/theme';
import { space } from '@assets/tokens';
import { BriefingFooter, DataWarnings, useBriefingResult } from '@components/briefing';
import { LEVEL_LOOKS } from '@components/briefing/verdict/looks';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { Row } from '@components/common/Layout';
import { Note, Txt } from '@components/common/Txt';
import { FuelPanel } from '@components/planning/FuelPanel';
import { i18n } from '@i18n';
import { useScreens } from '@navigators/routing';
import { useAppSelector } from '@store/hooks';
import { selectFlightTimes } from '@store/planning';
import { useLiveRoute } from '@store/planning/hooks';
import { BoardLegs } from './BoardLegs';
import { BoardReasons, BoardSubject } from './BoardParts';
import { FlightButtons } from './FlightButtons';

/** With text larger than this, only the verdict and its reason fit above a whole leg. */
const ROOMY_SCALE = 1.6;

function stateText({ briefing, request: { now } }: RouteResult): string {
  const { progress, departure, navLog } = briefing;
  const { state, last } = progress;
  if (state === 'planned' || !last) return departureText(departure.at, undefined, now);
  const at = state === 'atStop' ? navLog.legs[progress.firstLeg]!.startAt : last.at;
  const time = formatZulu(at, now);
  return i18n.t(`kneeboard:navLog.${state}`, { airport: last.airport.id, time });
}

const NavLog = ({ result }: { result: RouteResult }) => {
  const { t } = useTranslation('kneeboard');
  const dense = useTheme().scale > ROOMY_SCALE;
  const { snapshot, verdict, wording } = result;
  const { route } = snapshot;
  const plan = t('navLog.subject', {
    route: routeTitle({ points: endsOf(route.points) }),
    altitude: formatHeight(route.altitudeFt, wording.units),
    leaving: stateText(result),
  });
  const state = (
    <Row wrap style={styles.words}>
      <BoardSubject result={result} subject={plan} />
      <FlightButtons result={result} />
    </Row>
  );
  return (
    <>
      <Txt variant={dense ? 'caption' : 'small'} weight="regular" style={styles.words}>
        <Txt
          variant={dense ? 'small' : 'title'}
          weight="bold"
          ink={LEVEL_LOOKS[verdict.goNoGo].tone}
          testID="kneeboard-verdict">
          {verdictText(verdict)}
        </Txt>
        {`  ${glanceText(verdict)}`}
      </Txt>
      {!dense && state}
      <BoardLegs result={result} dense={dense} />
      {dense && state}
      <Note style={styles.words}>{minimumsTitle(result.request)}</Note>
      <DataWarnings warnings={verdict.warnings} />
      <FuelPanel result={result} />
      <BoardReasons result={result} />
      <BriefingFooter verdict={verdict} />
    </>
  );
};

export const NavLogPage = ({ now }: { now: Instant }) => {
  const { t } = useTranslation('kneeboard');
  const screens = useScreens();
  const { snapshot } = useLiveRoute('kneeboard');
  const flightTimes = useAppSelector(selectFlightTimes);
  const result = useBriefingResult(snapshot, now, { flightTimes });
  if (result && result.briefing.progress.state !== 'landed') return <NavLog result={result} />;
  return (
    <EmptyState
      icon={RouteIcon}
      title={result ? stateText(result) : t('navLog.none')}
      text={t(result ? 'navLog.landedHelp' : 'navLog.noneHelp')}>
      {result && <FlightButtons result={result} />}
      <Button label={t('navLog.plan')} onPress={() => screens.navigate('RoutePlanner')} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({ words: { paddingHorizontal: space.l } });
