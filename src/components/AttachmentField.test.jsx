import {screen, waitFor} from '@testing-library/react-native';

import {
  mockApi,
  neverRespond,
  respondWithError,
} from '../../test/support/fakeApi';
import {buildUpload} from '../../test/support/fixtures/bills';
import {renderScreen} from '../../test/support/renderScreen';
import {selectSessionToken} from '../store/sessionSlice';
import {AttachmentField} from './AttachmentField';

async function pressInField(buttonName, routes) {
  mockApi(routes);
  const handlers = {onChange: jest.fn(), onBusyChange: jest.fn()};
  const {device, store, user} = await renderScreen(() => (
    <AttachmentField label="Evidence" uploads={[buildUpload()]} {...handlers} />
  ));
  device.filePicker.simulateSelection('photo.jpg');
  await user.press(screen.getByRole('button', {name: buttonName}));
  return {...handlers, store};
}

it('appends an uploaded file to the existing ones', async () => {
  const upload = buildUpload({id: 'upload-2'});

  const {onChange} = await pressInField('Choose file', {
    'POST /uploads': upload,
  });

  await waitFor(() =>
    expect(onChange).toHaveBeenCalledWith([buildUpload(), upload]),
  );
});

it('shows progress and is busy during an upload', async () => {
  const {onBusyChange} = await pressInField('Choose file', {
    'POST /uploads': neverRespond,
  });

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({
    now: 50,
  });
  expect(onBusyChange).toHaveBeenLastCalledWith(true);
});

it('ends the session when an upload gets a 401', async () => {
  const {store} = await pressInField('Choose file', {
    'POST /uploads': respondWithError(401, 'session_required'),
  });

  await waitFor(() => expect(selectSessionToken(store.getState())).toBeNull());
});

it('removes a file', async () => {
  const {onChange} = await pressInField('Remove january-bill.pdf');

  expect(onChange).toHaveBeenCalledWith([]);
});

it('shows the pages of a file in the viewer', async () => {
  await pressInField(/View/, {
    'GET /uploads/upload-1/pages': [{url: '/page-0', aspectRatio: 0.7}],
  });

  expect(await screen.findByLabelText('Page 1 of 1')).toBeOnTheScreen();
});
