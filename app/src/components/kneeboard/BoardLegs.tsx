import type { RouteResult } from '@preflight/core/briefing';
import { describeLeg, describeTotal } from '@preflight/core/planning';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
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
  const { navLog } = briefing;
  return (
    <Panel flush>
      {navLog.legs.map((leg, index) => {
        const words = describeLeg(leg, wording.units);
        // A line breaks between figures, never inside one.
        const figures = (names: typeof FIGURES | typeof LESSER) =>
          names
            .map((name) => t(`navLog.figures.${name}`, { value: words[name] }))
            .map((figure) => ` · ${figure.replace(/ /g, NO_BREAK_SPACE)}`)
            .join('');
        return (
          <Column key={index} accessible gap="none" testID="nav-leg" style={styles.leg}>
            <Txt variant={dense ? 'small' : 'body'} weight="bold">
              <Txt variant={dense ? 'small' : 'body'} weight="bold" ink="accent">
                {t('planning:log.leg', { from: leg.from.id, to: leg.to.id })}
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
      })}
      <Txt weight="bold" testID="nav-total" style={styles.leg}>
        {[t('planning:log.total'), ...Object.values(describeTotal(navLog, wording.units))].join(
          ' · '
        )}
      </Txt>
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
}));
