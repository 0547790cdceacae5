import { windText } from '@preflight/core/reports';
import type { AirportSnapshot } from '@preflight/core/sources';
import { formatAge, type Instant } from '@preflight/core/time';
import { VERDICT_NAMES } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { VERDICT_TONES } from '@assets/palettes';
import { useTheme } from '@assets/theme';
import { LARGE_TEXT } from '@components/briefing/largeText';
import { useBriefingResult } from '@components/briefing/useBriefingResult';
import { Badge } from '@components/common/Badge';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { Column, Row } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { useOpenBriefing } from '@navigators/useOpenBriefing';

interface Props {
  id: string;
  /** Absent until it is loaded. */
  snapshot?: AirportSnapshot;
  /** The directory no longer has it. */
  unknown: boolean;
  now: Instant;
}

/** An airport at a glance, from the same result that its briefing shows. */
export const FavouriteRow = memo(({ id, snapshot, unknown, now }: Props) => {
  const { t } = useTranslation('airports');
  const openBriefing = useOpenBriefing();
  const result = useBriefingResult(snapshot, now);
  // At large text the badges have a line of their own.
  const Badges = useTheme().scale < LARGE_TEXT ? Column : Row;
  const row = { testID: `favourite-${id}`, onPress: () => openBriefing(id) };
  if (!result)
    return (
      <ListRow
        {...row}
        title={id}
        detail={t(unknown ? 'details.unknown' : 'favourites.loading', { id })}
      />
    );

  const {
    briefing: { airport, metar },
    verdict: { goNoGo, category },
    wording,
  } = result;
  const wind = metar?.conditions.wind;
  const report = [
    wind ? t('favourites.wind', { wind: windText(wind, wording.units) }) : t('favourites.noWind'),
    metar?.observedAt !== undefined &&
      t('favourites.observed', { age: formatAge(metar.observedAt, now) }),
  ];
  return (
    <ListRow
      {...row}
      title={`${id} · ${airport.name}`}
      detail={metar ? report.filter(Boolean).join('\n') : t('favourites.noReport')}
      aside={
        <Badges gap="xs" style={styles.badges}>
          <Badge
            label={VERDICT_NAMES[goNoGo]}
            tone={VERDICT_TONES[goNoGo]}
            testID="glance-verdict"
          />
          {category.stale ? (
            <Badge quiet tone="grey" label={t('nearby.stale')} />
          ) : (
            <CategoryBadge quiet category={category.category} />
          )}
        </Badges>
      }
    />
  );
});

const styles = StyleSheet.create({ badges: { alignItems: 'flex-end' } });
