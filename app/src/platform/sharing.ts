import { CachesDirectoryPath, exists, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import type { View } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

export interface Labels {
  /** With no extension. */
  fileName: string;
  subject: string;
}

/** In the cache, which is all that Android lets the share sheet read. */
const OUTBOX = `${CachesDirectoryPath}/shared`;

/** Only the latest file is kept, since the app that receives it may read it well after the sheet closes. */
async function shareFile(
  made: string,
  name: string,
  details: { type: string; subject: string; message?: string }
) {
  if (await exists(OUTBOX)) await unlink(OUTBOX);
  await mkdir(OUTBOX);
  const path = `${OUTBOX}/${name}`;
  await moveFile(made.replace(/^file:\/\//, ''), path);
  await Share.open({ ...details, url: `file://${path}`, failOnCancel: false });
}

/** Offers a picture of the view, with some words, to the system's share sheet. */
export async function sharePicture(
  view: View,
  message: string,
  { fileName, subject }: Labels
): Promise<void> {
  // Drawn from its layers, so that on iOS the part that is scrolled out of sight is there too.
  const made = await captureRef(view, { format: 'png', useRenderInContext: true });
  await shareFile(made, `${fileName}.png`, { type: 'image/png', subject, message });
}

/** Prints pages that have their own margins to U.S. Letter, and offers the file. */
export async function sharePdf(html: string, { fileName, subject }: Labels): Promise<void> {
  const { filePath } = await generatePDF({ html, fileName, padding: 0, bgColor: '#FFFFFF' });
  await shareFile(filePath, `${fileName}.pdf`, { type: 'application/pdf', subject });
}
