import { expect, test } from 'vitest';
import { decodePasted } from '../../src/pasted';
import { decodeTfr, describeExtent, describeHeights, describeTimes } from '../../src/tfrs';
import { BASE_UNITS } from '../../src/units';
import { metar, NOW, tfr, verdictOf } from '../verdict/cases';

const wording = { units: BASE_UNITS };
const page = (
  areas,
  {
    from = 'March 10, 2027 at 1400 UTC',
    to = 'March 10, 2027 at 2200 UTC',
    barred = 'No pilots may operate an aircraft',
  } = {}
) => `NOTAM Number :\tFDC 7/2468
Issue Date :\tMarch 08, 2027 at 0912 UTC
Location :\tSAMPLE, Kansas near SAMPLE VORTAC (SMP)
Beginning Date and Time :\t${from}
Ending Date and Time :\t${to}
Reason for NOTAM :\tTemporary flight restrictions for VIP Movement
Type :\tVIP
Affected Area(s)\tTop
${areas}
Operating Restrictions and Requirements\tTop
${barred} in the areas covered by this NOTAM (except as described).
Authority:\tTitle 14 CFR section 99.7`;
const ring = (nm, times) => `Airspace Definition:
Center:\tOn the SAMPLE VORTAC (SMP) 090 degree radial at 4 nautical miles. (Latitude: 38º02'00"N, Longitude: 98º00'00"W)
Radius:\t${nm} nautical miles
Altitude:\tFrom the surface up to and including 17999 feet MSL
Effective Date(s):
${times}`;
const hours = (from, to) =>
  `From March 10, 2027 at ${from} UTC (March 10, 2027 at 0800 CST)\nTo March 10, 2027 at ${to} UTC`;
const RINGS = page(
  `Area A\n${ring(30, hours(1400, 2200))}\nArea B\n${ring(10, hours(1800, 2000))}`
);
const worded = (one) =>
  one.areas.map((area) =>
    [
      describeExtent(area, one),
      describeHeights(area, wording),
      describeTimes(area, wording, NOW),
    ].join('. ')
  );

test("the FAA's web page gives each area its own size, heights and times", () => {
  const items = decodePasted(`${RINGS}\n${metar('27006KT 10SM CLR')}`, NOW);
  expect(items).toMatchObject([
    { tfr: { id: '7/2468', name: 'Sample, Kansas', barred: 'everyone', extent: 'drawn' } },
    { kind: 'metar' },
  ]);
  expect(worded(items[0].tfr)).toEqual([
    '30 nm radius of 38°02′N 98°00′W. Surface to 17,999 ft MSL. In effect until 22:00Z',
    '10 nm radius of 38°02′N 98°00′W. Surface to 17,999 ft MSL. From 18:00Z until 20:00Z',
  ]);
  expect(verdictOf({ tfrs: [RINGS] }).goNoGo).toBe('NO_GO');
});

test('a page with corners and daily hours, for drones', () => {
  const text = page(
    `Airspace Definition:
Region bounded by:
Latitude:\tLongitude:\tFRD:
From:\t38º00'00"N\t98º00'00"W\tSMP090004
To:\t38º10'00"N\t98º00'00"W\tSMP020010.8
To:\t38º10'00"N\t97º50'00"W\tSMP050015.5
To:\t38º00'00"N\t98º00'00"W\tSMP090004
Altitude: From and including 500 feet AGL up to and including FL(180)
Effective Date(s):
In UTC:
1300 to 0100 UTC Daily starting March 9 and ending March 14.`,
    {
      from: 'March 09, 2027 UTC 1300-0100 Daily',
      to: 'March 14, 2027 UTC',
      barred: 'No UAS operations are authorized',
    }
  );
  const read = decodeTfr(text, NOW);
  expect(read.barred).toBe('drones');
  expect(worded(read)).toEqual([
    expect.stringMatching(
      /^About 7\.9 nm east to west by 10 nm north to south, around 38°05′N 97°55′W. 500 ft AGL to FL180. In effect until 11 Mar 01:00Z, and again at times until 14 Mar 01:00Z$/
    ),
  ]);
});

test('a centre is also placed from the navaid that the notice names', () => {
  const read = decodeTfr(tfr().replace('0980000W', '0980000W (SMP270012.5)'), NOW);
  expect(describeExtent(read.areas[0], read)).toBe(
    '3 nm radius of 38°00′N 98°00′W, 12.5 nm from SMP on its 270° radial'
  );
});
