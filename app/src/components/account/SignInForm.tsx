import { zodResolver } from '@hookform/resolvers/zod';
import { recoverySchema, signInSchema, signUpSchema, type Recovery } from '@preflight/core/api';
import { useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { FormField } from '@components/common/FormField';
import { Panel } from '@components/common/Panel';
import { Pills } from '@components/common/Pills';
import { Strip } from '@components/common/Strip';
import { Txt } from '@components/common/Txt';
import { BackendError } from '@network/backend';
import { authenticate, type AuthMethod } from '@store/account/actions';
import { useAppDispatch } from '@store/hooks';
import { PasswordField } from './PasswordField';

const SCHEMAS = { 'sign-in': signInSchema, 'sign-up': signUpSchema, recover: recoverySchema };

export const SignInForm = ({ onEntered }: { onEntered: (recoveryCode?: string) => void }) => {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [way, setWay] = useState<AuthMethod>('sign-in');
  const { control, handleSubmit, formState, setError, clearErrors } = useForm<Recovery>({
    defaultValues: { email: '', password: '', recoveryCode: '' },
    resolver: zodResolver(SCHEMAS[way]) as Resolver<Recovery>,
  });

  const choose = (next: AuthMethod) => {
    clearErrors();
    setWay(next);
  };
  const submit = handleSubmit((fields) =>
    dispatch(authenticate(way, fields)).then(onEntered, (error: Error) => {
      const aboutFields = error instanceof BackendError && (error.refusal?.status ?? 500) < 500;
      const advice = t(way === 'sign-in' ? 'localMode' : 'unfinished');
      setError('root', { message: aboutFields ? error.message : `${error.message} ${advice}` });
    })
  );

  return (
    <Panel>
      <Pills
        label={t('title')}
        choices={['sign-in', 'sign-up'] as const}
        value={way === 'recover' ? undefined : way}
        nameOf={(choice) => t(`ways.${choice}.name`)}
        onChange={choose}
      />
      <Txt ink="secondary">{t(`ways.${way}.text`)}</Txt>
      <FormField
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
      />
      {way === 'recover' && (
        <FormField
          control={control}
          name="recoveryCode"
          label={t('recovery.title')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      )}
      <PasswordField control={control} isNew={way !== 'sign-in'} onSubmit={submit} />
      {formState.errors.root && <Strip tone="red" text={formState.errors.root.message} />}
      <Button label={t(`ways.${way}.action`)} busy={formState.isSubmitting} onPress={submit} />
      {way === 'sign-in' && (
        <Button kind="link" label={t('forgot')} onPress={() => choose('recover')} />
      )}
    </Panel>
  );
};
