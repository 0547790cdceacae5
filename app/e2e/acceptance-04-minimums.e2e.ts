import { formatLocalAndZulu, HOUR, localClock } from '@preflight/core/time';
import { dayTime } from '../../server/src/standin/stamps';
import { expect, test } from './support';
import { denverTaf, MINIMUMS } from './support/briefing';

const denverTime = (at: number) => formatLocalAndZulu(at, 'America/Denver');

test('a 1,200 ft period in 2 hours is NO-GO against 1,500 ft, and is named', async ({
  stack,
  install,
}) => {
  const [lowers, lifts] = [Date.now() + 2 * HOUR, Date.now() + 6 * HOUR];
  stack.standin.weather.setTaf(
    'KDEN',
    denverTaf(`FM${dayTime(lowers)} 18006KT P6SM OVC012 FM${dayTime(lifts)} 18006KT P6SM SKC`)
  );
  await stack.refresh();
  const phone = await install({ settings: { minimums: MINIMUMS } });
  await phone.open();

  await expect(phone.id('verdict')).toHaveText('NO-GO');
  await expect(phone.id('verdict-summary')).toHaveText(
    `Ceiling 1,200 ft from ${denverTime(lowers)}, below your 1,500 ft minimum.`
  );
  await expect(phone.id('verdict-hero')).toContainText(
    `TAF · From ${localClock(lowers, 'America/Denver', Date.now())} to`
  );
  await expect(phone.id('outlook')).toContainText(
    `next meets your minimums at ${denverTime(lifts)}`
  );

  await phone.id('verdict-hero').click();
  await expect(phone.id('highlight')).toHaveText('OVC012');
  await phone.button('Close').last().click();

  await phone.button('Edit minimums').click();
  await phone.field('Lowest ceiling').fill('1100');
  await phone.button('Save').click();
  await expect(phone.id('verdict')).toHaveText('CAUTION');
});
