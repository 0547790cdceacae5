import type { BriefingResult } from '@preflight/core/briefing';
import { fromIso, formatAge } from '@preflight/core/time';
import { useTranslation } from 'react-i18next';
import { ReasonList } from '@components/briefing';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';

/** With the data's age. After a failure the data is older than the attempt, and the banners give its age. */
export const BoardSubject = ({ result, subject }: { result: BriefingResult; subject: string }) => {
  const { t } = useTranslation('kneeboard');
  const age = formatAge(fromIso(result.snapshot.takenAt), result.request.now);
  return (
    <Txt weight="medium" testID="kneeboard-age">
      {result.verdict.warnings.length > 0 ? subject : t('updated', { subject, age })}
    </Txt>
  );
};

/** The deciding reason is beside the verdict already. */
export const BoardReasons = ({ result }: { result: BriefingResult }) => {
  // A sheet would open upright over the turned screen.
  const others = result.verdict.otherReasons.map((reason) => ({ ...reason, evidence: undefined }));
  if (others.length === 0) return null;
  return (
    <Panel flush>
      <ReasonList reasons={others} result={result} />
    </Panel>
  );
};
