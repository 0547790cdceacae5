import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { brief } from '../../src/briefing';
import { documentOf, documentText } from '../../src/export';
import { readSaved, toSaved } from '../../src/history';
import { decodeNotam, readMarkOf, unreadSpans } from '../../src/notams';
import { markableIn } from '../../src/verdict';
import { HUB, metar, notam, NOW, requestOf, snapshotOf, verdictOf } from './cases';

// All wordings are model-labelled, for a field whose only runway is 09/27.
const verdictFor = (message, options) => verdictOf({ notams: [notam(message)] }, options).goNoGo;

const ROUTINE = [
  'RWY 09 PAPI U/S',
  'RWY 09 PAPI UNUSABLE BEYOND 7DEG LEFT AND RIGHT OF CL',
  'RWY 09 TOUCHDOWN ZONE LGT U/S',
  'AD AP HYDRANT FUEL NOT AVBL',
  'RWY 09 HLDG PSN SIGN AT TWY B LEFT SIDE LGT U/S',
  'RWY 09/27 CL MARKINGS FADED',
  'RWY 09/27 SAFETY AREA NOT STD N EDGE',
  'RWY 09 ALS U/S EXC LOW INTST',
  'RWY 09/27 WIP SWEEPING',
  'RWY 27 THR DISPLACED 300FT',
  'RWY 09 FICON 5/5/5 100 PCT WET DEICED LIQUID OBS AT 2703101400',
  'RWY 09/27 WET WITH LESS THAN 1/10 INCH STANDING WATER',
  'RWY 09 RSC DRY RCR 23',
  'RWY 09/27 CLSD TO ACFT WINGSPAN MORE THAN 118FT',
  'RWY 09/27 CLSD TO HEL',
  'RWY 09 RIGHT TFC PATTERN',
  'RWY 09/27 CLOSURE CANCELLED',
  'AD AP CLSD TO CHARTER ACFT MORE THAN 40000LB',
  'AD AP ABN U/S',
  'AD AP SELF SERVE 100LL FUEL NOT AVBL',
  'AD AP FIXED BASE OPR CLSD',
  'AD AP BIRD ACT INCREASED',
  'AD AP PPR FOR MIL ACFT',
];

test.each(ROUTINE)('"%s" is GO', (message) => expect(verdictFor(message)).toBe('GO'));

test('an unknown word anywhere in a routine notice never leaves it GO', () => {
  const unknown = fc.stringMatching(/^[QXZ]{2}[A-Z]{2,6}$/);
  fc.assert(
    fc.property(fc.constantFrom(...ROUTINE), unknown, fc.nat(), (message, word, place) => {
      const words = message.split(' ');
      words.splice(1 + (place % words.length), 0, word);
      expect(verdictFor(words.join(' '))).not.toBe('GO');
    }),
    { seed: 26, numRuns: 600 }
  );
});

test.each([
  'RWY 09 PAPI U/S DUE TO VANDALISM',
  'AD AP ABN U/S CTC JONES AVIATION 555-0100',
  'AD AP BIRD ACT INCREASED SNOW GEESE',
  'AD AP BIRD ACT INCREASED EUROPEAN STARLINGS',
  'AD AP ALL SFC WIP WEED CONTROL',
  'RWY 09/27 WIP DITCH CLEANING ADJ N SIDE',
  'TWY A CLSD DUE TO SINKHOLE',
  'TWY A BTN RWY 09/27 AND TWY B SUBSIDING',
  'SVC TWR CLSD MNT CTAF 118.5',
  'SVC CUSTOMS AVBL FOR PRIVATE FLT 0800-1800',
  'GBAS CAT I RWY 09 AND RWY 27 U/S',
  'AIRFIELD MANAGEMENT CLSD FOR FED HOLIDAY',
  'NAV ILS RWY 09 U/S. DO NOT USE',
  'TWY A CLSD. AVBL PPR 30MIN',
  'ODP TEST FIELD, TEST, KS. TAKEOFF MINIMUMS, AMDT 2... RWY 09, CRANE 900FT FROM DER',
])('a free slot or another subject leaves "%s" GO', (message) =>
  expect(verdictFor(message)).toBe('GO')
);

