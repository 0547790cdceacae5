import type { Phone } from './phone';

/** Stands in for the browser's voice and print dialog, which a headless browser lacks. */
export async function watchOutputs({ page }: Phone) {
  await page.addInitScript(() => {
    const seen = (top.seen ??= { said: [], speaking: false, mute: false, printed: undefined });
    window.print = () => void (seen.printed = document.documentElement.outerHTML);
    speechSynthesis.cancel = () => void (seen.speaking = false);
    speechSynthesis.speak = (utterance) => {
      if (seen.mute) return utterance.onerror({ error: 'synthesis-failed' });
      seen.said.push(utterance.text);
      seen.speaking = true;
    };
  });
  return {
    takeSpeech: () => page.evaluate(() => window.seen.said.splice(0).join(' ')),
    untilSpeaking: (speaking: boolean) =>
      page.waitForFunction((wanted) => window.seen.speaking === wanted, speaking),
    loseVoice: () => page.evaluate(() => void (window.seen.mute = true)),
    printed: async () =>
      `<!doctype html>${await (await page.waitForFunction(() => window.seen.printed)).jsonValue()}`,
  };
}
