import { toIso } from '@preflight/core/time';
import { dayTime } from '../../server/src/standin/stamps';
import { expect, test } from './support';
import { denverMetar } from './support/briefing';

test('an 800 ft ceiling and 4 sm show the IFR badge', async ({ stack, install }) => {
  stack.standin.weather.setMetars('KDEN', denverMetar('18010KT 4SM BR BKN008'));
  await stack.refresh();
  const phone = await install();
  await phone.open();
  await expect(phone.id('category')).toHaveText('IFR');
});

test('so does a reply with only the basic fields', async ({ install }) => {
  const phone = await install();
  const raw = `KDEN ${dayTime(Date.now())}Z 18010KT 4SM BKN008 ...`;
  await phone.page.route('**/metar?*', (route) =>
    route.fulfill({
      json: {
        data: [{ stationIcao: 'KDEN', raw, ceilingFt: 800, visibilitySm: 4, category: 'IFR' }],
        status: { source: 'metar', ok: true, fetchedAt: toIso(Date.now()) },
      },
    })
  );
  await phone.open();
  await expect(phone.id('category')).toHaveText('IFR');
  await expect(phone.id('verdict')).toHaveText('NO-GO');
  await phone.button('Show it decoded in full').click();
  await expect(phone.id('conditions')).toContainText('Temperature— Not in the METAR');
});
