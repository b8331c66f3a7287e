import { createStore, del, entries, set } from 'idb-keyval';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createSqlJsDatabase } from '../standIns/createSqlJsDatabase';

/** Returns a Map that writes through to IndexedDB, so that a reload acts as a restart. */
export async function loadPersistentMap(name) {
  const store = createStore(name, 'entries');
  const map = new Map(await entries(store));
  return Object.assign(map, {
    set(key, value) {
      set(key, value, store);
      return Map.prototype.set.call(map, key, value);
    },
    delete(key) {
      del(key, store);
      return Map.prototype.delete.call(map, key);
    },
  });
}

/** The `database` service, saved to `storage` after each committed write. */
export function createPersistentDatabase(storage) {
  const database = createSqlJsDatabase({
    locateFile: () => sqlWasmUrl,
    initialBytes: storage.get('bytes'),
  });

  async function open() {
    const connection = await database.open();
    let isInTransaction = false;

    async function execute(sql, params) {
      const result = await connection.execute(sql, params);
      const [keyword] = sql.match(/\w+/);
      if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(keyword)) {
        isInTransaction = keyword === 'BEGIN';
      }
      if (!isInTransaction && keyword !== 'SELECT') {
        storage.set('bytes', database.exportBytes());
      }
      return result;
    }
    return { ...connection, execute };
  }

  async function remove() {
    await database.remove();
    storage.delete('bytes');
  }

  return { exists: database.exists, open, remove };
}
