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
