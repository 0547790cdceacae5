import { zodResolver } from '@hookform/resolvers/zod';
import { aircraftFields, aircraftForm } from '@preflight/core/loading';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { EnvelopeFields, figureFields, StationFields } from '@components/aircraft/AircraftFields';
import { FormField } from '@components/common/FormField';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { RecordForm } from '@components/common/RecordForm';
import { useParams } from '@navigators/routing';
import { aircraftDeleted, aircraftSaved, selectAircraft } from '@store/aircraft';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectSavedRoutes } from '@store/planning';

const UNITS = {
  emptyWeightLb: 'lb',
  emptyArmIn: 'in',
  maxGrossLb: 'lb',
  tasKt: 'kt',
  serviceCeilingFt: 'ft',
  climbFpm: 'ft/min',
  fuelCapacityGal: 'gal',
  fuelArmIn: 'in',
  fuelBurnGph: 'gal/h',
};

export const AircraftForm = () => {
  const { t } = useTranslation('aircraft');
  const dispatch = useAppDispatch();
  const params = useParams<'AircraftForm'>();
  const [aircraft] = useState(useAppSelector((state) => selectAircraft(state, params?.id)));
  const [id] = useState(() => aircraft?.id ?? uuid.v4());
  const routes = useAppSelector(selectSavedRoutes).filter((one) => one.aircraftId === id).length;
  const form = useForm({
    defaultValues: aircraftFields(aircraft),
    resolver: zodResolver(aircraftForm),
  });
  const { control } = form;

  const figures = (...names: (keyof typeof UNITS)[]) => (
    <Row wrap gap="m">
      {names.map((name) => figureFields(control)(name, t(`form.${name}`), UNITS[name]))}
    </Row>
  );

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
      <Panel title={t('form.airframe')}>
        <FormField
          control={control}
          name="tail"
          label={t('form.tail')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {figures('emptyWeightLb', 'emptyArmIn', 'maxGrossLb')}
      </Panel>
      <Panel title={t('form.performance')}>
        {figures('tasKt', 'serviceCeilingFt', 'climbFpm')}
      </Panel>
      <Panel title={t('form.fuel')}>{figures('fuelCapacityGal', 'fuelArmIn', 'fuelBurnGph')}</Panel>
      <StationFields control={control} />
      <EnvelopeFields control={control} />
    </RecordForm>
  );
};
