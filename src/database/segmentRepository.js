import { nanoid } from 'nanoid';

import { MAX_SEGMENT_COUNT } from '@constants/limits';
import { countWords } from '@utils/countWords';

import { defineTable, JSON_LIST, NO_LIMIT, SCALAR } from './defineTable';
import { getEncounter, reserveSegmentIndexes } from './encounterRepository';
import { fitSegmentsToLimits } from './fitSegmentsToLimits';
import { segmentInputSchema } from './inputSchemas';
import { applyChanges, getNextUpdatedAt, hasChanges } from './localChanges';
import { enqueueSyncOps } from './syncOpRepository';
import { insertTombstones } from './tombstoneRepository';

const SPOKEN_ORDER = 'ORDER BY start_ms, "index", id';

const segments = defineTable('segments', {
  id: SCALAR,
  encounterId: SCALAR,
  index: SCALAR,
  startMs: SCALAR,
  endMs: SCALAR,
  speaker: SCALAR,
  language: SCALAR,
  text: SCALAR,
  source: SCALAR,
  updatedAt: SCALAR,
});

function getSegment(db, id) {
  return segments.selectRow(db, 'WHERE id = ?', [id]);
}

function countSegments(db, encounterId) {
  return segments.countRows(db, 'WHERE encounter_id = ?', [encounterId]);
}

export function listSegments(db, encounterId, limit = NO_LIMIT) {
  return segments.selectRows(
    db,
    `WHERE encounter_id = ? ${SPOKEN_ORDER} LIMIT ?`,
    [encounterId, limit],
  );
}

export function listSegmentsByIds(db, ids) {
  return segments.selectRows(db, `WHERE id IN ${JSON_LIST} ${SPOKEN_ORDER}`, [
    JSON.stringify(ids),
  ]);
}

export function getLastSegment(db, encounterId) {
  return segments.selectRow(
    db,
    'WHERE encounter_id = ? ORDER BY start_ms DESC, "index" DESC, id DESC',
    [encounterId],
  );
}

export async function countTranscriptWords(db, encounterIds) {
  const [{ transcript }] = await db.query(
    `SELECT COALESCE(GROUP_CONCAT(text, ' '), '') AS transcript
     FROM segments WHERE encounter_id IN ${JSON_LIST}`,
    [JSON.stringify(encounterIds)],
  );
  return countWords(transcript);
}

/** Returns the value that a note drafted now would have as `transcriptVersion`. */
export async function getTranscriptVersion(db, encounterIds) {
  // SQLite formats the sum, which can exceed Number.MAX_SAFE_INTEGER.
  const [{ version }] = await db.query(
    `SELECT COUNT(*) || ':' || COALESCE(SUM(updated_at), 0) AS version
     FROM segments WHERE encounter_id IN ${JSON_LIST}`,
    [JSON.stringify(encounterIds)],
  );
  return version;
}

/** Stores rows as they are, with no SyncOp. */
export function saveSegments(db, rows) {
  return segments.upsertRows(db, rows);
}

/** Removes segments, and enqueues no SyncOp. */
export async function purgeSegments(db, ids) {
  await segments.deleteRows(db, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
  await insertTombstones(db, 'segment', ids);
}

function enqueueSegmentOps(transaction, rows, op) {
  return enqueueSyncOps(transaction, {
    entity: 'segment',
    entityIds: rows.map(({ id }) => id),
    encounterId: rows[0].encounterId,
    op,
  });
}

async function saveLocalSegments(transaction, rows) {
  await saveSegments(transaction, rows);
  await enqueueSegmentOps(transaction, rows, 'upsert');
}

/** Does nothing for a deleted `encounterId`. */
export function insertRecognizedSegments(db, encounterId, recognizedSegments) {
  return db.transaction(async transaction => {
    const fittedSegments = fitSegmentsToLimits(
      recognizedSegments,
      await countSegments(transaction, encounterId),
    );
    const firstIndex = await reserveSegmentIndexes(
      transaction,
      encounterId,
      fittedSegments.length,
    );
    if (firstIndex === null || fittedSegments.length === 0) {
      return;
    }
    const updatedAt = transaction.getNowMs();
    // Only the recording device recognizes segments, so a counter is unique.
    // Unlike a random id, it adds almost nothing to a gzip batch.
    const rows = fittedSegments.map((segment, offset) =>
      segmentInputSchema.parse({
        ...segment,
        id: `${encounterId}-${firstIndex + offset}`,
        encounterId,
        index: firstIndex + offset,
        startMs: Math.round(segment.startMs),
        endMs: Math.round(segment.endMs),
        source: 'onDevice',
        updatedAt,
      }),
    );
    await saveLocalSegments(transaction, rows);
  });
}

/** Appends the clinician's own text after everything recorded so far, and returns the segment. */
export function addTypedSegment(db, encounterId, { text, language }) {
  return db.transaction(async transaction => {
    const encounter = await getEncounter(transaction, encounterId);
    if (!encounter) {
      throw new Error(`encounter ${encounterId} does not exist`);
    }
    const segmentCount = (await countSegments(transaction, encounterId)) + 1;
    if (segmentCount > MAX_SEGMENT_COUNT) {
      throw new RangeError(
        `segment count ${segmentCount} exceeds limit ${MAX_SEGMENT_COUNT}`,
      );
    }
    const lastSegment = await getLastSegment(transaction, encounterId);
    const startMs = Math.max(
      lastSegment?.endMs ?? 0,
      encounter.durationSec * 1000,
    );
    const segment = segmentInputSchema.parse({
      id: nanoid(),
      encounterId,
      index: lastSegment ? lastSegment.index + 1 : 0,
      startMs,
      endMs: startMs,
      speaker: 'clinician',
      language,
      text,
      source: 'typed',
      updatedAt: transaction.getNowMs(),
    });
    await saveLocalSegments(transaction, [segment]);
    return segment;
  });
}

/** Changes any of `text`, `speaker` and `language`. Does nothing for a deleted `id`. */
export function updateSegment(db, id, { text, speaker, language }) {
  return db.transaction(async transaction => {
    const segment = await getSegment(transaction, id);
    if (!segment) {
      return;
    }
    const fields = segmentInputSchema.parse(
      applyChanges(segment, { text, speaker, language }),
    );
    if (!hasChanges(segment, fields)) {
      return;
    }
    const isCorrected =
      segment.source === 'onDevice' && fields.text !== segment.text;
    await saveLocalSegments(transaction, [
      {
        ...fields,
        source: isCorrected ? 'edited' : segment.source,
        updatedAt: getNextUpdatedAt(transaction, segment),
      },
    ]);
  });
}

export function deleteSegment(db, id) {
  return db.transaction(async transaction => {
    const segment = await getSegment(transaction, id);
    if (segment) {
      await purgeSegments(transaction, [id]);
      await enqueueSegmentOps(transaction, [segment], 'delete');
    }
  });
}
