import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** Values for `boxShadow`. */
  shadows: { raised: string; floating: string; panel: string };
}

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: LIGHT_COLORS,
  shadows: {
    raised: '0 1px 3px rgba(24, 35, 32, 0.14)',
    floating: '0 6px 20px rgba(24, 35, 32, 0.14)',
    panel: '0 -6px 24px rgba(24, 35, 32, 0.1)',
  },
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colors: DARK_COLORS,
  shadows: {
    raised: '0 1px 3px rgba(0, 0, 0, 0.3)',
    // On dark surfaces a shadow alone does not separate a bar from the card behind it.
    floating: `0 0 0 1px ${DARK_COLORS.border}, 0 4px 20px rgba(0, 0, 0, 0.55)`,
    panel: `0 -1px 0 ${DARK_COLORS.border}, 0 -6px 24px rgba(0, 0, 0, 0.35)`,
  },
};
