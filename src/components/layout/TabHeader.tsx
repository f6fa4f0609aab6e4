import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { headerStyles, MAX_HEADER_FONT_SCALE } from './headerStyles';

interface TabHeaderProps {
  title: string;
  hasLogo?: boolean;
  trailing?: ReactNode;
}

export function TabHeader({
  title,
  hasLogo = false,
  trailing,
}: TabHeaderProps): ReactNode {
  return (
    <View style={headerStyles.header}>
      <View style={headerStyles.titleRow}>
        {hasLogo && <Logo size={28} />}
        <Text
          role="heading"
          variant={hasLogo ? 'title' : 'largeTitle'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={headerStyles.title}
        >
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
