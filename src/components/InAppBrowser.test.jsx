import {fireEventAsync, screen} from '@testing-library/react-native';

import {renderScreen} from '../../test/support/renderScreen';
import {InAppBrowser} from './InAppBrowser';

const CART_URL = 'https://shop.example/cart/1:1';

function renderBrowser(url = CART_URL) {
  return renderScreen(() => <InAppBrowser url={url} onClose={jest.fn()} />);
}

function navigateTo(url) {
  return fireEventAsync(
    screen.getByTestId('web-view'),
    'navigationStateChange',
    {url, loading: false},
  );
}

it('shows the domain of the current page', async () => {
  await renderBrowser();

  await navigateTo('https://pay.example/card');

  expect(screen.getByText('pay.example')).toBeVisible();
});

it('opens the initial URL in the browser', async () => {
  const {device, user} = await renderBrowser();
  await navigateTo('https://shop.example/checkout');

  await user.press(screen.getByRole('button', {name: 'Open in browser'}));

  expect(device.links.openedUrls).toEqual([CART_URL]);
});

it('does not load an initial URL of another scheme', async () => {
  await renderBrowser('file:///receipt.html');

  expect(screen.queryByTestId('web-view')).toBeNull();
  expect(screen.getByText('We can’t open this link')).toBeVisible();
});

it('blocks navigation to another scheme', async () => {
  await renderBrowser();

  const {onShouldStartLoadWithRequest} = screen.getByTestId('web-view').props;

  expect(onShouldStartLoadWithRequest({url: 'shop-app://cart'})).toBe(false);
  expect(onShouldStartLoadWithRequest({url: CART_URL})).toBe(true);
});

it('loads the page again on Retry', async () => {
  const {user} = await renderBrowser();
  await fireEventAsync(screen.getByTestId('web-view'), 'error');

  await user.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByTestId('web-view')).toHaveProp('source', {uri: CART_URL});
});
