import { expect, test } from './support';
import { setWeather } from './support/alerts';
import { briefAirport } from './support/briefing';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

test('a storm nearby is on the first screen, whatever else is wrong', async ({
  stack,
  install,
}) => {
  await setWeather(stack, 'KDEN', '18016KT 10SM SCT080');
  await setWeather(stack, 'KCFO', '18005KT 10SM TSRA BKN050CB');
  const phone = await install();
  await phone.open();

  async function showsStorm() {
    const storm = phone.id(/^verdict-(summary|hazards)$/).filter({ hasText: /thunderstorm/i });
    for (const screen of [SMALL_PHONE, PHONE]) {
      await phone.page.setViewportSize(screen);
      await expect(storm).toBeInViewport({ ratio: 1 });
    }
  }
  async function screenOf(part: string) {
    const { y, height } = await phone.id(part).boundingBox();
    return Math.ceil((y + height) / PHONE.height);
  }

  await expect(phone.id('verdict-summary')).toContainText('Thunderstorm at KCFO');
  await expect(phone.id('verdict-hero')).toContainText(/\d more reason/);
  await expect(phone.id('reason').filter({ hasText: /Wind 16\skt/ })).toBeVisible();
  await showsStorm();
  expect(await screenOf('raw-metar')).toBeLessThanOrEqual(2);
  expect(await screenOf('forecast-hours')).toBeLessThanOrEqual(2);
  expect(await screenOf('notams')).toBeLessThanOrEqual(3);

  await phone.page.route('**/tfrs?*', (route) => route.fulfill({ status: 503 }));
  await phone.button('Refresh').click();
  await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
  await showsStorm();

  await phone.page.unroute('**/tfrs?*');
  stack.standin.weather.setMetars('KBKF');
  await stack.refresh();
  await briefAirport(phone, 'KBKF');
  await expect(phone.id('category')).toHaveText('UNKNOWN');
  await showsStorm();
});

test('the weather is within two screens and NOTAMs within three, with many reasons or no station', async ({
  install,
}) => {
  const phone = await install();
  await phone.open();
  for (const id of ['KFNL', '18V']) {
    await briefAirport(phone, id);
    await expect(phone.id('verdict-hero')).toContainText(/\d\d:\d\d\slocal \(\d\d:\d\dZ\)/);
    await expect(phone.id('trend')).toHaveCount(id === 'KFNL' ? 1 : 0);
    const page = await phone.id('briefing').boundingBox();
    const screenOf = async (part) => {
      const { y, height } = await part.first().boundingBox();
      return Math.ceil((y + height - page.y) / page.height);
    };
    expect(await screenOf(phone.id('raw-metar'))).toBeLessThanOrEqual(2);
    expect(await screenOf(phone.id(/^hour-/).getByText(/FR$/))).toBeLessThanOrEqual(2);
    expect(await screenOf(phone.id('notams'))).toBeLessThanOrEqual(3);
  }
});
