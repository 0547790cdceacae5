import { readFile } from 'node:fs/promises';
import moment from 'moment';
import { expect, test } from './support';
import { chooseCsv, fillIn, logFlight } from './support/records';

async function openLog(install) {
  const phone = await install();
  await phone.open();
  await phone.tab('Log').click();
  return phone;
}

test('an export restores on another phone, and adds nothing the second time', async ({
  install,
}) => {
  const old = await openLog(install);
  const flight = {
    Date: '2025-03-04',
    From: 'kapa',
    To: 'kapa',
    'Total time': '1,5',
    Remarks: '=2+2',
  };
  await logFlight(old, flight);
  await logFlight(old, flight);
  await old.button('Import and export').click();
  const download = old.page.waitForEvent('download');
  await old.button('Save CSV file').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain("'=2+2");

  const phone = await openLog(install);
  await chooseCsv(phone, csv);
  await phone.button('Import 2 flights').click();
  await expect(phone.id('total-totalHr')).toHaveText('3.0Total hours');

  await chooseCsv(phone, `${csv.replaceAll('2025-03-04', '04/03/2025')}04/03/2025,N1,,,soon\n`);
  await phone.button('4 Mar 2025').click();
  await expect(phone.id('import-contents')).toContainText('New flights0Already in your log2');
  await expect(phone.text('Row 4. Total hours: "soon" is not a number.')).toBeVisible();
  await expect(phone.text('There is nothing new to import.')).toBeVisible();
});

test("another app's export shows its totals, asks about night landings, and lists what a corrected file changes", async ({
  install,
}) => {
  const phone = await openLog(install);
  const date = new Date(Date.now() - 3 * 86_400_000).toISOString().slice(0, 10);
  const garmin = (destination) =>
    `Date,Aircraft ID,Total Duration,PIC Duration,Night Duration,Departure,Destination,Night Landings\n${date},N7ZZ,1.2,1.2,1.0,KBJC,${destination},3`;

  await chooseCsv(phone, garmin('KGXY'));
  await expect(phone.id('total-landings').last()).toHaveText('3Landings');
  await expect(phone.text('Columns that are not kept: PIC Duration')).toBeVisible();
  await phone.button('Import 1 flight').click();
  await expect(phone.id('currency-night')).toContainText('Not current');

  await chooseCsv(phone, garmin('KFNL'));
  await phone.page.getByRole('switch', { name: /All 3 night landings/ }).click();
  await expect(phone.id('import-changes')).toContainText('To: KGXY in your log, KFNL in the file');
  await phone.choice("Use the file's version").click();
  await phone.button('Import 1 flight').click();
  await expect(phone.id('flight')).toContainText(['KBJC – KFNL']);
  await expect(phone.id('currency-night')).not.toContainText('Not current');
});

test('full stops are counted flight by flight, where they can still give currency', async ({
  install,
}) => {
  const phone = await openLog(install);
  const flight = (daysAgo, tail, landings) =>
    `${new Date(Date.now() - daysAgo * 86_400_000).toISOString().slice(0, 10)},${tail},1.0,${landings}`;
  const rows = [flight(120, 'N1ZZ', 4), flight(60, 'N2ZZ', 2), flight(10, 'N3ZZ', 3)];
  await chooseCsv(phone, ['Date,Aircraft ID,Total Duration,Night Landings', ...rows].join('\n'));
  const question = (name) => phone.page.getByRole('radiogroup', { name });
  await question('N2ZZ').getByRole('radio', { name: '2' }).click();
  await question('N3ZZ').getByRole('radio', { name: '1' }).click();
  await expect(question('N1ZZ')).toBeHidden();
  await phone.button('Import 3 flights').click();
  const due = moment.utc().add(30, 'days').format('D MMM YYYY');
  await expect(phone.id('currency-night')).toContainText(`Due ${due}`);
});

test('a flight is edited and deleted, and a failed save loses nothing', async ({ install }) => {
  const phone = await openLog(install);
  await logFlight(phone, { 'Night time': '2' });
  await expect(phone.text('Must not be more than the total time.')).toBeVisible();
  await fillIn(phone, { 'Total time': '2:30' });
  await expect(phone.text('Must not be more than the total time.')).toBeHidden();

  await phone.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...write) {
      if (this.transaction.db.name !== 'preflight-logbook') return put.apply(this, write);
      IDBObjectStore.prototype.put = put;
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await phone.button('Save').click();
  await expect(phone.text('Not saved.')).toBeVisible();
  await phone.button('Save').click();

  await phone.button(/N100PF.*2\.5 h/).click();
  await fillIn(phone, { 'Total time': '3' });
  await phone.button('Save').click();
  await expect(phone.id('flight')).toContainText(['3.0 h']);

  await phone.id('flight').click();
  await phone.button('Delete flight').click();
  await phone.id('confirm').click();
  await phone.restart();
  await phone.tab('Log').click();
  await expect(phone.text('No flights yet')).toBeVisible();
});
