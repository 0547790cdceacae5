import type { BriefingDocument } from '@preflight/core/export';
import { endsOf, routeTitle } from '@preflight/core/planning';
import { DISCLAIMER } from '@preflight/core/verdict';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Column, Divider } from '@components/common/Layout';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Sheet } from '@components/common/Sheet';
import { Strip } from '@components/common/Strip';
import { Note, Txt } from '@components/common/Txt';
import type { Narrative } from './useNarrative';
import type { useReadAloud } from './useReadAloud';
import { VerdictBand } from './VerdictBand';

interface Props {
  document: BriefingDocument;
  /** Absent while it is being written, and once the briefing has changed. */
  narrative?: Narrative;
  writing: boolean;
  voice: ReturnType<typeof useReadAloud>;
  onWrite: () => void;
  onClose: () => void;
}

export const NarrativeSheet = ({
  document,
  narrative,
  writing,
  voice,
  onWrite,
  onClose,
}: Props) => {
  const { t } = useTranslation('actions');
  const kind = narrative?.byModel === false ? 'summary' : 'ai';
  return (
    <Sheet
      title={`${t(`narrative.${kind}Title`)} · ${routeTitle({ points: endsOf(document.places) })}`}
      onClose={onClose}>
      {!!document.demoNotice && <Strip tone="amber" text={document.demoNotice} />}
      <VerdictBand document={document} />
      {document.warnings.map((warning) => (
        <Strip key={warning} tone="red" text={warning} />
      ))}
      {narrative ? (
        <>
          <Button
            kind="outlined"
            icon={voice.reading ? Square : Volume2}
            label={t(voice.reading ? 'speech.stop' : 'speech.button')}
            onPress={() => (voice.reading ? voice.stop() : voice.start(narrative.text))}
          />
          <Column testID="narrative">
            {narrative.text.split(/\n\s*\n/).map((paragraph, index) => (
              <Txt key={index} selectable>
                {paragraph}
              </Txt>
            ))}
          </Column>
          <Strip
            tone="notice"
            text={t(
              kind === 'ai' && document.demoNotice ? 'narrative.demoNote' : `narrative.${kind}Note`
            )}
          />
        </>
      ) : writing ? (
        <>
          <Txt role="status" ink="secondary">
            {t('narrative.writing')}
          </Txt>
          <LoadingBlock height={120} />
        </>
      ) : (
        <>
          <Strip tone="amber" text={t('narrative.changed')} />
          <Button label={t('narrative.again')} onPress={onWrite} />
        </>
      )}
      <Divider />
      <Note>{`${document.notChecked} ${DISCLAIMER}`}</Note>
    </Sheet>
  );
};
