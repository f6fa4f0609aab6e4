import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorName;
  /** A colour value outside the theme, such as a category's. Overrides `color`. */
  customColor?: string;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'onSurface',
  customColor,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={customColor ?? colors[color]}
        strokeWidth={1.75}
      />
    </View>
  );
}
