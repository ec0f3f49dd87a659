import { AxiosError, getAdapter } from 'axios';

/** A browser cannot set a socket's headers, so the dev server reads the token from a subprotocol. */
export const browserTransport = {
  sendRequest: (config) => getAdapter('xhr')(config),
  createSocket: (url, token) => new WebSocket(url, ['bearer', token]),
};

/**
 * Puts `transport` behind the phone's network switch. A socket that loses its network reports
 * nothing and stays open, and a request that loses it may still have reached the server.
 */
export function createSimulatedNetwork({ store, simulatedProcess, transport }) {
  const openSockets = new Set();

  function assertConnected() {
    if (!store.getState().isNetworkConnected) throw new AxiosError('Network Error', 'ERR_NETWORK');
  }

  async function sendRequest(config) {
    assertConnected();
    const response = await transport.sendRequest(config);
    assertConnected();
    return response;
  }

  function createSocket(url, token) {
    const socket = { close() {} };
    if (!simulatedProcess.isAlive()) return socket;
    if (!store.getState().isNetworkConnected) {
      Promise.resolve().then(() => socket.onclose({ code: 1006 }));
      return socket;
    }

    const transportSocket = transport.createSocket(url, token);
    openSockets.add(transportSocket);
    for (const handlerName of ['onopen', 'onmessage', 'onclose']) {
      transportSocket[handlerName] = (event) => {
        if (openSockets.has(transportSocket)) socket[handlerName](event);
        if (handlerName === 'onclose') openSockets.delete(transportSocket);
      };
    }
    socket.close = () => transportSocket.close();
    return socket;
  }

  function dropSockets() {
    const sockets = [...openSockets];
    openSockets.clear();
    sockets.forEach((socket) => socket.close());
  }

  /** As NetInfo does, reports the current state soon after subscribing, and then each change. */
  function subscribe(listener) {
    const notify = () =>
      simulatedProcess.isAlive() && listener(store.getState().isNetworkConnected);
    Promise.resolve().then(notify);
    store.subscribe((state, previous) => {
      if (state.isNetworkConnected !== previous.isNetworkConnected) notify();
    });
  }

  store.subscribe(({ isNetworkConnected }) => {
    if (!isNetworkConnected) dropSockets();
  });

  return {
    httpAdapter: simulatedProcess.toNativeCall(sendRequest),
    createSocket,
    network: { subscribe },
    dropSockets,
  };
}
