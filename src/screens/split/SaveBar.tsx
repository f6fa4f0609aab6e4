import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout/Row';
import { useToast } from '../../components/toast/ToastProvider';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { StackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { saveSplit } from '../../store/split/splitThunks';
import { SPACING } from '../../theme/metrics';
import { useSplitLayout } from './useSplitLayout';

interface SaveBarProps {
  draftId: string;
  isSplitByItem: boolean;
  unassignedCount: number;
  onShareUnassigned(): void;
}

const DOUBLE_PRESS_INTERVAL_MS = 400;

/** Save and, while items are unassigned, the shortcut that enables it. */
export function SaveBar({
  draftId,
  isSplitByItem,
  unassignedCount,
  onShareUnassigned,
}: SaveBarProps): ReactNode {
  const { t } = useTranslation(['split', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackNavigation>();
  const { haptics } = useServices();
  const { isNarrow } = useSplitLayout();
  const { hideToast } = useToast();
  const save = useAsyncAction(async () => {
    // An Undo on offer cannot change a saved bill.
    hideToast();
    if (await dispatch(saveSplit(draftId))) {
      haptics.trigger('success');
      showSavedBill(navigation, draftId);
    } else if (navigation.isFocused()) {
      // A change of account has closed the draft.
      navigation.popToTop();
    }
  });
  const isBlocked = unassignedCount > 0;
  const isShortcutVisible = useShortcutVisibility(isBlocked) && isSplitByItem;
  const blockedLabel = isNarrow
    ? t('footer.unassignedShort', { itemCount: unassignedCount })
    : t('footer.unassigned', { count: unassignedCount });
  return (
    <>
      {save.error && (
        <Banner tone="negative" message={t('common:errors.saveFailed')} />
      )}
      <Row align="stretch">
        {isShortcutVisible && (
          <Button
            label={t('footer.shareRest')}
            variant="tonal"
            isDisabled={!isBlocked}
            onPress={onShareUnassigned}
            style={styles.share}
          />
        )}
        <Button
          label={isBlocked ? blockedLabel : t('common:actions.save')}
          isDisabled={isBlocked}
          isLoading={save.isPending}
          onPress={save.run}
          style={styles.save}
        />
      </Row>
    </>
  );
}

/** Save widens over the shortcut only after a delay, so that a double press does not save. */
function useShortcutVisibility(isBlocked: boolean): boolean {
  const [wasBlocked, setWasBlocked] = useState(isBlocked);
  useEffect(() => {
    const timer = setTimeout(
      () => setWasBlocked(isBlocked),
      DOUBLE_PRESS_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [isBlocked]);
  return isBlocked || wasBlocked;
}

/** Replaces Review and Split with the bill's detail screen. An edit returns to the one that it came from. */
function showSavedBill(navigation: StackNavigation, billId: string): void {
  navigation.dispatch(state => {
    const reviewIndex = state.routes.findIndex(({ name }) => name === 'Review');
    const lowerRoutes =
      reviewIndex < 0 ? state.routes : state.routes.slice(0, reviewIndex);
    const routes =
      lowerRoutes[lowerRoutes.length - 1].name === 'BillDetail'
        ? lowerRoutes
        : [...lowerRoutes, { name: 'BillDetail', params: { billId } }];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

const styles = StyleSheet.create({
  share: { maxWidth: '55%' },
  save: { flex: 1, paddingHorizontal: SPACING.sm },
});
