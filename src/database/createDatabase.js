import { Mutex } from 'async-mutex';

function createTransaction(execute, getNowMs, changedTableNames) {
  const transaction = {
    getNowMs,
    query: execute,
    write(tableName, sql, params) {
      changedTableNames.add(tableName);
      return execute(sql, params);
    },
    transaction: async callback => callback(transaction),
  };
  return transaction;
}

/**
 * Serializes all use of one SQLite connection, in call order. Inside
 * `transaction`, use only its argument: a call on the database itself waits for
 * the commit, and so would never return.
 */
export function createDatabase(connection, getNowMs) {
  const mutex = new Mutex();
  const listeners = new Set();

  async function execute(sql, params = []) {
    const { rows } = await connection.execute(sql, params);
    return rows;
  }

  function notifyListeners(tableNames) {
    if (tableNames.size > 0) {
      listeners.forEach(listener => listener(tableNames));
    }
  }

  async function runAtomically(callback) {
    await execute('BEGIN IMMEDIATE');
    try {
      const result = await callback();
      await execute('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and ROLLBACK fails.
      await execute('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    getNowMs,
    query: (sql, params) => mutex.runExclusive(() => execute(sql, params)),
    async write(tableName, sql, params) {
      const rows = await mutex.runExclusive(() => execute(sql, params));
      notifyListeners(new Set([tableName]));
      return rows;
    },
    async transaction(callback) {
      const tableNames = new Set();
      const transaction = createTransaction(execute, getNowMs, tableNames);
      const result = await mutex.runExclusive(() =>
        runAtomically(() => callback(transaction)),
      );
      notifyListeners(tableNames);
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
