import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { FormField } from '@components/common/FormField';
import { Labelled } from '@components/common/Labelled';
import { Row } from '@components/common/Layout';
import { Pills } from '@components/common/Pills';
import { useScreens } from '@navigators/routing';
import { selectAircraftList } from '@store/aircraft';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import type { RouteForm } from './useRouteForm';

export const FlightFields = ({ control, setValue }: Pick<RouteForm, 'control' | 'setValue'>) => {
  const { t } = useTranslation('planning');
  const screens = useScreens();
  const fleet = useAppSelector(selectAircraftList);
  const { height } = useAppSelector(selectUnits);
  const { field, fieldState } = useController({ control, name: 'aircraftId' });
  const lacking = fleet.length === 0 ? t('form.noAircraft') : undefined;
  const aircraftOf = (id: string) => fleet.find((aircraft) => aircraft.id === id);

  const choose = (id: string) => {
    field.onChange(id);
    setValue('tasKt', '', { shouldValidate: true });
  };

  return (
    <>
      <Labelled
        label={t('form.aircraft')}
        hint={lacking}
        error={fieldState.error && (lacking ?? fieldState.error.message)}>
        {lacking ? (
          <Button
            kind="outlined"
            label={t('form.addAircraft')}
            onPress={() => screens.navigate('AircraftForm')}
          />
        ) : (
          <Pills
            label={t('form.aircraft')}
            choices={fleet.map(({ id }) => id)}
            nameOf={(id) => aircraftOf(id)?.tail ?? ''}
            value={field.value}
            onChange={choose}
          />
        )}
      </Labelled>
      <Row wrap top gap="m">
        <FormField
          half
          control={control}
          name="tasKt"
          label={t('form.tas')}
          unit="kt"
          placeholder={aircraftOf(field.value)?.tasKt.toString()}
          hint={t('form.tasHint')}
          keyboardType="decimal-pad"
        />
        <FormField
          half
          control={control}
          name="altitudeFt"
          label={t('form.altitude')}
          unit={height}
          hint={t('form.altitudeHint')}
          keyboardType="number-pad"
        />
      </Row>
    </>
  );
};
