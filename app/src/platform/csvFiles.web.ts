import type * as phone from './csvFiles';
import { download } from './download.web';

export const pickCsv: typeof phone.pickCsv = async (maxBytes) => {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return 'cancelled';
  if (file.size > maxBytes) return 'tooLarge';
  // The byte-order mark stays in the text, as it does on a phone.
  return { text: new TextDecoder('utf-8', { ignoreBOM: true }).decode(await file.arrayBuffer()) };
};

export const saveCsv: typeof phone.saveCsv = async (fileName, text) => {
  download(new File([text], fileName, { type: 'text/csv' }));
  return 'saved';
};
