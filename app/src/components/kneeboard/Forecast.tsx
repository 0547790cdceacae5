import { summarizeConditions } from '@preflight/core/reports';
import { useTranslation } from 'react-i18next';
import { Entry } from '@components/briefing/Entry';
import { NothingListed } from '@components/briefing/NothingListed';
import { BorrowedNote } from '@components/briefing/reports/BorrowedNote';
import { PeriodHeading } from '@components/briefing/reports/PeriodHeading';
import type { BriefingView } from '@components/briefing/useBriefingView';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';

/** The periods that are not over, of the airport's TAF or else the nearest. */
export const Forecast = ({ view: { briefing, verdict, wording, now } }: { view: BriefingView }) => {
  const { t } = useTranslation('briefing');
  const { report: taf, neighbour, periods } = verdict.forecasts[0] ?? {};
  // A cancelled or expired TAF is among the reasons.
  if (periods?.length === 0) return null;
  return (
    <Panel flush title={t('forecast.title')} testID="kneeboard-forecast">
      {neighbour && (
        <Entry>
          <BorrowedNote from={neighbour} airportId={briefing.airport.id} />
        </Entry>
      )}
      {taf ? (
        periods?.map((period, index) => (
          <Entry key={index}>
            <PeriodHeading taf={taf} period={period} wording={wording} now={now} />
            <Txt>{summarizeConditions(period.stated, wording)}</Txt>
          </Entry>
        ))
      ) : (
        <NothingListed briefing={briefing} source="taf" />
      )}
    </Panel>
  );
};
