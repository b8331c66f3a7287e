import RecordingBar from '@components/recording/RecordingBar';
import SafeFrame from '@components/ui/SafeFrame';
import { useIsHeaderHidden } from '@hooks/useIsHeaderHidden';
import { useSessionStore } from '@store/sessionStore';

/** Wraps each screen, so that a recording in progress is visible from all of them. */
export default function RouteFrame({ navigation, route, children }) {
  const isSignedIn = useSessionStore(state => state.status === 'signedIn');
  const isHeaderHidden = useIsHeaderHidden();

  const openRecording = encounterId =>
    navigation.navigate('Recording', { encounterId }, { pop: true });

  return (
    <SafeFrame>
      {route.name !== 'Recording' && !isHeaderHidden && (
        <RecordingBar onPress={isSignedIn ? openRecording : undefined} />
      )}
      {children}
    </SafeFrame>
  );
}
