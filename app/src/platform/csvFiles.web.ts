import type * as phone from './csvFiles';

export const pickCsv: typeof phone.pickCsv = async (maxBytes) => {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return 'cancelled';
  return file.size > maxBytes ? 'tooLarge' : { text: await file.text() };
};

export const saveCsv: typeof phone.saveCsv = async (fileName, text) => {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
  return 'saved';
};
