import { expect, it } from 'vitest';
import { activatedNames, activatedPart, namesOfArea } from '../../src/airspace/activations';

it.each([
  ['AIRSPACE R9901A ACT SFC-9999FT', 'R-9901A', true],
  ['AIRSPACE R9901A ACT SFC-9999FT', 'R-9901B', false],
  ['AIRSPACE R9901 ACT SFC-UNL', 'R-9901B', true],
  ['AIRSPACE R-9901A, R-9902 AND W99 ACTIVE', 'R-9902', true],
  ['AIRSPACE AR99 ACT FL240-FL260', 'R-99', false],
  ['AIRSPACE R9901A NOT ACT', 'R-9901A', false],
  ['AIRSPACE JUNCO 2 LOW MOA ACT 500FT AGL-9999FT', 'JUNCO 2 LOW MOA. CO', true],
  ['AIRSPACE JUNCO 2 LOW MOA ACT 500FT AGL-9999FT', 'JUNCO 2 HIGH MOA', false],
  ['AIRSPACE LGT OUT/NIGHT VISION GOGGLE TRAINING JUNCO MOA ACT 100FT-7999FT', 'JUNCO MOA', true],
  ['AIRSPACE JUNCO MOA NOT ACT', 'JUNCO MOA', false],
])('"%s" activates %s: %s', (body, name, expected) => {
  expect(namesOfArea(name).some((one) => activatedNames(body).includes(one))).toBe(expected);
});

const agl = (ft) => ({ ft, datum: 'AGL' });
const msl = (ft) => ({ ft, datum: 'MSL' });

it.each([
  ['5000FT-11000FT', [agl(0), msl(30_000)], [msl(5000), msl(11_000)]],
  ['SFC UP TO BUT NOT INCLUDING FL180', [msl(4000), msl(17_999)], [msl(4000), msl(17_999)]],
  ['1500FT-10999FT', [agl(1500), msl(11_000)], [agl(1500), msl(10_999)]],
  ['SFC-3000FT', [agl(0), agl(3000)], [agl(0), agl(3000)]],
  ['ALL ALTITUDES', [agl(0), msl(9000)], [agl(0), msl(9000)]],
])('narrows an area to "%s" and no further', (heights, [floor, ceiling], expected) => {
  const part = activatedPart({ polygon: [], floor, ceiling }, `AIRSPACE R9901 ACT ${heights}`);
  expect([part.floor, part.ceiling]).toEqual(expected);
});
