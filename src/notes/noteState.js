export function areEncountersReady(encounters) {
  return encounters.every(({ status }) => status === 'ready');
}

/** Returns what a draft from `sourceEncounters` (oldest first) must wait for, or null. */
function getWaitReason({ sourceEncounters, isOnline }) {
  if (!isOnline) {
    return 'network';
  }
  if (!areEncountersReady(sourceEncounters.slice(-1))) {
    return 'transcript';
  }
  return areEncountersReady(sourceEncounters) ? null : 'earlierTranscript';
}

/** `status` is a NoteStatus, or null before the first request. A regeneration's status takes precedence. */
export function getNoteState({
  note,
  draftRequest,
  sourceEncounters,
  isOnline,
}) {
  const status = draftRequest?.status ?? note?.status ?? null;
  const isWaiting = status === 'queued' || (status === null && !isOnline);
  return {
    status,
    waitReason: isWaiting
      ? getWaitReason({ sourceEncounters, isOnline })
      : null,
  };
}
