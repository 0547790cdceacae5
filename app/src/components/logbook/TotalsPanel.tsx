import { formatNumber } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { themedStyles } from '@assets/theme';
import { useAppSelector } from '@store/hooks';
import { selectLogTotals } from '@store/logbook';

const TOTALS = ['totalHr', 'nightHr', 'instrumentHr', 'landings', 'approaches'] as const;

export const TotalsPanel = () => {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  const totals = useAppSelector(selectLogTotals);
  return (
    <Panel title={t('flights', { count: totals.flights })}>
      <Row wrap top>
        {TOTALS.map((name) => (
          <Column key={name} gap="none" accessible testID={`total-${name}`} style={styles.total}>
            <Txt variant="title">{formatNumber(totals[name], 2)}</Txt>
            <Txt variant="caption" ink="secondary">
              {t(`totals.${name}`)}
            </Txt>
          </Column>
        ))}
      </Row>
    </Panel>
  );
};

const useStyles = themedStyles(({ scale }) => ({ total: { minWidth: 96 * Math.sqrt(scale) } }));
