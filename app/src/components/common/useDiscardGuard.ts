import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, type Question } from './Confirm';

/** Asks before a form with unsaved changes is left. Returns the way to leave once it is saved. */
export function useDiscardGuard(unsaved: boolean, wording?: Question): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = wording ?? {
      title: t('discard.title'),
      message: t('discard.message'),
      action: t('discard.action'),
      cancel: t('discard.keep'),
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
