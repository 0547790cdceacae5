import { briefingHtml, fileNameOf, shareText } from '@preflight/core/export';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { palettes, VERDICT_TONES } from '@assets/palettes';
import { sharePdf, sharePicture } from '@platform/sharing';
import type { GetDocument } from './useDocument';

const { colors, tones } = palettes.light;
const PRINT_INKS = {
  title: colors.title,
  text: colors.text,
  secondary: colors.secondary,
  rule: colors.border,
  GO: tones[VERDICT_TONES.GO].text,
  CAUTION: tones[VERDICT_TONES.CAUTION].text,
  NO_GO: tones[VERDICT_TONES.NO_GO].text,
  INCOMPLETE: tones[VERDICT_TONES.INCOMPLETE].text,
};

/** Hands the card or the PDF to the system. */
export function useExports(getDocument: GetDocument, onFailure: (message: string) => void) {
  const { t } = useTranslation('actions');
  const [busy, setBusy] = useState<'share' | 'pdf'>();

  async function send(what: 'share' | 'pdf', card?: View) {
    setBusy(what);
    // The spinner is drawn before the pages are laid out.
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    try {
      const { document } = getDocument();
      const labels = {
        fileName: fileNameOf(document),
        subject: t('share.subject', { title: document.title }),
      };
      await (card
        ? sharePicture(card, shareText(document), labels)
        : sharePdf(briefingHtml(document, PRINT_INKS), labels));
    } catch {
      onFailure(t(`${what}.failed`));
    }
    setBusy(undefined);
  }

  return { busy, shareCard: (card: View) => send('share', card), exportPdf: () => send('pdf') };
}
