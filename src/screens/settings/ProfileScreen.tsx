import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { Footnote } from '../../components/lists/Footnote';
import { ListCard } from '../../components/lists/ListCard';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useSheet } from '../../components/sheets/useSheet';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferences/preferenceSelectors';
import { SPACING } from '../../theme/metrics';
import { AccountDetails } from './profile/AccountDetails';
import { DisplayNameSheet } from './profile/DisplayNameSheet';
import { ProfileAvatar } from './ProfileAvatar';
import { DefaultCurrencyRow } from './rows/DefaultCurrencyRow';
import { LanguageRow } from './rows/LanguageRow';
import { SettingsRow } from './rows/SettingsRow';

export function ProfileScreen({
  navigation,
}: StackScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation('settings');
  const nameSheet = useSheet();
  const { displayName } = useAppSelector(selectPreferences);
  return (
    <Screen>
      <Header title={t('profile.title')} onBack={navigation.goBack} />
      <ScreenScroll>
        <View style={styles.identity}>
          <ProfileAvatar size={80} />
          {displayName !== '' && (
            <Text variant="title" align="center">
              {displayName}
            </Text>
          )}
        </View>
        <ListCard>
          <SettingsRow
            icon={UserRound}
            title={t('profile.displayName')}
            subtitle={displayName || t('profile.noName')}
            onPress={nameSheet.open}
          />
          <LanguageRow />
          <DefaultCurrencyRow />
        </ListCard>
        <Footnote>{t('profile.currencyNote')}</Footnote>
        <SectionHeader title={t('profile.account')} />
        <AccountDetails />
      </ScreenScroll>
      <DisplayNameSheet key={nameSheet.key} {...nameSheet.props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
});
