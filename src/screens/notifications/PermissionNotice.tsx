import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAppSelector } from '../../store/hooks';
import { selectIsAnyNotificationEnabled } from '../../store/notifications/notificationSelectors';
import { selectNotificationPermission } from '../../store/notifications/notificationsSlice';
import { useOpenLink } from '../shared/useOpenLink';

/** Explains why the system will not deliver a notification that is switched on. */
export function PermissionNotice({
  onRequest,
}: {
  onRequest(): void;
}): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const openLink = useOpenLink();
  const permission = useAppSelector(selectNotificationPermission);
  const isAnyEnabled = useAppSelector(selectIsAnyNotificationEnabled);
  if (!isAnyEnabled || permission === null || permission === 'granted') {
    return null;
  }
  return (
    <>
      <Banner
        icon={BellOff}
        tone="warning"
        title={t(`permission.${permission}.title`)}
        message={t(`permission.${permission}.message`)}
      />
      {permission === 'requestable' && (
        <Button label={t('permission.allow')} onPress={onRequest} />
      )}
      {permission === 'blocked' && (
        <Button
          label={t('common:actions.openSettings')}
          onPress={() => openLink('systemSettings')}
        />
      )}
    </>
  );
}
