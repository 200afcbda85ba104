const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that clients do not all reconnect at once. */
function calculateRetryDelay(failureCount) {
  const ceilingMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket to `/live` open, and returns a function that closes it. */
export function connectLiveUpdates({
  apiUrl,
  token,
  onReady,
  onChange,
  onDrop,
  onUnauthorized,
}) {
  let socket;
  let retryTimer;
  let failureCount = 0;

  function handleMessage(event) {
    const message = JSON.parse(event.data);
    if (message.type === 'ready') {
      failureCount = 0;
      onReady();
    } else if (message.type === 'changed') {
      onChange(message.tags);
    }
  }

  function handleClose(event) {
    if (event.code === UNAUTHORIZED_CLOSE_CODE) {
      onUnauthorized();
      return;
    }
    retryTimer = setTimeout(openSocket, calculateRetryDelay(failureCount));
    failureCount += 1;
    onDrop();
  }

  function openSocket() {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({token}));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openSocket();
  return function disconnect() {
    clearTimeout(retryTimer);
    // Android ignores `close` while the socket is connecting.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
