import { formatOf } from './fields';
import { oneLine, normalizeNotam } from './normalize';
import { isSnowtam, SNOWTAM_HEADING } from './snowtam';
import { isWebListing, LISTING_HEADING } from './webListing';

const HEADING = new RegExp(
  [
    String.raw`! ?\w{2,8}\s{1,4}(\d\d?/\d{3,5})\s`,
    String.raw`\(?\b([A-Z]\d{1,5}/\d\d|\d\d/\d{3})\s{1,4}NOTAM[NRC]\b`,
    String.raw`^(?!RWY|RSC|TWY)[A-Z]\w{2,3} (\d\d/\d{3}) \w{3,4} (?=[A-Z])`,
    `^${LISTING_HEADING}`,
    `^${SNOWTAM_HEADING}`,
  ].join('|'),
  'gim'
);
const BARE_MESSAGE = /^(?:\w{3,4} )?(?:RWY \d|TWY [A-Z]|APRON |AD AP |OBST |(?:AD|AP) CLSD\b)/;

/** Whether the text opens as a notice does, with or without its heading. */
export function looksLikeNotam(text: string): boolean {
  const opening = oneLine(normalizeNotam(text.slice(0, 400)));
  return (
    formatOf(opening) !== 'bare' ||
    isWebListing(opening) ||
    isSnowtam(opening) ||
    BARE_MESSAGE.test(opening)
  );
}

/** Cuts pasted text into notices. The parts of one notice stay together, and no text is lost. */
export function splitNotams(text: string): string[] {
  const starts = [0];
  let previous: string | undefined;
  for (const heading of text.matchAll(HEADING)) {
    const id = heading[1] ?? heading[2] ?? heading[3] ?? heading[4];
    const opening = text.slice(heading.index, heading.index + 160);
    if (id !== previous || !/\bPART\s\d\d?\sOF\s\d/i.test(opening)) starts.push(heading.index);
    previous = id;
  }
  return starts
    .map((start, at) => text.slice(start, starts[at + 1]).trim())
    .flatMap(splitUnnumbered)
    .filter(Boolean);
}

/** Notices with no number open with their Q-line, or are bare messages, one to a line. */
function splitUnnumbered(text: string): string[] {
  const lines = text.split('\n');
  const isBare = (line: string) => BARE_MESSAGE.test(line.trim().toUpperCase());
  if (lines.every((line) => line.trim() === '' || isBare(line))) return lines.map((l) => l.trim());
  const qLines = [...text.matchAll(/^ ?Q\) ?\w{3,4} ?\//gim)].map(({ index }) => index);
  return [0, ...qLines.slice(1)].map((start, at) => text.slice(start, qLines[at + 1]).trim());
}
