import { DISCLAIMER } from '@preflight/core/verdict';
import { readFile } from 'node:fs/promises';
import { describe } from 'vitest';
import { expect, test } from './support';
import { watchOutputs } from './support/actions';
import { proInstall } from './support/billing';
import { buildRoute, proPilot } from './support/route';

/** Prints what the app handed over, and checks that each page fits one sheet, above its footer. */
async function printPages(phone, html) {
  const page = await phone.context.newPage();
  await page.setContent(html);
  const pages = await page.locator('section').evaluateAll((sections) =>
    sections.map((section) => {
      const footer = section.querySelector('footer');
      const box = (element) => element.getBoundingClientRect();
      return {
        text: section.innerText.replace(/\s+/g, ' '),
        footer: footer.innerText.replace(/\s+/g, ' '),
        fits:
          box(footer.previousElementSibling).bottom <= box(footer).top &&
          [...section.querySelectorAll('span')].every(
            (span) => box(span).right <= box(section).right
          ),
      };
    })
  );
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(pages.length);
  expect(pages.filter(({ fits, footer }) => !fits || !footer.includes(DISCLAIMER))).toEqual([]);
  await expect(page.locator('img, script')).toHaveCount(0);
  await page.close();
  return pages;
}

test('a free pilot shares a card that shows a failed source, and PDF is locked', async ({
  stack,
  install,
}) => {
  stack.standin.fail('notam');
  await stack.refresh();
  const phone = await install();
  await phone.open();
  const { data } = await stack.get('/metar?ids=KDEN');
  await phone.button(/^Share$/).click();
  for (const part of ['INCOMPLETE', data[0].raw, 'NOTAM: unavailable', DISCLAIMER]) {
    await expect(phone.id('share-card')).toContainText(part);
  }

  const downloading = phone.page.waitForEvent('download');
  await phone.button('Share this card').click();
  const picture = await downloading;
  expect(picture.suggestedFilename()).toMatch(/^Preflight-KDEN-.*Z\.png$/);
  const png = await readFile(await picture.path());
  expect(png.readUInt32BE(16)).toBeGreaterThan(1000);

  await phone.page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ text }) => {
      window.sharedText = text;
      throw new DOMException('Refused', 'NotAllowedError');
    };
  });
  await phone.button('Share this card').click();
  await expect(phone.id('toast')).toContainText('The card could not be shared');
  expect(await phone.page.evaluate(() => window.sharedText)).toContain(data[0].raw);

  await phone.button(/^PDF/).click();
  await expect(phone.field('Offer code')).toBeVisible();
});

test('the PDF of an airport with many NOTAMs prints markup as text', async ({ stack, install }) => {
  const many = Array.from({ length: 120 }, (_, index) => `TWY A${index} CLSD`);
  stack.standin.notams.set('KDEN', 'APRON <IMG SRC=X ONERROR=ALERT(1)> & RAMP CLSD', ...many);
  await stack.refresh();
  const phone = await install({ stored: await proInstall(stack) });
  const outputs = await watchOutputs(phone);
  await phone.open();
  await phone.button('PDF').click();

  const pages = await printPages(phone, await outputs.printed());
  expect(pages.length).toBeGreaterThan(4);
  expect(pages[0].text).toMatch(/KDEN.*GO · VFR.*METAR[\w, -]*: read \d\d:\d\dZ/);
  const text = pages.map((page) => page.text).join(' ');
  expect(text).toContain('<IMG SRC=X ONERROR=ALERT(1)> & RAMP');
  expect(many.filter((notam) => !text.includes(notam))).toEqual([]);
});

describe('on demo data', () => {
  test.override({ stackOptions: { mode: 'demo' } });

  test("a route's PDF and card carry its verdict and the demo label", async ({
    stack,
    install,
  }) => {
    const stored = await proPilot(stack);
    const phone = await install({
      stored: { ...stored, session: { demo: stored.session.live }, connection: { demo: true } },
    });
    const outputs = await watchOutputs(phone);
    await phone.open();
    await phone.tab('Route').click();
    await buildRoute(phone, { 'Cruise altitude': '9500' });
    await expect(phone.id('verdict-summary')).toContainText('TFR');
    const summary = await phone.id('verdict-summary').innerText();

    await phone.button('PDF').click();
    const pages = await printPages(phone, await outputs.printed());
    expect(pages[0].text).toContain(summary.replace(/\s/g, ' '));
    expect(pages.map(({ text }) => text)).toContainEqual(
      expect.stringMatching(/Nav log Leg .*KDEN to KCOS/)
    );
    for (const { footer } of pages) expect(footer).toContain('Demo data, not for flight');

    await phone.button(/^Share$/).click();
    for (const part of ['Demo data, not for flight', summary, 'Fuel on landing at KCOS']) {
      await expect(phone.id('share-card')).toContainText(part);
    }
  });
});
