import type { TextStyle } from 'react-native';

export const lightColors = {
  screen: '#F2F2F7',
  card: '#FFFFFF',
  fill: '#7676801F',
  tintedFill: '#E4EEFF',
  positiveFill: '#E0F5E5',
  warningFill: '#FFF0D4',
  negativeFill: '#FFE9E7',
  selectedSegment: '#FFFFFF',
  separator: '#3C3C4329',
  backdrop: '#00000066',
  text: '#111114',
  secondaryText: '#66666E',
  /** For chevrons and other decoration. Its contrast is too low for text. */
  tertiaryText: '#AEAEB4',
  tint: '#0866DD',
  primary: '#0866DD',
  onPrimary: '#FFFFFF',
  positive: '#1E7F43',
  warning: '#A85A00',
  negative: '#D3271C',
  premium: '#8331B0',
  progressSafe: '#30B862',
  progressNear: '#FF9F0A',
  progressOver: '#FF453A',
  skyTop: '#CFE8FF',
  skyBottom: '#FFF3DE',
  hillBack: '#BFE8C4',
  hillFront: '#9FDBAE',
  toast: '#2C2C2E',
  toastAction: '#7DBBFF',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  screen: '#000000',
  card: '#1C1C1E',
  fill: '#76768042',
  tintedFill: '#172A40',
  positiveFill: '#14301F',
  warningFill: '#382810',
  negativeFill: '#3D1B19',
  selectedSegment: '#636366',
  separator: '#54545899',
  backdrop: '#3A3A3C99',
  text: '#FFFFFF',
  secondaryText: '#A0A0A8',
  tertiaryText: '#636369',
  tint: '#4DA2FF',
  positive: '#3DD66B',
  warning: '#FFB340',
  negative: '#FF6259',
  premium: '#DA9BF5',
  skyTop: '#1B2150',
  skyBottom: '#4A3B78',
  hillBack: '#2C4A55',
  hillFront: '#233C45',
  toast: '#3A3A3C',
};

/** Icon colours, identical in both colour schemes. */
export const accents = {
  green: '#2FA866',
  orange: '#F2802E',
  blue: '#2F8CF0',
  indigo: '#7A6CF0',
  yellow: '#D9A106',
  pink: '#F0507A',
  purple: '#C45BE0',
  teal: '#14AFB5',
  periwinkle: '#5C7CFA',
  sky: '#1BA3D6',
  brown: '#A9774B',
  gray: '#8A8A93',
  red: '#FF453A',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { scene: 24, card: 20, button: 15, tile: 11, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 50,
  row: 52,
  tile: 36,
  /** Bottom padding that lets a list scroll clear of the floating Log button. */
  floatingClearance: 88,
};

export const shadows = {
  raised: '0 2px 8px #00000014',
  floating: '0 6px 18px #0866DD4D',
};

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export const typography = {
  amount: { fontSize: 56, lineHeight: 64, fontWeight: '700', letterSpacing: -1.5 },
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.7 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
  callout: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  secondary: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is between 0 and 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
