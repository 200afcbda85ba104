/** Each name is the font's PostScript name (iOS) and its file name (Android). */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return {fontFamily, fontSize, lineHeight, letterSpacing};
}

export const typography = {
  display: createTextStyle(fonts.bold, 32, 36, -1),
  title: createTextStyle(fonts.bold, 26, 32, -0.7),
  titleSmall: createTextStyle(fonts.bold, 22, 28, -0.5),
  heading: createTextStyle(fonts.bold, 19, 24, -0.4),
  subheading: createTextStyle(fonts.semiBold, 16, 22, -0.2),
  bodyLarge: createTextStyle(fonts.regular, 16, 23),
  body: createTextStyle(fonts.regular, 14, 20),
  label: createTextStyle(fonts.semiBold, 14, 20),
  caption: createTextStyle(fonts.regular, 12, 16),
  overline: {
    ...createTextStyle(fonts.semiBold, 11, 16, 0.6),
    textTransform: 'uppercase',
  },
};

export const MAX_FONT_SCALE = 2;

/** Text that is already large grows less, as it does in the system's own apps. */
export const maxFontScales = {
  display: 1.4,
  title: 1.5,
  titleSmall: 1.7,
  heading: 1.8,
};
