import {
  periodCategory,
  periodHeading,
  type ForecastPeriod,
  type Forecast,
} from '@preflight/core/reports';
import type { Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Badge } from '@components/common/Badge';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { Column, Row } from '@components/common/Layout';
import { Sentence } from '../Sentence';

interface Props {
  taf: Forecast;
  period: ForecastPeriod;
  wording: Wording;
  now: Instant;
}

/** A period's local times over its Zulu ones, and its category. */
export const PeriodHeading = ({ taf, period, wording, now }: Props) => {
  const { t } = useTranslation('notices');
  const styles = useStyles();
  const { title, aside } = periodHeading(period, wording, now, 'local');
  return (
    <Row wrap top style={styles.heading}>
      <Column gap="none" style={styles.times}>
        <Sentence weight="bold" ink="title">
          {title}
        </Sentence>
        {!!aside && (
          <Sentence variant="caption" weight="regular" ink="secondary">
            {aside}
          </Sentence>
        )}
      </Column>
      {period.to <= now ? (
        <Badge quiet tone="grey" label={t('ended')} />
      ) : (
        <CategoryBadge category={periodCategory(taf, period).category} />
      )}
    </Row>
  );
};

const useStyles = themedStyles(({ scale }) => ({
  heading: { rowGap: space.xs },
  times: { flexGrow: 1, maxWidth: '100%', flexBasis: 150 * scale },
}));
