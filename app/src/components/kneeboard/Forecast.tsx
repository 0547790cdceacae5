import { summarizeConditions } from '@preflight/core/reports';
import { originOf } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { Entry } from '@components/briefing/Entry';
import { NothingListed } from '@components/briefing/NothingListed';
import { PeriodHeading } from '@components/briefing/reports/PeriodHeading';
import type { BriefingView } from '@components/briefing/useBriefingView';
import { Panel } from '@components/common/Panel';
import { Note, Txt } from '@components/common/Txt';

/** The periods that are not over, under the name of the report that gives them. */
export const Forecast = ({ view: { briefing, verdict, wording, now } }: { view: BriefingView }) => {
  const { t } = useTranslation('briefing');
  const [shown] = verdict.forecasts;
  // A cancelled or expired TAF is among the reasons.
  if (shown?.periods.length === 0) return null;
  const origin = shown && <Note>{originOf(shown, wording, now)}</Note>;
  return (
    <Panel flush title={t('forecast.title')} aside={origin} testID="kneeboard-forecast">
      {!shown && <NothingListed briefing={briefing} source="taf" />}
      {shown?.periods.map((period, index) => (
        <Entry key={index}>
          <PeriodHeading taf={shown.report} period={period} wording={wording} now={now} />
          <Txt>{summarizeConditions(period.stated, wording)}</Txt>
        </Entry>
      ))}
    </Panel>
  );
};
