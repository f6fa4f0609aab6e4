import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileDown from 'lucide-react-native/icons/file-down';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/lists/ListRow';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

const BENEFITS = [
  { name: 'scans', icon: ScanLine },
  { name: 'budgets', icon: Wallet },
  { name: 'history', icon: ChartColumn },
  { name: 'export', icon: FileDown },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation('premium');
  return (
    <View>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} size="medium" />}
          title={t(`benefits.${name}`)}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});
