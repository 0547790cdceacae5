import { closePeriod, openRemarks } from '../scan/periods';
import { group, LETTERS } from '../scan/reader';

export const remarksStart = group('R', /RMKS?[:/]?/, (_, draft, span) => openRemarks(draft, span));

/** Dots stand for text that was left out, and say nothing themselves. */
export const ellipsis = group('.', /\.{1,3}/, () => true);

/** Another station's report, run on from this one. None of it is this station's weather. */
export const anotherReport = group(
  LETTERS,
  /(?:(?:METAR|SPECI|TAF) (?:AMD |COR )?)?(?!NEXT|FCST|TILL|LAST)[A-Z][A-Z\d]{3} \d{6}Z .*/,
  (parts, draft, span) => {
    closePeriod(draft, span.start);
    draft.report.unread.push({ text: parts[0] ?? '', span, inRemarks: draft.inRemarks });
  }
);
