import {Text as NativeText} from 'react-native';

import {
  colors,
  fonts,
  MAX_FONT_SCALE,
  maxFontScales,
  typography,
} from '../theme';

/** `variant`, `color` and `weight` are keys of the theme's typography, colors and fonts. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fonts[weight]},
        style,
      ]}
      {...props}
    />
  );
}
