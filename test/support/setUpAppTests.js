import './failOnConsole';

import {configure} from '@testing-library/react-native';

import {mockApi} from './fakeApi';
import {FakeWebSocket} from './FakeWebSocket';
import {FakeXMLHttpRequest} from './FakeXMLHttpRequest';

configure({asyncUtilTimeout: 15_000});
global.WebSocket = FakeWebSocket;
global.XMLHttpRequest = FakeXMLHttpRequest;

beforeEach(() => {
  // A real timer could update React outside `act`. The fake API's streams need these three.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  FakeWebSocket.instances = [];
  mockApi();
});
