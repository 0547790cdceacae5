// The rest of the native edge, for a test that opens every screen.
require('react-native-gesture-handler/jestSetup');

const mockViews = (...names) => Object.fromEntries(names.map((name) => [name, name]));
const mockListeners = { addListener() {}, removeListeners() {} };

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@shopify/react-native-skia', () =>
  mockViews('Canvas', 'Circle', 'DashPathEffect', 'Line', 'Path', 'Rect')
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  ...mockViews('Marker', 'Overlay', 'Polygon', 'Polyline'),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({ useKeepAwake() {} }));
jest.mock('@platform/specs/NativeHomeWidget', () => ({ show: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => undefined) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => mockFile('/card.png') }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: async () => ({ filePath: mockFile('/briefing.pdf') }),
}));
jest.mock('@iternio/react-native-tts', () => ({}));
jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: async () => 'granted',
  getCurrentPosition: (found) => found({ coords: { latitude: 39.8, longitude: -104.9 } }),
}));
jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  ...mockListeners,
  configure: async () => 2,
}));

function mockFile(path) {
  require('@dr.pogodin/react-native-fs').files.set(path, '');
  return path;
}

const { AppState, NativeModules, PermissionsAndroid } = require('react-native');
const notificationsAllowed = async () => ({ authorizationStatus: 1 });
AppState.currentState = 'active';
PermissionsAndroid.request = async () => 'granted';
NativeModules.NotifeeApiModule = {
  ...mockListeners,
  ANDROID_API_LEVEL: 35,
  requestPermission: notificationsAllowed,
  getNotificationSettings: notificationsAllowed,
  isBatteryOptimizationEnabled: async () => true,
  isChannelBlocked: async () => false,
  getInitialNotification: async () => null,
  createChannel: async () => undefined,
  displayNotification: async () => undefined,
  cancelAllNotificationsWithIds: async () => undefined,
};

// Replies and timers arrive when they will, as on a phone, and not inside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// A phone has this, and Node does not.
globalThis.FileReader = class {
  async readAsDataURL(blob) {
    this.result = `data:${blob.type};base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
    this.onload();
  }
};

// Node has these, and Hermes does not.
delete Array.prototype.toSorted;
delete globalThis.structuredClone;
delete globalThis.TextDecoder;
delete globalThis.crypto;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
])
  delete Intl[name];
