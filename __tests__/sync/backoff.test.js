import { queueDraftRequest } from '@database/draftRequestRepository';
import { getEncounter, updateEncounter } from '@database/encounterRepository';
import { listSyncOps } from '@database/syncOpRepository';

import { failCall, hangCall } from '../support/sync/interceptors';
import { recordEncounter } from '../support/sync/localActions';
import {
  setOnline,
  setUpScriptedDevice,
} from '../support/sync/setUpScriptedDevice';

const HOUR_MS = 60 * 60 * 1000;

const fixture = setUpScriptedDevice();

const countUploads = () => fixture.device.listCalls('upsertEncounter').length;

async function getSyncState(encounterId) {
  return (await getEncounter(fixture.device.database, encounterId)).syncState;
}

async function startUpload(interceptor) {
  const { device } = fixture;
  device.interceptors.upsertEncounter = interceptor;
  const { encounterId } = await recordEncounter(device.database);
  await setOnline(device, true);
  return encounterId;
}

describe('backoff', () => {
  test('retries after 5 s, 30 s, 2 min and 10 min, and then stops', async () => {
    const callTimesMs = [];
    await startUpload(() => {
      callTimesMs.push(Date.now());
      return failCall('internal')();
    });

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    const delaysMs = callTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - callTimesMs[index]);
    expect(delaysMs).toEqual([5000, 30000, 120000, 600000]);
  });

  test.each([
    [4, 754999, 'pending'],
    [5, 755000, 'failed'],
  ])(
    'after %i failures, at %i ms, syncState is %s',
    async (failureCount, elapsedMs, expectedState) => {
      const encounterId = await startUpload(failCall('internal'));

      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(countUploads()).toBe(failureCount);
      expect(await getSyncState(encounterId)).toBe(expectedState);
    },
  );

  test('an edit does not shorten the wait', async () => {
    const encounterId = await startUpload(failCall('internal'));

    await updateEncounter(fixture.device.database, encounterId, {
      reason: 'Cough',
    });
    await jest.advanceTimersByTimeAsync(4999);

    expect(countUploads()).toBe(1);
  });

  test('time offline costs no attempts', async () => {
    const encounterId = await startUpload(hangCall);

    await setOnline(fixture.device, false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    const [syncOp] = await listSyncOps(fixture.device.database, encounterId);
    expect(syncOp.attempts).toBe(0);
    expect(countUploads()).toBe(1);
  });

  test('a failure that cannot be recorded is not retried at once', async () => {
    await startUpload(() => {
      jest
        .spyOn(fixture.device.database, 'write')
        .mockRejectedValue(new Error('database or disk is full'));
      return failCall('internal')();
    });

    await jest.advanceTimersByTimeAsync(5000);

    expect(countUploads()).toBe(2);
  });
});

describe('a failed encounter is uploaded again', () => {
  test.each([
    ['on Retry', (device, encounterId) => device.engine.retry(encounterId)],
    [
      'on reconnect',
      device => {
        device.network.setOnline(false);
        device.network.setOnline(true);
      },
    ],
    [
      'on foreground',
      device => {
        device.appState.setState('background');
        device.appState.setState('active');
      },
    ],
    ['when the socket connects', () => fixture.sockets.at(-1).onopen()],
  ])('%s', async (name, triggerRetry) => {
    const { device } = fixture;
    const encounterId = await startUpload(failCall('internal'));
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    delete device.interceptors.upsertEncounter;

    await triggerRetry(device, encounterId);
    await jest.advanceTimersByTimeAsync(0);

    expect(await getSyncState(encounterId)).toBe('synced');
  });

  test('when Wi-Fi that dropped every request starts to work', async () => {
    const { device } = fixture;
    device.interceptors.pullChanges = failCall('timeout');
    const encounterId = await startUpload(failCall('timeout'));
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(await getSyncState(encounterId)).toBe('failed');

    device.interceptors = { default: device.interceptors.default };
    await jest.advanceTimersByTimeAsync(60000);

    expect(await getSyncState(encounterId)).toBe('synced');
  });
});

describe('a 429', () => {
  const limitRate = failCall('rate_limited', { retryAfterMs: 90000 });

  test('is retried after Retry-After, even if Retry is tapped sooner', async () => {
    const encounterId = await startUpload(limitRate);

    await fixture.device.engine.retry(encounterId);
    await jest.advanceTimersByTimeAsync(89999);
    expect(countUploads()).toBe(1);

    await jest.advanceTimersByTimeAsync(1);
    expect(countUploads()).toBe(2);
  });

  test('costs no attempts', async () => {
    const encounterId = await startUpload(limitRate);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(await getSyncState(encounterId)).toBe('pending');
  });
});

describe('concurrency', () => {
  async function recordSixEncounters({ database, interceptors }) {
    interceptors.upsertEncounter = hangCall;
    const visits = await Promise.all(
      Array.from({ length: 6 }, () => recordEncounter(database)),
    );
    return visits.map(({ encounterId }) => encounterId);
  }

  function listUploadedIds(device) {
    return device.listCalls('upsertEncounter').map(({ args }) => args[0].id);
  }

  test('the four oldest encounters upload at once', async () => {
    const { device } = fixture;
    const encounterIds = await recordSixEncounters(device);

    await setOnline(device, true);

    expect(listUploadedIds(device)).toEqual(encounterIds.slice(0, 4));
  });

  test('an encounter with a queued note uploads first', async () => {
    const { device } = fixture;
    const encounterId = (await recordSixEncounters(device)).at(-1);
    await queueDraftRequest(device.database, {
      encounterId,
      type: 'handoff',
      language: 'en',
    });

    await setOnline(device, true);

    expect(listUploadedIds(device)[0]).toBe(encounterId);
  });
});
