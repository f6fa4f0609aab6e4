import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/lists/ListRow';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectShouldOfferNotifications } from '../../store/notifications/notificationSelectors';
import { answerNotificationOffer } from '../../store/notifications/permissionThunks';
import { SPACING } from '../../theme/metrics';

/** Explains notifications before the system's dialog. Render it beside a budget or an expense. */
export function NotificationOffer(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(selectShouldOfferNotifications);
  const answer = useAsyncAction((isAccepted: boolean) =>
    dispatch(answerNotificationOffer(isAccepted)),
  );
  return (
    isVisible && (
      <Card style={styles.card}>
        <ListRow
          leading={<IconTile icon={BellRing} />}
          title={t('offer.title')}
          subtitle={t('offer.message')}
          style={styles.row}
        />
        {answer.error && (
          <Banner tone="negative" message={t('common:errors.actionFailed')} />
        )}
        <ButtonRow>
          <Button
            label={t('common:actions.notNow')}
            variant="plain"
            size="small"
            onPress={() => answer.run(false)}
          />
          <Button
            label={t('offer.accept')}
            variant="tonal"
            size="small"
            onPress={() => answer.run(true)}
          />
        </ButtonRow>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
