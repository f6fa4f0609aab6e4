import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useToast } from '../../components/toast/ToastProvider';
import { useAsyncAction } from '../../components/useAsyncAction';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/session/sessionSlice';
import { syncNow } from '../../store/sync/syncThunks';
import { useTheme } from '../../theme/ThemeProvider';

/**
 * Returns a list's `refreshControl`, which syncs. It is also present when signed
 * out: on Android, adding or removing it remounts the scroll view at offset 0,
 * while FlashList keeps rendering the rows of the previous offset.
 */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOnline = useAppSelector(selectIsOnline);
  const refresh = useAsyncAction(async () => {
    if (!isSignedIn) {
      showToast({ message: t('refresh.signedOut') });
    } else if (!(await dispatch(syncNow()))) {
      showToast({
        message: t(isOnline ? 'refresh.failed' : 'refresh.offline'),
      });
    }
  });
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={refresh.run}
    />
  );
}
