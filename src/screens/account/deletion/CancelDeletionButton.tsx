import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useAsyncAction } from '../../../components/useAsyncAction';
import {
  cancelAccountDeletion,
  selectPendingDeletion,
} from '../../../store/account/deleteAccount';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** Renders nothing unless a deletion was interrupted before the server confirmed it. */
export function CancelDeletionButton({
  onCancelled,
}: {
  onCancelled(): void;
}): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const pendingDeletion = useAppSelector(selectPendingDeletion);
  const cancellation = useAsyncAction(async () => {
    await dispatch(cancelAccountDeletion());
    onCancelled();
  });
  if (pendingDeletion === null || pendingDeletion.isCloudDataDeleted) {
    return null;
  }
  return (
    <>
      <Button
        label={t('delete.cancel')}
        variant="tonal"
        size="small"
        isLoading={cancellation.isPending}
        onPress={cancellation.run}
      />
      {cancellation.error && (
        <Banner tone="negative" message={t('common:errors.actionFailed')} />
      )}
    </>
  );
}
