import { createContext, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/createStyleHook';
import { FontScaleContext, usePanelFontScale } from '../../theme/fontScale';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { FOOTER_OVERLAP, useBottomPadding } from './insets';

/** The footer's height above an open keyboard, or null on a screen without a footer. */
export const FooterHeightContext = createContext<number | null>(null);

interface ScreenProps {
  /** An absolutely positioned camera or photo, which also extends under the status bar. */
  backdrop?: ReactNode;
  /** The content of the bottom action panel, which stays above the keyboard and the safe area. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The root of every screen: the background, with content clear of the status bar. */
export function Screen({ backdrop, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const footerFontScale = usePanelFontScale();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBehindKeyboard = paddingBottom - SPACING.md;
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {backdrop}
      <FooterHeightContext value={footer ? footerHeight : null}>
        <View style={styles.content}>{children}</View>
      </FooterHeightContext>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: paddingBehindKeyboard }}
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height - paddingBehindKeyboard)
          }
          style={[styles.footer, { paddingBottom }]}
        >
          <FontScaleContext value={footerFontScale}>{footer}</FontScaleContext>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, pointerEvents: 'box-none' },
  footer: {
    gap: SPACING.md,
    marginTop: -FOOTER_OVERLAP,
    padding: SCREEN_MARGIN,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.panel,
  },
}));
