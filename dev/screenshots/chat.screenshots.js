import {expect, openApp, openLink, test} from '../../test/support/browser';
import {createAccount} from '../../test/support/stack';
import {
  captureAllSizes,
  captureScreen,
  failRequests,
  stallRequests,
} from './capture';

async function sendMessage(page, text, expectedText) {
  await page.getByRole('textbox', {name: 'Message'}).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
  await expect(page.getByText(expectedText ?? text).last()).toBeVisible();
}

test('chat', async ({page}) => {
  await openApp(page, {
    session: await createAccount('taste_test_completed'),
    path: 'chat',
  });
  await expect(page.getByText('What are you after?')).toBeVisible();
  await captureAllSizes(page, 'chat-empty');

  await sendMessage(
    page,
    'A bedside lamp for my sister, under £80. Nothing too shiny.',
    'Best match',
  );
  await captureAllSizes(page, 'chat');

  await sendMessage(page, 'In green', 'Go up to');
  await captureScreen(page, 'chat-no-match');

  await sendMessage(page, 'A kettle', 'six kettles');
  await captureScreen(page, 'chat-new-subject');

  await page.getByRole('button', {name: 'New chat'}).click();
  await sendMessage(page, 'Cancel my gym', 'Open Savings');
  await sendMessage(page, 'I need a present for Dad', 'What are they into?');
  await captureScreen(page, 'chat-question');

  await page
    .getByRole('textbox', {name: 'Message'})
    .fill('He likes all sorts of things. '.repeat(70));
  await captureScreen(page, 'chat-invalid');
});

test('chat with a hidden product', async ({page}) => {
  await openApp(page, {session: await createAccount(), path: 'chat'});
  await sendMessage(page, 'A kettle', 'Best match');

  await page.getByText('Best match').click();
  await page.getByRole('button', {name: 'Not for me'}).click();
  await page.getByRole('button', {name: 'Hide this product'}).click();
  await expect(page.getByText('You hid this one')).toBeVisible();
  await captureAllSizes(page, 'chat-hidden-product');
});

test('chat sheets', async ({page}) => {
  await openApp(page, {
    session: await createAccount(),
    path: 'chat?isGift=true',
  });
  await page
    .getByLabel('A little about them')
    .fill('My mum. Loves gardening and anything green.');
  await captureScreen(page, 'chat-gift');

  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Find a gift'})
    .click();
  await expect(page.getByText('gift ideas')).toBeVisible();
  await captureScreen(page, 'chat-gift-ideas');

  await page.getByRole('button', {name: 'Budget'}).click();
  await page.getByRole('button', {name: 'Set budget'}).click();
  await captureScreen(page, 'chat-budget-invalid');
});

test('chat delivery', async ({page, context}) => {
  await openApp(page, {session: await createAccount(), path: 'chat'});
  await expect(page.getByText('What are you after?')).toBeVisible();
  await context.setOffline(true);
  await sendMessage(page, 'A teapot under £40');
  await sendMessage(page, 'In blue');
  await captureScreen(page, 'chat-offline');

  await failRequests(page, '/conversations');
  await context.setOffline(false);
  const retryButton = page.getByRole('button', {name: 'Retry'}).first();
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'chat-failed');

  await stallRequests(page, '/conversations');
  await retryButton.click();
  await captureScreen(page, 'chat-submitting');
});

test('chat history', async ({page}) => {
  await openApp(page, {
    session: await createAccount('lived_in'),
    path: 'chats',
  });
  const deleteButton = page.getByRole('button', {name: /^Delete Bedside lamp/});
  await expect(deleteButton).toBeVisible();
  await captureScreen(page, 'chat-history');

  await deleteButton.click();
  await captureScreen(page, 'chat-history-delete');
  await page.getByRole('button', {name: 'Keep it'}).click();

  await stallRequests(page, '/conversations/');
  await page.getByRole('button', {name: /Bedside lamp.*Yesterday/}).click();
  await captureScreen(page, 'chat-loading');

  await failRequests(page, '/conversations/');
  await openLink(page, 'chat?conversationId=unknown');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureScreen(page, 'chat-error');
});

test('empty chat history', async ({page}) => {
  await openApp(page, {session: await createAccount(), path: 'chats'});
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureScreen(page, 'chat-history-empty');
});
