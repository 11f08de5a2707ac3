import { computeRetryDelay } from '../domain/backoff';

type Options = {
  apiUrl: string;
  token: string;
  onHint: (cursor: number) => void;
  /** The server refused the token, which the next sync request will report. */
  onRefusal?: () => void;
  Socket?: typeof WebSocket;
};

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Keeps a WebSocket open, reconnecting with backoff. Returns the function that closes it. */
export function openHintSocket({
  apiUrl,
  token,
  onHint,
  onRefusal,
  Socket = WebSocket,
}: Options): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    socket = new Socket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/hints`);
    // The token travels in a message because proxies log addresses.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      onHint(JSON.parse(data).cursor);
    };
    // An error is always followed by a close event.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) onRefusal?.();
      failureCount += 1;
      reconnectTimer = setTimeout(connect, computeRetryDelay(failureCount));
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
