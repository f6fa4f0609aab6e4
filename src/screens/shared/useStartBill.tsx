import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { MessageSheet } from '../../components/sheets/MessageSheet';
import { useSheet } from '../../components/sheets/useSheet';
import type { BillDraft } from '../../domain/draft/billDraft';
import type { StackNavigation } from '../../navigation/routes';
import { selectUnfinishedDraft } from '../../store/editor/editorSelectors';
import { newBillDraftOpened } from '../../store/editor/editorSlice';
import { startManualDraft } from '../../store/editor/editorThunks';
import { useAppDispatch } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectScanBlocker } from '../../store/scan/scanSelectors';
import { UnfinishedDraftSheet } from './UnfinishedDraftSheet';

interface StartBillControls {
  startScan(): void;
  startManualBill(): void;
  continueDraft(): void;
  /** To render once, beside the screen's scrolling body. */
  sheets: ReactNode;
}

/** Starts a bill from a tab. An unfinished draft stays until the new bill's draft opens. */
export function useStartBill(): StartBillControls {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  // Read at each press, so that typing in Review does not render the tab below it.
  const store = useStore<RootState>();
  const draftSheet = useSheet<{ draft: BillDraft; startBill(): void }>();
  const offlineSheet = useSheet();

  function openScan(): void {
    switch (selectScanBlocker(store.getState())) {
      case 'offline':
        return offlineSheet.open();
      case 'unauthenticated':
        return navigation.navigate('SignIn', { reason: 'scan' });
      case 'scanQuota':
        return navigation.navigate('Premium', { reason: 'scans' });
      case null:
        return navigation.navigate('Capture');
    }
  }

  function openManualBill(): void {
    offlineSheet.close();
    // The first of two presses has already navigated.
    if (navigation.isFocused()) {
      dispatch(startManualDraft());
      navigation.navigate('Review');
    }
  }

  function continueDraft(): void {
    draftSheet.close();
    const draft = selectUnfinishedDraft(store.getState());
    if (draft !== null) {
      dispatch(newBillDraftOpened(draft));
      navigation.navigate('Review');
    }
  }

  function confirmNewBill(startBill: () => void): void {
    const draft = selectUnfinishedDraft(store.getState());
    if (draft === null) {
      startBill();
    } else {
      draftSheet.open({ draft, startBill });
    }
  }

  function replaceDraft(): void {
    draftSheet.close();
    draftSheet.data?.startBill();
  }

  return {
    startScan: () => confirmNewBill(openScan),
    startManualBill: () => confirmNewBill(openManualBill),
    continueDraft,
    sheets: (
      <>
        <UnfinishedDraftSheet
          {...draftSheet.props}
          draft={draftSheet.data?.draft}
          onContinue={continueDraft}
          onReplace={replaceDraft}
        />
        <MessageSheet
          {...offlineSheet.props}
          icon={WifiOff}
          tone="warning"
          title={t('offline.title')}
          message={t('offline.message')}
          action={{
            label: t('common:actions.enterManually'),
            icon: PencilLine,
            onPress: openManualBill,
          }}
        />
      </>
    ),
  };
}
