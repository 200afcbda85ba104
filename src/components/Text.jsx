import {Text as NativeText} from 'react-native';

import {colors, fonts, typography} from '../theme';

const MAX_FONT_SCALE = 2;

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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
