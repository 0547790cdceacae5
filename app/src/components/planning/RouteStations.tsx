import type { RouteResult } from '@preflight/core/briefing';
import { describeStation, noStationsText } from '@preflight/core/planning';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Entry } from '@components/briefing/Entry';
import { Sentence } from '@components/briefing/Sentence';
import { FirstFew } from '@components/briefing/Unfold';
import { useEvidence } from '@components/briefing/useEvidence';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';

/** The stations along the course, in order, each with its weather at the time of passing. */
export const RouteStations = memo(({ result }: { result: RouteResult }) => {
  const { briefing, wording, snapshot } = result;
  const { now } = result.request;
  const { t } = useTranslation(['planning', 'briefing']);
  const { open, sheet } = useEvidence(wording, now, result);
  const rows = briefing.stations.map((station, index) => {
    const { title, where, weather, origin, report, span } = describeStation(station, wording, now);
    return (
      <Entry
        key={index}
        testID="station"
        onPress={report && (() => open({ kind: 'report', report, span }, title))}>
        <Row wrap>
          <CategoryBadge category={station.category} />
          <Txt weight="medium">{title}</Txt>
        </Row>
        <Sentence variant="small">{weather}</Sentence>
        <Sentence variant="small" ink="secondary">
          {origin ? `${where} · ${origin}` : where}
        </Sentence>
      </Entry>
    );
  });
  return (
    <Panel flush title={t('stations.title')}>
      <FirstFew rows={rows} label={(count) => t('briefing:showMore', { count })} />
      {(rows.length === 0 || !snapshot.neighbours?.status.ok) && (
        <Entry>
          <Txt ink="secondary">{noStationsText(snapshot)}</Txt>
        </Entry>
      )}
      {sheet}
    </Panel>
  );
});
