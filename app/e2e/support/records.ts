import type { Phone } from './phone';

export { TRAINER } from '../../../core/test/loading/trainer';

export const group = ({ page }: Phone, name: string) =>
  page.getByRole('group', { name, exact: true });

/** Types into fields by their labels, on the whole screen or inside one group of fields. */
export async function fillIn(phone: Phone, values: Record<string, string>, groupName?: string) {
  const scope = groupName ? group(phone, groupName) : phone.page;
  for (const [name, value] of Object.entries(values)) {
    await scope.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export async function logFlight(phone: Phone, values: Record<string, string>) {
  await phone.button('Add flight').click();
  await fillIn(phone, { Aircraft: 'N100PF', 'Total time': '1.2', ...values });
  await phone.button('Save').click();
}

/** From the Log tab, as far as the review of the file. */
export async function chooseCsv(phone: Phone, text: string) {
  await phone.button('Import and export').click();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('Choose CSV file').click();
  await (
    await chooser
  ).setFiles({ name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
