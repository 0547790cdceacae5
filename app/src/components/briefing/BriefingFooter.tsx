import { DISCLAIMER, notCheckedText, type Verdict } from '@preflight/core/verdict';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { Column } from '@components/common/Layout';
import { Strip } from '@components/common/Strip';
import { Note } from '@components/common/Txt';

/** Ends every briefing: what it did not check, and the disclaimer. */
export const BriefingFooter = ({ verdict }: { verdict: Verdict }) => (
  <Column>
    <Strip tone="notice" text={notCheckedText(verdict.coverage)} />
    <Note centred testID="disclaimer" style={styles.disclaimer}>
      {DISCLAIMER}
    </Note>
  </Column>
);

const styles = StyleSheet.create({ disclaimer: { paddingHorizontal: space.l } });
