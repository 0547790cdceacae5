import { normalizeReport } from './text';

const LABEL = '(?:(?:TTF )?(?:METAR|SPECI)|TAF|LWIS):?(?: TAF)?(?: AMD| COR| RTD)?';
const STATION = '(?!NEXT|FCST|TILL|LAST|SKED|WIND|TEMP|BECM|BCMG|PROB|TEMO)[A-Z][A-Z\\d]{3}';

/** A station counts as a start when a label, or an issue time, goes with it. */
const REPORT_START = new RegExp(
  `(?:^| )(?:20\\d{10} )?(?:${LABEL} (?:AUTO )?${STATION}(?= |$)|(?:AUTO )?${STATION} (?:${LABEL}(?= \\d)|\\d{6}Z))`,
  'g'
);

/** Lines that feeds and bulletins put above a report. */
const HEADING =
  /^[ \t]*(?:\d{4}\/\d\d\/\d\d \d\d:\d\d|[A-Z]{4}\d\d [A-Z]{4} \d{6}(?: [A-Z]{3})?|#[# ].*)[ \t]*$|^[ \t]*(?:S[AP]|F[CT])\s+\d\d\/\d\d\/\d{4} \d\d:\d\d ?->/gim;

/** The reports in pasted text, each tidied. Text that starts none stays, so nothing is dropped. */
export function splitReports(text: string): string[] {
  return text
    .replace(HEADING, '')
    .split('=')
    .flatMap((piece) => {
      const normalized = normalizeReport(piece);
      const starts = [0];
      REPORT_START.lastIndex = 0;
      for (let found; (found = REPORT_START.exec(normalized));) starts.push(found.index);
      return starts.map((start, i) => normalized.slice(start, starts[i + 1]).trim());
    })
    .filter((report) => report !== '');
}

const HEAD_CHARS = 200;

/** Whether one report is a METAR or a TAF, by its start. Undefined when it is neither. */
export function reportKind(text: string): 'metar' | 'taf' | undefined {
  const opening = normalizeReport(text.replace(HEADING, '').trimStart().slice(0, HEAD_CHARS));
  const head = opening.replace(/^(?:20\d{10} )?(?:AUTO )?/, '');
  if (/^(?:TTF )?(?:METAR|SPECI|LWIS):? \S/.test(head)) return 'metar';
  if (/^TAF:? \S|^[A-Z\d]{4} TAF /.test(head)) return 'taf';
  if (
    /^(?:AMD |COR )?[A-Z\d]{3,4} (?:AMD |COR )?(?:\d{6} ?Z? )?\d{4} ?[-/] ?\d{4}Z?(?: |$)/.test(
      head
    )
  )
    return 'taf';
  const observation =
    /^(?:COR )?[A-Z\d]{3,4} (?:COR )?(?:\d{6} ?Z|(?:\d{6} )?(?:AUTO )?(?:\d{3}|VRB)\d\d(?:G\d\d)?(?:KT|MPS))/;
  return observation.test(head) ? 'metar' : undefined;
}
