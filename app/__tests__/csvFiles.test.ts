import * as fs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { pickCsv, saveCsv } from '@platform/csvFiles';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const cancelled = Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' });

function offer(text, size) {
  fs.files.set('/caches/a b/import.csv', text);
  pick.mockResolvedValue([{ uri: 'content://log', size }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///caches/a%20b/import.csv' },
  ]);
}

afterEach(() => expect([...fs.files.keys()]).toEqual([]));

test('reads the chosen file', async () => {
  offer('Date', 4);
  expect(await pickCsv(10)).toEqual({ text: 'Date' });
});

test('refuses a large file, also when its provider gives no size', async () => {
  offer('Date,Aircraft', null);
  expect(await pickCsv(10)).toBe('tooLarge');
});

test('hands the system the file to save', async () => {
  saveDocuments.mockImplementation(async ({ sourceUris }) => {
    expect(fs.files.get(sourceUris[0].replace('file://', ''))).toBe('Date');
    return [{ error: null }];
  });
  expect(await saveCsv('log.csv', 'Date')).toBe('saved');
});

test('tells a cancelled dialog from a failure', async () => {
  pick.mockRejectedValue(cancelled);
  expect(await pickCsv(10)).toBe('cancelled');
  saveDocuments.mockRejectedValue(cancelled);
  expect(await saveCsv('log.csv', 'Date')).toBe('cancelled');
  saveDocuments.mockResolvedValue([{ error: 'No space' }]);
  await expect(saveCsv('log.csv', 'Date')).rejects.toThrow('No space');
});
