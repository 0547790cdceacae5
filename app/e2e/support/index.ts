import { expect as browserExpect, type Browser } from '@playwright/test';
import { test as base, inject } from 'vitest';
import { startStack, type Stack } from '../../../server/test/support';
import { pinTimeOfDay } from './clock';
import { launchBrowser, newPhone, type Phone, type PhoneOptions } from './phone';

export const expect = browserExpect.configure({ timeout: 30_000 });

/** A flow's page is gone before optimizing its code, or collecting its garbage early, would pay. */
const SHORT_LIVED_PAGES = [
  '--max-opt=1',
  '--liftoff-only',
  '--single-threaded-gc',
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  '--initial-old-space-size=512',
];

interface Fixtures {
  browser: Browser;
  timeOfDay: void;
  /** Options for this test's backend: `test.override({ stackOptions })` inside a `describe`. */
  stackOptions: Parameters<typeof startStack>[0];
  /** This test's own backend and stand-in. */
  stack: Stack;
  /** Installs the app on a new phone. It is set up at KDEN unless `settings` is null. */
  install: (options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  browser: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern
    async ({}, use) => {
      const browser = await launchBrowser([`--js-flags=${SHORT_LIVED_PAGES.join(' ')}`]);
      await use(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  timeOfDay: [
    // eslint-disable-next-line no-empty-pattern -- as above
    async ({}, use) => {
      pinTimeOfDay();
      await use();
    },
    { auto: true },
  ],
  stackOptions: {},
  async stack({ stackOptions }, use) {
    const stack = await startStack(stackOptions);
    await use(stack);
    await stack.close();
  },
  async install({ browser, stack, task }, use) {
    const phones: Phone[] = [];
    await use(async (options) => {
      const phone = await newPhone(
        browser,
        { url: stack.url, previewDir: inject('previewDir') },
        options
      );
      phones.push(phone);
      return phone;
    });
    if (task.result?.state === 'fail')
      for (const { page } of phones) console.error(await page.locator('body').innerText());
    await Promise.all(phones.map((phone) => phone.close()));
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },
});
