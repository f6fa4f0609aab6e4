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

/** Returns a list's `refreshControl`, which syncs. A signed-out user has none. */
export function useSyncRefreshControl():
  ReactElement<RefreshControlProps> | undefined {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOnline = useAppSelector(selectIsOnline);
  const refresh = useAsyncAction(async () => {
    if (!(await dispatch(syncNow()))) {
      showToast({
        message: t(isOnline ? 'refresh.failed' : 'refresh.offline'),
      });
    }
  });
  return isSignedIn ? (
    <RefreshControl
      refreshing={refresh.isPending}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={refresh.run}
    />
  ) : undefined;
}
