import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SHEET_MARGIN, SPACING } from '../../theme/metrics';
import { FOCUSED_FIELD_MARGIN } from '../layout/insets';

/** A sheet's scrolling body. When the keyboard shortens it, it scrolls to the focused field. */
export function SheetScroll({ children }: PropsWithChildren): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedField({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void {
    if (contentRef.current === null || !KeyboardController.isVisible()) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const overflow = top + height + FOCUSED_FIELD_MARGIN - layout.height;
        if (overflow > 0) {
          scrollRef.current?.scrollTo({
            y: Math.min(overflow, top),
            animated: false,
          });
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
      style={styles.scroll}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SHEET_MARGIN },
});
