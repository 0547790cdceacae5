import { describe, expect, it } from 'vitest';
import { destination, proximityTo } from '../../src/geo';
import {
  activeSpans,
  decodeTfr,
  describeHeights,
  describeTimes,
  startsAtSurface,
  tfrsNear,
  tfrTitle,
} from '../../src/tfrs';
import { toIso } from '../../src/time';
import { BASE_UNITS } from '../../src/units';
import { CENTRE, notice, NOW, read } from './notices';

const centre = { lat: 40, lon: -105 };
const wording = { units: BASE_UNITS, timeZone: 'America/Denver' };
const circle = `5NM RADIUS OF ${CENTRE} (DEN300018.2)`;
const holds = (tfr, course, nm) =>
  tfr.areas.some((area) => proximityTo(area, destination(centre, course, nm)).inside);
const activeOn = (area, from, to) =>
  activeSpans(area, { from: Date.parse(from), to: Date.parse(to) }).map(
    (span) => `${toIso(span.from).slice(8, 16)}/${toIso(span.to).slice(8, 16)}`
  );

describe('outlines', () => {
  it.each([
    circle,
    'A 5 NMR OF 400000N/1050000W OR THE DEN300018.2',
    'a 5 nautical mile radius of 4000N 10500W',
    'A RADIUS OF 5NM CENTERED ON 400000.00N1050000.00W',
    '5NM RADIUS OF 400000N1050000 (DEN300018.2)',
  ])('draws all of "%s" and no more', (area) => {
    const tfr = read(notice(`${area} SFC-9000FT`));
    expect(tfr.extent).toBe('drawn');
    for (let course = 0; course < 360; course += 7) {
      expect([holds(tfr, course, 4.995), holds(tfr, course, 5.03)]).toEqual([true, false]);
    }
  });

  it('turns an arc the stated way', () => {
    const half = (way) =>
      read(
        notice(
          `400500N1050000W THEN ${way} ON A 5 NM ARC CENTERED ON ${CENTRE} TO 395500N1050000W TO THE POINT OF ORIGIN SFC-9000FT`
        )
      );
    expect([90, 270].map((course) => holds(half('CLOCKWISE'), course, 4))).toEqual([true, false]);
    expect([90, 270].map((course) => holds(half('COUNTERCLOCKWISE'), course, 4))).toEqual([
      false,
      true,
    ]);
  });

  it('cuts out what is excluded at every height, and keeps the rest', () => {
    const excluding = (heights) =>
      read(
        notice(
          `${circle} SFC-9000FT; EXCLUDING AN AREA DEFINED AS 1NM RADIUS OF ${CENTRE} ${heights} EFFECTIVE 2701061500 UTC UNTIL 2701061700 UTC`
        )
      );
    expect([0.5, 2].map((nm) => holds(excluding('SFC-9000FT'), 0, nm))).toEqual([false, true]);
    expect(holds(excluding('SFC-6000FT'), 0, 0.5)).toBe(true);
    expect(describeTimes(excluding('SFC-9000FT').areas[0], wording, NOW)).toMatch(/^From 15:00Z/);
  });

  it('gives joined figures the heights that follow them', () => {
    const { areas } = read(notice(`${circle} AND 2NM RADIUS OF 401000N1050000W SFC-FL180`));
    expect(areas.map((area) => describeHeights(area, wording))).toEqual([
      'Surface to FL180',
      'Surface to FL180',
    ]);
  });

  it('reads across the break between two parts', () => {
    const head = (part) =>
      `!FDC 7/0101 ZDV PART ${part} OF 2 CO..AIRSPACE FORT EXAMPLE, CO..TEMPORARY FLIGHT`;
    const tfr = read(
      `${head(1)} RESTRICTIONS WI AN AREA DEFINED AS 5NM\n2701040000-2701200000\nEND PART 1 OF 2\n${head(2)}\nRADIUS OF ${CENTRE} SFC-9000FT\n2701040000-2701200000\nEND PART 2 OF 2`
    );
    expect(tfr.areas[0].circle).toEqual({ ...centre, radiusNm: 5 });
  });

  it.each([
    '400000N1050000W THEN ALONG THE RIVER TO 401000N1050000W TO 401000N1051000W TO POINT OF ORIGIN',
    '2NM EITHER SIDE OF A LINE FROM 400000N1050000W TO 401000N1050000W TO 401000N1051000W',
    '400000N1050000W TO 409900N1050000W TO 401000N1051000W TO 400000N1051000W TO POINT OF ORIGIN',
    '5NM RADIUS OF DEN300018.2',
  ])('says that "%s" was not drawn', (area) => {
    const tfr = read(notice(`${area} SFC-9000FT`));
    expect(tfr).toMatchObject({ extent: 'undrawn', areas: [], barred: 'everyone' });
    expect(tfrsNear([tfr], [{ ...centre, region: 'CO' }], 5)).toEqual([tfr]);
    expect(tfrsNear([tfr], [{ lat: 28, lon: -81, region: 'FL' }], 5)).toEqual([]);
  });

  it('does not pass off one drawn area as the whole notice', () => {
    const tfr = read(notice(`${circle} SFC-9000FT. WI AN AREA DEFINED AS THE CITY LIMITS`));
    expect([tfr.extent, tfr.areas.length]).toEqual(['undrawn', 1]);
  });

  it('lists a nationwide notice everywhere', () => {
    const tfr = read(
      '!FDC 7/0200 FDC SECURITY..SPECIAL SECURITY INSTRUCTIONS FOR STADIUMS. ALL ACFT OPS ARE PROHIBITED WI AN AREA DEFINED AS 3NM RADIUS OF ANY STADIUM. 2701010000-PERM'
    );
    expect(tfr).toMatchObject({ extent: 'general', name: 'Nationwide', reason: 'STADIUMS' });
    expect(tfrsNear([tfr], [{ lat: 28, lon: -81 }], 5)).toEqual([tfr]);
  });
});

