import { describe, expect, test } from 'vitest';
import { destination } from '../../src/geo';
import { briefRoute, resolvePoints, routeMarks, routeSnapshotSchema } from '../../src/planning';
import { failedReply, snapshotFromTexts } from '../../src/sources';
import { HOUR, MINUTE, toIso } from '../../src/time';
import { directory } from '../planning/fixtures';
import { judgeSnapshot, metar, NOW, requestOf, snapshotOf, STRIP } from '../verdict/cases';
import { area, NONE, repliesOf, square } from './cases';

const STORMS = 'CONVECTIVE SIGMET 1C VALID UNTIL 1655Z KS AREA TS';
const sigmet = (body, westNm = 0, more = {}, place = STRIP) => ({
  sigmet: [area(body, square(place, westNm), NOW, more)],
});
const cwa = (body) => ({
  cwa: [area(`ZKC CWA 101 VALID UNTIL 101655 ${body}`, square(STRIP), NOW)],
});
const gairmet = (hazard, more = {}, place = STRIP) => ({
  gairmet: [area(more.raw ?? 'G-AIRMET MOD', square(place), NOW, { hazard, to: 300, ...more })],
});
const pirep = (rest, { nm = 12, age = 20, place = STRIP, kind = 'UA' } = {}) => ({
  pirep: [
    {
      raw: `TST ${kind} /OV TST/TM 1440/${rest}`,
      observedAt: toIso(NOW - age * MINUTE),
      ...destination(place, 90, nm),
    },
  ],
});

const verdictWith = (records, given, options) =>
  judgeSnapshot({ ...snapshotOf(given), ...repliesOf(records, NOW) }, options);
const levelIn = ({ reasons }) => reasons.find(({ source }) => source in NONE)?.level;

