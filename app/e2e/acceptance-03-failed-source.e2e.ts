import { describe } from 'vitest';
import { startStack, startStandin } from '../../server/test/support';
import { expect, test } from './support';

function startWithFailed(...upstreams: string[]) {
  test.override({
    async stack({ stackOptions }, use) {
      const standin = await startStandin();
      for (const upstream of upstreams) standin.fail(upstream);
      const stack = await startStack({ ...stackOptions, standin });
      await use(stack);
      await stack.close();
      await standin.close();
    },
  });
}

describe('the NOTAM service answers 503', () => {
  startWithFailed('notam-bulk', 'notam');

  test('a banner says so, the verdict is INCOMPLETE, and no NOTAM is shown', async ({
    install,
  }) => {
    const phone = await install();
    await phone.open();
    await expect(phone.id('warning-notam')).toContainText(/NOTAM unavailable.*503/);
    await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
    await expect(phone.id('category')).toHaveText('VFR');
    await expect(phone.id('notams')).toContainText('The NOTAM source is unavailable');
    await expect(phone.id(/^notam(-group|$)/)).toHaveCount(0);
    // A screen reader meets the verdict before the banner, though the banner is drawn above it.
    await expect(phone.id(/^(verdict-hero|warning-)/).first()).toHaveAccessibleName(
      /^INCOMPLETE\./
    );
  });
});

describe('no upstream service answers', () => {
  startWithFailed('metar', 'taf', 'guidance', 'stations', 'notam-token', 'tfr');

  test('the app opens and names each failed source', async ({ install }) => {
    const phone = await install();
    await phone.open();
    for (const source of ['METAR', 'TAF', 'NOTAM', 'TFR']) {
      const naming = new RegExp(`^[^.]*\\b${source}\\b[^.]* unavailable`);
      await expect(phone.id(/^warning-/).filter({ hasText: naming })).toHaveCount(1);
    }
    await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
    await expect(phone.id('category')).toHaveText('UNKNOWN');
    await expect(phone.id('margin-ceiling')).toContainText('—');
  });
});

test('a source that fails later keeps its cached data with its age, then recovers', async ({
  install,
}) => {
  const phone = await install();
  await phone.open();
  await expect(phone.id('verdict')).toHaveText('GO');

  await phone.page.route('**/notams?*', (route) => route.fulfill({ status: 503 }));
  await phone.button('Refresh').click();
  await expect(phone.id('warning-notam')).toContainText('Last read');
  await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
  await expect(phone.id('notam-group-CLOSURE')).toBeVisible();

  await phone.page.unrouteAll();
  await phone.button('Refresh').click();
  await expect(phone.id('verdict')).toHaveText('GO');
  await expect(phone.id(/^warning-/)).toHaveCount(0);
});
