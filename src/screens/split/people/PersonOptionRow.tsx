import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/lists/ListRow';
import { createStyleHook } from '../../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { usePersonResolver } from '../../shared/usePersonResolver';
import type { PersonOption } from './usePeoplePicker';

interface PersonOptionRowProps extends PersonOption {
  onToggle(personId: string): void;
}

export function PersonOptionRow({
  personId,
  isSelected,
  isArchived,
  onToggle,
}: PersonOptionRowProps): ReactNode {
  const { t } = useTranslation('split');
  const styles = useStyles();
  const person = usePersonResolver()(personId);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={<Avatar person={person} />}
      title={person.name}
      subtitle={isArchived && !isSelected && t('people.archived')}
      trailing={
        <View style={[styles.checkbox, isSelected && styles.checked]}>
          {isSelected && <Icon icon={Check} size={16} color="onPrimary" />}
        </View>
      }
      onPress={() => onToggle(personId)}
      style={styles.row}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { paddingHorizontal: SPACING.xs },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.onSurfaceVariant,
    borderRadius: RADIUS.pill,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
