import { keepPreviousData } from '@tanstack/react-query';
import { listFailedChunks } from '@database/audioChunkRepository';
import { listSegments } from '@database/segmentRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

const FIRST_PAGE_SEGMENT_COUNT = 100;

async function listTranscriptRows(database, encounterId, limit) {
  const chunks = await listFailedChunks(database, encounterId);
  return [
    ...chunks.map(chunk => ({ ...chunk, isFailedChunk: true })),
    ...(await listSegments(database, encounterId, limit)),
  ].sort((first, second) => first.startMs - second.startMs);
}

/** Returns a query of the segments and failed chunks, in spoken order. It reads one page until `needsAllRows`. */
export function useTranscriptRows(encounterId, { needsAllRows, isEnabled }) {
  const limit = needsAllRows ? undefined : FIRST_PAGE_SEGMENT_COUNT;
  return useDatabaseQuery({
    queryKey: ['transcriptRows', encounterId, limit],
    tables: ['segments', 'audio_chunks'],
    queryFn: database => listTranscriptRows(database, encounterId, limit),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}
