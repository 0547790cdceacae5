import { accountSchema } from '@preflight/core/api';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { i18n } from '@i18n';
import { readSecret, writeSecret } from '@platform/secrets';

const sessionSchema = z.object({
  /** Kept while signed in, so that signing out needs no connection. */
  installToken: z.string(),
  signedIn: z.object({ token: z.string(), account: accountSchema }).optional(),
  /** The account whose session the backend ended. */
  endedId: z.string().optional(),
});

// A demo backend does not know the live session, which is therefore kept apart and not replaced.
const sessionsSchema = z.object({
  using: z.enum(['live', 'demo']).default('live'),
  live: sessionSchema.optional(),
  demo: sessionSchema.optional(),
});

export type Session = z.infer<typeof sessionSchema>;
type Sessions = z.infer<typeof sessionsSchema>;

const keychain = new Mutex();
let cached: Sessions | undefined;

/** A token is used only once it is safely stored: Pro given to a lost token would be lost too. */
const withKeychain = (change?: (before: Sessions) => Sessions): Promise<Sessions> =>
  keychain.runExclusive(async () => {
    try {
      cached ??= sessionsSchema.parse(JSON.parse((await readSecret()) ?? '{}'));
      if (!change) return cached;
      cached = change(cached);
      await writeSecret(JSON.stringify(cached));
      return cached;
    } catch {
      cached = undefined;
      throw new Error(i18n.t('account:keychain'));
    }
  });

export const currentSession = (): Promise<Session | undefined> =>
  withKeychain().then((sessions) => sessions[sessions.using]);

export const tokenOf = (session?: Session) => session?.signedIn?.token ?? session?.installToken;

/** For every call. Weather needs no session, so a keychain that fails does not stop it. */
export const sessionToken = (): Promise<string | undefined> =>
  currentSession().then(tokenOf, () => undefined);

export const setSignedIn = (signedIn: Session['signedIn']) =>
  withKeychain((sessions) => ({
    ...sessions,
    [sessions.using]: { ...sessions[sessions.using], signedIn, endedId: undefined },
  }));

/** Replaces a token that the backend refused: with the install's own, or else with a new one. */
export const replaceToken = (
  refused: string | undefined,
  fresh: { token: string; demo: boolean }
) =>
  withKeychain((sessions) => {
    const using = fresh.demo ? 'demo' : 'live';
    const known = sessions[using];
    if (known && tokenOf(known) !== refused) return { ...sessions, using };
    const installToken = known?.signedIn ? known.installToken : fresh.token;
    const endedId = known?.signedIn?.account.id ?? known?.endedId;
    return { ...sessions, using, [using]: { installToken, endedId } };
  });
