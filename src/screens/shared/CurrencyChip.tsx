import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type ChipVariant } from '../../components/Chip';
import { useSheet } from '../../components/sheets/useSheet';
import { type CurrencyInputProps, CurrencySheet } from './CurrencySheet';

interface CurrencyChipProps extends CurrencyInputProps {
  variant?: ChipVariant;
}

export function CurrencyChip({
  currency,
  variant,
  onChange,
}: CurrencyChipProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Chip
        label={currency}
        fieldLabel={t('fields.currency')}
        variant={variant}
        hasChevron
        onPress={sheet.open}
      />
      <CurrencySheet {...sheet.props} currency={currency} onChange={onChange} />
    </>
  );
}
