import {screen} from '@testing-library/react-native';

import {failToConnect, mockApi} from '../../../test/support/fakeApi';
import {buildSavings} from '../../../test/support/fixtures/tasks';
import {renderScreen} from '../../../test/support/renderScreen';
import {SavingsBreakdownScreen} from './SavingsBreakdownScreen';

function renderBreakdown(overrides) {
  const savings = buildSavings(overrides);
  mockApi({
    'GET /savings': savings,
    'GET /savings/items': {items: savings.items, nextCursor: null},
  });
  return renderScreen(SavingsBreakdownScreen);
}

it('shows the months counted and the fee of each saving', async () => {
  await renderBreakdown();

  expect(await screen.findByText('Lower price · 3 months')).toBeVisible();
  expect(screen.getByText('£33.00, less our £2.75 fee')).toBeVisible();
});

it('loads the next page', async () => {
  const savings = buildSavings();
  const olderSaving = {...savings.items[0], taskId: 'task-0', monthCount: 9};
  mockApi({
    'GET /savings': savings,
    'GET /savings/items': ({query}) =>
      query.cursor
        ? {items: [olderSaving], nextCursor: null}
        : {items: savings.items, nextCursor: 'page-2'},
  });
  const {user} = await renderScreen(SavingsBreakdownScreen);

  await user.press(await screen.findByRole('button', {name: 'Show more'}));

  expect(await screen.findByText('Lower price · 9 months')).toBeVisible();
});

it('lists the savings that came with the totals when no page loads', async () => {
  mockApi({
    'GET /savings': buildSavings(),
    'GET /savings/items': failToConnect,
  });

  await renderScreen(SavingsBreakdownScreen);

  expect(await screen.findByText('Lower price · 3 months')).toBeVisible();
});

it('explains a total of zero when the fees exceed the savings', async () => {
  await renderBreakdown({totalPence: 0, savedPence: 0, feesPence: 275});

  expect(await screen.findByText(/starts to grow once/)).toBeVisible();
});

it('offers a new task when nothing is saved', async () => {
  await renderBreakdown({items: []});

  expect(
    await screen.findByRole('button', {name: 'Start a task'}),
  ).toBeVisible();
});
