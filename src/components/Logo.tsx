import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface LogoProps {
  size: number;
  color?: ColorName;
  quarterColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The mark: a coin with one quarter set apart. */
export function Logo({
  size,
  color = 'primary',
  quarterColor = 'accent',
  style,
}: LogoProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d="M22 6a20 20 0 1 0 20 20H22z" fill={colors[color]} />
        <Path d="M26 2a20 20 0 0 1 20 20H26z" fill={colors[quarterColor]} />
      </Svg>
    </View>
  );
}
