import { useState, type ReactNode } from 'react';
import { Modal, StatusBar, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@assets/theme';
import { TapShield } from '@components/common/TapShield';

/** A quarter turn clockwise about the centre, with the two sides swapped. */
const turned = ({ width, height }: LayoutRectangle) => ({
  width: height,
  height: width,
  left: (width - height) / 2,
  top: (height - width) / 2,
  transform: [{ rotate: '90deg' }],
});

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the whole window, and is always wider than tall. In an upright window it turns its
 * content itself, which works under rotation lock too. Only the safe area turns.
 */
export const Landscape = ({ label, onClose, children }: Props) => {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [area, setArea] = useState<LayoutRectangle>();
  const safe = { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={styles.window}>
        <View style={[styles.area, safe]} onLayout={(event) => setArea(event.nativeEvent.layout)}>
          {area && (
            <View
              testID="kneeboard"
              style={[styles.board, area.height > area.width && turned(area)]}>
              {children}
            </View>
          )}
        </View>
      </View>
      <TapShield />
    </Modal>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.ground },
  area: { flex: 1, overflow: 'hidden' },
  board: { position: 'absolute', width: '100%', height: '100%' },
}));
