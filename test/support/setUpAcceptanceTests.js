import './failOnConsole';

import {configure} from '@testing-library/react-native';
import NodeWebSocket from 'ws';

configure({asyncUtilTimeout: 20_000});

/** Node's `ws` throws an error that has no listener; a phone's WebSocket only closes. */
global.WebSocket = class extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => this.terminate());
  }
};

beforeEach(() => {
  // The server's responses and live updates arrive at any time, so `act` cannot enclose them.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// redux-persist cannot stop its write interval, which would delay the worker's exit.
const setIntervalSpy = jest.spyOn(global, 'setInterval');
afterAll(() =>
  setIntervalSpy.mock.results.forEach(({value}) => clearInterval(value)),
);
