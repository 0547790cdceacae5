import Tts from '@iternio/react-native-tts';
import { DeviceEventEmitter, Platform } from 'react-native';
import { speak } from '@platform/speech';

jest.mock('@iternio/react-native-tts', () => {
  const methods = ['getInitStatus', 'setIgnoreSilentSwitch', 'setDefaultLanguage', 'speak', 'stop'];
  return {
    ...Object.fromEntries(methods.map((name) => [name, jest.fn(async () => true)])),
    addEventListener: (type, handler) =>
      require('react-native').DeviceEventEmitter.addListener(type, handler),
  };
});

const settle = () => new Promise((resolve) => setTimeout(resolve));

async function start(passages) {
  const speaker = new AbortController();
  const ended = jest.fn();
  speak(passages, speaker.signal).then(
    () => ended('done'),
    () => ended('failed')
  );
  await settle();
  return { speaker, ended };
}

async function emit(event) {
  DeviceEventEmitter.emit(event, { utteranceId: 1 });
  await settle();
}

afterEach(() => {
  expect(DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test('queues the passages, even on silent, and ends after the last', async () => {
  const { ended } = await start(['One.', 'Two.']);
  expect(Tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  expect(Tts.speak.mock.calls).toEqual([
    ['One.', {}],
    ['Two.', {}],
  ]);
  expect(DeviceEventEmitter.listenerCount('tts-error')).toBe(0);
  await emit('tts-finish');
  expect(ended).not.toHaveBeenCalled();
  await emit('tts-finish');
  expect(ended).toHaveBeenCalledWith('done');
});

test('stops the voice when asked', async () => {
  const { speaker, ended } = await start(['One.', 'Two.']);
  speaker.abort();
  await settle();
  expect(Tts.stop).toHaveBeenCalled();
  expect(ended).toHaveBeenCalledWith('done');
});

test('says nothing when stopped before the engine is ready', async () => {
  const speaker = new AbortController();
  const speaking = speak(['One.'], speaker.signal);
  speaker.abort();
  await speaking;
  expect(Tts.speak).not.toHaveBeenCalled();
});

test('fails on an Android phone with no engine, or one that gives up', async () => {
  Platform.OS = 'android';
  Tts.getInitStatus.mockRejectedValueOnce({ code: 'no_engine' });
  expect((await start(['One.'])).ended).toHaveBeenCalledWith('failed');

  const { ended } = await start(['One.', 'Two.']);
  await emit('tts-error');
  expect(ended).toHaveBeenCalledWith('failed');
  expect(Tts.stop).toHaveBeenCalled();
});
