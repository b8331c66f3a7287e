import { updateSegment } from '@database/segmentRepository';
import { useDatabaseWrite } from './useDatabaseWrite';

function updateSpeaker(database, segment, speaker) {
  return updateSegment(database, segment.id, { speaker });
}

/** Returns `changeSpeaker(segment, speaker)`, with a stable identity for memoized rows. */
export function useChangeSpeaker() {
  return useDatabaseWrite(updateSpeaker);
}
