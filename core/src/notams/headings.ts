// The lines that a listing puts between its notices: a place, a section, a count or a rule.
import { PLACE_HEADING } from './listing';

const RULE = /^[-=*_#~+ ]*$/;
const SECTION_WORD =
  '(?:NOTAMS?|INFORMATION|BRIEFING|AERODROMES?|AIRPORTS?|RUNWAYS?|TAXIWAYS?|APRONS?|NAVAIDS?|NAVIGATION|OBSTRUCTIONS?|OBSTACLES?|AIRSPACE|PROCEDURES?|COMMUNICATIONS?|SERVICES?|EN-?ROUTE|FDC|DEPARTURE|DESTINATION|ALTERNATE|ARRIVAL|OTHER|GENERAL|CURRENT|FOR|END OF REPORT|NUMBER OF|BACK TO TOP|\\d{1,3})';
const SECTION = new RegExp(`^(?=.*[A-Z])(?:${SECTION_WORD}(?:[ :()/-]{1,4}|$)){1,8}(?:[A-Z]{4})?$`);
const NAMED_PLACE = new RegExp(`^${PLACE_HEADING}$`);
const CODED_PLACE = /^([A-Z]{4})(?: ?[-/:(]| |$)[A-Z '/.,()-]{0,60}$/;
/** A line that says something of its own is never a heading. */
const STATES =
  /\b(?:CLSD|CLOSED|NOT?|PPR|U\/S|ONLY|EXC|EXCEPT|AVBL|PROHIBITED|RESTRICTED|UNSAFE|WIP|DUE|RWY|TWY|FLT|ACFT)\b/;
const ENDS_NOTICE =
  /(?:\d{10}(?:EST)?|\bPERM|CREATED:.*|SOURCE:.*|\d\d \d{6}(?: EST)?|^[-=*_#~+ ]*)$/;

const bare = (line: string) =>
  line
    .slice(0, 120)
    .toUpperCase()
    .replace(/^[-=*_#~+\s]+|[-=*_#~+:\s]+$/g, '')
    .replace(/\s+/g, ' ');

/** The line's code, if it reads "CANBERRA (YSCB)". */
export const placeNamedBy = (line: string): string | undefined =>
  STATES.test(bare(line)) ? undefined : NAMED_PLACE.exec(bare(line))?.[1];

const codeIn = (line: string) =>
  STATES.test(bare(line)) ? undefined : (placeNamedBy(line) ?? CODED_PLACE.exec(bare(line))?.[1]);

const isSection = (line: string) => RULE.test(line.trim()) || SECTION.test(bare(line));

/** Rules, section titles and named places, which are headings wherever they stand alone. */
export const holdsOnlyHeadings = (text: string): boolean =>
  text.split('\n').every((line) => isSection(line) || placeNamedBy(line));

/**
 * Cuts off the headings at the foot of a piece. A wrapped line of the message can look like one,
 * so they count only after the notice's end or a gap, or where the next notice is for their place.
 */
export function splitHeadings(piece: string, next = ''): { notice: string; headings: string[] } {
  const lines = piece.split('\n');
  const leadsOn = (line: string) => {
    const code = codeIn(line);
    if (!code) return false;
    const named = new RegExp(String.raw`(?:A\) ?|^! ?|/\d{3} )(?:${code}|${code.slice(1)})\b`, 'i');
    return named.test(next.slice(0, 200));
  };
  // Any four-letter word looks like a code, so something more must say that it is one.
  const isPlace = (line: string) =>
    placeNamedBy(line) ??
    (leadsOn(line) || (codeIn(line) && /^(?:K|\w{4} ?[-/(])/.test(bare(line))));
  const isHeading = (line: string) => isSection(line) || (next !== '' && isPlace(line));
  let from = lines.length;
  while (from > 0 && isHeading(lines[from - 1]!)) from--;
  const opens = (at: number) =>
    at === 0 ||
    ENDS_NOTICE.test(lines[at - 1]!.trim().slice(-60).toUpperCase()) ||
    RULE.test(lines[at]!.trim()) ||
    /\bNOTAM(?:S| INFORMATION)\b/i.test(lines[at]!) ||
    placeNamedBy(lines[at]!) !== undefined ||
    leadsOn(lines[at]!);
  while (from < lines.length && !opens(from)) from++;
  return { notice: lines.slice(0, from).join('\n').trim(), headings: lines.slice(from) };
}

export const namesPlace = (heading: string): boolean =>
  !isSection(heading) && codeIn(heading) !== undefined;
