import type { RouteResult } from '@preflight/core/briefing';
import { cruiseText, describeLeg, describeTotal, type NavLeg } from '@preflight/core/planning';
import type { Units } from '@preflight/core/units';
import { memo, Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { Column, Divider, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Note, Txt } from '@components/common/Txt';

const LEG_FIGURES = [
  'trueCourse',
  'magneticCourse',
  'heading',
  'wind',
  'groundSpeed',
  'distance',
  'time',
  'fuel',
  'eta',
] as const;
type Figure = (typeof LEG_FIGURES)[number];

const Figures = ({ values }: { values: Partial<Record<Figure, string>> }) => {
  const { t } = useTranslation('planning');
  const styles = useStyles();
  return (
    <Row wrap top>
      {LEG_FIGURES.filter((name) => name in values).map((name) => (
        <Column key={name} accessible gap="none" style={styles.figure}>
          <Txt variant="caption" ink="secondary">
            {t(`log.${name}`)}
          </Txt>
          <Txt weight="bold">{values[name]}</Txt>
        </Column>
      ))}
    </Row>
  );
};

const LegLine = ({ leg, units }: { leg: NavLeg; units: Units }) => {
  const { t } = useTranslation('planning');
  const { problem, windSource, stop, ...figures } = describeLeg(leg, units);
  return (
    <Column gap="s" testID="nav-leg">
      <Column gap="none">
        <Txt weight="bold" ink="title">
          {t('log.leg', { from: leg.from.id, to: leg.to.id })}
        </Txt>
        {!!leg.to.name && <Note>{leg.to.name}</Note>}
      </Column>
      <Figures values={figures} />
      {!!problem && (
        <Txt variant="small" weight="medium" ink="amber">
          {problem}
        </Txt>
      )}
      {!!windSource && <Note>{windSource}</Note>}
      {!!stop && <Txt weight="medium">{stop}</Txt>}
    </Column>
  );
};

export const NavLogPanel = memo(({ result }: { result: RouteResult }) => {
  const { navLog } = result.briefing;
  const { t } = useTranslation('planning');
  return (
    <Panel title={t('log.title')}>
      {navLog.legs.map((leg, index) => (
        <Fragment key={index}>
          <LegLine leg={leg} units={result.wording.units} />
          <Divider />
        </Fragment>
      ))}
      <Column gap="s" testID="nav-total">
        <Txt weight="bold" ink="title">
          {t('log.total')}
        </Txt>
        <Figures values={describeTotal(navLog, result.wording.units)} />
      </Column>
      <Note>{cruiseText(result.snapshot, result.wording.units)}</Note>
    </Panel>
  );
});

const useStyles = themedStyles(({ scale }) => ({ figure: { minWidth: 100 * scale } }));
