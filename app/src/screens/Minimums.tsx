import { zodResolver } from '@hookform/resolvers/zod';
import { implausibleLimits } from '@preflight/core/verdict';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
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
  selectMinimums,
  selectMinimumSets,
  selectUnits,
} from '@store/settings';

/** Edits the set in use, or the one that `id` names. A new id adds a set, from the one in use. */
export const Minimums = () => {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const screens = useScreens();
  const toast = useToast();
  const units = useAppSelector(selectUnits);
  const sets = useAppSelector(selectMinimumSets);
  const chosen = useAppSelector(selectChosenSet);
  const inUse = useAppSelector(selectMinimums);
  const params = useParams<'Minimums'>();
  const [id] = useState(params?.id ?? chosen?.id ?? uuid.v4());
  const stored = sets.find((set) => set.id === id);
  const others = sets.filter((set) => set !== stored);
  const edited = stored ?? { name: others.length > 0 ? '' : FIRST_SET_NAME, minimums: inUse };

  const { texts, schema, unitOf } = minimumsFields(
    edited,
    units,
    others.map(({ name }) => name)
  );
  // `values` rewrites the fields if the units change while this form is open in another tab.
  const form = useForm({ values: texts, resolver: zodResolver(schema) });
  const { control } = form;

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
  const edit = (other: string) => screens.replace('Minimums', { id: other });
  const isLast = others.length === 0;

  return (
    <RecordForm
      title={t(stored || isLast ? 'minimums.title' : 'minimums.newTitle')}
      form={form}
      onSave={(set) => {
        dispatch(minimumSetSaved({ id, ...set }));
        toast(stored || isLast ? t('minimums.saved') : t('minimums.added', { name: set.name }));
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
      {stored && (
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
        <Controller
          control={control}
          name="instrument"
          render={({ field: { value, onChange } }) => (
            <ToggleRow
              title={t('minimums.instrument')}
              detail={t('minimums.instrumentDetail')}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Panel>
    </RecordForm>
  );
};
