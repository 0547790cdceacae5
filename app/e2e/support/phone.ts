import fastifyStatic from '@fastify/static';
import { chromium, type Browser, type Locator } from '@playwright/test';
import Fastify from 'fastify';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium, NO_CHROMIUM } from '../../../scripts/chromium.js';
import { clockShift, shiftClock } from './clock';
import { untilSaved, watchSaving } from './saving';

export function launchBrowser(flags: string[] = []) {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(NO_CHROMIUM);
  return chromium.launch({
    executablePath,
    // Only Skia's canvas needs the emulated GPU, which is a slow way to draw everything else.
    args: ['--disable-quic', '--enable-unsafe-swiftshader', '--disable-gpu-compositing', ...flags],
  });
}

/** The browser's own offline mode would also cut off an app file that is on its way. */
function reportOnline(value: boolean) {
  Object.defineProperty(navigator, 'onLine', { value, configurable: true });
  dispatchEvent(new Event(value ? 'online' : 'offline'));
}

/** Playwright's `storageState` would start a page of its own to do this. */
function storeOnce({ url, rows }: { url: string; rows: Record<string, object> }) {
  if (location.origin !== url || sessionStorage.installed) return;
  sessionStorage.installed = true;
  for (const [name, fields] of Object.entries(rows))
    localStorage[name] = JSON.stringify({ _persist: { version: 1 }, ...fields });
}

export interface PhoneOptions {
  width?: number;
  height?: number;
  /** Pixels for each point. Use 2 for a screenshot. */
  scale?: number;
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
  const { width = 390, height = 844, scale = 1, settings = {}, stored = {}, position } = options;
  const rows = {
    ...(settings && { settings: { setupDone: true, homeIcao: 'KDEN', ...settings } }),
    ...stored,
  };
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: scale,
    reducedMotion: 'reduce',
    geolocation: position,
    permissions: position ? ['geolocation'] : [],
  });
  context.setDefaultTimeout(30_000);
  await context.addInitScript(shiftClock, clockShift);
  await context.addInitScript(watchSaving);

  // A phone carries the app with it, so the app's own files load offline too.
  const files = Fastify({ forceCloseConnections: true }).register(fastifyStatic, {
    root: previewDir,
  });
  const filesUrl = await files.listen({ host: '127.0.0.1', port: 0 });
  let offline = false;
  await context.route(
    (address) => address.origin === url,
    (route) => {
      const { pathname } = new URL(route.request().url());
      if (existsSync(join(previewDir, pathname)))
        return route.continue({ url: filesUrl + pathname });
      return offline ? route.abort('internetdisconnected') : route.fallback();
    }
  );

  const page = await context.newPage();
  await page.addInitScript(storeOnce, { url, rows });
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));

  // Screens further back, and other tabs, stay in the page but are hidden from a screen reader.
  const shown = (matches: Locator) =>
    matches
      .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')
      .filter({ visible: true });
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
      shown(page.getByText(text, options)),
    id: (testID: string | RegExp) => shown(page.getByTestId(testID)),
    field: (label: string) => page.getByRole('textbox', { name: label, exact: true }),
    choice: (name: string) => page.getByRole('radio', { name, exact: true }),
    open: (path = '/') => page.goto(url + path),
    untilSaved: () => untilSaved(page),
    async restart() {
      await untilSaved(page);
      await page.reload();
    },
    async setOffline(now: boolean) {
      offline = now;
      await context.addInitScript(reportOnline, !now);
      await page.evaluate(reportOnline, !now);
    },
    async openFromMore(name: string | RegExp) {
      const selected = page.getByRole('tab', { name: 'More', selected: true });
      if (!(await selected.isVisible())) await tab('More').click();
      await selected.waitFor();
      // A second press goes back to the tab's first screen.
      if (await button(/^Back$/).isVisible()) await selected.click();
      await button(/^Back$/).waitFor({ state: 'hidden' });
      await page.getByRole('heading', { name: 'More', exact: true }).waitFor();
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
    async close() {
      // A route's handler that is still at work would otherwise fail the run.
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
      await files.close();
    },
  };
}
