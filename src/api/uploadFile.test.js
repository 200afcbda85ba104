import {createFakeFile} from '../../dev/createFakeFilePicker';
import {FAKE_API_URL, mockApi} from '../../test/support/fakeApi';
import {createFakeStorage} from '../../test/support/renderWithStore';
import {createAppStore} from '../store/createAppStore';
import {REQUEST_TIMEOUT_MS} from './baseQuery';
import {uploadFile} from './uploadFile';

it('outlasts the timeout of other requests', async () => {
  jest.useFakeTimers();
  mockApi({
    'POST /uploads': ({signal}) => {
      jest.advanceTimersByTime(2 * REQUEST_TIMEOUT_MS);
      return {wasAborted: signal.aborted};
    },
  });
  const {store} = createAppStore({
    apiUrl: FAKE_API_URL,
    storage: createFakeStorage(),
  });

  const response = await store.dispatch(
    uploadFile({path: '/uploads', file: createFakeFile('bill.pdf')}),
  );

  expect(response).toEqual({wasAborted: false});
});
