import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

/** Fades a list into the background behind the tab bar, so that no row shows below it. */
export function TabBarFade({ height }: { height: number }): ReactNode {
  const { background } = useTheme().colors;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="tabBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.5} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
