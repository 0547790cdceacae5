import { expect, test } from './support';
import { logFlight } from './support/records';

test('a third night landing makes the pilot current, dated from the oldest of the three', async ({
  install,
}) => {
  const phone = await install();
  await phone.page.clock.setFixedTime('2027-01-06T12:00:00');
  await phone.open();
  await phone.tab('Log').click();
  await expect(phone.text('No flights yet')).toBeVisible();

  await logFlight(phone, { Date: '2026-10-20', 'Night landings': '1' });
  await logFlight(phone, { Date: '1 Nov 2026', 'Night landings': '1' });
  await expect(phone.id('currency-night')).toContainText('Not current');
  await expect(phone.id('currency-night')).toContainText('Needs 1 more full-stop night landing.');

  await logFlight(phone, { 'Night landings': '1' });
  await expect(phone.id('currency-night')).toContainText('NightCurrentDue 18 Jan 2027');

  await phone.restart();
  await phone.tab('Log').click();
  await expect(phone.id('currency-night')).toContainText('NightCurrentDue 18 Jan 2027');
});
