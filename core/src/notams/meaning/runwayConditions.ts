import { textBefore, matchesIn } from '../regex';
import type { RunwayCondition } from '../types';
import { oppositeEnd, RUNWAY_LIST, runwayEndsIn } from './runways';

const CODES = String.raw`[0-6X](?: ?[/,] ?[0-6X]){2}(?![\d/])`;
/** A U.S. FICON, a Canadian RSC, an ICAO SNOWTAM line, or a runway with codes or braking action. */
const REPORT = new RegExp(
  String.raw`\b(?:RSC |RWY ?|RUNWAY |\d{8} )(${RUNWAY_LIST})(?=(?<=RSC [\dLRC/]{2,7})|[^.]{0,40}?\b(?:FICON|RWYCC|BA|BRAKING|SFC COND)\b|(?: IS)? (?:SLIPPERY|COVERED|CONTAMINATED)| ${CODES})`,
  'g'
);
const REPORT_WORDS = 'FICON,RSC ,RWYCC, BA ,BRAKING,SFC COND,SLIPPERY,COVERED,CONTAMINATED'.split(
  ','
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
/** The same matrix, by contaminant. Wet ice is 1: only a reported code or NIL braking closes. */
const CODE_FOR_SURFACE: Record<string, number> = {
  ICE: 1,
  SLUSH: 2,
  WATER: 2,
  SN: 3,
  SNOW: 3,
  SLIPPERY: 3,
};
const CONTAMINANT =
  /(?:(\d+) ?(?:PCT|PERCENT) |(PATCHY ))?((?:1\/8 ?IN|TRACE|THIN) )?(?:\d[\d/ ]{0,5}(?:IN|MM) )?(?:DRY |WET |COMPACTED |STANDING |LOOSE )?\b(ICE|SLUSH|WATER|SN|SNOW|SLIPPERY)\b(?: (?:OVER|ON TOP OF) (?:COMPACTED )?(ICE|SN|SNOW))?/g;
const OFF_THE_CLEARED_WIDTH =
  /\b(?:REMAINDER|REMAINING|(?:SN|SNOW) ?(?:BANKS?|DRIFTS?|REMOVAL)|WINDROWS?|BERMS?|DRIFTS?|NOT|NO)\b/;
/** The matrix gives no code to a runway with this much of it covered, or less. */
const SPARSE_PERCENT = 25;

/** Unpaved runways and small fields report what lies on the runway, and no code. */
function codeForSurface(report: string): number {
  const cleared = textBefore(report, OFF_THE_CLEARED_WIDTH);
  let worst = Infinity;
  for (const [, percent = 100, patchy, thin, top = '', beneath] of matchesIn(
    cleared,
    CONTAMINANT
  )) {
    if (patchy || Number(percent) <= SPARSE_PERCENT || (thin && !beneath && top !== 'ICE'))
      continue;
    worst = Math.min(worst, CODE_FOR_SURFACE[beneath ?? top] ?? Infinity);
  }
  return worst;
}

const CODE_GROUP = new RegExp(`(?:^| )(${CODES})`);

export function readRunwayConditions(body: string): RunwayCondition[] {
  const mayHoldOne =
    REPORT_WORDS.some((word) => body.includes(word)) || /\/[0-6]\/[0-6]\b/.test(body);
  // A taxiway's report may name a runway as a landmark.
  if (!mayHoldOne || /^(?:TWY|APRON)\b/.test(body)) return [];
  const starts = matchesIn(body, REPORT);
  return starts.map((start, at) => {
    const rest = body.slice(start.index + start[0].length, starts[at + 1]?.index);
    const report = textBefore(rest, /\b(?:RMK|ADDN)\b|\. (?:TWY|APRON|APN)\b/);
    const codes = (CODE_GROUP.exec(report)?.[1]?.match(/\d/g) ?? []).map(Number);
    const brakingAction = BRAKING.exec(report)?.[1];
    const reported = Math.min(...codes, CODE_FOR_BRAKING[brakingAction ?? ''] ?? Infinity);
    const worst = Number.isFinite(reported) ? reported : codeForSurface(report);
    const named = runwayEndsIn(start[1] ?? '');
    return {
      runwayEnds: [...new Set([...named, ...named.map(oppositeEnd)])],
      codes,
      worstCode: Number.isFinite(worst) ? worst : undefined,
      brakingAction,
    };
  });
}
