import { openDatabase } from '@database/openDatabase';

import { createSqlJsDatabase } from '../../dev/standIns/createSqlJsDatabase';

/** Returns an empty, migrated, in-memory database. */
export async function createTestDatabase({ getNowMs } = {}) {
  const connection = await createSqlJsDatabase().open();
  return openDatabase({ connection, getNowMs });
}
