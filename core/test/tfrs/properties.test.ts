import fc from 'fast-check';
import { expect, it } from 'vitest';
import { tfrRecordSchema } from '../../src/api/tfr';
import {
  decodeTfr,
  describeHeights,
  describeTimes,
  tfrFromRecord,
  tfrsNear,
  tfrToRecord,
} from '../../src/tfrs';
import { BASE_UNITS } from '../../src/units';
import { CENTRE, notice, NOW, read, xmlArea, xmlFile } from './notices';

const seeded = { seed: 91137, numRuns: 300 };
const wording = { units: BASE_UNITS };
const phrase = fc.constantFrom(
  ...[CENTRE, '401000N1050000W', '400500N1051000W', '520000N1795959E', '900000N0000000E'],
  ...['5NM RADIUS OF', '999NM RADIUS OF', '0NM RADIUS OF', 'TO', 'TO THE POINT OF ORIGIN'],
  ...['THEN CLOCKWISE ON A 10 NM ARC CENTERED ON', 'WI AN AREA DEFINED AS', 'EXCLUDING'],
  ...['SFC-9000FT', 'FL180-UNL', 'DLY 1300-0100', 'SAT SUN SR-SS', '(', '.'],
  ...['2701060000 UTC UNTIL 2701090000 UTC', '2799990000 UNTIL FURTHER NOTICE'],
  `3NM RADIUS OF ${CENTRE}`
);

function expectSound(raw) {
  const result = decodeTfr(raw, NOW);
  if ('refused' in result) return expect(result.message).not.toBe('');
  const record = tfrRecordSchema.parse(JSON.parse(JSON.stringify(tfrToRecord(result))));
  const tfr = tfrFromRecord(record);
  expect(tfr.extent !== 'drawn' || tfr.areas.length > 0).toBe(true);
  expect(tfrsNear([tfr], [{ lat: 40, lon: -105 }], 5).length).toBeLessThan(2);
  for (const area of tfr.areas) {
    expect(area.polygon.length).toBeGreaterThan(2);
    const text = `${describeHeights(area, wording)} ${describeTimes(area, wording, NOW)}`;
    expect(text).not.toMatch(/NaN|undefined|Infinity/);
  }
}

it('survives any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      [text, `<${text}`, notice(text)].forEach(expectSound);
    }),
    seeded
  );
});

it('survives its own phrases in any order', () => {
  fc.assert(
    fc.property(fc.array(phrase, { maxLength: 30, size: 'max' }), (phrases) => {
      expectSound(notice(phrases.join(' ')));
    }),
    seeded
  );
});

it('survives a file with any stretch missing', () => {
  const corners = [
    [40, -105],
    [40.1, -105],
    [40.1, -105.1],
  ];
  const file = xmlFile(xmlArea({ corners }), notice('THE PARK'));
  fc.assert(
    fc.property(fc.nat(file.length), fc.nat(40), (at, length) => {
      expectSound(file.slice(0, at) + file.slice(at + length));
    }),
    seeded
  );
});

it('reads the same in any case and line wrapping', () => {
  const raw = notice(`5NM RADIUS OF ${CENTRE} 500FT AGL-FL180`, { tail: 'DLY 1300-0100' });
  const space = fc.infiniteStream(fc.constantFrom(' ', '  ', '\n', '\r\n   ', '\t'));
  fc.assert(
    fc.property(space, fc.boolean(), (spaces, lower) => {
      const typed = (lower ? raw.toLowerCase() : raw).replace(/ /g, () => spaces.next().value);
      expect(read(typed)).toEqual(read(raw));
    }),
    { ...seeded, numRuns: 50 }
  );
});
