import { routeTitle } from '@preflight/core/planning';
import { formatZulu, fromIso } from '@preflight/core/time';
import { VERDICT_NAMES } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { VERDICT_TONES } from '@assets/palettes';
import { Badge } from '@components/common/Badge';
import { ListRow } from '@components/common/ListRow';
import { useScreens } from '@navigators/routing';
import { selectUserId } from '@store/history';
import type { Entry } from '@store/history/catalog';
import { useAppSelector } from '@store/hooks';
import { savedTime } from './savedTime';

export const BriefingRow = memo(function BriefingRow({ entry }: { entry: Entry }) {
  const { t } = useTranslation('history');
  const screens = useScreens();
  const signedIn = !!useAppSelector(selectUserId);
  const { id, airports, goNoGo } = entry;
  const notes = [
    savedTime(entry),
    entry.at && t('row.planned', { time: formatZulu(fromIso(entry.at), fromIso(entry.createdAt)) }),
    entry.incomplete && goNoGo !== 'INCOMPLETE' && t('row.incomplete'),
    entry.demo && t('row.demo'),
    signedIn && !entry.userId && !entry.demo && t('row.phoneOnly'),
    entry.userId && !entry.synced && t(entry.tooLarge ? 'row.tooLarge' : 'row.unsynced'),
  ];
  return (
    <ListRow
      testID="saved-briefing"
      title={routeTitle({ points: airports })}
      detail={notes.filter(Boolean).join(' · ')}
      aside={<Badge quiet label={VERDICT_NAMES[goNoGo]} tone={VERDICT_TONES[goNoGo]} />}
      onPress={() => screens.navigate('SavedBriefing', { id })}
    />
  );
});
