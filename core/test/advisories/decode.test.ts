import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { advisoryLines, decodeAdvisory, decodePirep, pirepSubject } from '../../src/advisories';
import { decodePasted } from '../../src/pasted';
import { fromIso } from '../../src/time';
import { BASE_UNITS } from '../../src/units';

const NOW = fromIso('2027-03-10T15:00:00Z');
const wording = { units: BASE_UNITS };
const linesOf = (report) =>
  Object.fromEntries(advisoryLines(report, wording, NOW).map(({ label, text }) => [label, text]));

const CONVECTIVE = `WSUS32 KKCI 101455
SIGC
CONVECTIVE SIGMET 41C
VALID UNTIL 1655Z
VA KS
FROM 30NW ICT-40E ICT-TUL-30NW ICT
AREA SEV TS MOV FROM 21025KT. TOPS ABV FL450.
HAIL TO 1.5 IN...WIND GUSTS TO 60KT POSS.

OUTLOOK VALID 101655-102055
TORNADOES POSS. TOPS TO FL200.`;
const CWA = `FAUS21 KZDV 101430
ZDV1 CWA 101430
ZDV CWA 102 VALID UNTIL 101630
FROM 20N DEN-30E DEN-PUB-20N DEN
AREA OCNL MOD/SEV TURB BTN 090 AND FL180. NO TS. CONDS CONTG BYD 1630Z.`;
const abroad = (body) => `LFMM SIGMET T02 VALID 101400/101800 LFPW-\nLFMM MARSEILLE FIR ${body}=`;
const pirep = (rest) => `APA UA /OV APA090012/TM 1448/FL085/TP C172${rest}`;

describe('SIGMETs and CWAs', () => {
  test('a convective SIGMET moves away from its stated direction, and its outlook is no part of it', () => {
    expect(linesOf(decodeAdvisory(CONVECTIVE, NOW))).toEqual({
      Hazard: 'Severe thunderstorms',
      Possible: 'Hail to 1.5 in, gusts to 60 kt',
      Tops: 'Above 45,000 ft',
      Movement: 'Moving north-northeast at 25 kt',
      Valid: '14:55Z until 16:55Z',
      Where: 'Between 30 nm northwest of ICT, 40 nm east of ICT, TUL',
    });
  });

  test.each([
    ['AREA MOD TO ISOLD SEV TURB SFC-090', { Hazard: 'Moderate and isolated severe turbulence' }],
    ['AREA SEV TURB AOB FL410', { Heights: 'Up to 41,000 ft' }],
    ['AREA SEV TURB BLW 020 AGL', { Heights: 'Up to 2,000 ft above the ground' }],
    ['AREA TS MOVFROM 27015KT', { Movement: 'Moving east at 15 kt' }],
    ['CWA 101 IS CANCELLED. SEE SIGMET 3W.', { Cancels: '101' }],
    ['CNCL ZDV CWSU 101.', { Cancels: '101' }],
  ])("a centre's own wording is read: %s", (body, lines) => {
    const raw = `ZDV CWA 102 VALID UNTIL 101630 ${body}`;
    expect(linesOf(decodeAdvisory(raw, NOW))).toMatchObject(lines);
  });

  test.each([
    ['MARSEILLE', 'Marseille'],
    ['AIX-EN-PROVENCE', 'Aix-En-Provence'],
    ['CAPE TOWN', 'Cape Town'],
  ])('the region %s keeps its whole name', (name, plain) => {
    const raw = abroad('SEV TURB').replace('MARSEILLE', name);
    expect(linesOf(decodeAdvisory(raw, NOW)).Where).toBe(`${plain} flight information region`);
  });

  test('a CWA is read from its own words', () => {
    const cwa = decodeAdvisory(CWA, NOW);
    expect(cwa).toMatchObject({
      name: 'ZDV CWA 102',
      hazard: 'turbulence',
      baseFt: 9000,
      topFt: 18000,
    });
    expect(linesOf(cwa)).toMatchObject({
      Hazard: 'Occasional moderate to severe turbulence',
      Valid: '14:30Z until 16:30Z',
      Details: expect.stringContaining('between 9,000 ft and 18,000 ft. No thunderstorms.'),
    });
  });

  test.each([
    [
      'SEV TURB FCST E OF E005 SFC/FL060 MOV E 30KT',
      { baseFt: 0, topFt: 6000, movement: { towardDeg: 90, speedKt: 30 } },
    ],
    [
      'SEV ICE (FZRA) FCST 3000FT/FL160 STNR',
      { phenomenon: 'severe icing in freezing rain', baseFt: 3000, topFt: 16000, movement: {} },
    ],
    ['SEV MTW FCST 1500/3000M', { hazard: 'mountainWave', baseFt: 4921, topFt: 9843 }],
    ['SEV TURB OBS AT 1350Z N4400 E00500 FL320', { baseFt: 32000, topFt: 32000 }],
    ['SEV TURB FCST ABV FL250', { baseFt: 25000, topFt: undefined }],
    ['SEV TURB FCST BLW 120', { baseFt: undefined, topFt: 12000 }],
    [
      'SEV RIME ICGICIP BTN FRZLVL AND FL200',
      { hazard: 'icing', fromFreezingLevel: true, topFt: 20000 },
    ],
    [
      'EMBD TSGR FCST TOP FL 380 MOV NE 37KMH',
      {
        phenomenon: 'embedded thunderstorms with hail',
        topFt: 38000,
        movement: { towardDeg: 45, speedKt: expect.closeTo(20, 1) },
      },
    ],
    [
      'VA ERUPTION MT ETNA PSN N3744 E01500 VA CLD SFC/170FT',
      { hazard: 'ash', baseFt: 0, topFt: undefined },
    ],
    ['TC ALMA PSN N3900 E00600 CB OBS TOP FL500', { hazard: 'cyclone' }],
    ['CNL SIGMET T01 101200/101600', { cancels: { series: 'T01' } }],
    ['EMBD TS FCST. CNL SIGMET T01', { cancels: undefined }],
  ])('%s', (body, expected) => expect(decodeAdvisory(abroad(body), NOW)).toMatchObject(expected));
});

