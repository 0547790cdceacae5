import { advisoryKind, opensAdvisory, splitAdvisories } from '../advisories';
import { looksLikeNotam, placeNamedBy, splitHeadings, splitNotams } from '../notams';
import { reportKind, splitReports, withoutInvisible } from '../reports';
import { isTfrNotice, isWebPage } from '../tfrs';

export type PastedKind =
  'metar' | 'taf' | 'guidance' | 'notam' | 'tfr' | 'sigmet' | 'cwa' | 'airmet' | 'pirep';

export interface Piece {
  /** Absent when the text is none of these. */
  kind?: PastedKind;
  raw: string;
}

/** The FAA's file, which holds one whole TFR. */
const TFR_FILE = /((?:<\?xml[^<>]*>\s*)?<XNOTAM-Update\b[^]*?(?:<\/XNOTAM-Update>|$))/i;
const REPORT_START =
  /^\s*(?:20\d{10}\s+|[SF][APCT]\s+[\d/]{10} [\d:]{5} ?->\s*)?(?:AUTO\s+)?(?:(?:METAR|SPECI|TAF)\b|[A-Z][A-Z0-9]{2,3}\s+\d{6}Z\b|[A-Z]{4}\s+\d{4}\/\d{4}\s)/i;
/** Prose may go on with "METAR AND TAF NOT AVBL" or "BYD 081548Z.", so a report after it must show more. */
const SURE_REPORT_START =
  /(?:METAR|SPECI|TAF)(?:\s+(?:TAF|AMD|COR|AUTO))*\s+[A-Z\d]{3,4}\s+(?:\d{4}|NIL)|(?:\d{6}Z|\d{4}\/\d{4})\s+(?:[\d/]|AUTO|COR|AMD|RTD|CC[A-Z]|NIL|CNL|VRB|CALM|CAVOK|RMK|[AQM]\d)/i;
/** A line that ends before the report's first group: "TAF AMD", "KDEN 061153Z". */
const REPORT_GOES_ON = /^\s*(?:METAR|SPECI|TAF)(?:\s+(?:AMD|COR))?\s*$|\dZ\s*$/i;
/** Ogimet's notes around its reports. */
const COMMENT = /^#[# ]/;
/** An item of an ICAO notice, which belongs with any heading above it. */
const NOTICE_GOES_ON = /^\s*[A-G]\)/i;
const NOTICE_NUMBER = /^\W*[A-Z]\d{4}\/\d\d\b/i;

type Family = 'reports' | 'notices' | 'advisories' | Whole;
/** Text that is one piece from its heading on: a TFR's web page, or one station's guidance. */
type Whole = 'tfr' | 'guidance';

const isWhole = (family?: Family): family is Whole => family === 'tfr' || family === 'guidance';

function piecesOfNotices(text: string): Piece[] {
  return splitNotams(text).map((raw) => {
    if (isTfrNotice(raw)) return { kind: 'tfr', raw };
    return { kind: looksLikeNotam(raw) ? 'notam' : undefined, raw };
  });
}

const piecesOfReports = (text: string): Piece[] =>
  splitReports(text).map((raw) => ({ kind: reportKind(raw), raw }));

/** The family that a line opens, if any, after a line of `family`. */
function openedBy(line: string, next: string, family?: Family): Family | undefined {
  if (/NOTAM\s+Number/i.test(line) && isWebPage(`${line} ${next}`)) return 'tfr';
  if (/\bGFS LAMP GUIDANCE\b/i.test(line)) return 'guidance';
  if (opensAdvisory(line)) return 'advisories';
  const isProse = family !== undefined && family !== 'reports';
  const opening = REPORT_GOES_ON.test(line) ? `${line} ${next}` : line;
  if (REPORT_START.test(line) && (!isProse || SURE_REPORT_START.test(opening))) return 'reports';
  if (!family && NOTICE_GOES_ON.test(line)) return undefined;
  // A TFR's page names places and restrictions of its own.
  const isHinted =
    family === 'tfr' ? NOTICE_NUMBER.test(line) : isTfrNotice(line) || placeNamedBy(line);
  return isHinted || looksLikeNotam(line) ? 'notices' : undefined;
}

/** Lines stay with what came before until one opens another family, or another whole piece. */
function splitText(text: string): Piece[] {
  const runs: { family?: Family; lines: string[] }[] = [{ lines: [] }];
  text.split(/\r\n?|\n/).forEach((line, at, lines) => {
    const run = runs[runs.length - 1]!;
    const family = openedBy(line, lines[at + 1] ?? '', run.family);
    if (!family || (family === run.family && !isWhole(family))) run.lines.push(line);
    else runs.push({ family, lines: [line] });
  });
  const texts = runs.map(({ lines }) =>
    lines
      .filter((line) => !COMMENT.test(line))
      .join('\n')
      .trim()
  );
  return runs.flatMap(({ family }, at): Piece | Piece[] => {
    const next = texts[at + 1];
    const raw = next ? splitHeadings(texts[at]!, next).notice : texts[at]!;
    if (raw === '') return [];
    if (isWhole(family)) return { kind: family, raw };
    if (family === 'advisories')
      return splitAdvisories(raw).map((one) => ({ kind: advisoryKind(one), raw: one }));
    const isReports = family ? family === 'reports' : reportKind(raw) !== undefined;
    return isReports ? piecesOfReports(raw) : piecesOfNotices(raw);
  });
}

/** Cuts pasted text into its reports and notices, in order, and tells the kind of each. */
export const splitPasted = (text: string): Piece[] =>
  withoutInvisible(text)
    .split(TFR_FILE)
    .flatMap((part, index): Piece[] =>
      index % 2 === 1 ? [{ kind: 'tfr', raw: part }] : splitText(part)
    );
