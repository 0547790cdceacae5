import type { Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { VERDICT_NAMES, type Encounter } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/common/Badge';
import { Row } from '@components/common/Layout';
import { Note } from '@components/common/Txt';
import { Entry } from '../Entry';
import { Sentence } from '../Sentence';
import { FirstFew } from '../Unfold';
import { useEvidence } from '../useEvidence';
import { LEVEL_LOOKS } from '../verdict/looks';

interface Props {
  encounters: Encounter[];
  /** That there are none, or which sources are lacking. */
  note?: string;
  wording: Wording;
  now: Instant;
}

/** Rows for a flush panel: advisories and pilot reports, each of which opens its raw text. */
export const EncounterRows = ({ encounters, note, wording, now }: Props) => {
  const { t } = useTranslation('area');
  const { open, sheet } = useEvidence(wording, now);
  const rows = encounters.map((encounter, index) => {
    const { report, level, text } = encounter;
    const counts = level !== undefined && level !== 'NOTE';
    return (
      <Entry key={index} testID="advisory" onPress={() => open({ kind: 'advisory', report }, text)}>
        <Sentence>{text}</Sentence>
        <Row wrap>
          {counts && <Badge quiet tone={LEVEL_LOOKS[level].tone} label={VERDICT_NAMES[level]} />}
          {report.kind !== 'pirep' && <Note>{report.name}</Note>}
        </Row>
      </Entry>
    );
  });
  return (
    <>
      {!!note && (
        <Entry testID="advisories-note">
          <Note>{note}</Note>
        </Entry>
      )}
      <FirstFew rows={rows} label={(count) => t('moreAdvisories', { count })} />
      {sheet}
    </>
  );
};
