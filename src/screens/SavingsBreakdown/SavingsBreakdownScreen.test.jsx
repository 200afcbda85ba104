import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {buildSavings} from '../../../test/support/fixtures/tasks';
import {renderScreen} from '../../../test/support/renderScreen';
import {SavingsBreakdownScreen} from './SavingsBreakdownScreen';

function renderBreakdown(overrides) {
  mockApi({'GET /savings': buildSavings(overrides)});
  return renderScreen(SavingsBreakdownScreen);
}

it('shows the months counted and the fee of each saving', async () => {
  await renderBreakdown();

  expect(await screen.findByText('Lower price · 3 months')).toBeVisible();
  expect(screen.getByText('£33.00, less our £2.75 fee')).toBeVisible();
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
