import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconSource } from './Icon';
import { Row } from './layout/Row';
import { Text } from './Text';
import { type TextAction, TextButton } from './TextButton';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS = {
  primary: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  negative: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  /** A `negative` banner is announced to screen readers. */
  tone?: Tone;
  icon?: IconSource;
  /** A button at the trailing edge. */
  action?: TextAction;
  /** Makes the whole banner a button, as an alternative to `action`. */
  onPress?(): void;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
  onPress,
}: BannerProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  useAnnouncement(tone === 'negative' ? message : null);
  const banner = (
    <Row style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="note" color={tone}>
          {message}
        </Text>
      </View>
      {action && <TextButton {...action} color={tone} />}
      {onPress && <Icon icon={ChevronRight} size={18} color={tone} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{banner}</Touchable> : banner;
}

const styles = StyleSheet.create({
  banner: { columnGap: 10, paddingHorizontal: 14, borderRadius: RADIUS.banner },
  text: { flex: 1, paddingVertical: SPACING.md },
});
