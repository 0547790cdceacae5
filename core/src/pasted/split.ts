import { advisoryKind, opensAdvisory, splitAdvisories } from '../advisories';
import { looksLikeNotam, splitNotams } from '../notams';
import { reportKind, splitReports } from '../reports';

export type PastedKind = 'metar' | 'taf' | 'notam' | 'tfr' | 'sigmet' | 'cwa' | 'pirep';

export interface Piece {
  /** Absent when the text is none of these. */
  kind?: PastedKind;
  raw: string;
}

const TFR_FILE = /((?:<\?xml[^<>]*>\s*)?<XNOTAM-Update\b[^]*?(?:<\/XNOTAM-Update>|$))/i;
const TFR_WORDS =
  /\b(?:TEMPORARY|TEMPO)\s+(?:FLIGHT|FLT)\s+RESTRICTION|\b(?:91\.1(?:3[789]|4[135])|99\.7|93\.33\d)\b|\bSPECIAL\s+SECURITY\s+(?:INSTRUCTIONS|NOTICE)/i;
const REPORT_START =
  /^\s*(?:(?:METAR|SPECI|TAF)\b(?!\s+(?:NOT|U\/S))|[A-Z][A-Z0-9]{2,3}\s+\d{6}Z\b|[A-Z]{4}\s+\d{4}\/\d{4}\s)/i;
/** An item of an ICAO notice, or a later part of a long one, which opens no notice of its own. */
const NOTICE_GOES_ON = /^\s*[A-G]\)/i;

/** Whether a notice is a flight restriction, rather than one that only mentions an area. */
export const isTfrNotice = (text: string): boolean => TFR_WORDS.test(text);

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
    const opensNotice = !NOTICE_GOES_ON.test(line) && (looksLikeNotam(line) || isTfrNotice(line));
    const opened = opensAdvisory(line)
      ? 'advisories'
      : REPORT_START.test(line)
        ? 'reports'
        : undefined;
    const family = opened ?? (opensNotice ? 'notices' : run.family);
    if (family === run.family) run.lines.push(line);
    else runs.push({ family, lines: [line] });
  }
  return runs.flatMap(({ family, lines }) => {
    const raw = lines.join('\n').trim();
    if (raw === '') return [];
    if (family === 'advisories')
      return splitAdvisories(raw).map((one) => ({ kind: advisoryKind(one), raw: one }));
    const isReports = family ? family === 'reports' : reportKind(raw) !== undefined;
    return isReports ? piecesOfReports(raw) : piecesOfNotices(raw);
  });
}

/** Cuts pasted text into its reports and notices, in order, and tells the kind of each. */
export const splitPasted = (text: string): Piece[] =>
  text
    .split(TFR_FILE)
    .flatMap((part, index): Piece[] =>
      index % 2 === 1 ? [{ kind: 'tfr', raw: part }] : splitText(part)
    );
