import { accountIdsSchema, MOST_ACCOUNTS_ASKED } from '@preflight/core/api';
import { postAsInstall } from '@network/install';
import { currentSession } from '@network/session';
import { codesMoved, INSTALL, selectBilling } from '@store/billing';
import { selectDemo } from '@store/connection';
import { releasing } from '@store/history/catalog';
import { changeCatalog, openCatalog } from '@store/history/files';
import type { AppThunk } from '@store/index';
import { accountChanged, accountGone, selectAccount, selectEnded, sessionEnded } from '.';

/**
 * Sets the account from the session in the keychain. They differ when the backend has ended the
 * session, or when a reinstall or a restore has kept only one of the two.
 */
export const followSession = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const session = await currentSession();
  const [was, is] = [selectAccount(getState()), session?.signedIn?.account ?? null];
  if (is?.id === was?.id) return;
  dispatch(accountChanged(is));
  if (was && was.id === session?.endedId) dispatch(sessionEnded(was));
};

/** What a deleted account had on this phone passes to the install. */
export const releaseAccount =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(accountGone(userId));
    dispatch(codesMoved({ from: userId, to: INSTALL }));
    await dispatch(changeCatalog(releasing(userId)));
  };

export async function goneAccounts(ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const body = { ids: ids.slice(0, MOST_ACCOUNTS_ASKED) };
  return (await postAsInstall('/auth/gone', body, accountIdsSchema)).ids;
}

/** Finds the accounts that own something here and were deleted elsewhere, and releases it. */
export const releaseGoneAccounts = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { entries } = await dispatch(openCatalog());
  const state = getState();
  const ended = selectEnded(state);
  // A demo backend reports every live account as gone, so it is asked only about its own.
  const live = !selectDemo(state);
  const owners = new Set([
    ended?.deleted ? undefined : ended?.id,
    ...entries.map(({ userId, demo }) => (live || demo ? userId : undefined)),
    ...(live ? Object.keys(selectBilling(state).parked) : []),
  ]);
  const others = [...owners].flatMap((id) =>
    id && id !== INSTALL && id !== selectAccount(state)?.id ? id : []
  );
  const gone = await goneAccounts(others);
  if (live === selectDemo(getState())) return;
  for (const userId of gone) await dispatch(releaseAccount(userId));
};
