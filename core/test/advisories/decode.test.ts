import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  advisoryLines,
  decodeAdvisory,
  decodePirep,
  lapseText,
  pirepSubject,
} from '../../src/advisories';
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
const AIRMET = `WAUS45 KKCI 101445
SLCT WA 101445
AIRMET TANGO UPDT 2 FOR TURB AND LLWS VALID UNTIL 102100
.
AIRMET TURB...CO
FROM 20N DEN TO 30E PUB TO ALS TO 20N DEN
MOD TURB BLW FL180. CONDS CONTG BYD 21Z.
.
LLWS POTENTIAL...WY
BOUNDED BY CYS-30W LAR-DDY-CYS
LLWS EXP.`;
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
    ['CANCEL CWA 101. AREA OF TS HAS MOVED OUT.', { Cancels: '101' }],
    ['CANCEL CWA 101. AREA TS MOV LTL. TOPS FL400.', { Hazard: 'Thunderstorms' }],
    ['CANCEL CWA 101. NOW FROM 30N DEN-30E DEN-DEN AREA TS.', { Hazard: 'Thunderstorms' }],
    ['AREA TS MOV LITTLE. TOPS FL260-320.', { Tops: '32,000 ft', Movement: 'Moving little' }],
    [
      'AREA FQT MOD TURB AND LLWS BLW 020. SFC WNDS GTS UP TO 40KTS',
      {
        Hazard: 'Frequent moderate turbulence',
        Heights: 'Up to 2,000 ft above the ground',
        Also: 'Low-level wind shear (up to 2,000 ft above the ground); strong surface wind',
        Possible: 'Gusts to 40 kt',
      },
    ],
    [
      'AREA MOD ICE 080-120. CIGS AOB 005.',
      { Heights: '8,000 ft to 12,000 ft', Also: 'IFR conditions' },
    ],
    ['AREA VA TOPS TO 120.', { Hazard: 'Volcanic ash' }],
    ['AREA SFC WNDS MOV FROM 210', { Details: 'Area surface wind moving from 210' }],
    [
      'FROM DEN-30S PUB LINE TS 30 NM WIDE',
      { Where: 'A line 30 nm wide, from DEN to 30 nm south of PUB' },
    ],
    ['30N DEN ISOL TS D25', { Where: 'An area 25 nm across, centered 30 nm north of DEN' }],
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

  test.each([
    ['S OF N52', 'south of 52°N'],
    ['N OF N4330 AND E OF W00415', 'north of 43°30′N and east of 4°15′W'],
    ['N OF LINE N4400 E00300 - N4330 E00600', 'north of line 44°00′N 3°00′E to 43°30′N 6°00′E'],
    ['WI N44 E003 - N43 E006 - N42 E004', 'within 44°N 3°E to 43°N 6°E to 42°N 4°E'],
    ['WI 30NM OF N4400 E00300', 'within 30 nm of 44°00′N 3°00′E'],
  ])('%s is a part of its region', (limits, part) =>
    expect(
      linesOf(decodeAdvisory(abroad(`SEV TURB FCST ${limits} FL100/160 MOV E 100KMH NC`), NOW))
        .Where
    ).toBe(`Part of the Marseille flight information region: ${part}`)
  );

  test('a text AIRMET gives each hazard its own heights', () => {
    expect(linesOf(decodeAdvisory(AIRMET, NOW))).toMatchObject({
      Hazard: 'Moderate turbulence',
      Heights: 'Up to 18,000 ft',
      Also: 'Low-level wind shear',
      Valid: '14:45Z until 21:00Z',
      Where: 'Several areas, as below',
    });
    const calm = 'AIRMET ZULU UPDT 1 FOR ICE AND FRZLVL VALID UNTIL 102100 . NO SGFNT ICE EXP.';
    expect(linesOf(decodeAdvisory(calm, NOW)).Hazard).toBe('None significant');
  });

  test.each([
    [abroad('SEV TURB').replace('101400/101800', '101000/101400'), 'This advisory ended 1 h ago.'],
    ['CONVECTIVE SIGMET 9C VALID UNTIL 2300Z AREA TS', 'This advisory ended 16 h ago.'],
    [pirep('').replace('1448', '1300'), 'Reported 2 h ago, so it does not show the weather now.'],
    [CONVECTIVE, undefined],
    [pirep(''), undefined],
  ])('what is out of date says so: %s', (raw, text) =>
    expect(lapseText(decodePasted(raw, NOW)[0].report, NOW)).toBe(text)
  );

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
    ['/TB LGT BLO 080/SEV 090-110', 'severe turbulence from 9,000 ft to 11,000 ft'],
    ['/RM MOD TURB ON FINAL', 'moderate turbulence'],
    ['/RM LLWS +/-10KT', 'wind shear'],
    ['/RM -15KT AT 300FT', 'wind shear'],
    ['/TB LGT/RM NO WIND SHEAR OR ICE', 'light turbulence'],
    ['/TB MODCHOP/IC NEG', 'moderate turbulence, no icing'],
    ['/TB NEG 110-170 OCNL LGT CHOP 180-230', 'light turbulence from 18,000 ft to 23,000 ft'],
    ['/IC MOD RIME 90-65', 'moderate icing from 6,500 ft to 9,000 ft'],
    ['/IC MOD/RM DURD 110-050', 'moderate icing from 5,000 ft to 11,000 ft'],
    ['/IC MOD/RM DURC 030-050 TOPS 060', 'moderate icing from 3,000 ft to 5,000 ft, tops 6,000 ft'],
    ['/TB MOD/RM SFC TO 4000, SMOOTH ABV', 'moderate turbulence from surface to 4,000 ft'],
    ['/TB NEG ABV 060 MOD BLO', 'moderate turbulence up to 6,000 ft'],
    ['/RM SMOOTH ABV 050, MOD TURB BELOW', 'moderate turbulence up to 5,000 ft'],
    ['/RM MOD TURB BLO 4K', 'moderate turbulence up to 4,000 ft'],
    ['/TB LGT-MOD BLO 60', 'moderate turbulence up to 6,000 ft'],
    ['/TB MOD/RM 200-300 FT ALT DEVIATIONS', 'moderate turbulence'],
    ['/TB MOD/RM LOST 200-300 FT', 'moderate turbulence'],
    ['/TBMOD/ICLGT RIME', 'light icing, moderate turbulence'],
    ['/TB MOD/RM BASES 030-040', 'moderate turbulence'],
    ['/TB MOD UDDF 500-800 FPM', 'moderate turbulence'],
    ['/TB MOD/RM TURB BLW 040', 'moderate turbulence up to 4,000 ft'],
    ['/TB MOD/RM SMOOTH ABV 080', 'moderate turbulence'],
    ['/IC MOD/RM CLEAR ABV 080', 'moderate icing'],
    ['/RM MOD TURB NEG ICE', 'moderate turbulence'],
    ['/RM MOD TURB NEG ABV 080', 'moderate turbulence'],
    ['/RM MOD TURB GUSTS 35-45', 'moderate turbulence'],
    ['/RM LGT TURB BLO 035. MOD-SEV 045-075', 'severe turbulence from 4,500 ft to 7,500 ft'],
    [
      '/RM MOD TURB, LGT RIME 090-110',
      'light icing from 9,000 ft to 11,000 ft, moderate turbulence',
    ],
    ['/RM MTN WAVE +/-20KT', 'mountain waves'],
    ['/WX -FZRA', 'freezing precipitation'],
    ['/TB LGT/RM NO FZRA', 'light turbulence'],
    ['/SK BKN018 TOP026 BKN048 TOP055/IC LGT', 'light icing, tops 5,500 ft'],
    ['/SK BKN040-021/IC LGT/RM FRZLVL 030', 'light icing, tops 4,000 ft, freezing level 3,000 ft'],
    ['/IC LGT/RM ON TOP 080', 'light icing'],
  ])('%s is about %s', (rest, subject) =>
    expect(pirepSubject(decodePirep(pirep(rest), NOW), BASE_UNITS)).toBe(subject)
  );

  test.each([
    ['W/S +/- 10-15 KTS', true],
    ['+/-10-15KT BLW 500 AGL', true],
    ['LOSS OF 20 KT ON FINAL', true],
    ['15 KNOT GAIN SHORT FINAL', true],
    ['LOST 10 TO 15 KTS', true],
    ['LLWS NEG 10KT', true],
    ['LLWS NEG ICE', true],
    ['LLWS NO TURB', true],
    ['+15/-10 ON FINAL', true],
    ['AIRSPEED LOSS 15 ON FINAL', true],
    ['ALT LOSS 50 FEET', false],
    ['NO REPORTS OF LLWS', false],
    ['DID NOT ENCOUNTER ANY WIND SHEAR', false],
    ['LLWS NEG', false],
    ['WS NIL ON FINAL', false],
    ['LLWS NEG TURB NEG', false],
    ['WIND SHEAR NOT ENCOUNTERED', false],
    ['NO W/S', false],
    ['NO SIG LLWS', false],
    ['+/- 15 ON FINAL', true],
    ['+/- 50 FT', false],
    ['NEG LOW LEVEL WIND SHEAR', false],
    ['NO GAIN OR LOSS, WIND 10-15 KTS', false],
  ])('wind shear in %s: %s', (remarks, windShear) =>
    expect(decodePirep(pirep(`/RM ${remarks}`), NOW).windShear).toBe(windShear)
  );

  test.each([
    ['BASES 700 AGL', 'Bases 700 ft above the ground'],
    ['BASES 002 AGL', 'Bases 200 ft above the ground'],
    ['BASES 1,600', 'Bases 1,600 ft'],
    ['B019 T023', 'Bases 1,900 ft tops 2,300 ft'],
    ['LAYER SFC - 300 AGL', 'Layer surface to 300 ft above the ground'],
    ['BTWN FL300-340', 'Between 30,000 ft and 34,000 ft'],
    ['BROKE OUT AT 400', 'Broke out at 400'],
    ['UDDF 500-800 FPM', 'Updrafts and downdrafts 500-800 ft a minute'],
    ['WIND 090 AT 20KT', 'Wind 090 at 20 kt'],
    ['HDG 040 IAS 140', 'HDG 040 IAS 140'],
    ['ON THE 090 RADIAL', 'On the 090 radial'],
    ['RVR 2400 AT 1500Z', 'RVR 2400 at 1500Z'],
    ['FROM D328', 'From D328'],
  ])('no figure in %s is made a wrong height', (remarks, text) =>
    expect(linesOf(decodePirep(pirep(`/RM ${remarks}`), NOW)).Remarks).toBe(text)
  );

  test('a report is never from later today', () =>
    expect(decodePirep(pirep('').replace('1448', '2200'), NOW).observedAt).toBe(
      fromIso('2027-03-09T22:00:00Z')
    ));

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

