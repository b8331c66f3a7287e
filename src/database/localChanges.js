/** An edit beats the version that it was made on, whatever this device's clock says. */
export function getNextUpdatedAt(db, previousRow) {
  return Math.max(db.getNowMs(), previousRow.updatedAt + 1);
}

/** Returns `row` with `changes` applied. An undefined value changes nothing. */
export function applyChanges(row, changes) {
  const definedChanges = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  return { ...row, ...Object.fromEntries(definedChanges) };
}

/** A write that changes nothing is skipped, so that it cannot beat another device's edit. */
export function hasChanges(row, changes) {
  return Object.entries(changes).some(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(row[field]),
  );
}
