import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, type Tone } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconSource } from './Icon';

const SIZES = {
  small: { side: 34, iconSize: 18, borderRadius: 12 },
  medium: { side: 40, iconSize: 20, borderRadius: RADIUS.field },
  regular: { side: 44, iconSize: 22, borderRadius: RADIUS.field },
  large: { side: 64, iconSize: 32, borderRadius: RADIUS.card },
};

export type IconTileSize = keyof typeof SIZES;

interface IconTileProps {
  icon: IconSource;
  size?: IconTileSize;
  tone?: Tone;
  /** A `#RRGGBB` colour outside the theme, such as a category's. Overrides `tone`. */
  customColor?: string;
}

export function IconTile({
  icon,
  size = 'regular',
  tone = 'primary',
  customColor,
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { side, iconSize, borderRadius } = SIZES[size];
  const backgroundColor = customColor
    ? getTintColor(customColor)
    : colors[`${tone}Container`];
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius, backgroundColor },
      ]}
    >
      <Icon
        icon={icon}
        size={iconSize}
        color={tone}
        customColor={customColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
