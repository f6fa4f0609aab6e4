import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button } from '../Button';
import type { AsyncAction } from '../useAsyncAction';

/** A form's Save button, below the message for a failed save. */
export function SaveFooter({ save }: { save: AsyncAction<[]> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {save.error && (
        <Banner tone="negative" message={t('errors.saveFailed')} />
      )}
      <Button
        label={t('actions.save')}
        isLoading={save.isPending}
        onPress={save.run}
      />
    </>
  );
}
