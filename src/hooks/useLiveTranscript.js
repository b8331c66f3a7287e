import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { listSegments } from '@database/segmentRepository';
import { useRecordingStore } from '@store/recordingStore';
import { useDatabaseQuery } from './useDatabaseQuery';

/** A chunk's segments can be read just before its partial results are removed. */
function appendPartialResults(segments, partialResults) {
  const storedUntilMs = segments.at(-1)?.endMs ?? 0;
  return [
    ...segments,
    ...partialResults.filter(
      ({ startMs, endMs }) => (startMs + endMs) / 2 > storedUntilMs,
    ),
  ];
}

/** Returns `rows`: the stored segments of `encounterId`, followed by its partial results. */
export function useLiveTranscript(encounterId) {
  const partialResults = useRecordingStore(state => state.partialResults);
  const {
    data: segments,
    error,
    isPlaceholderData,
    refetch,
  } = useDatabaseQuery({
    // The oldest partial result changes when a chunk's segments have been stored.
    queryKey: ['liveSegments', encounterId, partialResults[0]?.id],
    tables: ['segments'],
    queryFn: database => listSegments(database, encounterId),
    placeholderData: keepPreviousData,
  });

  // Replaced partial results stay until their segments are read. Otherwise 30 s of text would
  // disappear for a frame, and the list would lose its scroll position.
  const [visibleResults, setVisibleResults] = useState(partialResults);
  if (!isPlaceholderData && visibleResults !== partialResults) {
    setVisibleResults(partialResults);
  }

  const rows = useMemo(
    () =>
      appendPartialResults(
        segments ?? [],
        visibleResults.filter(result => result.encounterId === encounterId),
      ),
    [segments, visibleResults, encounterId],
  );
  return { rows, error, refetch };
}
