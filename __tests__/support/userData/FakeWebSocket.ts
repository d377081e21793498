export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly url: string;
  readonly sentMessages: string[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: (() => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}

/** Replaces the timers and the global `WebSocket` in each test of the calling file. */
export function installFakeTimersAndSockets(): void {
  beforeEach(() => {
    jest.useFakeTimers();
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  });
  afterEach(() => jest.useRealTimers());
}

export function getLastSocket(): FakeWebSocket {
  const socket = FakeWebSocket.instances.at(-1);
  if (!socket) throw new Error('No WebSocket was opened');
  return socket;
}
