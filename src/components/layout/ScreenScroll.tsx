import { type ReactNode, type Ref, useContext } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/metrics';
import { FOCUSED_FIELD_MARGIN, useListPadding } from './insets';
import { FooterHeightContext } from './Screen';

interface ScreenScrollProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  hasTabBar?: boolean;
}

/** A screen's scrolling body. It keeps the focused field above the keyboard and the footer. */
export function ScreenScroll({
  hasTabBar = false,
  contentContainerStyle,
  ...scrollProps
}: ScreenScrollProps): ReactNode {
  const footerHeight = useContext(FooterHeightContext);
  const stackBottomEdge = footerHeight === null ? 'safeArea' : 'footer';
  const padding = useListPadding(hasTabBar ? 'tabBar' : stackBottomEdge);
  return (
    <KeyboardAwareScrollView
      bottomOffset={(footerHeight ?? 0) + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...scrollProps}
      contentContainerStyle={[styles.content, padding, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
