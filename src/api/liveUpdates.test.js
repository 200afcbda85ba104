import {FakeWebSocket} from '../../test/support/FakeWebSocket';
import {connectLiveUpdates} from './liveUpdates';

function connectWithMocks() {
  const callbacks = {
    onReady: jest.fn(),
    onChange: jest.fn(),
    onDrop: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const disconnect = connectLiveUpdates({
    apiUrl: 'https://api.example',
    token: 'secret',
    ...callbacks,
  });
  return {...callbacks, disconnect};
}

function closeLastSocket(code) {
  FakeWebSocket.instances.at(-1).onclose({code});
}

it('sends the token in the first message and not in the URL', () => {
  connectWithMocks();
  const [socket] = FakeWebSocket.instances;

  socket.onopen();

  expect(socket).toMatchObject({
    url: 'wss://api.example/live',
    sentMessages: [{token: 'secret'}],
  });
});

it('waits longer after each failed connection', () => {
  connectWithMocks();
  for (const ceilingMs of [1000, 2000]) {
    closeLastSocket(1006);
    jest.advanceTimersByTime(ceilingMs);
  }

  closeLastSocket(1006);
  jest.advanceTimersByTime(1999);

  expect(FakeWebSocket.instances).toHaveLength(3);
});

it('stops reconnecting when the session is refused', () => {
  const {onUnauthorized} = connectWithMocks();

  closeLastSocket(4401);
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('closes a socket that opens after the disconnection', () => {
  connectWithMocks().disconnect();
  const [socket] = FakeWebSocket.instances;
  socket.isClosed = false;

  socket.onopen();

  expect(socket).toMatchObject({isClosed: true, sentMessages: []});
});
