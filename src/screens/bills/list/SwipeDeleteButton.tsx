import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';

/** Moves the row's icon out of view, and leaves its text whole. */
const BUTTON_WIDTH = 62;

interface SwipeDeleteButtonProps {
  /** The row's horizontal offset: 0 at rest, negative when swiped. */
  translation: SharedValue<number>;
  onPress(): void;
}

/** Slides in beside the row. Lying under it, its red would show along the card's rounded corners. */
export function SwipeDeleteButton({
  translation,
  onPress,
}: SwipeDeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get() + BUTTON_WIDTH }],
  }));
  return (
    <Animated.View aria-hidden style={positionStyle}>
      <Touchable tabIndex={-1} onPress={onPress} style={styles.button}>
        <Icon icon={Trash} color="onNegativeFill" />
        <Text
          variant="captionStrong"
          color="onNegativeFill"
          maxFontSizeMultiplier={1.3}
        >
          {t('actions.delete')}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: BUTTON_WIDTH,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.negativeFill,
  },
}));
