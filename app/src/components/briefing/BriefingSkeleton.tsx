import { useTranslation } from 'react-i18next';
import { Column, Row } from '@components/common/Layout';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Panel } from '@components/common/Panel';

export const BriefingSkeleton = ({ airportId }: { airportId: string }) => {
  const { t } = useTranslation('briefing');
  return (
    <Column accessible role="progressbar" aria-label={t('loading', { id: airportId })}>
      <Panel>
        <LoadingBlock height={170} />
        {[2, 3].map((count) => (
          <Row key={count}>
            {Array.from({ length: count }, (_, index) => (
              <Column key={index} fill>
                <LoadingBlock height={84} />
              </Column>
            ))}
          </Row>
        ))}
      </Panel>
      <Panel>
        <LoadingBlock height={24} width="40%" />
        <LoadingBlock height={160} />
      </Panel>
    </Column>
  );
};
