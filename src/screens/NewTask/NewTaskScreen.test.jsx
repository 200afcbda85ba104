import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {renderScreen} from '../../../test/support/renderScreen';
import {NewTaskScreen} from './NewTaskScreen';

it.each([
  ['Add a bill', 'AddBill'],
  ['Type the details', 'TaskForm'],
])('passes the chosen type from "%s" to %s', async (label, name) => {
  const {user, openedRoutes} = await renderScreen(NewTaskScreen, {
    params: {type: 'cancellation'},
    otherRoutes: [name],
  });

  await user.press(await screen.findByText(label));

  expect(openedRoutes).toEqual([{name, params: {type: 'cancellation'}}]);
});

it('refuses a Jersey postcode before offering any type', async () => {
  mockApi({'GET /region': {isAvailable: false, postcode: 'JE2 3AB'}});
  await renderScreen(NewTaskScreen);

  expect(
    await screen.findByText('Not available for your region'),
  ).toBeVisible();
  expect(screen.queryByText('Lower a bill')).toBeNull();
});
