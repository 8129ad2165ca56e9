/**
 * Makes XMLHttpRequest and WebSocket fail while the phone is disconnected, as
 * they do in airplane mode. The panel uses `fetch`, which stays connected.
 */
import {deviceState} from './deviceState';

const ABNORMAL_CLOSURE_CODE = 1006;

interface SocketCallbacks {
  onerror: ((event: Event) => void) | null;
  onclose: ((event: CloseEvent) => void) | null;
}

/** For each request or socket in progress, the function that makes it fail. */
const disconnectCallbacks = new Set<() => void>();

function failRequest(request: XMLHttpRequest): void {
  request.dispatchEvent(new ProgressEvent('error'));
  request.abort();
}

function failSocket(socket: SocketCallbacks): void {
  socket.onerror?.(new Event('error'));
  socket.onclose?.(new CloseEvent('close', {code: ABNORMAL_CLOSURE_CODE}));
}

window.XMLHttpRequest = class extends XMLHttpRequest {
  send(body?: XMLHttpRequestBodyInit | null): void {
    const disconnect = () => failRequest(this);
    if (!deviceState.getValue().isConnected) {
      setTimeout(disconnect);
      return;
    }
    disconnectCallbacks.add(disconnect);
    this.addEventListener('loadend', () =>
      disconnectCallbacks.delete(disconnect),
    );
    super.send(body);
  }
};

window.WebSocket = new Proxy(WebSocket, {
  construct(BrowserWebSocket, [url, protocols]) {
    if (!deviceState.getValue().isConnected) {
      const refusedSocket = {
        onerror: null,
        onclose: null,
        close: () => undefined,
      };
      setTimeout(() => failSocket(refusedSocket));
      return refusedSocket;
    }
    const socket = new BrowserWebSocket(url, protocols);
    const disconnect = () => {
      failSocket(socket);
      socket.close();
    };
    disconnectCallbacks.add(disconnect);
    socket.addEventListener('close', () =>
      disconnectCallbacks.delete(disconnect),
    );
    return socket;
  },
});

deviceState.subscribe(({isConnected}) => {
  if (!isConnected) {
    disconnectCallbacks.forEach(disconnect => disconnect());
    disconnectCallbacks.clear();
  }
});
