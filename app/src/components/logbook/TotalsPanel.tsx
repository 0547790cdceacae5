import { formatHours, type logTotals } from '@preflight/core/logbook';
import { formatNumber } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Caption, Txt } from '@components/common/Txt';

const TOTALS = ['totalHr', 'nightHr', 'instrumentHr', 'landings', 'approaches'] as const;

export const TotalsPanel = ({ totals }: { totals: ReturnType<typeof logTotals> }) => {
  const { t } = useTranslation('logbook');
  return (
    <Panel title={t('flights', { count: totals.flights })}>
      <Row wrap top>
        {TOTALS.map((name) => (
          <Column key={name} gap="none" accessible testID={`total-${name}`} style={styles.total}>
            <Txt variant="title">
              {(name.endsWith('Hr') ? formatHours : formatNumber)(totals[name])}
            </Txt>
            <Caption>{t(`totals.${name}`)}</Caption>
          </Column>
        ))}
      </Row>
    </Panel>
  );
};

const styles = StyleSheet.create({ total: { minWidth: 96, paddingRight: space.s } });
