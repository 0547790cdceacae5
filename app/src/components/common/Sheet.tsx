import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@assets/theme';
import { COLUMN_WIDTH, radius, space } from '@assets/tokens';
import { GlyphButton } from './GlyphButton';
import { Row } from './Layout';
import { TapShield } from './TapShield';
import { Txt } from './Txt';

const DRAG_TO_CLOSE = 40;

interface Props {
  title: string;
  onClose: () => void;
  /** No side padding, for rows that run from edge to edge. */
  flush?: boolean;
  /** Keeps its full height, for content that changes as the pilot types. */
  tall?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export const Sheet = ({ title, onClose, flush, tall, children }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const drag = useMemo(
    () =>
      PanResponder.create({
        // Claim the touch as it starts, or the modal takes it and no view inside sees the drag.
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease: (_event, { dy }) => dy > DRAG_TO_CLOSE && onClose(),
      }),
    [onClose]
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}>
          <View {...drag.panHandlers}>
            <View style={styles.handle} />
            <Row style={styles.top}>
              <Txt variant="title" ink="title" role="heading" fill>
                {title}
              </Txt>
              <GlyphButton icon={X} label={t('close')} onPress={onClose} />
            </Row>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={!flush && styles.body}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
};

const useStyles = themedStyles(({ colors, highContrast }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    backgroundColor: colors.panel,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: highContrast ? 1 : 0,
    borderColor: colors.border,
  },
  tall: { height: '88%' },
  handle: {
    alignSelf: 'center',
    width: 65,
    height: 4,
    marginTop: space.s,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  top: { paddingLeft: space.xl, paddingRight: space.s },
  body: { gap: space.m, padding: space.xl, paddingTop: space.s },
}));
