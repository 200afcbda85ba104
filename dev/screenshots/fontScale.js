// Simulates a phone's text size setting, which react-native-web does not implement.

/** Runs in the page. Scales each text and field, up to the limit that its props set. */
function scaleTextElements(fontScale) {
  function getMaxFontScale(element) {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber'),
    );
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const {allowFontScaling, maxFontSizeMultiplier} =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  document.adoptedStyleSheets = [];
  const styleSheet = new window.CSSStyleSheet();
  document
    .querySelectorAll('[dir="auto"], span, input, textarea')
    .forEach((element, index) => {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      const {fontSize, lineHeight} = window.getComputedStyle(element);
      element.dataset.textIndex = index;
      styleSheet.insertRule(`[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`);
    });
  document.adoptedStyleSheets = fontScale === 1 ? [] : [styleSheet];
}

/** Scales the text that is on screen now. Text that mounts later needs another call. */
export async function setFontScale(page, fontScale) {
  const viewport = page.viewportSize();
  await page.evaluate(
    value => window.preview.simulateFontScale(value),
    fontScale,
  );
  for (const height of [viewport.height + 1, viewport.height]) {
    await page.setViewportSize({...viewport, height});
    await page.evaluate(() => new Promise(window.requestAnimationFrame));
  }
  await page.evaluate(scaleTextElements, fontScale);
}