describe('pilot reports', () => {
  test('each field is put into words', () => {
    const report = decodePirep(
      pirep('/SK BKN070-TOP095/TA M04/WV 27035KT/TB LGT-MOD 070-090/IC LGT RIME/RM NEG LLWS DURD'),
      NOW
    );
    expect(linesOf(report)).toEqual({
      Turbulence: 'Light to moderate 7,000 ft to 9,000 ft',
      Icing: 'Light rime',
      Sky: 'Broken 7,000 ft, tops 9,500 ft',
      Temperature: '-4 °C',
      Wind: 'From 270° at 35 kt',
      Remarks: 'No low-level wind shear during descent',
      Height: '8,500 ft',
      Where: '12 nm from APA on the 090° radial',
      Time: '14:48Z',
      Aircraft: 'C172',
    });
  });

  test.each([
    ['/TB CONS LGT OCNL MOD CHOP', 'moderate turbulence'],
    ['/TB NEG/IC NEG', 'no icing, no turbulence'],
    ['/TB LGT BLO 080/SEV 090-110', 'severe turbulence'],
    ['/RM MOD TURB ON FINAL', 'moderate turbulence'],
    ['/RM LLWS +/-10KT', 'wind shear'],
    ['/RM -15KT AT 300FT', 'wind shear'],
    ['/TB LGT/RM NO WIND SHEAR OR ICE', 'light turbulence'],
  ])('%s is about %s', (rest, subject) =>
    expect(pirepSubject(decodePirep(pirep(rest), NOW), BASE_UNITS)).toBe(subject)
  );

  test.each([
    ['085', 8500],
    ['2000', 2000],
    ['DURD', undefined],
    ['UNKN', undefined],
  ])('FL%s', (level, feet) =>
    expect(decodePirep(pirep('/TB MOD').replace('085', level), NOW).altitudeFt).toBe(feet)
  );

  test.each(['ARP XYZ12 5624N01652W', 'XYZ12 5624N 01652W'])("an airliner's report: %s", (start) =>
    expect(linesOf(decodePirep(`${start} 1405 F390 MS62 352/49 KT`, NOW))).toMatchObject({
      Where: '56°24′N 16°52′W',
      Height: '39,000 ft',
      Temperature: '-62 °C',
      Wind: 'From 352° at 49 kt',
    })
  );
});

const SAMPLES = [
  CONVECTIVE,
  CWA,
  abroad('SEV ICE FCST FL100/160'),
  pirep('/TB MOD'),
  pirep('/IC LGT'),
];

test('pasted advisories are told apart, from each other and from a METAR', () => {
  const text = [...SAMPLES, 'KDEN 101453Z 18010KT 10SM CLR 10/02 A3001', CONVECTIVE].join('\r\n');
  expect(
    decodePasted(text, NOW)
      .map(({ kind }) => kind)
      .join(' ')
  ).toBe('sigmet cwa sigmet pirep pirep metar sigmet');
});

describe('properties', () => {
  const options = { seed: 14, numRuns: 300 };
  const words = fc.constantFrom(
    ...SAMPLES.join(' ').split(/\s+/),
    'FL',
    '/',
    'BTN',
    '999999',
    'SFC/SFC'
  );

  test('any text decodes, with no invented or broken figure', () => {
    const texts = fc.oneof(
      fc.string(),
      fc.array(words, { maxLength: 40 }).map((all) => all.join(' '))
    );
    fc.assert(
      fc.property(fc.constantFrom('', abroad(''), pirep('/TB ')), texts, (start, text) => {
        const advisory = decodeAdvisory(start + text, NOW);
        expect(advisory.baseFt ?? 0).toBeLessThanOrEqual(advisory.topFt ?? Infinity);
        for (const report of [advisory, decodePirep(start + text, NOW)]) {
          expect(Object.values(linesOf(report)).join()).not.toMatch(/NaN|undefined|Infinity/);
        }
      }),
      options
    );
  });

  test('case, spacing and line breaks change nothing', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...SAMPLES),
        fc.constantFrom('  ', '\r\n', '\t', '\u00a0'),
        (raw, gap) => {
          const decode = raw.includes('/OV') ? decodePirep : decodeAdvisory;
          const typed = raw.toLowerCase().replace(/\s/g, gap);
          expect({ ...decode(typed, NOW), raw }).toEqual(decode(raw, NOW));
        }
      ),
      options
    );
  });
});
