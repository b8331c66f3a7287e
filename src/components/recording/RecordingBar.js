import { useRecordingStore } from '@store/recordingStore';
import ActiveRecordingBar from './ActiveRecordingBar';

/**
 * Shows that a recording continues, and leads back to it with `onPress(encounterId)`.
 * Without `onPress`, as when signed out, it shows no patient label and offers Stop.
 */
export default function RecordingBar({ onPress }) {
  const encounterId = useRecordingStore(state => state.encounterId);

  return encounterId ? (
    <ActiveRecordingBar encounterId={encounterId} onPress={onPress} />
  ) : null;
}
