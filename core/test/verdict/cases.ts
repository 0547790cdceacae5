import data from '../../data/airports.json';
import { openDirectory } from '../../src/airports';
import { snapshotFromTexts } from '../../src/sources';
import { BASE_UNITS } from '../../src/units';
import { decodeSnapshot, judge } from '../../src/verdict';

const directory = openDirectory(data);

export const NOW = Date.parse('2027-03-10T15:00:00Z');
export const MINIMUMS = {
  minCeilingFt: 2000,
  minVisibilitySm: 4,
  maxWindKt: 25,
  maxGustKt: 30,
  maxCrosswindKt: 15,
};

const runway = (first, headingDeg, second, lengthFt = 5000) => ({
  ident: `${first}/${second}`,
  lengthFt,
  headingDeg,
  ends: [
    { ident: first, headingDeg },
    { ident: second, headingDeg: headingDeg + 180 },
  ],
});

/** A made-up field with one runway, due east and west. */
export const STRIP = {
  id: 'KTST',
  icao: 'KTST',
  faa: 'TST',
  name: 'Test Field',
  region: 'KS',
  country: 'US',
  lat: 38,
  lon: -98,
  elevationFt: 1500,
  timeZone: 'America/Chicago',
  runways: [runway('09', 90, '27')],
  frequencies: [],
};

/** The same field with two parallel runways and one across them. */
export const HUB = {
  ...STRIP,
  runways: [runway('09L', 90, '27R', 9000), runway('09R', 90, '27L'), runway('18', 180, '36')],
};

export const realAirport = (code) => directory.find(code);

export const metar = (groups, time = '101453Z') =>
  `KTST ${time} ${groups.replace(/( RMK| TEMPO| BECMG|$)/, ' 12/03 A3002$1')}`;
export const taf = (changes = '', opening = '27006KT P6SM SCT250', validity = '1012/1112') =>
  `TAF KTST 101130Z ${validity} ${opening} ${changes}`;

let serial = 0;
export const notam = (message, times = '2703100000-2703120000') =>
  `!TST 03/${100 + serial++} TST ${message} ${times}`;

/** A circle whose centre is `northNm` north of the field. */
export const tfr = ({
  northNm = 0,
  radiusNm = 3,
  heights = 'SFC-8000FT MSL',
  who = 'ACFT OPS',
  times = '2703100000-2703120000',
} = {}) =>
  '!FDC 7/4321 ZKC KS..AIRSPACE SAMPLE, KS..TEMPORARY FLIGHT RESTRICTIONS. PURSUANT TO 14 CFR ' +
  `SECTION 91.137(A)(2), ${who} ARE PROHIBITED WI AN AREA DEFINED AS ${radiusNm}NM RADIUS OF ` +
  `38${String(northNm).padStart(2, '0')}00N0980000W ${heights}. ${times}`;

/** Fine weather at the strip with every source in, but for what is given. */
export const snapshotOf = ({ airport = STRIP, ...given } = {}) =>
  snapshotFromTexts(airport, { metar: metar('27006KT 10SM CLR'), taf: taf(), ...given }, NOW);

export const requestOf = ({ minimums, units, now = NOW, at, offline } = {}) => ({
  minimums: { ...MINIMUMS, ...minimums },
  units: { ...BASE_UNITS, ...units },
  now,
  at,
  offline,
});

export const judgeSnapshot = (snapshot, options) =>
  judge(decodeSnapshot(snapshot), requestOf(options));

export const verdictOf = (given, options) => judgeSnapshot(snapshotOf(given), options);
