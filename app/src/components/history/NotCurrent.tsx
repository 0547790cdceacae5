import type { BriefingSummary } from '@preflight/core/api';
import { formatAge, fromIso } from '@preflight/core/time';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Strip } from '@components/common/Strip';
import { useNow } from '@device/clock';
import { selectDemo } from '@store/connection';
import { useAppSelector } from '@store/hooks';

/** Stays above a saved briefing however far it is scrolled, so it is kept short. */
export const NotCurrent = ({ summary }: { summary: BriefingSummary }) => {
  const { t } = useTranslation('history');
  const age = formatAge(fromIso(summary.createdAt), useNow());
  // A demo already has its label on every screen.
  const labelled = useAppSelector(selectDemo);
  const sentences = [t('saved.notCurrent', { age }), summary.demo && !labelled && t('saved.demo')];
  return (
    <Strip
      edgeToEdge
      tone="amber"
      icon={History}
      testID="not-current"
      text={sentences.filter(Boolean).join(' ')}
    />
  );
};
