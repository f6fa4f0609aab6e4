import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import { selectPendingDeletion } from '../../../store/account/deleteAccount';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/sessionSlice';
import { SPACING } from '../../../theme/metrics';

/** Names the account and what is lost, or says that an earlier deletion was interrupted. */
export function DeletionWarning({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('account');
  const email = useAppSelector(state => selectUser(state)?.email);
  const isInterrupted = useAppSelector(selectPendingDeletion) !== null;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <IconTile
            icon={TriangleAlert}
            tone={isInterrupted ? 'warning' : 'negative'}
          />
        }
        title={t(
          isInterrupted ? 'delete.interruptedTitle' : 'delete.warningTitle',
        )}
        titleVariant="heading"
        subtitle={email}
        style={styles.row}
      />
      <Text color="onSurfaceVariant">
        {t(isInterrupted ? 'delete.interrupted' : 'delete.warning')}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
