import { describe, expect, test } from 'vitest';
import { notamRecordSchema } from '../../src/api/briefing';
import {
  decodeNotam,
  digest,
  groupByType,
  looksLikeNotam,
  MAX_NOTAM_LENGTH,
  notamFromRecord,
  notamToRecord,
  obstacleOf,
  splitNotams,
} from '../../src/notams';
import { at, domestic, icao, NOW } from './notices';

const part = (number, words) =>
  `!FDC 7/0002 ZDV PART ${number} OF 2 CO..AIRSPACE ELBERT, CO..TEMPORARY\n FLIGHT\n${words}\n2701061500-2701062300\nEND PART ${number} OF 2`;
const PARTS = [
  part(1, 'RESTRICTIONS WI AN AREA DEFINED AS 4NM'),
  part(2, 'RADIUS OF 391000N1043000W.'),
];
const JOINED =
  'CO..AIRSPACE ELBERT, CO..TEMPORARY FLIGHT RESTRICTIONS WI AN AREA DEFINED AS 4NM RADIUS OF 391000N1043000W.';

describe('formats', () => {
  test('a domestic notice, however it is typed', () => {
    expect(
      decodeNotam(' !den 01/002  den rwy 08/26\r\nclsd 2701060000 - 2701080000est\n', NOW)
    ).toMatchObject({
      id: '01/002',
      location: 'DEN',
      body: 'RWY 08/26 CLSD',
      effectiveFrom: at('01-06T00:00'),
      effectiveTo: at('01-08T00:00'),
      estimatedEnd: true,
    });
  });

  test('an ICAO notice with look-alike items in its text', () => {
    expect(
      icao('SEE POINT C) AND POINT F) PARKING\nF) SFC G) 2000FT AMSL', { to: 'PERM' })
    ).toMatchObject({
      id: 'A0101/27',
      location: 'EGTE',
      body: 'SEE POINT C) AND POINT F) PARKING',
      effectiveTo: undefined,
      limits: { lower: 'SFC', upper: '2000FT AMSL' },
    });
  });

  test("a notice copied from the FAA's web listing", () => {
    const listed =
      '01/010 (A0101/27) - RWY 08/26 CLSD. 06 JAN 00:00 2027 UNTIL 10 JAN 00:00 2027 ESTIMATED.\nCREATED: 05 JAN 12:00 2027';
    expect(splitNotams(`${listed}\n${listed}`)).toEqual([listed, listed]);
    expect(decodeNotam(listed, NOW)).toMatchObject({
      id: '01/010',
      body: 'RWY 08/26 CLSD',
      effectiveTo: at('01-10T00:00'),
      estimatedEnd: true,
    });
  });

  test('an airport whose identifier is a keyword', () => {
    expect(decodeNotam('!ABQ 01/001 SVC RWY 08/26 CLSD', NOW)).toMatchObject({
      location: 'SVC',
      body: 'RWY 08/26 CLSD',
    });
  });

  test('parts are joined without their repeated headings', () => {
    expect(decodeNotam(PARTS.join('\n'), NOW)).toMatchObject({ body: JOINED, parts: undefined });
    expect(decodeNotam(PARTS[1], NOW).parts).toEqual({ held: [2], of: 2 });
  });

  test("the FAA's fields win over the text", () => {
    const known = { id: '01/099', start: NOW, end: null };
    expect(decodeNotam(domestic('AD AP CLSD').text, NOW, known)).toMatchObject({
      id: '01/099',
      effectiveFrom: NOW,
      effectiveTo: undefined,
    });
  });

  test.each(['2701060000-2713080000', '2701060000-2601080000'])(
    'a faulty end, %s, does not lift a closure',
    (times) => {
      expect(digest([domestic('AD AP CLSD', { times })], NOW)).toHaveLength(1);
    }
  );

  test('an oversized notice is refused, and may be a closure', () => {
    const notam = domestic('X'.repeat(MAX_NOTAM_LENGTH));
    expect(notam.refused).toContain('100,000');
    expect(notam.closures).toMatchObject([{ subject: 'unknown', applies: 'mayApply' }]);
  });
});

describe('meaning', () => {
  test.each([
    ['TWY A CLSD', 'CLOSURE'],
    ['AD AP PPR 303-555-0100', 'RESTRICTION'],
    ['AIRSPACE R2601A ACT SFC-12499FT', 'RESTRICTION'],
    ['RWY 08 PAPI U/S', 'RUNWAY'],
    ['NAV ILS RWY 35L GP U/S', 'NAVAID'],
    ['AIRSPACE PJE WI AN AREA DEFINED AS 3NM RADIUS OF DEN', 'AIRSPACE'],
    ['OBST TOWER LGT (ASR 1000001) U/S', 'OBSTACLE'],
    ['SVC TWR CLSD', 'OTHER'],
    [
      'IAP DENVER INTL, DENVER, CO. ILS RWY 8, AMDT 2... NA WHEN RWY 8 CLSD. CRANE 90FT AGL',
      'OTHER',
    ],
  ])('%s is %s', (message, type) => expect(domestic(message).type).toBe(type));

  test('an obstacle has its height and position', () => {
    const notam = domestic(
      'OBST CRANE (ASN UNKNOWN) 395100N1043000W (1.1NM SE DEN) 5600FT (180FT AGL) NOT LGTD'
    );
    expect(obstacleOf(notam)).toEqual({
      kind: 'CRANE',
      position: { lat: 39.85, lon: -104.5 },
      relativePosition: '1.1NM SE DEN',
      topFtMsl: 5600,
      heightFtAgl: 180,
      unlit: true,
    });
  });

  test.each([
    ['RWY 08/26 REDL U/S', 'lighting'],
    ['NAV VOR U/S', 'navaid'],
    ['AD AP 100LL FUEL NOT AVBL', 'fuel'],
    ['SVC ATIS NOT AVBL', 'service'],
  ])('%s is a %s outage', (message, of) => expect(domestic(message).outage.of).toBe(of));
});

