import {createFakeFile} from '../../dev/createFakeFilePicker';
import {createTestStore} from '../../test/support/createTestStore';
import {mockApi} from '../../test/support/fakeApi';
import {REQUEST_TIMEOUT_MS} from './baseQuery';
import {uploadFile} from './uploadFile';

it('outlasts the timeout of other requests', async () => {
  mockApi({
    'POST /uploads': ({signal}) => {
      jest.advanceTimersByTime(2 * REQUEST_TIMEOUT_MS);
      return {wasAborted: signal.aborted};
    },
  });
  const {store} = await createTestStore();

  const response = await store.dispatch(
    uploadFile({path: '/uploads', file: createFakeFile('bill.pdf')}),
  );

  expect(response).toEqual({wasAborted: false});
});
