import { recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { reportCrash, startCrashReports } from '@platform/crashReports';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const telling = () => new TypeError('bad report KDEN 061153Z\n  at code TEST-ANNUAL');

test('a build without Firebase reports nothing', () => {
  startCrashReports();
  reportCrash(telling());
  expect(recordError).not.toHaveBeenCalled();
});

test('caught and fatal errors are sent with their kind and place, never their words', () => {
  const fatalHandler = jest.fn();
  let installed;
  global.ErrorUtils = {
    getGlobalHandler: () => fatalHandler,
    setGlobalHandler: (handler) => (installed = handler),
  };
  global.__DEV__ = false;
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({});

  startCrashReports();
  reportCrash(telling());
  installed(telling(), true);

  for (const sent of [recordError.mock.calls[0][1], fatalHandler.mock.calls[0][0]]) {
    expect(sent.message).toBe('TypeError');
    expect(sent.stack).toContain('crashReports.test');
    expect(sent.stack).not.toMatch(/KDEN|TEST-ANNUAL/);
  }
});
