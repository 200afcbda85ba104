import {screen} from '@testing-library/react-native';

import {mockApi} from '../../../test/support/fakeApi';
import {
  buildBill,
  buildBillRoutes,
  buildUpload,
} from '../../../test/support/fixtures/bills';
import {buildProvider} from '../../../test/support/fixtures/providers';
import {renderScreen} from '../../../test/support/renderScreen';
import {BillReviewScreen} from './BillReviewScreen';

async function renderReview(overrides) {
  const fakeApi = mockApi(buildBillRoutes(buildBill(overrides)));
  const result = await renderScreen(BillReviewScreen, {
    params: {billId: 'bill-1', type: 'cancellation'},
    otherRoutes: ['TaskForm'],
  });
  return {...result, fakeApi};
}

function findButton(name) {
  return screen.findByRole('button', {name});
}

it('polls until the bill has been read', async () => {
  const {fakeApi} = await renderReview({status: 'pending'});
  await screen.findByText('Reading your bill…');

  fakeApi.routes['GET /bills/bill-1'] = buildBill();

  expect(await findButton('Monthly cost, £42.00')).toBeOnTheScreen();
});

it('passes the corrected fields and the file to the task', async () => {
  const {openedRoutes, user} = await renderReview();

  await user.press(await findButton(/^Monthly cost/));
  await user.paste(screen.getByLabelText('Monthly cost'), '39.50');
  await user.press(await findButton('Save'));
  await user.press(await findButton('Continue'));

  expect(openedRoutes[0].params).toMatchObject({
    type: 'cancellation',
    isReviewed: true,
    prefill: {
      costPence: 3950,
      accountNumber: 'BL-2048-7731',
      uploads: [buildUpload()],
    },
  });
});

it('marks a doubtful field until the user confirms it', async () => {
  const {user} = await renderReview({doubtfulFields: ['contract_end']});

  await user.press(await findButton('Contract end, Please check, 14 Nov 2026'));
  await user.press(await findButton('Save'));

  expect(await findButton('Contract end, 14 Nov 2026')).toBeOnTheScreen();
});

it('asks for a missing account number instead of continuing', async () => {
  const {openedRoutes, user} = await renderReview({accountNumber: null});

  await user.press(await findButton('Continue'));

  expect(screen.getByText('What’s your account number?')).toBeOnTheScreen();
  expect(openedRoutes).toEqual([]);
});

it('disables Continue for a provider outside the UK', async () => {
  await renderReview({provider: buildProvider({isUk: false})});

  expect(await findButton('Continue')).toBeDisabled();
});

it('names the cause of a failure and keeps the file for typed details', async () => {
  const {openedRoutes, user} = await renderReview({
    status: 'failed',
    failureCode: 'bill_unreadable',
  });
  await screen.findByText(/We couldn’t make out the words/);

  await user.press(await findButton('Type the details instead'));

  expect(openedRoutes[0].params.prefill).toEqual({uploads: [buildUpload()]});
});
