import { createFakeAppState } from '../standIns/createFakeAppState';
import { createFakeDeviceInfo } from '../standIns/createFakeDeviceInfo';
import { createFakeNetwork } from '../standIns/createFakeNetwork';
import { createFakePermissions } from '../standIns/createFakePermissions';
import { createMemoryFileSystem } from '../standIns/createMemoryFileSystem';
import { createMemoryKeychain } from '../standIns/createMemoryKeychain';
import { createAudioServices } from './createAudioServices';
import { createSharingServices } from './createSharingServices';
import {
  createPersistentDatabase,
  loadPersistentMap,
} from './persistentStorage';

function createBrowserNetwork() {
  const network = createFakeNetwork(navigator.onLine);
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return network;
}

function createBrowserAppState() {
  const appState = createFakeAppState();
  document.addEventListener('visibilitychange', () =>
    appState.setState(document.hidden ? 'background' : 'active'),
  );
  return appState;
}

/** A browser cannot set a WebSocket's headers, so Vite's proxy moves this cookie into one. */
function openBrowserSocket({ url, token }) {
  document.cookie = `socketToken=${token}; path=/api/events; samesite=strict`;
  return new WebSocket(url);
}

/** Returns the preview's stand-ins, configured by the page's query parameters. */
export async function createPreviewServices() {
  const {
    audio = 'scripted',
    speed = 1,
    device = 'phone',
    permission = 'granted',
    freeMegabytes = 32000,
    lock = 'off',
  } = Object.fromEntries(new URLSearchParams(location.search));
  // Each audio source has its own recognizer, and therefore its own recordings.
  const loadStorage = name => loadPersistentMap(`${audio}-${name}`);
  const fileSystem = createMemoryFileSystem(await loadStorage('files'));

  return {
    ...createAudioServices({ audio, speed: Number(speed), fileSystem }),
    ...createSharingServices(fileSystem),
    apiBaseUrl: `${location.origin}/api`,
    appState: createBrowserAppState(),
    backgroundTask: { async start() {}, async stop() {} },
    biometrics: {
      isAvailable: async () => lock === 'on',
      // eslint-disable-next-line no-alert -- It stands in for the system prompt.
      authenticate: async ({ promptMessage }) => window.confirm(promptMessage),
    },
    database: createPersistentDatabase(await loadStorage('database')),
    deviceInfo: createFakeDeviceInfo({
      deviceKind: device,
      deviceName: 'Browser preview',
      freeStorageBytes: Number(freeMegabytes) * 1e6,
      languageTags: navigator.languages,
    }),
    fileSystem,
    keychain: createMemoryKeychain(await loadStorage('keychain')),
    network: createBrowserNetwork(),
    openSocket: openBrowserSocket,
    permissions: createFakePermissions({
      status: 'undetermined',
      answer: permission,
    }),
    vibration: { vibrate() {} },
  };
}
