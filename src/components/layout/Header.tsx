import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { headerStyles, MAX_HEADER_FONT_SCALE } from './headerStyles';

interface HeaderProps {
  title?: string;
  /** 1 for a title that appears on scrolling, which must not change the header's height. */
  titleLineCount?: 1 | 2;
  trailing?: ReactNode;
  onBack?(): void;
  onClose?(): void;
}

/** The header of a stack screen, with a back or a close button. */
export function Header({
  title,
  titleLineCount = 2,
  trailing,
  onBack,
  onClose,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={headerStyles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('actions.back')}
          onPress={onBack}
        />
      )}
      {onClose && (
        <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
      )}
      <View style={headerStyles.titleRow}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="title"
            numberOfLines={titleLineCount}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={headerStyles.title}
          >
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
