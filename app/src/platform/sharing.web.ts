import { download } from './download.web';
import type * as phone from './sharing';

/** A browser that cannot share files downloads the picture. */
export const sharePicture: typeof phone.sharePicture = async (
  view,
  text,
  { fileName, subject }
) => {
  const { default: html2canvas } = await import('html2canvas-pro');
  const canvas = await html2canvas(view as unknown as HTMLElement, { scale: 3, logging: false });
  const picture = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!picture) throw new Error('The card could not be drawn.');
  const file = new File([picture], `${fileName}.png`, { type: picture.type });
  const shared = { files: [file], title: subject, text };
  if (!navigator.canShare?.(shared)) return download(file);
  await navigator.share(shared).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
};

let printed: HTMLIFrameElement | undefined;

/** Opens the print dialog, which saves as PDF. Some browsers read the frame after `print` returns. */
export const sharePdf: typeof phone.sharePdf = async (html) => {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  printed?.remove();
  printed = frame;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};