test.each([
  ['airmet', AIRMET],
  [
    'airmet',
    'AIRMET KSLC 101445 SLCS WA 101445\nAIRMET SIERRA FOR IFR VALID UNTIL 102100\nCIG BLW 010',
  ],
  ['airmet', abroad('MOD ICE FCST FL040/100').replace('SIGMET', 'AIRMET')],
  ['sigmet', 'WST KMKC 101455 CONVECTIVE SIGMET 41C\nVALID UNTIL 1655Z\nKS\n30N ICT\nISOL TS D25'],
  ['cwa', CWA.replace('BYD 1630Z.', '\nBYD 101630Z. CO\nCWSU 101430Z CO')],
  ['pirep', `PIREP APA 101448Z ${pirep('/TB MOD')}`],
])('a pasted %s is one panel, alone and after others', (kind, raw) => {
  const kindsOf = (text) => decodePasted(text, NOW).map((item) => item.kind);
  expect(kindsOf(raw)).toEqual([kind]);
  expect(kindsOf([CWA, raw, raw].join('\n'))).toEqual(['cwa', kind, kind]);
});

test.each([
  'KZWY SIGMET ROMEO 4 VALID 101500/101600 KKCI-\nCANCEL SIGMET ROMEO 3 VALID 101200/101600. TS HAVE WKND.',
  'KZWY SIGMET ROMEO 4 VALID 101500/101600 KKCI-\nNEW YORK OCEANIC FIR CNL\nSIGMET ROMEO 3 VALID 101200/101600.',
  'WSNT01 KKCI 101500\nCANCEL SIGMET ROMEO 3 VALID 101200/101600. TS HAVE WKND.',
  'WSUS05 KKCI 101500\nSLCR WS 101500\nCANCEL SIGMET ROMEO 3. CONDS MSTLY MOD.',
])('a cancellation stays whole: %s', (raw) =>
  expect(decodePasted(`${raw}\n${CWA}`, NOW)).toMatchObject([
    { report: { cancels: { series: 'ROMEO 3' } } },
    { kind: 'cwa' },
  ])
);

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
