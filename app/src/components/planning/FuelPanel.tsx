import type { RouteResult } from '@preflight/core/briefing';
import { fuelFromText, fuelLeftText, fuelPlanText, shortageAt } from '@preflight/core/planning';
import { VERDICT_NAMES } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { VERDICT_TONES } from '@assets/palettes';
import { Badge } from '@components/common/Badge';
import { Column } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { Note } from '@components/common/Txt';

/** Left out when fuel cannot be checked, which the verdict says. */
export const FuelPanel = ({ result }: { result: RouteResult }) => {
  const { t } = useTranslation('planning');
  const { briefing, snapshot } = result;
  const { units } = result.wording;
  const { fuel } = briefing;
  if (!fuel) return null;
  return (
    <Panel flush title={t('fuel.left')}>
      {fuel.landings.map((landing, index) => {
        const level = shortageAt(landing, fuel);
        return (
          <ListRow
            key={index}
            testID="fuel-landing"
            title={`${landing.airport.id}: ${fuelLeftText(landing, units)}`}
            detail={fuelFromText(landing, snapshot, units)}
            aside={
              level && <Badge quiet label={VERDICT_NAMES[level]} tone={VERDICT_TONES[level]} />
            }
          />
        );
      })}
      <Column padded>
        <Note>{fuelPlanText(fuel, units)}</Note>
      </Column>
    </Panel>
  );
};
