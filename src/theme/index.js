export {colors, tones} from './colors';
export {radii, sizes, spacing} from './spacing';
export {fonts, typography} from './typography';
