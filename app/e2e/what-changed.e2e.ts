import { expect, test } from './support';
import { briefAirport, denverMetar, denverTaf } from './support/briefing';

test('one line says what changed since the last look, and a new notice is marked and unfolded', async ({
  install,
  stack,
}) => {
  const { weather, notams } = stack.standin;
  weather.setMetars('KDEN', denverMetar('18006KT 10SM FEW200', 20));
  weather.setTaf('KDEN', denverTaf());
  notams.set('KDEN');
  await stack.refresh();
  const phone = await install();
  await phone.open();
  await expect(phone.id('verdict')).toHaveText('GO');
  await expect(phone.id('changes')).toHaveCount(0);
  await briefAirport(phone, 'KCOS');
  await expect(phone.id('raw-metar')).toContainText('KCOS');

  weather.setMetars('KDEN', denverMetar('18017KT 10SM FEW200', 2));
  weather.setTaf('KDEN', denverTaf().replace(/^TAF KDEN (\d{4})\d\d/, 'TAF AMD KDEN $159'));
  notams.set('KDEN', 'OBST CRANE 395000N1044000W 5600FT (200FT AGL) FLAGGED AND LGTD');
  await stack.refresh();
  await phone.restart();
  await expect(phone.id('changes')).toHaveText(
    /^Since 09:1\d local \(16:1\dZ\): now CAUTION, TAF amended, 1 new NOTAM$/
  );
  await phone.id('notam-group-OBSTACLE').scrollIntoViewIfNeeded();
  await expect(phone.id('notam')).toHaveText([/^New.*rane/]);

  await phone.button('Edit minimums').click();
  await phone.button(/^Back$/).click();
  await expect(phone.id('changes')).toContainText('now CAUTION');
  await briefAirport(phone, 'KCOS');
  await expect(phone.id('raw-metar')).toContainText('KCOS');

  // The list marks a change until that briefing is opened, and the briefing then says it too.
  notams.set('KDEN', 'RWY 08/26 CLSD');
  await stack.refresh();
  await phone.button('Favorites').click();
  await expect(phone.id('favourite-KDEN')).toContainText('CAUTION');
  await phone.button('Refresh').click();
  await expect(phone.id('favourite-changes')).toContainText('runway 08/26 closed');
  await phone.id('favourite-KDEN').click();
  await expect(phone.id('changes')).toContainText('runway 08/26 closed');

  await briefAirport(phone, 'KCOS');
  await briefAirport(phone, 'KDEN');
  await expect(phone.id('raw-metar')).toContainText('KDEN');
  await expect(phone.id('changes')).toHaveCount(0);
});
