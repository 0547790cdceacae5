import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { briefingHtml, fileNameOf, shareText } from '../../src/export';
import { textWidth, wrap } from '../../src/export/wrap';
import { speechOf } from '../../src/narration';
import { DISCLAIMER } from '../../src/verdict';
import { metar, notam, taf, verdictOf } from '../verdict/cases';
import { airportDocument, routeDocument } from './briefings';

const LOW = metar('27006KT 4SM BKN008');
const pagesOf = (document) => briefingHtml(document, {}).split('<section>').slice(1);
const wordsOf = (html) =>
  html
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');

test('a document holds the verdict that the screen shows', () => {
  for (const given of [{}, { metar: LOW }, { failed: ['tfr'] }, { metar: LOW, failed: ['taf'] }]) {
    const { goNoGo, incomplete, summary, category } = verdictOf(given);
    expect(airportDocument(given)).toMatchObject({ goNoGo, incomplete, summary, category });
  }
});

test('the card, the PDF and the voice name the other hazards after the worst', () => {
  const document = airportDocument({ metar: metar('27006KT 10SM VCTS OVC008'), failed: ['tfr'] });
  const told = [shareText(document), wordsOf(pagesOf(document)[0]), speechOf(document).join(' ')];
  for (const text of told) expect(text).toMatch(/minimum\.\sAlso: thunderstorms\. 1 more reason\./);
});

describe('the text of a card', () => {
  test('has the time, verdict, raw reports, sources and disclaimer', () => {
    const text = shareText(airportDocument({ metar: LOW, failed: ['notam'] }));
    for (const part of [
      '10 Mar 2027 15:00Z',
      'NO-GO, and incomplete · IFR',
      LOW,
      taf().trim(),
      'METAR, TAF, TFR: read 15:00Z',
      'NOTAM: unavailable',
      'Not checked: SIGMETs, CWAs, AIRMETs, pilot reports',
      DISCLAIMER,
    ]) {
      expect(text).toContain(part);
    }
    expect(text).not.toMatch(/no NOTAMs|Demo/);
  });

  test('counts no TFR that is for drones alone', () => {
    const tfrs = [
      '!FDC 7/0300 ZDV CO..AIRSPACE TEST, CO..UAS OPS ARE PROHIBITED WI AN AREA DEFINED AS 5NM RADIUS OF 380000N0980000W SFC-400FT AGL. 2703100000-2703110000',
    ];
    const text = shareText(airportDocument({ tfrs }));
    expect(text).toContain('1 notice for drones');
    expect(text).not.toContain('1 TFR');
  });

  test('keeps a route to its reasons and its flight, and marks its time and fuel as for still air', () => {
    const text = shareText(routeDocument({ demo: true }));
    expect(text).toMatch(/^Demo data, not for flight\n/);
    expect(text).toMatch(/KICT: Ceiling[^]*KSLN: Ceiling/);
    expect(text).not.toContain('101453Z');
    expect(text).toContain('69 nm, 35 min, 5.2 gal in still air.');
    expect(text).toContain('! Winds aloft unavailable');
  });
});

describe('the pages of a PDF', () => {
  test('hold every NOTAM, and each ends with the disclaimer', () => {
    const notams = Array.from({ length: 200 }, (_, index) => notam(`TWY A${index} CLSD`));
    const pages = pagesOf(airportDocument({ notams }, { demo: true }));
    expect(pages.length).toBeGreaterThan(5);
    pages.forEach((page, index) => {
      const footer = wordsOf(page.split('<footer>')[1]);
      expect(footer).toContain(DISCLAIMER);
      expect(footer).toContain(`Demo data, not for flight Page ${index + 1} of ${pages.length}`);
    });
    const bodies = wordsOf(pages.map((page) => page.split('<footer>')[0]).join(''));
    expect(notams.filter((raw) => !bodies.includes(raw))).toEqual([]);
  });

  test('give a route its courses, and its clearance on each leg', () => {
    const words = wordsOf(pagesOf(routeDocument()).join(''));
    expect(words).toMatch(/TC MC MH .* ETA KICT to KSLN 351° 34\d° — — — 69 nm — — —/);
    expect(words).toContain('KICT to KSLN 1,500 ft 4,000 ft above');
    expect(words).toContain('Cloud and icing are not considered');
  });

  test('keep each row of a table whole, and repeat its headings', () => {
    const row = (index) => ({
      text: '',
      cells: [`start${index} ${'long '.repeat(40)}end${index}`],
    });
    const lines = Array.from({ length: 90 }, (_, index) => row(index));
    const sections = [{ topic: 'navLog', title: 'Nav log', columns: ['Heading'], lines }];
    const pages = pagesOf({ ...routeDocument(), sections }).map(wordsOf);
    expect(pages.length).toBeGreaterThan(2);
    for (const page of pages) {
      expect(page).toMatch(/Heading start\d/);
      expect(page.match(/(?<=start)\d+/g)).toEqual(page.match(/(?<=end)\d+/g));
    }
  });

  test('give times, and no age that paper would outlive', () => {
    const words = wordsOf(pagesOf(airportDocument()).join(''));
    expect(words).toContain('14:53Z');
    expect(words).not.toContain(' ago');
  });

  test('print markup as text', () => {
    const markup = '<img src=x onerror="alert(1)"></section><script>';
    const pages = pagesOf(
      airportDocument({ metar: metar(`27006KT 10SM CLR RMK ${markup}`), notams: [notam(markup)] })
    ).join('');
    expect(pages).not.toMatch(/<img|<script/i);
    expect(wordsOf(pages).toLowerCase()).toContain(markup);
  });

  test('wrap any text within the width, losing nothing', () => {
    const face = { size: 13, bold: true };
    const words = fc.array(fc.string({ unit: 'grapheme', maxLength: 60 }));
    fc.assert(
      fc.property(words, fc.integer({ min: 44, max: 700 }), (parts, width) => {
        const rows = wrap(parts.join(' '), face, width);
        expect(rows.join('').replace(/\s/g, '')).toBe(parts.join('').replace(/\s/g, ''));
        for (const row of rows) expect(textWidth(row, face)).toBeLessThan(width + 0.01);
      }),
      { seed: 9 }
    );
  });
});

test('a file is named by its airports and time', () => {
  expect(fileNameOf(airportDocument())).toBe('Preflight-KTST-2027-03-10-1500Z');
  expect(fileNameOf(routeDocument())).toBe('Preflight-KICT-KSLN-2027-03-10-1500Z');
});
