import {
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/toast/ToastProvider';
import type { StackParamList } from '../../navigation/routes';
import type { LocalNotification } from '../../services/notifications';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  alertsDisplayed,
  selectPendingAlerts,
} from '../../store/notifications/notificationsSlice';
import { useSelectedCurrency } from '../shared/useSelectedCurrency';

interface NotificationHandlerProps {
  /** Must be ready: a press that launched the app is reported on mount. */
  navigation: NavigationContainerRef<StackParamList>;
}

/** Displays budget alerts over any screen, and opens Spending when a system notification is pressed. */
export function NotificationHandler({
  navigation,
}: NotificationHandlerProps): null {
  const { t } = useTranslation('notifications');
  const { notifications } = useServices();
  const { showToast } = useToast();
  const { changeCurrency } = useSelectedCurrency();
  const dispatch = useAppDispatch();
  const pendingAlerts = useAppSelector(selectPendingAlerts);

  useEffect(
    () =>
      notifications.subscribe(target =>
        navigation.dispatch(
          StackActions.popTo('Tabs', { screen: 'Spending', params: target }),
        ),
      ),
    [navigation, notifications],
  );

  const displayAlerts = useEffectEvent((alerts: LocalNotification[]) => {
    const { month, currency } = alerts[0].target;
    showToast({
      message:
        alerts.length === 1
          ? `${alerts[0].title}\n${alerts[0].body}`
          : alerts.map(alert => alert.title).join('\n'),
      isActionNavigation: true,
      action: {
        label: t('alert.view'),
        onPress: async () => {
          await changeCurrency(currency);
          navigation.navigate('Budgets', { month });
        },
      },
    });
    dispatch(alertsDisplayed());
  });
  useEffect(() => {
    if (pendingAlerts.length > 0) {
      displayAlerts(pendingAlerts);
    }
  }, [pendingAlerts]);

  return null;
}
