import { formatLocal, formatZulu } from '@preflight/core/time';
import { LIMITS, type Trend, type TrendName, type TrendPoint } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { Column } from '@components/common/Layout';
import { Tap } from '@components/common/Tap';
import { Caption, Txt } from '@components/common/Txt';
import { FirstFew } from '../Unfold';
import type { BriefingView } from '../useBriefingView';

interface Props {
  trend: Trend;
  name: TrendName;
  view: BriefingView;
}

/** The observations, newest first. Each opens its METAR. */
export const TrendTable = ({ trend, name, view }: Props) => {
  const { t } = useTranslation(['briefing', 'common']);
  const styles = useStyles();
  const { units, timeZone } = view.wording;

  function textOf(point: TrendPoint): string {
    const value = point[name];
    if (value === undefined) return t('common:missing');
    if (value === Infinity) return t('trend.noCeiling');
    const { format } = LIMITS[name];
    const gusts =
      name === 'wind' && point.gust
        ? `, ${t('runways.gusts', { speed: format(point.gust, units) })}`
        : '';
    return format(value, units) + gusts;
  }

  const rows = [...trend.points].reverse().map((point, index) => (
    <Tap
      key={index}
      testID="trend-row"
      style={styles.row}
      onPress={() => view.openEvidence({ kind: 'report', report: point.metar })}>
      <Column gap="none" style={styles.time}>
        <Txt variant="small" weight="bold" ink="title">
          {formatZulu(point.at)}
        </Txt>
        <Caption>{formatLocal(point.at, timeZone)}</Caption>
      </Column>
      <Txt weight="medium" style={styles.value}>
        {textOf(point)}
      </Txt>
      <CategoryBadge category={point.category} />
    </Tap>
  ));
  return (
    <Column gap="none">
      <FirstFew first={8} rows={rows} label={(count) => t('showMore', { count })} />
    </Column>
  );
};

const useStyles = themedStyles(({ colors, scale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  time: { width: 72 * scale },
  value: { flexGrow: 1, flexBasis: 80 * scale },
}));
