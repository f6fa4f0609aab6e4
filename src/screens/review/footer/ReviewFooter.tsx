import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Amount } from '../../../components/Amount';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import type { DraftItem } from '../../../domain/draft/billDraft';
import type { BillFieldName } from '../../../domain/draft/evaluateDraft';
import { getMismatch } from '../../../domain/draft/mismatchFixes';
import { SPACING } from '../../../theme/metrics';
import type { DraftForm } from '../useDraftForm';
import { DraftErrorBanner } from './DraftErrorBanner';
import { MatchBadge } from './MatchBadge';
import { useMismatchText } from './useMismatchText';

interface ReviewFooterProps {
  form: DraftForm;
  onOpenItem(item: DraftItem): void;
  onFocusField(name: BillFieldName): void;
  onOpenFixes(): void;
  onContinue(): void;
}

/** The total, how it compares with the receipt, and Continue. A mismatch never disables Continue. */
export function ReviewFooter({
  form,
  onOpenItem,
  onFocusField,
  onOpenFixes,
  onContinue,
}: ReviewFooterProps): ReactNode {
  const { draft, evaluated } = form;
  const { t } = useTranslation(['review', 'common']);
  const { title, printedTotal } = useMismatchText(form);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // Above a keyboard there is no room for the banner, so the badge states the mismatch.
  const hasMismatchBanner =
    Boolean(getMismatch(evaluated)) && !isKeyboardVisible;
  const unreviewedItem = draft.items.find(item => item.needsReview);
  // Charges apply only once an item has an amount.
  const total = evaluated.subtotal === 0 ? 0 : evaluated.total;

  return (
    <>
      <DraftErrorBanner
        form={form}
        onOpenItem={onOpenItem}
        onFocusField={onFocusField}
      />
      {hasMismatchBanner && (
        <Banner
          tone="warning"
          title={title}
          message={t('mismatch.printedTotal', { amount: printedTotal })}
          onPress={
            unreviewedItem ? () => onOpenItem(unreviewedItem) : onOpenFixes
          }
        />
      )}
      <Row justify="space-between" style={styles.total}>
        <Row canWrap style={styles.label}>
          <Text variant="bodyStrong">{t('footer.total')}</Text>
          {!hasMismatchBanner && <MatchBadge form={form} />}
        </Row>
        <Amount amount={total} currency={draft.currency} size="medium" />
      </Row>
      <Button
        label={
          evaluated.error === 'noAmount'
            ? t('footer.noAmount')
            : t('common:actions.continue')
        }
        isDisabled={evaluated.error !== null}
        onPress={onContinue}
      />
    </>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: SPACING.xs },
  label: { flex: 1, minWidth: '35%' },
});
