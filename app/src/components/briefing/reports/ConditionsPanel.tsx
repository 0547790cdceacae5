import { describeMetar, summarizeConditions } from '@preflight/core/reports';
import type { AirportVerdict } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { Column } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { NeighbourRow } from '../area/NeighbourRows';
import { Entry } from '../Entry';
import { NothingListed } from '../NothingListed';
import { Sentence } from '../Sentence';
import { Unfold } from '../Unfold';
import type { BriefingView } from '../useBriefingView';
import { DecodedLines } from './DecodedLines';
import { RawText } from './RawText';

/** The freezing level and the latest tops, which stand beside the METAR and not among the reasons. */
export const conditionsAloft = ({ encounters }: AirportVerdict) =>
  ['freezingLevel', 'tops'].flatMap(
    (wanted) => encounters.find(({ subject }) => subject === wanted) ?? []
  );

/** The field's own METAR, and those of the stations that speak for it. */
export const ConditionsPanel = memo(({ view }: { view: BriefingView }) => {
  const { t } = useTranslation('briefing');
  const { briefing, verdict, wording, now, ageOf, openEvidence } = view;
  const own = verdict.observations.find(({ neighbour }) => !neighbour);
  const others = verdict.observations.flatMap(({ neighbour }) => neighbour ?? []);
  const isBorrowed = !own && others.length > 0;
  const observedAt = own?.report.observedAt;
  const age = [own?.stale && t('stale'), observedAt !== undefined && ageOf(observedAt)];
  return (
    <Panel
      flush
      testID="conditions"
      title={t(isBorrowed ? 'conditions.nearby' : 'conditions.title')}
      aside={
        <Txt variant="small" ink={own?.stale ? 'red' : 'secondary'}>
          {isBorrowed
            ? t('conditions.borrowed', { id: briefing.airport.id })
            : age.filter(Boolean).join(' · ')}
        </Txt>
      }>
      {own && (
        <Column padded gap="xs" style={styles.own}>
          <RawText text={own.report.raw} testID="raw-metar" />
          <Sentence variant="small">{summarizeConditions(own.report.conditions, wording)}</Sentence>
          <Unfold label={t('conditions.decode')}>
            <DecodedLines
              report={own.report}
              lines={describeMetar(own.report, wording, now, briefing.airport.elevationFt)}
            />
          </Unfold>
        </Column>
      )}
      {verdict.observations.length === 0 && <NothingListed briefing={briefing} source="metar" />}
      {others.map((neighbour, index) => (
        <NeighbourRow key={index} view={view} neighbour={neighbour} raw={index === 0} />
      ))}
      {conditionsAloft(verdict).map(({ subject, report, text }) => (
        <Entry
          key={subject}
          testID="aloft"
          onPress={() => openEvidence({ kind: 'advisory', report }, text)}>
          <Sentence variant="small" weight="medium">
            {text}
          </Sentence>
        </Entry>
      ))}
    </Panel>
  );
});

const styles = StyleSheet.create({ own: { paddingTop: space.s, paddingBottom: 0 } });
