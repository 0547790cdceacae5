import { SECOND } from '@preflight/core/time';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { themedStyles, useTheme } from '@assets/theme';
import { COLUMN_WIDTH, radius, space } from '@assets/tokens';
import { useKeyboardHeight } from '@device/useKeyboardHeight';
import { Txt } from './Txt';

const SHOWN_FOR = 5 * SECOND;
/** Clears the tab strip and a form's footer, which grow with the text. */
const LIFT = 124;

const ToastContext = createContext<(toast: { text: string }) => void>(() => undefined);

/** Shows a short message that leaves by itself. */
export function useToast(): (text: string) => void {
  const show = useContext(ToastContext);
  return (text) => show({ text });
}

export const ToastHost = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const bottom = useKeyboardHeight() + LIFT * Math.sqrt(useTheme().scale);
  const [toast, setToast] = useState<{ text: string }>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.place, { bottom }]}>
          <View role="status" testID="toast" style={styles.toast}>
            <Txt ink="onPrimary" weight="medium">
              {toast.text}
            </Txt>
          </View>
        </View>
      )}
    </ToastContext>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  place: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.panel,
    backgroundColor: colors.primary,
  },
}));
