import { advisoryKind, opensAdvisory, splitAdvisories } from '../advisories';
import { looksLikeNotam, placeNamedBy, splitHeadings, splitNotams } from '../notams';
import { reportKind, splitReports, withoutInvisible } from '../reports';
import { isTfrNotice } from '../tfrs';

export type PastedKind = 'metar' | 'taf' | 'notam' | 'tfr' | 'sigmet' | 'cwa' | 'pirep';

export interface Piece {
  /** Absent when the text is none of these. */
  kind?: PastedKind;
  raw: string;
}

/** The FAA's file, or its web page up to whatever is pasted next. Either holds one whole TFR. */
const WHOLE_TFR = new RegExp(
  String.raw`((?:<\?xml[^<>]*>\s*)?<XNOTAM-Update\b[^]*?(?:</XNOTAM-Update>|$)|NOTAM\s+Number\s*:\s*FDC\s[^]*?(?=NOTAM\s+Number\s*:|\n(?:!|METAR |TAF |\w{4} \d{6}Z)|$))`,
  'i'
);
const REPORT_START =
  /^\s*(?:20\d{10}\s+|[SF][APCT]\s+[\d/]{10} [\d:]{5} ?->\s*)?(?:AUTO\s+)?(?:(?:METAR|SPECI|TAF)\b(?!\s+(?:NOT|U\/S))|[A-Z][A-Z0-9]{2,3}\s+\d{6}Z\b|[A-Z]{4}\s+\d{4}\/\d{4}\s)/i;
/** Ogimet's notes around its reports. */
const COMMENT = /^#[# ]/;
/** An item of an ICAO notice, or a later part of a long one, which opens no notice of its own. */
const NOTICE_GOES_ON = /^\s*[A-G]\)/i;

function piecesOfNotices(text: string): Piece[] {
  return splitNotams(text).map((raw) => {
    if (isTfrNotice(raw)) return { kind: 'tfr', raw };
    return { kind: looksLikeNotam(raw) ? 'notam' : undefined, raw };
  });
}

const piecesOfReports = (text: string): Piece[] =>
  splitReports(text).map((raw) => ({ kind: reportKind(raw), raw }));

/** Lines stay with what came before until one opens another family: reports, notices or advisories. */
function splitText(text: string): Piece[] {
  const runs: { family?: 'reports' | 'notices' | 'advisories'; lines: string[] }[] = [
    { lines: [] },
  ];
  for (const line of text.split(/\r\n?|\n/)) {
    const run = runs[runs.length - 1]!;
    const opensNotice =
      !NOTICE_GOES_ON.test(line) &&
      (looksLikeNotam(line) || isTfrNotice(line) || placeNamedBy(line));
    const opened = opensAdvisory(line)
      ? 'advisories'
      : REPORT_START.test(line)
        ? 'reports'
        : undefined;
    const family = opened ?? (opensNotice ? 'notices' : run.family);
    if (family === run.family) run.lines.push(line);
    else runs.push({ family, lines: [line] });
  }
  const texts = runs.map(({ lines }) =>
    lines
      .filter((line) => !COMMENT.test(line))
      .join('\n')
      .trim()
  );
  return runs.flatMap(({ family }, at) => {
    const next = texts[at + 1];
    const raw = next ? splitHeadings(texts[at]!, next).notice : texts[at]!;
    if (raw === '') return [];
    if (family === 'advisories')
      return splitAdvisories(raw).map((one) => ({ kind: advisoryKind(one), raw: one }));
    const isReports = family ? family === 'reports' : reportKind(raw) !== undefined;
    return isReports ? piecesOfReports(raw) : piecesOfNotices(raw);
  });
}

/** Cuts pasted text into its reports and notices, in order, and tells the kind of each. */
export const splitPasted = (text: string): Piece[] =>
  withoutInvisible(text)
    .split(WHOLE_TFR)
    .flatMap((part, index): Piece[] =>
      index % 2 === 1 ? [{ kind: 'tfr', raw: part }] : splitText(part)
    );
