import { zodResolver } from '@hookform/resolvers/zod';
import { implausibleLimits } from '@preflight/core/verdict';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { Button } from '@components/common/Button';
import { FormField } from '@components/common/FormField';
import { Column } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { RecordForm } from '@components/common/RecordForm';
import { Strip } from '@components/common/Strip';
import { useToast } from '@components/common/Toast';
import { ToggleRow } from '@components/common/ToggleRow';
import { Note } from '@components/common/Txt';
import { minimumsFields, type LimitField } from '@components/settings/minimumsFields';
import { SetPills } from '@components/settings/SetPills';
import { useParams, useScreens } from '@navigators/routing';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import {
  FIRST_SET_NAME,
  MAX_MINIMUM_SETS,
  minimumSetDeleted,
  minimumSetSaved,
  selectChosenSet,
  selectDefaultMinimums,
  selectMinimumSets,
  selectUnits,
} from '@store/settings';

/** Edits the set in use, or the one that `id` names. A new id adds a set, from the defaults. */
export const Minimums = () => {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const screens = useScreens();
  const toast = useToast();
  const units = useAppSelector(selectUnits);
  const sets = useAppSelector(selectMinimumSets);
  const chosen = useAppSelector(selectChosenSet);
  const defaults = useAppSelector(selectDefaultMinimums);
  const params = useParams<'Minimums'>();
  const [id] = useState(params?.id ?? chosen?.id ?? uuid.v4());
  const stored = sets.find((set) => set.id === id);
  const isNew = !stored && params?.id !== undefined;
  // Adding a first set keeps the defaults beside it, to go back to.
  const kept = isNew &&
    !chosen && { id: 'defaults', name: t('minimums.keptName'), minimums: defaults };
  const others = kept ? [kept] : sets.filter((set) => set !== stored);
  const edited = stored ?? { name: isNew ? '' : FIRST_SET_NAME, minimums: defaults };

  const { texts, schema, unitOf } = minimumsFields(
    edited,
    units,
    others.map(({ name }) => name)
  );
  // `values` rewrites the fields if the units change while this form is open in another tab.
  const form = useForm({ values: texts, resolver: zodResolver(schema) });
  const { control } = form;
  const isInstrument = useWatch({ control, name: 'instrument' });

  const field = (name: LimitField, placeholder?: string) => (
    <FormField
      control={control}
      name={name}
      label={t(`minimums.${name}`)}
      unit={unitOf(name)}
      placeholder={placeholder}
      keyboardType="decimal-pad"
    />
  );
  const toggle = (name: 'instrument' | 'knownIce') => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <ToggleRow
          title={t(`minimums.${name}`)}
          detail={t(`minimums.${name}Detail`)}
          value={value}
          onChange={onChange}
        />
      )}
    />
  );
  const edit = (other: string) => screens.replace('Minimums', { id: other });
  const isLast = others.length === 0;

  return (
    <RecordForm
      title={t(isNew ? 'minimums.newTitle' : 'minimums.title')}
      form={form}
      onSave={(set) => {
        if (kept) dispatch(minimumSetSaved(kept));
        dispatch(minimumSetSaved({ id, ...set }));
        toast(isNew ? t('minimums.added', { name: set.name }) : t('minimums.saved'));
      }}
      removal={
        stored && {
          label: t(isLast ? 'minimums.reset' : 'minimums.delete'),
          question: t('minimums.deleteQuestion', { name: stored.name }),
          consequence: t('minimums.afterDeleting', {
            name: (chosen === stored ? others[0] : chosen)?.name ?? t('minimums.theDefaults'),
          }),
          onDelete: () => dispatch(minimumSetDeleted(id)),
        }
      }>
      {sets.length === 0 && <Strip tone="amber" text={t('minimums.defaultsNote')} />}
      {!isNew && (
        <Column gap="xs">
          {!isLast && (
            <SetPills
              label={t('minimums.editWhich')}
              value={id}
              onChange={(other) => other !== id && edit(other)}
            />
          )}
          {sets.length < MAX_MINIMUM_SETS && (
            <Button
              kind="link"
              icon={Plus}
              label={t('minimums.add')}
              onPress={() => edit(uuid.v4())}
            />
          )}
        </Column>
      )}
      {implausibleLimits(edited.minimums, units).map((limit) => (
        <Strip key={limit} tone="red" text={t('minimums.implausible', { limit })} />
      ))}
      <Panel>
        <FormField
          control={control}
          name="name"
          label={t('minimums.name')}
          placeholder={t('minimums.nameExamples')}
        />
        {field('minCeilingFt')}
        {field('minVisibilitySm')}
        {field('maxWindKt')}
        {field('maxGustKt')}
        {field('maxCrosswindKt')}
        <Note>{t('minimums.rule')}</Note>
      </Panel>
      <Panel title={t('minimums.night')}>
        {field('nightCeilingFt', t('minimums.asByDay'))}
        {field('nightVisibilitySm', t('minimums.asByDay'))}
        <Note>{t('minimums.nightRule')}</Note>
      </Panel>
      <Panel title={t('minimums.aircraft')}>
        {field('maxDensityAltitudeFt', t('minimums.noLimit'))}
        {field('minRunwayFt', t('minimums.noLimit'))}
      </Panel>
      <Panel flush>
        {toggle('instrument')}
        {isInstrument && toggle('knownIce')}
      </Panel>
    </RecordForm>
  );
};
