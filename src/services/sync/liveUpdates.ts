import { subscribeToAll } from '../../helpers/observable.helper';
import type { Observable } from '../../types/observable.type';
import { getRetryDelayMs } from './retryDelay';

const INVALID_TOKEN_CLOSE_CODE = 4401;

interface LiveUpdateOptions {
  apiUrl: string;
  token: Observable<string | null>;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
  /** Called after each connection, and after each change of data or entitlement. */
  onChange(): void;
  onTokenRefused(): void;
}

/**
 * Keeps a WebSocket open while the app is signed in, online and in the foreground.
 * Returns the function that stops it.
 */
export function startLiveUpdates({
  apiUrl,
  token,
  isOnline,
  isForeground,
  onChange,
  onTokenRefused,
}: LiveUpdateOptions): () => void {
  const url = `${apiUrl.replace(/^http/, 'ws')}/sync/updates`;
  let socket: WebSocket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | null = null;
  let retryCount = 0;

  function closeSocket(): void {
    if (retryTimer !== null) clearTimeout(retryTimer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function reopenSocket(): void {
    closeSocket();
    const currentToken = token.getValue();
    if (!currentToken || !isOnline.getValue() || !isForeground.getValue())
      return;

    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify({ token: currentToken }));
    socket.onmessage = () => {
      retryCount = 0;
      onChange();
    };
    socket.onclose = ({ code }) => {
      retryTimer = setTimeout(reopenSocket, getRetryDelayMs(retryCount++));
      if (code === INVALID_TOKEN_CLOSE_CODE) onTokenRefused();
    };
  }

  const unsubscribe = subscribeToAll(
    [token, isOnline, isForeground],
    reopenSocket,
  );
  reopenSocket();

  return () => {
    unsubscribe();
    closeSocket();
  };
}
