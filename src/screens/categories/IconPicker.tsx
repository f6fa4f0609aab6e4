import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CATEGORY_ICON_NAMES,
  getCategoryIcon,
} from '../../components/categoryIcons';
import { Field } from '../../components/fields/Field';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/ServicesContext';
import { getCategoryColor } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const COLUMN_COUNT = 6;
const RING_WIDTH = 2;

interface IconPickerProps {
  selectedIcon: string;
  /** The category's colour, in which the selected icon is displayed. */
  colorIndex: number;
  onChange(icon: string): void;
}

export function IconPicker({
  selectedIcon,
  colorIndex,
  onChange,
}: IconPickerProps): ReactNode {
  const { t } = useTranslation('categories');
  const { colors } = useTheme();
  const { haptics } = useServices();
  const labels: Record<string, string> = t('icons', { returnObjects: true });
  const categoryColor = getCategoryColor(colorIndex);
  return (
    <Field label={t('icon')}>
      <View role="radiogroup" aria-label={t('icon')} style={styles.grid}>
        {CATEGORY_ICON_NAMES.map(icon => {
          const isSelected = icon === selectedIcon;
          const borderColor = isSelected ? categoryColor : colors.transparent;
          return (
            <Touchable
              key={icon}
              role="radio"
              aria-label={labels[icon]}
              aria-checked={isSelected}
              onPress={() => {
                haptics.trigger('selection');
                onChange(icon);
              }}
              style={styles.cell}
            >
              <View style={[styles.ring, { borderColor }]}>
                <IconTile
                  icon={getCategoryIcon(icon)}
                  size="medium"
                  customColor={
                    isSelected ? categoryColor : colors.onSurfaceVariant
                  }
                />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
  },
  cell: { width: `${Math.floor(100 / COLUMN_COUNT)}%`, alignItems: 'center' },
  ring: {
    padding: 1,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.field + RING_WIDTH + 1,
  },
});
