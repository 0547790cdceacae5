import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@components/common/Panel';
import { conditionsAloft } from '../reports/ConditionsPanel';
import type { BriefingView } from '../useBriefingView';
import { ReasonList } from './ReasonList';

/** The reasons after the card's, or the notes. */
export const ReasonsPanel = memo(({ view, notes }: { view: BriefingView; notes: boolean }) => {
  const { t } = useTranslation('briefing');
  const aloft = conditionsAloft(view.verdict).map(({ text }) => text);
  const listed = view.verdict.otherReasons.filter(
    ({ level, text }) => (level === 'NOTE') === notes && !aloft.includes(text)
  );
  if (listed.length === 0) return null;
  return (
    <Panel flush title={t(notes ? 'reasons.notes' : 'reasons.title')}>
      <ReasonList reasons={listed} result={view} />
    </Panel>
  );
});
