import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListCell } from '../../../components/lists/ListCell';
import { ListRow } from '../../../components/lists/ListRow';
import { MAX_ITEM_COUNT } from '../../../domain/limits';
import { QUANTITY_TILE_SIZE } from './ItemRow';

interface AddItemRowProps {
  isAtLimit: boolean;
  onPress(): void;
}

/** The last row of the item card. At the item limit it states the limit instead. */
export function AddItemRow({ isAtLimit, onPress }: AddItemRowProps): ReactNode {
  const { t } = useTranslation('review');
  const color = isAtLimit ? 'onSurfaceVariant' : 'primary';
  return (
    <ListCell isFirst={false} isLast>
      <ListRow
        leading={
          <View style={styles.icon}>
            <Icon icon={isAtLimit ? Info : Plus} color={color} />
          </View>
        }
        title={
          isAtLimit
            ? t('items.limit', { maximum: MAX_ITEM_COUNT })
            : t('items.add')
        }
        titleColor={color}
        onPress={isAtLimit ? undefined : onPress}
      />
    </ListCell>
  );
}

const styles = StyleSheet.create({
  icon: { width: QUANTITY_TILE_SIZE, alignItems: 'center' },
});
