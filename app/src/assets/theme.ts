import { createContext, useContext } from 'react';
import {
  Platform,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
  StyleSheet,
} from 'react-native';
import { palettes, type Palette, type ToneName } from './palettes';
import { fontWeights, textVariants, type FontWeight, type TextVariant } from './tokens';

export interface Theme extends Palette {
  dark: boolean;
  highContrast: boolean;
  /** The text scale in force, 0.8 to 2. */
  scale: number;
}

const PLAIN_INKS = ['text', 'secondary', 'title', 'accent', 'onPrimary'] as const;

/** The text colours, and the text colour of each tone. */
export const INKS = [...PLAIN_INKS, ...(Object.keys(palettes.light.tones) as ToneName[])];
export type Ink = (typeof INKS)[number];

export function buildTheme(dark: boolean, highContrast: boolean, scale: number): Theme {
  const name = `${dark ? 'dark' : 'light'}${highContrast ? 'HighContrast' : ''}` as const;
  return { ...palettes[name], dark, highContrast, scale };
}

export const ThemeContext = createContext(buildTheme(false, false, 1));

export const useTheme = (): Theme => useContext(ThemeContext);

const isTone = (ink: Ink): ink is ToneName => ink in palettes.light.tones;

export const inkColor = (theme: Theme, ink: Ink): string =>
  isTone(ink) ? theme.tones[ink].text : theme.colors[ink];

const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

export function textStyle(theme: Theme, variant: TextVariant, weight?: FontWeight): TextStyle {
  const { size, leading, weight: usualWeight } = textVariants[variant];
  // The hero word is already large, and at twice its size would not fit a phone.
  const fontSize = size * (variant === 'hero' ? Math.min(theme.scale, 1) : theme.scale);
  return {
    fontFamily: variant === 'raw' ? MONOSPACE : 'Roboto',
    fontSize,
    lineHeight: Math.round(fontSize * leading),
    fontWeight: fontWeights[weight ?? usualWeight],
  };
}

/** Makes a hook that gives a component's styles, built once for each theme. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
