import { expect, test } from './support';
import { denverMetar } from './support/briefing';

test('the verdict leads to the closures in force, and the digest filters them', async ({
  install,
}) => {
  const phone = await install({ settings: { homeIcao: 'KGJT' } });
  await phone.open();
  await expect(phone.id('closures-link')).toHaveText('Closures: 16 in force, 26 upcoming');

  await phone.id('closures-link').click();
  const filter = (name) => phone.page.getByRole('radio', { name });
  await expect(filter('In force 274')).toBeInViewport();
  await expect(filter('In force 274')).toBeChecked();
  await expect(phone.id('notam-group-CLOSURE')).toContainText('16');
  await expect(phone.id('notam').filter({ hasText: 'Upcoming' })).toHaveCount(0);
  await expect(phone.id('notam').last()).toContainText('Runway 04/22 closed');

  await filter('Upcoming 26').click();
  await expect(phone.id(/^notam-group/)).toHaveText([/Closures26/]);
  await filter('All 300').click();
  await expect(phone.id('notam-group-CLOSURE')).toContainText('42');
  await expect(phone.id('notam').first()).toContainText('Upcoming');
});

test('a report that is open gives way to a newer one', async ({ stack, install }) => {
  stack.standin.weather.setMetars('KDEN', denverMetar('18006KT 2SM BR OVC008', 20));
  await stack.refresh();
  const phone = await install();
  await phone.page.clock.install();
  await phone.open();
  await phone.id('verdict-summary').click();
  const sheet = phone.page.getByRole('dialog');
  await expect(sheet).toContainText('OVC008');

  stack.standin.weather.setMetars('KDEN', denverMetar('18006KT 10SM BKN045', 0));
  await stack.refresh();
  await phone.page.clock.fastForward('05:30');
  await expect(sheet).toContainText('A newer report arrived');
  await expect(sheet).toContainText('BKN045');
  await expect(sheet).not.toContainText('OVC008');
});

test('pasted reports that are out of date say so, and a TFR gives its sizes', async ({
  install,
}) => {
  const day = (ago) => new Date(Date.now() - ago * 86_400_000).toISOString().slice(8, 10);
  const ring = (nm) =>
    `WI AN AREA DEFINED AS ${nm}NM RADIUS OF 380000N0980000W (SMP270012.5) SFC-17999FT MSL`;
  const phone = await install();
  await phone.open();
  await phone.openFromMore('Decode text');
  await phone
    .field('METAR, TAF, NOTAM or TFR')
    .fill(
      [
        `KICT ${day(4)}1453Z 19012KT 10SM CLR 14/02 A2998`,
        `TAF KICT ${day(4)}1130Z ${day(4)}12/${day(3)}12 19010KT P6SM SCT050`,
        `!FDC 7/4321 ZKC KS..AIRSPACE SAMPLE, KS..TEMPORARY FLIGHT RESTRICTIONS ${ring(30)}. ${ring(10)}. 2601100000-PERM`,
      ].join('\n')
    );
  await expect(phone.id(/^pasted-/)).toContainText([
    /Stale.*does not show the weather now/,
    /Ended.*This forecast ended/,
    /20\snm.*30\snm radius of 38°00′N 98°00′W.*10\snm radius/,
  ]);
  await expect(phone.id(/^pasted-/).getByText('VFR', { exact: true })).toHaveCount(0);
});

test('a notice that is not understood is marked as read, stays so, and is unmarked', async ({
  stack,
  install,
}) => {
  stack.standin.weather.setMetars('KDEN', denverMetar('18004KT 10SM CLR', 5));
  stack.standin.notams.set('KDEN', 'AD AP ABN U/S AND GOATS LOOSE', 'TWY B CLSD', 'RWY 07/25 CLSD');
  await stack.refresh();
  const phone = await install();
  await phone.open();
  const summary = phone.id('verdict-summary');
  await expect(summary).toContainText('not understood');
  await summary.click();
  await expect(phone.id('highlight')).toHaveText('GOATS LOOSE');
  await phone.button('Mark as read').click();
  await expect(summary).not.toContainText('not understood');

  await phone.restart();
  await phone.id('closures-link').click();
  await phone.id('notam-group-OTHER').click();
  await phone.id('notam').filter({ hasText: 'Marked as read' }).click();
  await phone.button('Mark as unread').click();
  await expect(summary).toContainText('not understood');
});
