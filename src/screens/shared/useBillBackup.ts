import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import type { IconSource } from '../../components/Icon';
import type { Bill } from '../../domain/records/bill';
import { selectBillBackupState } from '../../store/bills/billSelectors';
import { useAppSelector } from '../../store/hooks';

const ICONS = {
  deviceOnly: CloudOff,
  local: CloudUpload,
  synced: CloudCheck,
  error: CloudAlert,
};

interface BillBackup {
  icon: IconSource;
  label: string;
  hasFailed: boolean;
}

/** Returns the icon and the words for a bill's backup state. */
export function useBillBackup(bill: Bill): BillBackup {
  const { t } = useTranslation('bills');
  const backupState = useAppSelector(state =>
    selectBillBackupState(state, bill),
  );
  return {
    icon: ICONS[backupState],
    label: t(`backup.${backupState}`),
    hasFailed: backupState === 'error',
  };
}
