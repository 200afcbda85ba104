import {configure} from '@testing-library/react-native';

import {mockApi} from './fakeApi';
import {FakeWebSocket} from './FakeWebSocket';
import {FakeXMLHttpRequest} from './FakeXMLHttpRequest';

configure({asyncUtilTimeout: 15_000});
global.WebSocket = FakeWebSocket;
global.XMLHttpRequest = FakeXMLHttpRequest;

beforeEach(() => {
  FakeWebSocket.instances = [];
  mockApi();
});

afterEach(() => jest.useRealTimers());
