import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { FREE_MONTH_COUNT } from '../../../domain/spending/spendingChart';
import type { StackNavigation } from '../../../navigation/routes';
import { SPACING } from '../../../theme/metrics';

/** Explains why the free plan's chart has no bar for the selected month. */
export function ChartLimitBanner(): ReactNode {
  const { t } = useTranslation('spending');
  const navigation = useNavigation<StackNavigation>();
  return (
    <View style={styles.frame}>
      <Banner
        icon={Sparkles}
        title={t('chart.limitTitle', { monthCount: FREE_MONTH_COUNT })}
        message={t('chart.limitMessage')}
        onPress={() => navigation.navigate('Premium', { reason: 'history' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { marginTop: SPACING.md } });
