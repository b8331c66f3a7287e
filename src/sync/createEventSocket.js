const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60000;
// A socket that closes sooner than this counts as a failure to connect.
const STABLE_CONNECTION_MS = 30000;
const SESSION_ENDED_CLOSE_CODE = 4401;

/** The jitter spreads out the devices that one server restart disconnected. */
function getReconnectDelayMs(failureCount) {
  const delayMs = FIRST_RECONNECT_DELAY_MS * 2 ** failureCount;
  return Math.min(delayMs, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket to `GET /events` open between `connect` and `disconnect`. */
export function createEventSocket({
  services,
  getToken,
  onOpen,
  onMessage,
  onSessionEnd,
}) {
  const url = `${services.apiBaseUrl.replace(/^http/, 'ws')}/events`;
  let socket = null;
  let timeoutId = null;
  let failureCount = 0;

  function handleOpen() {
    timeoutId = setTimeout(() => {
      failureCount = 0;
    }, STABLE_CONNECTION_MS);
    onOpen();
  }

  function handleClose({ code }) {
    scheduleReconnect();
    if (code === SESSION_ENDED_CLOSE_CODE) {
      onSessionEnd();
    }
  }

  function scheduleReconnect() {
    disconnect();
    timeoutId = setTimeout(connect, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  /** Replaces the current socket, if there is one. */
  function connect() {
    disconnect();
    try {
      socket = services.openSocket({ url, token: getToken() });
      socket.onopen = handleOpen;
      socket.onmessage = () => onMessage();
      socket.onclose = handleClose;
    } catch {
      scheduleReconnect();
    }
  }

  function disconnect() {
    clearTimeout(timeoutId);
    if (socket) {
      // Android ignores `close` on a socket that is still connecting.
      socket.onopen = ({ target }) => target.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  return { connect, disconnect };
}
