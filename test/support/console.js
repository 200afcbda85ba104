// Helpers for the operator console, in Chromium tests and screenshots.
import {urls} from '../../dev/scripts/addresses';
import {expect} from './browser';
import {callApi, createAccount} from './stack';

/** For `test.use`. */
export const CONSOLE_OPTIONS = {
  baseURL: urls.console,
  viewport: {width: 1360, height: 860},
};

/** Opens `path` as the demo operator. */
export async function openConsole(page, path) {
  await page.goto(path);
  await page.getByRole('button', {name: 'Demo: sign in as Olivia'}).click();
  await expect(page.getByRole('navigation')).toBeVisible();
}

/** Returns a new customer's session, and the task that `scenario` gave them. */
export async function createTask(scenario) {
  const session = await createAccount('saved_card', scenario);
  const {items} = await callApi('GET /tasks', {session});
  return {session, task: items[0]};
}

/** Opens a new customer's task, with the queue narrowed to it. */
export async function openTask(page, scenario) {
  const {session, task} = await createTask(scenario);
  await openConsole(page, `/queue/${task.id}?search=${task.reference}`);
  await expect(page.getByRole('list', {name: 'Timeline'})).toBeVisible();
  return {session, task};
}

export function openSection(page, name) {
  return page.getByRole('navigation').getByRole('link', {name}).click();
}
