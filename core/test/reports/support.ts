import { decodeMetar, decodeTaf, hourlyCategories } from '../../src/reports';
import { BASE_UNITS } from '../../src/units';

export const NOW = Date.parse('2027-01-06T12:00:00Z');
export const WORDING = { units: BASE_UNITS };

/** A time in January 2027. */
export const at = (day, hour, minute = 0) => Date.UTC(2027, 0, day, hour, minute);

export const metar = (groups) => decodeMetar(`KDEN 061153Z ${groups}`, NOW);
/** Where meters are meters. */
export const abroad = (groups) => decodeMetar(`EGLL 061150Z ${groups}`, NOW);
export const taf = (groups) => decodeTaf(`TAF KDEN 061120Z 0612/0618 ${groups}`, NOW);

export const hours = (report) => hourlyCategories(report).map(({ category }) => category);
export const textAt = (report, { start, end }) => report.raw.slice(start, end);
export const unreadTexts = (report) => report.unread.map(({ text }) => text);
