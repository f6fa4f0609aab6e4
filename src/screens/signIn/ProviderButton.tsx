import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { IdentityProvider } from '../../services/auth';
import { PROVIDER_BUTTON_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { ProviderMark } from './ProviderMark';

interface ProviderButtonProps {
  provider: IdentityProvider;
  /** The provider whose sign-in is running, which disables every button. */
  pendingProvider: IdentityProvider | null;
  onPress(provider: IdentityProvider): void;
}

export function ProviderButton({
  provider,
  pendingProvider,
  onPress,
}: ProviderButtonProps): ReactNode {
  const { t } = useTranslation('signIn');
  const colors = PROVIDER_BUTTON_COLORS[provider][useTheme().scheme];
  const label = t(`providers.${provider}`);
  const isLoading = pendingProvider === provider;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={pendingProvider !== null}
      onPress={() => onPress(provider)}
    >
      <Row
        justify="center"
        style={[
          styles.button,
          { backgroundColor: colors.background, borderColor: colors.border },
        ]}
      >
        {isLoading ? (
          <ActivityIndicator color={colors.text} />
        ) : (
          <ProviderMark provider={provider} color={colors.text} />
        )}
        <Text
          variant="button"
          align="center"
          style={[styles.label, { color: colors.text }]}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
