import { zodResolver } from '@hookform/resolvers/zod';
import { aircraftFields, aircraftForm, isSameTail } from '@preflight/core/loading';
import type { AircraftFields } from '@preflight/core/loading';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import {
  ChoiceField,
  EnvelopeFields,
  figureFields,
  SharedLimitFields,
  StationFields,
} from '@components/aircraft/AircraftFields';
import { FormField } from '@components/common/FormField';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { RecordForm } from '@components/common/RecordForm';
import { Strip } from '@components/common/Strip';
import { Note } from '@components/common/Txt';
import { useParams } from '@navigators/routing';
import {
  aircraftDeleted,
  aircraftSaved,
  selectAircraft,
  selectAircraftList,
} from '@store/aircraft';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectSavedRoutes } from '@store/planning';
import { selectUnits } from '@store/settings';

export const AircraftForm = () => {
  const { t } = useTranslation('aircraft');
  const dispatch = useAppDispatch();
  const params = useParams<'AircraftForm'>();
  const [aircraft] = useState(useAppSelector((state) => selectAircraft(state, params?.id)));
  const [id] = useState(() => aircraft?.id ?? uuid.v4());
  const routes = useAppSelector(selectSavedRoutes).filter((one) => one.aircraftId === id).length;
  // An open form keeps the units that its text is in.
  const [units] = useState(useAppSelector(selectUnits));
  const [resolver] = useState(() => zodResolver(aircraftForm(units, aircraft)));
  const form = useForm({ defaultValues: aircraftFields(aircraft, units), resolver });
  const { control } = form;
  const [tail, arm = 'in'] = useWatch({ control, name: ['tail', 'armUnit'] });
  const isRepeated = useAppSelector(selectAircraftList).some(
    (other) => other.id !== id && isSameTail(other.tail, tail)
  );
  const { weight, fuel } = units;
  const lists = { control, weight, arm };
  const figure = (name: keyof AircraftFields, unit: string) =>
    figureFields(control)(name, t(`form.${name}`), unit);

  return (
    <RecordForm
      title={t(aircraft ? 'edit' : 'add')}
      form={form}
      onSave={(checked) => dispatch(aircraftSaved({ ...checked, id }))}
      removal={
        aircraft && {
          label: t('delete.label'),
          question: t('delete.question', { tail: aircraft.tail }),
          consequence: [
            ...(routes > 0 ? [t('delete.routes', { count: routes })] : []),
            t('delete.consequence'),
          ].join(' '),
          onDelete: () => dispatch(aircraftDeleted(id)),
        }
      }>
      <Panel>
        <FormField
          control={control}
          name="tail"
          label={t('form.tail')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {isRepeated && <Strip tone="amber" text={t('form.repeatedTail')} />}
        <Row wrap gap="m">
          {figure('tasKt', 'kt')}
          {figure('fuelBurnGph', `${fuel}/h`)}
          {figure('fuelCapacityGal', fuel)}
          {figure('serviceCeilingFt', 'ft')}
          {figure('climbFpm', 'ft/min')}
        </Row>
      </Panel>
      <Panel title={t('result')}>
        <Note>{t('form.weightsHint')}</Note>
        <ChoiceField control={control} name="fuelType" />
        <ChoiceField control={control} name="armUnit" />
        <Row wrap gap="m">
          {figure('emptyWeightLb', weight)}
          {figure('emptyArmIn', arm)}
          {figure('maxGrossLb', weight)}
          {figure('fuelArmIn', arm)}
        </Row>
      </Panel>
      <StationFields {...lists} />
      <SharedLimitFields {...lists} />
      <EnvelopeFields {...lists} />
    </RecordForm>
  );
};
