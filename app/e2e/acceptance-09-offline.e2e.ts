import { MINUTE } from '@preflight/core/time';
import { expect, test } from './support';
import { briefAirport } from './support/briefing';

test('offline, a briefing seen earlier reopens from the cache with its age', async ({
  install,
}) => {
  const phone = await install();
  await phone.open();
  await expect(phone.id('verdict')).toHaveText('GO');
  const metar = await phone.id('raw-metar').innerText();

  await phone.setOffline(true);
  await phone.page.clock.setSystemTime(Date.now() + 13 * MINUTE);
  await phone.restart();
  await expect(phone.id('warning-offline')).toContainText(/cached data from 1[234] min ago/);
  await expect(phone.id('raw-metar')).toHaveText(metar);
  await expect(phone.id('verdict')).toHaveText('INCOMPLETE');

  await briefAirport(phone, 'KCOS');
  await expect(phone.id('warning-offline')).toContainText('Nothing is cached for KCOS');
  await expect(phone.id('raw-metar')).toHaveCount(0);

  await phone.setOffline(false);
  await expect(phone.id('raw-metar')).toContainText('KCOS');
  await expect(phone.id('verdict')).toHaveText('GO');
});
