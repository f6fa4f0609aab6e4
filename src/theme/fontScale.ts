import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The largest multiple of its size that the system setting gives text. */
const MAX_FONT_SCALE = 2;

/** iOS's accessibility sizes and Android's three largest sizes reach this. */
const EXTRA_LARGE_FONT_SCALE = 1.5;
/** The narrowest window that a fixed panel fits at the default text size. */
const MIN_PANEL_WIDTH = 300;

export const FontScaleContext = createContext(1);

/** Returns the system's text size as a multiplier, up to `maxScale`. */
export function useFontScale(maxScale?: number | null): number {
  return Math.min(useContext(FontScaleContext), maxScale ?? MAX_FONT_SCALE);
}

/** Returns whether a row's columns must stack, because side by side they would break words. */
export function useIsTextExtraLarge(): boolean {
  return useFontScale() >= EXTRA_LARGE_FONT_SCALE;
}

/** Returns the multiplier for a panel that does not scroll. At a larger one it would cover the content. */
export function usePanelFontScale(): number {
  return useFontScale(
    Math.max(1, useWindowDimensions().width / MIN_PANEL_WIDTH),
  );
}
