import { buildUser } from '../factories';
import { createSyncDevice } from './createSyncDevice';

export const EMPTY_PAGE = {
  encounters: [],
  segments: [],
  notes: [],
  deletions: [],
  cursor: '0',
  hasMore: false,
};

const REPLIES = {
  deleteEncounter: () => undefined,
  getProfile: () => buildUser(),
  pullChanges: () => EMPTY_PAGE,
  upsertEncounter: encounter => encounter,
  upsertSegments: () => ({ segments: [], deletedIds: [] }),
};

/**
 * Gives each test fake timers, and a `device` whose calls succeed with no
 * server. `sockets` lists the sockets that it opened.
 */
export function setUpScriptedDevice() {
  const fixture = {};
  beforeEach(async () => {
    fixture.sockets = [];
    fixture.device = await createSyncDevice({
      baseUrl: 'https://127.0.0.1',
      token: 'test-token',
      user: buildUser(),
      openSocket(options) {
        fixture.sockets.push({ ...options, close: jest.fn() });
        return fixture.sockets.at(-1);
      },
    });
    fixture.device.interceptors.default = ({ name, args }) =>
      REPLIES[name](...args);
    jest.useFakeTimers();
  });
  afterEach(async () => {
    await fixture.device.stop();
    jest.useRealTimers();
  });
  return fixture;
}

/** Changes the network, and lets the engine do everything that needs no timer. */
export async function setOnline(device, isOnline) {
  device.network.setOnline(isOnline);
  await jest.advanceTimersByTimeAsync(0);
}
