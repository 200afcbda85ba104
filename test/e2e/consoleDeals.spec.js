// Every deal here has expired, so that it cannot appear in another test's comparison.
import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';

import {listAccessibilityViolations} from '../support/accessibility';
import {expect, test} from '../support/browser';
import {CONSOLE_OPTIONS, openConsole} from '../support/console';
import {pressButton} from '../support/journeys';

test.use(CONSOLE_OPTIONS);

/** Opens the Deals page narrowed to a new provider name, and returns that name. */
async function openDeals(page) {
  const providerName = `Provider ${randomUUID()}`;
  await openConsole(page, '/deals');
  await page.getByLabel('Search deals').fill(providerName);
  await expect(page.getByText('No deals match')).toBeVisible();
  return providerName;
}

test('an operator adds, edits and deletes a deal', async ({page}) => {
  const providerName = await openDeals(page);
  const dialog = page.getByRole('dialog');

  await pressButton(page, 'Add a deal');
  await dialog.getByLabel('Provider').fill(providerName);
  await dialog.getByLabel('Plan').fill('SIM only');
  await dialog.getByLabel('Sector').selectOption('mobile');
  await dialog.getByLabel('Unlimited data').check();
  await dialog.getByLabel('Monthly price').fill('19');
  await dialog.getByLabel('Minimum term').fill('12');
  await dialog.getByLabel('Last day on sale').fill('2026-01-31');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await pressButton(dialog, 'Save deal');
  await expect(page.getByRole('table')).toContainText('Unlimited data');

  await pressButton(page, /^Edit/);
  await dialog.getByLabel('Set-up cost').fill('6');
  await pressButton(dialog, 'Save deal');
  await expect(page.getByRole('table')).toContainText('£19.50');

  await pressButton(page, /^Delete/);
  await pressButton(dialog, 'Delete deal');
  await expect(page.getByText('No deals match')).toBeVisible();
});

test('an import names its invalid line, and adds nothing when repeated', async ({
  page,
}) => {
  const providerName = await openDeals(page);
  const lines = [
    'Provider;Plan;Sector;Price;Term;Set-up;Rise;Expires',
    `${providerName};Anytime;Gym;£22,99;12;;;31/01/2026`,
    `${providerName};Off-peak;Gym;;12;;;31/01/2026`,
  ];
  const file = {
    name: 'deals.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };

  await pressButton(page, 'Import CSV');
  await page.getByLabel('Deals file').setInputFiles(file);
  await expect(page.getByText('Line 3: monthly price is empty')).toBeVisible();
  await page.getByLabel('Deals file').setInputFiles(file);
  await expect(page.getByText('0 added, 0 updated, 1 unchanged')).toBeVisible();

  await pressButton(page, 'Close');
  await expect(page.getByRole('table')).toContainText('£22.99');
});
