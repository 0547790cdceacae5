import { expect, test } from 'vitest';
import { isNight, nightSpans, sunEvents } from '../src/sun';
import { DAY, MINUTE } from '../src/time';

const dayOf = (date) => ({ from: Date.parse(date), to: Date.parse(date) + DAY });

// Times in UTC from the U.S. Naval Observatory's "Complete Sun and Moon Data for One Day".
test.each([
  ['Tromsø', 69.6489, 18.95508, '2026-12-21', { dawn: '08:31', dusk: '12:53' }],
  [
    'Stockholm',
    59.32938,
    18.06871,
    '2026-06-21',
    { sunrise: '01:31', sunset: '20:08', dusk: '21:40', dawn: '23:59' },
  ],
  [
    'Istanbul',
    41.01384,
    28.94966,
    '2026-12-21',
    { dawn: '04:54', sunrise: '05:26', sunset: '14:39', dusk: '15:10' },
  ],
  [
    'Bogotá',
    4.60971,
    -74.08175,
    '2026-06-21',
    { dawn: '10:24', sunrise: '10:47', sunset: '23:10', dusk: '23:33' },
  ],
  [
    'Melbourne',
    -37.814,
    144.96332,
    '2026-06-21',
    { sunset: '07:08', dusk: '07:38', dawn: '21:06', sunrise: '21:36' },
  ],
  [
    'Ushuaia',
    -54.81084,
    -68.31591,
    '2026-12-21',
    { sunset: '01:11', dusk: '02:08', dawn: '06:54', sunrise: '07:51' },
  ],
])('the sun at %s is within 2 minutes of the published times', (_, lat, lon, date, published) => {
  const events = sunEvents({ lat, lon }, dayOf(date));
  expect(events.map(({ kind }) => kind)).toEqual(Object.keys(published));
  for (const { kind, at } of events)
    expect(Math.abs(at - Date.parse(`${date}T${published[kind]}Z`))).toBeLessThanOrEqual(
      2 * MINUTE
    );
});

test('the polar night is all night, and the midnight sun has none', () => {
  const svalbard = { lat: 78.2, lon: 15.6 };
  expect(nightSpans(svalbard, dayOf('2026-12-21'))).toEqual([dayOf('2026-12-21')]);
  expect(nightSpans(svalbard, dayOf('2026-06-21'))).toEqual([]);
  expect(isNight({ lat: -90, lon: 0 }, Date.parse('2026-06-21'))).toBe(true);
});

test('a night runs unbroken across midnight and the date line', () => {
  const { from } = dayOf('2026-03-20');
  for (const lon of [-179.9, 179.9]) {
    const [night, ...more] = nightSpans({ lat: 0, lon }, { from, to: from + DAY });
    expect([Math.round((night.to - night.from) / MINUTE / 60), more]).toEqual([11, []]);
  }
});
