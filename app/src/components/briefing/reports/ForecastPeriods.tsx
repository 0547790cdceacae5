import { describeTaf, summarizeConditions } from '@preflight/core/reports';
import { spansOverlap } from '@preflight/core/time';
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

/** The TAF: its hours, its periods and its text. */
export const ForecastPeriods = memo(({ view, onChooseTime }: Props) => {
  const { briefing, verdict, wording, now, openEvidence } = view;
  const { t } = useTranslation('briefing');
  const styles = useStyles();
  const {
    forecasts: [forecast],
    outlook,
  } = verdict;
  if (!forecast) {
    return (
      <Panel flush title={t('forecast.title')} testID="forecast">
        <NothingListed briefing={briefing} source="taf" />
      </Panel>
    );
  }

  const { report: taf, neighbour, periods } = forecast;
  return (
    <Panel
      flush
      testID="forecast"
      title={neighbour ? t('forecast.nearest', { id: neighbour.stationIcao }) : t('forecast.title')}
      aside={
        taf.issuedAt !== undefined && (
          <Note>{t('forecast.issued', { age: view.ageOf(taf.issuedAt) })}</Note>
        )
      }>
      {neighbour && (
        <Column padded>
          <BorrowedNote from={neighbour} airportId={briefing.airport.id} />
        </Column>
      )}
      {outlook && (
        <HourStrip
          hours={outlook.hours()}
          window={verdict.window}
          timeZone={wording.timeZone}
          onChoose={onChooseTime}
        />
      )}
      {verdict.goNoGo !== 'GO' && <OutlookLine view={view} onChoose={onChooseTime} />}
      {periods.map((period, index) => (
        <Entry
          key={index}
          testID="forecast-period"
          style={spansOverlap(period, verdict.window) && styles.inWindow}
          onPress={() => openEvidence({ kind: 'report', report: taf, span: period.span })}>
          <PeriodHeading taf={taf} period={period} wording={wording} now={now} />
          <Sentence variant="small">{summarizeConditions(period.stated, wording)}</Sentence>
        </Entry>
      ))}
      <Column gap="xs" padded>
        <RawText text={taf.raw} breaks={periodStarts(taf)} testID="raw-taf" />
        <DecodedLines report={taf} lines={describeTaf(taf, wording, now)} />
      </Column>
    </Panel>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  inWindow: { paddingLeft: space.l - 3, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));
