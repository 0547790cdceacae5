import { dayTime, startStack } from '../../server/test/support';
import { proToken, signUp } from '../../server/test/support/callers';
import { copiesOf, historyOf, savedBriefing } from '../../server/test/support/history';
import { expect, test } from './support';
import { saveAndList, signInAs, signOut } from './support/accounts';
import { proAccount } from './support/billing';
import { answerFrom, writeFile } from './support/circumstances';
import { TRAINER } from './support/records';
import { buildRoute } from './support/route';

const DAY = 86_400_000;
const rows = (phone) => phone.id('saved-briefing');
const remoteOf = (stack, stored) => historyOf(stack, stored.session.live.signedIn);

test('two phones share briefings and deletions, through a failure and a lapse', async ({
  stack,
  install,
}) => {
  const stored = await proAccount(stack);
  const { id, email } = stored.account.account;
  const raw = `KDEN ${dayTime(Date.now())}Z 18005KT 10SM BKN025 10/02 A3001`;
  stack.standin.weather.setMetars('KDEN', raw);
  await stack.refresh();

  const phone = await install({ stored: { ...stored, aircraft: { list: [TRAINER] } } });
  // The upload arrives, but its reply is lost.
  await phone.page.route('**/history/upload', (route) => route.fetch().then(() => route.abort()));
  await phone.open();
  await expect(phone.id('verdict')).toContainText('NO-GO');
  await saveAndList(phone);
  await expect(phone.text('Sync did not finish')).toBeVisible();
  await expect(rows(phone)).toContainText('Not synced');
  await phone.page.unrouteAll();
  await phone.restart();
  await phone.tab('Route').click();
  await buildRoute(phone);
  await saveAndList(phone);
  await expect(phone.text(`Synced with ${email}`)).toBeVisible();
  await expect(rows(phone)).toHaveCount(2);
  await expect(phone.text(/Not synced/)).toHaveCount(0);
  expect((await remoteOf(stack, stored).changes()).body.saved).toHaveLength(2);

  // Days later, with looser minimums, it still reads as it did.
  const minimums = {
    minCeilingFt: 500,
    minVisibilitySm: 1,
    maxWindKt: 40,
    maxGustKt: 50,
    maxCrosswindKt: 30,
  };
  const tablet = await install({ stored: await proAccount(stack, email), settings: { minimums } });
  await tablet.page.clock.install({ time: Date.now() + 3.5 * DAY });
  await tablet.open();
  await tablet.openFromMore('History');
  await rows(tablet).last().click();
  await expect(tablet.id('not-current')).toContainText('Not current. Saved 3 days ago');
  await expect(tablet.id('verdict')).toContainText('NO-GO');
  await expect(tablet.id('verdict-summary')).toContainText('3,000 ft');
  await expect(tablet.id('raw-metar')).toContainText(raw);
  await expect(tablet.id(/^warning-/)).toHaveText([]);

  await tablet.setOffline(true);
  await tablet.button('Delete briefing').click();
  await tablet.button('Cancel').click();
  await tablet.button('Delete briefing').click();
  await tablet.id('confirm').click();
  await expect(rows(tablet)).toHaveCount(1);
  await tablet.openFromMore(/^Account/);
  await expect(tablet.text(/1 briefing that you deleted is still in your account/)).toBeVisible();
  await tablet.restart();
  await Promise.all([tablet.page.waitForResponse('**/history/delete'), tablet.setOffline(false)]);
  await phone.button('Sync now').click();
  await expect(rows(phone)).toHaveCount(1);

  await stack.context.db
    .updateTable('grants')
    .set({ runs_from: new Date(Date.now() - 40 * DAY) })
    .where('owner_id', '=', id)
    .execute();
  await phone.button('Sync now').click();
  await expect(phone.text(/Sync has stopped/)).toBeVisible();
  await rows(phone).click();
  await expect(phone.id('not-current')).toBeVisible();
  await expect(phone.text('Nav log')).toBeVisible();
  await phone.tab('Brief').click();
  await saveAndList(phone);
  await expect(rows(phone)).toHaveCount(2);
  await expect(rows(phone).first()).toContainText('Not synced');

  await rows(phone).last().click();
  await phone.button('Delete briefing').click();
  await phone.id('confirm').click();
  const stillStored = stack.context.db.selectFrom('briefings').select('id').where('size', '>', 0);
  await expect.poll(() => stillStored.execute()).toEqual([]);
});

