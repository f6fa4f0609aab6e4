import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../../components/sheets/useSheet';
import { useAppSelector } from '../../../store/hooks';
import { selectPreferences } from '../../../store/preferences/preferenceSelectors';
import { saveDefaultCurrency } from '../../../store/preferences/preferenceThunks';
import { CurrencySheet } from '../../shared/CurrencySheet';
import { SettingsRow } from './SettingsRow';
import { useSettingSaver } from './useSettingSaver';

export function DefaultCurrencyRow(): ReactNode {
  const { t } = useTranslation('settings');
  const saveSetting = useSettingSaver();
  const sheet = useSheet();
  const { defaultCurrency } = useAppSelector(selectPreferences);
  return (
    <>
      <SettingsRow
        icon={Coins}
        title={t('defaultCurrency')}
        trailing={defaultCurrency}
        onPress={sheet.open}
      />
      <CurrencySheet
        {...sheet.props}
        currency={defaultCurrency}
        onChange={currency => saveSetting(saveDefaultCurrency(currency))}
      />
    </>
  );
}
