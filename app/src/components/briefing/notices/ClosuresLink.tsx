import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { Entry } from '../Entry';
import type { DigestCounts } from './useDigestRows';

/** Under the verdict: how many closures the digest holds, and the way to them. */
export const ClosuresLink = ({
  counts,
  onPress,
}: {
  counts: DigestCounts;
  onPress: () => void;
}) => {
  const { t } = useTranslation('notices');
  const parts = (['inForce', 'upcoming'] as const)
    .filter((standing) => counts[standing] > 0)
    .map((standing) => t(`counted.${standing}`, { count: counts[standing] }));
  if (parts.length === 0) return null;
  return (
    <Panel flush>
      <Entry testID="closures-link" onPress={onPress} style={styles.alone}>
        <Txt weight="medium">{t('closures', { counts: parts.join(', ') })}</Txt>
      </Entry>
    </Panel>
  );
};

const styles = StyleSheet.create({ alone: { borderBottomWidth: 0 } });
