import { closePeriod, openRemarks } from '../scan/periods';
import { group, LETTERS } from '../scan/reader';

export const remarksStart = group('R', /RMKS?[:/]?/, (_, draft, span) => openRemarks(draft, span));

/** An ellipsis marks omitted text, and is skipped. */
export const ellipsis = group('.', /\.{1,3}/, () => true);

/** Another station's report appended to this one. It is listed as unread. */
export const anotherReport = group(
  LETTERS,
  /(?:(?:METAR|SPECI|TAF) (?:AMD |COR )?)?(?!NEXT|FCST|TILL|LAST)[A-Z][A-Z\d]{3} \d{6}Z .*/,
  (parts, draft, span) => {
    closePeriod(draft, span.start);
    draft.report.unread.push({ text: parts[0] ?? '', span, inRemarks: draft.inRemarks });
  }
);
