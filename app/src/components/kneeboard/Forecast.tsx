import { summarizeConditions, type Taf } from '@preflight/core/reports';
import type { Wording } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { Entry } from '@components/briefing/Entry';
import { PeriodHeading } from '@components/briefing/reports/PeriodHeading';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';

/** The periods of a TAF that are not over. */
export const Forecast = ({ taf, wording }: { taf: Taf; wording: Wording }) => {
  const { t } = useTranslation('briefing');
  const periods = taf.cancelled ? [] : taf.periods.filter(({ to }) => to > wording.now);
  if (periods.length === 0) return null;
  return (
    <Panel flush title={t('forecast.title')}>
      {periods.map((period, index) => (
        <Entry key={index}>
          <PeriodHeading taf={taf} period={period} wording={wording} />
          <Txt>{summarizeConditions(period.stated, wording)}</Txt>
        </Entry>
      ))}
    </Panel>
  );
};
