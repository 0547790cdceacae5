import { rmSync } from 'node:fs';
import { startStack } from '../../server/test/support';
import {
  contentFolder,
  directoryWith,
  laterBy,
  libraryWith,
} from '../../server/test/support/content';
import { expect, test as base } from './support';
import { answerFrom, writeFile } from './support/circumstances';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
  async folder({}, use) {
    const folder = contentFolder();
    await use(folder);
    rmSync(folder.path, { recursive: true });
  },
  stackOptions: ({ folder }, use) => use({ env: { CONTENT_DIR: folder.path } }),
});

async function search(phone) {
  await phone.openFromMore('Airport directory');
  await phone.field('Search airports').fill('ZZ77');
}

async function expectField(phone, name?: string) {
  await search(phone);
  await expect(name ? phone.text(name) : phone.text(/No airport/)).toBeVisible();
}

async function openLibrary(phone) {
  await phone.openFromMore('Endorsements');
  await phone.choice('Library').click();
}

test('newer content reaches an open screen, lasts offline, and survives bad updates', async ({
  folder,
  install,
}) => {
  folder.publish('airports', directoryWith('Fresh Field', laterBy(1)));
  folder.publish('endorsements', libraryWith('A reworded endorsement', laterBy(1)));
  const phone = await install();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await phone.page.route('**/content/airports', (route) => held.then(() => route.fallback()), {
    times: 1,
  });
  await phone.open();
  await expectField(phone);
  release();
  await expect(phone.text('Fresh Field')).toBeVisible();

  await phone.setOffline(true);
  await phone.restart();
  await expectField(phone, 'Fresh Field');
  await openLibrary(phone);
  await expect(phone.text('A reworded endorsement')).toBeVisible();
  await phone.setOffline(false);

  const next = directoryWith('Renamed Field', laterBy(2));
  for (const bad of [
    { status: 503 },
    { contentType: 'application/json', body: JSON.stringify(next).slice(0, 9000) },
    { json: { ...next, pages: next.pages.slice(1) } },
    { json: directoryWith('Older Field', laterBy(0)) },
  ]) {
    await phone.page.unrouteAll();
    await phone.page.route('**/content/airports', (route) => route.fulfill(bad));
    folder.publish('airports', next);
    await Promise.all([phone.page.waitForResponse('**/content/airports'), phone.restart()]);
    await expectField(phone, 'Fresh Field');
  }
  await phone.page.unrouteAll();
  await phone.restart();
  await expectField(phone, 'Renamed Field');

  await phone.setOffline(true);
  for (const stored of [
    JSON.stringify(next).slice(0, 9000),
    JSON.stringify(directoryWith('Overtaken Field', '2020-01-01')),
  ]) {
    await writeFile(phone, 'content-airports', stored);
    await phone.restart();
    await expectField(phone);
    await phone.field('Search airports').fill('EGLL');
    await expect(phone.id('airport-EGLL')).toBeVisible();
  }
});

test("a demo backend's content goes when the backend turns live", async ({ stack, install }) => {
  const folder = contentFolder();
  folder.publish('endorsements', libraryWith('A demo endorsement', laterBy(1)));
  const demo = await startStack({
    mode: 'demo',
    standin: stack.standin,
    env: { CONTENT_DIR: folder.path },
  });
  try {
    const phone = await install();
    await answerFrom(phone, demo);
    await phone.open();
    await openLibrary(phone);
    await expect(phone.text('A demo endorsement')).toBeVisible();

    await phone.setOffline(true);
    await phone.page.unrouteAll({ behavior: 'wait' });
    await phone.setOffline(false);
    await expect(phone.text('Demo data, not for flight')).toHaveCount(0);
    await expect(phone.text('A demo endorsement')).toHaveCount(0);
    await phone.restart();
    await openLibrary(phone);
    await expect(phone.id(/^endorsement-/)).toHaveCount(96);
    await expect(phone.text('A demo endorsement')).toHaveCount(0);
  } finally {
    await demo.close();
    rmSync(folder.path, { recursive: true });
  }
});
