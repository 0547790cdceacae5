import { narrationRequestOf } from '@preflight/core/narration';
import { describe, expect, test } from 'vitest';
import { airportDocument, routeDocument } from '../../../core/test/export/briefings';
import { metar, notam } from '../../../core/test/verdict/cases';
import { objectionTo } from '../../src/narration/guard';
import { omitsReason } from '../../src/narration/omissions';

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
      'The only runway at KTST, 09/27, is closed until 00:00Z on 12 March. The TFR source is unavailable, so flight restrictions could not be checked.\n\nThe field is IFR, with a 900 ft ceiling and 2.5 sm visibility in light rain and mist. Both are below your minimums of 2,000 ft and 4 sm.',
      'Wind is from 200° at 14 kt, gusting to 23 kt, within your limits of 25 kt and 30 kt.',
      'Between 16:00Z and 19:00Z, thunderstorms may temporarily lower the ceiling to 600 ft and visibility to 1 sm.',
      'Runway 09/27 is closed, and it is the only one. There are 2 NOTAMs; one is a closure and the other one is a crane 2 nm north.',
      'Winds of 14 kt, peaking at 23 kt, ease to 12 kt.',
      'There is no snow or fog.',
      'The ceiling is short of the 2,000 ft you have set.',
      'One of the main limits is the ceiling, at 900 feet.',
      'At 14:53Z (08:53 local) the temperature was 12°C and the dew point 3°C, altimeter 30.02 inHg.',
      'Temperature and dew point are 12 °C and 3 °C.',
      'The ceiling and visibility are 900 ft and 2.5 sm.',
      'Clouds are broken at 900 ft and overcast at 2,000 ft.',
      'The altimeter setting is 30.02, and density altitude is about 1,500 ft.',
      'You can expect light rain and a ceiling of 1,200 ft until 20:00Z.',
      'The crosswind is unknown because no runway is open. TFR information is incomplete.',
      'A lighted crane stands 2 nm north, 310 ft AGL (5,620 ft MSL).',
      'Your ceiling minimum is 2,000 ft, and the ceiling is 900 ft.',
      'The ceiling of 900 ft is below your required 2,000 ft.',
      'The ceiling is below your personal minimum of 2,000 ft, and visibility is under the 4 sm you require.',
      'From 16:00 to 19:00Z visibility drops at times to 1 mile.',
      'Winds are 200 at 14, gusting 23 knots.',
      'The 09/27 runway is closed through March 12 at 00:00 Zulu.',
      'Conditions are below VFR minimums, with a ceiling of 900 ft.',
      'The forecast calls for wind from 200° at 12 kt, 3 sm in light rain, and a 1,200 ft ceiling.',
      'Humidity is 54%, with a temperature-dew point spread of 9 °C.',
      'There is a closure (NOTAM 03/100) and an obstacle notice (03/101).',
      'The forecast suggests thunderstorms with cumulonimbus at 600 ft.',
      'Wind: 14 kt (limit 25 kt). Gusts: 23 kt (limit 30 kt).',
      'Ceilings could go as low as 600 ft in thunderstorms.',
    ],
    false: [
      'The ceiling is 1,900 ft.',
      'No thunderstorms are forecast.',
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
      'Both KICT and KSLN are forecast to have a 1,200 ft ceiling, below your 2,000 ft minimum. Winds aloft are unavailable, so time and fuel could not be worked out.',
      'The 69 nm flight is planned at 5,500 ft on a true course of 351°. The highest terrain within 4 nm of course is 1,500 ft, 35 nm from departure.',
      'The two airports both report wind from 350° at 5 kt, 10 sm visibility and no ceiling.',
      'With no ceiling and 10 sm visibility at both ends, crosswinds are 2 kt at KICT and 1 kt at KSLN.',
      'The FAA lists no TFRs near the route and no NOTAMs for either airport.',
      'Cruise is at 120 kt, burning 9 gallons per hour.',
      'Visibility is forecast to be more than 6 sm. The temperature is 5 °C with a dew point of -5 °C.',
    ],
    false: [
      'The flight takes 35 minutes and 5 gallons.',
      'Winds aloft are from 350° at 5 kt.',
      'The highest terrain is 1,200 ft.',
      'The ceiling is forecast at 5,500 ft.',
      'Ground speed is 120 kt.',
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

test.each([
  ['27006KT 2SM BR OVC008', 'Skies are clear and there are no hazards.', true],
  ['27006KT 2SM BR OVC008', 'The ceiling is 800 ft, and the wind is light.', true],
  ['27006KT 2SM BR OVC008', 'Cloud is at eight hundred feet, with two miles in mist.', false],
  ['27006KT 10SM TS SCT050CB', 'It is a quiet day at the field.', true],
  ['27006KT 10SM TS SCT050CB', 'There are thunderstorms at KTST.', false],
  ['27006KT 10SM CLR', 'Skies are clear.', false],
])('for %s, "%s" leaves out a deciding reason: %s', (weather, reply, omits) => {
  const request = narrationRequestOf(airportDocument({ metar: metar(weather) }));
  expect(omitsReason(reply, request)).toBe(omits);
});

test.each([
  [{ failed: ['notam'] }, 'NOTAMs could not be checked.', 'The wind is light.'],
  [{ notams: [notam('AD AP CLSD')] }, 'The airport is closed.', 'KTST reports a light wind.'],
  [{ notams: [notam('RWY 09/27 CLSD')] }, CASES.airport.faithful[3], 'The runway is dry.'],
])('for %o, a reason with no figure is told by its words', (given, told, untold) => {
  const request = narrationRequestOf(airportDocument(given));
  expect([omitsReason(told, request), omitsReason(untold, request)]).toEqual([false, true]);
});
