import { StyleSheet, View, type ViewProps } from 'react-native';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the free space of its parent. */
  fill?: boolean;
  /** Inset as the body of a panel is, for a block inside a flush one. */
  padded?: boolean;
}

const gapOf = (gap: NonNullable<Props['gap']>) => ({ gap: gap === 'none' ? 0 : space[gap] });

export const Column = ({ gap = 'm', fill, padded, style, ...view }: Props) => (
  <View style={[gapOf(gap), fill && layout.fill, padded && layout.padded, style]} {...view} />
);

interface RowProps extends Omit<Props, 'padded'> {
  wrap?: boolean;
  /** Pushes the first and last children to the two ends. */
  spread?: boolean;
  top?: boolean;
}

export const Row = ({ gap = 's', fill, wrap, spread, top, style, ...view }: RowProps) => (
  <View
    style={[
      layout.row,
      gapOf(gap),
      fill && layout.fill,
      wrap && layout.wrap,
      spread && layout.spread,
      top && layout.top,
      style,
    ]}
    {...view}
  />
);

export const Divider = () => <View style={useStyles().divider} />;

const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  padded: { padding: space.l },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});

const useStyles = themedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
