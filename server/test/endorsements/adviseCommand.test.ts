import { expect, it } from 'vitest';
import { askJsonLines, runCommand } from '../support/command';

const advise = (words) => runCommand(['advise', ...words]);

it('prints the endorsements by stage', async () => {
  const { stdout, code } = await advise(['first', 'solo', 'xc,', 'no', 'night']);
  expect(code).toBe(0);
  expect(stdout).toContain('Ruled out: Night');
  expect(stdout).toMatch(/Cross-country \(XC\)\n {2}\[Sign now\] A\.9 /);
});

it('refuses a scenario that is too short', async () => {
  expect(await advise(['solo'])).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/at least 10/),
  });
});

it('answers JSON lines in order, bad ones too', async () => {
  const requests = [
    { text: 'private checkride', authority: 'faa' },
    { text: 'tailwheel endorsement, maybe' },
    { text: 'first solo today', authority: 'Transport Canada' },
    { text: 'first solo today', authority: 'caa-nz' },
    { text: 'nothing to do with flying' },
    { text: 'first solo today', authority: 'DGAC' },
    { text: 'solo' },
  ];
  expect(await askJsonLines(['advise'], requests)).toMatchObject([
    { codes: ['A.1', 'A.2', 'A.36', 'A.37'], confirm: false },
    { codes: ['A.75'], confirm: true, unplaced: ['maybe'] },
    { codes: ['CAR 401.19', 'CAR 401.69'] },
    { codes: ['CAR 61.105'] },
    { codes: [], message: 'No endorsements matched; browse the library' },
    { error: expect.stringContaining('"DGAC" is not an authority') },
    { error: expect.stringContaining('at least 10') },
  ]);
});
