import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '@assets/theme';
import { space, TOUCH_TARGET } from '@assets/tokens';
import { GlyphButton } from './GlyphButton';
import { Row } from './Layout';
import { Txt } from './Txt';

export interface TopBarProps {
  /** Text, or a control that stands in its place. */
  title: ReactNode;
  /** At the left of a tab's first screen. Every other screen has Back there. */
  leading?: ReactNode;
  /** One button, or an array of two. */
  actions?: ReactNode;
}

export const TopBar = ({ title, leading, actions }: TopBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  const isLopsided = Children.count(actions) > 1;
  return (
    <Row gap="xs" style={styles.bar}>
      <View style={styles.side}>
        {isFirst ? (
          leading
        ) : (
          <GlyphButton icon={ArrowLeft} label={t('back')} repeatable onPress={navigation.goBack} />
        )}
      </View>
      {isLopsided && <View style={styles.counterweight} />}
      <View style={isLopsided ? styles.balanced : styles.middle}>
        {typeof title === 'string' ? (
          <Txt variant="title" weight="medium" ink="title" role="heading" centred numberOfLines={2}>
            {title}
          </Txt>
        ) : (
          title
        )}
      </View>
      <View style={styles.side}>{actions}</View>
    </Row>
  );
};

const useStyles = themedStyles(({ colors, scale }) => ({
  bar: {
    zIndex: 1,
    minHeight: 52,
    paddingHorizontal: space.s,
    backgroundColor: colors.bar,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // Large text needs the width more than it needs to be centred.
  side: { flexDirection: 'row', alignItems: 'center', minWidth: scale > 1.4 ? 0 : TOUCH_TARGET },
  middle: { flex: 1 },
  // It centres the title against a second action, with whatever room the title leaves.
  counterweight: { flexGrow: 1000, maxWidth: TOUCH_TARGET - space.xs },
  balanced: { flexGrow: 1, flexShrink: 1 },
}));
