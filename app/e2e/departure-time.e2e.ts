import { formatZulu, HOUR, MINUTE } from '@preflight/core/time';
import { dayTime } from '../../server/src/standin/stamps';
import { expect, test } from './support';
import { watchOutputs } from './support/actions';
import { proInstall } from './support/billing';
import { briefAirport, denverTaf, MINIMUMS } from './support/briefing';
import { logFlight } from './support/records';

const hoursOn = (hours) => Math.floor(Date.now() / HOUR + hours) * HOUR;

/** Fine now, low from 18Z to 21Z, and then fine with a west wind. */
async function lowSpell(stack) {
  const changes = `FM${dayTime(hoursOn(2))} 18006KT P6SM OVC012 FM${dayTime(hoursOn(5))} 27012KT P6SM SKC`;
  stack.standin.weather.setTaf('KDEN', denverTaf(changes));
  await stack.refresh();
}

test('the screen, card, PDF, voice and saved briefing agree on a chosen time', async ({
  stack,
  install,
}) => {
  await lowSpell(stack);
  const phone = await install({
    stored: await proInstall(stack),
    settings: { minimums: MINIMUMS },
  });
  const outputs = await watchOutputs(phone);
  await phone.open();
  await phone.id('hour-19:00Z').click();

  const summary = /Ceiling.1,200.ft in the forecast, below your 1,500.ft minimum\./;
  const agrees = (text: string) => {
    for (const part of ['NO-GO', '19:00Z', 'Personal minimums']) expect(text).toContain(part);
    expect(text).toMatch(summary);
  };
  await expect(phone.id('chosen-time')).toContainText(/Planned for 1[23]:00.local \(19:00Z\)/);
  await expect(phone.id('verdict')).toBeInViewport();
  await expect(phone.id('category')).toHaveText('MVFR');
  agrees(await phone.id('briefing').innerText());

  await phone.button(/^Share$/).click();
  agrees(await phone.id('share-card').innerText());
  await expect(phone.id('share-card')).toContainText('Planned for');
  await phone.button(/^Close$/).click();

  await phone.button(/^PDF/).click();
  const pdf = await phone.context.newPage();
  await pdf.setContent(await outputs.printed());
  agrees((await pdf.locator('section').first().innerText()).replace(/\s+/g, ' '));
  await pdf.close();

  await phone.button(/^Listen|^Read/).click();
  await outputs.untilSpeaking(true);
  expect(await outputs.takeSpeech()).toMatch(/planned for .* The verdict is no-go/);

  await phone.button(/^Save/).click();
  await expect(phone.id('toast')).toBeVisible();
  await phone.openFromMore('History');
  await expect(phone.id('saved-briefing')).toContainText('Planned for 19:00Z');
  await phone.id('saved-briefing').click();
  await expect(phone.id('verdict-hero')).toContainText(/3 hours from 1[23]:00.local \(19:00Z\)/);
  agrees(await phone.id('briefing').innerText());
});

test('the outlook line and a typed time choose too, and a chosen time does not linger', async ({
  stack,
  install,
}) => {
  await lowSpell(stack);
  const phone = await install({ settings: { minimums: MINIMUMS } });
  await phone.open();
  await phone.id('outlook').click();
  await expect(phone.id('verdict')).toHaveText('GO');
  await expect(phone.id('chosen-time')).toContainText(formatZulu(hoursOn(5)));
  await expect(phone.id('runways')).toContainText('Forecast for 21:00Z');
  await expect(phone.id('runways')).toContainText('270°');

  await phone.button('Back to now').click();
  await expect(phone.id('verdict-hero')).toContainText('Now and the next 3 hours');

  const type = async (time: string) => {
    await phone.field('Time of the flight').fill(time);
    await phone.button('Brief this time').click();
  };
  await phone.button('Choose a time').click();
  await type('12:00 tomorrow');
  await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
  await expect(phone.id('verdict-summary')).toContainText(/ends at .* One that does is due by/);
  await phone.button('Choose a time').click();
  await type('2130z');
  await expect(phone.id('chosen-time')).toContainText('21:30Z');

  await briefAirport(phone, 'KCOS');
  await briefAirport(phone, 'KDEN');
  await expect(phone.id('verdict-hero')).toContainText('Now and the next 3 hours');

  await phone.id('outlook').click();
  await phone.restart();
  await expect(phone.id('verdict-hero')).toContainText('Now and the next 3 hours');

  await phone.id('outlook').click();
  await expect(phone.id('chosen-time')).toBeVisible();
  await phone.page.evaluate(
    (later) => {
      window.Date = new Proxy(Date, {
        get: (real, name) => (name === 'now' ? () => later : real[name]),
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    Date.now() + 20 * MINUTE
  );
  await expect(phone.id('chosen-time')).toBeHidden();
});

test('a time after dark says so, and notes night currency once the logbook is in use', async ({
  stack,
  install,
}) => {
  await lowSpell(stack);
  const phone = await install({ settings: { minimums: MINIMUMS } });
  await phone.open();
  await expect(phone.id('daylight')).toContainText(/^Sunset .*,\stwilight ends /);
  await phone.id('hour-06:00Z').click();
  await expect(phone.id('verdict-summary')).toContainText('at night');
  await expect(phone.text('not current to carry passengers')).toBeHidden();

  await phone.tab('Log').click();
  await logFlight(phone, { 'Night landings': '1' });
  await expect(phone.id('currency-night')).toBeVisible();
  await phone.restart();
  await phone.tab('Brief').click();
  await phone.id('hour-06:00Z').click();
  await expect(phone.text('not current to carry passengers')).toBeVisible();
});
