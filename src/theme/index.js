export {colors, tones} from './colors';
export {radii, sizes, spacing} from './spacing';
export {fonts, MAX_FONT_SCALE, maxFontScales, typography} from './typography';
