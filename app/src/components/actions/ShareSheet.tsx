import type { BriefingDocument } from '@preflight/core/export';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Button } from '@components/common/Button';
import { Sheet } from '@components/common/Sheet';
import { ShareCard } from './ShareCard';

interface Props {
  document: BriefingDocument;
  busy: boolean;
  onShare: (card: View) => void;
  onClose: () => void;
}

/** Shows the card as it will be sent. */
export const ShareSheet = ({ document, busy, onShare, onClose }: Props) => {
  const { t } = useTranslation('actions');
  const card = useRef<View>(null);
  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      <Button
        icon={Share2}
        label={t('share.send')}
        busy={busy}
        onPress={() => card.current && onShare(card.current)}
      />
      <ShareCard ref={card} document={document} />
    </Sheet>
  );
};
