import {act, screen} from '@testing-library/react-native';

import {createFakeDevice} from '../../../dev/createFakeDevice';
import {mockApi} from '../../../test/support/fakeApi';
import {buildSession} from '../../../test/support/fixtures/account';
import {buildBillRoutes} from '../../../test/support/fixtures/bills';
import {renderApp} from '../../../test/support/renderApp';
import {sessionStarted} from '../../store/sessionSlice';

it('reads a file shared at a cold start, and asks what to do with it', async () => {
  mockApi(buildBillRoutes());

  await renderApp({
    device: createFakeDevice({initialUrl: 'content://mail/17'}),
  });

  expect(await screen.findByText('What shall we do?')).toBeOnTheScreen();
});

it('reads a shared file after sign-in', async () => {
  mockApi(buildBillRoutes());
  const device = createFakeDevice({initialUrl: 'file:///Inbox/bill.pdf'});
  const {store} = await renderApp({device, session: null});

  await act(async () => store.dispatch(sessionStarted(buildSession())));

  expect(await screen.findByText('BL-2048-7731')).toBeOnTheScreen();
});

it('ignores a file named in the query of a link', async () => {
  const fakeApi = mockApi(buildBillRoutes());
  const initialUrl = 'tuppence://app/add-bill?sharedFile=file:///bill.pdf';

  await renderApp({device: createFakeDevice({initialUrl})});

  await screen.findByText('Add your bill');
  expect(fakeApi.listRequests('POST /uploads')).toEqual([]);
});
