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
    /^Since 16:1\dZ: now CAUTION, TAF amended, 1 new NOTAM$/
  );
  await phone.id('notam-group-OBSTACLE').scrollIntoViewIfNeeded();
  await expect(phone.id('notam')).toHaveText([/^New.*rane/]);

  await phone.tab('More').click();
  await phone.tab('Brief').click();
  await expect(phone.id('changes')).toHaveCount(0);
});
