import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Icon } from '../Icon';
import { ListRow } from '../lists/ListRow';

export interface OptionContent {
  label: string;
  description?: string;
  leading?: ReactNode;
  isDestructive?: boolean;
}

interface OptionRowProps extends OptionContent {
  /** `button` is an action in a menu. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress(): void;
}

/** One choice or action in a sheet's list. */
export function OptionRow({
  label,
  description,
  leading,
  isDestructive = false,
  role = 'radio',
  isSelected = false,
  onPress,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      title={label}
      titleColor={isDestructive ? 'negative' : 'onSurface'}
      subtitle={description}
      leading={leading}
      trailing={isSelected && <Icon icon={Check} color="primary" />}
      onPress={onPress}
      style={[
        styles.row,
        role === 'button' && styles.action,
        isSelected && styles.selected,
      ]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.banner,
  },
  // An action is never highlighted, so it aligns with the sheet's title.
  action: { paddingHorizontal: 0 },
  selected: { backgroundColor: colors.primaryContainer },
}));
