import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { buildTheme, ThemeContext } from '@assets/theme';
import { TEXT_SCALE } from '@assets/tokens';
import { useAppSelector } from '@store/hooks';
import { selectSettings } from '@store/settings';

interface Props {
  /** Dark whatever the setting. */
  alwaysDark?: boolean;
  children: ReactNode;
}

export const ThemeHost = ({ alwaysDark, children }: Props) => {
  const { theme, highContrast, textScale } = useAppSelector(selectSettings);
  const systemScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const dark = alwaysDark || (theme === 'automatic' ? systemScheme : theme) === 'dark';
  const scale = Math.min(TEXT_SCALE.max, Math.max(TEXT_SCALE.min, textScale * fontScale));
  const value = useMemo(() => buildTheme(dark, highContrast, scale), [dark, highContrast, scale]);
  return <ThemeContext value={value}>{children}</ThemeContext>;
};
