import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { inkColor, useTheme, type Ink } from '@assets/theme';
import { ICON_SIZE } from '@assets/tokens';

interface Props {
  icon: LucideIcon;
  ink?: Ink;
  /** Overrides `ink`, for an icon on a tone's fill. */
  color?: string;
  size?: number;
  filled?: boolean;
}

/** An icon that grows with the text, though more slowly, and that screen readers pass over. */
export const Glyph = memo(
  ({ icon: Icon, ink = 'title', color, size = ICON_SIZE, filled }: Props) => {
    const theme = useTheme();
    const stroke = color ?? inkColor(theme, ink);
    return (
      <Icon
        aria-hidden
        size={size * Math.sqrt(theme.scale)}
        color={stroke}
        fill={filled ? stroke : 'none'}
        style={styles.icon}
      />
    );
  }
);

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
