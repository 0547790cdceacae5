import { formatFigure, fuelLbPerGal, type Aircraft } from '@preflight/core/loading';
import { formatWeight, toBaseUnit } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { Field } from '@components/common/Field';
import { Row } from '@components/common/Layout';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import type { LoadEditor } from './useLoadEditor';

const AMOUNT = { half: true, keyboardType: 'decimal-pad', placeholder: '0' } as const;

export const LoadInputs = ({ aircraft, editor }: { aircraft: Aircraft; editor: LoadEditor }) => {
  const { t } = useTranslation('aircraft');
  const units = useAppSelector(selectUnits);
  return (
    <Row wrap gap="m">
      {aircraft.stations.map(({ id, name, maxLb }) => (
        <Field
          key={id}
          {...AMOUNT}
          label={name}
          unit={units.weight}
          hint={
            maxLb === undefined
              ? undefined
              : t('upTo', { limit: formatFigure(units.weight, maxLb) })
          }
          value={editor.fields.weights[id]}
          error={editor.errorOf(id)}
          onChangeText={(text) => editor.setWeight(id, text)}
        />
      ))}
      <Field
        {...AMOUNT}
        label={t('fuel')}
        unit={units.fuel}
        hint={t('fuelHint', {
          limit: formatFigure(units.fuel, aircraft.fuelCapacityGal),
          fuel: t(`choices.${aircraft.fuelType ?? 'avgas'}`),
          density: formatWeight(fuelLbPerGal(aircraft) * toBaseUnit(1, units.fuel), units),
        })}
        value={editor.fields.fuelGal}
        error={editor.errorOf('fuelGal')}
        onChangeText={(fuelGal) => editor.change({ fuelGal })}
      />
      <Field
        {...AMOUNT}
        label={t('burn')}
        unit={units.fuel}
        hint={t('burnHint')}
        value={editor.fields.burnGal}
        error={editor.errorOf('burnGal')}
        onChangeText={(burnGal) => editor.change({ burnGal })}
      />
    </Row>
  );
};
