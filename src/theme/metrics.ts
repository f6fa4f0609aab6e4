export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const SCREEN_MARGIN = SPACING.lg;
export const SHEET_MARGIN = SPACING.xl;

export const RADIUS = {
  field: 14,
  banner: 16,
  card: 20,
  summaryCard: 24,
  sheet: 28,
  pill: 999,
};

export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
export const ANIMATION_DURATION_MS = 200;
