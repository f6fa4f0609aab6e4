import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSheet } from '../../../components/sheets/MessageSheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { Spinner } from '../../../components/Spinner';
import { useAsyncAction } from '../../../components/useAsyncAction';
import type { TabScreenProps } from '../../../navigation/routes';
import { exportExpenses } from '../../../store/export/exportExpenses';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsPremium } from '../../../store/premium/premiumSelectors';
import { SettingsRow } from './SettingsRow';

export function ExportRow(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation<TabScreenProps<'Settings'>['navigation']>();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const emptySheet = useSheet();
  const failureSheet = useSheet();

  const csvExport = useAsyncAction(async () => {
    // The spinner renders before a large export occupies the JavaScript thread.
    await new Promise(resolve => requestAnimationFrame(resolve));
    const header = t('export.columns', { returnObjects: true });
    try {
      const hasExpenses = await dispatch(exportExpenses(header));
      failureSheet.close();
      if (!hasExpenses) {
        emptySheet.open();
      }
    } catch {
      failureSheet.open();
    }
  });

  return (
    <>
      <SettingsRow
        icon={FileDown}
        title={t('export.title')}
        trailing={
          isPremium ? csvExport.isPending && <Spinner /> : t('export.premium')
        }
        onPress={
          isPremium
            ? csvExport.run
            : () => navigation.navigate('Premium', { reason: 'export' })
        }
      />
      <MessageSheet
        {...emptySheet.props}
        icon={FileDown}
        title={t('export.emptyTitle')}
        message={t('export.emptyMessage')}
        action={{
          label: t('export.openSpending'),
          onPress: () => {
            emptySheet.close();
            navigation.navigate('Spending');
          },
        }}
      />
      <MessageSheet
        {...failureSheet.props}
        icon={TriangleAlert}
        tone="negative"
        title={t('export.failedTitle')}
        message={t('export.failedMessage')}
        action={{
          label: t('common:actions.tryAgain'),
          isLoading: csvExport.isPending,
          onPress: csvExport.run,
        }}
      />
    </>
  );
}
