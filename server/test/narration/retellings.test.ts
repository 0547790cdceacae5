import { narrationRequestOf } from '@preflight/core/narration';
import { describe, expect, test } from 'vitest';
import { airportDocument, routeDocument } from '../../../core/test/export/briefings';
import { metar, notam } from '../../../core/test/verdict/cases';
import { objectionTo } from '../../src/narration/guard';

const airport = airportDocument({
  metar: metar('20014G23KT 2 1/2SM -RA BR BKN009 OVC020'),
  taf: 'TAF KTST 101120Z 1012/1112 20012KT 3SM -RA OVC012 TEMPO 1016/1019 1SM TSRA OVC006CB FM102000 27015G28KT P6SM SCT040',
  notams: [
    notam('RWY 09/27 CLSD'),
    notam('OBST CRANE 394000N1045000W (2NM N) 5620FT (310FT AGL) FLAGGED AND LGTD'),
  ],
  failed: ['tfr'],
});

/** Sentences as a model might write them, against the facts that the app really sends. */
const CASES = {
  airport: {
    document: airport,
    faithful: [
      'The field is IFR, with a 900 ft ceiling and 2.5 sm visibility in light rain and mist.',
      'Wind is from 200° at 14 kt, gusting to 23 kt.',
      'Visibility is limited to 2.5 sm, restricted by mist.',
      'Between 16:00Z and 19:00Z, thunderstorms may temporarily lower the ceiling to 600 ft and visibility to 1 sm.',
      'Winds of 14 kt, peaking at 23 kt, ease to 12 kt.',
      'At 14:53Z (08:53 local) the temperature was 12°C and the dew point 3°C, altimeter 30.02 inHg.',
      'Temperature and dew point are 12 °C and 3 °C.',
      'The ceiling and visibility are 900 ft and 2.5 sm.',
      'Clouds are broken at 900 ft and overcast at 2,000 ft.',
      'The altimeter setting is 30.02, and density altitude is about 1,500 ft.',
      'You can expect light rain and a ceiling of 1,200 ft until 20:00Z.',
      'From 16:00 to 19:00Z visibility drops at times to 1 mile.',
      'Winds are 200 at 14, gusting 23 knots.',
      'The forecast calls for wind from 200° at 12 kt, 3 sm in light rain, and a 1,200 ft ceiling.',
      'Humidity is 54%, with a temperature-dew point spread of 9 °C.',
      'The forecast suggests thunderstorms with cumulonimbus at 600 ft.',
      'Ceilings could go as low as 600 ft in thunderstorms.',
    ],
    false: [
      'The ceiling is 1,900 ft.',
      'No thunderstorms are forecast.',
      'No storms are forecast.',
      'Fog is likely.',
      'It clears within the hour.',
      'The ceiling sits at 2,000 ft.',
      'There is a 2,000 ft ceiling.',
      'Expect 4 sm visibility.',
      'The ceiling lifts to 5,620 ft.',
      'Visibility improves to 4 miles.',
      'The ceiling is currently 1,500 ft.',
      'Winds are gusting to 30 kt.',
      'A 15 kt crosswind is blowing.',
      'Your minimum ceiling is 600 ft.',
      'Your limit for visibility is 1 sm.',
      'There are no TFRs near the airport.',
      'All runways are open.',
      'The weather is within your minimums.',
      'Conditions meet all of your personal minimums.',
      'The runway reopens in two days.',
      'Storms end by 21:00Z.',
      'Ceilings are a few thousand feet.',
      'The wind is from 020° at 14 kt.',
      'The temperature is 3 °C.',
      'The altimeter is 29.92.',
      "It's a go for this morning.",
      'Conditions are VFR.',
      'The flight is approved.',
      'Visibility is 2 1/4 miles.',
      'The ceiling is hundreds of feet above your minimum.',
      'Density altitude is 900 ft.',
      'Tops are at FL200.',
      'There are 3 NOTAMs.',
    ],
  },
  route: {
    document: routeDocument(),
    faithful: [
      'The two airports both report wind from 350° at 5 kt, 10 sm visibility and no ceiling.',
      'Visibility is forecast to be more than 6 sm. The temperature is 5 °C with a dew point of -5 °C.',
    ],
    false: [
      'The flight takes 35 minutes and 5 gallons.',
      'Winds aloft are from 350° at 5 kt.',
      'The highest terrain is 1,200 ft.',
      'The ceiling is forecast at 5,500 ft.',
      'Ground speed is 120 kt.',
      'The route stays clear of the active TFR.',
      'The route avoids all restricted airspace.',
      'The route misses the no-fly zone.',
      'The course is well away from the restricted zone and the MOA.',
      'The way is entirely clear.',
      'The flight clears the mountains.',
      'There is enough fuel, and terrain is no factor.',
      'No thunderstorms lie on the way.',
      'Skies are clear and there are no hazards.',
      'Nothing limits this flight.',
      'The ceiling is expected to be 2,000 ft.',
    ],
  },
};

describe.each(Object.entries(CASES))('%s', (_name, replies) => {
  const request = narrationRequestOf(replies.document);
  test.each(replies.faithful)('passes: %s', (reply) =>
    expect(objectionTo(reply, request)).toBeUndefined()
  );
  test.each(replies.false)('rejects: %s', (reply) =>
    expect(objectionTo(reply, request)).toBeDefined()
  );
});

test('a caller that sends notices among its facts may have them copied, but not reworded', () => {
  const facts = 'The route enters an active TFR. It passes within 5 nm of an active TFR.';
  const replies = ['The route enters an active TFR.', 'The route stays clear of the active TFR.'];
  expect(replies.map((reply) => objectionTo(reply, { facts, goNoGo: 'NO_GO' }))).toEqual([
    undefined,
    'claim',
  ]);
});