describe('at an airport 1,500 ft high', () => {
  test.each([
    ['inside a convective SIGMET', sigmet(STORMS), 'NO_GO'],
    ['inside one that starts in an hour', sigmet(STORMS, 0, { from: 60, to: 180 }), 'CAUTION'],
    ['inside one that has just ended', sigmet(STORMS, 0, { from: -125, to: -5 }), 'CAUTION'],
    ['inside one that ended long ago', sigmet(STORMS, 0, { from: -200, to: -80 }), undefined],
    ['9 nm from one', sigmet(STORMS, 19), 'CAUTION'],
    ['11 nm from one', sigmet(STORMS, 21), undefined],
    ['in its path', sigmet(`${STORMS} MOV FROM 27025KT`, 50), 'CAUTION'],
    ['behind it', sigmet(`${STORMS} MOV FROM 09025KT`, 50), undefined],
    ['in its path, but too far', sigmet(`${STORMS} MOV FROM 27010KT`, 50), undefined],
    ['in the path of one abroad', sigmet('EMBD TS MOV E 25KT', 50), 'CAUTION'],
    ['under severe icing from 6,500 ft', sigmet('SEV ICE FL065/120'), 'NO_GO'],
    ['under severe icing from 7,000 ft', sigmet('SEV ICE FL070/120'), 'NOTE'],
    [
      "by the feed's heights when the text has none",
      sigmet('SEV TURB', 0, { baseFt: 20000 }),
      'NOTE',
    ],
    ['with no heights at all', sigmet('SEV MTW'), 'NO_GO'],
    ['beside severe icing', sigmet('SEV ICE SFC/FL120', 15), undefined],
    ['with no outline', { sigmet: [area(STORMS, undefined, NOW)] }, 'INCOMPLETE'],
    [
      'within the width of a line',
      { sigmet: [area('LINE TS 30 NM WIDE', square(STRIP, 24).slice(0, 2), NOW)] },
      'NO_GO',
    ],
    ['a CWA for storms, with no hazard in the feed', cwa('AREA SEV EMBD TS'), 'NO_GO'],
    ['a CWA for low cloud', cwa('AREA LIFR CIG BLW 005'), 'CAUTION'],
    ['a CWA that cannot be understood', cwa('SOMETHING NEW'), 'CAUTION'],
    ['a CWA high above', cwa('SEV TURB FL300-FL380'), 'NOTE'],
    ['a CWA at or below a level', cwa('AREA MOD/SEV MTN WAVE AOB FL410'), 'CAUTION'],
    ['a CWA from a level down', cwa('AREA SEV TURB FL200 AND BLW'), 'CAUTION'],
    ['a CWA up to a level', cwa('AREA SEV ICE TO FL180'), 'CAUTION'],
    ['a CWA at or above a level', cwa('AREA SEV TURB AOA FL300'), 'NOTE'],
    ['a CWA that counts from the ground', cwa('AREA SEV TURB BLW 010 AGL'), 'CAUTION'],
    ['a CWA that rules storms out', cwa('AREA HVY PCPN. TS NOT EXP.'), 'CAUTION'],
    [
      'a CWA that leaves storms to a SIGMET',
      cwa('AREA SEV TURB FL300-380. SEE CONVECTIVE SIGMET 4C FOR TS.'),
      'NOTE',
    ],
    ['light chop in heavy rain', pirep('FL030/RM LGT CHOP IN HVY RA'), 'NOTE'],
    ['moderate chop in light rain', pirep('FL030/RM LGT RA MOD CHOP'), 'CAUTION'],
    ['low turbulence', gairmet('TURB-LO', { baseFt: 0, topFt: 8000 }), 'CAUTION'],
    ['high turbulence', gairmet('TURB-HI', { baseFt: 24000, topFt: 39000 }), 'NOTE'],
    ['wind shear', gairmet('LLWS'), 'CAUTION'],
    ['surface wind', gairmet('SFC_WND'), 'CAUTION'],
    ['icing under a clear sky', gairmet('ICE', { topFt: 12000 }), 'NOTE'],
    ['IFR', gairmet('IFR'), 'CAUTION'],
    ['obscured mountains', gairmet('MT_OBSC'), 'NOTE'],
    ['the freezing level', gairmet('FZLVL', { topFt: 4000, line: true }), 'NOTE'],
    ['a snapshot for after the window', gairmet('IFR', { from: 180, to: 540 }), undefined],
    ['an urgent report', pirep('FL030/RM BIRDS', { kind: 'UUA' }), 'CAUTION'],
    ['moderate icing', pirep('FL050/IC MOD RIME'), 'CAUTION'],
    ['light turbulence', pirep('FL050/TB LGT'), 'NOTE'],
    ['severe turbulence high above', pirep('FL100/TB SEV', { kind: 'UUA' }), 'NOTE'],
    ['severe turbulence far above', pirep('FL350/TB SEV', { kind: 'UUA' }), undefined],
    ['low tops, seen from far above', pirep('FL200/SK TOP040'), 'NOTE'],
    ['a band in feet', pirep('FL120/IC MOD RIME 3000-5000'), 'CAUTION'],
    ['a top in feet', pirep('FL120/TB MOD BLO 4000'), 'CAUTION'],
    ['heights in the remarks', pirep('FL150/RM DURC MOD TURB BLO 040'), 'CAUTION'],
    ['height that was lost', pirep('FL120/TB MOD 500FT ALT LOSS'), undefined],
    ['a speed in the remarks', pirep('FL050/RM MOD TURB SLOWED TO 140'), 'CAUTION'],
    ['light below and moderate above', pirep('FL110/TB MOD 100-110 LGT BLO 060'), 'NOTE'],
    ['shear on final, told in the climb', pirep('FL100/RM LOSS OF 20 KT ON FINAL'), 'CAUTION'],
    ['shear that is denied', pirep('FL020/RM LLWS NEG'), 'NOTE'],
    ['freezing rain, which falls', pirep('FL090/WX FZRA'), 'CAUTION'],
    ['a CWA whose top is under the field', cwa('AREA MOD TURB BLW 010'), 'CAUTION'],
    ['a CWA with one hazard low', cwa('AREA SEV ICE FL150-200. LLWS.'), 'CAUTION'],
    ['a CWA with a cause', cwa('AREA SEV TURB FL300-380 DUE TO WIND SHEAR'), 'NOTE'],
    ['moderate turbulence in the climb', pirep('FL190/TB MOD 040-060'), 'CAUTION'],
    ['wind shear with no height', pirep('FLDURD/RM LLWS -15KT'), 'CAUTION'],
    ['a report 26 nm away', pirep('FL050/TB SEV', { nm: 26 }), undefined],
    ['a report 91 minutes old', pirep('FL050/TB SEV', { age: 91 }), undefined],
  ])('%s', (_, records, level) => expect(levelIn(verdictWith(records))).toBe(level));

  test('icing counts with cloud, or for instrument flight; IFR only below the minimums', () => {
    const icing = gairmet('ICE', { topFt: 12000 });
    expect(levelIn(verdictWith(icing, { metar: metar('27006KT 10SM OVC045') }))).toBe('CAUTION');
    expect(levelIn(verdictWith(icing, {}, { minimums: { instrument: true } }))).toBe('CAUTION');
    const minimums = { minCeilingFt: 500, minVisibilitySm: 1 };
    expect(levelIn(verdictWith(gairmet('IFR'), {}, { minimums }))).toBe('NOTE');
  });

  test('each hazard of a CWA is a reason', () => {
    const { reasons } = verdictWith(cwa('AREA MOD TURB AND LLWS BLW 010. SFC WNDS GTS 40KTS'));
    expect(reasons.map(({ hazard }) => hazard).sort()).toEqual([
      'surfaceWind',
      'turbulence',
      'windShear',
    ]);
  });

  test.each([
    ['FL040/IC TRACE RIME', { instrument: true }, 'CAUTION'],
    ['FL040/RM PICKED UP RIME', { instrument: true }, 'CAUTION'],
    ['FL040/IC TRACE RIME', { instrument: true, knownIce: true }, 'NOTE'],
    ['FL040/IC MOD RIME', { instrument: true, knownIce: true }, 'CAUTION'],
    ['FL040/IC TRACE RIME', {}, 'NOTE'],
    ['FL040/IC NEG', { instrument: true }, 'NOTE'],
    ['FL100/IC LGT RIME', { instrument: true }, 'NOTE'],
  ])('%s, for the minimums %o, is %s', (report, minimums, level) =>
    expect(levelIn(verdictWith(pirep(report), {}, { minimums }))).toBe(level)
  );

  test('tops get a note beside a later report of something else', () => {
    const reports = [pirep('FL060/SK OVC020-TOP055/TB NEG', { age: 50 }), pirep('FL030/TB LGT')];
    const { reasons } = verdictWith({ pirep: reports.flatMap((one) => one.pirep) });
    expect(reasons.map(({ text }) => text).join()).toContain('tops 5,500 ft');
  });

  test('a reason says where and until when, and several signs are one reason', () => {
    const verdict = verdictWith({ ...sigmet(STORMS, 13), ...cwa('AREA TS') });
    expect(verdict.reasons).toHaveLength(1);
    expect(verdict.summary).toBe(
      'Center advisory for thunderstorms over the airport, until 10:55 local (16:55Z).'
    );
    expect(verdict.deciding.also[0].text).toBe(
      'SIGMET for thunderstorms 3 nm west, until 10:55 local (16:55Z).'
    );
  });

  test('an area may lie across the 180th meridian', () => {
    const airport = { ...STRIP, lon: 179.95 };
    expect(levelIn(verdictWith(sigmet(STORMS, 0, {}, airport), { airport }))).toBe('NO_GO');
  });

  test('a much later time is not judged by them, and says so', () => {
    const { goNoGo, reasons } = verdictWith(sigmet(STORMS), {}, { at: NOW + 5 * HOUR });
    expect(goNoGo).toBe('GO');
    expect(reasons.map(({ text }) => text).join()).toContain('do not reach this far ahead');
  });

  test.each(Object.keys(NONE))('a failed %s source is never GO', (source) => {
    const snapshot = {
      ...snapshotOf(),
      ...repliesOf({}, NOW),
      [source]: failedReply(source, 'Down.'),
    };
    expect(judgeSnapshot(snapshot).goNoGo).toBe('INCOMPLETE');
  });

  test.each(['AK', 'HI'])(
    'in %s AIRMETs are not checked, and their failure does not count',
    (region) => {
      const { goNoGo, coverage } = judgeSnapshot({
        ...snapshotOf({ airport: { ...STRIP, region } }),
        ...repliesOf({}, NOW),
        gairmet: failedReply('gairmet', 'Down.'),
      });
      expect(goNoGo).toBe('GO');
      expect(coverage.notChecked).toContain('AIRMETs');
      expect(coverage.notChecked).not.toContain('SIGMETs');
    }
  );
});

