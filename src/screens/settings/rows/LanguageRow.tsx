import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { type Language, LANGUAGES } from '../../../domain/language';
import { useAppSelector } from '../../../store/hooks';
import { selectLanguage } from '../../../store/preferences/preferenceSelectors';
import { savePreferences } from '../../../store/preferences/preferenceThunks';
import { SettingsRow } from './SettingsRow';
import { useSettingSaver } from './useSettingSaver';

/** Never translated, so that a user can find their language from the other one. */
const LANGUAGE_NAMES: Record<Language, string> = { th: 'ไทย', en: 'English' };

export function LanguageRow(): ReactNode {
  const { t } = useTranslation('settings');
  const saveSetting = useSettingSaver();
  const sheet = useSheet();
  const currentLanguage = useAppSelector(selectLanguage);
  return (
    <>
      <SettingsRow
        icon={Languages}
        title={t('language')}
        trailing={LANGUAGE_NAMES[currentLanguage]}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('language')}
        options={LANGUAGES.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        selectedValue={currentLanguage}
        onSelect={language => saveSetting(savePreferences({ language }))}
      />
    </>
  );
}
