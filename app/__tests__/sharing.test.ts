import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { sharePdf, sharePicture } from '@platform/sharing';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const fs = require('@dr.pogodin/react-native-fs');
fs.mkdir = async (folder) => void fs.files.set(folder, 'folder');
fs.unlink.mockImplementation(async (folder) => {
  for (const path of fs.files.keys()) if (path.startsWith(folder)) fs.files.delete(path);
});

const labels = { fileName: 'Preflight-KDEN', subject: 'KDEN' };

beforeEach(() => {
  jest.clearAllMocks();
  fs.files.clear();
  generatePDF.mockImplementation(async ({ html }) => {
    fs.files.set('/tmp/Preflight-KDEN8412.pdf', html);
    return { filePath: '/tmp/Preflight-KDEN8412.pdf' };
  });
});

test.each(['file:///tmp/shot.png', '/tmp/shot.png'])(
  'shares the picture at %s with its text',
  async (uri) => {
    fs.files.set('/tmp/shot.png', 'picture');
    captureRef.mockResolvedValue(uri);
    await sharePicture({}, 'NO-GO', labels);
    expect(fs.files.get('/caches/shared/Preflight-KDEN.png')).toBe('picture');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///caches/shared/Preflight-KDEN.png',
      type: 'image/png',
      subject: 'KDEN',
      message: 'NO-GO',
      failOnCancel: false,
    });
  }
);

test('shares a PDF under its own name, with no margin added, and keeps only the latest', async () => {
  await sharePdf('first', labels);
  await sharePdf('second', labels);
  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({ padding: 0, bgColor: '#FFFFFF' })
  );
  expect(fs.files.get('/caches/shared/Preflight-KDEN.pdf')).toBe('second');
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: 'file:///caches/shared/Preflight-KDEN.pdf',
      type: 'application/pdf',
    })
  );
});

test('shares nothing when the PDF cannot be made', async () => {
  generatePDF.mockRejectedValue(new Error('PDF conversion timed out'));
  await expect(sharePdf('page', labels)).rejects.toThrow('timed out');
  expect(Share.open).not.toHaveBeenCalled();
});
