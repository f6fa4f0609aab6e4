import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface StatusContent {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
}

interface StatusMessageProps extends StatusContent {
  style?: StyleProp<ViewStyle>;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** A centred icon, title and explanation: an error, a question or a search without results. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  style,
  children,
}: StatusMessageProps): ReactNode {
  return (
    <View style={[styles.status, style]}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} size="large" />
        <Text
          role="heading"
          variant="title"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.md },
  summary: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  title: { marginTop: SPACING.xs },
});
