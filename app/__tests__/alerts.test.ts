import { snapshotFromTexts, sourcesFor } from '@preflight/core/sources';
import { MINUTE, toIso } from '@preflight/core/time';
import { STRIP } from '../../core/test/verdict/cases';

// Notifee and background-fetch run their own JavaScript, over mocked native modules.
const mockNative = {};
jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => mockNative.fetch);
jest.mock('@platform/specs/NativeHomeWidget', () => mockNative.widget);
jest.mock('axios', () => ({
  request: (call) => mockNative.backend(call),
  isAxiosError: () => false,
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockNative.storage,
}));
// The directory loads with `import()`, which Jest cannot run.
const mockAirport = { ...STRIP, id: 'KDEN', icao: 'KDEN' };
jest.mock('@content/directory', () => ({
  loadDirectory: async () => ({ find: () => mockAirport }),
}));

const START = Date.parse('2027-03-10T15:00:00Z');
const LOW = '27006KT 10SM OVC008';
const LOW_AND_WINDY = '27035KT 10SM OVC008';
const SOURCES = { '/metar': 'metar', '/taf': 'taf', '/notams': 'notam', '/tfrs': 'tfr' };
const PRO = { active: true, newSubscriber: false, expiresAt: '2027-04-10T00:00:00.000Z' };

let rows;
let world;

function answer({ url }) {
  if (url === '/auth/anonymous') return { token: 'install', demo: false };
  if (url === '/billing/entitlement') return world.entitlement;
  if (url === '/area') {
    const none = { data: [], status: { ok: true, fetchedAt: toIso(Date.now()) } };
    return Object.fromEntries(sourcesFor('airport').map(({ name }) => [name, none]));
  }
  const time = toIso(Date.now()).slice(8, 16).replace(/\D/g, '');
  const metar = `KDEN ${time}Z ${world.weather} 12/03 A3002`;
  return snapshotFromTexts(mockAirport, { metar }, Date.now())[SOURCES[url]];
}

const store = (name, fields) =>
  rows.set(name, JSON.stringify({ _persist: { version: 1 }, ...fields }));

beforeEach(() => {
  jest.useFakeTimers({
    now: START,
    doNotFake: ['setTimeout', 'setInterval', 'clearInterval', 'nextTick'],
  });
  rows = new Map();
  world = { weather: LOW, entitlement: PRO, authorizationStatus: 1 };
  store('settings', { setupDone: true, homeIcao: 'KDEN' });
  store('alerts', { alertsOn: true });
  const listeners = { addListener() {}, removeListeners() {} };
  Object.assign(mockNative, {
    storage: {
      getItem: async (name) => rows.get(name) ?? null,
      setItem: async (name, text) => void rows.set(name, text),
      removeItem: async (name) => void rows.delete(name),
    },
    backend: async (call) => ({ data: answer(call), headers: {} }),
    widget: { show: jest.fn() },
    fetch: { ...listeners, configure: jest.fn(async () => 2), finish: jest.fn() },
    notifee: {
      ...listeners,
      ANDROID_API_LEVEL: 35,
      createChannel: jest.fn(async () => undefined),
      displayNotification: jest.fn(async () => undefined),
      cancelAllNotificationsWithIds: jest.fn(async () => undefined),
      getNotificationSettings: async () => ({ authorizationStatus: world.authorizationStatus }),
      isChannelBlocked: async () => world.channelBlocked ?? false,
      getInitialNotification: async () => world.initialNotification ?? null,
    },
  });
});

/** A new process, which has only what was stored. */
function startProcess(OS = 'android') {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  Platform.OS = OS;
  NativeModules.NotifeeApiModule = mockNative.notifee;
  const tasks = {};
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, task) => (tasks[name] = (event) => task()(event)));
  jest.doMock('../src/App', () => ({}));
  require('../index');
  return { tasks, emit: (name, event) => DeviceEventEmitter.emit(name, event) };
}

/** Android wakes the closed app so many minutes after the start. Gives what it posted. */
async function wake(minutes) {
  jest.setSystemTime(START + minutes * MINUTE);
  mockNative.notifee.displayNotification.mockClear();
  await startProcess().tasks.BackgroundFetch({ taskId: `task ${minutes}`, timeout: false });
  expect(mockNative.fetch.finish).toHaveBeenLastCalledWith(`task ${minutes}`);
  return mockNative.notifee.displayNotification.mock.calls.map(([notification]) => notification);
}

