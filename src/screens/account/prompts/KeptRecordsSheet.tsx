import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import {
  declineKeptRecords,
  selectKeptRecordsQuestion,
  uploadKeptRecords,
} from '../../../store/account/keptRecords';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { QuestionSheet } from './QuestionSheet';

export function KeptRecordsSheet({ canOpen }: { canOpen: boolean }): ReactNode {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const ownerId = useAppSelector(state => state.session.ownerId);
  const question = useAppSelector(selectKeptRecordsQuestion);
  const billCount = question?.billCount ?? 0;
  return (
    <QuestionSheet
      questionId={canOpen && question ? ownerId : null}
      icon={CloudUpload}
      title={t('keptRecords.title')}
      message={
        billCount > 0
          ? t('keptRecords.bills', { count: billCount })
          : t('keptRecords.noBills')
      }
      acceptLabel={t('keptRecords.accept')}
      declineLabel={t('keptRecords.decline')}
      onAnswer={isAccepted =>
        dispatch(isAccepted ? uploadKeptRecords() : declineKeptRecords())
      }
    >
      <Banner message={t('keptRecords.note')} />
    </QuestionSheet>
  );
}
