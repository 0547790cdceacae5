import { withoutInvisible } from '../reports';
import { formatOf } from './fields';
import { holdsOnlyHeadings, namesPlace, placeNamedBy, splitHeadings } from './headings';
import { isListed, LISTING_HEADING, SERIES_NUMBER } from './listing';
import { oneLine, normalizeNotam } from './normalize';
import { isSnowtam, SNOWTAM_HEADING } from './snowtam';

const HEADING = new RegExp(
  [
    String.raw`! ?\w{2,8}\s{1,4}(\d\d?/\d{3,5}|[A-Z]\d{4}/\d\d)\s`,
    String.raw`\(?\b([A-Z]\d{1,5}/\d\d|\d\d/\d{3})\s{1,4}NOTAM[NRC]\b`,
    String.raw`^(?!RWY|RSC|TWY)[A-Z]\w{2,3} (\d\d/\d{3}) \w{3,4} (?=[A-Z])`,
    `^${LISTING_HEADING}`,
    `^${SNOWTAM_HEADING}`,
    // A message may quote a number at the start of a line, so a period or an item must follow.
    String.raw`^[ \t]{0,80}${SERIES_NUMBER}(?=(?: (?:NOTAM|REVIEW \S+|REPLACES? \S+))?(?:\s{1,20}(?:FROM ?:|DU ?:|[QA]\))|[ \t]*\n(?:(?![A-Z]\d{1,4}/\d\d).{0,200}\n){0,40}?.{0,200}?\bFROM:? \d\d))`,
  ].join('|'),
  'gim'
);
const FOOTER_LINE = /\bCREATED:\s\d\d\s\w{3}[\d\s:]{4,16}\d\.?(?:\s{1,4}SOURCE: \w+)?[ \t]*$/gim;
const BARE_MESSAGE = /^(?:\w{3,4} )?(?:RWY \d|TWY [A-Z]|APRON |AD AP |OBST |(?:AD|AP) CLSD\b)/;

/** Whether the text opens as a notice does, with or without its heading. */
export function looksLikeNotam(text: string): boolean {
  const opening = oneLine(normalizeNotam(text.slice(0, 400)));
  return (
    formatOf(opening) !== 'bare' ||
    isListed(opening) ||
    isSnowtam(opening) ||
    BARE_MESSAGE.test(opening)
  );
}

/** Cuts pasted text into notices. The parts of one notice stay together, and only headings are dropped. */
export function splitNotams(pasted: string): string[] {
  const text = withoutInvisible(pasted).replace(/\r\n?/g, '\n');
  const starts = [0];
  let previous: string | undefined;
  for (const heading of text.matchAll(HEADING)) {
    const id = heading[1] ?? heading[2] ?? heading[3] ?? heading[4];
    const opening = text.slice(heading.index, heading.index + 160);
    if (id !== previous || !/\bPART\s\d\d?\sOF\s\d/i.test(opening)) starts.push(heading.index);
    previous = id;
  }
  const pieces = starts
    .map((start, at) => text.slice(start, starts[at + 1]).trim())
    .flatMap(splitUnnumbered)
    .filter(Boolean);
  return withoutHeadings(pieces);
}

/** A notice that does not name its airport keeps the heading that does. */
function withoutHeadings(pieces: string[]): string[] {
  let place: string | undefined;
  const notices = pieces.flatMap((piece, at) => {
    const { notice, headings } = splitHeadings(piece, pieces[at + 1]);
    const opening = oneLine(normalizeNotam(notice.slice(0, 400)));
    const needsPlace = place && isListed(opening) && formatOf(opening) === 'bare';
    const placed = needsPlace ? `${place}\n${notice}` : notice;
    for (const heading of headings.filter(namesPlace)) {
      place = placeNamedBy(heading) && heading.replace(/^\W+|[^\w)]+$/g, '');
    }
    return notice ? [placed] : [];
  });
  return notices.length > 0 ? notices : pieces;
}

/** Notices with no number open with their Q-line, end with a footer, or are bare messages, one to a line. */
function splitUnnumbered(text: string): string[] {
  const lines = text.split('\n').map((line) => line.trim());
  const isBare = (line: string) => BARE_MESSAGE.test(line.toUpperCase());
  if (lines.some(isBare) && lines.every((line) => isBare(line) || holdsOnlyHeadings(line)))
    return lines;
  const qLines = [...text.matchAll(/^ ?Q\) ?\w{3,4} ?\//gim)].map(({ index }) => index);
  const footers = [...text.matchAll(FOOTER_LINE)].map((found) => found.index + found[0].length);
  const starts = [0, ...(footers.length > 0 ? footers : qLines.slice(1))];
  return starts.map((start, at) => text.slice(start, starts[at + 1]).trim());
}
