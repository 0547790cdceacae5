import type { RouteResult } from '@preflight/core/briefing';
import { describeLeg, describeTotal } from '@preflight/core/planning';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Unfold } from '@components/briefing/Unfold';
import { Column } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';

const NO_BREAK_SPACE = '\u00a0';
const FIGURES = ['heading', 'distance', 'time', 'eta', 'groundSpeed', 'fuel'] as const;
const LESSER = ['magneticCourse', 'wind'] as const;

interface Props {
  result: RouteResult;
  /** A size smaller. */
  dense: boolean;
}

/** The nav log in a line or two for each leg, so that whole legs fit a low screen. */
export const BoardLegs = ({ result: { briefing, wording }, dense }: Props) => {
  const { t } = useTranslation(['kneeboard', 'planning']);
  const styles = useStyles();
  const { navLog, progress } = briefing;
  const rows = navLog.legs.map((leg, index) => {
    const words = describeLeg(leg, wording.units);
    const isCurrent = progress.state === 'underWay' && index === progress.currentLeg;
    const name = t('planning:log.leg', { from: leg.from.id, to: leg.to.id });
    // A line breaks between figures, never inside one.
    const figures = (names: typeof FIGURES | typeof LESSER) =>
      names
        .map((figure) => t(`navLog.figures.${figure}`, { value: words[figure] }))
        .map((figure) => ` · ${figure.replace(/ /g, NO_BREAK_SPACE)}`)
        .join('');
    return (
      <Column
        key={index}
        accessible
        gap="none"
        testID="nav-leg"
        style={[styles.leg, isCurrent && styles.current]}>
        <Txt variant={dense ? 'small' : 'body'} weight="bold">
          <Txt variant={dense ? 'small' : 'body'} weight="bold" ink="accent">
            {isCurrent ? t('navLog.current', { leg: name }) : name}
          </Txt>
          {figures(FIGURES)}
          <Txt variant={dense ? 'caption' : 'small'} weight="regular" ink="secondary">
            {figures(LESSER)}
          </Txt>
        </Txt>
        {!!words.problem && (
          <Txt variant="small" ink="amber">
            {words.problem}
          </Txt>
        )}
        {!!words.stop && <Txt variant="small">{words.stop}</Txt>}
      </Column>
    );
  });
  // The current leg comes first, so that it is in view with no scrolling.
  const earlier = rows.splice(0, progress.currentLeg);
  return (
    <Panel flush>
      {rows}
      <Txt weight="bold" testID="nav-total" style={styles.leg}>
        {[t('planning:log.total'), ...Object.values(describeTotal(navLog, wording.units))].join(
          ' · '
        )}
      </Txt>
      {earlier.length > 0 && <Unfold label={t('navLog.earlier')}>{earlier}</Unfold>}
    </Panel>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  leg: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  current: { backgroundColor: colors.selected },
}));
