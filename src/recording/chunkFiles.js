import { BYTES_PER_SAMPLE, SAMPLE_RATE } from '@constants/audio';
import {
  deleteChunk,
  insertChunk,
  listChunks,
  markChunkClosed,
} from '@database/audioChunkRepository';
import { updateEncounter } from '@database/encounterRepository';
import { getChunkPath, getEncounterDirectory } from '@utils/audioPaths';
import { getFileSizeIfPresent } from '@utils/files';
import { encodeWavHeader, WAV_HEADER_SIZE } from '@utils/wav';

export function getDurationSec(sampleCount) {
  return Math.floor(sampleCount / SAMPLE_RATE);
}

/** The row is inserted first, so that every audio file has a row for recovery to find. */
export async function openChunkFile({ database, fileSystem }, chunk) {
  await insertChunk(database, chunk);
  await fileSystem.makeDirectory(
    getEncounterDirectory(fileSystem, chunk.encounterId),
  );
  await fileSystem.writeFile(
    getChunkPath(fileSystem, chunk),
    encodeWavHeader(0),
  );
}

export async function closeChunkFile(
  { database, fileSystem },
  chunk,
  sampleCount,
) {
  await fileSystem.writeAt(
    getChunkPath(fileSystem, chunk),
    encodeWavHeader(sampleCount),
    0,
  );
  await database.transaction(async transaction => {
    await markChunkClosed(transaction, chunk.id, sampleCount);
    await updateEncounter(transaction, chunk.encounterId, {
      durationSec: getDurationSec(chunk.startSample + sampleCount),
    });
  });
}

async function countStoredSamples(fileSystem, chunk) {
  const size = await getFileSizeIfPresent(
    fileSystem,
    getChunkPath(fileSystem, chunk),
  );
  return Math.max(0, Math.floor((size - WAV_HEADER_SIZE) / BYTES_PER_SAMPLE));
}

/** Closes the chunks that a crash or a failed write left open, using their file sizes. */
export async function recoverOpenChunks({ database, fileSystem }, encounterId) {
  const chunks = await listChunks(database, encounterId);
  const recoveredChunks = [];
  for (const chunk of chunks.filter(({ isClosed }) => !isClosed)) {
    const endSample =
      chunk.startSample + (await countStoredSamples(fileSystem, chunk));
    // After a crash during a cut, two open chunks overlap.
    const previousEndSample =
      recoveredChunks.at(-1)?.endSample ?? chunk.startSample;
    if (endSample > previousEndSample) {
      recoveredChunks.push({ ...chunk, endSample });
    } else {
      await fileSystem.remove(getChunkPath(fileSystem, chunk));
      await deleteChunk(database, chunk.id);
    }
  }

  for (const [index, chunk] of recoveredChunks.entries()) {
    const endSample =
      recoveredChunks[index + 1]?.startSample ?? chunk.endSample;
    await closeChunkFile(
      { database, fileSystem },
      chunk,
      endSample - chunk.startSample,
    );
  }
}
