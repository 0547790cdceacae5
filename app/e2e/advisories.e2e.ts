import { SECOND } from '@preflight/core/time';
import { expect, test } from './support';
import { watchOutputs } from './support/actions';
import { fitTray, setWeather } from './support/alerts';
import { briefAirport } from './support/briefing';
import { buildRoute, proPilot } from './support/route';

// The demo has made-up terrain.
test.override({ stackOptions: { mode: 'demo' } });

test('a storm advisory is drawn and listed, and opens in plain English and raw', async ({
  stack,
  install,
}) => {
  const phone = await install();
  await phone.open();
  await expect(phone.id('advisories-note')).toHaveText(
    /^No SIGMETs, CWAs, AIRMETs or pilot reports/
  );
  await expect(phone.id('neighbour').first()).toContainText(
    /K[A-Z]{3}.* nm .*VFRVisibility.*ceiling/
  );

  const raw = 'DEN UA /OV DEN/TM 1605/FL090/TP C172/SK OVC070-TOP085';
  stack.standin.advisories.set({ reports: [{ raw, at: Date.now(), lat: 39.86, lon: -104.67 }] });
  await stack.refresh();
  await phone.button('Refresh').click();
  await expect(phone.id('conditions').getByTestId('aloft')).toContainText(/tops 8,500\sft/);

  await briefAirport(phone, 'KPUB');
  const row = phone.id('advisory').first();
  await expect(row).toContainText(/thunderstorms over the airport.*NO-GO.*SIGMET 14W/);
  await expect(phone.page.getByTestId('area-red')).toHaveCount(1);
  await row.click();
  await expect(phone.text('Moving east-southeast at 10 kt')).toBeVisible();
  await expect(phone.id('advisory-raw')).toContainText('AREA TS MOV FROM 29010KT');
});

test('a failed SIGMET source has a banner, is INCOMPLETE, and never reads as none', async ({
  stack,
  install,
}) => {
  stack.standin.fail('sigmet');
  await stack.refresh();
  const phone = await install();
  await phone.open();
  await expect(phone.id('warning-sigmet')).toContainText(/SIGMET unavailable.*503/);
  await expect(phone.id('verdict')).toHaveText('INCOMPLETE');
  await expect(phone.id('advisories-note')).toHaveText(
    'No CWAs, AIRMETs or pilot reports here for this time. Unavailable: SIGMETs.'
  );
});

test('a route through storms is NO-GO, with the area on its profile', async ({
  stack,
  install,
}) => {
  const phone = await install({ stored: await proPilot(stack) });
  await phone.open();
  await phone.tab('Route').click();
  await buildRoute(phone, { To: 'KTAD', 'Cruise altitude': '15500' });
  await expect(phone.id('route-advisories')).toContainText(/thunderstorms on the route.*NO-GO/);
  await expect(phone.page.getByTestId(/^profile-advisory-Convective/)).toHaveCount(1);
});

test('a SIGMET and a storm next door reach every way of telling the briefing', async ({
  stack,
  install,
}) => {
  const [lat, lon] = [39.86, -104.67];
  const now = Math.floor(Date.now() / SECOND);
  const icing = {
    validTimeFrom: now - 600,
    validTimeTo: now + 7200,
    coords: [-1, 1, 1, -1].map((north, at) => ({ lat: lat + north, lon: lon + (at < 2 ? -1 : 1) })),
    rawSigmet: 'SIGMET OSCAR 2 VALID UNTIL 101800\nFROM CYS TO AKO TO PUB\nOCNL SEV ICE BLW FL120.',
  };
  stack.standin.advisories.set({ sigmets: [icing] });
  await setWeather(stack, 'KDEN', '18005KT 10SM SCT080');
  await setWeather(stack, 'KAPA', '18005KT 10SM TSRA BKN050CB');
  const SIGMET = /SIGMET for occasional severe icing \(up to 12,000\sft\) over the airport/;
  const STORM = /Thunderstorm at KAPA, 19\snm southwest/;
  async function tellsBoth(read) {
    await expect.poll(read).toMatch(SIGMET);
    await expect.poll(read).toMatch(STORM);
  }

  const stored = await proPilot(stack);
  const phone = await install({
    stored: { ...stored, session: { demo: stored.session.live }, connection: { demo: true } },
  });
  const outputs = await watchOutputs(phone);
  const tray = await fitTray(phone, 'granted');
  await phone.open();
  await expect(phone.id('verdict')).toHaveText('NO-GO');

  await phone.button('PDF').click();
  const printed = await outputs.printed();
  await tellsBoth(() => printed);
  expect(printed).toContain('OCNL SEV ICE BLW FL120');

  await phone.button('Read aloud').click();
  await outputs.untilSpeaking(true);
  const said = await outputs.takeSpeech();
  expect(said).toMatch(/no-go\. SIGMET for occasional severe icing.*Thunderstorm at Kilo Al/is);

  await phone.button(/^Share$/).click();
  await tellsBoth(() => phone.id('share-card').innerText());
  await phone.button(/^Close$/).click();

  await phone.button('AI brief').click();
  await expect(phone.id('narrative')).toBeVisible();
  await tellsBoth(() => phone.page.getByRole('dialog').innerText());
  await phone.button(/^Close$/).click();
  await phone.button('Save to history').click();
  await expect(phone.button('Saved to history')).toBeDisabled();

  await phone.openFromMore('Settings');
  await phone.page.getByRole('switch', { name: 'Minimums alerts' }).click();
  await expect.poll(() => tray.posted[0]?.body).toMatch(SIGMET);

  await phone.restart();
  await phone.openFromMore('Kneeboard');
  await tellsBoth(() => phone.page.getByTestId('kneeboard').innerText());

  // The saved briefing keeps both after the weather has cleared.
  await setWeather(stack, 'KAPA', '18005KT 10SM CLR');
  await phone.restart();
  await phone.openFromMore(/history/i);
  await phone.id('saved-briefing').click();
  await expect(phone.text(STORM).first()).toBeVisible();
  await expect(phone.text(SIGMET).first()).toBeVisible();
  await expect(phone.id('neighbour').filter({ hasText: 'KAPA' })).toContainText('Thunderstorm');
});
