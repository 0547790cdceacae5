import { StyleSheet, View } from 'react-native';
import type { ToneName } from '@assets/palettes';
import { useTheme } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { Txt } from './Txt';

interface Props {
  label: string;
  tone: ToneName;
  /** Tinted instead of solid. */
  quiet?: boolean;
  large?: boolean;
  testID?: string;
}

export const Badge = ({ label, tone, quiet, large, testID }: Props) => {
  const { fill, onFill, tint, text } = useTheme().tones[tone];
  return (
    <View
      testID={testID}
      style={[styles.badge, large && styles.large, { backgroundColor: quiet ? tint : fill }]}>
      <Txt
        variant={large ? 'title' : 'small'}
        weight="bold"
        style={{ color: quiet ? text : onFill }}>
        {label}
      </Txt>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.field,
  },
  large: { paddingHorizontal: space.m, paddingVertical: space.xs },
});
