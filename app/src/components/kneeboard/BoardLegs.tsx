import type { RouteResult } from '@preflight/core/briefing';
import { describeLeg, describeTotal } from '@preflight/core/planning';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';

const FIGURES = ['heading', 'distance', 'time', 'eta', 'groundSpeed', 'fuel'] as const;
const LESSER = ['magneticCourse', 'wind'] as const;

/** The nav log in a line or two for each leg, so that whole legs fit a low screen. */
export const BoardLegs = ({ result: { briefing, wording } }: { result: RouteResult }) => {
  const { t } = useTranslation(['kneeboard', 'planning']);
  const styles = useStyles();
  const { navLog } = briefing;
  return (
    <Panel flush>
      {navLog.legs.map((leg, index) => {
        const words = describeLeg(leg, wording.units);
        const figure = (name: (typeof FIGURES | typeof LESSER)[number]) =>
          t(`navLog.figures.${name}`, { value: words[name] });
        return (
          <Column key={index} accessible gap="none" testID="nav-leg" style={styles.leg}>
            <Row wrap style={styles.figures}>
              <Txt weight="bold" ink="accent">
                {t('planning:log.leg', { from: leg.from.id, to: leg.to.id })}
              </Txt>
              {FIGURES.map((name) => (
                <Txt key={name} weight="bold">
                  {figure(name)}
                </Txt>
              ))}
              {LESSER.map((name) => (
                <Txt key={name} variant="small" ink="secondary">
                  {figure(name)}
                </Txt>
              ))}
            </Row>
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
        {[t('planning:log.total'), ...Object.values(describeTotal(navLog))].join(' · ')}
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
  figures: { rowGap: 0, columnGap: space.xl },
}));
