import { alsoText, changesSince, glanceText, seenIn } from '@preflight/core/briefing';
import { windText } from '@preflight/core/reports';
import type { AirportSnapshot } from '@preflight/core/sources';
import { formatAge, type Instant } from '@preflight/core/time';
import { VERDICT_NAMES } from '@preflight/core/verdict';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { VERDICT_TONES } from '@assets/palettes';
import { themedStyles } from '@assets/theme';
import { Entry } from '@components/briefing/Entry';
import { Sentence } from '@components/briefing/Sentence';
import { useBriefingResult } from '@components/briefing/useBriefingResult';
import { ifCurrent } from '@components/briefing/useChanges';
import { Badge } from '@components/common/Badge';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { Row } from '@components/common/Layout';
import { Note, Txt } from '@components/common/Txt';
import { useOpenBriefing } from '@navigators/useOpenBriefing';
import { briefingSeen, selectSeen } from '@store/briefing';
import { useAppDispatch, useAppSelector } from '@store/hooks';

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
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const seen = useAppSelector((state) => selectSeen(state, id));
  const current = ifCurrent(result);
  const changes = seen && current && changesSince(seen, current);
  // A change stays marked until its briefing is opened. With none opened yet, it counts from here.
  useEffect(() => {
    if (current && !seen) dispatch(briefingSeen({ id, seen: seenIn(current) }));
  }, [current, seen, id, dispatch]);
  const row = { testID: `favourite-${id}`, onPress: () => openBriefing(id) };
  if (!result)
    return (
      <Entry {...row}>
        <Txt weight="medium">{id}</Txt>
        <Note>{t(unknown ? 'details.unknown' : 'favourites.loading', { id })}</Note>
      </Entry>
    );

  const { briefing, verdict, wording } = result;
  const { goNoGo, category } = verdict;
  const { metar } = briefing;
  // A failed source has its banner, and a GO needs words only when it rests on other stations.
  const isPlain = verdict.deciding ? verdict.deciding.topic === 'source' : metar !== undefined;
  const why = isPlain ? alsoText(verdict) : glanceText(verdict);
  const wind = metar?.conditions.wind;
  const report = [
    wind ? t('favourites.wind', { wind: windText(wind, wording.units) }) : t('favourites.noWind'),
    metar?.observedAt !== undefined && formatAge(metar.observedAt, now),
  ];
  return (
    <Entry {...row}>
      <Row wrap spread gap="xs">
        <Txt
          weight="medium"
          numberOfLines={1}
          style={styles.name}>{`${id} · ${briefing.airport.name}`}</Txt>
        <Row wrap gap="xs" style={styles.badges}>
          <Badge
            label={VERDICT_NAMES[goNoGo]}
            tone={VERDICT_TONES[goNoGo]}
            testID="glance-verdict"
          />
          <CategoryBadge stale={category.stale} quiet category={category.category} />
        </Row>
      </Row>
      {!!why && <Sentence variant="small">{why}</Sentence>}
      <Note>{metar ? report.filter(Boolean).join(' · ') : t('favourites.noReport')}</Note>
      {changes && (
        <Sentence variant="small" weight="bold" ink="notice" testID="favourite-changes">
          {changes.text}
        </Sentence>
      )}
    </Entry>
  );
});

const useStyles = themedStyles(({ scale }) => ({
  name: { flexGrow: 1, flexShrink: 0, flexBasis: 110 * scale, maxWidth: '100%' },
  badges: { maxWidth: '100%' },
}));
