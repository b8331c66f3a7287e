import { version } from '../../package.json';

export function createFakeDeviceInfo({
  deviceKind = 'phone',
  deviceName = 'Test phone',
  freeStorageBytes = 32e9,
  languageTags = ['en-US'],
} = {}) {
  return {
    getFreeStorageBytes: async () => freeStorageBytes,
    getDeviceKind: () => deviceKind,
    getDeviceName: () => deviceName,
    getLanguageTags: () => languageTags,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getAppVersion: () => version,
  };
}
