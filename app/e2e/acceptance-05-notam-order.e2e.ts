import { expect, test } from './support';

const crane = (number: number) =>
  `OBST CRANE (ASN 2027-ANM-${number}-NRA) 395100N1044000W (1NM SE DEN) 5600FT (${100 + number}FT AGL) FLAGGED`;

test('a closure is listed before an obstacle', async ({ stack, install }) => {
  stack.standin.notams.set('KDEN', crane(1), 'RWY 07/25 CLSD');
  await stack.refresh();
  const phone = await install();
  await phone.open();

  await expect(phone.id(/^notam-group/)).toContainText(['Closures', 'Obstacles']);
  await phone.id('notam-group-OBSTACLE').click();
  await expect(phone.id('notam')).toContainText(['Runway 07/25 closed', 'Crane']);
  await expect(phone.id('runway-07/25')).toContainText('Closed');

  await phone.id('notam').first().click();
  await expect(phone.page.getByRole('dialog')).toContainText('RWY 07/25 CLSD');
});

test('of 300 notices only those near the screen are drawn, and the end is in reach', async ({
  stack,
  install,
}) => {
  stack.standin.notams.set('KDEN', ...Array.from({ length: 300 }, (_, index) => crane(index)));
  await stack.refresh();
  const phone = await install();
  await phone.open();
  await expect(phone.id('notam-group-OBSTACLE')).toContainText('300');
  await phone.id('notam-group-OBSTACLE').click();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 4000);
    await expect(phone.id('disclaimer')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await expect.poll(() => phone.id('notam').count()).toBeLessThan(150);
});
