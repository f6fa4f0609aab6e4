import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/fields/FieldError';
import { Input } from '../../../components/fields/Input';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout/Row';
import { useSheet } from '../../../components/sheets/useSheet';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { changeCurrency } from '../../../domain/draft/changeCurrency';
import { setPhoto } from '../../../domain/draft/setPhoto';
import { MAX_MERCHANT_LENGTH } from '../../../domain/limits';
import { getErrorCode } from '../../../services/ServiceError';
import { attachPhoto } from '../../../store/editor/attachPhoto';
import { useAppDispatch } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { CurrencyChip } from '../../shared/CurrencyChip';
import { DateChip } from '../../shared/DateChip';
import { ReceiptThumbnail } from '../../shared/ReceiptThumbnail';
import type { DraftForm } from '../useDraftForm';
import { AttachPhotoButton } from './AttachPhotoButton';
import { PhotoMenu } from './PhotoMenu';

/** The bill's photo, merchant, date and currency. */
export function DetailsCard({ form }: { form: DraftForm }): ReactNode {
  const { draft, evaluated, editDraft, setFields } = form;
  const { t } = useTranslation(['review', 'common']);
  const dispatch = useAppDispatch();
  const photoMenu = useSheet();
  const attachment = useAsyncAction(() =>
    dispatch(attachPhoto(draft.id)).finally(photoMenu.close),
  );
  const isInvalidImage = getErrorCode(attachment.error) === 'invalidImage';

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
          <Row gap="xs">
            <Input
              label={t('fields.merchant')}
              placeholder={t('merchantPlaceholder')}
              variant={draft.merchant === '' ? 'body' : 'heading'}
              autoCapitalize="words"
              returnKeyType="done"
              value={draft.merchant}
              onChangeText={merchant => setFields({ merchant })}
              style={styles.merchant}
            />
            {draft.photoKey !== null && (
              <IconButton
                icon={Ellipsis}
                label={t('photo.options')}
                variant="plain"
                onPress={photoMenu.open}
              />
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
      {attachment.error && (
        <Banner
          tone="negative"
          message={t(isInvalidImage ? 'photo.invalid' : 'photo.failed')}
          action={{
            label: t('common:actions.close'),
            onPress: attachment.clearError,
          }}
        />
      )}
      <PhotoMenu
        {...photoMenu.props}
        onReplace={attachment.run}
        onRemove={() => editDraft(current => setPhoto(current, null))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md, padding: SPACING.md },
  // The two rows are touch targets, taller than what they draw.
  fields: { flex: 1, marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  merchant: { flex: 1 },
});
