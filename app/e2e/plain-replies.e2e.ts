import { HOUR, toIso } from '@preflight/core/time';
import { expect, test } from './support';
import { denverMetar, MINIMUMS } from './support/briefing';

const inHours = (hours) => toIso(Date.now() + hours * HOUR);

const period = (from, to, fields) => ({
  stationIcao: 'KDEN',
  from: inHours(from),
  to: inHours(to),
  changeType: 'FM',
  windKt: 6,
  visibilitySm: 10,
  category: 'VFR',
  ...fields,
});

const notice = (type, text, hours) => ({
  id: `${type}-1`,
  location: 'KDEN',
  type,
  text,
  effectiveFrom: inHours(hours),
});

test('a backend that sends only the basic fields gives a whole briefing', async ({ install }) => {
  const phone = await install({ settings: { minimums: MINIMUMS } });
  const data = {
    metar: [{ stationIcao: 'KDEN', raw: denverMetar('18006KT 10SM CLR'), category: 'VFR' }],
    taf: [period(-1, 24)],
    notams: [notice('OBSTACLE', 'Crane 1 nm east', -1), notice('CLOSURE', 'TWY B CLSD', -2)],
    tfrs: [],
  };
  await phone.page.route(/\/(metar|taf|notams|tfrs)\?/, (route) => {
    const records = data[new URL(route.request().url()).pathname.slice(1)];
    const status = { ok: true, fetchedAt: inHours(0) };
    return route.fulfill(records ? { json: { data: records, status } } : { status: 503 });
  });
  const refreshWith = (changes) => {
    Object.assign(data, changes);
    return phone.button('Refresh').click();
  };

  await phone.open();
  await expect(phone.id('verdict')).toHaveText('GO');
  await expect(phone.id(/^notam-group/)).toHaveText([/Closures/, /Obstacles/]);

  await refreshWith({ notams: undefined });
  await expect(phone.id('warning-notam')).toBeVisible();
  await expect(phone.id('verdict')).toHaveText('INCOMPLETE');

  await refreshWith({ taf: [period(-1, 2), period(2, 24, { ceilingFt: 1200, category: 'MVFR' })] });
  await expect(phone.id('verdict')).toHaveText('NO-GO');
  await expect(phone.id('verdict-summary')).toContainText(/Ceiling 1,200\u00a0ft from .*Z/);

  const raw = 'KDEN 121653Z 18010KT 4SM BKN008 ...';
  await refreshWith({
    metar: { stationIcao: 'KDEN', raw, ceilingFt: 800, visibilitySm: 4, category: 'IFR' },
  });
  await expect(phone.id('category')).toHaveText('IFR');
});
