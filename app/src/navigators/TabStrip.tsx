import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles, useTheme } from '@assets/theme';
import { space, textVariants } from '@assets/tokens';
import { Glyph } from '@components/common/Glyph';
import { Tap } from '@components/common/Tap';
import { Txt } from '@components/common/Txt';
import { useKeyboardHeight } from '@device/useKeyboardHeight';
import { useIsPro } from '@store/billing/hooks';
import { TABS } from './tabs';

/** The width of the longest label, in multiples of its font size. */
const LABEL_EMS = 3.7;

export const TabStrip = ({ state, navigation }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const { scale } = useTheme();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isPro = useIsPro();
  if (useKeyboardHeight() > 0) return null;

  // Labels grow with the text scale for as long as five of them fit.
  const fontSize = Math.min(textVariants.small.size * scale, width / TABS.length / LABEL_EMS);
  const label = { fontSize, lineHeight: fontSize * textVariants.small.leading };

  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ name, icon, pro }, index) => {
        const active = index === state.index;
        const ink = active ? 'accent' : 'secondary';
        const open = () => {
          // The stack listens for this, and goes back to its first screen on a second press.
          navigation.emit({
            type: 'tabPress',
            target: state.routes[index]?.key,
            canPreventDefault: true,
          });
          if (!active) navigation.navigate(name);
        };
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={active}
            onPress={open}
            style={[styles.tab, active && styles.active]}>
            <View>
              <Glyph icon={icon} ink={ink} />
              {pro && !isPro && (
                <View testID="tab-lock" style={styles.lock}>
                  <Glyph icon={Lock} ink={ink} size={12} />
                </View>
              )}
            </View>
            <Txt
              variant="small"
              ink={ink}
              weight={active ? 'bold' : 'medium'}
              numberOfLines={1}
              style={label}>
              {t(`tabs.${name}`)}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.bar,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: space.xs,
    borderTopWidth: 3,
    borderTopColor: colors.bar,
  },
  active: { borderTopColor: colors.accent },
  lock: { position: 'absolute', top: -2, left: '100%' },
}));
