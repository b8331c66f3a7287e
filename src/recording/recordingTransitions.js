// The changes to an encounter's row when its recording resumes, stops or is recovered.
import { SAMPLE_RATE } from '@constants/audio';
import {
  listChunks,
  listEncounterIdsWithOpenChunks,
} from '@database/audioChunkRepository';
import {
  getEncounter,
  listEncountersRecordedHere,
  updateEncounter,
} from '@database/encounterRepository';

import { recoverOpenChunks } from './chunkFiles';

export function isResumable(encounter) {
  return (
    encounter.isRecordedHere &&
    ['recording', 'paused'].includes(encounter.status)
  );
}

/** Returns the `firstChunk` of the encounter's next capture. */
export async function getNextChunkPosition(database, encounter) {
  const lastChunk = (await listChunks(database, encounter.id)).at(-1);
  return {
    encounterId: encounter.id,
    index: lastChunk ? lastChunk.index + 1 : 0,
    // `durationSec` is the later position only after audio has been deleted.
    startSample: Math.max(
      lastChunk?.endSample ?? 0,
      encounter.durationSec * SAMPLE_RATE,
    ),
    language: lastChunk?.language ?? encounter.spokenLanguages[0],
  };
}

/** Stops an encounter that was recovered at launch, or that another device left unfinished. */
export async function finishInactiveEncounter(
  { database, fileSystem },
  encounterId,
) {
  await recoverOpenChunks({ database, fileSystem }, encounterId);
  const encounter = await getEncounter(database, encounterId);
  if (!encounter || (encounter.isRecordedHere && !isResumable(encounter))) {
    return;
  }
  await updateEncounter(database, encounterId, {
    // Another device's audio cannot be transcribed here, so the text so far is final.
    status: encounter.isRecordedHere ? 'transcribing' : 'ready',
    endedAt:
      encounter.endedAt ?? encounter.startedAt + encounter.durationSec * 1000,
  });
}

/** Runs at launch, when any recording in progress was ended by a kill or a crash. */
export async function recoverRecordings({ database, fileSystem }) {
  for (const { id } of await listEncountersRecordedHere(database, [
    'recording',
  ])) {
    await updateEncounter(database, id, { status: 'paused' });
  }
  for (const encounterId of await listEncounterIdsWithOpenChunks(database)) {
    await recoverOpenChunks({ database, fileSystem }, encounterId);
  }
}
