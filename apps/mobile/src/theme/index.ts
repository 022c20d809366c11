import { Platform, type TextStyle } from 'react-native';

export const colors = {
  accent: '#D0145A',
  accentTint: '#FFF0F5',
  accentBorder: '#FBCFDF',
  accentOnDark: '#FF6B9E',
  page: '#FAFAFA',
  card: '#FFFFFF',
  border: '#E4E4E7',
  /** Meets the 3:1 contrast that a checkbox or radio outline needs. */
  controlBorder: '#8E8E96',
  neutralTint: '#F1F1F3',
  dark: '#14101C',
  darkRaised: '#2A2435',
  scrim: 'rgba(20, 16, 28, 0.5)',
  text: '#18181B',
  quiet: '#63636B',
  onDark: '#FFFFFF',
  quietOnDark: '#C9C4D4',
  rise: '#047857',
  riseTint: '#E7F8F0',
  fall: '#1D4ED8',
  fallTint: '#EAF0FE',
  warning: '#92400E',
  warningTint: '#FEF3DD',
  error: '#B42318',
  errorTint: '#FEF0EE',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: 'quiet', background: 'neutralTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  accentOnTint: { foreground: 'accent', background: 'card' },
  rise: { foreground: 'rise', background: 'riseTint' },
  fall: { foreground: 'fall', background: 'fallTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type ToneName = keyof typeof tones;

export const cardGradient = [colors.accent, '#7B1FA2'] as const;
export const monogramColors = [
  '#0F766E',
  '#4338CA',
  '#9D174D',
  '#1D4ED8',
  '#B45309',
  '#6D28D9',
  '#0E7490',
  '#15803D',
  '#BE123C',
  '#475569',
] as const;

/** The hues of Seoul's lines, darkened so that white text on each has a contrast of at least 4.5:1. */
export const subwayLineColors = {
  1: '#0052A4',
  2: '#00843D',
  3: '#B85400',
  4: '#0077B0',
  5: '#7E3FB0',
  6: '#A05A1C',
  7: '#5F6B00',
  8: '#D11563',
  9: '#7D6F47',
  airport: '#0070A8',
  gyeonguiJungang: '#2E7D63',
  suinBundang: '#8A6A00',
  shinbundang: '#C4003A',
} as const;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { control: 12, card: 16, sheet: 24, full: 999 } as const;
export const sizes = { tapTarget: 44, control: 52, appColumn: 480 } as const;

type FontStyle = Pick<TextStyle, 'fontFamily' | 'fontWeight'>;

// A browser paints before the font files load, so it needs a fallback family and an explicit weight.
export const fonts = {
  regular: Platform.select<FontStyle>({
    web: { fontFamily: 'Pretendard-Regular, system-ui, sans-serif', fontWeight: '400' },
    default: { fontFamily: 'Pretendard-Regular' },
  }),
  bold: Platform.select<FontStyle>({
    web: { fontFamily: 'Pretendard-Bold, system-ui, sans-serif', fontWeight: '700' },
    default: { fontFamily: 'Pretendard-Bold' },
  }),
};

export const textVariants = {
  display: {
    ...fonts.bold,
    fontSize: 38,
    lineHeight: 46,
    letterSpacing: -0.8,
    fontVariant: ['tabular-nums'],
  },
  hero: { ...fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { ...fonts.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { ...fonts.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  strong: { ...fonts.bold, fontSize: 15, lineHeight: 22 },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { ...fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  eyebrow: { ...fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
