import { FUEL_LB_PER_GAL, type Aircraft } from '@preflight/core/loading';
import { formatNumber } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { Field } from '@components/common/Field';
import { Row } from '@components/common/Layout';
import type { LoadEditor } from './useLoadEditor';

const AMOUNT = { half: true, keyboardType: 'decimal-pad', placeholder: '0' } as const;

export const LoadInputs = ({ aircraft, editor }: { aircraft: Aircraft; editor: LoadEditor }) => {
  const { t } = useTranslation('aircraft');
  return (
    <Row wrap gap="m">
      {aircraft.stations.map(({ id, name, maxLb }) => (
        <Field
          key={id}
          {...AMOUNT}
          label={name}
          unit="lb"
          hint={maxLb === undefined ? undefined : t('upTo', { limit: formatNumber(maxLb, 2) })}
          value={editor.fields.weights[id]}
          error={editor.errorOf(id)}
          onChangeText={(text) => editor.setWeight(id, text)}
        />
      ))}
      <Field
        {...AMOUNT}
        label={t('fuel')}
        unit="gal"
        hint={t('fuelHint', {
          limit: formatNumber(aircraft.fuelCapacityGal, 2),
          density: FUEL_LB_PER_GAL,
        })}
        value={editor.fields.fuelGal}
        error={editor.errorOf('fuelGal')}
        onChangeText={editor.setFuel}
      />
    </Row>
  );
};
