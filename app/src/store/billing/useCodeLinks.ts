import { MAX_TYPED_CODE_LENGTH } from '@preflight/core/api';
import { codeInLink } from '@preflight/core/offers';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '@components/common/Toast';
import { navigationRef } from '@navigators/routing';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { draftChanged } from '.';

/** A link only fills the field in: a code is never spent without the pilot's own tap. */
export function useCodeLinks(): void {
  const { t } = useTranslation('billing');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const setupDone = useAppSelector((state) => state.settings.setupDone);

  const open = useEffectEvent((url?: string | null) => {
    const code = url && url.length <= MAX_TYPED_CODE_LENGTH && codeInLink(url);
    if (!code) return;
    dispatch(draftChanged(code));
    if (setupDone) navigationRef.navigate('Subscribe', { codeFirst: true });
    else toast(t('code.waitsInSetup'));
  });

  useEffect(() => {
    Linking.getInitialURL().then(open, () => undefined);
    const subscription = Linking.addEventListener('url', ({ url }) => open(url));
    return () => subscription.remove();
  }, []);
}
