import { useWindowDimensions } from 'react-native';
import { useTheme } from '@assets/theme';
import { TWO_COLUMN_WIDTH } from '@assets/tokens';

/** Whether two panels fit side by side at the present text size. */
export function useWide(): boolean {
  const { width } = useWindowDimensions();
  return width / Math.max(1, useTheme().scale) > TWO_COLUMN_WIDTH;
}
