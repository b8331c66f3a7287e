import { useShallow } from 'zustand/react/shallow';
import { useRecordingStore } from '@store/recordingStore';

/**
 * Returns the recorder's `status` and `activeLanguage` for `encounterId`. An encounter that the
 * recorder does not hold, such as one recovered after a kill, is paused with no active language.
 */
export function useEncounterRecording(encounterId) {
  return useRecordingStore(
    useShallow(state =>
      state.encounterId === encounterId
        ? { status: state.status, activeLanguage: state.activeLanguage }
        : { status: 'paused', activeLanguage: null },
    ),
  );
}
