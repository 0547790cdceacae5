import { allowanceOf, DEFAULT_RESERVE_MINUTES } from '@preflight/core/planning';
import { formatNumber, fromBaseUnit } from '@preflight/core/units';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@components/common/FormField';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { selectAircraft } from '@store/aircraft';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import type { RouteForm } from './useRouteForm';

/** Each may be left empty, and then shows what it stands for. */
export const FuelFields = ({ control }: Pick<RouteForm, 'control'>) => {
  const { t } = useTranslation('planning');
  const id = useWatch({ control, name: 'aircraftId' });
  const aircraft = useAppSelector((state) => selectAircraft(state, id));
  const { fuel } = useAppSelector(selectUnits);
  const fields = [
    ['fuelGal', fuel, t('fuel.full')],
    ['allowanceGal', fuel, aircraft && formatNumber(fromBaseUnit(allowanceOf(aircraft), fuel), 1)],
    ['reserveMinutes', 'min', String(DEFAULT_RESERVE_MINUTES)],
  ] as const;
  return (
    <Panel title={t('fuel.title')}>
      <Row wrap top gap="m">
        {fields.map(([name, unit, placeholder]) => (
          <FormField
            key={name}
            half
            label={t(`fuel.${name}`)}
            keyboardType="decimal-pad"
            {...{ control, name, unit, placeholder }}
          />
        ))}
      </Row>
    </Panel>
  );
};
