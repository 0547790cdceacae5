import { zodResolver } from '@hookform/resolvers/zod';
import {
  flightFields,
  flightForm,
  formatDate,
  possibleDates,
  readDate,
  type Flight,
} from '@preflight/core/logbook';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import type { FieldProps } from '@components/common/Field';
import { FormField } from '@components/common/FormField';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { RecordForm } from '@components/common/RecordForm';
import { useToast } from '@components/common/Toast';
import { ToggleRow } from '@components/common/ToggleRow';
import { useToday } from '@components/logbook/useToday';
import { useParams } from '@navigators/routing';
import { DayButton } from '@platform/DayButton';
import { selectAircraftList } from '@store/aircraft';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectEntriesNewestFirst } from '@store/logbook';
import { deleteEntry, saveEntries } from '@store/logbook/actions';

const CODE = { half: true, autoCapitalize: 'characters', autoCorrect: false } as const;
const HOURS = { half: true, keyboardType: 'decimal-pad', unit: 'h' } as const;
const COUNT = { half: true, keyboardType: 'number-pad' } as const;
const TOGGLES = ['holds', 'instrumentCheck', 'flightReview', 'carriedForward'] as const;

export const FlightForm = () => {
  const { t } = useTranslation('logbook');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const today = useToday();
  const params = useParams<'FlightForm'>();
  const entries = useAppSelector(selectEntriesNewestFirst);
  const [ownAircraft] = useAppSelector(selectAircraftList);
  const [entry] = useState(() => entries.find(({ id }) => id === params?.id));
  const [id] = useState(() => entry?.id ?? uuid.v4());

  const [latest] = entries;
  const aircraftTail = latest?.aircraftTail ?? ownAircraft?.tail;
  const form = useForm({
    defaultValues: flightFields(entry ?? { date: today, aircraftTail, from: latest?.to }),
    resolver: zodResolver(flightForm(today)),
  });
  const { control, setValue } = form;
  const [day = today] = possibleDates(readDate(useWatch({ control, name: 'date' })));

  const field = (name: keyof Flight, props: Partial<FieldProps>) => (
    <FormField control={control} name={name} label={t(`form.${name}`)} {...props} />
  );
  const calendar = (
    <DayButton
      label={t('form.pickDate')}
      day={day}
      onPick={(picked) => setValue('date', picked, { shouldDirty: true })}
    />
  );
  const save = async (flight: Flight) => {
    await dispatch(saveEntries([{ ...flight, id }]));
    toast(t('saved'));
  };

  return (
    <RecordForm
      title={t(entry ? 'edit' : 'add')}
      form={form}
      onSave={save}
      removal={
        entry && {
          label: t('delete.label'),
          question: t('delete.question', { date: formatDate(entry.date) }),
          consequence: t('delete.consequence'),
          onDelete: () => dispatch(deleteEntry(id)),
        }
      }>
      <Panel>
        {field('date', { keyboardType: 'numbers-and-punctuation', after: calendar })}
        {field('aircraftTail', { ...CODE, half: false })}
        <Row wrap gap="m">
          {field('from', CODE)}
          {field('to', CODE)}
          {field('totalHr', HOURS)}
          {field('nightHr', HOURS)}
          {field('dayLandings', COUNT)}
          {field('nightLandings', { ...COUNT, hint: t('form.fullStop') })}
          {field('nightTouchAndGoes', COUNT)}
          {field('instrumentHr', HOURS)}
          {field('approaches', COUNT)}
        </Row>
      </Panel>
      <Panel flush>
        {TOGGLES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { value, onChange } }) => (
              <ToggleRow
                title={t(`form.${name}`)}
                detail={name === 'carriedForward' ? t('form.carriedForwardHint') : undefined}
                value={value}
                onChange={onChange}
              />
            )}
          />
        ))}
      </Panel>
      <Panel>{field('remarks', { multiline: true })}</Panel>
    </RecordForm>
  );
};
