import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconSource } from './Icon';
import { Row } from './layout/Row';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({
  label,
  tone = 'primary',
  icon,
}: BadgeProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={14} color={tone} />}
      <Text variant="smallStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    flexShrink: 1,
    paddingHorizontal: 9,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
