import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../../theme/metrics';

/** How far content extends under a screen's footer, to show behind its corners. */
export const FOOTER_OVERLAP = RADIUS.sheet;
/** The space that stays visible below a focused field, for its error message. */
export const FOCUSED_FIELD_MARGIN = 40;

/** The bottom inset of an iPhone. Its upper part is empty, unlike Android's button bar. */
const HOME_INDICATOR_INSET = 34;

/** Returns the padding that keeps content clear of the screen's bottom edge. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return bottom > HOME_INDICATOR_INSET
    ? bottom + SPACING.sm
    : Math.max(bottom, SPACING.lg);
}

/** Returns the distance from the screen's bottom edge to the tab bar. */
export function useTabBarOffset(): number {
  const bottomPadding = useBottomPadding();
  return bottomPadding === HOME_INDICATOR_INSET ? SPACING.xxl : bottomPadding;
}

/** Returns the `contentContainerStyle` of a list that must scroll clear of `bottomEdge`. */
export function useListPadding(
  bottomEdge: 'tabBar' | 'footer' | 'safeArea',
): ViewStyle {
  const safeArea = useBottomPadding();
  const tabBar = useTabBarOffset() + TAB_BAR_HEIGHT + SPACING.lg;
  const footer = FOOTER_OVERLAP + SPACING.lg;
  const paddingBottom = { tabBar, footer, safeArea }[bottomEdge];
  return useMemo(
    () => ({ paddingHorizontal: SCREEN_MARGIN, paddingBottom }),
    [paddingBottom],
  );
}
