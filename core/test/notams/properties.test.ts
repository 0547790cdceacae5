import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as notams from '../../src/notams';
import { DAY } from '../../src/time';
import { DENVER, domestic, NOW, wording } from './notices';

const RUNS = { seed: 4, numRuns: 400 };
const wordsOf = (words) =>
  fc.array(fc.constantFrom(...words.split(' ')), { maxLength: 25 }).map((list) => list.join(' '));
const SHORTHAND =
  '!DEN 01/002 A0101/27 NOTAMR Q) A) B) C) D) E) F) G) PART 1 OF 2 END RWY 08/26 TWY AD AP CLSD EXC TO BTN AND , . FICON 3/3/3 OBST DLY SS-SR 0400-1000 2701060000-2701080000 2701060000 PERM U/S';
const SCHEDULE_WORDS =
  'MON FRI JAN FEB 01 06 31 - , EXC DLY H24 SR SS PLUS30 0000 0600 2359 0600-0700 2027';

test('any text is decoded, worded and stored', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), wordsOf(SHORTHAND)), (text) => {
      const notam = notams.decodeNotam(text, NOW);
      expect(notams.plainText(notam)).not.toBe('');
      expect(notams.headline(notam, wording, NOW, DENVER)).not.toBe('');
      expect(notams.notamToRecord(notam).text).toBe(text);
      expect(notams.splitNotams(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    RUNS
  );
});

test('any schedule gives ordered, separate spans inside the one asked for', () => {
  const span = { from: NOW, to: NOW + 40 * DAY };
  fc.assert(
    fc.property(wordsOf(SCHEDULE_WORDS), (text) => {
      const spans = notams.scheduleSpans(notams.readSchedule(text, span), span, DENVER);
      const edges = spans.flatMap(({ from, to }) => [from, to]);
      expect(edges).toEqual([...new Set(edges)].sort((a, b) => a - b));
      expect(edges.every((edge) => edge >= span.from && edge <= span.to)).toBe(true);
    }),
    RUNS
  );
});

test('no words after "CLSD" hide a runway closure, unless they name a size or taxiing', () => {
  fc.assert(
    fc.property(
      wordsOf('EXC TO FOR DUE TAX PPR ACFT TWY A RWY 17 BTN AND WHEN CLSD TFC NOT , .'),
      (terms) => {
        fc.pre(!/TO .*TAX/.test(terms));
        const { closures } = domestic(`RWY 08/26 CLSD ${terms}`);
        const closure = closures.find((one) => notams.namesRunwayEnd(one, '8'));
        expect(['closed', 'mayApply']).toContain(closure?.applies);
      }
    ),
    RUNS
  );
});

// Work that grew with the square of the length would run into the test's time limit.
test.each([
  'RWY 08 ',
  'CLSD ',
  'RWY 08 CLSD. ',
  'A, ',
  'A',
  '1',
  ' ',
  '(',
  '.',
  '-',
  'TWY A AND ',
  'RWY 1 BA ',
  'END PART 1 OF 2 ',
  'DLY ',
  'RWY 08 NOT AVBL ',
  'AD PPR. ',
  'RWY 1 FICON 1',
  'FROM: ',
])('the longest notice of repeated "%s" is survived', (unit) => {
  const notam = domestic(`${unit.repeat((notams.MAX_NOTAM_LENGTH - 100) / unit.length)} CLSD`);
  expect(notam.refused).toBeUndefined();
  expect(notams.plainText(notam) + notams.headline(notam, wording, NOW)).not.toBe('');
});
