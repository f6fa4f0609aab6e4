import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../domain/dateFormat';
import { toLocalDate } from '../../domain/dates';
import { FREE_SCAN_COUNT } from '../../domain/limits';
import { useLanguage } from '../../i18n/useLanguage';
import type { StackNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsPremium,
  selectRemainingScanCount,
} from '../../store/premium/premiumSelectors';
import { selectIsSignedIn } from '../../store/session/sessionSlice';
import { createStyleHook } from '../../theme/createStyleHook';
import { useFontScale } from '../../theme/fontScale';
import { RADIUS, SPACING } from '../../theme/metrics';

/** Below this window width, at a font scale of 1, the logo would wrap the title. */
const MIN_WIDTH_FOR_LOGO = 360;

export function PremiumCard(): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const language = useLanguage();
  const navigation = useNavigation<StackNavigation>();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isPremium = useAppSelector(selectIsPremium);
  const remainingCount = useAppSelector(selectRemainingScanCount);
  const expiresAt = useAppSelector(
    state => state.accountValues.entitlement?.expiresAt,
  );

  function getSubtitle(): string {
    if (isPremium && expiresAt) {
      return t('premium.active', {
        date: formatDate(toLocalDate(expiresAt), language),
      });
    }
    return isSignedIn
      ? t('premium.scansLeft', { remainingCount, limit: FREE_SCAN_COUNT })
      : t('premium.benefits');
  }

  return (
    <Touchable onPress={() => navigation.navigate('Premium')}>
      <SummaryCard hasMark={false} style={styles.card}>
        {width / fontScale >= MIN_WIDTH_FOR_LOGO && (
          <Logo size={36} color="onSummaryCard" />
        )}
        <View style={styles.titles}>
          <Text variant="heading" color="onSummaryCard">
            {t('premium.title')}
          </Text>
          <Text variant="caption" color="onSummaryCardVariant">
            {getSubtitle()}
          </Text>
        </View>
        <View style={[styles.action, isPremium && styles.subscriberAction]}>
          <Text
            variant="label"
            color={isPremium ? 'onSummaryCard' : 'onAccent'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {t(isPremium ? 'premium.manage' : 'premium.seePlans')}
          </Text>
        </View>
      </SummaryCard>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  titles: { flex: 1 },
  action: {
    maxWidth: '35%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  subscriberAction: { backgroundColor: colors.summaryCardTrack },
}));
