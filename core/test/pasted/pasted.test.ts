import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodePasted, splitPasted } from '../../src/pasted';

const NOW = Date.parse('2027-03-10T15:00:00Z');
const SAMPLES = [
  ['metar', 'KICT 101453Z 19012KT 10SM FEW045 14/06 A2998'],
  ['metar', 'SPECI KHUT 101507Z 20015G22KT 3SM -RA BKN012 11/09 A2995'],
  ['taf', 'TAF KICT 101130Z 1012/1112 19010KT P6SM SCT050\n  FM101900 21014KT 5SM -SHRA BKN025'],
  ['sigmet', 'LFMM SIGMET 2 VALID 101400/101800 LFPW-\nLFMM MARSEILLE FIR SEV ICE FL040/100='],
  ['pirep', 'ICT UA /OV ICT/TM 1448/FL045/TP C172/TB LGT'],
  [
    'tfr',
    'NOTAM Number :\tFDC 7/2468\nLocation :\tSAMPLE, Kansas near SAMPLE VORTAC (SMP)\nReason for NOTAM :\tTemporary flight restrictions\nAuthority:\tTitle 14 CFR section 99.7',
  ],
  ['taf', 'TAF\nKHUT 101130Z 1012/1112 19010KT P6SM SKC'],
  ['notam', '!ICT 03/041 ICT RWY 14/32 CLSD\n2703100000-2703120000'],
  [
    'notam',
    'A0412/27 NOTAMN\nQ) KZKC/QMXLC/IV/M/A/000/999/3739N09726W005\nA) KICT B) 2703100000 C) 2703120000\nE) TWY A CLSD',
  ],
  [
    'tfr',
    '!FDC 7/4321 ZKC KS..AIRSPACE SAMPLE, KS..TEMPORARY FLIGHT\nRESTRICTIONS WI AN AREA DEFINED AS 3NM RADIUS OF 380000N0980000W SFC-8000FT. 2703100000-2703120000',
  ],
  ['metar', 'KEWK 101155Z CALM 10SM CLR'],
];
const kindsOf = (text) => decodePasted(text, NOW).map(({ kind }) => kind);

test('any mix is told apart, in any case and with any line ends', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(SAMPLES, { minLength: 1 }),
      fc.constantFrom('\n', '\n\n', '\r\n', ' \n \n'),
      fc.boolean(),
      (samples, separator, lower) => {
        const text = samples.map(([, raw]) => raw).join(separator);
        expect(kindsOf(lower ? text.toLowerCase() : text)).toEqual(samples.map(([kind]) => kind));
      }
    ),
    { seed: 7, numRuns: 200 }
  );
});

test('a TFR file stays whole among reports', () => {
  const file = '<?xml version="1.0"?>\n<XNOTAM-Update>\nKICT 101453Z\n</XNOTAM-Update>';
  expect(splitPasted(`${SAMPLES[0][1]}\n${file}\n${SAMPLES[7][1]}`)).toMatchObject([
    { kind: 'metar' },
    { kind: 'tfr', raw: file },
    { kind: 'notam' },
  ]);
});

test('a notice about an area, or about a TAF, is still a NOTAM', () => {
  expect(
    kindsOf(
      '!ICT 03/050 ICT AIRSPACE UAS WI AN AREA DEFINED AS 1NM RADIUS OF 373900N0972600W SFC-400FT AGL 2703100000-2703120000'
    )
  ).toEqual(['notam']);
});

test.each([
  'TAF NOT AVBL',
  'METAR AND TAF NOT AVBL',
  'METAR SER U/S',
  'SPECI REPORTS SUSPENDED',
  'SIGMET AND AIRMET NOT VALID',
])('a notice may go on with %s', (line) =>
  expect(
    kindsOf(`A0413/27 NOTAMN\nA) KICT B) 2703100000 C) 2703120000\nE) MET OFFICE MOVED.\n${line}`)
  ).toEqual(['notam'])
);

test('a notice that starts at its item A ends what came before', () =>
  expect(kindsOf(`${SAMPLES[5][1]}\nA) KICT B) 2703100000 C) 2703120000\nE) TWY A CLSD`)).toEqual([
    'tfr',
    'notam',
  ]));

test("each station's guidance is one piece, with its columns", () => {
  const block = (id) =>
    ` ${id}   GFS LAMP GUIDANCE   3/10/2027  1430 UTC\n UTC  15 16\n CIG   8  3\n VIS   7  7\n`;
  expect(decodePasted([block('KICT'), block('KHUT'), SAMPLES[0][1]].join('\n'), NOW)).toMatchObject(
    [
      { kind: 'guidance', forecast: { periods: [{}, { stated: { sky: { ceilingFt: 500 } } }] } },
      { kind: 'guidance', forecast: { station: 'KHUT' } },
      { kind: 'metar' },
    ]
  );
});

test('other text is kept and called unread', () => {
  expect(decodePasted(`Weather for today\n${SAMPLES[0][1]}`, NOW)).toMatchObject([
    { kind: 'unread', raw: 'Weather for today' },
    { kind: 'metar' },
  ]);
  expect(decodePasted(' \n ', NOW)).toEqual([]);
  expect(decodePasted('A'.repeat(2_000_001), NOW)[0].message).toContain('too long');
});

test('no text makes it throw', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
      expect(decodePasted(text, NOW)).toBeInstanceOf(Array);
    }),
    { seed: 7, numRuns: 200 }
  );
});
