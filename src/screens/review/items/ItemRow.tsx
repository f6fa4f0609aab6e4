import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { ListCell } from '../../../components/lists/ListCell';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import type { DraftItem } from '../../../domain/draft/billDraft';
import { evaluateItem } from '../../../domain/draft/evaluateItem';
import { formatAmount } from '../../../domain/money';
import { createStyleHook } from '../../../theme/createStyleHook';
import { SPACING } from '../../../theme/metrics';
import { useItemNameFormatter } from '../../shared/useItemNameFormatter';
import { useItemErrorFormatter } from './useItemErrorFormatter';

export const QUANTITY_TILE_SIZE = 32;

interface ItemRowProps {
  item: DraftItem;
  index: number;
  currency: string;
  onPress(item: DraftItem): void;
}

interface Notice {
  tone: 'negative' | 'warning';
  message: string;
}

export const ItemRow = memo(function ItemRowContent({
  item,
  index,
  currency,
  onPress,
}: ItemRowProps): ReactNode {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const formatItemName = useItemNameFormatter();
  const formatItemError = useItemErrorFormatter();
  const { quantity, unitPrice, lineTotal, errors } = evaluateItem(
    item,
    currency,
  );

  function findNotice(): Notice | null {
    const message = formatItemError(errors, currency);
    if (message !== null) {
      return { tone: 'negative', message };
    }
    return item.needsReview
      ? { tone: 'warning', message: t('items.needsReview') }
      : null;
  }

  const notice = findNotice();
  return (
    <ListCell isFirst={index === 0} isLast={false}>
      <ListRow
        leading={
          <View style={[styles.quantity, notice && styles.quantityOnTint]}>
            <Text
              variant="amountSmall"
              color="onSurfaceVariant"
            >{`${quantity}×`}</Text>
          </View>
        }
        title={formatItemName(item, index)}
        subtitle={
          notice ? (
            <Text variant="captionStrong" color={notice.tone}>
              {notice.message}
            </Text>
          ) : (
            quantity !== 1 &&
            t('items.unitPrice', { amount: formatAmount(unitPrice, currency) })
          )
        }
        trailing={
          errors.lineTotal === null ? (
            <Amount
              amount={lineTotal}
              currency={currency}
              color={notice?.tone}
              hasSymbol={false}
            />
          ) : (
            <Text variant="amount" color="negative" numberOfLines={1}>
              {item.lineTotalText}
            </Text>
          )
        }
        onPress={() => onPress(item)}
        style={[styles.row, notice && styles[notice.tone]]}
      />
    </ListCell>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  // Fits two Thai lines. FlashList leaves a gap between rows whose heights nearly match.
  row: { minHeight: 52, paddingVertical: SPACING.xs },
  warning: { backgroundColor: colors.warningContainer },
  negative: { backgroundColor: colors.negativeContainer },
  quantity: {
    minWidth: QUANTITY_TILE_SIZE,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.background,
  },
  quantityOnTint: { backgroundColor: colors.surface },
}));
