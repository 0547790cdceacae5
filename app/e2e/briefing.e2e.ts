import { MINUTE } from '@preflight/core/time';
import { dayTime } from '../../server/src/standin/stamps';
import { expect, test } from './support';
import { briefAirport, denverMetar } from './support/briefing';

test('a GO left on screen goes stale by itself', async ({ stack, install }) => {
  stack.standin.weather.setMetars('KDEN', denverMetar('18006KT 10SM CLR', 87));
  await stack.refresh();
  const phone = await install();
  await phone.page.clock.install();
  await phone.open();
  await expect(phone.id('verdict')).toHaveText('GO');

  await phone.page.clock.fastForward(4.5 * MINUTE);
  await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
  await expect(phone.id('observation-age')).toContainText('Stale');
});

test('a new report arrives without a touch', async ({ stack, install }) => {
  const phone = await install();
  await phone.page.clock.install();
  await phone.open();
  await expect(phone.id('verdict')).toHaveText('GO');

  stack.standin.weather.setMetars('KDEN', denverMetar('18006KT 10SM TS BKN060CB', 0));
  await stack.refresh();
  await phone.page.clock.fastForward(5 * MINUTE);
  await expect(phone.id('verdict-summary')).toHaveText('Thunderstorm at the field now.');
});

test('a restart does not bring back the GO from before a failure', async ({ install }) => {
  const phone = await install();
  const sources = /\/(metar|taf|notams|tfrs)\?/;
  await phone.open();
  await expect(phone.id('verdict')).toHaveText('GO');
  await phone.page.route(sources, (route) => route.fulfill({ status: 503 }));
  await phone.button('Refresh').click();
  await expect(phone.id('verdict')).toHaveText('INCOMPLETE');

  await phone.page.route(sources, () => undefined);
  await phone.restart();
  expect(await phone.id('verdict').textContent()).toBe('INCOMPLETE');
});

test('a late reply never lands under another airport', async ({ install }) => {
  const phone = await install();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await phone.page.route('**/metar?ids=KDEN*', (route) => released.then(() => route.fallback()));
  await phone.open();
  await expect(phone.page.getByRole('progressbar', { name: /KDEN/ })).toBeVisible();

  await briefAirport(phone, 'KFNL');
  await expect(phone.id('raw-metar')).toContainText('KFNL');
  const late = phone.page.waitForResponse('**/metar?ids=KDEN*');
  release();
  await (await late).finished();
  await phone.choice('List').click();
  await expect(phone.id('trend-row').first()).toContainText('IFR');
  await expect(phone.id('raw-metar')).toContainText('KFNL');
  await expect(phone.id('verdict')).toHaveText('NO-GO');
});

test("a field with no weather shows its neighbour's, and a TFR over it decides", async ({
  stack,
  install,
}) => {
  stack.standin.weather.setMetars('KBDU');
  await stack.refresh();
  const phone = await install({ settings: { homeIcao: 'KBDU' } });
  await phone.open();
  await expect(phone.id('verdict-hero')).toContainText(/by KLMO \(8\snm\)/);
  await expect(phone.id('category')).toHaveText('UNKNOWN');
  await expect(phone.id('conditions')).toContainText('Conditions nearbyKBDU may differ');

  const stale = denverMetar('18006KT 10SM CLR', 120).replace('KDEN', 'KBDU');
  stack.standin.weather.setMetars('KBDU', stale);
  stack.standin.tfrs.set({ lat: 40.04, lon: -105.23, radiusNm: 3 });
  await stack.refresh();
  await phone.button('Refresh').click();
  await expect(phone.id('verdict-summary')).toHaveText('The airport is inside an active TFR.');
  await expect(phone.id('also-incomplete')).toBeVisible();
  await expect(phone.id('tfr')).toContainText('Surface to 11,000 ft MSL');
});

test('pasted text is decoded offline, and marked as pasted', async ({ install }) => {
  const phone = await install();
  await phone.open();
  await phone.setOffline(true);
  await phone.openFromMore('Decode text');
  await phone
    .field('METAR, TAF, NOTAM or TFR')
    .fill(
      [
        'from the FBO',
        `kict ${dayTime(Date.now())}z 19012g20kt 2sm -ra ovc007 14/12 a2998`,
        'TAF KICT 101130Z 1012/1112 19010KT P6SM SCT050 FM101900 21014KT 5SM -SHRA BKN025',
        '!ICT 03/041 ICT RWY 14/32 CLSD 2703100000-PERM',
        '!FDC 7/4321 ZKC KS..AIRSPACE SAMPLE, KS..TEMPORARY FLIGHT RESTRICTIONS WI AN AREA DEFINED AS 3NM RADIUS OF 380000N0980000W SFC-8000FT MSL. 2703100000-PERM',
      ].join('\n')
    );
  await expect(phone.id(/^pasted-/)).toContainText([
    'This is not a METAR, TAF, NOTAM, TFR, SIGMET, AIRMET, CWA or pilot report',
    /IFRPasted.*Light rain/,
    'Light rain showers',
    'Runway 14/32 closed',
    'Surface to 8,000 ft MSL',
  ]);
});

test("model guidance and a neighbor's weather are named, and the raw rows are a tap away", async ({
  install,
}) => {
  const phone = await install({ settings: { homeIcao: 'KBDU' } });
  await phone.open();
  await expect(phone.id('verdict-summary')).toContainText('by model guidance');
  await expect(phone.id('hour-18:00Z')).toContainText('Model');
  await phone.id('forecast-report').click();
  await expect(phone.page.getByRole('dialog')).toContainText(/KBDU model guidance.*GFS LAMP/s);
  await phone.button(/^Close$/).click();

  await briefAirport(phone, '18V');
  await expect(phone.id('judged-by')).toContainText(/KDEN \(15\snm\) and two more/);
  await expect(phone.id('category')).toHaveText('UNKNOWN');
  await expect(phone.id('conditions').getByTestId('neighbour')).toHaveCount(3);
  await expect(phone.id('hour-18:00Z')).toContainText('KDEN');
});
