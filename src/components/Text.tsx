import { Children, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName } from '../theme/colors';
import { useFontScale } from '../theme/fontScale';
import { useTheme } from '../theme/ThemeProvider';
import {
  getFontStyle,
  getThaiFontFamily,
  type TextVariant,
} from '../theme/typography';

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Sets its content in the font for that content's script, whatever the interface language. */
export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const fontScale = useFontScale(maxFontSizeMultiplier);
  const text = Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');
  return (
    <NativeText
      {...textProps}
      // Android scales `lineHeight` and `fontSize` by different factors, which cuts Thai marks.
      allowFontScaling={false}
      style={[
        getFontStyle(variant, text, fontScale),
        { color: colors[color], textAlign: align },
        style,
      ]}
    >
      {text.includes('฿') ? applyBahtFont(children, variant) : children}
    </NativeText>
  );
}

/** Sets each ฿ in the Thai font, because the Latin fonts lack the glyph. */
function applyBahtFont(children: ReactNode, variant: TextVariant): ReactNode {
  const style = { fontFamily: getThaiFontFamily(variant), letterSpacing: 0 };
  return Children.map(children, child =>
    typeof child === 'string'
      ? child.split(/(฿)/).map((part, index) =>
          part === '฿' ? (
            <NativeText key={index} style={style}>
              {part}
            </NativeText>
          ) : (
            part
          ),
        )
      : child,
  );
}
