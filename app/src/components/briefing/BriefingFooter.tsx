import { DISCLAIMER, NOT_CHECKED } from '@preflight/core/verdict';
import { StyleSheet } from 'react-native';
import { space } from '@assets/tokens';
import { Column } from '@components/common/Layout';
import { Strip } from '@components/common/Strip';
import { Txt } from '@components/common/Txt';

/** Ends every briefing: what it did not check, and the disclaimer. */
export const BriefingFooter = () => (
  <Column>
    <Strip tone="notice" text={NOT_CHECKED} />
    <Txt variant="small" ink="secondary" centred testID="disclaimer" style={styles.disclaimer}>
      {DISCLAIMER}
    </Txt>
  </Column>
);

const styles = StyleSheet.create({ disclaimer: { paddingHorizontal: space.l } });
