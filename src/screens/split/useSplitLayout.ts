import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../theme/fontScale';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;

interface SplitLayout {
  isNarrow: boolean;
  isShort: boolean;
}

/** Large system text counts as a proportionally smaller window. */
export function useSplitLayout(): SplitLayout {
  const { width, height } = useWindowDimensions();
  const scale = Math.max(1, useFontScale());
  return {
    isNarrow: width / scale < NARROW_WIDTH,
    isShort: height / scale < SHORT_HEIGHT,
  };
}
