export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 32 } as const;
export const radius = { field: 6, panel: 8, sheet: 10, pill: 25 } as const;

export const TOUCH_TARGET = 44;
export const ICON_SIZE = 24;
/** A single column of content grows no wider than this. */
export const COLUMN_WIDTH = 640;
/** From this window width, panels may sit side by side. */
export const TWO_COLUMN_WIDTH = 700;
export const TEXT_SCALE = { min: 0.8, max: 2 } as const;

export const fontWeights = { light: '300', regular: '400', medium: '500', bold: '700' } as const;

export const textVariants = {
  hero: { size: 56, leading: 1.1, weight: 'bold' },
  figure: { size: 28, leading: 1.2, weight: 'light' },
  headline: { size: 22, leading: 1.25, weight: 'bold' },
  title: { size: 18, leading: 1.3, weight: 'bold' },
  body: { size: 16, leading: 1.4, weight: 'regular' },
  small: { size: 14, leading: 1.4, weight: 'regular' },
  caption: { size: 12, leading: 1.35, weight: 'medium' },
  raw: { size: 14, leading: 1.5, weight: 'regular' },
} as const;

export type FontWeight = keyof typeof fontWeights;
export type TextVariant = keyof typeof textVariants;
