import { advanceTime, drive, setForeground, setNetworkConnected } from '../../test/drive';
import { startApp, startAppOnTrip } from '../../test/startApp';
import { createEventSocket, getReconnectDelayMs } from './eventSocket';

jest.useFakeTimers();

const getStatus = (app) => app.services.connection.store.getState().status;

describe('the badge', () => {
  test('heartbeats keep it connected on one socket', async () => {
    const app = await startApp();

    await advanceTime(120000);

    expect(getStatus(app)).toBe('connected');
    expect(app.server.sockets.connectionCount).toBe(1);
  });

  test('it is reconnecting after 15 s without a message', async () => {
    const app = await startApp();
    app.server.sockets.isSilent = true;

    await advanceTime(14999);
    expect(getStatus(app)).toBe('connected');
    await advanceTime(1);
    expect(getStatus(app)).toBe('reconnecting');
  });

  test('it is offline after 30 s without a network', async () => {
    const app = await startApp();
    await setNetworkConnected(app, false);

    await advanceTime(29999);
    expect(getStatus(app)).toBe('reconnecting');
    await advanceTime(1);
    expect(getStatus(app)).toBe('offline');
  });

  test('it is offline at once after a launch without a network', async () => {
    const app = await startApp();

    await app.restart({ isNetworkConnected: false });

    expect(getStatus(app)).toBe('offline');
  });

  test('it is connected as soon as the network returns', async () => {
    const app = await startApp();
    await setNetworkConnected(app, false);
    await advanceTime(20000);

    await setNetworkConnected(app, true);
    await advanceTime(20000);

    expect(getStatus(app)).toBe('connected');
  });
});

describe('reconnection', () => {
  test('the delay doubles from 1 to 30 s', () => {
    const delaysMs = [0, 1, 2, 3, 4, 5, 50].map((count) => getReconnectDelayMs(count, 0));

    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16000, 30000, 30000]);
  });

  test('jitter adds up to 30%', () => {
    expect(getReconnectDelayMs(5, 1)).toBe(39000);
  });

  test('it fetches what changed since the last sync', async () => {
    const app = await startApp();
    app.server.sockets.closeSockets(app.driver.id, 1001);
    const trip = await app.assignTrip();

    await advanceTime(1300);

    expect(app.getTrip(trip.id)).toBeDefined();
    expect(app.server.getRequests('syncTrips').at(-1).params.updatedSince).not.toBeNull();
  });

  test('location callbacks drive it while timers are stopped', async () => {
    const { app } = await startAppOnTrip();
    await setForeground(app, false);
    app.server.sockets.closeSockets(app.driver.id, 1001);

    await drive(app, { durationS: 10 });

    expect(getStatus(app)).toBe('connected');
  });
});

describe('a socket that exceeds the connect timeout', () => {
  async function startWithSupersededSocket() {
    const sockets = [];
    const onEvent = jest.fn();
    const eventSocket = createEventSocket({
      createSocket: () => sockets[sockets.push({ close: jest.fn() }) - 1],
      timers: { setTimeout, clearTimeout },
      getToken: () => 'token',
      onConnectedChange() {},
      onEvent,
    });
    eventSocket.start();
    await advanceTime(11300);
    eventSocket.stop();
    return { sockets, onEvent };
  }

  test('it is replaced', async () => {
    const { sockets } = await startWithSupersededSocket();

    expect(sockets).toHaveLength(2);
  });

  test('it is closed again if it opens late', async () => {
    const { sockets } = await startWithSupersededSocket();

    sockets[0].onopen();

    expect(sockets[0].close).toHaveBeenCalledTimes(2);
  });

  test('its events are ignored', async () => {
    const { sockets, onEvent } = await startWithSupersededSocket();

    sockets[0].onmessage({ data: '{"type":"trip.updated"}' });

    expect(onEvent).not.toHaveBeenCalled();
  });
});
