import Tts from '@iternio/react-native-tts';
import { Platform, type EmitterSubscription } from 'react-native';

/** Reads the passages in order. Resolves when they are over, or when `signal` stops them. */
export async function speak(passages: string[], signal: AbortSignal): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setIgnoreSilentSwitch('ignore');
  // Without an English voice, the phone's own is better than silence.
  await Tts.setDefaultLanguage('en-US').catch(() => undefined);
  if (signal.aborted) return;

  const listeners: EmitterSubscription[] = [];
  try {
    await new Promise<void>((resolve, reject) => {
      let left = passages.length;
      signal.addEventListener('abort', () => resolve());
      listeners.push(
        Tts.addEventListener('tts-finish', () => --left === 0 && resolve()),
        Tts.addEventListener('tts-cancel', () => resolve())
      );
      // iOS has no such event, and complains of a listener for it.
      if (Platform.OS === 'android') listeners.push(Tts.addEventListener('tts-error', reject));
      for (const passage of passages) Tts.speak(passage, {}).catch(reject);
    });
  } finally {
    listeners.forEach((listener) => listener.remove());
    await Tts.stop();
  }
}
