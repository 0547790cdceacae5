import { expect, test } from 'vitest';
import { brief } from '../../src/briefing';
import { documentOf } from '../../src/export';
import { requestOf, snapshotOf, STRIP, taf } from './cases';

const resultOf = (groups, { minimums, time = '101453Z', ...given } = {}) =>
  brief(snapshotOf({ metar: `KTST ${time} 27006KT ${groups}`, ...given }), requestOf({ minimums }));
const verdictOf = (...given) => resultOf(...given).verdict;
const groupOf = ({ evidence: { report, span } }) => report.raw.slice(span.start, span.end);

const FINE = '10SM CLR 12/03 A3002';
const LOW_MINIMUMS = { minCeilingFt: 400, minVisibilitySm: 1 };

test.each([
  [`${FINE} RMK AO2 LTG DSNT NE-SE`, 'LTG DSNT NE-SE', 'Lightning in the distance'],
  [`${FINE} RMK TS 15 W MOV E`, 'TS 15 W MOV E', 'Thunderstorm in the distance'],
  ['10SM SCT060CB 22/13 A3002', 'SCT060CB', 'Cumulonimbus'],
  [`${FINE} RMK CBMAM OHD`, 'CBMAM OHD', 'Cumulonimbus'],
  ['7SM CLR 12/12 A3002', '7SM', 'Visibility is down to 7 sm'],
  ['10SM VCFG CLR M05/M05 A3002', 'VCFG', 'Fog has formed near the field'],
  ['10SM BCFG CLR 12/11 A3002', 'BCFG', 'Fog has formed at the field'],
  ['10SM CLR 12/11 A3002 RMK AO2 BCFG', 'BCFG', 'Fog has formed at the field'],
  ['10SM CLR 12/11 A3002 RMK FG BANK NE', 'FG BANK NE', 'Fog has formed near the field'],
  ['10SM CLR M05/M09 A3002 RMK FZFG NE', 'FZFG NE', 'Freezing fog'],
  ['10SM UP OVC060 01/M02 A3002', 'UP', 'Precipitation of unknown type at 1 °C'],
  ['7SM CLR 12/ A3002', '7SM', 'no dew point'],
  ['10SM FEW016 12/11 A3002', 'FEW016', 'A few clouds at 1,600 ft'],
  ['10SM SCT004 12/11 A3002', 'SCT004', 'Scattered cloud at 400 ft'],
  [`${FINE} RMK PK WND 28041/1422`, 'PK WND 28041/1422', 'Peak wind 41 kt at 08:22 local (14:22Z)'],
  [`${FINE} RMK PK WND 28041/22`, 'PK WND 28041/22', 'Peak wind 41 kt at 08:22 local (14:22Z)'],
  [`${FINE} RMK ROTOR CLD NW`, 'ROTOR CLD NW', 'Rotor cloud'],
  [`${FINE} RMK MTN TOPS OBSCD N-E`, 'MTN TOPS OBSCD N-E', 'Mountains are hidden'],
  [`${FINE} RMK FZDZB02E31SNB31E40`, 'FZDZB02E31SNB31E40', 'ended at 08:31 local (14:31Z)'],
  [`${FINE} REFZRA`, 'REFZRA', 'Freezing precipitation ended'],
  ['10SM -DZ OVC050 03/M01 A3002', '-DZ', 'Drizzle at 3'],
  ['10SM OVC010 M04/M08 A3002', 'OVC010', 'A 1,000 ft ceiling at', LOW_MINIMUMS],
])('%s is a caution, on its group', (groups, group, words, minimums) => {
  const { goNoGo, reasons } = verdictOf(groups, { minimums });
  expect([goNoGo, reasons.length]).toEqual(['CAUTION', 1]);
  expect(reasons[0]).toMatchObject({ source: 'metar', text: expect.stringContaining(words) });
  expect(groupOf(reasons[0])).toBe(group);
});

