import { MAX_WAYPOINTS } from '@preflight/core/planning';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { FieldGroup } from '@components/common/FieldGroup';
import { FormField } from '@components/common/FormField';
import { useDirectory } from '@content/directory';
import type { RouteForm } from './useRouteForm';

type Props = Pick<RouteForm, 'control'>;

const AS_CODE = { autoCapitalize: 'characters', autoCorrect: false } as const;

const AirportField = ({ control, name }: Props & { name: 'departure' | 'destination' }) => {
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

export const PointFields = ({ control }: Props) => {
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
        </FieldGroup>
      ))}
      {waypoints.fields.length < MAX_WAYPOINTS && (
        <Button
          kind="link"
          icon={Plus}
          label={t('form.addWaypoint')}
          onPress={() => waypoints.append({ text: '' })}
        />
      )}
      <AirportField control={control} name="destination" />
    </>
  );
};
