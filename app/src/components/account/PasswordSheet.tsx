import { zodResolver } from '@hookform/resolvers/zod';
import { passwordCheckSchema } from '@preflight/core/api';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Sheet } from '@components/common/Sheet';
import { Txt } from '@components/common/Txt';
import { PasswordField } from './PasswordField';

interface Props {
  purpose: 'delete' | 'renew';
  onConfirm: (password: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for the password again, before something that a borrowed phone should not allow. */
export const PasswordSheet = ({ purpose, onConfirm, onClose }: Props) => {
  const { t } = useTranslation('account');
  const { control, handleSubmit, formState, setError } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(passwordCheckSchema),
  });
  const submit = handleSubmit(({ password }) =>
    onConfirm(password).then(onClose, ({ message }: Error) => setError('password', { message }))
  );
  return (
    <Sheet title={t(`${purpose}.title`)} onClose={onClose}>
      <Txt>{t(`${purpose}.text`)}</Txt>
      <PasswordField control={control} onSubmit={submit} />
      <Button
        kind={purpose === 'delete' ? 'danger' : 'filled'}
        label={t(`${purpose}.action`)}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
};
