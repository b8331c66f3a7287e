import {
  completeDraftRequests,
  listAllDraftRequests,
} from '@database/draftRequestRepository';
import {
  enqueueEncounterOp,
  listEncountersByIds,
  purgeEncounters,
  saveEncounters,
} from '@database/encounterRepository';
import { hasChanges } from '@database/localChanges';
import {
  listNotesByIds,
  purgeNotes,
  saveNotes,
} from '@database/noteRepository';
import {
  listSegmentsByIds,
  purgeSegments,
  saveSegments,
} from '@database/segmentRepository';
import { discardSyncOps } from '@database/syncOpRepository';
import { findDeletedIds } from '@database/tombstoneRepository';

import { mergeEncounter } from './mergeEncounter';
import { mergeNote } from './mergeNote';

async function storeEncounters(transaction, winners, localRowsById) {
  const merges = winners.map(row =>
    mergeEncounter(localRowsById.get(row.id), row),
  );
  await saveEncounters(
    transaction,
    merges.map(({ encounter }) => encounter),
  );
  for (const { encounter } of merges.filter(merge => merge.needsUpload)) {
    await enqueueEncounterOp(transaction, encounter.id, 'upsert');
  }
}

async function storeNotes(transaction, winners, localRowsById) {
  const draftRequests = await listAllDraftRequests(transaction);
  await saveNotes(
    transaction,
    winners.map(row =>
      mergeNote(localRowsById.get(row.id), row, draftRequests),
    ),
  );
}

const REPOSITORIES = {
  encounter: {
    listRows: listEncountersByIds,
    storeRows: storeEncounters,
    purgeRows: purgeEncounters,
  },
  segment: {
    listRows: listSegmentsByIds,
    storeRows: saveSegments,
    purgeRows: purgeSegments,
  },
  note: {
    listRows: listNotesByIds,
    storeRows: storeNotes,
    purgeRows: purgeNotes,
  },
};

const getIds = rows => rows.map(({ id }) => id);

async function applyDeletions(transaction, deletions) {
  for (const [entity, { purgeRows }] of Object.entries(REPOSITORIES)) {
    const ids = getIds(deletions.filter(row => row.entity === entity));
    if (ids.length > 0) {
      await purgeRows(transaction, ids);
      await discardSyncOps(transaction, entity, ids);
    }
  }
}

async function omitDeletedRows(transaction, entity, rows) {
  const deletedIds = await findDeletedIds(transaction, entity, getIds(rows));
  const deletedEncounterIds = await findDeletedIds(transaction, 'encounter', [
    ...new Set(rows.map(({ encounterId }) => encounterId)),
  ]);
  return rows.filter(
    row => !deletedIds.has(row.id) && !deletedEncounterIds.has(row.encounterId),
  );
}

/** On a tie the server keeps its stored row, so every device must take that one. */
function isServerRowWinner(serverRow, localRow) {
  return (
    !localRow ||
    (serverRow.updatedAt >= localRow.updatedAt &&
      hasChanges(localRow, serverRow))
  );
}

async function applyRows(transaction, entity, serverRows) {
  if (serverRows.length === 0) {
    return;
  }
  const { listRows, storeRows } = REPOSITORIES[entity];
  const rows = await omitDeletedRows(transaction, entity, serverRows);
  const localRows = await listRows(transaction, getIds(rows));
  const localRowsById = new Map(localRows.map(row => [row.id, row]));
  const winners = rows.filter(row =>
    isServerRowWinner(row, localRowsById.get(row.id)),
  );
  if (winners.length > 0) {
    await discardSyncOps(transaction, entity, getIds(winners));
    await storeRows(transaction, winners, localRowsById);
  }
}

/**
 * Merges a pulled page, or the reply to an upload, into SQLite. The newest
 * `updatedAt` wins, and a deleted row stays deleted.
 */
export function applyServerChanges(
  db,
  { encounters = [], segments = [], notes = [], deletions = [] },
) {
  return db.transaction(async transaction => {
    await applyDeletions(transaction, deletions);
    await applyRows(
      transaction,
      'encounter',
      encounters.map(encounter => ({ ...encounter, isOnServer: true })),
    );
    await applyRows(transaction, 'segment', segments);
    await applyRows(transaction, 'note', notes);
    if (notes.length > 0) {
      await completeDraftRequests(
        transaction,
        notes.map(({ modelRequestId }) => modelRequestId),
      );
    }
  });
}
