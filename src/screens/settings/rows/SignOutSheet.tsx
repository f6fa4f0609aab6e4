import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { signOut } from '../../../store/session/sessionThunks';
import { selectBackupStatus } from '../../../store/sync/syncSelectors';

export function SignOutSheet(sheetProps: SheetVisibilityProps): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { pendingCount } = useAppSelector(selectBackupStatus);
  return (
    <ConfirmSheet
      {...sheetProps}
      icon={LogOut}
      isDestructive={false}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.label')}
      onConfirm={async () => {
        await dispatch(signOut());
        sheetProps.onClose();
      }}
    >
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          icon={CloudUpload}
          title={t('signOut.pendingTitle', { count: pendingCount })}
          message={t('signOut.pendingMessage', { count: pendingCount })}
        />
      )}
    </ConfirmSheet>
  );
}
