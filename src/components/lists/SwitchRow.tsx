import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/metrics';
import { useAnimatedNumber } from '../useAnimatedNumber';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'titleVariant' | 'subtitle' | 'leading' | 'style'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that is one switch: a press anywhere on it toggles the value. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const offset = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View
            style={[styles.thumb, isOn && styles.activeThumb, offsetStyle]}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ scheme, colors, shadows }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor:
      scheme === 'dark' ? colors.onSurfaceVariant : colors.surface,
    boxShadow: shadows.raised,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