test('on one phone, each account sees only its own, and demo data stays off a live backend', async ({
  stack,
  install,
}) => {
  const [first, second] = [
    await signUp(stack, await proToken(stack)),
    await signUp(stack, await proToken(stack)),
  ];
  await historyOf(stack, second).upload([await savedBriefing(stack, 'KCOS')]);
  const phone = await install();
  const demo = await startStack({ mode: 'demo', standin: stack.standin });
  try {
    await answerFrom(phone, demo);
    await phone.open();
    await saveAndList(phone);
    await expect(rows(phone)).toContainText('Demo data');
    await phone.page.unrouteAll({ behavior: 'wait' });
  } finally {
    await demo.close();
  }
  await phone.restart();
  // Until the app has drawn, the label is missing too, and the demo's cached briefing comes first.
  await expect(phone.button(/^Save to history/)).toBeVisible();
  await expect(phone.text('Demo data, not for flight')).toHaveCount(0);
  await saveAndList(phone);
  await expect(rows(phone).filter({ hasText: 'Demo data' })).toHaveCount(1);
  await expect(phone.text(/Saved on this phone only/)).toBeVisible();

  await signInAs(phone, first.account.email);
  await phone.button('Move to my account').click();
  await phone.openFromMore('History');
  await expect(phone.text(`Synced with ${first.account.email}`)).toBeVisible();
  await expect(rows(phone)).toHaveText([/KDEN/, /Demo data/]);
  await rows(phone).last().click();
  await expect(phone.id('not-current')).toContainText('Demo data, not for flight');

  await signOut(phone);
  await signInAs(phone, second.account.email);
  await phone.openFromMore('History');
  await expect(rows(phone)).toHaveText([/Demo data/, /KCOS/]);
  for (const session of [first, second]) {
    expect((await historyOf(stack, session).changes()).body.saved).toHaveLength(1);
  }
});

test('a cut download resumes, and a damaged file is fetched again', async ({ stack, install }) => {
  const stored = await proAccount(stack);
  const briefing = { ...(await savedBriefing(stack)), aiText: 'Clear <b>skies</b>.' };
  const older = { ...briefing, createdAt: new Date(Date.now() - DAY).toISOString() };
  await remoteOf(stack, stored).upload(copiesOf(older, 50));
  await remoteOf(stack, stored).upload([briefing]);

  const phone = await install({ stored });
  const fetched: string[] = [];
  let cut = true;
  await phone.page.route('**/history/download', (route) => {
    if (cut && fetched.length > 0) return route.abort();
    fetched.push(...route.request().postDataJSON().ids);
    return route.fallback();
  });
  await phone.open();
  await phone.openFromMore('History');
  await expect(phone.text('Sync did not finish')).toBeVisible();
  cut = false;
  await phone.restart();
  await phone.openFromMore('History');
  await expect(phone.text('51 briefings')).toBeVisible();
  expect(fetched).toHaveLength(51);

  await writeFile(phone, `briefing-${briefing.id}`, '{"id":');
  await phone.setOffline(true);
  await rows(phone).first().click();
  await expect(phone.text('Its file is missing or damaged.')).toBeVisible();
  await phone.setOffline(false);
  await phone.button('Back').click();
  await rows(phone).first().click();
  await expect(phone.text('Clear <b>skies</b>.')).toBeVisible();
});
