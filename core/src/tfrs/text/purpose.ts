import type { TfrKind } from '../types';

const KINDS: [RegExp, TfrKind][] = [
  [/\b91\.141\b/, 'vip'],
  [/\b91\.143\b/, 'space'],
  [/\b91\.145\b/, 'air-show'],
  [/\b91\.13[78]\b/, 'hazard'],
  [/\b44812\b/, 'gathering'],
  [/\b99\.7\b|\bSECURITY\b/, 'security'],
];

/** By the rule that a notice cites. */
export const readKind = (text: string): TfrKind =>
  KINDS.find(([rule]) => rule.test(text))?.[1] ?? 'other';

const CLAUSE = String.raw`((?:[^.]|\.(?! |$)){3,240}?)(?:\.(?: |$)| (?:SFC-|PURSUANT TO|EFFECTIVE )|$)`;
const REASONS = [
  `TO PROVIDE (?:A )?SAFE ENVIRONMENT FOR ${CLAUSE}`,
  `\\bDUE TO ${CLAUSE}`,
  `\\b(?=TO PROTECT )${CLAUSE}`,
  // A hazard is named, with no lead-in, between the area and the rule.
  String.raw`(?:\dFT(?: AGL| MSL)?|\d\)) ?\.? (?!AGL|MSL|EFFECTIVE|PURSUANT|SFC)(?=[A-Z][A-Z .,/-]{3,120}(?: SFC-[A-Z0-9 .]{3,16})? PURSUANT TO 14 CFR SECTION 91\.137)${CLAUSE}`,
  String.raw`^.{0,80}SECURITY INSTRUCTIONS (?:\(SSI\) )?FOR ${CLAUSE}`,
].map((pattern) => new RegExp(pattern));
/** "This NOTAM replaces 5/3680 due to adjusted boundary" is about the notice, not the airspace. */
const REPLACEMENT_NOTE = /THIS NOTAM (?:REPLACES|CANCELS)[^.]{0,300}/g;

export function readReason(body: string): string | undefined {
  const text = body.replace(REPLACEMENT_NOTE, '');
  for (const pattern of REASONS) {
    const reason = pattern.exec(text)?.[1];
    if (reason) return reason.trim();
  }
  return undefined;
}
