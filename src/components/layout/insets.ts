import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING, TAB_BAR_HEIGHT } from '../../theme/metrics';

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

/** Returns the `contentContainerStyle` of a list that reaches the screen's bottom edge. */
export function useListPadding({ hasTabBar = false } = {}): ViewStyle {
  const bottomPadding = useBottomPadding();
  const tabBarTop = useTabBarOffset() + TAB_BAR_HEIGHT;
  const paddingBottom = hasTabBar ? tabBarTop + SPACING.lg : bottomPadding;
  return useMemo(
    () => ({ paddingHorizontal: SCREEN_MARGIN, paddingBottom }),
    [paddingBottom],
  );
}
