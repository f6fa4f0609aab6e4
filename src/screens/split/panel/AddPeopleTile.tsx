import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import type { TileOrientation } from './PersonTile';

interface AddPeopleTileProps {
  orientation: TileOrientation;
  onPress(): void;
}

export function AddPeopleTile({
  orientation,
  onPress,
}: AddPeopleTileProps): ReactNode {
  const { t } = useTranslation(['split', 'common']);
  return (
    <Touchable
      aria-label={t('people.edit')}
      onPress={onPress}
      style={[styles.tile, styles[orientation]]}
    >
      {orientation === 'vertical' ? (
        <IconTile icon={UserPlus} />
      ) : (
        <Icon icon={UserPlus} color="primary" />
      )}
      <Text variant="captionStrong" color="primary">
        {t('common:actions.add')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  vertical: { gap: SPACING.xs },
  horizontal: { flexDirection: 'row', gap: SPACING.sm },
});
