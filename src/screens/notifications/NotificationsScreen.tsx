import ChartColumn from 'lucide-react-native/icons/chart-column';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/IconTile';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { Footnote } from '../../components/lists/Footnote';
import { ListCard } from '../../components/lists/ListCard';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestNotificationPermission } from '../../store/notifications/permissionThunks';
import { selectPreferences } from '../../store/preferences/preferenceSelectors';
import { savePreferences } from '../../store/preferences/preferenceThunks';
import { PermissionNotice } from './PermissionNotice';

const SWITCHES = [
  { name: 'budgetAlerts', icon: Wallet },
  { name: 'monthlySummary', icon: ChartColumn },
] as const;

export function NotificationsScreen({
  navigation,
}: StackScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const request = useAsyncAction(() =>
    dispatch(requestNotificationPermission()),
  );
  const save = useAsyncAction(
    async (name: (typeof SWITCHES)[number]['name'], isOn: boolean) => {
      await dispatch(savePreferences({ [name]: isOn }));
      if (isOn) {
        await request.run();
      }
    },
  );
  return (
    <Screen>
      <Header title={t('title')} onBack={navigation.goBack} />
      <ScreenScroll>
        <PermissionNotice onRequest={request.run} />
        {request.error && (
          <Banner tone="negative" message={t('common:errors.actionFailed')} />
        )}
        {save.error && (
          <Banner tone="negative" message={t('common:errors.saveFailed')} />
        )}
        <ListCard>
          {SWITCHES.map(({ name, icon }) => (
            <SwitchRow
              key={name}
              leading={<IconTile icon={icon} size="small" />}
              title={t(`${name}.title`)}
              subtitle={t(`${name}.description`)}
              isOn={preferences[name]}
              onChange={isOn => save.run(name, isOn)}
            />
          ))}
        </ListCard>
        <Footnote>{t('footnote')}</Footnote>
      </ScreenScroll>
    </Screen>
  );
}
