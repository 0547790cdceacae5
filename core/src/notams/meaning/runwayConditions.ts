import type { RunwayCondition } from '../types';
import { oppositeEnd, RUNWAY_LIST, runwayEndsIn } from './runways';

const CODES = String.raw`[0-6X]/[0-6X]/[0-6X](?![\d/])`;
/** A U.S. FICON, a Canadian RSC, an ICAO SNOWTAM line, or a runway with codes or braking action. */
const REPORT = new RegExp(
  String.raw`\b(?:RSC |RWY ?|RUNWAY |\d{8} )(${RUNWAY_LIST})(?=(?<=RSC [\dLRC/]{2,7})|[^.]{0,40}?\b(?:FICON|RWYCC|BA|BRAKING|SFC COND)\b| ${CODES})`,
  'g'
);
const BRAKING =
  /\b(?:BA|BRAKING ACTION|BRAKING)(?: IS| REPORTED)?:? (GOOD TO MEDIUM|MEDIUM TO POOR|GOOD|MEDIUM|FAIR|POOR|NIL)\b/;
/** The runway condition assessment matrix. */
const CODE_FOR_BRAKING: Record<string, number> = {
  GOOD: 5,
  'GOOD TO MEDIUM': 4,
  MEDIUM: 3,
  FAIR: 3,
  'MEDIUM TO POOR': 2,
  POOR: 1,
  NIL: 0,
};
const CODE_GROUP = new RegExp(`(?:^| )(${CODES})`);

export function readRunwayConditions(body: string): RunwayCondition[] {
  const mayHoldOne =
    ['FICON', 'RSC ', 'RWYCC', ' BA ', 'BRAKING'].some((word) => body.includes(word)) ||
    /\/[0-6]\/[0-6]\b/.test(body);
  // A taxiway's report may name a runway as a landmark.
  if (!mayHoldOne || /^(?:TWY|APRON)\b/.test(body)) return [];
  const starts = [...body.matchAll(REPORT)];
  return starts.map((start, at) => {
    const rest = body.slice(start.index + start[0].length, starts[at + 1]?.index);
    const [report = ''] = rest.split(/\b(?:RMK|ADDN)\b|\. (?:TWY|APRON|APN)\b/, 1);
    const codes = (CODE_GROUP.exec(report)?.[1]?.match(/\d/g) ?? []).map(Number);
    const brakingAction = BRAKING.exec(report)?.[1];
    const worst = Math.min(...codes, CODE_FOR_BRAKING[brakingAction ?? ''] ?? Infinity);
    const named = runwayEndsIn(start[1] ?? '');
    return {
      runwayEnds: [...new Set([...named, ...named.map(oppositeEnd)])],
      codes,
      worstCode: Number.isFinite(worst) ? worst : undefined,
      brakingAction,
    };
  });
}
