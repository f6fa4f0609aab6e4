import CloudCheck from 'lucide-react-native/icons/cloud-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { ReceiptIllustration } from '../../components/ReceiptIllustration';
import { Text } from '../../components/Text';
import { FREE_SCAN_COUNT } from '../../domain/limits';
import type { SignInReason } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

interface SignInIntroProps {
  reason: SignInReason;
  isSessionExpired: boolean;
}

/** Why the user is asked to sign in, and what an account gives. */
export function SignInIntro({
  reason,
  isSessionExpired,
}: SignInIntroProps): ReactNode {
  const { t } = useTranslation('signIn');
  return (
    <>
      <ReceiptIllustration />
      <View style={styles.titles}>
        <Text role="heading" variant="largeTitle" align="center">
          {t(`titles.${reason}`)}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {t(isSessionExpired ? 'sessionExpired' : 'message')}
        </Text>
      </View>
      <ListCard>
        <ListRow
          leading={<IconTile icon={ScanLine} size="medium" />}
          title={t('benefits.scansTitle', { total: FREE_SCAN_COUNT })}
          subtitle={t('benefits.scansMessage')}
        />
        <ListRow
          leading={<IconTile icon={CloudCheck} size="medium" />}
          title={t('benefits.backupTitle')}
          subtitle={t('benefits.backupMessage')}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACING.sm, marginBottom: SPACING.md },
});
