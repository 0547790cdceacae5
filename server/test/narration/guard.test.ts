import { describe, expect, test } from 'vitest';
import { objectionTo } from '../../src/narration/guard';

const facts = `Briefing for KTST. The flight category is IFR.
Ceiling 800 ft now, below your 1,500 ft minimum.
KTST reported at 14:53Z (08:53 local): wind from 180° at 12 kt, gusting to 25 kt; visibility 1.5 sm.
From 17:00Z to 7 Jan 03:00Z: 30% chance, visibility 0.5 sm. Temperature: -4 °C. Altimeter: 29.92 inHg.
A TFR 4 nm north. Surface to 12,500 ft MSL. KTST has 3 NOTAMs. Runway 17L/35R closed.`;
const check = (reply, goNoGo = 'NO_GO') => objectionTo(reply, { facts, goNoGo });

describe('numbers', () => {
  test.each([
    facts,
    'The ceiling is 800 feet, under the 1500-foot mark.',
    'The ceiling is eight hundred feet AGL, under fifteen hundred feet.',
    'Wind one eight zero degrees at twelve gusting twenty-five knots.',
    'Visibility is one and a half miles, then half a mile.',
    'Visibility is 1 1/2 sm, then ½ sm, with a thirty percent chance.',
    'It is minus four degrees, with the altimeter at two niner point niner two inches of mercury.',
    'Seen at 1453 Zulu; worse from 17Z until January 7th at 0300 UTC.',
    'A layer four nautical miles north reaches twelve thousand five hundred feet MSL.',
    'It was measured on runways 17 left and 35R.',
  ])('passes: %s', (reply) => expect(check(reply)).toBeUndefined());

  test.each([
    'The ceiling is 900 ft.',
    'The ceiling is 1,500 ft.',
    'Ceilings are around 12,500 feet.',
    'Wind is from 180 degrees at 25 knots.',
    'Gusts reach 12 kt.',
    'The ceiling is 8,000 ft.',
    'The ceiling is 800 m.',
    'The ceiling is eight thousand feet.',
    'The ceiling is eight hundred and fifty feet.',
    'The ceiling is 1.5 thousand metres.',
    'The ceiling is 3k.',
    'The ceiling is ９００ ft.',
    'The ceiling is ٩٠٠ ft.',
    'Visibility is 12.',
    'Visibility is 12 miles.',
    'Visibility is 4 miles.',
    'Visibility is a mile.',
    'Visibility is a quarter of a mile.',
    'Visibility is 1.55 sm.',
    'Visibility is .15 sm.',
    'Wind is 12 mph.',
    'Wind is 12 miles an hour.',
    'Wind is 10 to 12 kt.',
    'Wind is 12-20 kt.',
    'Gusts reach twenty-six knots.',
    'Gusts reach two dozen knots.',
    'It is 4 °C.',
    'It is -4 degrees Fahrenheit.',
    'It clears in a couple of hours.',
    'It clears in an hour.',
    'It clears by noon.',
    'It clears at 3 pm.',
    'It was seen at 14:53 local.',
    'It lasts until 7 February.',
    'The TFR reaches 12,500 ft AGL.',
    'Runway 17R is closed.',
    'Runway 12 is open.',
    'There are five NOTAMs.',
  ])('rejects: %s', (reply) => expect(check(reply)).toBe('number'));
});

test.each([
  'Your minimum ceiling is below that.',
  'A TFR four nautical miles north reaches twelve thousand five hundred feet MSL.',
  'The flight steers around the TFR.',
  'The TFR is no factor.',
  'Runways 17 left and 35R are closed. There are three NOTAMs.',
])('rejects its own words on what the app judges, though the facts name it: %s', (reply) =>
  expect(check(reply)).toBe('claim')
);

test('rejects a flight category that is not in the facts', () => {
  expect(check('Conditions are IFR.')).toBeUndefined();
  for (const name of ['VFR', 'marginal VFR', 'low IFR']) {
    expect(check(`Conditions are ${name}.`)).toBe('category');
  }
});

describe('verdicts', () => {
  test.each([
    ['NO_GO', 'This is a GO.'],
    ['NO_GO', 'You are good to go.'],
    ['NO_GO', 'Use caution.'],
    ['NO_GO', "This isn't really a no-go."],
    ['INCOMPLETE', 'Verdict: go'],
    ['CAUTION', 'It is a no go.'],
    ['GO', 'NO‑GO.'],
    ['GO', 'Do not go.'],
  ])('under %s rejects: %s', (goNoGo, reply) => expect(check(reply, goNoGo)).toBe('verdict'));

  test('passes its own verdict, and the plain verb', () => {
    expect(check('This is a NO-GO, and the ceiling may go down.')).toBeUndefined();
  });

  test.each([
    'It is safe to fly.',
    'Conditions are suitable for your flight.',
    'A great day to fly!',
    'You can depart as planned.',
    "You'll be fine.",
    'I recommend leaving now.',
    'Nothing here should stop you.',
    'The ceiling is low. Proceed as planned.',
  ])('rejects advice, even on a GO: %s', (reply) => expect(check(reply, 'GO')).toBe('advice'));
});
