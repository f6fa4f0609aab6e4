import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';

const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Touches pass through it, so the camera still focuses and zooms. */
export function FramingGuide(): ReactNode {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  return (
    <View style={styles.guide}>
      <View style={styles.frame}>
        {CORNER_POSITIONS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
      </View>
      <View style={styles.hint}>
        <Text variant="label" align="center">
          {t('capture.hint')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  guide: {
    flex: 1,
    gap: SPACING.md,
    marginTop: '10%',
    marginHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  frame: { flex: 1, marginHorizontal: SPACING.xl },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADIUS.card,
    borderColor: colors.accent,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.background,
  },
}));
