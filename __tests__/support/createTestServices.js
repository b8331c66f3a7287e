import { createFakeAppState } from '../../dev/standIns/createFakeAppState';
import { createFakeDeviceInfo } from '../../dev/standIns/createFakeDeviceInfo';
import { createFakeMicrophone } from '../../dev/standIns/createFakeMicrophone';
import { createFakeNetwork } from '../../dev/standIns/createFakeNetwork';
import { createFakePermissions } from '../../dev/standIns/createFakePermissions';
import { createMemoryFileSystem } from '../../dev/standIns/createMemoryFileSystem';
import { createMemoryKeychain } from '../../dev/standIns/createMemoryKeychain';
import { createSqlJsDatabase } from '../../dev/standIns/createSqlJsDatabase';
import { openNodeSocket } from '../../dev/standIns/openNodeSocket';

/**
 * Returns the services of one test phone. It is online only when `overrides`
 * has an `apiBaseUrl`; without one, every request fails before it is sent.
 */
export function createTestServices(overrides = {}) {
  const fileSystem = overrides.fileSystem ?? createMemoryFileSystem();

  async function renderPdf({ html, fileName }) {
    const filePath = `${fileSystem.temporaryDirectory}/${fileName}.pdf`;
    await fileSystem.writeFile(filePath, new TextEncoder().encode(html));
    return filePath;
  }

  return {
    apiBaseUrl: '',
    appState: createFakeAppState(),
    backgroundTask: {
      start: jest.fn().mockResolvedValue(),
      stop: jest.fn().mockResolvedValue(),
    },
    biometrics: {
      isAvailable: jest.fn().mockResolvedValue(false),
      authenticate: jest.fn().mockResolvedValue(true),
    },
    clipboard: { setText: jest.fn() },
    database: createSqlJsDatabase(),
    deviceInfo: createFakeDeviceInfo(),
    fileSystem,
    keychain: createMemoryKeychain(),
    microphone: createFakeMicrophone(),
    network: createFakeNetwork(Boolean(overrides.apiBaseUrl)),
    openSocket: openNodeSocket,
    pdfRenderer: { renderPdf: jest.fn(renderPdf) },
    permissions: createFakePermissions(),
    recognizer: {
      isLanguageAvailable: jest.fn().mockResolvedValue(true),
      recognizeChunk: jest.fn().mockResolvedValue([]),
    },
    shareSheet: {
      shareFile: jest.fn().mockResolvedValue(),
      shareText: jest.fn().mockResolvedValue(),
    },
    vibration: { vibrate: jest.fn() },
    ...overrides,
  };
}
