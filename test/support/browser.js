// Playwright's `test`, extended to fail on console warnings, and helpers for the preview.
import {expect, test as baseTest} from '@playwright/test';

import {listEmails} from './stack';

/** Logged by Chromium for an error status, and by libraries that run on react-native-web. */
const IGNORED_LOG_PATTERN =
  /Failed to load resource|WebSocket connection to|pointerEvents is deprecated|Reduced motion setting|`useNativeDriver` is not supported/;

export {expect};

export const test = baseTest.extend({
  async page({page}, runTest) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack || error.message));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !IGNORED_LOG_PATTERN.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export function openLink(page, path) {
  return page.evaluate(
    value => window.preview.device.links.simulateLink(value),
    path,
  );
}

/** Loads the preview with a phone's insets, signed in as `session` and at the link `path` if given. */
export async function openApp(page, {session, path} = {}) {
  await page.addInitScript(() => {
    window.name ||= 'phone';
  });
  await page.goto('/');
  await expect(
    page.getByRole('button', {name: 'Email me a sign-in link'}),
  ).toBeVisible({timeout: 90_000});
  if (path) {
    await openLink(page, path);
  }
  if (session) {
    await page.evaluate(value => window.preview.startSession(value), session);
  }
}

/** Waits for a message to `recipient` whose text matches `pattern`, and returns the match. */
export async function waitForEmailText(recipient, pattern) {
  async function findText() {
    const emails = await listEmails(recipient);
    return emails.map(email => pattern.exec(email.text)?.[0]).findLast(Boolean);
  }
  await expect.poll(findText).toBeDefined();
  return findText();
}
