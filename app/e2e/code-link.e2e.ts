import { devices } from '@playwright/test';
import jsQR from 'jsqr';
import { describe, onTestFinished } from 'vitest';
import { addCodes, createCampaign } from '../../server/src/billing/offers/campaigns';
import { reportUse } from '../../server/src/billing/offers/reports';
import { cardSheet } from '../../server/src/cli/codes/cards';
import { expect, test } from './support';

const TITLE = 'Skyline <b>Flight</b> School';
const LABEL = 'Ann <img src=x> Lee';
const SIDE = 200;

/** Reads a card's QR code from a picture of it, as a camera does. */
async function scan(card) {
  const picture = (await card.locator('svg').screenshot()).toString('base64');
  const pixels = await card.evaluate(
    async (_card, [png, side]) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${png}` });
      await image.decode();
      const canvas = new OffscreenCanvas(side, side).getContext('2d');
      canvas.drawImage(image, 0, 0, side, side);
      return [...canvas.getImageData(0, 0, side, side).data];
    },
    [picture, SIDE]
  );
  return jsQR(Uint8ClampedArray.from(pixels), SIDE, SIDE).data;
}

describe('a printed card', () => {
  test.override({ stackOptions: { env: { APP_STORE_APPLE_ID: '123' } } });

  test('leads each kind of phone to its store, and the preview to Pro', async ({
    browser,
    stack,
    install,
  }) => {
    const { db } = stack.context;
    const benefit = { unit: 'months', count: 3 };
    await createCampaign(db, { name: 'school', title: TITLE, benefit, codes: { labels: [LABEL] } });
    await addCodes(db, 'school', { forIphones: [{ code: 'APPLE1111' }] });
    async function openOn(device) {
      const context = await browser.newContext(device);
      onTestFinished(() => context.close());
      return context.newPage();
    }

    const sheet = await openOn({ deviceScaleFactor: 2 });
    await sheet.setContent(await cardSheet(db, 'school', stack.url));
    const card = sheet.getByRole('article');
    await expect(card).toContainText(new RegExp(`${LABEL}3 months of Preflight Pro\\s+${TITLE}`));
    const link = await scan(card);
    const code = link.replace(`${stack.url}/r/`, '');
    await expect(card.locator('code')).toContainText(new RegExp(`^${code}`));

    const iphone = await openOn(devices['iPhone 13']);
    await iphone.goto(link);
    await expect(iphone.getByRole('heading')).toHaveText(['3 months of Preflight Pro', TITLE]);
    await expect(iphone.getByRole('button', { name: 'Redeem in the App Store' })).toBeVisible();
    await expect(iphone.getByText('Google Play')).toBeHidden();

    const permissions = ['clipboard-read', 'clipboard-write'];
    const android = await openOn({ ...devices['Pixel 7'], permissions });
    await android.goto(link);
    await expect(android.getByRole('link', { name: 'Get it on Google Play' })).toHaveAttribute(
      'href',
      'https://play.google.com/store/apps/details?id=app.preflight.briefing'
    );
    await android.getByRole('button', { name: 'Copy the code' }).click();
    await expect(android.getByRole('button', { name: 'Copied' })).toBeVisible();
    expect(await android.evaluate(() => navigator.clipboard.readText())).toBe(code);
    expect((await reportUse(db, 'school', Date.now())).uses).toBe(0);

    const phone = await install({ settings: null });
    await phone.page.goto(link);
    await phone.page.getByRole('link', { name: 'I have the app' }).click();
    await phone.beginSetup();
    await expect(phone.field('Offer code')).toHaveValue(code);
    await phone.button(/^Redeem$/).click();
    await expect(phone.id('code-granted')).toContainText('3 months of Pro');

    await iphone.reload();
    await expect(iphone.getByRole('alert')).toContainText('already been used');
  });
});
