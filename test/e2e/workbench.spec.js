import {expect, test} from '../support/browser';

test.use({viewport: {width: 1280, height: 900}});

test('a demo login works before the phone frame has loaded', async ({page}) => {
  await page.goto('/', {waitUntil: 'commit'});

  await page.getByRole('button', {name: /Sam, a regular/}).click();

  await expect(
    page.frameLocator('iframe').getByText('Your Friday picks'),
  ).toBeVisible();
});