describe('heights', () => {
  it.each([
    ['SFC-400FT AGL', 'Surface to 400 ft AGL', true],
    ['SFC-UNL', 'Surface and up, unlimited', true],
    ['UP TO AND INCLUDING 3,000 FT AGL', 'Surface to 3,000 ft AGL', true],
    ['FROM THE SURFACE UP TO BUT NOT INCLUDING FL180', 'Surface to FL180', true],
    ['3500FT MSL-FL180', '3,500 ft MSL to FL180', true],
    ['6000FT-10000FT', '6,000 ft MSL to 10,000 ft MSL', false],
    ['500-2000FT AGL', '500 ft AGL to 2,000 ft AGL', false],
    ['', 'Heights not stated', true],
  ])('reads "%s"', (heights, text, fromDenversGround) => {
    const [area] = read(notice(`${circle} ${heights}`)).areas;
    expect(describeHeights(area, wording)).toBe(text);
    expect(startsAtSurface(area, 5434)).toBe(fromDenversGround);
  });
});

describe('times', () => {
  it('keeps each area to its own periods', () => {
    const { areas } = read(
      notice(
        `${circle} SFC-9000FT EFFECTIVE 2701061100 UTC (0400 LOCAL 01/06/27) UNTIL 2701061400 UTC, AND 2701071000 UTC UNTIL 2701071100 UTC. WI AN AREA DEFINED AS ${circle} SFC-9000FT EFFECTIVE 2701080000 UTC UNTIL 2701080100 UTC`
      )
    );
    expect(areas.map((area) => activeOn(area, '2027-01-01', '2027-02-01'))).toEqual([
      ['06T11:00/06T14:00', '07T10:00/07T11:00'],
      ['08T00:00/08T01:00'],
    ]);
    expect(describeTimes(areas[0], wording, NOW)).toBe(
      'In effect until 14:00Z (07:00 local), and again at times until 7 Jan 11:00Z (7 Jan 04:00 local)'
    );
  });

  it('keeps daily hours across midnight', () => {
    const [area] = read(notice(`${circle} SFC-9000FT`, { tail: 'DLY 1300-0100' })).areas;
    expect(activeOn(area, '2027-01-06', '2027-01-07')).toEqual([
      '06T00:00/06T01:00',
      '06T13:00/07T00:00',
    ]);
  });

  it('counts a weekday both in UTC and locally where the two differ', () => {
    const on = (hours) =>
      read(
        notice(`${circle} SFC-9000FT EFFECTIVE 2701040000 UTC UNTIL 2701200000 UTC TUE ${hours}`)
      ).areas[0];
    expect(activeOn(on('1500-1600'), '2027-01-04', '2027-01-11')).toEqual(['05T15:00/05T16:00']);
    expect(activeOn(on('0100-0200'), '2027-01-04', '2027-01-11')).toEqual([
      '05T01:00/05T02:00',
      '06T01:00/06T02:00',
    ]);
  });

  it('takes hours that it cannot read as all hours', () => {
    const area = { ...read(notice(circle)).areas[0], schedule: 'WHEN THE FLAG FLIES' };
    expect(activeOn(area, '2027-01-06', '2027-01-07')).toEqual(['06T00:00/07T00:00']);
    expect(describeTimes(area, wording, NOW)).toContain('could not be read');
  });
});

describe('who is barred', () => {
  it.each([
    ['UAS FLT OPS', '', 'drones'],
    ['ALL UNMANNED ACFT SYSTEM (UAS) FLT OPS', '', 'drones'],
    ['ALL MANNED AND UNMANNED AIRCRAFT OPERATIONS', '', 'everyone'],
    ['ALL FLT OPS INCLUDING UAS', '', 'everyone'],
    ['UAS FLT OPS', 'VFR FLIGHTS ARE PROHIBITED TOO.', 'everyone'],
    ['ALL ACFT FLT OPS', 'DC SFRA RULES IN 14 CFR 93.335 STILL APPLY.', 'everyone'],
  ])('%s; %s', (subject, tail, barred) => {
    expect(read(notice(`${circle} SFC-400FT AGL`, { subject, tail })).barred).toBe(barred);
  });
});

it('names the kind, place and reason', () => {
  const tfr = read(
    `!FDC 7/0102 ZDV CO..AIRSPACE 9NM SW OF FORT EXAMPLE, CO..TEMPORARY FLIGHT RESTRICTIONS WI AN AREA DEFINED AS ${circle} SFC-9000FT. GAS LEAK. PURSUANT TO 14 CFR SECTION 91.137(A)(1) TEMPORARY FLIGHT RESTRICTIONS ARE IN EFFECT. 2701040000-2701200000EST`
  );
  expect(tfrTitle(tfr)).toBe('Hazard TFR 7/0102, 9 nm SW of Fort Example, CO');
  expect(tfr).toMatchObject({ reason: 'GAS LEAK', barred: 'everyone' });
});

it('refuses text that is no restriction', () => {
  expect(decodeTfr('KDEN 061153Z 18005KT 10SM CLR', NOW)).toMatchObject({ refused: 'unreadable' });
});
