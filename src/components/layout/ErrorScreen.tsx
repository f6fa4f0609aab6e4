import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { StatusMessage } from '../StatusMessage';
import type { TextAction } from '../TextButton';
import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';

interface ErrorScreenProps {
  title: string;
  message: string;
  action: TextAction;
}

/** Replaces a screen that cannot be displayed, and offers one way on. */
export function ErrorScreen({
  title,
  message,
  action,
}: ErrorScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenScroll>
        <StatusMessage
          icon={TriangleAlert}
          tone="negative"
          title={title}
          message={message}
          style={styles.status}
        >
          <Button {...action} />
        </StatusMessage>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { marginVertical: 'auto' } });
