import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { Ink } from '@assets/theme';
import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'children' | 'style'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  ink?: Ink;
  filled?: boolean;
}

export const GlyphButton = ({ icon, label, ink, filled, ...tap }: Props) => (
  <Tap aria-label={label} style={styles.button} {...tap}>
    <Glyph icon={icon} ink={ink} filled={filled} />
  </Tap>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
