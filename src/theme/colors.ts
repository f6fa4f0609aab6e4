export const LIGHT_COLORS = {
  background: '#F4F3EF',
  surface: '#FFFFFF',
  surfaceVariant: '#E9E8E1',
  border: '#E3E1D9',
  onSurface: '#182320',
  onSurfaceVariant: '#5C6661',
  primary: '#14665D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0EBEA',
  chartBar: '#D3E4E2',
  summaryCard: '#0F4F48',
  onSummaryCard: '#FFFFFF',
  onSummaryCardVariant: '#BFDAD3',
  summaryCardFill: '#8FDDB7',
  summaryCardNegativeFill: '#F29A82',
  summaryCardTrack: '#FFFFFF29',
  accent: '#E9AE4B',
  onAccent: '#182320',
  positive: '#1A714D',
  positiveFill: '#2E9B6E',
  positiveContainer: '#E1F2EA',
  warning: '#85590F',
  warningFill: '#E0A23E',
  warningContainer: '#FAEFDA',
  negative: '#A93D26',
  negativeFill: '#C24B31',
  onNegativeFill: '#FFFFFF',
  negativeContainer: '#F9E8E2',
  inverseSurface: '#182320',
  onInverseSurface: '#EEF2EF',
  inversePrimary: '#6FD0BE',
  onAvatar: '#FFFFFF',
  scrim: '#0D151373',
  photoOverlay: '#000000A6',
  onPhotoOverlay: '#FFFFFF',
  transparent: '#00000000',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0D1513',
  surface: '#18231F',
  surfaceVariant: '#24312C',
  border: '#2A3833',
  onSurface: '#EEF2EF',
  onSurfaceVariant: '#A0ADA7',
  primary: '#6FD0BE',
  onPrimary: '#06231F',
  primaryContainer: '#173631',
  chartBar: '#224A43',
  summaryCard: '#12463F',
  positive: '#7FD9AE',
  positiveFill: '#45B989',
  positiveContainer: '#15322A',
  warning: '#F0C271',
  warningContainer: '#382C14',
  negative: '#F29A82',
  negativeFill: '#E06A4E',
  onNegativeFill: '#1F0A05',
  negativeContainer: '#3B201A',
  inverseSurface: '#EEF2EF',
  onInverseSurface: '#182320',
  inversePrimary: '#14665D',
  scrim: '#000000A6',
};

/** A text colour that has a matching `${tone}Container` background. */
export type Tone = 'primary' | 'positive' | 'warning' | 'negative';

export const ME_AVATAR_COLOR = '#14665D';

export const AVATAR_COLORS = [
  '#94622B',
  '#5B5E8C',
  '#476B8A',
  '#9A4A62',
  '#5F7035',
  '#A24F32',
  '#7A5490',
  '#3F6F78',
];

/** The first ten follow the order of `BUILT_IN_CATEGORIES`. */
export const CATEGORY_COLORS = [
  '#C98420',
  '#2E9B6E',
  '#4A7FAE',
  '#7A6FC0',
  '#A0663F',
  '#1F8C80',
  '#C2608E',
  '#CF5B52',
  '#7F8F35',
  '#7C8782',
  '#A262B5',
  '#2F93B0',
  '#D06F35',
  '#5F76D0',
  '#559A45',
  '#A88A2C',
];

export function getAvatarColor(colorIndex: number): string {
  return AVATAR_COLORS[colorIndex % AVATAR_COLORS.length];
}

export function getCategoryColor(colorIndex: number): string {
  return CATEGORY_COLORS[colorIndex % CATEGORY_COLORS.length];
}

/** Returns a `#RRGGBB` colour at 13% opacity, for the tile behind an icon. */
export function getTintColor(color: string): string {
  return `${color}21`;
}

/** The colours that Apple and Google require for their sign-in buttons. */
export const PROVIDER_BUTTON_COLORS = {
  apple: {
    light: { background: '#000000', border: '#000000', text: '#FFFFFF' },
    dark: { background: '#FFFFFF', border: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { background: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
    dark: { background: '#131314', border: '#8E918F', text: '#E3E3E3' },
  },
};
