import { DISCLAIMER, notCheckedText, type Verdict } from '@preflight/core/verdict';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { Column } from '@components/common/Layout';
import { Strip } from '@components/common/Strip';
import { Note } from '@components/common/Txt';

/** Ends every briefing. One with no verdict card gives its verdict, to say here what was not checked. */
export const BriefingFooter = ({ verdict }: { verdict?: Verdict }) => (
  <Column>
    {verdict && <Strip tone="notice" text={notCheckedText(verdict.coverage)} />}
    <Note centred testID="disclaimer" style={styles.disclaimer}>
      {DISCLAIMER}
    </Note>
  </Column>
);

const styles = StyleSheet.create({ disclaimer: { paddingHorizontal: space.l } });
