import { midSentence } from '../units';
import type { AirportVerdict, Verdict } from '../verdict';

type Rest = Pick<AirportVerdict, 'hazards' | 'otherReasons' | 'goodUntil'>;

/** "Also: thunderstorms, TFR." */
export const hazardsText = ({ hazards }: Rest): string | undefined =>
  hazards.length > 0 ? `Also: ${hazards.map(midSentence).join(', ')}.` : undefined;

/** "3 more reasons." A note is none, and a failed source has its banner. */
export function moreReasonsText({ otherReasons }: Rest): string | undefined {
  const { length } = otherReasons.filter(({ level }) => level !== 'NOTE');
  return length > 0 ? `${length} more reason${length > 1 ? 's' : ''}.` : undefined;
}

/** What every short form says after its leading reason. Empty with nothing more. */
export const alsoText = (rest: Rest): string =>
  [hazardsText(rest), moreReasonsText(rest), rest.goodUntil?.text].filter(Boolean).join(' ');

export const glanceText = (verdict: Verdict): string =>
  `${verdict.summary} ${alsoText(verdict)}`.trim();
