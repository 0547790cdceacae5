import { indexOfName, MONTHS } from './schedule/calendar';

/** "01/010 (A0101/27) - " or "M0203/27 - ". */
export const LISTING_HEADING = String.raw`(?:FDC )?(\d\d?/\d{3,4}|[A-Z]\d{4}/\d\d)(?: \([A-Z]\d{4}/\d\d\))? - `;
const MOMENT = String.raw`(\d\d) ([A-Z]{3}) (\d\d):(\d\d) (\d{4})`;
const HEADING = new RegExp(`^${LISTING_HEADING}`);
const PERIOD = new RegExp(String.raw`\.? ${MOMENT} UNTIL (?:${MOMENT}|PERM|UFN)( ESTIMATED)?\.?$`);
const FOOTER = / CREATED: \d\d \w{3} [\d :]{4,16}(?:SOURCE: \w+)?$/;

function stampOf([day, month, hour, minute, year]: (string | undefined)[]): string {
  const number = String(indexOfName(MONTHS, month ?? '') + 1).padStart(2, '0');
  return day ? `${year}${number}${day}${hour}${minute}` : 'PERM';
}

export const isWebListing = (line: string): boolean => HEADING.test(line);

/** A notice copied from the FAA's web pages, with its number apart and its times as published. */
export function fromWebListing(line: string): { id?: string; line: string } {
  const heading = HEADING.exec(line);
  const rest = line.slice(heading?.[0].length ?? 0).replace(FOOTER, '');
  const period = PERIOD.exec(rest);
  if (!period) return { id: heading?.[1], line: rest };
  const times = `${stampOf(period.slice(1, 6))}-${stampOf(period.slice(6, 11))}`;
  return {
    id: heading?.[1],
    line: `${rest.slice(0, period.index)} ${times}${period[11] ? 'EST' : ''}`,
  };
}
