import { describe } from 'vitest';
import { dayTime } from '../../server/test/support';
import { expect, test } from './support';
import { setWeather } from './support/alerts';
import { watchOutputs } from './support/actions';
import { proInstall, redeem } from './support/billing';

const closeSheet = (phone) => phone.button(/^Close$/).click();

async function observe(stack, groups) {
  stack.standin.weather.setMetars('KDEN', `KDEN ${dayTime(Date.now())}Z ${groups} 10/08 A3001`);
  await stack.refresh();
}

test('a pilot unlocks the AI brief, hears it, and never sees it outlive its briefing', async ({
  stack,
  install,
}) => {
  await observe(stack, '18010KT 4SM BKN008');
  const phone = await install();
  const outputs = await watchOutputs(phone);
  await phone.open();
  await expect(phone.id('briefing-actions').getByTestId('pro-lock')).toHaveCount(3);

  await phone.button(/^AI brief/).click();
  await redeem(phone, 'TEST-MONTHLY');
  await phone.button(/^Continue/).click();
  await expect(phone.id('narrative')).toContainText('ceiling 800 ft');
  await expect(phone.id('verdict-band')).toContainText('NO-GO · IFR');
  await expect(phone.text(/retold by a language model/)).toBeVisible();

  const sheet = phone.page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Read aloud' }).click();
  await outputs.untilSpeaking(true);
  expect(await outputs.takeSpeech()).toMatch(/The verdict is no-go\..*ceiling eight hundred feet/s);
  await sheet.getByRole('button', { name: 'Stop' }).click();
  await outputs.untilSpeaking(false);
  await closeSheet(phone);

  await phone.button('Save to history').click();
  await expect(phone.button('Saved to history')).toBeDisabled();

  // The weather changes while the briefing is being read.
  await phone.button('Read aloud').click();
  await outputs.untilSpeaking(true);
  await observe(stack, '18010KT 2SM BKN004');
  await phone.button(/^Refresh/).click();
  await expect(phone.id('toast')).toContainText('the briefing has changed');
  await outputs.untilSpeaking(false);

  await phone.button('AI brief').click();
  await expect(phone.id('narrative')).toContainText('ceiling 400 ft');
  await phone.setOffline(true);
  await expect(phone.text('The briefing has changed since this was written.')).toBeVisible();
  await expect(phone.id('narrative')).toHaveCount(0);
  await expect(phone.id('verdict-band')).toContainText('NO-GO, and incomplete');

  await closeSheet(phone);
  await phone.openFromMore(/history/i);
  await phone.id('saved-briefing').click();
  await expect(phone.text(/Briefing for KDEN.*ceiling 800 ft/s)).toBeVisible();
});

test('a model that fails or invents gives a toast, and the decoded view remains', async ({
  stack,
  install,
}) => {
  const phone = await install({ stored: await proInstall(stack) });
  const outputs = await watchOutputs(phone);
  await phone.open();

  stack.standin.fail('model');
  await phone.button('AI brief').click();
  await expect(phone.id('toast')).toContainText(
    'No AI brief. The language model answered with an error'
  );

  stack.standin.recover();
  stack.standin.model.writes((text) => `${text} Gusts will reach ninety knots.`);
  await phone.button('AI brief').click();
  await expect(phone.id('toast')).toContainText('something that is not in the briefing');
  await expect(phone.text(/ninety/)).toHaveCount(0);
  await expect(phone.id('raw-metar')).toContainText('KDEN');

  await outputs.loseVoice();
  await phone.button('Read aloud').click();
  await expect(phone.id('toast')).toContainText('Could not read aloud');
  await expect(phone.button('Read aloud')).toBeVisible();
});

test('a brief opens with our own reasons, and is refused if it restates them', async ({
  stack,
  install,
}) => {
  await setWeather(stack, 'KDEN', '18005KT 2SM BR OVC008');
  const phone = await install({ stored: await proInstall(stack) });
  await phone.open();
  stack.standin.model.writes(() => 'The flight stays clear of the active TFR.');
  await phone.button('AI brief').click();
  await expect(phone.id('toast')).toContainText('something that is not in the briefing');

  stack.standin.model.writes(() => 'Cloud is at 800 ft, with 2 sm in mist.');
  await phone.button('AI brief').click();
  await expect(phone.id('verdict-band')).toContainText('Ceiling 800 ft');
  await expect(phone.id('narrative')).toHaveText(/^Visibility 2 sm.*Cloud is at 800 ft/);
});

describe('with no model set up', () => {
  test.override({ stackOptions: { env: { MODEL_URL: '' } } });

  test('the narrative is a summary, and says so', async ({ stack, install }) => {
    const phone = await install({ stored: await proInstall(stack) });
    await phone.open();
    await phone.button('AI brief').click();
    await expect(phone.id('narrative')).toContainText('KDEN reported at');
    await expect(phone.page.getByRole('dialog')).toContainText('Summary · KDEN');
    await expect(phone.page.getByRole('dialog')).not.toContainText('AI brief');
  });
});
