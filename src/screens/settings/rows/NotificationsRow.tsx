import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectIsAnyNotificationEnabled } from '../../../store/notifications/notificationSelectors';
import { selectNotificationPermission } from '../../../store/notifications/notificationsSlice';
import { SettingsRow } from './SettingsRow';

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation(['settings', 'notifications']);
  const navigation = useNavigation<StackNavigation>();
  const isEnabled = useAppSelector(selectIsAnyNotificationEnabled);
  const permission = useAppSelector(selectNotificationPermission);
  const isOn = isEnabled && permission === 'granted';
  return (
    <SettingsRow
      icon={Bell}
      title={t('notifications:title')}
      trailing={t(isOn ? 'notifications.on' : 'notifications.off')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
