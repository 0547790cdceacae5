import { describeMetar, flightCategory } from '@preflight/core/reports';
import type { ShownObservation } from '@preflight/core/verdict';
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
  shown: ShownObservation;
}

const Observation = ({ view: { briefing, wording, now, ageOf }, shown }: Props) => {
  const { report: metar, neighbour, stale } = shown;
  const { t } = useTranslation('briefing');
  const { id, elevationFt } = briefing.airport;
  const lines = describeMetar(metar, wording, now, neighbour ? undefined : elevationFt);
  const remarks = lines.filter(({ topic }) => topic === 'remark');
  const age = metar.observedAt === undefined ? [] : [ageOf(metar.observedAt)];
  return (
    <Panel
      testID={neighbour ? 'nearest-conditions' : 'conditions'}
      title={
        neighbour ? t('conditions.nearest', { id: neighbour.stationIcao }) : t('conditions.title')
      }
      aside={
        <Row>
          <Txt variant="small" ink={stale ? 'red' : 'secondary'}>
            {[...(stale ? [t('stale')] : []), ...age].join(' · ')}
          </Txt>
          {neighbour && <CategoryBadge category={flightCategory(metar.conditions).category} />}
        </Row>
      }>
      {neighbour && <BorrowedNote from={neighbour} airportId={id} />}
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
  const { observations } = view.verdict;
  return (
    <>
      {observations.map((shown, index) => (
        <Observation key={index} view={view} shown={shown} />
      ))}
      {observations.length === 0 && (
        <Panel flush title={t('conditions.title')} testID="conditions">
          <NothingListed briefing={view.briefing} source="metar" />
        </Panel>
      )}
    </>
  );
});
