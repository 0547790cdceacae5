import { zodResolver } from '@hookform/resolvers/zod';
import { checklistFields, checklistForm } from '@preflight/core/checklists';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { blankItem, PhaseFields } from '@components/checklists/PhaseFields';
import { Button } from '@components/common/Button';
import { useConfirm } from '@components/common/Confirm';
import { ListError } from '@components/common/FieldGroup';
import { FormField } from '@components/common/FormField';
import { Panel } from '@components/common/Panel';
import { RecordForm } from '@components/common/RecordForm';
import { useParams } from '@navigators/routing';
import { checklistDeleted, checklistSaved, selectChecklist } from '@store/checklists';
import { useAppDispatch, useAppSelector } from '@store/hooks';

const blankPhase = () => ({ name: '', items: [blankItem()] });

export const ChecklistForm = () => {
  const { t } = useTranslation('checklists');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const params = useParams<'ChecklistForm'>();
  const [checklist] = useState(useAppSelector((state) => selectChecklist(state, params?.id)));
  const [id] = useState(() => checklist?.id ?? uuid.v4());
  const [defaultValues] = useState(() =>
    checklist ? checklistFields(checklist) : { name: '', phases: [blankPhase()] }
  );
  const form = useForm({ defaultValues, resolver: zodResolver(checklistForm) });
  const { control } = form;
  const phases = useFieldArray({ control, name: 'phases' });

  const removePhase = async (index: number) => {
    const isBlank = form.getValues(`phases.${index}.items`).every(({ text }) => text === '');
    const question = { title: t('form.removePhase'), action: t('form.remove') };
    if (isBlank || (await confirm(question))) phases.remove(index);
  };

  return (
    <RecordForm
      title={t(checklist ? 'edit' : 'add')}
      form={form}
      onSave={(checked) => dispatch(checklistSaved({ ...checked, id }))}
      removal={
        checklist && {
          label: t('delete.label'),
          question: t('delete.question', { name: checklist.name }),
          consequence: t('delete.consequence'),
          onDelete: () => dispatch(checklistDeleted(id)),
        }
      }>
      <Panel>
        <FormField control={control} name="name" label={t('form.name')} />
      </Panel>
      {phases.fields.map(({ id }, index) => (
        <PhaseFields
          key={id}
          control={control}
          index={index}
          phases={{ ...phases, remove: removePhase }}
        />
      ))}
      <ListError error={form.formState.errors.phases} />
      <Button
        kind="outlined"
        icon={Plus}
        label={t('form.addPhase')}
        onPress={() => phases.append(blankPhase())}
      />
    </RecordForm>
  );
};
