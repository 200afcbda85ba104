import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {renderScreen} from '../../../test/support/renderScreen';
import {StatementsScreen} from './StatementsScreen';

const STATEMENT = {
  id: 'import-1',
  accountName: 'Joint account',
  fileName: 'joint.csv',
  startDate: '2024-11-01',
  endDate: '2025-01-31',
  transactionCount: 120,
};

it('deletes a statement after confirmation', async () => {
  const {routes, listRequests} = mockApi({
    'GET /statements': {items: [STATEMENT], nextCursor: null},
    'DELETE /statements/import-1': null,
  });
  const {user} = await renderScreen(StatementsScreen);
  await user.press(await screen.findByLabelText('Delete joint.csv'));
  routes['GET /statements'] = {items: [], nextCursor: null};

  await user.press(screen.getByText('Delete statement'));

  expect(await screen.findByText('No statements yet')).toBeVisible();
  expect(listRequests('DELETE /statements/import-1')).toHaveLength(1);
});
