import { ACTIVITY_NAMES } from '@preflight/core/airspace';
import type { RouteResult } from '@preflight/core/briefing';
import {
  airspaceTone,
  describeAirspace,
  noAirspaceText,
  type ListedAirspace,
} from '@preflight/core/planning';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Entry } from '@components/briefing/Entry';
import { Sentence } from '@components/briefing/Sentence';
import { Unfold } from '@components/briefing/Unfold';
import { Badge } from '@components/common/Badge';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';

export const RouteAirspace = memo(({ result }: { result: RouteResult }) => {
  const { airspace } = result.briefing;
  const { t } = useTranslation('planning');
  const crossed = airspace.filter(({ relation }) => relation !== 'beside');
  const beside = airspace.filter(({ relation }) => relation === 'beside');
  const row = (listed: ListedAirspace, index: number) => {
    const { title, facts, notices } = describeAirspace(listed, result.wording);
    return (
      <Entry key={index} testID="airspace">
        <Txt weight="medium">{title}</Txt>
        <Row>
          <Badge quiet tone={airspaceTone(listed)} label={ACTIVITY_NAMES[listed.status.activity]} />
        </Row>
        <Sentence variant="small" ink="secondary">
          {facts}
        </Sentence>
        {notices.length > 0 && <Txt variant="raw">{notices.join('\n')}</Txt>}
      </Entry>
    );
  };
  return (
    <Panel flush title={t('airspace.title')}>
      {crossed.length === 0 && (
        <Entry>
          <Txt ink="secondary">
            {beside.length > 0 ? t('airspace.noneCrossed') : noAirspaceText(result.snapshot)}
          </Txt>
        </Entry>
      )}
      {crossed.map(row)}
      {beside.length > 0 && (
        <Unfold label={t('airspace.beside', { count: beside.length })}>{beside.map(row)}</Unfold>
      )}
    </Panel>
  );
});
