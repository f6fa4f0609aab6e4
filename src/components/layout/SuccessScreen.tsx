import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { StatusMessage } from '../StatusMessage';
import { useAnnouncement } from '../useAnnouncement';
import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';

interface SuccessScreenProps {
  title: string;
  message: string;
  onDone(): void;
}

/** The last step of a flow. */
export function SuccessScreen({
  title,
  message,
  onDone,
}: SuccessScreenProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <Screen footer={<Button label={t('actions.done')} onPress={onDone} />}>
      <ScreenScroll>
        <StatusMessage
          icon={CircleCheck}
          tone="positive"
          title={title}
          message={message}
          style={styles.message}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { marginVertical: 'auto' } });
