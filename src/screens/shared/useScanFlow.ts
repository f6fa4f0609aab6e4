import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useToast } from '../../components/toast/ToastProvider';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { StackNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { switchToManualDraft } from '../../store/scan/scanDrafts';
import { selectScanBlocker } from '../../store/scan/scanSelectors';
import { selectActiveScan } from '../../store/scan/scanSlice';

interface ScanFlow {
  /** Leaves Sign in or Premium for the step that it interrupted. */
  continueScan(): void;
  /** Opens Review with an empty bill, and the scan's photo if one was taken. */
  enterManually(): void;
  /** Replaces every screen above the tabs with Review. */
  openReview(): void;
}

/** The transitions of the stack screens between "Scan receipt" and Review. */
export function useScanFlow(): ScanFlow {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { showToast } = useToast();

  const openReview = useCallback(() => {
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [state.routes[0], { name: 'Review' }],
      }),
    );
  }, [navigation]);

  const manualEntry = useAsyncAction(async () => {
    try {
      if (navigation.isFocused() && (await dispatch(switchToManualDraft()))) {
        openReview();
      }
    } catch {
      showToast({ message: t('errors.saveFailed') });
    }
  });

  function continueScan(): void {
    if (!navigation.isFocused()) {
      return;
    }
    const state = store.getState();
    if (selectActiveScan(state) !== null) {
      navigation.popTo('Scanning');
    } else if (selectScanBlocker(state) === 'scanQuota') {
      navigation.replace('Premium', { reason: 'scans' });
    } else {
      navigation.replace('Capture');
    }
  }

  return { continueScan, enterManually: manualEntry.run, openReview };
}
