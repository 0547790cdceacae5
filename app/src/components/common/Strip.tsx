import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { themedStyles, useTheme } from '@assets/theme';
import { radius, space } from '@assets/tokens';
import { useAnnouncement } from '@device/useAnnouncement';
import { Glyph } from './Glyph';
import { Column, Row } from './Layout';
import { Txt } from './Txt';

const ICONS = {
  red: TriangleAlert,
  amber: TriangleAlert,
  notice: Info,
  grey: Info,
  green: CircleCheck,
};

interface Props {
  tone: keyof typeof ICONS;
  title?: string;
  text?: string;
  icon?: LucideIcon;
  /** Square, to run from one edge of the screen to the other. */
  edgeToEdge?: boolean;
  /** Under the text: usually a button. */
  children?: ReactNode;
  testID?: string;
}

/** A standing message: a failed source, a refusal, a note. */
export const Strip = ({
  tone,
  title,
  text,
  icon = ICONS[tone],
  edgeToEdge,
  children,
  testID,
}: Props) => {
  const styles = useStyles();
  const ground = { backgroundColor: useTheme().tones[tone].tint };
  const isOutcome = tone === 'red' || tone === 'green';
  useAnnouncement(isOutcome ? [title, text].filter(Boolean).join('. ') : undefined);
  return (
    <Row
      top
      gap="m"
      testID={testID}
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.strip, !edgeToEdge && styles.rounded, ground]}>
      <Glyph icon={icon} ink={tone} size={20} />
      <Column fill gap="xs">
        {!!title && (
          <Txt ink={tone} weight="bold">
            {title}
          </Txt>
        )}
        {!!text && (
          <Txt variant="small" ink={tone} weight={title ? 'regular' : 'medium'}>
            {text}
          </Txt>
        )}
        {children}
      </Column>
    </Row>
  );
};

const useStyles = themedStyles(({ colors, highContrast }) => ({
  strip: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderWidth: highContrast ? 1 : 0,
    borderColor: colors.border,
  },
  rounded: { borderRadius: radius.panel },
}));
