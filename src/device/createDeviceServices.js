import { getApiBaseUrl } from '@config/environment';
import { createSpeechRecognizer } from '@transcription/speechRecognizer';
import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { database } from './database';
import { deviceInfo } from './deviceInfo';
import { fileSystem } from './fileSystem';
import { keychain } from './keychain';
import { createMicrophone } from './microphone';
import { createNetwork } from './network';
import { openSocket } from './openSocket';
import { pdfRenderer } from './pdfRenderer';
import { createPermissions } from './permissions';
import { shareSheet } from './shareSheet';
import { speechEngine } from './speechEngine';
import { vibration } from './vibration';

/** Returns everything that only a phone provides. The app receives it as `services`. */
export function createDeviceServices() {
  return {
    apiBaseUrl: getApiBaseUrl(),
    appState,
    backgroundTask,
    biometrics,
    clipboard,
    database,
    deviceInfo,
    fileSystem,
    keychain,
    microphone: createMicrophone(),
    network: createNetwork(),
    openSocket,
    pdfRenderer,
    permissions: createPermissions(),
    recognizer: createSpeechRecognizer({ engine: speechEngine, fileSystem }),
    shareSheet,
    vibration,
  };
}
