import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@components/common/FormField';
import { GlyphButton } from '@components/common/GlyphButton';

interface Props<Typed extends { password: string }, Checked> {
  control: Control<Typed, unknown, Checked>;
  isNew?: boolean;
  onSubmit: () => void;
}

export const PasswordField = <Typed extends { password: string }, Checked>({
  control,
  isNew,
  onSubmit,
}: Props<Typed, Checked>) => {
  const { t } = useTranslation('account');
  const [shown, setShown] = useState(false);
  return (
    <FormField
      control={control}
      name={'password' as FieldPath<Typed>}
      label={t(isNew ? 'newPassword' : 'password')}
      hint={isNew ? t('passwordHint') : undefined}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      after={
        <GlyphButton
          repeatable
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'hide' : 'show')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
};
