import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSheet } from '../../../components/sheets/MessageSheet';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  deletionNoticeDismissed,
  selectWasAccountDeletedElsewhere,
} from '../../../store/session/sessionSlice';
import { KeptRecordsSheet } from './KeptRecordsSheet';
import { MergeFriendsSheet } from './MergeFriendsSheet';

/** The sheets that a sign-in or a sync can raise. Each waits until `canOpen` is true. */
export function AccountPrompts({ canOpen }: { canOpen: boolean }): ReactNode {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const wasDeletedElsewhere = useAppSelector(selectWasAccountDeletedElsewhere);
  return (
    <>
      <MessageSheet
        isVisible={canOpen && wasDeletedElsewhere}
        icon={UserX}
        tone="warning"
        title={t('deletedElsewhere.title')}
        message={t('deletedElsewhere.message')}
        onClose={() => dispatch(deletionNoticeDismissed())}
      />
      <KeptRecordsSheet canOpen={canOpen} />
      <MergeFriendsSheet canOpen={canOpen} />
    </>
  );
}
