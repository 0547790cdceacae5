import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { Glyph } from './Glyph';
import { Column } from './Layout';
import { Txt } from './Txt';

interface Props {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  text?: string;
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, text, children }: Props) => {
  const styles = useStyles();
  return (
    <Column style={styles.empty}>
      <View style={styles.disc}>
        <Glyph icon={icon} size={32} />
      </View>
      <Txt variant="title" ink="title" centred>
        {title}
      </Txt>
      {!!text && (
        <Txt ink="secondary" centred>
          {text}
        </Txt>
      )}
      {children}
    </Column>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  empty: { alignItems: 'center', paddingHorizontal: space.l, paddingVertical: space.xxl },
  disc: { padding: space.xl, borderRadius: 60, backgroundColor: colors.selected },
}));
