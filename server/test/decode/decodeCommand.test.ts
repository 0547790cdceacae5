import { expect, it } from 'vitest';
import { askJsonLines, runCommand } from '../support/command';

const NOW = '2027-01-06T12:00:00Z';
const METAR = 'KDEN 061153Z 18010KT 4SM BR BKN008 01/00 A3001';
const TAF = 'TAF KDEN 061120Z 0612/0614 18005KT P6SM SKC TEMPO 0613/0614 2SM BR';

const decode = (words, input = '') => runCommand(['decode', '--now', NOW, ...words], { input });

it('puts its argument into plain language', async () => {
  const { code, stdout } = await decode([`${METAR}\n${TAF}`]);
  expect(code).toBe(0);
  expect(stdout).toMatch(/Category +IFR\n/);
  expect(stdout).toContain('Temporarily, 13:00Z to 14:00Z');
});

it('answers in JSON for each piece of standard input, and fails if one is no report', async () => {
  const { code, stdout } = await decode(['--json'], `hello\n${METAR.toLowerCase()}=\n`);
  expect(code).toBe(1);
  expect(JSON.parse(stdout)).toMatchObject([
    { error: expect.stringContaining('not a METAR') },
    { kind: 'metar', stationIcao: 'KDEN', ceilingFt: 800, unread: [] },
  ]);
});

it('answers JSON lines in order', async () => {
  const requests = [
    { kind: 'taf', raw: TAF, now: NOW },
    { kind: 'metar', raw: 'x'.repeat(5000), now: NOW },
    { kind: 'synop', raw: '' },
  ];
  expect(await askJsonLines(['decode'], requests)).toMatchObject([
    { validTo: '2027-01-06T14:00:00.000Z', hours: [{ category: 'VFR' }, { category: 'IFR' }] },
    { error: expect.stringContaining('4,000 characters') },
    { error: expect.stringContaining('kind') },
  ]);
});

it('says what is wrong when there is no text', async () => {
  expect(await decode([])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Give the text'),
  });
});
