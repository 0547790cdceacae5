import { indexOfName, MONTHS } from './schedule/calendar';

/** "01/010 (A0101/27) - " or "M0203/27 - ". */
export const LISTING_HEADING = String.raw`(?:FDC )?(\d\d?/\d{3,4}|[A-Z]\d{4}/\d\d)(?: \([A-Z]\d{4}/\d\d\))? - `;
const DATE_TIME = String.raw`(\d\d) ([A-Z]{3}) (\d\d):(\d\d) (\d{4})`;
const HEADING = new RegExp(`^${LISTING_HEADING}`);
const PERIOD = new RegExp(
  String.raw`\.? ${DATE_TIME} UNTIL (?:${DATE_TIME}|PERM|UFN)( ESTIMATED)?\.?$`
);
const ITEM_DATE_TIME = String.raw`(\d\d) ([A-Z]{3}) (\d{4}) (\d\d):(\d\d)`;
const ITEM_PERIOD = new RegExp(
  String.raw` FROM: ${ITEM_DATE_TIME} TO: (?:${ITEM_DATE_TIME}|PERM)( EST\b)?( SCHEDULE:)?(?=.{0,300} E\))`
);
const FOOTER =
  / (?:CREATED: \d\d \w{3} [\d :]{4,16}(?:SOURCE: \w+)?|ISSUE DATE UTC: [\d/ ]{10,15})$/;

function timestampOf([day, month, hour, minute, year]: (string | undefined)[]): string {
  const number = String(indexOfName(MONTHS, month ?? '') + 1).padStart(2, '0');
  return day ? `${year}${number}${day}${hour}${minute}` : 'PERM';
}

export const isWebListing = (line: string): boolean => HEADING.test(line);

/** Briefing sites respell items B to D: "B) 27/01/06 00:00" or "FROM: 06 JAN 2027 00:00 TO: …". */
const withIcaoItems = (line: string) =>
  line
    .replace(/\b([BC]\)) ?(\d\d)\/(\d\d)\/(\d\d) (\d\d):(\d\d)/g, '$1 $2$3$4$5$6')
    .replace(ITEM_PERIOD, (_, ...fields: string[]) => {
      const stamp = ([day, month, year, hour, minute]: string[]) =>
        timestampOf([day, month, hour, minute, year]);
      return ` B) ${stamp(fields)} C) ${stamp(fields.slice(5))}${fields[10] ?? ''}${fields[11] ? ' D)' : ''}`;
    });

/** A copied notice, with its number apart, its times as published, and no quotes or footer. */
export function fromWebListing(copied: string): { id?: string; line: string } {
  const unwrapped = copied.startsWith('"') ? copied.replace(/^"|",?$/g, '') : copied;
  const line = unwrapped.endsWith(' NNNN') ? unwrapped.slice(0, -' NNNN'.length) : unwrapped;
  const heading = HEADING.exec(line);
  // Every such site writes its times with a colon.
  if (!heading && !line.includes(':')) return { line };
  const rest = withIcaoItems(line.slice(heading?.[0].length ?? 0).replace(FOOTER, ''));
  const period = PERIOD.exec(rest);
  if (!period) return { id: heading?.[1], line: rest };
  const times = `${timestampOf(period.slice(1, 6))}-${timestampOf(period.slice(6, 11))}`;
  return {
    id: heading?.[1],
    line: `${rest.slice(0, period.index)} ${times}${period[11] ? 'EST' : ''}`,
  };
}
