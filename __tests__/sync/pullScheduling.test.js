import {
  failCall,
  hangCall,
  interceptNextCall,
} from '../support/sync/interceptors';
import { recordEncounter } from '../support/sync/localActions';
import {
  EMPTY_PAGE,
  setOnline,
  setUpScriptedDevice,
} from '../support/sync/setUpScriptedDevice';

const fixture = setUpScriptedDevice();

beforeEach(async () => {
  await setOnline(fixture.device, true);
  fixture.device.calls = [];
});

const countPulls = () => fixture.device.listCalls('pullChanges').length;

async function emitSocketEvent(handlerName, event = {}) {
  fixture.sockets.at(-1)[handlerName](event);
  await jest.advanceTimersByTimeAsync(0);
}

describe('pulls', () => {
  test('events during a pull cause one more pull', async () => {
    let finishPull;
    interceptNextCall(
      fixture.device,
      'pullChanges',
      () => new Promise(resolve => (finishPull = resolve)),
    );
    for (let eventCount = 0; eventCount < 10; eventCount += 1) {
      await emitSocketEvent('onmessage');
    }

    finishPull(EMPTY_PAGE);
    await jest.advanceTimersByTimeAsync(0);

    expect(countPulls()).toBe(2);
  });

  test('a pull waits for the uploads in progress', async () => {
    fixture.device.interceptors.upsertSegments = hangCall;
    await recordEncounter(fixture.device.database);

    await emitSocketEvent('onmessage');

    expect(countPulls()).toBe(0);
  });

  test('an upload does not wait for the pull in progress', async () => {
    const { device } = fixture;
    device.interceptors.pullChanges = hangCall;
    await emitSocketEvent('onmessage');

    await recordEncounter(device.database);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.listCalls('upsertSegments')).toHaveLength(1);
  });

  test('a device with no socket pulls once a minute', async () => {
    await jest.advanceTimersByTimeAsync(180000);

    expect(countPulls()).toBe(3);
  });

  test('a failed pull is retried after 5 s', async () => {
    interceptNextCall(fixture.device, 'pullChanges', failCall('network'));
    await emitSocketEvent('onmessage');

    await jest.advanceTimersByTimeAsync(5000);

    expect(countPulls()).toBe(2);
  });

  test('an event does not shorten Retry-After', async () => {
    interceptNextCall(
      fixture.device,
      'pullChanges',
      failCall('rate_limited', { retryAfterMs: 90000 }),
    );
    await emitSocketEvent('onmessage');

    await emitSocketEvent('onmessage');
    await jest.advanceTimersByTimeAsync(89999);

    expect(countPulls()).toBe(1);
  });
});

describe('the socket', () => {
  test('has the token outside its URL', () => {
    expect(fixture.sockets).toMatchObject([
      { url: 'wss://127.0.0.1/events', token: 'test-token' },
    ]);
  });

  test('pulls when it opens, for the events that it missed', async () => {
    await emitSocketEvent('onopen');

    expect(countPulls()).toBe(1);
  });

  test('pulls at once when the server ends its session, to get the 401', async () => {
    await emitSocketEvent('onclose', { code: 4401 });

    expect(countPulls()).toBe(1);
  });

  test('reconnects within a second of closing', async () => {
    await emitSocketEvent('onclose');

    await jest.advanceTimersByTimeAsync(1000);

    expect(fixture.sockets).toHaveLength(2);
  });

  test('waits longer after each failure', async () => {
    for (const maxDelayMs of [1000, 2000, 4000]) {
      await emitSocketEvent('onclose');
      await jest.advanceTimersByTimeAsync(maxDelayMs);
    }

    await emitSocketEvent('onclose');
    await jest.advanceTimersByTimeAsync(3999);

    expect(fixture.sockets).toHaveLength(4);
  });

  test('is replaced when the app returns to the foreground', () => {
    fixture.device.appState.setState('background');

    fixture.device.appState.setState('active');

    expect(fixture.sockets[0].close).toHaveBeenCalled();
    expect(fixture.sockets).toHaveLength(2);
  });
});

test('a stopped engine leaves no socket or timer', async () => {
  await emitSocketEvent('onopen');

  await fixture.device.engine.stop();

  expect(fixture.sockets[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
