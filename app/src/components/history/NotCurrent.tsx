import type { BriefingSummary } from '@preflight/core/api';
import { formatAge, fromIso } from '@preflight/core/time';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Strip } from '@components/common/Strip';
import { useNow } from '@device/clock';
import { savedTime } from './savedTime';

/** Stays above a saved briefing however far it is scrolled. */
export const NotCurrent = ({ summary }: { summary: BriefingSummary }) => {
  const { t } = useTranslation('history');
  const age = formatAge(fromIso(summary.createdAt), useNow());
  const sentences = [
    t('saved.savedAt', { time: savedTime(summary), age }),
    summary.demo && t('saved.demo'),
  ];
  return (
    <Strip
      edgeToEdge
      tone="amber"
      icon={History}
      testID="not-current"
      title={t('saved.notCurrent')}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
};
