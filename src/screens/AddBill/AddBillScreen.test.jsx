import {screen, waitFor} from '@testing-library/react-native';

import {
  mockApi,
  neverRespond,
  respondWithError,
} from '../../../test/support/fakeApi';
import {
  buildBillRoutes,
  buildUpload,
} from '../../../test/support/fixtures/bills';
import {renderScreen} from '../../../test/support/renderScreen';
import {AddBillScreen} from './AddBillScreen';

async function renderAddBill(routes) {
  const fakeApi = mockApi({...buildBillRoutes(), ...routes});
  const {device, user} = await renderScreen(AddBillScreen, {
    params: {type: 'bill'},
    otherRoutes: ['BillReview'],
  });
  device.filePicker.simulateSelection('bill.pdf');

  async function pressButtons(...names) {
    for (const name of names) {
      await user.press(await screen.findByRole('button', {name}));
    }
  }

  return {device, fakeApi, pressButtons};
}

it('opens the review once the chosen file has uploaded', async () => {
  const {pressButtons} = await renderAddBill();

  await pressButtons(/Choose a file/);

  expect(await screen.findByText('Opened BillReview')).toBeOnTheScreen();
});

it('submits each photographed page once when one is retaken', async () => {
  const {fakeApi, pressButtons} = await renderAddBill();

  await pressButtons('Photograph it', 'Take the photo');
  await pressButtons('Add page', 'Take the photo');
  await pressButtons('Review page 1', 'Retake', 'Take the photo');
  await pressButtons('Use 2 pages');

  await screen.findByText('Opened BillReview');
  const [request] = fakeApi.listRequests('POST /bills');
  expect(request.body).toEqual({uploadIds: ['upload-1', 'upload-2']});
});

it('offers the file picker when camera permission is denied', async () => {
  const {device, pressButtons} = await renderAddBill();
  device.camera.simulatePermission(false);

  await pressButtons('Photograph it', 'Choose a file instead');

  expect(await screen.findByText('Opened BillReview')).toBeOnTheScreen();
});

it('refuses an 11 MB file without sending it', async () => {
  const {device, fakeApi, pressButtons} = await renderAddBill();
  device.filePicker.simulateSelection(
    'scan.pdf',
    new Uint8Array(11 * 1024 * 1024),
  );

  await pressButtons(/Choose a file/);

  expect(await screen.findByText(/That file is over 10 MB/)).toBeOnTheScreen();
  expect(fakeApi.listRequests('POST /uploads')).toEqual([]);
});

it('retries a failed upload', async () => {
  const {fakeApi, pressButtons} = await renderAddBill({
    'POST /uploads': respondWithError(500, 'internal_error'),
  });
  await pressButtons(/Choose a file/);
  await screen.findByText(/Not added/);
  fakeApi.routes['POST /uploads'] = buildUpload();

  await pressButtons('Retry');

  expect(await screen.findByText('Opened BillReview')).toBeOnTheScreen();
});

it('aborts an upload that is removed', async () => {
  const {fakeApi, pressButtons} = await renderAddBill({
    'POST /uploads': neverRespond,
  });

  await pressButtons(/Choose a file/, 'Remove bill.pdf');

  expect(fakeApi.listRequests('POST /uploads')[0].signal.aborted).toBe(true);
});

it('deletes an uploaded file that is removed', async () => {
  const {fakeApi, pressButtons} = await renderAddBill({
    'POST /bills': respondWithError(500, 'internal_error'),
  });

  await pressButtons(/Choose a file/, 'Remove january-bill.pdf');

  await waitFor(() =>
    expect(fakeApi.listRequests('DELETE /uploads/upload-1')).toHaveLength(1),
  );
});
