import { expect, test } from 'vitest';
import { headline, plainText, statusText } from '../../src/notams';
import { domestic, icao, NOW, wording } from './notices';

test.each([
  [
    'RWY 08/26 CLSD EXC TAX DLY 0400-1000',
    'Runway 08/26 closed except for taxiing. Applies daily 04:00–10:00Z.',
  ],
  ['NAV ILS RWY 35L GP U/S', 'ILS runway 35L glide path out of service.'],
  ['NAV VOR U/S', 'VOR out of service.'],
  [
    'AD AP TKOF MINS RAISED. CTC 30 MIN PRIOR AT ORLANDO FL',
    'Airport: takeoff minimums raised. Contact 30 minutes prior at Orlando FL.',
  ],
  ['AIRSPACE UAS AT 262405N089282W', 'Airspace: drones at 262405N089282W.'],
  [
    'AIRSPACE R2601A ACT DUE TO MIL ACT',
    'Airspace: restricted area R-2601A active due to military activity.',
  ],
  ['NAV ACT VORTAC NOT MNT', 'ACT VORTAC not monitored.'],
  [
    'TWY SS BTN TWY NE AND TWY A NE SIDE CLSD',
    'Taxiway SS between taxiway NE and taxiway A northeast side closed.',
  ],
  [
    'OBST CRANE (ASN UNKNOWN) 395100N1043000W (.4NM SE MSL) 5600FT (180FT AGL) FLAGGED',
    'Obstacle: crane 39°51′00″N 104°30′00″W (0.4 nm southeast of MSL), top 5,600 ft above sea level (180 ft above ground), flagged.',
  ],
  [
    'IAP DANE COUNTY RGNL, MADISON, WI. VOR RWY 14, AMDT 1... MDA 1400/HAT 540. HOLD AT SQUID.',
    'Instrument approach: Dane County Regional, Madison, WI. VOR runway 14, amendment 1. Minimum descent altitude 1,400 ft (540 ft above touchdown). Hold at SQUID.',
  ],
])('%s in plain English', (message, expected) =>
  expect(plainText(domestic(message))).toBe(expected)
);

test.each([
  [
    'RWY 08/26 CLSD EXC TAX DLY 1000-2100',
    'Runway 08/26 closed until 14:00 local, except for taxiing',
  ],
  ['AD AP CLSD DLY 1400-2100', 'Airport closed from 07:00 local'],
  [
    'RWY 08/26 W 1000FT CLSD DLY 1000-2100',
    'Runway 08/26 partly closed (west 1,000 ft) until 14:00 local',
  ],
  ['RWY 16R FICON 3/3/2 100 PCT DRY SN', 'Runway 16R condition codes 3/3/2'],
  [
    'OBST TOWER LGT (ASR 1000001) 395100N1043000W (2NM N DEN) 5600FT (180FT AGL) U/S',
    'Tower with its light out, 180 ft above ground, 2 nm north of DEN',
  ],
])('the headline of %s', (message, expected) =>
  expect(headline(domestic(message), wording, NOW)).toBe(expected)
);

test('a headline does not state a doubtful closure as a fact', () => {
  expect(headline(icao('STENGT', { code: 'QFALC' }), wording, NOW)).toBe(
    'Airport may be closed: read the notice'
  );
});

test('the status gives both clocks, and marks an estimate', () => {
  const status = (times) => statusText(domestic('TWY A CLSD', { times }), wording, NOW);
  expect(status('2701060000-2701062100EST')).toBe(
    'In force now, until 21:00Z (14:00 local), estimated'
  );
  expect(status('2701061400-PERM')).toBe('From 14:00Z (07:00 local) until further notice');
});
