import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { type Category, getCategoryName } from '../../../domain/categories';
import { useLanguage } from '../../../i18n/useLanguage';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

interface ExpenseListHeadingProps {
  filterCategory: Category | null;
  onClearFilter(): void;
}

export function ExpenseListHeading({
  filterCategory,
  onClearFilter,
}: ExpenseListHeadingProps): ReactNode {
  const { t } = useTranslation('spending');
  const language = useLanguage();
  return (
    <Row justify="space-between" style={styles.heading}>
      <Text role="heading" variant="heading">
        {t('list.title')}
      </Text>
      {filterCategory && (
        <Chip
          label={getCategoryName(filterCategory, language)}
          fieldLabel={t('list.clearFilter')}
          icon={X}
          variant="tonal"
          onPress={onClearFilter}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xs,
    paddingLeft: SPACING.xs,
  },
});
