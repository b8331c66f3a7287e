import {
  deleteEncounter,
  updateEncounter,
} from '@database/encounterRepository';
import { countPendingSyncOps } from '@database/syncOpRepository';

import {
  failCall,
  hangCall,
  interceptNextCall,
} from '../support/sync/interceptors';
import {
  recognizeTexts,
  recordEncounter,
  VISIT_TEXTS,
} from '../support/sync/localActions';
import {
  setOnline,
  setUpScriptedDevice,
} from '../support/sync/setUpScriptedDevice';

const fixture = setUpScriptedDevice();

function describeUploads({ calls }) {
  return calls
    .filter(({ name }) => name.startsWith('upsert'))
    .map(({ name, args }) =>
      name === 'upsertEncounter'
        ? args[0].status
        : `${args[1].length} segments`,
    );
}

test('sends transcribing, then the segments, then ready', async () => {
  const { device } = fixture;
  await recordEncounter(device.database);

  await device.sync();

  expect(describeUploads(device)).toEqual([
    'transcribing',
    '3 segments',
    'ready',
  ]);
});

test('skips transcribing when the server already has the encounter', async () => {
  const { device } = fixture;
  const { encounterId } = await recordEncounter(device.database, {
    status: 'recording',
    texts: [],
  });
  await device.sync();

  await device.database.transaction(async transaction => {
    await recognizeTexts(transaction, encounterId, VISIT_TEXTS);
    await updateEncounter(transaction, encounterId, { status: 'ready' });
  });
  await device.sync();

  expect(describeUploads(device)).toEqual(['recording', '3 segments', 'ready']);
});

test('sends at most 500 segments a request', async () => {
  const { device } = fixture;
  await recordEncounter(device.database, { texts: Array(501).fill('Yes.') });

  await device.sync();

  expect(describeUploads(device).slice(1, -1)).toEqual([
    '500 segments',
    '1 segments',
  ]);
});

test('uploads no text of an encounter that was deleted offline', async () => {
  const { device } = fixture;
  const { encounterId } = await recordEncounter(device.database);
  await deleteEncounter(device.database, encounterId);

  await device.sync();

  expect(describeUploads(device)).toEqual([]);
  expect(await countPendingSyncOps(device.database)).toBe(0);
});

test.each([
  ['are in flight', hangCall],
  ['have failed', failCall('network')],
])('does not send ready while the segments %s', async (name, interceptor) => {
  const { device } = fixture;
  await recordEncounter(device.database);
  device.interceptors.upsertSegments = interceptor;

  await setOnline(device, true);

  expect(describeUploads(device)).toEqual(['transcribing', '3 segments']);
});

test('sends the segments again at once when they overtake the encounter', async () => {
  const { device } = fixture;
  await recordEncounter(device.database);
  interceptNextCall(device, 'upsertSegments', failCall('not_found'));

  await setOnline(device, true);

  expect(describeUploads(device)).toEqual([
    'transcribing',
    '3 segments',
    '3 segments',
    'ready',
  ]);
});
