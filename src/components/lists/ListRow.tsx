import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useIsTextExtraLarge } from '../../theme/fontScale';
import { SPACING } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  titleVariant?: 'bodyStrong' | 'body' | 'heading';
  /** A string is set as a caption. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A right-aligned column. A string is set as a caption. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  titleVariant = 'bodyStrong',
  subtitle,
  leading,
  trailing,
  hasChevron = false,
  style,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isTextExtraLarge = useIsTextExtraLarge();
  const rowStyle = [styles.row, Boolean(subtitle) && styles.twoLineRow, style];
  const columns = (
    <>
      <View style={isTextExtraLarge ? styles.largeTitles : styles.titles}>
        <Text variant={titleVariant} color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {renderCaption(subtitle, 'left')}
      </View>
      {Boolean(trailing) && (
        <View
          style={[styles.trailing, isTextExtraLarge && styles.largeTrailing]}
        >
          {renderCaption(trailing, 'right')}
        </View>
      )}
    </>
  );
  const content = (
    <>
      {leading}
      {isTextExtraLarge ? (
        <Row gap="md" justify="flex-end" canWrap style={styles.columns}>
          {columns}
        </Row>
      ) : (
        columns
      )}
      {hasChevron && (
        <Icon icon={ChevronRight} size={18} color="onSurfaceVariant" />
      )}
    </>
  );
  return onPress ? (
    <Touchable {...accessibilityProps} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={rowStyle}>
      {content}
    </View>
  );
}

function renderCaption(content: ReactNode, align: 'left' | 'right'): ReactNode {
  return typeof content === 'string' ? (
    <Text variant="caption" color="onSurfaceVariant" align={align}>
      {content}
    </Text>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  twoLineRow: { minHeight: 64, paddingVertical: 10 },
  columns: { flex: 1 },
  titles: { flex: 1 },
  // A `trailing` that is wider than the rest wraps. With `flexShrink`, Yoga would ignore the basis.
  largeTitles: { flexGrow: 1, flexBasis: '70%' },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
  largeTrailing: { maxWidth: '100%' },
});
