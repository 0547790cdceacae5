import { DISCLAIMER } from '@preflight/core/verdict';
import { expect, test } from './support';

test('setup with KDEN leads to its METAR, category and the disclaimer', async ({
  stack,
  install,
}) => {
  const phone = await install({ settings: null });
  await phone.open();
  await phone.beginSetup('KDEN');
  await phone.finishSetup();

  const [metar] = (await stack.get('/metar?ids=KDEN')).data;
  await expect(phone.id('raw-metar')).toHaveText(metar.raw);
  await expect(phone.id('category')).toHaveText('VFR');
  await expect(phone.id('verdict')).toHaveText('GO');
  await expect(phone.text('Default minimums')).toBeVisible();
  await expect(phone.text(/^Not checked: area-wide NOTAMs with no outline\.$/)).toBeVisible();
  await expect(phone.id('disclaimer')).toHaveText(DISCLAIMER);
});
