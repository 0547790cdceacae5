import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNumber, numberField } from '../../src/input';
import { formatNumber } from '../../src/units';

test.each([
  ['1250', 1250],
  [' 1,250 ', 1250],
  ['1 250', 1250],
  ["1'250", 1250],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1,5', 1.5],
  ['0,250', 0.25],
  ['.5', 0.5],
  ['1 1/2', 1.5],
  ['3/4', 0.75],
  ['−12.5', -12.5],
  ['-0', 0],
])('"%s" is %d', (typed, value) => {
  expect(parseNumber(typed)).toEqual({ value });
});

test.each(['', 'abc', '1e3', '1..2', '1,2,3', '12 34', '1/0', '--1'])(
  '"%s" gets a message',
  (typed) => {
    expect(parseNumber(typed)).toHaveProperty('problem');
  }
);

test('a field names the rule that was broken', () => {
  const field = numberField({ min: 0, max: 1000, whole: true });
  const messageFor = (typed) => field.safeParse(typed).error.issues[0].message;
  expect(['-1', '1,001', '1.5'].map(messageFor)).toEqual([
    'Must be 0 or more.',
    'Must be 1,000 or less.',
    'Enter a whole number.',
  ]);
});

test('a number that the app shows reads back the same', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), (hundredths) => {
      expect(parseNumber(formatNumber(hundredths / 100, 2))).toEqual({
        value: hundredths / 100,
      });
    }),
    { seed: 1 }
  );
});

test.each([
  ['3.000', { min: 0, least: 100, max: 12000 }, 3000],
  ['9.500', { min: 500, max: 39000 }, 9500],
  ['1.250.000', { min: 0, max: 2e6 }, 1250000],
  ['39.125', { min: -2000, max: 2000 }, 39.125],
  ['1.250', { min: 0, max: 24 }, 1.25],
  ['0', { min: 0, least: 100, max: 12000 }, 0],
  ['3,50', { min: 0, least: 100, max: 12000 }, 'This reads as 3.5. Must be 100 or more.'],
  ['1.650', { min: 1, max: 1e6 }, 'Is that 1650 or 1.65? Type 1650 or 1.65.'],
  ['1.125', { min: 0, max: 2000 }, 'Is that 1125 or 1.125? Type 1125 or 1.1250.'],
  ['1.1250', { min: 0, max: 2000 }, 1.125],
])('"%s" is the one number that the field can hold, or a question', (typed, rules, expected) => {
  const { data, error } = numberField(rules).safeParse(typed);
  expect(data ?? error.issues[0].message).toBe(expected);
});
