import {
  incrementAttemptCount,
  markChunkTranscribed,
} from '@database/audioChunkRepository';
import {
  getLastSegment,
  insertRecognizedSegments,
} from '@database/segmentRepository';
import { getChunkPath } from '@utils/audioPaths';

import { labelSegments } from './labelSegments';
import { updateTranscriptionStatus } from './transcriptionStatus';

function saveSegments(database, chunk, segments) {
  return database.transaction(async transaction => {
    const lastSegment = await getLastSegment(transaction, chunk.encounterId);
    const labeledSegments = labelSegments(segments, {
      offsetMs: chunk.startMs,
      language: chunk.language,
      // The last segment does not precede a chunk that is being retried.
      previousSegment:
        lastSegment?.startMs <= chunk.startMs ? lastSegment : null,
    });
    await insertRecognizedSegments(
      transaction,
      chunk.encounterId,
      labeledSegments,
    );
    await markChunkTranscribed(transaction, chunk.id);
  });
}

/** Makes one attempt to transcribe `chunk`, and returns whether it succeeded. */
export async function transcribeChunk(
  { database, fileSystem, recognizer },
  chunk,
) {
  await database.transaction(async transaction => {
    // Another device may have set `ready` while this chunk was waiting.
    await updateTranscriptionStatus(transaction, chunk.encounterId);
    // The attempt is counted first, because a native crash cannot be caught.
    await incrementAttemptCount(transaction, chunk.id);
  });

  let segments;
  try {
    segments = await recognizer.recognizeChunk({
      filePath: getChunkPath(fileSystem, chunk),
      language: chunk.language,
    });
  } catch {
    // The user sees the failure as a missing time range after the last attempt.
    return false;
  }
  await saveSegments(database, chunk, segments);
  return true;
}
