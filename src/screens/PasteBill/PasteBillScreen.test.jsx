import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {buildBillRoutes} from '../../../test/support/fixtures/bills';
import {renderScreen} from '../../../test/support/renderScreen';
import {PasteBillScreen} from './PasteBillScreen';

async function submitText(text) {
  const fakeApi = mockApi(buildBillRoutes());
  const {user} = await renderScreen(PasteBillScreen, {
    params: {type: 'bill'},
    otherRoutes: ['BillReview'],
  });
  await user.paste(screen.getByLabelText('Text of your bill'), text);
  await user.press(screen.getByRole('button', {name: 'Read my bill'}));
  return fakeApi;
}

it('submits the pasted text and opens its review', async () => {
  const fakeApi = await submitText('You pay £42 a month.');

  await screen.findByText('Opened BillReview');
  const [request] = fakeApi.listRequests('POST /bills');
  expect(request.body).toEqual({text: 'You pay £42 a month.'});
});

it('names the limit for over-long text', async () => {
  await submitText('a'.repeat(20_001));

  expect(await screen.findByText(/over 20,000 characters/)).toBeOnTheScreen();
});
