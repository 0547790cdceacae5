import { readCode } from '@preflight/core/offers';
import { i18n } from '@i18n';
import type { RedeemResult } from '@network/billing/service';
import { currentSession } from '@network/session';
import { billingService } from '@platform/billing';
import { accountChanged, selectAccount } from '@store/account';
import type { AppThunk } from '@store/index';
import {
  answersSeen,
  codeAnswered,
  codeSent,
  codeUnanswered,
  entitlementReceived,
  selectBilling,
  selectEntitlement,
  type Answer,
  type EnteredCode,
} from '.';

const MAX_PENDING = 5;

const send =
  ({ code, shown }: EnteredCode): AppThunk<Promise<RedeemResult>> =>
  async (dispatch) => {
    dispatch(codeSent({ code, shown }));
    const result = await billingService().redeemCode(code);
    if (result.outcome === 'unreachable') {
      dispatch(codeUnanswered({ code, shown, trouble: result.message }));
    } else {
      dispatch(codeAnswered({ code, shown, reply: result }));
    }
    if (result.outcome === 'granted') dispatch(entitlementReceived(result.entitlement));
    return result;
  };

/** Redeems the text in the field. Gives nothing for a second tap on a code that is on its way. */
export const redeemDraft =
  (): AppThunk<Promise<RedeemResult | { problem: string } | undefined>> =>
  async (dispatch, getState) => {
    const { draft, pending, sending } = selectBilling(getState());
    const read = readCode(draft);
    if ('problem' in read) return read;
    if (sending.includes(read.code)) return undefined;
    if (pending.filter(({ code }) => code !== read.code).length >= MAX_PENDING) {
      return { problem: i18n.t('billing:code.tooManyWaiting') };
    }
    dispatch(answersSeen());
    return dispatch(send(read));
  };

/** Sends the waiting codes in the order they were entered, and gives the answers not on screen. */
export const sendPendingCodes = (): AppThunk<Promise<Answer[]>> => async (dispatch, getState) => {
  const answers: Answer[] = [];
  for (const { code, shown } of selectBilling(getState()).pending) {
    const { pending, sending } = selectBilling(getState());
    if (sending.includes(code) || !pending.some((item) => item.code === code)) continue;
    const reply = await dispatch(send({ code, shown }));
    if (reply.outcome === 'unreachable') break;
    if (!selectBilling(getState()).fieldShown) answers.push({ code, shown, reply });
  }
  return answers;
};

/** The backend may have ended the session, and a keychain can outlive or lose the app's data. */
const syncAccountWithSession = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const account = (await currentSession())?.signedIn?.account ?? null;
  if (account?.id !== selectAccount(getState())?.id) dispatch(accountChanged(account));
};

const loadEntitlement = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const known = () => [selectEntitlement(getState()), selectAccount(getState())];
  const before = known();
  const entitlement = await billingService().entitlement();
  // A slow reply must not undo a grant or a sign-in that overtook it.
  if (known().some((value, index) => value !== before[index])) return dispatch(loadEntitlement());
  await dispatch(syncAccountWithSession());
  dispatch(entitlementReceived(entitlement));
};

/** Asks the backend who has Pro. Without an answer, the cached entitlement stands until it lapses. */
export const refreshEntitlement = (): AppThunk<Promise<void>> => (dispatch) =>
  dispatch(loadEntitlement()).catch(() => undefined);
