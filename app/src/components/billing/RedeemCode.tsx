import { MAX_TYPED_CODE_LENGTH } from '@preflight/core/api';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@components/common/Button';
import { Field } from '@components/common/Field';
import { Column } from '@components/common/Layout';
import { Note } from '@components/common/Txt';
import type { StoreRoute } from '@network/billing/service';
import { billingService } from '@platform/billing';
import {
  answersSeen,
  draftChanged,
  fieldShownChanged,
  selectBilling,
  selectShowsPro,
} from '@store/billing';
import { sendPendingCodes, redeemDraft } from '@store/billing/actions';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { CodeAnswer } from './CodeAnswer';
import { WaitingCode } from './WaitingCode';

interface Props {
  filled?: boolean;
  /** For a page that must scroll to show the answer. */
  onAnswered?: () => void;
}

/** The offer-code field with its answers, for Setup and Subscribe alike. */
export const RedeemCode = ({ filled, onAnswered }: Props) => {
  const { t } = useTranslation('billing');
  const dispatch = useAppDispatch();
  const { draft, pending, sending, answers, parked } = useAppSelector(selectBilling);
  const done = useAppSelector(selectShowsPro) && !draft;
  const othersWaiting = Object.values(parked).flatMap((codes) => codes.pending).length;
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);

  useFocusEffect(
    useCallback(() => {
      dispatch(fieldShownChanged(true));
      return () => {
        dispatch(fieldShownChanged(false));
        dispatch(answersSeen());
      };
    }, [dispatch])
  );

  function edit(text: string) {
    setProblem(undefined);
    dispatch(draftChanged(text));
  }

  const openStore = (code: string, via: StoreRoute) =>
    billingService()
      .storefront?.continueWithCode(code, via)
      .catch(({ message }: Error) => setProblem(message));

  async function submit() {
    if (busy) return;
    setProblem(undefined);
    setBusy(true);
    const result = await dispatch(redeemDraft());
    setBusy(false);
    if (!result) return;
    if ('problem' in result) return setProblem(result.problem);
    Keyboard.dismiss();
    // Once the answer is drawn.
    if (onAnswered) requestAnimationFrame(onAnswered);
    // Play's purchase sheet waits for a tap, since the pilot must first read where the code goes.
    if (result.outcome === 'store' && result.via === 'link') openStore(result.code, result.via);
  }

  return (
    <Column>
      <Field
        label={t('code.label')}
        hint={t('code.hint')}
        error={problem}
        value={draft}
        onChangeText={edit}
        onSubmitEditing={submit}
        maxLength={MAX_TYPED_CODE_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
      />
      {answers.map((answer) => (
        <CodeAnswer key={answer.code} answer={answer} onStore={openStore} />
      ))}
      {pending
        .filter(({ code, trouble }) => trouble || !sending.includes(code))
        .map((waiting) => (
          <WaitingCode
            key={waiting.code}
            waiting={waiting}
            sending={sending.includes(waiting.code)}
            onRetry={() => dispatch(sendPendingCodes())}
          />
        ))}
      {!done && (
        <Button
          kind={filled ? 'filled' : 'outlined'}
          label={t('code.redeem')}
          busy={busy}
          onPress={submit}
        />
      )}
      {othersWaiting > 0 && <Note>{t('code.othersWaiting', { count: othersWaiting })}</Note>}
    </Column>
  );
};
