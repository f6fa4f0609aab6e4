import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/createStyleHook';
import { FontScaleContext, usePanelFontScale } from '../../theme/fontScale';
import { RADIUS, SHEET_MARGIN, SPACING } from '../../theme/metrics';
import { useBottomPadding } from '../layout/insets';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { ToastOutlet } from '../toast/ToastOutlet';
import { SheetScroll } from './SheetScroll';
import { useSheetDrag } from './useSheetDrag';

export interface SheetPanelProps {
  title?: string;
  /** A control beside the title. */
  trailing?: ReactNode;
  /** Actions that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to `children`, for a virtualised list. */
  isFullHeight?: boolean;
  isClosing: boolean;
  children: ReactNode;
  onClose(): void;
}

export function SheetPanel({
  title,
  trailing,
  footer,
  isFullHeight = false,
  isClosing,
  children,
  onClose,
}: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const paddingBottom = useBottomPadding();
  const panelFontScale = usePanelFontScale();
  const { offset, dragHandlers } = useSheetDrag(isClosing, onClose);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return (
    <View
      aria-modal
      aria-hidden={isClosing}
      onAccessibilityEscape={() => onClose()}
      style={[styles.scrim, isClosing && styles.closing]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.md - paddingBottom}
        style={[styles.frame, { paddingTop }]}
      >
        <Pressable
          role="button"
          aria-label={t('actions.dismiss')}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            { paddingBottom },
            slideStyle,
          ]}
        >
          <View {...dragHandlers} style={styles.header}>
            <View style={styles.handle} />
            {title !== undefined && (
              <FontScaleContext value={panelFontScale}>
                <Row>
                  <Text
                    role="heading"
                    variant="title"
                    numberOfLines={2}

                    style={styles.title}
                  >
                    {title}
                  </Text>
                  {trailing}
                </Row>
              </FontScaleContext>
            )}
          </View>
          {isFullHeight ? (
            <View style={styles.listContent}>{children}</View>
          ) : (
            <SheetScroll>{children}</SheetScroll>
          )}
          {footer && (
            <FontScaleContext value={panelFontScale}>
              <View style={styles.footer}>{footer}</View>
            </FontScaleContext>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastOutlet edge={isClosing ? 'bottom' : 'top'} isInSheet />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  closing: { pointerEvents: 'none' },
  frame: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  header: {
    gap: SPACING.md,
    paddingHorizontal: SHEET_MARGIN,
    paddingTop: 10,
    paddingBottom: SPACING.md,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  title: { flex: 1, minWidth: '40%' },
  listContent: { flex: 1, gap: SPACING.md, paddingHorizontal: SHEET_MARGIN },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SHEET_MARGIN,
    paddingTop: SPACING.md,
  },
}));
