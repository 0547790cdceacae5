import { useTranslation } from 'react-i18next';
import { Column } from '@components/common/Layout';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Panel } from '@components/common/Panel';

export const BriefingSkeleton = ({ airportId }: { airportId: string }) => {
  const { t } = useTranslation('briefing');
  return (
    <Column accessible role="progressbar" aria-label={t('loading', { id: airportId })}>
      {[260, 200, 120].map((height) => (
        <Panel key={height}>
          <LoadingBlock height={height} />
        </Panel>
      ))}
    </Column>
  );
};
