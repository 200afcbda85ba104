import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {
  buildTaskOffer,
  buildTaskWithDecision,
} from '../../../test/support/fixtures/tasks';
import {renderScreen} from '../../../test/support/renderScreen';
import {TaskDecisionBanner} from './TaskDecisionBanner';

it.each([
  ['a lower price', 'An offer is waiting for you', buildTaskOffer()],
  ['an exit fee', 'A task needs you', buildTaskOffer({kind: 'exit_fee'})],
  ['a question', 'A task needs you', null],
])('links to %s with "%s"', async (_description, expectedTitle, offer) => {
  mockApi({
    'GET /tasks': {items: [buildTaskWithDecision({offer})], nextCursor: null},
  });
  const {user} = await renderScreen(TaskDecisionBanner, {
    otherRoutes: ['TaskDetail'],
  });

  await user.press(await screen.findByText(expectedTitle));

  expect(screen.getByText('Opened TaskDetail')).toBeVisible();
});
