import type { Notam, Outage, RunwayScope } from '../types';
import { runwayEndsIn } from './runways';
import { isDevice, isField, isGround, isListing, wholeRunways, AIRPORT } from './subjects';
import { has, textOf, type Token } from './tokens';
import { anyOf } from './vocabulary';

const isOut = anyOf('out closed');
const isLight = anyOf('light edgeLight fitting');
const KEYWORDS = ['AD AP', 'AD', 'AERODROME', 'NAV', 'SVC', 'COM'];

/** What a sentence says is out of service. */
export function readOutage(sentence: Token[], message: string): Outage | undefined {
  if (!sentence.some(isOut) && !has(sentence, 'fuel')) return undefined;
  const tokens = KEYWORDS.includes(sentence[0]!.text) ? sentence.slice(1) : sentence;
  const isNone = tokens[0]?.kind === 'no' && tokens[1]?.kind === 'fuel';
  const what = isNone ? tokens.slice(1, 2) : tokens.slice(0, Math.max(0, tokens.findIndex(isOut)));
  if (what.length === 0 || has(what, 'when')) return undefined;
  let of: Outage['of'] = has(what, 'fuel') ? 'fuel' : 'service';
  if (has(what, 'navaid')) of = 'navaid';
  if (what.some(isLight)) of = 'lighting';
  if (sentence[0]!.text === 'NAV') of = 'navaid';
  const isWholeMessage = message.length - (tokens[what.length]?.to ?? 0) <= 1;
  return { of, what: textOf(what, message), isWholeMessage };
}

const isDark = anyOf('out dark no');
const isBetweenOwnerAndLight = anyOf('all and no taxiway');
const RADIO_CONTROL = /^(?:PCL|ARCAL|PAL|PILOT)/;
const UNLIT = ['UNLGTD', 'UNLIT', 'UNLIGHTED', 'NOT LGTD', 'NOT ILLUMINATED'];
const leavesLight = anyOf('dim maybe');

/** The runways whose edge lights are out or hidden. Other lights leave a runway usable. */
export function readUnlitRunways(sentence: Token[], qCode: string): RunwayScope | undefined {
  const isCoded = /^QL[ER]A[SUW]$/.test(qCode) && !sentence.some(isLight);
  const isEdge = ({ kind, text }: Token, at: number) => {
    if (kind === 'edgeLight') return !RADIO_CONTROL.test(text) || !has(sentence, 'fitting');
    if (kind !== 'light' && !(kind === 'dark' && UNLIT.includes(text) && !sentence.some(isDevice)))
      return false;
    // "RWY AND TWY LGT U/S" includes the runway's.
    let owner = at - 1;
    while (isBetweenOwnerAndLight(sentence[owner])) owner--;
    return owner < 0 ? kind === 'light' && !sentence.some(isGround) : isField(sentence[owner]);
  };
  if (!isCoded && !sentence.some(isEdge)) return undefined;
  const isOfTaxiway = sentence.some((token, at) => isGround(token) && !isListing(sentence[at - 1]));
  if (isOfTaxiway || !sentence.some(isDark) || sentence.some(leavesLight)) return undefined;
  const runways = sentence.filter(({ text }) => /^(?:RWY|RUNWAY)/.test(text));
  const runwayEnds = runways.flatMap(({ text }) => runwayEndsIn(text));
  return wholeRunways([{ ...AIRPORT, runwayEnds }]);
}

/** An approach that is not available, or a navaid that approaches may need. */
export function withdrawsApproach({ outage, qCode = '', body }: Notam): boolean {
  if (/^Q(?:PI|I[CGLNSTUW])A[SUW]$/.test(qCode)) return true;
  if (outage?.of === 'navaid') return !/\b(?:VOT|TACAN|MARKER|BEYOND|BYD)\b/.test(body);
  return /^IAP .*\bPROCEDURE (?:NA|NOT AUTHORIZED)\b/.test(body);
}
