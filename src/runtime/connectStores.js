import { getUser } from '@database/userRepository';
import { useRecordingStore } from '@store/recordingStore';
import { useSessionStore } from '@store/sessionStore';
import { useSpeechModelStore } from '@store/speechModelStore';
import { useSyncStore } from '@store/syncStore';

function mirrorState(source, store) {
  store.setState(source.getState());
  return source.subscribe(state => store.setState(state));
}

/** Copies the runtime's state into the stores. Returns a function that stops copying. */
export function connectStores({
  services,
  database,
  recorder,
  speechModels,
  syncEngine,
}) {
  const unsubscribeFunctions = [
    mirrorState(recorder, useRecordingStore),
    mirrorState(speechModels, useSpeechModelStore),
    mirrorState(syncEngine, useSyncStore),
    services.network.subscribe(isOnline => useSyncStore.setState({ isOnline })),
    database.subscribe(async tableNames => {
      if (tableNames.has('users')) {
        useSessionStore.setState({ user: await getUser(database) });
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
