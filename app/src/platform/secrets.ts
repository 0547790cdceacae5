import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

const service = 'app.preflight.briefing.session';

/** Rejects while the keychain cannot be opened, which is not the same as an empty one. */
export async function readSecret(): Promise<string | undefined> {
  const found = await getGenericPassword({ service });
  return found ? found.password : undefined;
}

export async function writeSecret(secret: string): Promise<void> {
  // Background checks run while the phone is locked.
  const options = { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK };
  if (!(await setGenericPassword('session', secret, options))) throw new Error('Not stored.');
}
