import type { RouteResult } from '@preflight/core/briefing';
import { advisoriesNote } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { EncounterRows } from '@components/briefing/area/EncounterRows';
import { Panel } from '@components/common/Panel';

export const RouteAdvisories = memo(({ result }: { result: RouteResult }) => {
  const { t } = useTranslation('area');
  const { advisories, sources } = result.briefing;
  return (
    <Panel flush title={t('routeTitle')} testID="route-advisories">
      <EncounterRows
        encounters={advisories}
        note={advisoriesNote(sources, advisories)}
        wording={result.wording}
        now={result.request.now}
      />
    </Panel>
  );
});
