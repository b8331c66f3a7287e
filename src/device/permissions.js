import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

function listRecordingPermissions() {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];
}

export function createPermissions() {
  // Android's `check` returns DENIED both before the first request and after a refusal.
  let wasRequestRefused = false;

  return {
    async checkRecording() {
      const results = await Promise.all(
        listRecordingPermissions().map(permission => check(permission)),
      );
      const missingResults = results.filter(
        result => result !== RESULTS.GRANTED,
      );
      if (missingResults.length === 0) {
        return 'granted';
      }
      const isRequestable = missingResults.every(
        result => result === RESULTS.DENIED,
      );
      return isRequestable && !wasRequestRefused ? 'undetermined' : 'denied';
    },

    async requestRecording() {
      for (const permission of listRecordingPermissions()) {
        if ((await request(permission)) !== RESULTS.GRANTED) {
          wasRequestRefused = true;
          return 'denied';
        }
      }
      if (Platform.OS === 'android') {
        // Shows the recording notification. The foreground service runs without it.
        await requestNotifications();
      }
      return 'granted';
    },

    async openSettings() {
      // The user may choose "Ask every time" there, which `check` also reports as DENIED.
      wasRequestRefused = false;
      await openSettings('application');
    },
  };
}
