import { zodResolver } from '@hookform/resolvers/zod';
import type { PersonalMinimums } from '@preflight/core/verdict';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { useConfirm } from '@components/common/Confirm';
import { FormField } from '@components/common/FormField';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { useToast } from '@components/common/Toast';
import { Note } from '@components/common/Txt';
import { useDiscardGuard } from '@components/common/useDiscardGuard';
import { MINIMUM_NAMES, minimumsFields } from '@components/settings/minimumsFields';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import {
  selectMinimums,
  selectMinimumsAreDefault,
  selectUnits,
  settingsChanged,
} from '@store/settings';

export const Minimums = () => {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const areDefaults = useAppSelector(selectMinimumsAreDefault);
  const { texts, schema, unitOf } = minimumsFields(
    useAppSelector(selectMinimums),
    useAppSelector(selectUnits)
  );
  // `values` rewrites the fields if the units change while this form is open in another tab.
  const { control, handleSubmit, formState } = useForm({
    values: texts,
    resolver: zodResolver(schema),
  });
  const leave = useDiscardGuard(formState.isDirty);

  const save = (minimums: PersonalMinimums | null) => {
    dispatch(settingsChanged({ minimums }));
    toast(t('minimums.saved'));
    leave();
  };
  const reset = async () => {
    if (await confirm({ title: t('minimums.resetQuestion'), action: t('minimums.resetAction') }))
      save(null);
  };

  return (
    <Page
      title={t('minimums.title')}
      footer={<Button label={t('common:save')} onPress={handleSubmit(save)} />}>
      {areDefaults && <Strip tone="amber" text={t('minimums.defaultsNote')} />}
      <Panel>
        {MINIMUM_NAMES.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`minimums.${name}`)}
            unit={unitOf(name)}
            keyboardType="decimal-pad"
          />
        ))}
        <Note>{t('minimums.rule')}</Note>
      </Panel>
      {!areDefaults && <Button kind="link" label={t('minimums.reset')} onPress={reset} />}
    </Page>
  );
};
