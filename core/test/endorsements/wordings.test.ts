import { expect, it } from 'vitest';
import content from '../../data/endorsements.json';
import { advise, endorsementLibrarySchema } from '../../src/endorsements';

const library = endorsementLibrarySchema.parse(content);
const marked = (text, wanted) =>
  advise(library, text, 'FAA')
    .groups.flatMap(({ items }) => items)
    .filter(({ need }) => need === wanted)
    .map(({ endorsement }) => endorsement.code.slice(2));

// Model-labelled: the scenario, the A numbers that must be signed, and those that may be.
it.each([
  ['today he goes up without me', '3 4 6', ''],
  ['private written, watched the videos at home', '86', ''],
  ["hasn't shot an approach in 14 months", '71', ''],
  ['stu solo signoff was back in sept, its dead now. wants to keep soloing', '7', ''],
  [
    "I'm not his CFI, just covering and reviewing his flight planning for todays solo cross country",
    '10',
    '',
  ],
  ['got a 62 on the instrument written, wants to take it again', '77', '42'],
  ['flight review did not go well, not signing him off', '', ''],
  ['just bought a Cessna 185, no tw time, never flown over 180hp', '73 75', ''],
  ['new TBM owner, FL280, already has complex and HP', '74', ''],
  ["my guy hasn't soloed since august, what do I need to send him up again", '7', ''],
  ['solo endorsement no longer valid', '7', ''],
  [
    'student transferred from another school, soloed there last year, I want to solo him in our 172',
    '7',
    '3 4 6',
  ],
  ["she's flying KAPA to KPUB and back by herself, never left the local area before", '9 10', ''],
  ['solo pattern only, first time, class C airport', '3 4 6', '14'],
  ['student scored 58% on PAR', '77', '36'],
  ["didn't make it through the oral, examiner sent him home", '77', '1 2'],
  ["IPC wasn't up to standard", '', ''],
  ["couldn't hold altitude so I won't sign the flight review", '', ''],
  ['flies a 300hp cirrus now, wants checkout in a 150 hp citabria', '75', ''],
  ['checkout in a T210', '72 73', ''],
  ['gear goes up and blue lever, first time for him', '72', ''],
  ['PC-12 transition certified to 30000 ft', '74', '72 73'],
  ['private pilot last flew 2019 wants to get legal again', '69', ''],
  ['needs his 2 year', '69', ''],
  ['61.31(i) signoff', '75', ''],
  ['signing 8710 for private applicant', '1 37', '2'],
  ['instrument and commercial writtens', '38 42', ''],
  ['ppl checkride and he also needs his 90 day solo renewed to fly to the examiner', '1 7 37', '2'],
  ["Marco's solo is from last summer, he took a break, back now and flying well", '7', ''],
  ['airline captain, never flown a glider, wants to solo it off the winch', '76 83', ''],
  ['cross country solo, was signed for xc last month', '10', ''],
  ['Student wants to fly solo to the practice area 15 miles east. solo is current', '', ''],
  ['he wants to do the same 35nm trip to KFMM as often as he likes', '11', '9'],
  ['getting my commercial student ready for both tests', '1 38 39', '2'],
  ['lance checkout, he has HP already but not complex', '72', ''],
])('%s', (text, required, allowed) => {
  const signed = marked(text, 'sign').filter((number) => !allowed.split(' ').includes(number));
  expect(signed.sort((a, b) => a - b).join(' ')).toBe(required);
});

it('signs nothing for a paragraph that is held, or under another authority', () => {
  expect(marked('already has the 61.31(i)', 'sign')).toEqual([]);
  expect(advise(library, 'needs A.75 and 61.31(e)', 'CASA').codes).toEqual([]);
});