test.each([
  'RWY 09/27 LGT TOWER FALLEN ON RWY',
  'RWY 09/27 WIP EXCAVATION AT MIDFIELD',
  'RWY 09/27 CHANGED TO TWY B',
  'RWY 09/27 NOW 600FT X 40FT',
  'RWY 09 THR DISPLACED 3800FT',
  'RWY 09/27 FROM THR TO TWY B CLSD',
  'RWY 09/27 WIDTH 15FT',
  'RWY 09/27 NOT AVBL FOR SPECIAL VFR SORTIES',
  'RWY 09/27 LGT AND SFC DAMAGED',
  'RWY 09/27 REDL U/S LAST 2500FT UNUSABLE',
  'RWY 09/27 MARKINGS REMOVED NOW TWY',
  'RWY 09/27 FICON NIL',
  'RWY 09/27 CLSD TO TGL AND LDG',
  'TWY B FLOODED WATER COVERS RWY 09/27',
  'SVC TWR CLSD PPR REQUIRED',
  'CUSTOMS RAID IN PROGRESS. DEPARTURES HELD',
  'RWY 09/27 FICON PLOWED 20FT WID REMAINDER 18IN DRY SN',
  'RWY 09/27 RCR 09 LSR',
  'RWY 09 PAPI U/S DUE TO ACFT CRASH',
  'RWY 09/27 CLSD FOR HEL TRAINING',
  'RWY 09/27 CLSD TO ALL TFC FOR AIRSHOW',
  'RWY 09/27 CLSD TO NON MIL ACFT',
  'AD AP ABN U/S DUE TO STORM, FIELD UNDER WATER',
  'AD AP FBO CLSD NO TRANSIENT ACFT',
  'AD AP PPR FM FBO',
  'TWY A CLSD. RWY 09/27 TORN UP',
  'TWY A WIP EXTENDS ONTO RWY 09/27',
  'APRON MAIN RAMP FULL ALL ARR DIVERT',
  'OBST CABLE STRUNG ACROSS RWY 09/27',
  'CONTACT THE OPERATOR BEFORE FLIGHT',
  'RWY 09 PAPI U/S CTC AP MANAGER BEFORE FLYING IN',
  'TWY A CLSD. VISITORS WILL BE TURNED AWAY',
  'TWY A CLSD DUE TO SINKHOLE IN RWY 09/27',
  'TWY A CLSD NO ACCESS TO OR FM RWY 09/27',
  'SVC TWR CLSD. PILOTS MUST OBTAIN PERMISSION BEFORE USING AP',
  'NAV VOR U/S. VFR FLT PROHIBITED',
  'SVC ATC UNABLE TO ACCEPT VFR TFC',
  'SVC TWR CLSD NO VFR OPS PERMITTED',
  'SVC CUSTOMS STRIKE, VISITING ACFT TURNED AWAY',
  'TRIGGER NOTAM AIP SUP 12/27. VFR FLIGHTS PROHIBITED',
  'TWY B AND ADJ RWY 09/27 FLOODED',
  'TWY B WASHED OUT ALONG WITH RWY 09/27',
  'NAV ILS RWY 09 U/S DUE TO RWY 09/27 CLOSURE',
  'RWY 09/27 25 PCT 4FT DRIFTS',
  'RWY 09 FICON 10 PCT 18IN DRY SN',
  'NAV ILS U/S DUE TO RWY EXCAVATION',
  'OBST CRANE 140FT (120FT AGL) NO DEP ALLOWED',
  'AD AP RDO ALTIMETER UNREL. AP NOT AVBL TO TRANSIENT',
  'IAP TEST FIELD, TEST, KS. RNAV (GPS) RWY 27, AMDT 4... PROCEDURE NA. RUNWAY BEING DEMOLISHED',
])('"%s" is CAUTION', (message) => expect(verdictFor(message)).toBe('CAUTION'));

test.each([
  'AD AP CLSD TO GA',
  'AD AP CLSD TO SUPPORT FIRE FIGHTING OPS',
  'AD AP CLSD CTC AP MGR 555-0100',
  'RWY 09/27 CLSD EXC XNG TWY C, D',
  'RWY 09/27 RCR 04 IR',
  'NAV ILS RWY 09 U/S. RWY 09/27 UNUSABLE',
  'IAP TEST FIELD, TEST, KS. RNAV (GPS) RWY 27, AMDT 4... PROCEDURE NA. RWY 09/27 NOT AVBL',
])('"%s" is NO_GO', (message) => expect(verdictFor(message)).toBe('NO_GO'));

