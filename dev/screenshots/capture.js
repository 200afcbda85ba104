// Helpers for the *.screenshots.js files, which write to the ignored screenshots/ directory.
import {listAccessibilityViolations} from '../../test/support/accessibility';
import {expect} from '../../test/support/browser';
import {urls} from '../scripts/addresses';
import {setFontScale} from './fontScale';

const SMALL_PHONE = {width: 320, height: 568};
const LAYOUT_DELAY_MS = 400;
const LARGE_FONT_SCALE = 2;

/** Also fails the test, at its end, if axe-core finds anything serious. */
export async function captureScreen(page, name) {
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({path: `screenshots/${name}.png`});
  expect
    .soft(
      await listAccessibilityViolations(page, ['serious', 'critical']),
      name,
    )
    .toEqual([]);
}

/** Captures `<name>-large-text`, at 200% text size. */
async function captureLargeText(page, name) {
  await setFontScale(page, LARGE_FONT_SCALE);
  await captureScreen(page, `${name}-large-text`);
  await setFontScale(page, 1);
}

/** Captures at the configured size, as `<name>-small` on a small phone, and with large text. */
export async function captureAllSizes(page, name) {
  const viewport = page.viewportSize();
  await captureScreen(page, name);
  await page.setViewportSize(SMALL_PHONE);
  await captureScreen(page, `${name}-small`);
  await page.setViewportSize(viewport);
  await captureLargeText(page, name);
}

function matchApiPath(path) {
  return url => url.origin === urls.api && url.pathname.startsWith(path);
}

/** Leaves requests under `path` pending, for a loading or submitting state. */
export function stallRequests(page, path) {
  return page.route(matchApiPath(path), () => {});
}

/** Answers requests under `path` with an API error. */
export function failRequests(
  page,
  path,
  status = 500,
  code = 'internal_error',
) {
  return page.route(matchApiPath(path), route =>
    route.fulfill({
      status,
      json: {code, detail: code},
      headers: {'Access-Control-Allow-Origin': '*'},
    }),
  );
}

export async function captureWithText(
  page,
  text,
  name,
  capture = captureScreen,
) {
  await expect(page.getByText(text).first()).toBeVisible();
  await capture(page, name);
}

export function stubResponse(page, path, json) {
  return page.route(`${urls.api}${path}*`, route =>
    route.fulfill({json, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
}
