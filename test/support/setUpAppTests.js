import {configure} from '@testing-library/react-native';

import {mockApi} from './fakeApi';
import {FakeWebSocket} from './FakeWebSocket';

configure({asyncUtilTimeout: 15_000});
global.WebSocket = FakeWebSocket;

beforeEach(() => {
  FakeWebSocket.instances = [];
  mockApi();
});

afterEach(() => jest.useRealTimers());
