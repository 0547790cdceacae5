import { palettes } from '../src/assets/palettes';
import { expect, test } from './support';
import { fillIn, TRAINER } from './support/records';

const { colors, tones } = palettes.light;
const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** The first and last rows of the drawn chart that hold a colour. */
async function rowsWith(phone, hex) {
  const picture = await phone.id('envelope-plot').screenshot();
  return phone.page.evaluate(
    async ([bytes, channels]) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const rows = [];
      for (let at = 0; at < data.length; at += 4) {
        if (channels.every((value, n) => data[at + n] === value))
          rows.push(Math.floor(at / 4 / image.width));
      }
      return { top: rows[0], bottom: rows.at(-1) };
    },
    [[...picture], channelsOf(hex)]
  );
}

test('a load over gross weight is out of limits, in red and outside the envelope', async ({
  install,
}) => {
  const phone = await install({ stored: { aircraft: { list: [TRAINER] } } });
  await phone.open();
  await phone.tab('Aircraft').click();
  await phone.button('N100PF').click();

  await fillIn(phone, { 'Front seats': '340', Baggage: '20', Fuel: '53' });
  await expect(phone.id('balance-verdict')).toHaveText('Within limits2,378 lb at 41.1 in');
  await expect(async () => {
    const dot = await rowsWith(phone, tones.green.text);
    expect(dot.top).toBeGreaterThan((await rowsWith(phone, colors.chartLine)).top);
  }).toPass({ timeout: 30_000 });

  await fillIn(phone, { 'Rear seats': '400' });
  const red = `rgb(${channelsOf(tones.red.text).join(', ')})`;
  await expect(phone.text('Out of limits')).toHaveCSS('color', red);
  await expect(phone.text('Gross weight is 228 lb over the 2,550 lb maximum.')).toBeVisible();
  await expect(async () => {
    const dot = await rowsWith(phone, tones.red.text);
    expect(dot.bottom).toBeLessThan((await rowsWith(phone, colors.chartLine)).top);
  }).toPass({ timeout: 30_000 });

  await fillIn(phone, { Baggage: '121' });
  await expect(phone.text('Must be 120 or less.')).toBeVisible();
  await expect(phone.id('balance-verdict')).toContainText('No result');
});