test.each([
  [`${FINE} RMK CB DSIPTD`],
  ['10SM CLR 12/12 A3002'],
  ['9SM CLR 12/12 A3002'],
  ['9999 NSC 12/12 Q1015'],
  ['7SM HZ CLR 25/12 A3002'],
  ['10SM VCFG CLR 18/09 A3002'],
  ['10SM CLR 12/11 A3002 RMK FG DSNT W'],
  ['10SM SCT012 12/08 A3002'],
  ['10SM SCT006 12/10 A3002', LOW_MINIMUMS],
  [`${FINE} RMK PK WND 28030/1422`],
  [`${FINE} RMK PK WND 28041/1356`],
  [`${FINE} RMK FZRAE1356`],
  ['10SM -RA OVC050 04/M01 A3002'],
  ['10SM -SN OVC050 M05/M09 A3002'],
])('%s is GO', (groups, minimums) => {
  expect(verdictOf(groups, { minimums }).reasons).toEqual([]);
});

test('lenticular cloud is only noted', () => {
  expect(verdictOf(`${FINE} RMK ACSL DSNT W`)).toMatchObject({
    goNoGo: 'GO',
    reasons: [{ level: 'NOTE', text: expect.stringContaining('Lenticular') }],
  });
});

test('mist that is lifting is no warning', () => {
  const earlier = 'KTST 101353Z 27006KT 2SM BR CLR 11/11 A3002';
  expect(verdictOf(`7SM CLR 12/12 A3002\n${earlier}`).goNoGo).toBe('GO');
});

test('a stale report, or a flight hours later, has no warning signs', () => {
  const rotor = `${FINE} RMK ROTOR CLD W`;
  const later = { ...requestOf(), at: Date.parse('2027-03-10T19:00Z') };
  expect(brief(resultOf(rotor).snapshot, later).verdict.goNoGo).toBe('GO');
  expect(verdictOf(rotor, { time: '101253Z' }).reasons).toMatchObject([{ topic: 'coverage' }]);
});

test('several signs of one hazard are one reason, which names the other source', () => {
  const { reasons } = verdictOf('10SM VCTS SCT050CB 25/18 A3002 RMK LTG DSNT W CB W', {
    taf: taf('TEMPO 1016/1018 TSRA'),
  });
  expect(reasons).toMatchObject([
    {
      text: 'Thunderstorm nearby now.',
      origin: expect.stringMatching(/^METAR.*also TAF$/),
      also: [{ source: 'taf' }],
    },
  ]);
});

test.each([
  // 7,000 ft at 25 °C is 24 °C over standard, which adds about 120 ft a degree, less the pressure.
  [7000, '25/M05 A3002', {}, 'CAUTION', 9600],
  [7000, 'M05/M15 A3002', {}, 'GO'],
  [7000, '25/M05 A3002', { maxDensityAltitudeFt: 10_000 }, 'GO'],
  [1500, '35/05 A2992', { maxDensityAltitudeFt: 4000 }, 'NO_GO', 4200],
  [1500, 'A2992', { maxDensityAltitudeFt: 4000 }, 'INCOMPLETE'],
  [1500, 'A2992', {}, 'GO'],
])('density altitude at %d ft, %s, %o is %s', (elevationFt, air, minimums, goNoGo, about) => {
  const verdict = verdictOf(`10SM CLR ${air}`, { minimums, airport: { ...STRIP, elevationFt } });
  expect(verdict.goNoGo).toBe(goNoGo);
  if (about) expect(Math.abs(verdict.deciding.value - about)).toBeLessThan(200);
});

test('with no forecast, every output says that it covers now only', () => {
  const [without, withTaf] = [null, taf()].map((one) => documentOf(resultOf(FINE, { taf: one })));
  expect(without.timing).toMatch(/now only$/);
  expect(without.notChecked).toMatch(/^Now only/);
  expect(withTaf.timing).toMatch(/to 18:00Z$/);
  expect(withTaf.notChecked).toMatch(/^Not checked/);
});
