import type { LucideIcon } from 'lucide-react-native';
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
  <Tap aria-label={label} centred {...tap}>
    <Glyph icon={icon} ink={ink} filled={filled} />
  </Tap>
);
