import { findCodes } from '@preflight/core/offers';
import { i18n } from '@i18n';
import type { RedeemResult } from '@network/billing/service';
import { billingService } from '@platform/billing';
import { selectAccount } from '@store/account';
import { followSession, releaseGoneAccounts } from '@store/account/followSession';
import type { AppThunk } from '@store/index';
import {
  answersSeen,
  codeAnswered,
  codeSent,
  codeUnanswered,
  entitlementReceived,
  isPending,
  selectBilling,
  selectEntitlement,
  selectUndecidedPro,
  type Answer,
  type PendingCode,
} from '.';

const MAX_PENDING = 5;

/** Sends a code for the current owner. It stays pending until that owner gets a final answer. */
const send =
  (entered: PendingCode): AppThunk<Promise<RedeemResult>> =>
  async (dispatch, getState) => {
    const { code, shown, text = code } = entered;
    const userId = () => selectAccount(getState())?.id ?? null;
    const [owner, wasWaiting] = [userId(), isPending(selectBilling(getState()), code)];
    dispatch(codeSent(entered));
    const undecided = selectUndecidedPro(getState()) && true;
    const reply = await billingService().redeemCode(text, { userId: owner, undecided });
    const tooSoon = reply.outcome === 'refused' && reply.reason === 'too_many_tries';
    if (reply.outcome === 'unreachable' || (tooSoon && wasWaiting) || owner !== userId()) {
      dispatch(codeUnanswered({ ...entered, trouble: reply.message }));
      await dispatch(followSession()).catch(() => undefined);
      return { outcome: 'unreachable', message: reply.message };
    }
    const granted = reply.outcome === 'granted' ? reply : undefined;
    dispatch(codeAnswered({ code, shown: (entered.text && granted?.code) ?? shown, reply }));
    if (granted) dispatch(entitlementReceived(granted.entitlement));
    return reply;
  };

/** Redeems the text in the field. Gives nothing for a second tap on a code that is on its way. */
export const redeemDraft =
  (): AppThunk<Promise<RedeemResult | { problem: string } | undefined>> =>
  async (dispatch, getState) => {
    const { draft, pending, sending } = selectBilling(getState());
    const read = findCodes(draft);
    if ('problem' in read) return read;
    if (sending.includes(read.code)) return undefined;
    if (pending.filter(({ code }) => code !== read.code).length >= MAX_PENDING) {
      return { problem: i18n.t('billing:code.tooManyWaiting') };
    }
    dispatch(answersSeen());
    const { code, shown, candidates } = read;
    return dispatch(send({ code, shown, text: candidates.length > 1 ? draft : undefined }));
  };

/** Sends the waiting codes in the order they were entered, and gives the answers not on screen. */
export const sendPendingCodes = (): AppThunk<Promise<Answer[]>> => async (dispatch, getState) => {
  const answers: Answer[] = [];
  for (const waiting of selectBilling(getState()).pending) {
    const { code, shown } = waiting;
    const billing = selectBilling(getState());
    if (billing.sending.includes(code) || !isPending(billing, code)) continue;
    const reply = await dispatch(send(waiting));
    if (reply.outcome === 'unreachable') break;
    if (!selectBilling(getState()).fieldShown) answers.push({ code, shown, reply });
  }
  return answers;
};

const loadEntitlement = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const known = () => [selectEntitlement(getState()), selectAccount(getState())];
  const before = known();
  const entitlement = await billingService().entitlement();
  // A slow reply must not undo a grant or a sign-in that overtook it.
  if (known().some((value, index) => value !== before[index])) return dispatch(loadEntitlement());
  await dispatch(followSession());
  dispatch(entitlementReceived(entitlement));
  await dispatch(releaseGoneAccounts());
};

/** Asks the backend who has Pro. Without an answer, the cached entitlement stands until it lapses. */
export const refreshEntitlement = (): AppThunk<Promise<void>> => (dispatch) =>
  dispatch(loadEntitlement()).catch(() => undefined);
