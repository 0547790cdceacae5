import type { BriefingResult } from '@preflight/core/briefing';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProAction } from '@components/billing/useProAction';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { useToast } from '@components/common/Toast';
import { ActionButton } from './ActionButton';
import { NarrativeSheet } from './NarrativeSheet';
import { ShareSheet } from './ShareSheet';
import { useExports } from './useExports';
import { useNarrative } from './useNarrative';
import { useReadAloud } from './useReadAloud';
import { useSaveToHistory } from './useSaveToHistory';
import { useDocument } from './useDocument';

/** What can be done with a briefing of either kind. */
export const BriefingActions = ({ result }: { result: BriefingResult }) => {
  const { t } = useTranslation('actions');
  const toast = useToast();
  const [sheet, setSheet] = useState<'share' | 'narrative'>();
  const close = () => setSheet(undefined);
  const fail = (message: string) => {
    // A sheet would cover the toast.
    close();
    toast(message);
  };

  const getDocument = useDocument(result);
  const { current, writing, write } = useNarrative(getDocument, fail);
  const narrative = current();
  const voice = useReadAloud(getDocument, fail);
  const { busy, shareCard, exportPdf } = useExports(getDocument, fail);
  const { saving, saved, save } = useSaveToHistory(
    result,
    narrative?.byModel ? narrative.text : undefined
  );

  const openNarrative = useProAction('aiBrief', () => {
    setSheet('narrative');
    void write();
  });
  const readAloud = useProAction('aiBrief', () => voice.start());
  const makePdf = useProAction('pdf', exportPdf);

  return (
    <Panel flush testID="briefing-actions">
      <Row wrap top gap="none">
        <ActionButton icon={Share2} label={t('share.button')} onPress={() => setSheet('share')} />
        <ActionButton pro icon={Sparkles} label={t('narrative.button')} onPress={openNarrative} />
        <ActionButton
          pro
          icon={voice.reading ? Square : Volume2}
          label={t(voice.reading ? 'speech.stop' : 'speech.button')}
          onPress={voice.reading ? voice.stop : readAloud}
        />
        <ActionButton
          pro
          icon={FileText}
          label={t('pdf.button')}
          busy={busy === 'pdf'}
          onPress={makePdf}
        />
        <ActionButton
          icon={saved ? Check : Archive}
          label={t(saved ? 'save.saved' : 'save.button')}
          aria-label={t(saved ? 'save.done' : 'save.label')}
          busy={saving}
          disabled={saved}
          onPress={save}
        />
      </Row>
      {sheet === 'share' && (
        <ShareSheet
          document={getDocument().document}
          busy={busy === 'share'}
          onShare={shareCard}
          onClose={close}
        />
      )}
      {sheet === 'narrative' && (
        <NarrativeSheet
          document={getDocument().document}
          narrative={narrative}
          writing={writing}
          voice={voice}
          onWrite={write}
          onClose={close}
        />
      )}
    </Panel>
  );
};
