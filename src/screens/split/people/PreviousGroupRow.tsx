import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarStack } from '../../../components/AvatarStack';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import { addPeople } from '../../../domain/draft/splitEdits';
import { useAppSelector } from '../../../store/hooks';
import { selectPreviousGroup } from '../../../store/split/splitSelectors';
import { createStyleHook } from '../../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { SplitActions } from '../useSplitActions';

/** Adds the previous bill's friends in one press. Renders nothing without such a bill. */
export function PreviousGroupRow({
  actions,
}: {
  actions: SplitActions;
}): ReactNode {
  const { t } = useTranslation('split');
  const styles = useStyles();
  const group = useAppSelector(selectPreviousGroup);
  const personIds = group.map(friend => friend.id);
  return (
    group.length > 0 && (
      <ListRow
        leading={<AvatarStack people={group} maxCount={4} />}
        title={t('people.previousGroup')}
        titleColor="primary"
        subtitle={
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {group.map(friend => friend.name).join(', ')}
          </Text>
        }
        trailing={<Icon icon={Plus} color="primary" />}
        onPress={() => actions.editSplit(draft => addPeople(draft, personIds))}
        style={styles.row}
      />
    )
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.background,
  },
}));
