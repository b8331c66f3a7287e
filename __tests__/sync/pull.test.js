import { getEncounter } from '@database/encounterRepository';
import { getNote } from '@database/noteRepository';

import { buildNote, buildUser } from '../support/factories';
import { startHttpServer } from '../support/startHttpServer';
import { createSyncDevice } from '../support/sync/createSyncDevice';
import { EMPTY_PAGE } from '../support/sync/setUpScriptedDevice';

const TIME = '2026-03-02T10:00:00Z';

let server;
let device;

afterEach(async () => {
  await device.stop();
  await server.stop();
});

async function pullPage(rows) {
  server = await startHttpServer(response =>
    response.end(JSON.stringify({ ...EMPTY_PAGE, ...rows })),
  );
  device = await createSyncDevice({
    baseUrl: server.baseUrl,
    user: buildUser(),
  });
  await device.sync();
}

test('stores an encounter that has only the required fields', async () => {
  await pullPage({
    encounters: [
      {
        id: 'a',
        patientLabel: 'JD',
        setting: 'clinic',
        spokenLanguages: ['en'],
        status: 'ready',
        startedAt: TIME,
        durationSec: 0,
        updatedAt: TIME,
      },
    ],
  });

  expect(await getEncounter(device.database, 'a')).toMatchObject({
    reason: null,
    endedAt: null,
    failedChunkCount: 0,
  });
});

test('stores a note that has only the required fields', async () => {
  await pullPage({
    notes: [
      {
        id: 'a-handoff',
        encounterId: 'a',
        type: 'handoff',
        language: 'en',
        sections: [{ heading: 'Situation', body: '' }],
        status: 'draft',
        version: 1,
        updatedAt: TIME,
      },
    ],
  });

  expect(await getNote(device.database, 'a-handoff')).toMatchObject({
    sections: [{ statements: [], unsupportedStatements: [] }],
    omittedMedications: [],
    sourceEncounterIds: [],
  });
});

test('stores a note whose type only a newer server knows', async () => {
  const note = buildNote({
    type: 'referral',
    draftedAt: TIME,
    updatedAt: TIME,
  });

  await pullPage({ notes: [note] });

  expect((await getNote(device.database, note.id)).type).toBe('referral');
});
