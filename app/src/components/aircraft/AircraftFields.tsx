import {
  ARM_UNITS,
  FUEL_TYPES,
  MAX_CORNERS,
  MAX_SHARED_LIMITS,
  MAX_STATIONS,
  startsAboveEmptyWeight,
  type Aircraft,
  type AircraftFields,
} from '@preflight/core/loading';
import Plus from 'lucide-react-native/icons/plus';
import {
  Controller,
  useController,
  useFieldArray,
  useFormState,
  useWatch,
  type Control,
  type FieldPath,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import uuid from 'react-native-uuid';
import { Button } from '@components/common/Button';
import { FieldGroup, ListError } from '@components/common/FieldGroup';
import { FormField } from '@components/common/FormField';
import { Labelled } from '@components/common/Labelled';
import { Column } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Pills } from '@components/common/Pills';
import { Strip } from '@components/common/Strip';
import { ToggleRow } from '@components/common/ToggleRow';
import { Note } from '@components/common/Txt';

interface Props {
  control: Control<AircraftFields, unknown, Omit<Aircraft, 'id'>>;
  /** The units. */
  weight: string;
  arm: string;
}

/** An arm ahead of the datum needs a minus sign. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Makes the form's fields that hold a figure. */
export const figureFields =
  (control: Props['control']) => (name: FieldPath<AircraftFields>, label: string, unit: string) => (
    <FormField
      key={name}
      half
      keyboardType={/arm/i.test(name) ? SIGNED_KEYPAD : 'decimal-pad'}
      {...{ control, name, label, unit }}
    />
  );

const CHOICES = { fuelType: FUEL_TYPES, armUnit: ARM_UNITS };

export const ChoiceField = ({
  control,
  name,
}: {
  control: Props['control'];
  name: keyof typeof CHOICES;
}) => {
  const { t } = useTranslation('aircraft');
  const { field } = useController({ control, name });
  const label = t(`form.${name}`);
  return (
    <Labelled label={label}>
      <Pills
        label={label}
        choices={CHOICES[name]}
        value={field.value ?? CHOICES[name][0]}
        onChange={field.onChange}
        nameOf={(choice) => t(`choices.${choice}`)}
      />
    </Labelled>
  );
};

export const StationFields = ({ control, weight, arm }: Props) => {
  const { t } = useTranslation('aircraft', { keyPrefix: 'form' });
  const figure = figureFields(control);
  const list = useFieldArray({ control, name: 'stations' });
  return (
    <Panel title={t('stations')}>
      <Note>{t('stationsHint')}</Note>
      {list.fields.map(({ id }, index) => (
        <FieldGroup key={id} name={t('station', { number: index + 1 })} index={index} list={list}>
          <Column style={styles.wholeLine}>
            <FormField control={control} name={`stations.${index}.name`} label={t('name')} />
          </Column>
          {figure(`stations.${index}.armIn`, t('arm'), arm)}
          {figure(`stations.${index}.maxLb`, t('maxLb'), weight)}
        </FieldGroup>
      ))}
      <Button
        kind="outlined"
        icon={Plus}
        label={t('addStation')}
        disabled={list.fields.length >= MAX_STATIONS}
        onPress={() => list.append({ id: uuid.v4(), name: '', armIn: '', maxLb: '' })}
      />
    </Panel>
  );
};

export const SharedLimitFields = ({ control, weight }: Props) => {
  const { t } = useTranslation('aircraft', { keyPrefix: 'form' });
  const list = useFieldArray({ control, name: 'sharedLimits' });
  const stations = useWatch({ control, name: 'stations' });
  if (stations.length < 2 && list.fields.length === 0) return null;
  return (
    <Panel title={t('sharedLimits')}>
      <Note>{t('sharedLimitsHint')}</Note>
      {list.fields.map(({ id }, index) => (
        <FieldGroup
          key={id}
          name={t('sharedLimit', { number: index + 1 })}
          index={index}
          list={list}>
          <Controller
            control={control}
            name={`sharedLimits.${index}.stationIds`}
            render={({ field: { value, onChange } }) => (
              <Column gap="none" style={styles.wholeLine}>
                {stations.map((station, place) => (
                  <ToggleRow
                    key={station.id}
                    title={station.name || t('station', { number: place + 1 })}
                    value={value.includes(station.id)}
                    onChange={(isIn) =>
                      onChange(
                        isIn
                          ? [...value, station.id]
                          : value.filter((other) => other !== station.id)
                      )
                    }
                  />
                ))}
              </Column>
            )}
          />
          {figureFields(control)(`sharedLimits.${index}.maxLb`, t('together'), weight)}
        </FieldGroup>
      ))}
      <Button
        kind="outlined"
        icon={Plus}
        label={t('addSharedLimit')}
        disabled={list.fields.length >= MAX_SHARED_LIMITS}
        onPress={() => list.append({ stationIds: [], maxLb: '' }, { shouldFocus: false })}
      />
    </Panel>
  );
};

export const EnvelopeFields = ({ control, weight, arm }: Props) => {
  const { t } = useTranslation('aircraft', { keyPrefix: 'form' });
  const figure = figureFields(control);
  const list = useFieldArray({ control, name: 'envelope' });
  const { errors } = useFormState({ control, name: 'envelope' });
  const [corners, emptyWeight] = useWatch({ control, name: ['envelope', 'emptyWeightLb'] });
  return (
    <Panel title={t('envelope')}>
      <Note>{t('envelopeHint')}</Note>
      {list.fields.map(({ id }, index) => (
        <FieldGroup key={id} name={t('corner', { number: index + 1 })} index={index} list={list}>
          {figure(`envelope.${index}.armIn`, t('arm'), arm)}
          {figure(`envelope.${index}.weightLb`, t('weight'), weight)}
        </FieldGroup>
      ))}
      <ListError error={errors.envelope} />
      {startsAboveEmptyWeight(corners, emptyWeight) && (
        <Strip tone="amber" text={t('envelopeTooHigh')} />
      )}
      <Button
        kind="outlined"
        icon={Plus}
        label={t('addCorner')}
        disabled={list.fields.length >= MAX_CORNERS}
        onPress={() => list.append({ armIn: '', weightLb: '' })}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({ wholeLine: { width: '100%' } });
