import axe from 'axe-core';

const ALL_IMPACTS = ['minor', 'moderate', 'serious', 'critical'];

/** Returns axe-core's violations with one of `impacts`, each as its rule and elements. */
export async function listAccessibilityViolations(page, impacts = ALL_IMPACTS) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(async () => {
    // Frames hold other companies' pages.
    const results = await window.axe.run({
      iframes: false,
      resultTypes: ['violations'],
    });
    return results.violations;
  });
  return violations
    .filter(({impact}) => impacts.includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes.map(node => node.html).join(', ')}`);
}