const onWidget = () => JSON.parse(mockNative.widget.show.mock.lastCall[0]);

test('a hazard that an earlier release told by its name is not told again', async () => {
  const told = [
    { watch: 'home KDEN', station: 'KDEN', key: 'KDEN:hazard:freezing rain', source: 'metar' },
  ];
  store('alerts', { alertsOn: true, ledger: { told, pushedAt: {} } });
  world.weather = '27006KT 10SM FZRA OVC080';
  expect(await wake(0)).toEqual([]);
  world.weather = '27006KT 10SM TS OVC080';
  expect(await wake(30)).toHaveLength(1);
});

test('the headless task posts a breach once, and holds the next for three hours', async () => {
  expect(await wake(0)).toMatchObject([
    {
      id: 'KDEN',
      title: 'KDEN: NO-GO',
      data: { station: 'KDEN' },
      android: {
        channelId: 'minimums',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    },
  ]);
  world.weather = LOW_AND_WINDY;
  expect(await wake(150)).toEqual([]);
  expect(onWidget()).toMatchObject({ category: 'IFR', summary: expect.stringContaining('35 kt') });
  expect(await wake(180)).toMatchObject([{ body: expect.stringMatching(/^Wind 35 kt/) }]);

  world.weather = '27006KT 10SM CLR';
  await wake(210);
  expect(mockNative.notifee.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['KDEN']);
});

test.each([
  ['Pro has lapsed', { entitlement: { ...PRO, active: false } }],
  ['permission is refused', { authorizationStatus: 0 }],
  ['the channel is switched off', { channelBlocked: true }],
])('nothing is posted when %s, and the widget is still fed', async (_name, change) => {
  store('billing', { entitlement: PRO });
  Object.assign(world, change);
  expect(await wake(0)).toEqual([]);
  expect(onWidget().station).toBe('KDEN');
});

test('a notification that fails is noted, and posted at the next check', async () => {
  mockNative.notifee.displayNotification.mockRejectedValueOnce(new Error('no'));
  await wake(0);
  expect(rows.get('alerts')).toContain('The alert for KDEN could not be shown');
  expect(await wake(5)).toEqual([]);
  expect(await wake(29)).toHaveLength(1);
});

test('iOS is asked for a wake every 30 minutes, and told when each is over', async () => {
  const { emit } = startProcess('ios');
  const { repeatInBackground } = require('@platform/background');
  const { workInBackground } = require('@store/alerts/backgroundWork');
  expect(await repeatInBackground(30 * MINUTE, workInBackground)).toBe(true);
  expect(mockNative.fetch.configure.mock.lastCall[0].minimumFetchInterval).toBe(30);

  const finished = new Promise((resolve) => mockNative.fetch.finish.mockImplementation(resolve));
  emit('fetch', { taskId: 'refresh', timeout: false });
  expect(await finished).toBe('refresh');
  expect(mockNative.notifee.displayNotification.mock.lastCall[0].title).toBe('KDEN: NO-GO');

  emit('fetch', { taskId: 'late', timeout: true });
  expect(mockNative.fetch.finish).toHaveBeenLastCalledWith('late');
  mockNative.fetch.configure.mockRejectedValueOnce(new Error('1'));
  expect(await repeatInBackground(30 * MINUTE, workInBackground)).toBe(false);
});

test('a tap is followed, whether it comes before the screens, starts the app, or comes later', async () => {
  const data = { station: 'KCOS', routeId: 'r1' };
  const tap = { type: 1, detail: { notification: { data } } };
  const opened = () => new Promise(require('@platform/push').pushService.onOpened);

  await startProcess().tasks['app.notifee.notification-event'](tap);
  expect(await opened()).toEqual(data);

  world.initialNotification = { notification: { data } };
  startProcess();
  expect(await opened()).toEqual(data);

  const { emit } = startProcess('ios');
  const later = opened();
  emit('app.notifee.notification-event', tap);
  expect(await later).toEqual(data);
});
