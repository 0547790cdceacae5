import { expect, test } from 'vitest';
import { formatAge, formatZuluAndLocal, fromIso, MINUTE } from '../../src/time';
import {
  BASE_UNITS,
  formatDegrees,
  formatHeight,
  formatPressure,
  formatTemperature,
  formatVisibility,
  withPilotUnits,
} from '../../src/units';

const now = fromIso('2027-01-06T05:00:00Z');

test.each([
  ['2027-01-06T06:00Z', 'America/Denver', '06:00Z (23:00 local)'],
  ['2027-01-06T08:00Z', 'America/Denver', '08:00Z (6 Jan 01:00 local)'],
  ['2027-07-01T12:00Z', 'America/Denver', '1 Jul 12:00Z (1 Jul 06:00 local)'],
  ['2026-12-31T23:00Z', 'Asia/Kolkata', '31 Dec 2026 23:00Z (1 Jan 04:30 local)'],
  ['2027-01-06T06:00Z', undefined, '06:00Z'],
])('%s in %s reads %s', (iso, zone, text) => {
  expect(formatZuluAndLocal(fromIso(iso), zone, now)).toBe(text);
});

test('ages', () => {
  expect([0, 12, 60, 125, 4400].map((minutes) => formatAge(now - minutes * MINUTE, now))).toEqual([
    'just now',
    '12 min ago',
    '1 h ago',
    '2 h 5 min ago',
    '3 days ago',
  ]);
});

test("values show in the pilot's units", () => {
  const other = { height: 'm', visibility: 'km', wind: 'mph', temperature: '°F', pressure: 'hPa' };
  const shown = (units) => [
    formatHeight(12_500, units),
    formatVisibility(0.5, units),
    formatVisibility(10, units),
    formatTemperature(-5, units),
    formatPressure(29.9, units),
  ];
  expect(shown(BASE_UNITS)).toEqual(['12,500 ft', '1/2 sm', '10 sm', '-5 °C', '29.90 inHg']);
  expect(shown(other)).toEqual(['3,810 m', '805 m', '16.1 km', '23 °F', '1013 hPa']);
  expect([0, 9.6, 359.7, -10].map(formatDegrees)).toEqual(['360°', '010°', '360°', '350°']);
});

test('a notice keeps its feet, and gains metres for heights and lengths by their own units', () => {
  const [length, height] = ['Runway 08 first 1,000 ft closed', 'Crane, 200 ft AGL'];
  const texts = (units) =>
    [length, height].map((text) => withPilotUnits(text, { ...BASE_UNITS, ...units }));
  expect(texts({})).toEqual([length, height]);
  expect(texts({ length: 'm' })).toEqual(['Runway 08 first 1,000 ft (305 m) closed', height]);
  expect(texts({ height: 'm' })).toEqual([length, 'Crane, 200 ft AGL (61 m)']);
});
