const AUDIO_DIRECTORY_NAME = 'audio';

/** Holds one directory for each encounter, named by its id. */
export function getAudioDirectory(fileSystem) {
  return `${fileSystem.dataDirectory}/${AUDIO_DIRECTORY_NAME}`;
}

export function getEncounterDirectory(fileSystem, encounterId) {
  return `${getAudioDirectory(fileSystem)}/${encounterId}`;
}

/** A chunk's `filePath` is relative to `dataDirectory`, which moves when iOS updates the app. */
export function buildChunkFilePath(encounterId, index) {
  return `${AUDIO_DIRECTORY_NAME}/${encounterId}/${index}.wav`;
}

/** Returns the absolute path of the chunk's file. */
export function getChunkPath(fileSystem, chunk) {
  return `${fileSystem.dataDirectory}/${chunk.filePath}`;
}