test.each([
  'RWY 09/27 REDL OBSC BY SN',
  'RWY 09/27 REDL MISSING',
  'SVC PCL ALL U/S',
  'RWY 09/27 RWY LGT PCL U/S',
])('"%s" matters only at night', (message) => {
  const night = { at: Date.parse('2027-03-11T04:00Z') };
  expect([verdictFor(message), verdictFor(message, night)]).toEqual(['GO', 'CAUTION']);
});

test('unread words about another runway than the best are a note', () => {
  const given = { airport: HUB, metar: metar('27010KT 10SM CLR') };
  const { reasons } = verdictOf({ ...given, notams: [notam('RWY 18/36 BUCKLED')] });
  expect(reasons.map(({ level, source }) => [level, source])).toEqual([['NOTE', 'notam']]);
});

test('unread words are found in the text as it was published', () => {
  const text =
    '!TST 03/001 TST AD AP abn u/s and goats\n  loose. WDI U/S. Goats loose\n2703100000-PERM';
  const marked = unreadSpans(decodeNotam(text, NOW)).map(({ start, end }) =>
    text.slice(start, end)
  );
  expect(marked).toEqual(['goats\n  loose', 'Goats loose']);
});

test.each(['AD AP CLSD', 'AD AP CLSD TO TRANSIENT', 'RWY 18/36 CLSD'])(
  'two notices of "%s" that join are one reason',
  (message) => {
    const notams = ['2703100000-2703101600', '2703101600-2703110000'].map((times) =>
      notam(message, times)
    );
    const { reasons } = verdictOf({ airport: HUB, notams });
    expect(reasons).toMatchObject([
      { text: expect.stringContaining('00:00Z'), evidence: { notams: { length: 2 } } },
    ]);
  }
);

describe('a mark as read', () => {
  const markOf = (text) => readMarkOf(decodeNotam(text, NOW));
  const briefed = (notams, marked = notams) =>
    brief(snapshotOf({ notams }), { ...requestOf(), readNotices: marked.map(markOf) });

  test.each(['AD AP PPR 555-0100', 'RWY 09/27 BUCKLED'])('makes a note of "%s"', (message) => {
    const notams = [notam(message)];
    expect(markableIn(briefed(notams, []).verdict)).toHaveLength(1);
    expect(briefed(notams).verdict).toMatchObject({
      goNoGo: 'GO',
      reasons: [{ level: 'NOTE', text: expect.stringContaining('You marked this as read') }],
    });
  });

  test('lapses when the text changes', () => {
    const text = notam('AD AP PPR 555-0100');
    expect(briefed([text.replace('PPR', '48HR PPR')], [text]).verdict.goNoGo).toBe('CAUTION');
  });

  test.each([
    ['AD AP CLSD', undefined, 'NO_GO'],
    ['AD AP CLSD', '2703101700-2703110000', 'CAUTION'],
    ['RWY 09 FICON 2/2/2 100 PCT SLUSH', undefined, 'CAUTION'],
    ['RWY 09 FICON 2/2/2 100 PCT SLUSH AND GOATS', undefined, 'CAUTION'],
  ])('does not lift "%s" (%s)', (message, times, goNoGo) =>
    expect(briefed([notam(message, times)]).verdict.goNoGo).toBe(goNoGo)
  );

  test('is kept with a saved briefing, without those of other airports, and is printed', () => {
    const text = notam('AD AP PPR 555-0100');
    const { summary, content } = toSaved(briefed([text], [text, '!XYZ 03/001 XYZ AD AP PPR']), NOW);
    const { snapshot, request } = readSaved(JSON.parse(JSON.stringify({ ...summary, ...content })));
    expect(request.readNotices).toEqual([markOf(text)]);
    const reopened = brief(snapshot, { ...requestOf(), ...request });
    expect(reopened.verdict.goNoGo).toBe('GO');
    expect(documentText(documentOf(reopened))).toMatch(/You marked this as read[^]*Marked as read/);
  });
});
