import {
  countEncounters,
  deleteEncounter,
} from '@database/encounterRepository';
import { openDatabase } from '@database/openDatabase';

import { createSqlJsDatabase } from '../../dev/standIns/createSqlJsDatabase';
import {
  insertEncounter,
  insertNote,
  insertSegments,
} from '../support/factories';

let storage;
let database;
let listener;

beforeEach(async () => {
  storage = createSqlJsDatabase();
  database = await openDatabase({ connection: await storage.open() });
  listener = jest.fn();
  database.subscribe(listener);
});

/** Runs `callback` in a transaction that then fails. Resolves to the error. */
function runFailingTransaction(callback) {
  return database
    .transaction(async transaction => {
      await callback(transaction);
      throw new Error('injected failure');
    })
    .catch(error => error);
}

test('a failed transaction is rolled back and rejects with its error', async () => {
  const error = await runFailingTransaction(insertEncounter);

  expect(error.message).toBe('injected failure');
  expect(await countEncounters(database)).toBe(0);
});

test('a nested transaction is rolled back with the outer one', async () => {
  await runFailingTransaction(outer => outer.transaction(insertEncounter));

  expect(await countEncounters(database)).toBe(0);
});

test('a concurrent write is not rolled back with a transaction', async () => {
  await Promise.all([
    runFailingTransaction(insertNote),
    insertEncounter(database),
  ]);

  expect(await countEncounters(database)).toBe(1);
});

test('a commit notifies listeners once, with every table that it wrote', async () => {
  await database.transaction(async transaction => {
    await insertEncounter(transaction);
    await insertNote(transaction);
  });

  expect(listener.mock.calls).toEqual([[new Set(['encounters', 'notes'])]]);
});

test('a rollback notifies no listener', async () => {
  await runFailingTransaction(insertEncounter);

  expect(listener).not.toHaveBeenCalled();
});

test('deleted text does not remain in the file', async () => {
  const { id } = await insertEncounter(database);
  await insertSegments(database, id, [{ text: 'Start warfarin tonight.' }]);

  await deleteEncounter(database, id);

  expect(Buffer.from(storage.exportBytes()).includes('warfarin')).toBe(false);
});
