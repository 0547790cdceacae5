import { afterAll, beforeAll, expect, test } from 'vitest';
import { checkServices } from '../../src/check';
import { startStandin } from '../support';
import { runCommand } from '../support/command';

let standin, env;
beforeAll(async () => {
  standin = await startStandin();
  const stores = Object.values(standin.stores).map((store) => store.settings(standin.url));
  env = Object.assign(
    { TERRAIN_DIR: import.meta.dirname },
    standin.env,
    ...(await Promise.all(stores))
  );
});
afterAll(() => standin.close());

test('check finds every service working, and leaves the daily NOTAM download to the server', async () => {
  const findings = await checkServices(env, Date.now);
  const notOk = findings.filter(({ outcome }) => outcome !== 'ok');
  expect(notOk).toMatchObject([
    { name: 'terrain', outcome: 'off' },
    { name: 'database', outcome: 'off' },
    { name: 'privacy', outcome: 'off', text: 'PRIVACY_URL is not set.' },
  ]);
  expect(findings.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'metar',
      'notam',
      'tfr',
      'sigmet',
      'airspace',
      'guidance',
      'stadium',
      'radar',
      'google play',
    ])
  );
  expect(['metar', 'notam', 'notam-bulk'].map(standin.requests)).toEqual([1, 1, 0]);
});

test('check names each fault and the setting to look at', async () => {
  standin.fail('tfr');
  standin.fail('imagery', 'malformed');
  standin.stores.appStore.setReleased(false);
  const wrong = { ...env, NMS_CLIENT_SECRET: 'wrong', FLOOR_METAR: '2500' };
  const { code, stdout } = await runCommand(['check'], { env: wrong });
  expect(code).toBe(1);
  expect(stdout.split('\n').filter((line) => line.startsWith('FAILED'))).toEqual(
    [
      /metar .*entries missing.*FLOOR_METAR setting asks for at least 2500/,
      /notam .*refused this server's credentials.*NMS_CLIENT_SECRET/,
      /tfr .*503.*TFR_URL/,
      /radar .*IMAGERY_URL/,
      /satellite .*IMAGERY_URL/,
      /app store .*401.*first release/,
    ].map((pattern) => expect.stringMatching(pattern))
  );
});

test('check says what is wrong with games in another shape, and what is switched off', async () => {
  standin.recover();
  standin.stadiums.set(...Array(4).fill({ lat: 40, lon: -105, GAME_DATE: '2027-03-10T15:00:00Z' }));
  const findings = await checkServices({ ...env, GUIDANCE_URL: 'off' }, Date.now);
  expect(findings.filter(({ name }) => name === 'guidance' || name === 'stadium')).toMatchObject([
    { outcome: 'FAILED', text: expect.stringMatching(/unexpected shape.*GAME_DATE.*STADIUM_URL/) },
    { outcome: 'off' },
  ]);
});
