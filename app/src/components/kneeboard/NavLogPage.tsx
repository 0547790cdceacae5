import type { RouteResult } from '@preflight/core/briefing';
import { departureText, endsOf, routeTitle } from '@preflight/core/planning';
import { formatZulu, toIso, type Instant } from '@preflight/core/time';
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
import { useScreens } from '@navigators/routing';
import { useAppDispatch } from '@store/hooks';
import { changeRoute } from '@store/planning/actions';
import { useLiveRoute } from '@store/planning/hooks';
import { BoardLegs } from './BoardLegs';
import { BoardReasons, subjectText } from './BoardVerdict';

/** With text larger than this, only the verdict and its reason fit above a whole leg. */
const ROOMY_SCALE = 1.6;

const NavLog = ({ result }: { result: RouteResult }) => {
  const { t } = useTranslation('kneeboard');
  const dispatch = useAppDispatch();
  const dense = useTheme().scale > ROOMY_SCALE;
  const { snapshot, briefing, verdict, wording } = result;
  const { route } = snapshot;
  const { now } = result.request;
  const { at } = briefing.departure;
  const plan = t('navLog.subject', {
    route: routeTitle({ points: endsOf(route.points) }),
    altitude: formatHeight(route.altitudeFt, wording.units),
    leaving:
      briefing.underWay && at < now
        ? t('navLog.left', { time: formatZulu(at, now) })
        : departureText(at, undefined, now),
  });
  const legs = <BoardLegs result={result} dense={dense} />;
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
        {`  ${verdict.summary}`}
      </Txt>
      {dense && legs}
      <Row wrap spread style={styles.words}>
        <Txt weight="medium" testID="kneeboard-age">
          {subjectText(result, plan)}
        </Txt>
        <Button
          kind="outlined"
          label={t('navLog.takeOff')}
          onPress={() => dispatch(changeRoute(route.id, { departAt: toIso(Date.now()) }))}
        />
      </Row>
      {!dense && legs}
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
  const result = useBriefingResult(snapshot, now, { underWay: true });
  return result ? (
    <NavLog result={result} />
  ) : (
    <EmptyState icon={RouteIcon} title={t('navLog.none')} text={t('navLog.noneHelp')}>
      <Button label={t('navLog.plan')} onPress={() => screens.navigate('RoutePlanner')} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({ words: { paddingHorizontal: space.l } });
