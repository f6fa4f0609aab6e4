import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/fields/FieldError';
import { Input } from '../../../components/fields/Input';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Row';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { changeCurrency } from '../../../domain/draft/changeCurrency';
import { MAX_MERCHANT_LENGTH } from '../../../domain/limits';
import { attachPhoto } from '../../../store/editor/attachPhoto';
import { useAppDispatch } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { CurrencyChip } from '../../shared/CurrencyChip';
import { DateChip } from '../../shared/DateChip';
import { PhotoErrorBanner } from '../../shared/PhotoErrorBanner';
import { ReceiptThumbnail } from '../../shared/ReceiptThumbnail';
import type { FieldRefs } from '../fieldRefs';
import { memoizeSection } from '../memoizeSection';
import type { DraftForm } from '../useDraftForm';
import { AttachPhotoButton } from './AttachPhotoButton';
import { OtherMonthNote } from './OtherMonthNote';

interface DetailsCardProps {
  form: DraftForm;
  fieldRefs: FieldRefs;
}

function DetailsCardContent({ form, fieldRefs }: DetailsCardProps): ReactNode {
  const { draft, evaluated, editDraft, setFields } = form;
  const { t } = useTranslation(['review', 'common']);
  const dispatch = useAppDispatch();
  const attachment = useAsyncAction(() => dispatch(attachPhoto(draft.id)));

  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        {draft.photoKey === null ? (
          <AttachPhotoButton
            isLoading={attachment.isPending}
            onPress={attachment.run}
          />
        ) : (
          <ReceiptThumbnail
            photoKey={draft.photoKey}
            rotation={draft.photoRotation}
          />
        )}
        <View style={styles.fields}>
          <Row>
            <Input
              ref={fieldRefs.merchant}
              label={t('fields.merchant')}
              placeholder={t('merchantPlaceholder')}
              variant={draft.merchant === '' ? 'body' : 'heading'}
              autoCapitalize="words"
              returnKeyType="done"
              value={draft.merchant}
              onChangeText={merchant => setFields({ merchant })}
              style={styles.merchant}
            />
            {draft.merchant !== '' && (
              <View style={styles.editIcon}>
                <Icon icon={Pencil} size={16} color="onSurfaceVariant" />
              </View>
            )}
          </Row>
          <FieldError
            message={
              evaluated.merchantError &&
              t('common:errors.tooLong', { maximum: MAX_MERCHANT_LENGTH })
            }
          />
          <Row canWrap>
            <DateChip
              date={draft.date}
              onChange={date => setFields({ date })}
            />
            <CurrencyChip
              variant="inset"
              currency={draft.currency}
              onChange={currency =>
                editDraft(current => changeCurrency(current, currency))
              }
            />
          </Row>
        </View>
      </Row>
      {draft.source === 'scan' && <OtherMonthNote date={draft.date} />}
      <PhotoErrorBanner
        error={attachment.error}
        onClose={attachment.clearError}
      />
    </Card>
  );
}

/** The bill's photo, merchant, date and currency. */
export const DetailsCard = memoizeSection(
  DetailsCardContent,
  ({ form: { draft } }) => [
    draft.merchant,
    draft.date,
    draft.currency,
    draft.photoKey,
    draft.photoRotation,
  ],
);

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md, padding: SPACING.md },
  // The two rows are touch targets, taller than what they draw.
  fields: { flex: 1, marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  merchant: { flex: 1, paddingRight: SPACING.xl },
  editIcon: { position: 'absolute', right: 0, pointerEvents: 'none' },
});
