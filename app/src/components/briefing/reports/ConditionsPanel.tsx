import { describeMetar, flightCategory, type Metar } from '@preflight/core/reports';
import { isStale, type Borrowed } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { NothingListed } from '../NothingListed';
import { Unfold } from '../Unfold';
import type { BriefingView } from '../useBriefingView';
import { BorrowedNote } from './BorrowedNote';
import { DecodedLines } from './DecodedLines';
import { RawText } from './RawText';

interface Props {
  view: BriefingView;
  metar: Metar;
  borrowed?: Borrowed<Metar>;
}

const Observation = ({ view: { briefing, wording, now, ageOf }, metar, borrowed }: Props) => {
  const { t } = useTranslation('briefing');
  const { id, elevationFt } = briefing.airport;
  const lines = describeMetar(metar, wording, now, borrowed ? undefined : elevationFt);
  const remarks = lines.filter(({ topic }) => topic === 'remark');
  const stale = isStale(metar, now);
  const age = metar.observedAt === undefined ? [] : [ageOf(metar.observedAt)];
  return (
    <Panel
      testID={borrowed ? 'nearest-conditions' : 'conditions'}
      title={
        borrowed ? t('conditions.nearest', { id: borrowed.stationIcao }) : t('conditions.title')
      }
      aside={
        <Row>
          <Txt variant="small" ink={stale ? 'red' : 'secondary'}>
            {[...(stale ? [t('stale')] : []), ...age].join(' · ')}
          </Txt>
          {borrowed && <CategoryBadge category={flightCategory(metar.conditions).category} />}
        </Row>
      }>
      {borrowed && <BorrowedNote from={borrowed} airportId={id} />}
      <RawText text={metar.raw} testID="raw-metar" />
      <Column gap="none">
        <DecodedLines report={metar} lines={lines.filter((line) => !remarks.includes(line))} />
        {remarks.length > 0 && (
          <Unfold label={t('report.remarks', { count: remarks.length })}>
            <DecodedLines report={metar} lines={remarks} />
          </Unfold>
        )}
      </Column>
    </Panel>
  );
};

export const ConditionsPanel = memo(({ view }: { view: BriefingView }) => {
  const { t } = useTranslation('briefing');
  const { metar, nearestMetar } = view.briefing;
  return (
    <>
      {metar && <Observation view={view} metar={metar} />}
      {nearestMetar && (
        <Observation view={view} metar={nearestMetar.report} borrowed={nearestMetar} />
      )}
      {!metar && !nearestMetar && (
        <Panel flush title={t('conditions.title')} testID="conditions">
          <NothingListed briefing={view.briefing} source="metar" />
        </Panel>
      )}
    </>
  );
});
