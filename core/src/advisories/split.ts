import { looksLikePirep } from './pirep';
import { decodeAdvisory, looksLikeAdvisory } from './sigmet';

const OPENING = new RegExp(
  `^\\s*(?:${[
    // A bulletin's heading, or FIS-B's.
    String.raw`(?:W[SCVA][A-Z]{2}\d\d|FA(?:US|AK)2\d|WST|SIGMET|AIRMET|CWA)\s+[A-Z]{4}\s+\d{6}`,
    String.raw`(?:[A-Z]{4}\s+(?:W[AS]T?|UWS)|Z[A-Z]{2}\d\s+U?CWA)\s+\d{6}|SIG[CEW]\s*$`,
    // The line that names it.
    String.raw`CONVECTIVE\s+SIGMET\s+\d{1,3}[CEW]\s*(?:$|VALID)|AIRMET\s+(?:SIERRA|TANGO|ZULU)\s+(?:UPDT|FOR)\b`,
    String.raw`(?:\w{3,6}\s+){0,4}(?:SIGMET|CWA|AIRMET)\s+(?:[A-Z]{1,8}\s+)?[A-Z]{0,2}\d{1,3}[A-Z]?\s+(?:COR\s+)?VALID`,
  ].join('|')})`,
  'i'
);
/** "CANCEL SIGMET ROMEO 3 VALID …" names the one that ends. */
const CANCELLED =
  /\b(?:CANCEL|CNC?L)\s+(?:\w{3,4}\s+)?(?:CONVECTIVE\s+)?(?:SIGMET|CWA|AIRMET)\s[^\n]*$/i;

export const opensAdvisory = (line: string): boolean => OPENING.test(line) || looksLikePirep(line);

export function advisoryKind(raw: string): 'sigmet' | 'cwa' | 'airmet' | 'pirep' | undefined {
  if (looksLikePirep(raw)) return 'pirep';
  return looksLikeAdvisory(raw) ? decodeAdvisory(raw, 0).kind : undefined;
}

/** Cuts text into its advisories and pilot reports. The lines of a heading stay with what follows. */
export function splitAdvisories(text: string): string[] {
  const pieces: string[][] = [];
  let isNamed = true;
  for (const line of text.split('\n')) {
    const isPirep = looksLikePirep(line);
    const isCancelled = CANCELLED.test(
      `${pieces.at(-1)?.at(-1)?.trim().split(' ').at(-1)}\n${line.slice(0, 200)}`
    );
    if (pieces.length === 0 || isPirep || (isNamed && !isCancelled && OPENING.test(line))) {
      pieces.push([]);
      isNamed = false;
    }
    pieces[pieces.length - 1]!.push(line);
    isNamed ||= isPirep || isCancelled || /\bVALID\b/i.test(line);
  }
  return pieces.map((lines) => lines.join('\n').trim());
}
