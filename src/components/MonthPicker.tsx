import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../domain/dateFormat';
import { shiftMonth } from '../domain/dates';
import { useLanguage } from '../i18n/useLanguage';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Row } from './layout/Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface MonthPickerProps {
  /** `YYYY-MM`, as are the bounds. */
  month: string;
  minMonth?: string;
  maxMonth?: string;
  onChange(month: string): void;
}

export function MonthPicker({
  month,
  minMonth,
  maxMonth,
  onChange,
}: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const label = formatDate(month, language, 'monthYear');
  const [wasPressed, setWasPressed] = useState(false);
  useAnnouncement(wasPressed ? label : null);

  function changeMonth(offset: number): void {
    setWasPressed(true);
    onChange(shiftMonth(month, offset));
  }

  return (
    <Row style={styles.picker}>
      <IconButton
        icon={ChevronLeft}
        label={t('dates.previousMonth')}
        variant="plain"
        isDisabled={minMonth !== undefined && month <= minMonth}
        onPress={() => changeMonth(-1)}
      />
      <Text variant="bodyStrong" align="center" style={styles.month}>
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('dates.nextMonth')}
        variant="plain"
        isDisabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => changeMonth(1)}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  picker: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  month: { flex: 1 },
}));
