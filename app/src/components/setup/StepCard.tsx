import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Glyph } from '@components/common/Glyph';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';

const DISC = 80;

interface Props {
  icon: LucideIcon;
  title: string;
  text?: string;
  children: ReactNode;
}

export const StepCard = ({ icon, title, text, children }: Props) => {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={styles.place}>
      <Panel style={styles.card}>
        <Txt variant="headline" ink="title" role="heading" centred>
          {title}
        </Txt>
        {!!text && <Txt centred>{text}</Txt>}
        {children}
      </Panel>
      <View style={styles.disc}>
        <Glyph icon={icon} ink="onPrimary" size={36} />
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  place: { paddingTop: DISC / 2 },
  card: { paddingTop: DISC / 2, paddingHorizontal: space.xs },
  disc: {
    top: 0,
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    backgroundColor: colors.primary,
  },
}));
