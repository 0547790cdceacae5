import { describeTaf, summarizeConditions, type ForecastPeriod } from '@preflight/core/reports';
import { HOUR, spansOverlap } from '@preflight/core/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Column } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Note } from '@components/common/Txt';
import { Entry } from '../Entry';
import { NothingListed } from '../NothingListed';
import { Sentence } from '../Sentence';
import type { ChooseTime } from '../time/useChosenTime';
import { Unfold } from '../Unfold';
import type { BriefingView } from '../useBriefingView';
import { OutlookLine } from '../verdict/OutlookLine';
import { BorrowedNote } from './BorrowedNote';
import { DecodedLines } from './DecodedLines';
import { HourStrip } from './HourStrip';
import { PeriodHeading } from './PeriodHeading';
import { RawText } from './RawText';
import { periodStarts } from './ReportDetails';

interface Props {
  view: BriefingView;
  onChooseTime?: ChooseTime;
}

/** The forecast's hours, and the periods that the verdict covers. Each report is a tap away. */
export const ForecastPanel = memo(({ view, onChooseTime }: Props) => {
  const { briefing, verdict, wording, now, at, openEvidence } = view;
  const { t } = useTranslation('briefing');
  const styles = useStyles();
  const { forecasts, outlook, window } = verdict;
  const hours = outlook?.hours() ?? [];
  const shown = hours.find(({ from }) => from + HOUR > at)?.by ?? forecasts[0];
  if (!shown) {
    return (
      <Panel flush title={t('forecast.title')} testID="forecast">
        <NothingListed briefing={briefing} source="taf" />
      </Panel>
    );
  }

  const { report, neighbour, periods } = shown;
  const isDue = (period: ForecastPeriod) => spansOverlap(period, window);
  const others = periods.filter((period) => !isDue(period));
  const row = (period: ForecastPeriod, index: number) => (
    <Entry
      key={index}
      testID="forecast-period"
      style={isDue(period) && styles.inWindow}
      onPress={() => openEvidence({ kind: 'report', report, span: period.span })}>
      <PeriodHeading taf={report} period={period} wording={wording} now={now} />
      <Sentence variant="small">{summarizeConditions(period.stated, wording)}</Sentence>
    </Entry>
  );
  return (
    <Panel
      flush
      testID="forecast"
      title={t('forecast.title')}
      aside={
        report.issuedAt !== undefined && (
          <Note>{t('forecast.issued', { age: view.ageOf(report.issuedAt) })}</Note>
        )
      }>
      {neighbour && <BorrowedNote edgeToEdge from={neighbour} airportId={briefing.airport.id} />}
      {outlook && (
        <HourStrip
          hours={hours}
          window={window}
          timeZone={wording.timeZone}
          onChoose={onChooseTime}
        />
      )}
      {verdict.goNoGo !== 'GO' && verdict.goNoGo !== 'NO_GO' && (
        <OutlookLine view={view} onChoose={onChooseTime} />
      )}
      {periods.filter(isDue).map(row)}
      <Unfold label={t('forecast.rest', { count: others.length })}>
        {others.map(row)}
        <Column gap="xs" padded>
          <RawText text={report.raw} breaks={periodStarts(report)} testID="raw-taf" />
          <DecodedLines report={report} lines={describeTaf(report, wording, now)} />
        </Column>
      </Unfold>
    </Panel>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  inWindow: { paddingLeft: space.l - 3, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));
