import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../theme/ThemeProvider';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;
/** Below this width, three tiles in a row leave no room for a name. */
const THREE_COLUMN_WIDTH = 300;

interface SplitLayout {
  isNarrow: boolean;
  isShort: boolean;
  /** Of the people panel's grid. */
  columnCount: number;
}

/** Large system text counts as a proportionally smaller window. */
export function useSplitLayout(): SplitLayout {
  const { width, height } = useWindowDimensions();
  const scale = Math.max(1, useFontScale());
  return {
    isNarrow: width / scale < NARROW_WIDTH,
    isShort: height / scale < SHORT_HEIGHT,
    columnCount: width / scale < THREE_COLUMN_WIDTH ? 2 : 3,
  };
}
