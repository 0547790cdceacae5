import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

let record: ((error: Error) => void) | undefined;

/** A message may quote a report, a code or a token, so only the error's kind and place are sent. */
function withoutMessage(thrown: unknown): Error {
  const bare = new Error(thrown instanceof Error ? thrown.name : 'A value that is not an Error');
  const stack = thrown instanceof Error ? (thrown.stack ?? '').replace(thrown.message, '') : '';
  bare.stack = [bare.message, ...stack.split('\n').filter((line) => /^\s+at /.test(line))].join(
    '\n'
  );
  return bare;
}

/** Does nothing in a build made without Firebase's config file. */
export function startCrashReports(): void {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import when not linked
  const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  record = (error) => firebase.recordError(crashlytics, error);

  // Crashlytics has just put its own handler in place; this one goes in front of it.
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handle(__DEV__ ? error : withoutMessage(error), isFatal)
  );
}

export function reportCrash(error: unknown): void {
  record?.(withoutMessage(error));
}
