import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { LIGHT_COLORS } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Logo } from './Logo';

const PAPER_PATH =
  'M45 13h90a10 10 0 0 1 10 10v140l-11-8-11 8-11-8-11 8-11-8-11 8-11-8-11 8-11-8-11 8V23a10 10 0 0 1 10-10z';
const ITEM_LINES_PATH = 'M51 63h44m20 0h14M51 81h32m32 0h14M51 99h48m16 0h14';
const EMPHASIS_LINES_PATH = 'M69 37h42M51 127h26m28 0h24';
/** Below this window height the picture is smaller, so that actions stay in view. */
const COMPACT_WINDOW_HEIGHT = 700;

/** The paper and its ink keep their light colours in the dark theme. */
export function ReceiptIllustration(): ReactNode {
  const { colors } = useTheme();
  const size = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 112 : 180;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox="0 0 180 180">
        <Circle cx={90} cy={90} r={90} fill={colors.primaryContainer} />
        <G transform="rotate(-5 90 90)" strokeWidth={6} strokeLinecap="round">
          <Path
            d={PAPER_PATH}
            transform="translate(0 4)"
            fill={colors.scrim}
            opacity={0.14}
          />
          <Path d={PAPER_PATH} fill={LIGHT_COLORS.surface} />
          <Path
            d={ITEM_LINES_PATH}
            stroke={LIGHT_COLORS.onSurfaceVariant}
            opacity={0.2}
          />
          <Path d={EMPHASIS_LINES_PATH} stroke={LIGHT_COLORS.primary} />
        </G>
      </Svg>
      <Logo size={size / 3} style={styles.logo} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  logo: { position: 'absolute', right: '-3%', bottom: '4%' },
});
