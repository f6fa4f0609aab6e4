import { usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { ScreenScroll } from '../../../components/layout/ScreenScroll';
import { Spinner } from '../../../components/Spinner';
import { StatusMessage } from '../../../components/StatusMessage';
import { useToast } from '../../../components/toast/ToastProvider';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { LocalDataChoice } from './LocalDataOptions';

/** Blocks navigation while it is mounted, so that the deletion's result is always displayed. */
export function DeletionProgress({
  choice,
}: {
  choice: LocalDataChoice;
}): ReactNode {
  const { t } = useTranslation('account');
  const { showToast } = useToast();
  const title = t('delete.progressTitle');
  useAnnouncement(title);
  usePreventRemove(true, () => showToast({ message: title }));
  return (
    <Screen>
      <ScreenScroll>
        <StatusMessage
          icon={Trash}
          tone="negative"
          title={title}
          message={t(`delete.${choice}.progress`)}
          style={styles.message}
        >
          <Spinner size="large" />
        </StatusMessage>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { marginVertical: 'auto' } });
