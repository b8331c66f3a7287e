import assert from 'node:assert/strict';

/**
 * The expected outcome of a run, written without the app's merge code: the
 * newest edit of each row wins, and no delete is undone.
 */
export function createConvergenceModel() {
  const rowsById = new Map();
  const deletedIds = new Set();
  const statusByEncounterId = new Map();

  /**
   * The recording device answers another device's edit of its encounter by
   * uploading it again 1 ms later with the true status. Such an edit has
   * `mayBeReissued`, and can tie with one that is 1 ms newer.
   */
  function recordEdit({ id, encounterId = id }, edit) {
    const edits = rowsById.get(id)?.edits ?? [];
    rowsById.set(id, { id, encounterId, edits: [...edits, edit] });
  }

  function listWinningValues(id) {
    const { edits } = rowsById.get(id);
    const newestTimeMs = Math.max(...edits.map(({ timeMs }) => timeMs));
    return edits
      .filter(
        edit => edit.timeMs + (edit.mayBeReissued ? 1 : 0) >= newestTimeMs,
      )
      .map(({ value }) => value);
  }

  /** `rows` are the server's, as `{id, value, status}`. */
  function checkRows(rows) {
    const expectedIds = [...rowsById.values()]
      .filter(
        row => !deletedIds.has(row.id) && !deletedIds.has(row.encounterId),
      )
      .map(({ id }) => id);
    assert.deepEqual(rows.map(({ id }) => id).sort(), expectedIds.sort());
    for (const { id, value, status } of rows) {
      const expectedValues = listWinningValues(id);
      assert.ok(
        expectedValues.includes(value),
        `row ${id} has value "${value}", expected one of: ${expectedValues}`,
      );
      assert.equal(status, statusByEncounterId.get(id));
    }
  }

  return {
    recordEdit,
    recordDelete: id => deletedIds.add(id),
    recordStatus: (id, status) => statusByEncounterId.set(id, status),
    checkRows,
  };
}
