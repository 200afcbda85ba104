// Steps through the demo bank's pages, for Chromium tests and screenshots.

/** Presses the button called `name`, and returns the new tab that shows the consent page. */
export async function openConsentTab(page, name) {
  const tabPromise = page.context().waitForEvent('page');
  await page.getByRole('button', {name}).click();
  return tabPromise;
}

/** Answers the consent page, after which the same tab loads the app. */
export async function answerConsentPage(tab, name) {
  await tab.getByRole('button', {name}).click();
  await tab.getByRole('link', {name: 'Open Tuppence'}).click();
}
