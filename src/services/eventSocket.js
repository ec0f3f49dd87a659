/** @import { DriverEvent } from './apiTypes' */
import { createDeadline } from '../utils/deadline';

const CONNECT_TIMEOUT_MS = 10_000;
const HEARTBEAT_TIMEOUT_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const JITTER_RATIO = 0.3;
const SESSION_ENDED_CLOSE_CODE = 4401;

/** Returns 1, 2, 4, 8, 16, then 30 s, plus up to 30% so that a fleet does not return at once. */
export function getReconnectDelayMs(failureCount, randomFraction = Math.random()) {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return Math.round(delayMs * (1 + JITTER_RATIO * randomFraction));
}

/** @returns {DriverEvent | null} */
function parseEvent(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Keeps one WebSocket connected between `start()` and `stop()`. It counts as connected from its
 * first message, because a dead socket can stay open. `onRefused` reports a close that may mean
 * that the session has ended.
 */
export function createEventSocket({
  url,
  createSocket,
  timers,
  getToken,
  onConnectedChange,
  onEvent,
  onRefused,
}) {
  const messageDeadline = createDeadline(timers, scheduleReconnect);
  const reconnectDeadline = createDeadline(timers, connect);
  let currentSocket = null;
  let isConnected = false;
  let failureCount = 0;

  function setConnected(value) {
    if (isConnected === value) return;
    isConnected = value;
    onConnectedChange(value);
  }

  function stop() {
    messageDeadline.clear();
    reconnectDeadline.clear();
    const socket = currentSocket;
    currentSocket = null;
    socket?.close();
    setConnected(false);
  }

  function scheduleReconnect() {
    stop();
    reconnectDeadline.set(getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function handleMessage(text) {
    const event = parseEvent(text);
    if (!event?.type) return;
    failureCount = 0;
    messageDeadline.set(HEARTBEAT_TIMEOUT_MS);
    setConnected(true);
    if (event.type !== 'heartbeat') onEvent(event);
  }

  function handleClose(code) {
    // A 401 handshake has the same close code as a network failure.
    const isPossiblyRefused = !isConnected || code === SESSION_ENDED_CLOSE_CODE;
    scheduleReconnect();
    if (isPossiblyRefused) onRefused();
  }

  function connect() {
    stop();
    const socket = createSocket(url, getToken());
    currentSocket = socket;
    messageDeadline.set(CONNECT_TIMEOUT_MS);
    socket.onopen = () => {
      // Closing a socket that is still connecting does not cancel its handshake.
      if (socket !== currentSocket) socket.close();
    };
    socket.onmessage = ({ data }) => {
      if (socket === currentSocket) handleMessage(data);
    };
    socket.onclose = ({ code }) => {
      if (socket === currentSocket) handleClose(code);
    };
  }

  function checkDeadlines() {
    messageDeadline.check();
    reconnectDeadline.check();
  }

  /** Connects at once, unless a socket is alive or connecting. */
  function start() {
    messageDeadline.check();
    if (currentSocket) return;
    failureCount = 0;
    connect();
  }

  return { start, stop, checkDeadlines };
}
