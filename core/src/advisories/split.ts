import { looksLikePirep } from './pirep';
import { decodeAdvisory, looksLikeAdvisory } from './sigmet';

/** A bulletin's heading, or the line that names a SIGMET or a CWA. */
const OPENING =
  /^\s*(?:(?:W[SCV][A-Z]{2}\d\d|FA(?:US|AK)2\d)\s+[A-Z]{4}\s+\d{6}|SIG[CEW]\s*$|CONVECTIVE\s+SIGMET\s+\d{1,3}[CEW]\s*(?:$|VALID)|Z[A-Z]{2}\d\s+U?CWA\s+\d{6}|(?:\w{3,6}\s+){0,4}(?:SIGMET|CWA)\s+(?:\w{1,8}\s+){1,3}VALID)/i;

export const opensAdvisory = (line: string): boolean => OPENING.test(line) || looksLikePirep(line);

export function advisoryKind(raw: string): 'sigmet' | 'cwa' | 'pirep' | undefined {
  if (looksLikePirep(raw)) return 'pirep';
  if (!looksLikeAdvisory(raw)) return undefined;
  return decodeAdvisory(raw, 0).kind === 'cwa' ? 'cwa' : 'sigmet';
}

/** Cuts text into its SIGMETs, CWAs and pilot reports. The lines of a heading stay with what follows. */
export function splitAdvisories(text: string): string[] {
  const pieces: string[][] = [];
  let isNamed = true;
  for (const line of text.split('\n')) {
    const isPirep = looksLikePirep(line);
    if (pieces.length === 0 || isPirep || (isNamed && OPENING.test(line))) {
      pieces.push([]);
      isNamed = false;
    }
    pieces[pieces.length - 1]!.push(line);
    isNamed ||= isPirep || /\bVALID\b/i.test(line);
  }
  return pieces.map((lines) => lines.join('\n').trim());
}
