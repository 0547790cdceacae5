import { expect, it } from 'vitest';
import { decodeMetar, reportKind, splitReports } from '../../src/reports';
import { NOW } from './support';

const METAR = 'KDEN 061153Z 18010KT 1 1/2SM -RA BKN008 01/00 A3001';
const TAF = 'TAF AMD KDEN 061120Z 0612/0712 18005KT P6SM SKC RMK NXT FCST BY 061800Z';

it.each([
  `${METAR.toLowerCase()}=`,
  `  ${METAR.replace(/ /g, '\r\n\t')} = \n`,
  METAR.replace(/ /g, '\u00a0').replace('-', '\u2212'),
  `\ufeff"${METAR.replace('-', '\u2013')}"`,
  METAR.replace('1 1/2', '1½'),
])('reads %j as clean text', (text) => {
  expect(decodeMetar(text, NOW)).toEqual(decodeMetar(METAR, NOW));
});

it.each(['\n', ' ', '=', '=\r\n\r\n', '\n2027/01/06 11:20\n', '\nFTUS45 KBOU 061120\n'])(
  'splits reports joined by %j',
  (between) => {
    const reports = [METAR, TAF, `METAR ${METAR}`, 'KNIP TAF 0612/0712 09009KT 9999 SKC', METAR];
    const pasted = reports.map((report) => report.replace(' 18', '\n    18')).join(between);
    expect(splitReports(pasted)).toEqual(reports);
  }
);

it('keeps text that is no report', () => {
  expect(splitReports(`for tomorrow:\n${METAR}`)).toEqual(['FOR TOMORROW:', METAR]);
});

it.each([
  [METAR, 'metar'],
  ['speci kden 061153z', 'metar'],
  [TAF, 'taf'],
  ['KDEN 061120Z 0612/0712 18005KT', 'taf'],
  ['KNIP TAF 0612/0712', 'taf'],
  ['!DEN 01/001 DEN RWY 08/26 CLSD', undefined],
  ['', undefined],
])('tells the kind of %j', (text, kind) => expect(reportKind(text)).toBe(kind));
