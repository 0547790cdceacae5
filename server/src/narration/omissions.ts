import type { NarrationRequest } from '@preflight/core/api';
import { quantitiesIn } from './quantities';

type Deciding = NonNullable<NarrationRequest['deciding']>[number];

/** Of a reason's letters, so that "thunderstorm" counts for more than "field". */
const SHARE_RETOLD = 0.4;
/** Words match by their start: "closed" and "closure" do. */
const STEM = 4;

const wordsOf = (text: string) => [...new Set(text.toLowerCase().match(/[a-z]{3,}/g))];
const lettersIn = (words: string[]) => words.join('').length;

function isRetold({ text, measured }: Deciding, reply: string): boolean {
  const [figure] = measured ? quantitiesIn(text).filter(({ unit }) => /^[a-z°]/.test(unit)) : [];
  if (figure) return quantitiesIn(reply).some(({ value }) => value === figure.value);
  const stems = new Set(wordsOf(reply).map((word) => word.slice(0, STEM)));
  // Its place, its local times and its articles say nothing of what is wrong.
  const words = wordsOf(text.replace(/^[^:]{1,20}: |\(.*?\)|\bthe\b/gi, ''));
  const retold = words.filter((word) => stems.has(word.slice(0, STEM)));
  return lettersIn(retold) >= SHARE_RETOLD * lettersIn(words);
}

/** Whether a reply leaves out a reason that decides the verdict. */
export const omitsReason = (reply: string, { deciding = [] }: NarrationRequest): boolean =>
  !deciding.every((reason) => isRetold(reason, reply));
