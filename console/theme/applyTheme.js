import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from '../../src/theme';

function setVariables(prefix, tokens, formatValue) {
  for (const [name, value] of Object.entries(tokens)) {
    const suffix = name.replace(/[A-Z]/g, '-$&').toLowerCase();
    document.documentElement.style.setProperty(
      `--${prefix}-${suffix}`,
      formatValue(value),
    );
  }
}

function formatPixels(value) {
  return `${value}px`;
}

function formatFont({fontSize, lineHeight, fontFamily}) {
  return `${fontSize}px/${lineHeight}px ${fontFamily}, sans-serif`;
}

/** Loads the app's fonts, and exposes its tokens as variables such as --color-text-muted. */
export function applyTheme() {
  for (const name of Object.values(fonts)) {
    const url = new URL(`../../assets/fonts/${name}.ttf`, import.meta.url);
    document.fonts.add(new FontFace(name, `url("${url}")`, {display: 'swap'}));
  }
  setVariables('color', colors, String);
  setVariables('space', spacing, formatPixels);
  setVariables('radius', radii, formatPixels);
  setVariables('size', sizes, formatPixels);
  setVariables('font', typography, formatFont);
  setVariables('tracking', typography, style =>
    formatPixels(style.letterSpacing),
  );
}
