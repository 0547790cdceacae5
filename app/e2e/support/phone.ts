import { chromium, type Browser } from '@playwright/test';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium, NO_CHROMIUM } from '../../../scripts/chromium.js';

export function launchBrowser() {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(NO_CHROMIUM);
  return chromium.launch({
    executablePath,
    args: ['--disable-quic', '--enable-unsafe-swiftshader'],
  });
}

export interface PhoneOptions {
  width?: number;
  height?: number;
  /** Settings already stored at first launch. `null` starts the app empty, at Setup. */
  settings?: object | null;
  /** Other stored rows, by name. */
  stored?: Record<string, object>;
  position?: { latitude: number; longitude: number };
}

export type Phone = Awaited<ReturnType<typeof newPhone>>;

/** One install of the app, not yet opened: the preview in a browser profile of its own. */
export async function newPhone(
  browser: Browser,
  { url, previewDir }: { url: string; previewDir: string },
  options: PhoneOptions = {}
) {
  const { width = 390, height = 844, settings = {}, stored = {}, position } = options;
  const rows = {
    ...(settings && { settings: { setupDone: true, homeIcao: 'KDEN', ...settings } }),
    ...stored,
  };
  const localStorage = Object.entries(rows).map(([name, fields]) => ({
    name,
    value: JSON.stringify({ _persist: { version: 1 }, ...fields }),
  }));
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    geolocation: position,
    permissions: position ? ['geolocation'] : [],
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  });
  context.setDefaultTimeout(30_000);

  // A phone carries the app with it, so the app's own files load offline too.
  const fileOf = ({ pathname }: URL) =>
    join(previewDir, pathname === '/' ? 'index.html' : pathname);
  let offline = false;
  await context.route(
    (address) => address.origin === url,
    (route) => {
      const path = fileOf(new URL(route.request().url()));
      if (existsSync(path)) return route.fulfill({ path });
      return offline ? route.abort('internetdisconnected') : route.fallback();
    }
  );

  const page = await context.newPage();
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));

  // Screens further back, and other tabs, stay in the page but are hidden from a screen reader.
  const shown = page.locator(':not([aria-hidden="true"] *)').filter({ visible: true });
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const tab = (name: string) => page.getByRole('tab', { name });

  return {
    page,
    context,
    /** What the app threw and did not catch. */
    errors,
    button,
    tab,
    text: (text: string | RegExp, options?: { exact: boolean }) =>
      page.getByText(text, options).and(shown),
    id: (testID: string | RegExp) => page.getByTestId(testID).and(shown),
    field: (label: string) => page.getByRole('textbox', { name: label, exact: true }),
    choice: (name: string) => page.getByRole('radio', { name, exact: true }),
    open: (path = '/') => page.goto(url + path),
    async restart() {
      // Saving takes a few turns of the event loop after a change.
      await page.waitForTimeout(400);
      await page.reload();
    },
    async setOffline(now: boolean) {
      offline = now;
      await context.setOffline(now);
    },
    async openFromMore(name: string | RegExp) {
      await tab('More').click();
      if (await button('Back').isVisible()) await tab('More').click();
      await button(name).click();
    },
    /** Goes through Setup as far as its last card, which has the offer code and sign-in. */
    async beginSetup(home = 'KDEN') {
      await button('I understand').click();
      await button('Home airport').click();
      await page.getByRole('textbox', { name: 'Search airports' }).fill(home);
      await page.getByTestId(`airport-${home}`).getByRole('button').first().click();
      await button('Continue').click();
      await button('Not now').click();
    },
    finishSetup: () => button('Open my briefing').click(),
    close: () => context.close(),
  };
}
