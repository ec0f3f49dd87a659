import { assertValidEvent } from './apiContract';

const HEARTBEAT_INTERVAL_MS = 10_000;

/** Creates an in-memory WebSocket server that sends heartbeats on a timer. */
export function createSocketServer(getDriverId) {
  const connections = new Set();
  const server = { isSilent: false, connectionCount: 0, createSocket, emitEvent, closeSockets };

  function sendEvent({ socket }, event) {
    assertValidEvent(event);
    if (!server.isSilent) socket.onmessage({ data: JSON.stringify(event) });
  }

  function closeConnection(connection, code) {
    clearInterval(connection.heartbeatTimer);
    if (connections.delete(connection)) {
      Promise.resolve().then(() => connection.socket.onclose({ code }));
    }
  }

  function openConnection(connection) {
    if (!connections.has(connection)) return;
    if (!connection.driverId) {
      closeConnection(connection, 1006);
      return;
    }
    const sendHeartbeat = () => sendEvent(connection, { type: 'heartbeat' });
    connection.heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    connection.socket.onopen({});
    sendHeartbeat();
  }

  function createSocket(url, token) {
    const socket = { close: () => closeConnection(connection, 1000) };
    const connection = { socket, driverId: getDriverId(token) };
    connections.add(connection);
    server.connectionCount += 1;
    Promise.resolve().then(() => openConnection(connection));
    return socket;
  }

  function getConnections(driverId) {
    return [...connections].filter((connection) => connection.driverId === driverId);
  }

  function emitEvent(driverId, event) {
    getConnections(driverId).forEach((connection) => sendEvent(connection, event));
  }

  function closeSockets(driverId, code) {
    getConnections(driverId).forEach((connection) => closeConnection(connection, code));
  }

  return server;
}
