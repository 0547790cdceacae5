import { accountSchema } from '@preflight/core/api';
import { z } from 'zod';
import { i18n } from '@i18n';
import { readSecret, writeSecret } from '@platform/secrets';

const sessionSchema = z.object({
  /** Kept while signed in, so that signing out needs no connection. */
  installToken: z.string(),
  signedIn: z.object({ token: z.string(), account: accountSchema }).optional(),
});

// A demo backend does not know the live session, which is therefore kept apart and not replaced.
const keptSchema = z.object({
  using: z.enum(['live', 'demo']).default('live'),
  live: sessionSchema.optional(),
  demo: sessionSchema.optional(),
});

export type Session = z.infer<typeof sessionSchema>;
type Kept = z.infer<typeof keptSchema>;

let kept: Promise<Kept> | undefined;

const keychainFailure = () => new Error(i18n.t('account:keychain'));

function load(): Promise<Kept> {
  kept ??= readSecret()
    .then((text) => keptSchema.parse(JSON.parse(text ?? '{}')))
    .catch(() => {
      kept = undefined;
      throw keychainFailure();
    });
  return kept;
}

/** A token is used only once it is safely stored: Pro given to a lost token would be lost too. */
async function change(next: (before: Kept) => Kept): Promise<void> {
  kept = load()
    .then(next)
    .then((after) => writeSecret(JSON.stringify(after)).then(() => after))
    .catch(() => {
      kept = undefined;
      throw keychainFailure();
    });
  await kept;
}

export const currentSession = (): Promise<Session | undefined> =>
  load().then((sessions) => sessions[sessions.using]);

export const tokenOf = (session?: Session) => session?.signedIn?.token ?? session?.installToken;

/** For every call. Weather needs no session, so a keychain that fails does not stop it. */
export const sessionToken = (): Promise<string | undefined> =>
  currentSession().then(tokenOf, () => undefined);

export const setSignedIn = (signedIn: Session['signedIn']) =>
  change((sessions) => ({
    ...sessions,
    [sessions.using]: { ...sessions[sessions.using], signedIn },
  }));

/** Steps back from a token that the backend refused: to the install's own, or else to a new one. */
export const replaceToken = (
  refused: string | undefined,
  fresh: { token: string; demo: boolean }
) =>
  change((sessions) => {
    const using = fresh.demo ? 'demo' : 'live';
    const known = sessions[using];
    if (known && tokenOf(known) !== refused) return { ...sessions, using };
    const installToken = known?.signedIn ? known.installToken : fresh.token;
    return { ...sessions, using, [using]: { installToken } };
  });
