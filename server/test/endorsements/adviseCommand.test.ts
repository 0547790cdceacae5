import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
const advise = (words, input = '') =>
  spawnSync(process.execPath, ['--import', 'tsx', MAIN, 'advise', ...words], {
    input,
    encoding: 'utf8',
  });

it('prints the endorsements by stage', () => {
  const { stdout, status } = advise(['first', 'solo', 'xc,', 'no', 'night']);
  expect(status).toBe(0);
  expect(stdout).toContain('Ruled out: Night');
  expect(stdout).toMatch(/Cross-country \(XC\)\n {2}\[Sign now\] A\.9 /);
});

it('refuses a scenario that is too short', () => {
  expect(advise(['solo'])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/at least 10/),
  });
});

it('answers JSON lines in order, bad ones too', () => {
  const requests = [
    { text: 'private checkride', authority: 'faa' },
    { text: 'first solo today', authority: 'Transport Canada' },
    { text: 'first solo today', authority: 'caa-nz' },
    { text: 'nothing to do with flying' },
    { text: 'first solo today', authority: 'DGAC' },
    { text: 'solo' },
  ];
  const { stdout } = advise(
    ['--jsonl'],
    requests.map((request) => JSON.stringify(request)).join('\n')
  );
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
  ).toMatchObject([
    { codes: ['A.1', 'A.2', 'A.36', 'A.37'] },
    { codes: ['CAR 401.19', 'CAR 401.69'] },
    { codes: ['CAR 61.105'] },
    { codes: [], message: 'No endorsements matched; browse the library' },
    { error: expect.stringContaining('"DGAC" is not an authority') },
    { error: expect.stringContaining('at least 10') },
  ]);
});
