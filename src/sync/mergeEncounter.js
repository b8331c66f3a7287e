import { hasChanges } from '@database/localChanges';

function getRecordingFields(localEncounter, serverEncounter) {
  // Finishing a paused recording from another device cuts nothing short.
  const isFinishedElsewhere =
    localEncounter.status === 'paused' && serverEncounter.status === 'ready';
  const { status, endedAt } = isFinishedElsewhere
    ? serverEncounter
    : localEncounter;
  const { durationSec, failedChunkCount } = localEncounter;
  return { status, endedAt, durationSec, failedChunkCount };
}

/**
 * Returns the `encounter` to store when the server's row wins, and whether it
 * `needsUpload`.
 *
 * Only the recording device knows the state of its recording. Another device's
 * row can carry a stale `recording`, which would strand a finished encounter, or
 * an early `ready`, which would allow a draft from half a transcript. So the
 * recording device keeps those fields, and uploads them over that row.
 */
export function mergeEncounter(localEncounter, serverEncounter) {
  const isRecordedHere = localEncounter?.isRecordedHere ?? false;
  const recordingFields = isRecordedHere
    ? getRecordingFields(localEncounter, serverEncounter)
    : {};
  const needsUpload = hasChanges(serverEncounter, recordingFields);
  return {
    encounter: {
      ...serverEncounter,
      ...recordingFields,
      // The current time would also beat edits that have not arrived yet.
      updatedAt: serverEncounter.updatedAt + (needsUpload ? 1 : 0),
      isRecordedHere,
    },
    needsUpload,
  };
}
