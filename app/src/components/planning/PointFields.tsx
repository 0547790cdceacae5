import { DEFAULT_STOP_MINUTES, MAX_WAYPOINTS, WAYPOINT_USES } from '@preflight/core/planning';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@components/common/Button';
import { FieldGroup } from '@components/common/FieldGroup';
import { FormField } from '@components/common/FormField';
import { Column } from '@components/common/Layout';
import { Pills } from '@components/common/Pills';
import { useDirectory } from '@content/directory';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import { EMPTY_WAYPOINT } from './routeTexts';
import type { RouteForm } from './useRouteForm';

type Props = Pick<RouteForm, 'control' | 'setValue'>;
type AirportName = 'departure' | 'destination' | 'alternate';

const AS_CODE = { autoCapitalize: 'characters', autoCorrect: false } as const;

const AirportField = ({ control, name }: Pick<Props, 'control'> & { name: AirportName }) => {
  const { t } = useTranslation('planning');
  const code = useWatch({ control, name });
  const airport = useDirectory()?.find(code.trim());
  return (
    <FormField
      control={control}
      name={name}
      label={t(`form.${name}`)}
      hint={airport?.name ?? t('form.airportHint')}
      {...AS_CODE}
    />
  );
};

/** Whether the flight lands at a waypoint, and what it does there. */
const StopFields = ({ control, setValue, index }: Props & { index: number }) => {
  const { t } = useTranslation('planning');
  const { fuel } = useAppSelector(selectUnits);
  const path = `waypoints.${index}` as const;
  const use = useWatch({ control, name: `${path}.use` });
  const choose = (chosen: typeof use) => {
    setValue(`${path}.use`, chosen);
    // A field that is hidden must not keep a value.
    if (chosen !== 'refuel') setValue(`${path}.fuelGal`, '');
    if (chosen === 'over') setValue(`${path}.groundMinutes`, '');
  };
  return (
    <>
      <Column style={styles.wholeLine}>
        <Pills
          label={t('form.use')}
          choices={WAYPOINT_USES}
          nameOf={(name) => t(`form.uses.${name}`)}
          value={use}
          onChange={choose}
        />
      </Column>
      {use !== 'over' && (
        <FormField
          half
          control={control}
          name={`${path}.groundMinutes`}
          label={t('form.groundMinutes')}
          unit="min"
          placeholder={String(DEFAULT_STOP_MINUTES)}
          keyboardType="number-pad"
        />
      )}
      {use === 'refuel' && (
        <FormField
          half
          control={control}
          name={`${path}.fuelGal`}
          label={t('fuel.leaving')}
          unit={fuel}
          placeholder={t('fuel.full')}
          keyboardType="decimal-pad"
        />
      )}
    </>
  );
};

export const PointFields = ({ control, setValue }: Props) => {
  const { t } = useTranslation('planning');
  const waypoints = useFieldArray({ control, name: 'waypoints' });
  return (
    <>
      <AirportField control={control} name="departure" />
      {waypoints.fields.map(({ id }, index) => (
        <FieldGroup
          key={id}
          name={t('form.waypoint', { number: index + 1 })}
          index={index}
          list={waypoints}>
          <FormField
            half
            labelHidden
            control={control}
            name={`waypoints.${index}.text`}
            label={t('form.waypointField')}
            placeholder={t('form.waypointField')}
            hint={index === 0 ? t('form.waypointHint') : undefined}
            {...AS_CODE}
          />
          <StopFields control={control} setValue={setValue} index={index} />
        </FieldGroup>
      ))}
      {waypoints.fields.length < MAX_WAYPOINTS && (
        <Button
          kind="link"
          icon={Plus}
          label={t('form.addWaypoint')}
          onPress={() => waypoints.append(EMPTY_WAYPOINT)}
        />
      )}
      <AirportField control={control} name="destination" />
      <AirportField control={control} name="alternate" />
    </>
  );
};

const styles = StyleSheet.create({ wholeLine: { width: '100%' } });
