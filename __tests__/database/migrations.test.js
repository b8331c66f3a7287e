import fs from 'node:fs';
import path from 'node:path';

import { listDraftRequests } from '@database/draftRequestRepository';
import { listEncounters } from '@database/encounterRepository';
import { migrateDatabase } from '@database/migrateDatabase';
import { MIGRATIONS } from '@database/migrations';
import { listNotes } from '@database/noteRepository';
import { openDatabase } from '@database/openDatabase';
import { listSegments } from '@database/segmentRepository';
import { listSyncOps } from '@database/syncOpRepository';
import { getSyncState } from '@database/syncStateRepository';
import { getUser } from '@database/userRepository';

import { createSqlJsDatabase } from '../../dev/standIns/createSqlJsDatabase';
import { createTestDatabase } from '../support/createTestDatabase';
import {
  buildEncounter,
  buildNote,
  buildSegment,
  buildUser,
} from '../support/factories';

async function openFixture(fileName) {
  const sql = fs.readFileSync(
    path.join(__dirname, 'fixtures', fileName),
    'utf8',
  );
  const connection = await createSqlJsDatabase().open();
  for (const statement of sql.trim().split(';\n')) {
    await connection.execute(statement);
  }
  return openDatabase({ connection });
}

function readSchema(database) {
  return database.query('SELECT name, sql FROM sqlite_master ORDER BY name');
}

describe('a database in format 1', () => {
  const encounter = buildEncounter({
    id: 'encounter-1',
    patientLabel: 'José, room 4',
    spokenLanguages: ['es', 'en'],
  });

  test.each([
    ['user', getUser, buildUser()],
    [
      'encounters',
      db => listEncounters(db, { searchText: 'jose' }),
      [encounter],
    ],
    [
      'segments',
      db => listSegments(db, encounter.id),
      [buildSegment({ id: 'encounter-1-0' })],
    ],
    ['notes', db => listNotes(db, encounter.id), [buildNote()]],
    [
      'draft requests',
      db => listDraftRequests(db, encounter.id),
      [{ type: 'discharge', status: 'queued' }],
    ],
    [
      'SyncOps',
      db => listSyncOps(db, encounter.id),
      [{ entityId: 'encounter-1-0', op: 'upsert' }],
    ],
    ['cursor', getSyncState, { cursor: '7', isRestored: true }],
  ])('opens with its %s unchanged', async (name, readRows, expectedRows) => {
    const database = await openFixture('format-1.sql');

    expect(await readRows(database)).toMatchObject(expectedRows);
  });

  test('migrates to the schema of a new database', async () => {
    const database = await openFixture('format-1.sql');

    expect(await readSchema(database)).toEqual(
      await readSchema(await createTestDatabase()),
    );
  });
});

test('applies only the migrations that are missing', async () => {
  const database = await createTestDatabase();

  await migrateDatabase(database, [
    ...MIGRATIONS,
    ['CREATE TABLE added (id TEXT)'],
  ]);

  expect(await database.query('SELECT * FROM added')).toEqual([]);
});

test('a migration that fails changes nothing', async () => {
  const database = await createTestDatabase();
  const expectedSchema = await readSchema(database);
  const migrations = [
    ...MIGRATIONS,
    ['CREATE TABLE added (id TEXT)', 'NOT SQL'],
  ];

  await expect(migrateDatabase(database, migrations)).rejects.toThrow(
    'syntax error',
  );

  expect(await readSchema(database)).toEqual(expectedSchema);
});

test('a database from a newer app is refused and left unchanged', async () => {
  const storage = createSqlJsDatabase();
  const connection = await storage.open();
  await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expectedBytes = storage.exportBytes();

  await expect(openDatabase({ connection })).rejects.toMatchObject({
    code: 'database_too_new',
  });

  expect(storage.exportBytes()).toEqual(expectedBytes);
});
