export interface Tone {
  /** A solid badge or bar, and the text on it. */
  fill: string;
  onFill: string;
  /** A quiet ground. */
  tint: string;
  /** Text and icons, on the tint or on a panel. */
  text: string;
}

export type ToneName = 'green' | 'blue' | 'amber' | 'red' | 'magenta' | 'grey' | 'notice';

const tone = (fill: string, onFill: string, tint: string, text: string): Tone => ({
  fill,
  onFill,
  tint,
  text,
});

const WHITE = '#FFFFFF';
const BLACK = '#000000';

const light = {
  colors: {
    title: '#303193',
    accent: '#2B55CF',
    text: BLACK,
    secondary: '#434752',
    primary: '#303193',
    onPrimary: WHITE,
    ground: '#EEF4FB',
    panel: WHITE,
    band: '#F6F7F9',
    bar: WHITE,
    selected: '#E4EDFC',
    divider: '#D8E7F2',
    border: '#767B89',
    input: '#F5F5F5',
    skeleton: '#E6E6E6',
    shadow: 'rgba(142, 142, 147, 0.2)',
    scrim: 'rgba(16, 17, 19, 0.55)',
    chartLine: '#303193',
    chartSecondLine: '#3A66E3',
    chartGrid: '#E6E6E6',
  },
  tones: {
    green: tone('#17753A', WHITE, '#DFF3E4', '#11602E'),
    blue: tone('#1F5BD8', WHITE, '#DFEAFD', '#1747AD'),
    amber: tone('#FFB700', BLACK, '#FFF1CC', '#704A00'),
    red: tone('#D0021B', WHITE, '#F8D7DA', '#940214'),
    magenta: tone('#B0159E', WHITE, '#F9DFF6', '#8A0F7B'),
    grey: tone('#555A67', WHITE, '#E7E9EE', '#3A3E48'),
    notice: tone('#0B5B71', WHITE, '#CBF1F5', '#0B5B71'),
  } satisfies Record<ToneName, Tone>,
};

export type Palette = typeof light;

const dark: Palette = {
  colors: {
    title: WHITE,
    accent: '#9DB4F5',
    text: WHITE,
    secondary: '#B2B6C2',
    primary: WHITE,
    onPrimary: '#191B22',
    ground: '#101113',
    panel: '#191B22',
    band: '#22252D',
    bar: '#191B22',
    selected: '#272E47',
    divider: '#353944',
    border: '#898D9B',
    input: '#272A33',
    skeleton: '#353944',
    shadow: 'rgba(0, 0, 0, 0.4)',
    scrim: 'rgba(0, 0, 0, 0.7)',
    chartLine: '#7594EB',
    chartSecondLine: '#D8E7F2',
    chartGrid: '#434752',
  },
  tones: {
    green: tone('#5CCB7C', BLACK, '#14301E', '#8BE0A3'),
    blue: tone('#7FA9FF', BLACK, '#172849', '#A9C5FF'),
    amber: tone('#FFB700', BLACK, '#382B08', '#FFD166'),
    red: tone('#FF7A80', BLACK, '#42161B', '#FFA8AC'),
    magenta: tone('#F08AE4', BLACK, '#3C1838', '#F7B2EF'),
    grey: tone('#B2B6C2', BLACK, '#2C2F38', '#D3D6DE'),
    notice: tone('#7FD6E6', BLACK, '#0F3039', '#A5E6F1'),
  },
};

const lightHighContrast: Palette = {
  colors: {
    ...light.colors,
    title: '#1B1C6B',
    accent: '#1B2F9B',
    secondary: '#1F2128',
    primary: '#1B1C6B',
    ground: WHITE,
    divider: '#434752',
    border: BLACK,
    chartGrid: '#898D9B',
  },
  tones: {
    green: tone('#0A5324', WHITE, '#EAF8EE', '#08471F'),
    blue: tone('#10399A', WHITE, '#EBF2FE', '#0E3287'),
    amber: tone('#FFC533', BLACK, '#FFF6DD', '#523600'),
    red: tone('#940214', WHITE, '#FCEBED', '#7D0111'),
    magenta: tone('#7C0C6F', WHITE, '#FCECFA', '#6B0A60'),
    grey: tone('#353944', WHITE, '#F0F1F4', '#1F2128'),
    notice: tone('#074455', WHITE, '#E3F8FA', '#063B4A'),
  },
};

const darkHighContrast: Palette = {
  colors: {
    ...dark.colors,
    accent: '#C4D3FF',
    secondary: '#E6E8EE',
    onPrimary: BLACK,
    ground: BLACK,
    panel: BLACK,
    bar: BLACK,
    divider: '#B2B6C2',
    border: WHITE,
    chartGrid: '#898D9B',
  },
  tones: dark.tones,
};

export const palettes = { light, dark, lightHighContrast, darkHighContrast };

export { CATEGORY_TONES } from '@preflight/core/verdict';

export const VERDICT_TONES = {
  GO: 'green',
  CAUTION: 'amber',
  NO_GO: 'red',
  INCOMPLETE: 'grey',
} as const satisfies Record<string, ToneName>;
