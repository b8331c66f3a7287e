import { SAMPLE_RATE, SAMPLES_PER_MS } from '@constants/audio';

import { BOOLEAN, defineTable, JSON_LIST, SCALAR } from './defineTable';

const MAX_ATTEMPT_COUNT = 3;

// A chunk whose audio was deleted before it was transcribed keeps its row, with
// an empty path, so that `failedChunkCount` still reports the missing speech.
const HAS_AUDIO = "file_path <> ''";
const IS_UNTRANSCRIBED = 'transcribed = 0';
const IS_PENDING = `${IS_UNTRANSCRIBED} AND attempt_count < ${MAX_ATTEMPT_COUNT}`;
const IS_FAILED = `${IS_UNTRANSCRIBED} AND attempt_count >= ${MAX_ATTEMPT_COUNT}`;

const END_SAMPLE = `start_sample + CAST(ROUND(duration_sec * ${SAMPLE_RATE}) AS INTEGER)`;

const chunks = defineTable(
  'audio_chunks',
  {
    id: SCALAR,
    encounterId: SCALAR,
    filePath: SCALAR,
    durationSec: SCALAR,
    transcribed: BOOLEAN,
    language: SCALAR,
    startSample: SCALAR,
    attemptCount: SCALAR,
    isClosed: BOOLEAN,
  },
  {
    index: 'chunk_index',
    endSample: END_SAMPLE,
    startMs: `start_sample / ${SAMPLES_PER_MS}`,
    endMs: `(${END_SAMPLE}) / ${SAMPLES_PER_MS}`,
  },
);

function updateChunks(db, clause, params) {
  return db.write('audio_chunks', `UPDATE audio_chunks ${clause}`, params);
}

/** Inserts an open chunk. Does nothing for a deleted `encounterId`. */
export function insertChunk(
  db,
  { id, encounterId, index, filePath, language, startSample },
) {
  return db.write(
    'audio_chunks',
    `INSERT INTO audio_chunks (encounter_id, id, chunk_index, file_path, language, start_sample)
     SELECT id, ?, ?, ?, ?, ? FROM encounters WHERE id = ?`,
    [id, index, filePath, language, startSample, encounterId],
  );
}

export function markChunkClosed(db, id, sampleCount) {
  return updateChunks(db, 'SET is_closed = 1, duration_sec = ? WHERE id = ?', [
    sampleCount / SAMPLE_RATE,
    id,
  ]);
}

export function markChunkTranscribed(db, id) {
  return updateChunks(db, 'SET transcribed = 1 WHERE id = ?', [id]);
}

export function incrementAttemptCount(db, id) {
  return updateChunks(
    db,
    'SET attempt_count = attempt_count + 1 WHERE id = ?',
    [id],
  );
}

export function resetFailedChunks(db, encounterId) {
  return updateChunks(
    db,
    `SET attempt_count = 0 WHERE encounter_id = ? AND ${IS_FAILED} AND ${HAS_AUDIO}`,
    [encounterId],
  );
}

export function deleteChunk(db, id) {
  return chunks.deleteRows(db, 'WHERE id = ?', [id]);
}

export function deleteTranscribedChunks(db, encounterId) {
  return chunks.deleteRows(db, 'WHERE encounter_id = ? AND transcribed', [
    encounterId,
  ]);
}

/** Marks the untranscribed chunks as failed, with no audio to retry. */
export function discardUntranscribedChunks(db, encounterId) {
  return updateChunks(
    db,
    `SET file_path = '', attempt_count = ${MAX_ATTEMPT_COUNT}
     WHERE encounter_id = ? AND is_closed AND ${IS_UNTRANSCRIBED}`,
    [encounterId],
  );
}

/** Lists the chunks that have audio, in recorded order. */
export function listChunks(db, encounterId) {
  return chunks.selectRows(
    db,
    `WHERE encounter_id = ? AND ${HAS_AUDIO} ORDER BY chunk_index`,
    [encounterId],
  );
}

/** Lists the chunks that are out of attempts and can be retried. */
export function listFailedChunks(db, encounterId) {
  return chunks.selectRows(
    db,
    `WHERE encounter_id = ? AND ${IS_FAILED} AND ${HAS_AUDIO} ORDER BY chunk_index`,
    [encounterId],
  );
}

/** Returns the oldest closed chunk in one of `languages` that has attempts left, or null. */
export function getNextPendingChunk(db, languages) {
  return chunks.selectRow(
    db,
    `WHERE ${IS_PENDING} AND is_closed AND language IN ${JSON_LIST} ORDER BY rowid`,
    [JSON.stringify(languages)],
  );
}

export async function listEncounterIdsWithOpenChunks(db) {
  const rows = await db.query(
    `SELECT DISTINCT encounter_id AS encounterId FROM audio_chunks
     WHERE ${IS_UNTRANSCRIBED} AND NOT is_closed`,
  );
  return rows.map(row => row.encounterId);
}

/** Without `encounterId`, covers every encounter. */
export async function listPendingChunkLanguages(db, encounterId = null) {
  const rows = await db.query(
    `SELECT DISTINCT language FROM audio_chunks
     WHERE ${IS_PENDING} AND encounter_id = COALESCE(?, encounter_id)`,
    [encounterId],
  );
  return rows.map(row => row.language);
}

/** Counts the audio that has no text yet. Without `encounterId`, covers every encounter. */
export function countUntranscribedChunks(db, encounterId = null) {
  return chunks.countRows(
    db,
    `WHERE ${IS_UNTRANSCRIBED} AND ${HAS_AUDIO} AND encounter_id = COALESCE(?, encounter_id)`,
    [encounterId],
  );
}

export function countFailedChunks(db, encounterId) {
  return chunks.countRows(db, `WHERE encounter_id = ? AND ${IS_FAILED}`, [
    encounterId,
  ]);
}

/** Returns those of `encounterIds` for which no chunk has audio. */
export async function findEncounterIdsWithoutAudio(db, encounterIds) {
  const rows = await db.query(
    `SELECT value FROM json_each(?) WHERE NOT EXISTS
       (SELECT 1 FROM audio_chunks WHERE encounter_id = value AND ${HAS_AUDIO})`,
    [JSON.stringify(encounterIds)],
  );
  return rows.map(row => row.value);
}

/** Returns those of `encounterIds` that are ready, and have a final note and transcribed audio. */
export async function findFinalizedEncounterIds(db, encounterIds) {
  const rows = await db.query(
    `SELECT value FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM notes WHERE encounter_id = value AND status = 'final')
       AND EXISTS (SELECT 1 FROM encounters WHERE id = value AND status = 'ready')
       AND EXISTS (SELECT 1 FROM audio_chunks WHERE encounter_id = value AND transcribed)`,
    [JSON.stringify(encounterIds)],
  );
  return rows.map(row => row.value);
}
