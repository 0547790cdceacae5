import type * as phone from './speech';

export const speak: typeof phone.speak = (passages, signal) =>
  new Promise<void>((resolve, reject) => {
    signal.addEventListener('abort', () => resolve());
    passages.forEach((passage, index) => {
      const utterance = new SpeechSynthesisUtterance(passage);
      utterance.lang = 'en-US';
      utterance.onerror = ({ error }) =>
        error === 'interrupted' ? resolve() : reject(new Error(error));
      if (index === passages.length - 1) utterance.onend = () => resolve();
      speechSynthesis.speak(utterance);
    });
  }).finally(() => speechSynthesis.cancel());
