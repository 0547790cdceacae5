import { summarizeConditions, type ForecastPeriod } from '@preflight/core/reports';
import { HOUR, spansOverlap } from '@preflight/core/time';
import { formatDistance } from '@preflight/core/units';
import { originOf } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Note } from '@components/common/Txt';
import { Entry } from '../Entry';
import { NothingListed } from '../NothingListed';
import { Sentence } from '../Sentence';
import type { ChooseTime } from '../time/useChosenTime';
import { FirstFew, Unfold } from '../Unfold';
import type { BriefingView } from '../useBriefingView';
import { OutlookLine } from '../verdict/OutlookLine';
import { HourStrip } from './HourStrip';
import { PeriodHeading } from './PeriodHeading';

interface Props {
  view: BriefingView;
  onChooseTime?: ChooseTime;
}

/** The forecast's hours, and the periods that the verdict covers. Each report is a tap away. */
export const HoursAhead = memo(({ view, onChooseTime }: Props) => {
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
  const isModel = report.kind === 'guidance';
  const isOwnTaf = !isModel && !neighbour;
  const borrowed =
    neighbour &&
    t('report.borrowed', {
      id: neighbour.stationIcao,
      name: neighbour.name,
      distance: formatDistance(neighbour.distanceNm),
      airport: briefing.airport.id,
    });
  const due = periods.filter((period) => spansOverlap(period, window));
  const [open, folded] = isOwnTaf ? [due, periods.filter((one) => !due.includes(one))] : [[], due];
  const links = forecasts.map((one, index) => (
    <Entry
      key={index}
      testID="forecast-report"
      style={styles.link}
      onPress={() => openEvidence({ kind: 'report', report: one.report })}>
      <Sentence variant="small">
        {t('forecast.raw', { origin: originOf(one, wording, now) })}
      </Sentence>
    </Entry>
  ));
  const row = (period: ForecastPeriod, index: number) => (
    <Entry
      key={index}
      testID="forecast-period"
      style={due.includes(period) && styles.inWindow}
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
      {outlook && (
        <HourStrip
          hours={hours}
          window={window}
          timeZone={wording.timeZone}
          onChoose={onChooseTime}
        />
      )}
      {!!borrowed && <Strip edgeToEdge tone="notice" text={borrowed} />}
      {isModel && <Strip edgeToEdge tone="notice" text={t('forecast.guidance')} />}
      {verdict.goNoGo !== 'GO' && verdict.goNoGo !== 'NO_GO' && (
        <OutlookLine view={view} onChoose={onChooseTime} />
      )}
      {open.map(row)}
      {folded.length > 0 && (
        <Unfold
          label={t(isOwnTaf ? 'forecast.rest' : 'forecast.inWords', { count: folded.length })}>
          {folded.map(row)}
        </Unfold>
      )}
      <FirstFew first={1} rows={links} label={(count) => t('forecast.moreReports', { count })} />
    </Panel>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  link: { borderBottomWidth: 0, borderTopWidth: 1, borderTopColor: colors.divider },
  inWindow: { paddingLeft: space.l - 3, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));