describe('from Wichita to Omaha at 9,500 ft', () => {
  const ids = ['KICT', 'KOMA'];
  const [start, end] = ids.map((id) => directory.find(id));
  const MIDWAY = { lat: (start.lat + end.lat) / 2, lon: (start.lon + end.lon) / 2 };
  const CLIMB = destination(start, 18, 14);
  const ok = (source) => ({ data: [], status: { source, ok: true } });
  const briefingWith = (records) =>
    briefRoute(
      routeSnapshotSchema.parse({
        version: 1,
        takenAt: toIso(NOW),
        route: {
          id: 'r',
          points: ids,
          aircraftId: 'a',
          departAt: toIso(NOW),
          altitudeFt: 9500,
          tasKt: 120,
        },
        points: resolvePoints(ids, directory, []).points,
        aircraft: { tail: 'N100PF', fuelBurnGph: 9 },
        airports: [start, end].map((airport) =>
          snapshotFromTexts(
            airport,
            { metar: `${airport.id} 101453Z 35005KT 10SM CLR 15/05 A3001` },
            NOW
          )
        ),
        ...Object.fromEntries(['tfr', 'winds', 'terrain'].map((source) => [source, ok(source)])),
        ...repliesOf(records, NOW),
      }),
      requestOf()
    );
  const levelOn = (records) => briefingWith(records).advisories[0]?.level;

  test.each([
    ['storms halfway', sigmet(STORMS, 0, {}, MIDWAY), 'NO_GO'],
    [
      'storms whose advisory ends before the flight is there',
      sigmet(STORMS, 0, { to: 30 }, MIDWAY),
      'CAUTION',
    ],
    ['storms beside the course', sigmet(STORMS, 18, {}, MIDWAY), 'CAUTION'],
    [
      'storms that reach the course in time',
      sigmet(`${STORMS} MOV FROM 27040KT`, 40, {}, MIDWAY),
      'CAUTION',
    ],
    ['storms that come too late', sigmet(`${STORMS} MOV FROM 27015KT`, 40, {}, MIDWAY), undefined],
    ['icing at the cruise', sigmet('SEV ICE FL080/120', 0, {}, MIDWAY), 'NO_GO'],
    ['icing under the cruise', sigmet('SEV ICE FL030/060', 0, {}, MIDWAY), 'NOTE'],
    ['the same icing in the climb', sigmet('SEV ICE FL030/060', 0, {}, CLIMB), 'NO_GO'],
    ['obscured mountains', gairmet('MT_OBSC', {}, MIDWAY), 'CAUTION'],
    ['surface wind far below', gairmet('SFC_WND', {}, MIDWAY), 'NOTE'],
    ['turbulence reported at the cruise', pirep('FL100/TB MOD', { place: MIDWAY }), 'CAUTION'],
    ['turbulence reported far below', pirep('FL040/TB MOD', { place: MIDWAY }), 'NOTE'],
  ])('%s', (_, records, level) => expect(levelOn(records)).toBe(level));

  test('the verdict and the profile show where the storms are', () => {
    const briefing = briefingWith(sigmet(STORMS, 0, {}, MIDWAY));
    expect(briefing.verdict.summary).toMatch(
      /^SIGMET for thunderstorms on the route, 10\d nm from departure/
    );
    const [{ tone, bands }] = routeMarks(briefing).areas;
    expect(tone).toBe('red');
    expect(bands[0].toNm - bands[0].fromNm).toBeCloseTo(21, 0);
  });
});
