import { glanceText, type BriefingResult } from '@preflight/core/briefing';
import { fromIso, formatAge } from '@preflight/core/time';
import { minimumsTitle, verdictText } from '@preflight/core/verdict';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { DataWarnings, ReasonList } from '@components/briefing';
import { LEVEL_LOOKS } from '@components/briefing/verdict/looks';
import { Glyph } from '@components/common/Glyph';
import { Column, Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Note, Txt } from '@components/common/Txt';
import { i18n } from '@i18n';

interface Props {
  result: BriefingResult;
  subject: string;
  /** Beside the verdict. */
  badge?: ReactNode;
}

/** With the data's age. After a failure the data is older than the attempt, and the banners give its age. */
export const subjectText = ({ verdict, snapshot, request }: BriefingResult, subject: string) =>
  verdict.warnings.length > 0
    ? subject
    : i18n.t('kneeboard:updated', {
        subject,
        age: formatAge(fromIso(snapshot.takenAt), request.now),
      });

/** A verdict laid out for a wide, low screen, with its age and its failed sources. */
export const BoardVerdict = ({ result, subject, badge }: Props) => {
  const { verdict } = result;
  const { icon, tone } = LEVEL_LOOKS[verdict.goNoGo];
  return (
    <>
      <Panel flush>
        <Column gap="xs" style={styles.words}>
          <Row wrap spread style={styles.line}>
            <Row wrap gap="m" style={styles.verdict}>
              <Glyph icon={icon} ink={tone} size={32} />
              <Txt variant="figure" weight="bold" ink={tone} testID="kneeboard-verdict">
                {verdictText(verdict)}
              </Txt>
              {badge}
            </Row>
            <Txt weight="medium" testID="kneeboard-age">
              {subjectText(result, subject)}
            </Txt>
          </Row>
          <Txt>{glanceText(verdict)}</Txt>
          <Note>{minimumsTitle(result.request)}</Note>
        </Column>
      </Panel>
      <DataWarnings warnings={verdict.warnings} />
    </>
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

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.l, paddingVertical: space.m },
  line: { rowGap: 0, columnGap: space.xl },
  verdict: { flexShrink: 1 },
});
