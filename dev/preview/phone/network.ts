import type { Observable } from '../../../src/types/observable.type';

/**
 * Fails this page's XMLHttpRequests and closes its WebSockets, those in progress
 * included, while `isOnline` is false. The app uses no other transport.
 */
export function blockNetworkWhileOffline(isOnline: Observable<boolean>): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      const failRequest = (): void => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      if (isOnline.getValue()) {
        this.addEventListener('loadend', isOnline.subscribe(failRequest));
        super.send(body);
      } else {
        queueMicrotask(failRequest);
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (isOnline.getValue()) {
        const unsubscribe = isOnline.subscribe(() => this.close());
        this.addEventListener('close', unsubscribe);
      } else {
        this.close();
      }
    }
  };
}
