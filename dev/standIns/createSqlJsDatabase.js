import initSqlJs from 'sql.js';

function readRows(sqlite, sql, params) {
  const statement = sqlite.prepare(sql, params);
  try {
    // `getAsObject` would read the column names again for each row.
    const columnNames = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      const row = {};
      statement.get().forEach((value, index) => {
        row[columnNames[index]] = value;
      });
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * The `database` service on in-memory, unencrypted SQLite. Committed rows
 * outlive a connection, so opening it again simulates a restart of the app.
 */
export function createSqlJsDatabase({ locateFile, initialBytes } = {}) {
  let storedBytes = initialBytes;
  let openSqlite = null;

  /** Returns the database file. This rolls back an open transaction. */
  const exportBytes = () => openSqlite?.export() ?? storedBytes;

  function closeSqlite() {
    storedBytes = exportBytes();
    openSqlite?.close();
    openSqlite = null;
  }

  async function open() {
    const { Database } = await initSqlJs({ locateFile });
    closeSqlite();
    const sqlite = new Database(storedBytes);
    openSqlite = sqlite;
    return {
      async execute(sql, params = []) {
        if (sqlite !== openSqlite) {
          throw new Error('the SQLite connection is closed');
        }
        return { rows: readRows(sqlite, sql, params) };
      },
      async close() {
        if (sqlite === openSqlite) {
          closeSqlite();
        }
      },
    };
  }

  return {
    open,
    exists: async () => Boolean(openSqlite ?? storedBytes),
    async remove() {
      closeSqlite();
      storedBytes = undefined;
    },
    exportBytes,
    isOpen: () => openSqlite !== null,
  };
}
