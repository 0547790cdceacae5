import type { SavedBriefing } from '@preflight/core/api';
import { brief } from '@preflight/core/briefing';
import type { ReopenedBriefing } from '@preflight/core/history';
import { VERDICT_NAMES } from '@preflight/core/verdict';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { BriefingBody } from '@components/briefing';
import { pageStyles } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Note, Txt } from '@components/common/Txt';
import { RouteBody } from '@components/planning/RouteBody';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import { savedTime } from './savedTime';

/** A saved briefing of either kind, judged at its own time by its own minimums. */
export const SavedBody = ({
  saved,
  briefing,
}: {
  saved: SavedBriefing;
  briefing: ReopenedBriefing;
}) => {
  const { t } = useTranslation(['history', 'actions']);
  const units = useAppSelector(selectUnits);
  const result = useMemo(
    () => brief(briefing.snapshot, { ...briefing.request, units }),
    [briefing, units]
  );
  const notes = (
    <>
      <Strip tone="notice" text={t('saved.asOf', { time: savedTime(saved) })} />
      {result.verdict.goNoGo !== saved.goNoGo && (
        <Strip tone="amber" text={t('saved.changed', { verdict: VERDICT_NAMES[saved.goNoGo] })} />
      )}
    </>
  );
  const narrative = !!saved.aiText && (
    <Panel title={t('actions:narrative.aiTitle')}>
      <Txt>{saved.aiText}</Txt>
      <Note>{t(saved.demo ? 'actions:narrative.demoNote' : 'actions:narrative.aiNote')}</Note>
    </Panel>
  );
  if (result.kind === 'AIRPORT')
    return <BriefingBody result={result} notes={notes} actions={narrative} />;
  return (
    <ScrollView contentContainerStyle={[pageStyles.column, pageStyles.spaced]}>
      <RouteBody result={result}>
        {notes}
        {narrative}
      </RouteBody>
    </ScrollView>
  );
};
