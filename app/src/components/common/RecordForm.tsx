import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { useConfirm } from './Confirm';
import { Page } from './Page';
import { Txt } from './Txt';
import { useDiscardGuard } from './useDiscardGuard';

interface Props<Typed extends FieldValues, Checked> {
  title: string;
  form: UseFormReturn<Typed, unknown, Checked>;
  /** If this rejects, the form stays open and says so. */
  onSave: (checked: Checked) => unknown;
  /** For a record that already exists. */
  removal?: { label: string; question: string; consequence: string; onDelete: () => unknown };
  children: ReactNode;
}

/** The screen that adds, edits and deletes one of the pilot's records. */
export const RecordForm = <Typed extends FieldValues, Checked>({
  title,
  form: { control, handleSubmit, watch, trigger },
  onSave,
  removal,
  children,
}: Props<Typed, Checked>) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  const leave = useDiscardGuard(isDirty);
  const [failed, setFailed] = useState(false);

  // Fixing one field can clear another's error, and the form rechecks only the one that changed.
  const hasErrors = Object.keys(errors).length > 0;
  useEffect(() => {
    if (hasErrors) return watch(() => void trigger()).unsubscribe;
  }, [hasErrors, watch, trigger]);

  const leaveAfter = async (change: () => unknown) => {
    try {
      await change();
      leave();
    } catch {
      setFailed(true);
    }
  };
  const remove = async ({ question, consequence, onDelete }: NonNullable<typeof removal>) => {
    const asked = { title: question, message: consequence, action: t('delete') };
    if (await confirm(asked)) await leaveAfter(onDelete);
  };

  const footer = (
    <>
      {(hasErrors || failed) && (
        <Txt variant="small" ink="red" weight="medium" role="alert" centred>
          {t(hasErrors ? 'record.checkFields' : 'record.notStored')}
        </Txt>
      )}
      <Button
        label={t('save')}
        busy={isSubmitting}
        onPress={handleSubmit((checked) => leaveAfter(() => onSave(checked)))}
      />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      {children}
      {removal && <Button kind="danger" label={removal.label} onPress={() => remove(removal)} />}
    </Page>
  );
};
