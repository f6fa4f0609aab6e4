import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout/Row';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../theme/metrics';

const SLOW_SCAN_DELAY_MS = 8_000;

export function ScanProgress({ onCancel }: { onCancel(): void }): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const [isSlow, setIsSlow] = useState(false);
  useAnnouncement(t('scanning.title'));

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_SCAN_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Row gap="md" style={styles.status}>
        <Spinner size="large" />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t('scanning.title')}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t(isSlow ? 'scanning.slowMessage' : 'scanning.message')}
          </Text>
        </View>
      </Row>
      <Button
        label={t('common:actions.cancel')}
        variant="tonal"
        onPress={onCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  titles: { flex: 1 },
});
