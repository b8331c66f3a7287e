// Keeps an INSERT below SQLite's limit of 32,766 parameters.
const MAX_ROWS_PER_INSERT = 500;

/** As the parameter of `LIMIT`, returns every row. */
export const NO_LIMIT = -1;

/** Follows `IN`, and takes one JSON array parameter of any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** How each kind of field converts between JavaScript and SQLite. */
export const SCALAR = { encode: value => value ?? null };
export const BOOLEAN = { encode: value => (value ? 1 : 0), decode: Boolean };
export const JSON_TEXT = {
  encode: value => (value ? JSON.stringify(value) : null),
  decode: JSON.parse,
};

function getColumnName(field) {
  return `"${field.replace(/[A-Z]/g, '_$&').toLowerCase()}"`;
}

/**
 * Maps the camelCase `fields` of a row to the snake_case columns of a table.
 * `computedFields` maps read-only fields to SQL expressions. A `clause` is the
 * SQL that follows the table name.
 */
export function defineTable(tableName, fields, computedFields = {}) {
  const fieldNames = Object.keys(fields);
  const encodedFieldNames = fieldNames.filter(field => fields[field].decode);
  const columnNames = fieldNames.map(getColumnName);
  const selectList = [
    ...fieldNames.map(field => `${getColumnName(field)} AS "${field}"`),
    ...Object.entries(computedFields).map(
      ([field, expression]) => `(${expression}) AS "${field}"`,
    ),
  ].join();
  const rowPlaceholder = `(${columnNames.map(() => '?').join()})`;
  const assignments = columnNames.map(name => `${name} = excluded.${name}`);

  function encodeRow(row) {
    return fieldNames.map(field => fields[field].encode(row[field]));
  }

  function decodeRow(storedRow) {
    const row = { ...storedRow };
    for (const field of encodedFieldNames) {
      row[field] = fields[field].decode(row[field]);
    }
    return row;
  }

  async function selectRows(db, clause = '', params = []) {
    const sql = `SELECT ${selectList} FROM ${tableName} ${clause}`;
    return (await db.query(sql, params)).map(decodeRow);
  }

  return {
    selectRows,

    async selectRow(db, clause = '', params = []) {
      const [row] = await selectRows(db, `${clause} LIMIT 1`, params);
      return row ?? null;
    },

    /** Inserts or replaces many rows a statement, since each statement is a native call. */
    async upsertRows(db, rows) {
      for (let start = 0; start < rows.length; start += MAX_ROWS_PER_INSERT) {
        const batch = rows.slice(start, start + MAX_ROWS_PER_INSERT);
        await db.write(
          tableName,
          `INSERT INTO ${tableName} (${columnNames.join()})
           VALUES ${batch.map(() => rowPlaceholder).join()}
           ON CONFLICT DO UPDATE SET ${assignments.join()}`,
          batch.flatMap(encodeRow),
        );
      }
    },

    async deleteRows(db, clause, params) {
      await db.write(tableName, `DELETE FROM ${tableName} ${clause}`, params);
    },

    async countRows(db, clause = '', params = []) {
      const sql = `SELECT COUNT(*) AS rowCount FROM ${tableName} ${clause}`;
      const [{ rowCount }] = await db.query(sql, params);
      return rowCount;
    },
  };
}
