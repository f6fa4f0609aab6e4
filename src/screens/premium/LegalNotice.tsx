import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../theme/metrics';
import { useOpenLink } from '../shared/useOpenLink';

export function LegalNotice(): ReactNode {
  const { t } = useTranslation('premium');
  const openLink = useOpenLink();
  return (
    <View style={styles.notice}>
      <Row justify="center" gap="lg" canWrap>
        <TextButton label={t('terms')} onPress={() => openLink('terms')} />
        <TextButton label={t('privacy')} onPress={() => openLink('privacy')} />
      </Row>
      <Text variant="small" color="onSurfaceVariant" align="center">
        {t('storeTerms')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'flex-end', marginTop: -SPACING.sm },
});