describe('records', () => {
  const record = {
    id: '1',
    location: 'KDEN',
    type: 'CLOSURE',
    effectiveFrom: '2027-01-06T00:00:00Z',
  } as const;

  test('a notice comes back whole', () => {
    const notam = domestic('RWY 08/26 CLSD EXC TAX DLY 0400-1000');
    expect(notamFromRecord(notamRecordSchema.parse(notamToRecord(notam)), NOW)).toEqual(notam);
  });

  test.each([
    ['RWY 08/26 CLSD', { subject: 'runway', applies: 'closed' }],
    ['Runway 8/26 closed for repairs.', { runwayEnds: ['08', '26'], applies: 'closed' }],
    ['No landings today', { applies: 'mayApply' }],
  ])('a closure whose text is only "%s"', (text, closure) => {
    expect(notamFromRecord({ ...record, text }, NOW)).toMatchObject({
      type: 'CLOSURE',
      closures: [closure],
    });
  });

  test('a record keeps its type', () => {
    expect(notamFromRecord({ ...record, type: 'OBSTACLE', text: 'Something tall' }, NOW).type).toBe(
      'OBSTACLE'
    );
  });
});

describe('the digest', () => {
  const idsOf = (...notams) => digest(notams, NOW).map(({ id }) => id);

  test('puts closures, then restrictions, first, and the newest first within a type', () => {
    const listed = digest(
      [
        domestic('OBST CRANE 100FT AGL', { id: '01/001' }),
        domestic('AD AP PPR', { id: '01/002' }),
        domestic('TWY A CLSD', { id: '01/003' }),
        domestic('TWY B CLSD', { id: '01/004', times: '2701060100-PERM' }),
        domestic('TWY C CLSD', { id: '01/005', times: '2701050000-2701061200' }),
      ],
      NOW
    );
    expect(
      groupByType(listed).map(({ type, notams }) => `${type} ${notams.map(({ id }) => id)}`)
    ).toEqual(['CLOSURE 01/004,01/003', 'RESTRICTION 01/002', 'OBSTACLE 01/001']);
  });

  test('applies replacements and cancellations, at their own place only', () => {
    const old = icao('RWY 08/26 CLSD');
    expect(idsOf(old, icao('RWY 08 CLSD', { heading: 'A0102/27 NOTAMR A0101/27' }))).toEqual([
      'A0102/27',
    ]);
    expect(idsOf(icao('CNL', { heading: 'A0102/27 NOTAMC A0101/27' }), old)).toEqual([]);
    expect(idsOf(icao('CNL', { heading: 'A0102/27 NOTAMC A0101/27', place: 'LFPG' }), old)).toEqual(
      ['A0101/27']
    );
  });

  test('shows twins once, and keeps notices that differ in their times', () => {
    const twin = (to) => icao('DEN RWY 08/26 CLSD', { place: 'KDEN', to });
    expect(idsOf(twin('2701080000'), domestic('RWY 08/26 CLSD'))).toEqual(['01/010']);
    expect(idsOf(twin('2701090000'), domestic('RWY 08/26 CLSD'))).toHaveLength(2);
  });

  test('joins parts that came separately', () => {
    const parts = PARTS.map((text) => decodeNotam(text, NOW)).reverse();
    expect(digest(parts, NOW)).toMatchObject([
      { body: JOINED, type: 'RESTRICTION', parts: undefined },
    ]);
  });
});

describe('pasted text', () => {
  test('is cut at each heading, with parts kept together', () => {
    const notices = [
      domestic('TWY A CLSD').text,
      icao('REF NOTAM A0001/27. AD CLSD').text,
      PARTS.join('\n'),
    ];
    expect(splitNotams(notices.join('\n\n'))).toEqual(notices);
    expect(splitNotams('RWY 08 CLSD\n\nTWY A CLSD')).toEqual(['RWY 08 CLSD', 'TWY A CLSD']);
  });

  test('is told from weather reports', () => {
    const texts = [
      icao('AD CLSD').text,
      'rwy 8 clsd',
      'KDEN 061153Z 18010KT 10SM CLR 01/M05 A3001',
      'hello',
    ];
    expect(texts.map(looksLikeNotam)).toEqual([true, true, false, false]);
  });
});
